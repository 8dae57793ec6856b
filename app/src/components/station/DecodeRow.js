import { isCq, isFree } from 'hamdigi-core/activity/rank.js';
import { describePath } from 'hamdigi-core/activity/whereabouts.js';
import { formatSigned } from 'hamdigi-core/signedText.js';
import moment from 'moment';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Tag } from '../Tag';
import { Text, TextScaleLimit } from '../Text';
import { BAR_TEXT_SCALE, makeStyles, SPACE, TARGET, useHasLargeText } from '../theme';
import { Touchable } from '../Touchable';

/**
 * @typedef {import('hamdigi-core/decoding/session.js').Decode & {
 *   entity: string | null, knownGrid: string | null, rank: import('hamdigi-core/activity/rank.js').Rank }} ShownDecode
 */

/** Widths in points of the columns, before the system's text scale. */
const WIDTHS = { snr: 24, dt: 36, hz: 38, time: 62 };

/** At this size a standard message still fits one line of a small phone. */
const MESSAGE_SCALE = 1.7;
/** Two messages in one are longer, and take the room of DT rather than a second line. */
const LONG_MESSAGE = 28;

export const clockTime = (/** @type {number} */ utcMs) => moment.utc(utcMs).format('HH:mm:ss');

/** @param {{ column: keyof typeof WIDTHS, children: string }} props */
function Figure({ column, children }) {
  const scale = Math.min(useWindowDimensions().fontScale, BAR_TEXT_SCALE);
  return (
    <Text variant="figure" color="muted" style={{ width: WIDTHS[column] * scale, textAlign: 'right' }}>
      {children}
    </Text>
  );
}

/** @param {{ startMs: number, mode: string, count: number, gapEndMs?: number, isNarrow: boolean }} props */
export function SlotHeading({ startMs, mode, count, gapEndMs, isNarrow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      {gapEndMs ? (
        <Text variant="caption" color="warn" style={styles.heading}>
          {t('station.gap', { from: clockTime(startMs), to: clockTime(gapEndMs) })}
        </Text>
      ) : (
        <View testID="slot-heading" style={styles.heading}>
          <Figure column="snr">dB</Figure>
          <Text variant="figure" numberOfLines={1} style={styles.words}>
            {clockTime(startMs)} · {mode} · {count}
          </Text>
          {!isNarrow && <Figure column="dt">DT</Figure>}
          <Figure column="hz">Hz</Figure>
        </View>
      )}
    </TextScaleLimit>
  );
}

/** A wanted station's call, and whether it can be called without breaking in. @param {{ decode: ShownDecode }} props */
function StationLine({ decode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ kind }] = decode.parts;
  const free = isFree(decode);
  return (
    <View style={[styles.line, styles.grows]}>
      <Text testID="decode-text" variant="monoBold" color={free ? 'good' : 'text'}>
        {decode.call}
      </Text>
      <Text variant="caption" color={free ? 'good' : 'muted'} numberOfLines={1} style={styles.shrinks}>
        {free ? `${t('station.free')} · ${kind.toUpperCase()}` : t('station.busy')}
      </Text>
    </View>
  );
}

/**
 * A `decode` stands under its slot's heading. A `line` of the conversation and a wanted `station` show their own time.
 * @template {ShownDecode} D
 * @param {object} props
 * @param {'decode' | 'line' | 'station'} props.kind
 * @param {D} props.decode
 * @param {import('hamdigi-core/log/standings.js').Standing} props.standing
 * @param {string | null} props.myGrid
 * @param {boolean} props.isNarrow DT gives way, and so does the distance where there is a tag.
 * @param {(decode: D) => void} [props.onPress]
 * @param {(decode: D) => void} props.onLongPress
 */
