import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { HALT_WIDTH, makeStyles, RADIUS, SPACE, TARGET } from '../theme';
import { Touchable } from '../Touchable';

/**
 * The one bar under Station. On a wide phone on its side it takes in the top bar too, as `status`.
 * @param {{ status?: import('react').ReactNode, progress?: import('react').ReactNode, children: import('react').ReactNode }} props
 */
export function ActionBar({ status, progress, children }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {status && <View style={styles.status}>{status}</View>}
      <View style={[styles.buttons, !!status && styles.besideStatus]}>{children}</View>
      {progress}
    </View>
  );
}

/** Stands where Halt TX will, while there is nothing to halt. @param {{ value: boolean, onChange: (value: boolean) => void, disabled: boolean }} props */
export function HoldSwitch({ value, onChange, disabled }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = disabled ? 'edge' : value ? 'accent' : 'muted';
  return (
    <Touchable
      role="switch"
      aria-label={t('contact.holdOffset')}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.hold, value && styles.held, pressed && styles.pressed]}
    >
      <Icon name={value ? 'locked' : 'unlocked'} size={16} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1} style={styles.holdLabel}>
        {t('station.hold')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    backgroundColor: colors.panel,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  status: { flex: 1, justifyContent: 'center' },
  buttons: {
    flex: 1,
    maxWidth: 640,
    flexDirection: 'row',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
  },
  besideStatus: { flex: 1.1 },
  hold: {
    width: HALT_WIDTH,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS,
  },
  held: { backgroundColor: colors.highlight, borderColor: colors.accent },
  holdLabel: { flexShrink: 1, fontWeight: '600' },
  pressed: { backgroundColor: colors.pressed },
}));
