import { MODE_NAMES } from 'hamdigi-core/modes.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../Button';
import { Select } from '../Select';
import { Text, TextScaleLimit } from '../Text';
import { makeStyles, SPACE, TARGET, useTheme } from '../theme';
import { Touchable } from '../Touchable';

/** @typedef {{ label: string, color: import('../theme').ColorName }} Lamp */
/** @typedef {import('hamdigi-core/modes.js').ModeName} ModeName */

const MODE_OPTIONS = MODE_NAMES.map(name => ({ value: name, label: name }));
const TEXT_SCALE = 1.1;

/** @param {Lamp & { testID: string }} props */
function LampLine({ label, color, testID }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.lampLine}>
      <View style={[styles.lamp, { backgroundColor: colors[color] }]} />
      <Text testID={testID} variant="caption" color={color} numberOfLines={1} style={styles.lampLabel}>
        {label}
      </Text>
    </View>
  );
}

/**
 * @param {object} props
 * @param {boolean} props.isRuled False inside another bar.
 * @param {import('react').ReactNode} props.clock
 * @param {Lamp} props.connection
 * @param {string} props.dial
 * @param {boolean} props.dialStale
 * @param {ModeName} props.mode
 * @param {(mode: ModeName) => void} props.onMode
 * @param {() => void} props.onDial
 * @param {() => void} props.onSettings
 */
export function TopBar({ isRuled, clock, connection, dial, dialStale, mode, onMode, onDial, onSettings }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TextScaleLimit value={TEXT_SCALE}>
      <View style={[styles.bar, isRuled && styles.ruled]}>
        <Touchable
          role="button"
          aria-label={`${t('station.dial', { dial })}, ${connection.label}`}
          onPress={onDial}
          style={({ pressed }) => [styles.cell, styles.dial, pressed && styles.pressed]}
        >
          <Text testID="dial" variant="readout" color={dialStale ? 'edge' : 'text'} numberOfLines={1}>
            {dial}
          </Text>
          <LampLine testID="connection-state" {...connection} />
        </Touchable>
        <View style={styles.clock}>{clock}</View>
        <Select hideLabel mono label={t('common.mode')} value={mode} options={MODE_OPTIONS} onChange={onMode} />
        <IconButton icon="settings" label={t('settings.title')} onPress={onSettings} />
      </View>
    </TextScaleLimit>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    minHeight: TARGET + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.panel,
  },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  cell: { minHeight: TARGET, justifyContent: 'center', paddingLeft: SPACE.s },
  dial: { flexGrow: 1, flexShrink: 1 },
  clock: { marginRight: SPACE.xs },
  pressed: { backgroundColor: colors.pressed },
  lampLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  lamp: { width: 8, height: 8, borderRadius: 1 },
  lampLabel: { flexShrink: 1, fontWeight: '600' },
}));
