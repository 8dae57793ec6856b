import { useContext, useState } from 'react';
import { Pressable } from 'react-native';
import { TapGuard } from './useTapGuard';

const DOUBLE_TAP_MS = 500;
const SAME_SPOT = 16;

/** @type {{ owner: object, label: unknown, atMs: number, x: number, y: number } | null} */
let lastTap = null;

/**
 * Whether a tap is the second of two that were both meant for something which is no longer there.
 * @param {object} owner @param {unknown} label @param {import('react-native').GestureResponderEvent | undefined} event
 */
function isStrayTap(owner, label, event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A key or a screen reader presses at no spot.
  if (!event || !x || !y) return false;
  const last = lastTap;
  const isSecond =
    last && event.timeStamp - last.atMs < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
  if (isSecond && (last.owner !== owner || last.label !== label)) return true;
  lastTap = { owner, label, atMs: event.timeStamp, x, y };
  return false;
}

/**
 * Everything that can be tapped. A control that takes the place of another, or changes its label, does not take the
 * second half of a double tap, unless it is `urgent`.
 * @param {import('react-native').PressableProps & { urgent?: boolean }} props
 */
export function Touchable({ onPress, urgent, ...rest }) {
  const [self] = useState({ touchMs: 0 });
  const mayTap = useContext(TapGuard);
  /** @param {import('react-native').GestureResponderEvent} event */
  const press = event => {
    const isAimed = mayTap(self.touchMs || performance.now());
    self.touchMs = 0;
    if ((!isStrayTap(self, rest['aria-label'], event) && isAimed) || urgent) onPress?.(event);
  };
  // `onPressIn` waits to see whether the finger scrolls, and this must be the moment that it came down.
  const noteTouch = () => void (self.touchMs = performance.now());
  return <Pressable {...rest} onTouchStart={noteTouch} onPointerDown={noteTouch} onPress={onPress && press} />;
}
