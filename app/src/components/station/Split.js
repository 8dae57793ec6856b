import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { makeStyles, TARGET } from '../theme';

/** @typedef {import('react').ReactNode} Node */

/** In points. The second panel holds its toolbar across, and below that a slot heading and one decode. */
const LEAST = { above: [64, 2.5 * TARGET], beside: [96, 264] };
/** Beside the decodes, the first panel takes the foot and what is pinned if it is this wide. */
const [FOOT_WIDTH, PINNED_WIDTH] = [280, 200];
const STEP_SHARE = 0.1;

/** @param {number} size @param {number} least @param {number} most */
function clamp(size, least, most) {
  'worklet';
  return Math.max(Math.min(least, most), Math.min(most, size));
}

/**
 * Two panels with a drag handle between them. The handle shares a row with `toolbar`, at the top of the second panel,
 * so that it is a full-sized target and takes no room of its own. `foot` takes its room from the bottom of a panel,
 * so that nothing above it moves, and `pinned` lies under it and never scrolls away. A `share` that this screen cannot
 * show is shown as near as it can be, and a drag begins from there.
 * @param {{ share: number, onShare: (share: number) => void, sideBySide: boolean, first: Node, toolbar: Node, second: (width: number) => Node, foot: Node, pinned: Node }} props
 */
export function Split({ share, onShare, sideBySide, first, toolbar, second, foot, pinned }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [box, setBox] = useState({ width: 0, height: 0 });
  const [footHeight, setFootHeight] = useState(0);
  const [pinnedHeight, setPinnedHeight] = useState(0);
  const length = sideBySide ? box.width : box.height;
  const [least, leastSecond] = sideBySide ? LEAST.beside : LEAST.above;
  const most = Math.max(0, length - leastSecond - (sideBySide ? 0 : footHeight + pinnedHeight));
  const size = clamp(share * length, least, most);
  const shown = useSharedValue(size);
  useEffect(() => shown.set(size), [size, shown]);

  const resize = (/** @type {number} */ wanted) => onShare(clamp(wanted, least, most) / length);
  const drag = usePanGesture({
    minDistance: 2,
    onUpdate: event => {
      'worklet';
      shown.set(clamp(size + (sideBySide ? event.translationX : event.translationY), least, most));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(resize, shown.get());
    },
  });
  const firstSize = useAnimatedStyle(() => ({ flexBasis: shown.get() }));

  const [isFootFirst, isPinnedFirst] = [FOOT_WIDTH, PINNED_WIDTH].map(width => sideBySide && size >= width);
  const footView = (
    <ScrollView
      style={[styles.foot, footHeight > 0 && styles.ruled]}
      onContentSizeChange={(_, height) => setFootHeight(height)}
    >
      {foot}
    </ScrollView>
  );
  const pinnedView = <View onLayout={({ nativeEvent }) => setPinnedHeight(nativeEvent.layout.height)}>{pinned}</View>;
  return (
    <View style={[styles.fill, sideBySide && styles.row]} onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
      <Animated.View style={[styles.first, firstSize]}>
        {first}
        {isFootFirst && footView}
        {isPinnedFirst && pinnedView}
      </Animated.View>
      <View style={[styles.second, sideBySide ? styles.beside : styles.below]}>
        <View style={[styles.toolbar, sideBySide && styles.mirrored]}>
          {toolbar}
          <GestureDetector gesture={drag}>
            <View
              accessible
              role="slider"
              aria-label={t('station.resize')}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={Math.round((100 * size) / Math.max(1, length))}
              accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
              onAccessibilityAction={({ nativeEvent }) =>
                resize(size + (nativeEvent.actionName === 'increment' ? STEP_SHARE : -STEP_SHARE) * length)
              }
              style={styles.handle}
            >
              <View style={[styles.grip, sideBySide && styles.gripUpright]} />
            </View>
          </GestureDetector>
        </View>
        <View style={styles.fill}>{length > 0 && second(sideBySide ? box.width - size : box.width)}</View>
        {!isFootFirst && footView}
        {!isPinnedFirst && pinnedView}
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  first: { flexGrow: 0, flexShrink: 0, overflow: 'hidden' },
  second: { flex: 1, overflow: 'hidden', borderColor: colors.rule },
  below: { borderTopWidth: 1 },
  beside: { borderLeftWidth: 1 },
  foot: { flexGrow: 0 },
  ruled: { marginBottom: -1, borderTopWidth: 1, borderTopColor: colors.rule },
  toolbar: {
    flexDirection: 'row',
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  mirrored: { flexDirection: 'row-reverse' },
  handle: { width: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 20, height: 9, borderTopWidth: 2, borderBottomWidth: 2, borderColor: colors.edge },
  gripUpright: { transform: [{ rotate: '90deg' }] },
}));
