import { View } from 'react-native';
import { Text } from './Text';
import { SPACE } from './theme';

/**
 * @typedef {object} LabelProps
 * @property {string} label Also the control's accessibility label.
 * @property {boolean} [hideLabel]
 * @property {string} [hint]
 * @property {string | null | false} [error] Replaces the hint.
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style]
 */

/** A control with its label above and its hint or error below. @param {LabelProps & { children: import('react').ReactNode }} props */
export function Labelled({ label, hideLabel, hint, error, style, children }) {
  return (
    <View style={[{ gap: SPACE.xs }, style]}>
      {!hideLabel && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      {children}
      {!!(error || hint) && (
        <Text variant="small" color={error ? 'bad' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}
