import { useContext, useEffect, useReducer } from 'react';
import { OnScreenContext } from './onScreen';

/**
 * The time from `now()`, with a new render each time it passes a multiple of `stepMs` while the app is on the screen.
 * @param {() => number} now @param {number} stepMs
 */
export function useNow(now, stepMs) {
  const onScreen = useContext(OnScreenContext);
  const [renders, render] = useReducer(count => count + 1, 0);
  useEffect(() => onScreen.subscribe(isBack => isBack && render()), [onScreen]);
  useEffect(() => {
    const timer = setTimeout(() => onScreen.current() && render(), stepMs - (now() % stepMs) + 1);
    return () => clearTimeout(timer);
  }, [onScreen, now, stepMs, renders]);
  return now();
}
