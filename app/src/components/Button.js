import { Icon } from './Icon';
import { Text } from './Text';
import { BAR_TEXT_SCALE, makeStyles, RADIUS, SPACE, TARGET, useTheme } from './theme';
import { Touchable } from './Touchable';

/** @typedef {import('./theme').ColorName} ColorName */
/** @typedef {Omit<import('react-native').PressableProps, 'style' | 'children'> & { label: string, urgent?: boolean, style?: import('react-native').StyleProp<import('react-native').ViewStyle> }} PressProps */

/** @satisfies {Record<string, { fill: ColorName, border: ColorName, ink: ColorName }>} */
const KINDS = {
  plain: { fill: 'ground', border: 'edge', ink: 'text' },
  primary: { fill: 'accent', border: 'accent', ink: 'ground' },
  danger: { fill: 'ground', border: 'bad', ink: 'bad' },
  txOutline: { fill: 'ground', border: 'tx', ink: 'tx' },
  tx: { fill: 'tx', border: 'tx', ink: 'ground' },
};
const DISABLED = /** @type {const} */ ({ fill: 'panel', border: 'rule', ink: 'edge' });

/** `compact` is for a bar of buttons that share a row. @param {PressProps & { kind?: keyof typeof KINDS, icon?: import('./Icon').IconName, compact?: boolean }} props */
export function Button({ label, kind = 'plain', icon, compact, disabled, style, ...rest }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, border, ink } = disabled ? DISABLED : KINDS[kind];
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        pressed && styles.dimmed,
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text
        variant="label"
        color={ink}
        style={styles.label}
        maxFontSizeMultiplier={compact ? BAR_TEXT_SCALE : undefined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** @param {PressProps & { icon: import('./Icon').IconName, color?: ColorName }} props */
export function IconButton({ label, icon, color = 'text', disabled, style, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.icon, pressed && styles.pressed, style]}
      {...rest}
    >
      <Icon name={icon} color={disabled ? 'edge' : color} />
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderRadius: RADIUS,
  },
  compact: { paddingHorizontal: SPACE.xs },
  label: { textAlign: 'center', flexShrink: 1 },
  dimmed: { opacity: 0.6 },
  icon: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
  pressed: { backgroundColor: colors.pressed },
}));
