import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from './theme';
import { useNow } from './useNow';

/** A line that fills once in each slot, animated off the JS thread. @param {{ now: () => number, slotMs: number, color: import('./theme').ColorName }} props */
export function SlotProgress({ now, slotMs, color }) {
  const { colors } = useTheme();
  const slot = Math.floor(useNow(now, slotMs) / slotMs);
  const filled = useSharedValue(0);
  useEffect(() => {
    const elapsedMs = now() % slotMs;
    filled.set(elapsedMs / slotMs);
    filled.set(
      withTiming(1, { duration: slotMs - elapsedMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [filled, now, slotMs, slot]);
  const stretch = useAnimatedStyle(() => ({ transform: [{ scaleX: filled.get() }] }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, stretch]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, left: 0, right: 0, height: 3, pointerEvents: 'none' },
  fill: { flex: 1, transformOrigin: 'left' },
});
