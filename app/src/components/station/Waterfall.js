import { Buffer } from 'buffer';
import { ROW_FLOOR, ROW_STEPS_PER_DB } from 'hamdigi-core/receiver/engine.js';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { PAGE } from '../../../assets/waterfall/page.generated';
import { PageHost } from '../PageHost';
import { Text } from '../Text';
import { makeStyles, useTheme } from '../theme';

const MIN_HZ = 100;
const MAX_HZ = 3200;
const SCALE_HEIGHT = 20;
/** Four digits and a gap. */
const LABEL_WIDTH = 36;
/** Both parities, and a little more. */
const SLOTS_SHOWN = 2.2;
const ROWS_PER_SEC = 7.5;
const TICKS_HZ = Array.from({ length: 30 }, (_, index) => 200 + 100 * index);

/** @param {number} hz @returns {`${number}%`} */
const spanOf = hz => `${(100 * hz) / (MAX_HZ - MIN_HZ)}%`;
const placeOf = (/** @type {number} */ hz) => spanOf(hz - MIN_HZ);
/** @param {number} hz @param {number} width */
const isLabelInside = (hz, width) => ((MAX_HZ - hz) * width) / (MAX_HZ - MIN_HZ) >= LABEL_WIDTH / 2 - 4;

/**
 * Spectrum and waterfall under a frequency scale. Rows go straight to the canvas page and cause no render.
 * @param {object} props
 * @param {((listener: (row: { bins: Uint8Array, minHz: number, maxHz: number, utcMs: number }) => void) => () => void)} props.subscribe
 * @param {number} props.slotMs
 * @param {number} props.widthHz Of a signal in this mode.
 * @param {number} props.rxOffsetHz
 * @param {number} props.txOffsetHz
 * @param {(offsetHz: number) => void} props.onTap
 */
export function Waterfall({ subscribe, slotMs, widthHz, rxOffsetHz, txOffsetHz, onTap }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, waterfall } = useTheme();
  const page = useRef(/** @type {import('../pageDocument').PageHandle | null} */ (null));
  const [width, setWidth] = useState(1);

  const labelStepHz = [500, 1000].find(hz => (hz * width) / (MAX_HZ - MIN_HZ) >= LABEL_WIDTH) ?? 2000;

  const sendLook = useCallback(
    () =>
      page.current?.post({
        look: {
          palette: waterfall,
          trace: colors.accent,
          rule: colors.rule,
          minHz: MIN_HZ,
          maxHz: MAX_HZ,
          floor: ROW_FLOOR,
          stepsPerDb: ROW_STEPS_PER_DB,
          leastRows: Math.ceil((SLOTS_SHOWN * slotMs * ROWS_PER_SEC) / 1000),
        },
      }),
    [colors, waterfall, slotMs],
  );
  useEffect(sendLook, [sendLook]);
  useEffect(
    () =>
      subscribe(({ bins, minHz, maxHz, utcMs }) =>
        page.current?.post({
          row: { bins: Buffer.from(bins).toString('base64'), minHz, maxHz, slot: Math.floor(utcMs / slotMs) },
        }),
      ),
    [subscribe, slotMs],
  );

  // The finger marks the middle of the signal; its offset is that of the lowest tone.
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) => onTap(MIN_HZ + (x / width) * (MAX_HZ - MIN_HZ) - widthHz / 2),
  });

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="slider"
        aria-label={t('station.waterfall')}
        aria-valuemin={MIN_HZ}
        aria-valuemax={MAX_HZ}
        aria-valuenow={rxOffsetHz}
        aria-valuetext={`${rxOffsetHz} Hz`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onTap(rxOffsetHz + (nativeEvent.actionName === 'increment' ? widthHz : -widthHz))
        }
        onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
        style={styles.panel}
      >
        <View style={styles.layers}>
          <View style={styles.scale} />
          <PageHost ref={page} html={PAGE} title={t('station.waterfall')} onReady={sendLook} style={styles.page} />
          {TICKS_HZ.map(hz => (
            <View key={hz} style={[styles.tick, hz % 500 === 0 && styles.majorTick, { left: placeOf(hz) }]} />
          ))}
          {TICKS_HZ.filter(hz => hz % labelStepHz === 0 && isLabelInside(hz, width)).map(hz => (
            <Text
              key={hz}
              variant="figure"
              color="muted"
              allowFontScaling={false}
              style={[styles.tickLabel, { left: placeOf(hz) }]}
            >
              {hz}
            </Text>
          ))}
          <Marker name="RX" color="accent" offsetHz={rxOffsetHz} widthHz={widthHz} side="top" />
          <Marker name="TX" color="tx" offsetHz={txOffsetHz} widthHz={widthHz} side="bottom" />
        </View>
      </View>
    </GestureDetector>
  );
}

/** A bracket of the signal's true width, with its offset beside it. @param {{ name: string, color: 'accent' | 'tx', offsetHz: number, widthHz: number, side: 'top' | 'bottom' }} props */
function Marker({ name, color, offsetHz, widthHz, side }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const beside = offsetHz < 2000 ? { left: placeOf(offsetHz + widthHz) } : { right: spanOf(MAX_HZ - offsetHz) };
  const edge = side === 'top' ? { top: SCALE_HEIGHT } : { bottom: 0 };
  const bracket = side === 'top' ? { borderTopWidth: 4 } : { borderBottomWidth: 4 };
  return (
    <>
      <View
        style={[
          styles.marker,
          bracket,
          { left: placeOf(offsetHz), width: spanOf(widthHz), borderColor: colors[color] },
        ]}
      />
      <Text variant="figure" color={color} allowFontScaling={false} style={[styles.markerLabel, beside, edge]}>
        {name} {offsetHz}
      </Text>
    </>
  );
}

const useStyles = makeStyles(colors => ({
  panel: { flex: 1 },
  layers: { flex: 1, pointerEvents: 'none' },
  page: { flex: 1, backgroundColor: colors.ground },
  scale: {
    height: SCALE_HEIGHT,
    backgroundColor: colors.ground,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.edge,
  },
  tick: { position: 'absolute', top: SCALE_HEIGHT - 3, width: 1, height: 3, backgroundColor: colors.edge },
  majorTick: { top: SCALE_HEIGHT - 6, height: 6 },
  tickLabel: { position: 'absolute', top: 0, width: 40, marginLeft: -20, textAlign: 'center' },
  marker: {
    position: 'absolute',
    top: SCALE_HEIGHT,
    bottom: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    opacity: 0.85,
  },
  markerLabel: { position: 'absolute', paddingHorizontal: 3, backgroundColor: colors.ground },
}));
