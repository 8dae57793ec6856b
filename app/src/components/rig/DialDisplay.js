import { bandOf } from 'hamdigi-core/bands/bands.js';
import { formatMhz } from 'hamdigi-core/bands/frequencyText.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { BAR_TEXT_SCALE, makeStyles, RADIUS, SPACE } from '../theme';

/** Hamlib's PKTUSB is USB-D on a radio's front panel. @param {string} rigMode */
export const nameOfRigMode = rigMode => rigMode.replace(/^PKT(.*)/, '$1-D');

/**
 * The radio's front panel: dial, band, mode and SWR. `note` says why the dial is not a fresh reading.
 * @param {{ dialHz: number | null, stale: boolean, note: string | null, rigMode: string | null, swr: number | null }} props
 */
export function DialDisplay({ dialHz, stale, note, rigMode, swr }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const band = bandOf(dialHz);
  const color = stale || dialHz === null ? 'muted' : 'text';
  return (
    <View style={styles.panel}>
      <View style={styles.line}>
        <Text
          testID="rig-dial"
          variant="readout"
          color={color}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.dial}
        >
          {dialHz === null ? '--.---' : formatMhz(dialHz)}
          <Text variant="label" color="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {' MHz'}
          </Text>
        </Text>
        <View style={styles.tags}>
          {!!band && <Tag label={band} color={color} />}
          {!!rigMode && <Tag label={nameOfRigMode(rigMode)} color={color} />}
        </View>
      </View>
      <View style={styles.line}>
        <Text variant="small" color="muted">
          {`${t('rig.swr')} `}
          {swr === null ? t('rig.notAvailable') : <Text variant="monoBold">{`${swr.toFixed(1)}:1`}</Text>}
        </Text>
        {!!note && (
          <Text variant="small" color={stale ? 'warn' : 'muted'}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  panel: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
  },
  dial: { fontSize: 28, lineHeight: 36 },
  tags: { flexDirection: 'row', gap: SPACE.xs },
}));
