import Svg, { Rect } from 'react-native-svg';
import { useTheme } from './theme';

const COSTAS = [3, 1, 4, 0, 6, 5, 2];

/** The app's mark: the tones that open every FT8 transmission. @param {{ size: number }} props */
export function Mark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 7 7" aria-hidden>
      {COSTAS.map((tone, symbol) => (
        <Rect key={tone} x={symbol} y={6.1 - tone} width={1} height={0.8} fill={colors.accent} />
      ))}
    </Svg>
  );
}
