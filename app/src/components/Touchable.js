import { useState } from 'react';
import { Pressable } from 'react-native';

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
  const [self] = useState({});
  /** @param {import('react-native').GestureResponderEvent} event */
  const press = event => {
    if (!isStrayTap(self, rest['aria-label'], event) || urgent) onPress?.(event);
  };
  return <Pressable {...rest} onPress={onPress && press} />;
}
