import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, useTheme } from './theme';

/** A word in a small box, outlined or solid. @param {{ label: string, color?: import('./theme').ColorName, solid?: boolean }} props */
export function Tag({ label, color = 'accent', solid }) {
  const { colors } = useTheme();
  const paint = { borderColor: colors[color], backgroundColor: solid ? colors[color] : undefined };
  return (
    <Text variant="caption" color={solid ? 'ground' : color} numberOfLines={1} style={[styles.tag, paint]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 0,
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS / 2,
    fontWeight: '600',
    lineHeight: 14,
    overflow: 'hidden',
  },
});
