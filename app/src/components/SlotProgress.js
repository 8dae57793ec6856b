import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { useNow } from './useNow';

/** A smooth animation would keep the screen drawing sixty frames a second for as long as the app receives. */
const STEPS = 30;

/** A line that fills once in each slot. @param {{ now: () => number, slotMs: number, color: import('./theme').ColorName }} props */
export function SlotProgress({ now, slotMs, color }) {
  const { colors } = useTheme();
  const share = (useNow(now, slotMs / STEPS) % slotMs) / slotMs;
  return <View aria-hidden style={[styles.line, { backgroundColor: colors[color], transform: [{ scaleX: share }] }]} />;
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, left: 0, right: 0, height: 3, transformOrigin: 'left', pointerEvents: 'none' },
});