function Row({ kind, decode, standing: { want, isWorked }, myGrid, isNarrow, onPress, onLongPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { call, knownGrid, text, snrDb, dtSec, offsetHz, entity, rank } = decode;
  const forMe = rank === 'toMe';
  const isDim = isWorked && !forMe && rank !== 'partner';
  const why = want ? t(`station.want.${want}`) : isWorked ? t('station.worked') : null;
  const path = describePath(myGrid, { call, grid: knownGrid });
  const status = kind === 'station' && t(isFree(decode) ? 'station.free' : 'station.busy');
  const spoken = [forMe && t('station.forMe'), text, `${snrDb} dB`, entity, why, status, path];
  const hasLargeText = useHasLargeText();
  const tagCount = Number(forMe) + Number(want !== null);
  return (
    <Touchable
      testID="decode"
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      disabled={!call}
      onPress={onPress && (() => onPress(decode))}
      onLongPress={() => onLongPress(decode)}
      style={({ pressed }) => [styles.row, (forMe || rank === 'partner') && styles.ours, pressed && styles.pressed]}
    >
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <Figure column="snr">{formatSigned(snrDb)}</Figure>
        <View style={styles.words}>
          <View style={[styles.line, hasLargeText && styles.wraps]}>
            {kind === 'station' ? (
              <StationLine decode={decode} />
            ) : (
              <Text
                testID="decode-text"
                maxFontSizeMultiplier={MESSAGE_SCALE}
                variant={!isDim && (isCq(decode) || forMe) ? 'monoBold' : 'mono'}
                color={isDim ? 'dim' : isCq(decode) ? 'good' : 'text'}
                style={styles.grows}
              >
                {text}
              </Text>
            )}
            {kind === 'decode' ? (
              <View style={styles.figures}>
                {!isNarrow && text.length <= LONG_MESSAGE && <Figure column="dt">{formatSigned(dtSec, 1)}</Figure>}
                <Figure column="hz">{String(offsetHz)}</Figure>
              </View>
            ) : (
              <Figure column="time">{clockTime(decode.slotStartMs)}</Figure>
            )}
          </View>
          <View style={[styles.line, hasLargeText && styles.wraps]}>
            {forMe && <Tag solid label={t('station.forMe')} />}
            {want && <Tag solid={want === 'dxcc'} color={want === 'square' ? 'muted' : 'want'} label={why ?? ''} />}
            {!(isNarrow && tagCount > 1) && (
              <Text variant="caption" color={isDim ? 'dim' : 'muted'} numberOfLines={1} style={styles.grows}>
                {[isDim && !want && why, entity].filter(Boolean).join(' · ')}
              </Text>
            )}
            {tagCount < (isNarrow ? 1 : 2) && (
              <Text variant="caption" color={isDim ? 'dim' : 'muted'} style={styles.path}>
                {path}
              </Text>
            )}
          </View>
        </View>
      </TextScaleLimit>
    </Touchable>
  );
}

export const DecodeRow = /** @type {typeof Row} */ (memo(Row));

/** One of our own messages. @param {{ text: string, slotStartMs: number }} props */
export function SentRow({ text, slotStartMs }) {
  const styles = useStyles();
  return (
    <View testID="sent" accessible style={styles.row}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <Text variant="figure" color="tx" style={styles.sent}>
          TX
        </Text>
        <Text variant="mono" color="tx" maxFontSizeMultiplier={MESSAGE_SCALE} style={styles.words}>
          {text}
        </Text>
        <Figure column="time">{clockTime(slotStartMs)}</Figure>
      </TextScaleLimit>
    </View>
  );
}

/** Keeps the place of a station that has gone, so that those below it stay where they are. */
export function VacantRow() {
  return <View style={useStyles().row} />;
}

const useStyles = makeStyles(colors => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.s,
    paddingVertical: 1,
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
  ours: { backgroundColor: colors.highlight },
  pressed: { backgroundColor: colors.pressed },
  words: { flex: 1, marginLeft: SPACE.s },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.xs + 2 },
  wraps: { flexWrap: 'wrap' },
  figures: { flexDirection: 'row' },
  grows: { flexGrow: 1, flexShrink: 1 },
  shrinks: { flexShrink: 1 },
  path: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  sent: { minWidth: WIDTHS.snr, textAlign: 'right' },
}));
