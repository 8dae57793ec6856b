import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { makeStyles, SPACE, TARGET } from '../theme';

const MIN_SHARE = 0.15;
const MAX_SHARE = 0.8;
/** The toolbar, a slot heading and one decode. */
const LEAST_HEIGHT = 2.5 * TARGET;

/** @param {number} share */
function clampShare(share) {
  'worklet';
  return Math.min(MAX_SHARE, Math.max(MIN_SHARE, share));
}

/**
 * Two panels with a drag handle between them. The handle shares a row with `toolbar`, at the top of the second panel,
 * so that it is a full-sized target and takes no room of its own. `foot` takes its room from the bottom of the second
 * panel, so that nothing above it moves, and from the first panel only if it would otherwise be out of sight.
 * @param {{ share: number, onShare: (share: number) => void, sideBySide: boolean, first: import('react').ReactNode, toolbar: import('react').ReactNode, second: import('react').ReactNode, foot: import('react').ReactNode }} props
 */
export function Split({ share, onShare, sideBySide, first, toolbar, second, foot }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shown = useSharedValue(share);
  const [length, setLength] = useState(1);
  const [footHeight, setFootHeight] = useState(0);
  const below = [styles.below, { minHeight: Math.min(length, LEAST_HEIGHT + footHeight) }];
  useEffect(() => shown.set(share), [share, shown]);

  const drag = usePanGesture({
    minDistance: 2,
    onUpdate: event => {
      'worklet';
      shown.set(clampShare(share + (sideBySide ? event.translationX : event.translationY) / length));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onShare, shown.get());
    },
  });
  const firstSize = useAnimatedStyle(() => ({ flexGrow: shown.get() }));
  const secondSize = useAnimatedStyle(() => ({ flexGrow: 1 - shown.get() }));

  return (
    <View
      style={[styles.fill, sideBySide && styles.row]}
      onLayout={({ nativeEvent: { layout } }) => setLength(Math.max(1, sideBySide ? layout.width : layout.height))}
    >
      <Animated.View style={[styles.panel, firstSize]}>{first}</Animated.View>
      <Animated.View style={[styles.panel, sideBySide ? styles.beside : below, secondSize]}>
        <View style={[styles.toolbar, sideBySide && styles.mirrored]}>
          {toolbar}
          <GestureDetector gesture={drag}>
            <View
              accessible
              role="slider"
              aria-label={t('station.resize')}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={Math.round(100 * share)}
              accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
              onAccessibilityAction={({ nativeEvent }) =>
                onShare(clampShare(share + (nativeEvent.actionName === 'increment' ? 0.1 : -0.1)))
              }
              style={[styles.handle, sideBySide && styles.handleBeside]}
            >
              <View style={[styles.grip, sideBySide && styles.gripUpright]} />
            </View>
          </GestureDetector>
        </View>
        <View style={styles.fill}>{second}</View>
        <ScrollView
          style={[styles.foot, footHeight > 0 && styles.ruled]}
          onContentSizeChange={(_, height) => setFootHeight(height)}
        >
          {foot}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { flexBasis: 0, flexShrink: 1, overflow: 'hidden', borderColor: colors.rule },
  below: { borderTopWidth: 1 },
  foot: { flexGrow: 0 },
  ruled: { marginBottom: -1, borderTopWidth: 1, borderTopColor: colors.rule },
  beside: { minWidth: 280, borderLeftWidth: 1 },
  toolbar: {
    flexDirection: 'row',
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  mirrored: { flexDirection: 'row-reverse' },
  handle: {
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
  },
  handleBeside: { alignItems: 'flex-start', paddingHorizontal: SPACE.s },
  grip: { width: 20, height: 9, borderTopWidth: 2, borderBottomWidth: 2, borderColor: colors.edge },
  gripUpright: { transform: [{ rotate: '90deg' }] },
}));
