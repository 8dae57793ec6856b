import { View } from 'react-native';
import { Text } from './Text';
import { SPACE } from './theme';

/**
 * @typedef {object} LabelProps
 * @property {string} label Also the control's accessibility label.
 * @property {boolean} [hideLabel]
 * @property {string} [hint]
 * @property {string | null | false} [warning] Replaces the hint.
 * @property {string | null | false} [error] Replaces both.
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style]
 */

/** A control with its label above and its hint or error below. @param {LabelProps & { children: import('react').ReactNode }} props */
export function Labelled({ label, hideLabel, hint, warning, error, style, children }) {
  return (
    <View style={[{ gap: SPACE.xs }, style]}>
      {!hideLabel && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      {children}
      {!!(error || warning || hint) && (
        <Text
          variant="small"
          color={error ? 'bad' : warning ? 'warn' : 'muted'}
          role={error || warning ? 'alert' : undefined}
        >
          {error || warning || hint}
        </Text>
      )}
    </View>
  );
}
