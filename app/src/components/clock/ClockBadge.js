import { formatSigned } from 'hamdigi-core/signedText.js';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { Text, TextScaleLimit } from '../Text';
import { makeStyles, TARGET } from '../theme';
import { Touchable } from '../Touchable';
import { useNow } from '../useNow';

/**
 * @typedef {object} Clock
 * @property {() => number} now UTC, with the offset.
 * @property {'none' | 'server' | 'stale' | 'operator'} source
 * @property {'good' | 'warn' | 'bad' | 'unknown'} grade
 * @property {number} offsetMs
 */

const WIDTH = 64;

/** It has room for no more than seven characters. @param {number} offsetMs */
export function formatOffset(offsetMs) {
  const seconds = offsetMs / 1000;
  if (Math.abs(seconds) < 99.95) return `${formatSigned(seconds, 1)} s`;
  return Math.abs(seconds) < 9999.5 ? `${formatSigned(seconds)} s` : `${formatSigned(seconds / 3600)} h`;
}

/** @param {{ now: () => number, variant: 'figure' | 'readout' }} props */
export function UtcTime({ now, variant }) {
  return (
    <Text variant={variant} numberOfLines={1}>
      {moment.utc(useNow(now, 1000)).format('HH:mm:ss')}
    </Text>
  );
}

/** UTC over the clock's state. Its width is fixed, so its text does not grow; the dialog behind it has both in full. @param {Clock & { onPress: () => void }} props */
export function ClockBadge({ now, source, grade, offsetMs, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const offset = formatOffset(offsetMs);
  const label = { none: t('clock.badge.none'), stale: t('clock.badge.stale'), server: offset, operator: `≈ ${offset}` }[
    source
  ];
  const color = grade !== 'unknown' ? grade : source === 'operator' ? 'accent' : 'muted';
  return (
    <TextScaleLimit value={1}>
      <Touchable
        role="button"
        aria-label={`${t('clock.title')}, ${label}`}
        onPress={onPress}
        style={({ pressed }) => [styles.badge, pressed && styles.pressed]}
      >
        {/* The key restarts its beat when the clock is set. */}
        <UtcTime key={offsetMs} now={now} variant="figure" />
        <Text testID="clock-badge" variant="caption" color={color} numberOfLines={1} style={styles.state}>
          {label}
        </Text>
      </Touchable>
    </TextScaleLimit>
  );
}

const useStyles = makeStyles(colors => ({
  badge: { width: WIDTH, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: colors.pressed },
  state: { maxWidth: WIDTH, fontWeight: '600' },
}));
