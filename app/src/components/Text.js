import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { MAX_TEXT_SCALE, TYPE, useTheme } from './theme';

/** How far the text inside it follows the system's text size. */
export const TextScaleLimit = createContext(MAX_TEXT_SCALE);

/** @param {import('react-native').TextProps & { variant?: keyof typeof TYPE, color?: import('./theme').ColorName }} props */
export function Text({ variant = 'body', color = 'text', maxFontSizeMultiplier, style, ...rest }) {
  const { colors } = useTheme();
  const limit = useContext(TextScaleLimit);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? limit}
      style={[TYPE[variant], { color: colors[color] }, style]}
      {...rest}
    />
  );
}
