import { formatSigned } from 'hamdigi-core/signedText.js';
import moment from 'moment';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Tag } from '../Tag';
import { Text, TextScaleLimit } from '../Text';
import { BAR_TEXT_SCALE, makeStyles, SPACE, TARGET, useHasLargeText } from '../theme';
import { Touchable } from '../Touchable';

/** @typedef {{ text: string, snrDb: number, dtSec: number, offsetHz: number, entity: string | null }} ShownDecode */

/** Widths in points of the SNR, DT and Hz columns, before the system's text scale. */
const COLUMNS = [24, 40, 40];

/** At this size a standard message still fits one line of a small phone. */
const MESSAGE_SCALE = 1.7;

const clockTime = (/** @type {number} */ utcMs) => moment.utc(utcMs).format('HH:mm:ss');

/** @param {{ cells: string[] }} props */
function Figures({ cells }) {
  const scale = Math.min(useWindowDimensions().fontScale, BAR_TEXT_SCALE);
  return cells.map((cell, column) => (
    <Text
      key={column}
      variant="figure"
      color="muted"
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      style={{ width: COLUMNS[column] * scale, textAlign: 'right' }}
    >
      {cell}
    </Text>
  ));
}

/** @param {{ startMs: number, mode: string, count: number, gapEndMs?: number }} props */
export function SlotHeading({ startMs, mode, count, gapEndMs }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (gapEndMs) {
    return (
      <Text variant="caption" color="warn" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.heading}>
        {t('station.gap', { from: clockTime(startMs), to: clockTime(gapEndMs) })}
      </Text>
    );
  }
  return (
    <View testID="slot-heading" style={styles.heading}>
      <Figures cells={['dB', 'DT', 'Hz']} />
      <Text variant="figure" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.time}>
        {clockTime(startMs)}
      </Text>
      <Text variant="figure" color="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {mode} · {count}
      </Text>
    </View>
  );
}

/**
 * @template {ShownDecode} D
 * @param {{ decode: D, isCq: boolean, forMe: boolean, newEntity: boolean, newCall: boolean, onPress?: (decode: D) => void }} props
 */
function Row({ decode, isCq, forMe, newEntity, newCall, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, snrDb, dtSec, offsetHz, entity } = decode;
  const news = (newEntity && t('station.newEntity')) || (newCall && t('station.newCall'));
  const spoken = [forMe && t('station.forMe'), text, `${Math.round(snrDb)} dB`, entity, news];
  // Large text needs the whole width for the message, and the figures go under it.
  const isNarrow = useHasLargeText();
  const figures = <Figures cells={[formatSigned(snrDb), formatSigned(dtSec, 1), offsetHz.toFixed(0)]} />;
  return (
    <Touchable
      testID="decode"
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      disabled={!onPress}
      onPress={() => onPress?.(decode)}
      style={({ pressed }) => [styles.row, forMe && styles.forMe, pressed && styles.pressed]}
    >
      {!isNarrow && figures}
      <View style={[styles.words, !isNarrow && styles.indented]}>
        <Text
          testID="decode-text"
          maxFontSizeMultiplier={MESSAGE_SCALE}
          variant={isCq || forMe ? 'monoBold' : 'mono'}
          color={isCq ? 'good' : 'text'}
        >
          {text}
        </Text>
        <View style={styles.line}>
          {isNarrow && figures}
          <View style={[styles.facts, isNarrow && [styles.indented, styles.wrapping]]}>
            <TextScaleLimit value={BAR_TEXT_SCALE}>
              {forMe && <Tag solid label={t('station.forMe')} />}
              {!!entity && (
                <Text variant="caption" color={newEntity ? 'accent' : 'muted'} numberOfLines={1} style={styles.entity}>
                  {entity}
                </Text>
              )}
              {news && <Tag label={news} color={newEntity ? 'accent' : 'muted'} />}
            </TextScaleLimit>
          </View>
        </View>
      </View>
    </Touchable>
  );
}

export const DecodeRow = /** @type {typeof Row} */ (memo(Row));

const useStyles = makeStyles(colors => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    backgroundColor: colors.panel,
  },
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  forMe: { backgroundColor: colors.highlight },
  pressed: { backgroundColor: colors.pressed },
  time: { flex: 1, marginLeft: SPACE.m },
  words: { flex: 1 },
  indented: { marginLeft: SPACE.m },
  line: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  facts: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACE.xs + 2 },
  entity: { flexShrink: 1 },
}));
