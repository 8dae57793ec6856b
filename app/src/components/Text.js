import { Text as NativeText } from 'react-native';
import { TYPE, useTheme } from './theme';

/** @param {import('react-native').TextProps & { variant?: keyof typeof TYPE, color?: import('./theme').ColorName }} props */
export function Text({ variant = 'body', color = 'text', style, ...rest }) {
  const { colors } = useTheme();
  return <NativeText style={[TYPE[variant], { color: colors[color] }, style]} {...rest} />;
}
