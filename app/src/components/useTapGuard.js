import { createContext, useCallback, useLayoutEffect, useRef } from 'react';

/** A finger that comes down this soon after a change was aimed at what was there before. */
const AIMED_MS = 400;

/** Says whether the `Touchable` inside may take a tap that began at this time of `performance.now()`. */
export const TapGuard = createContext(/** @type {(touchMs: number) => boolean} */ (() => true));

/**
 * For things that move by themselves, and start a transmission when tapped.
 * @param {Map<string, unknown>} places Where each thing is, by its key. One that is left out moves with every change.
 * @returns {(key: string, touchMs: number) => boolean} Whether it had stood in its place long enough by then.
 */
export function useTapGuard(places) {
  const known = useRef({ places: new Map(), sinceMs: new Map(), changedMs: 0 });
  useLayoutEffect(() => {
    const [before, nowMs] = [known.current, performance.now()];
    const sinceMs = new Map();
    places.forEach((place, key) =>
      sinceMs.set(key, before.places.get(key) === place ? before.sinceMs.get(key) : nowMs),
    );
    known.current = { places, sinceMs, changedMs: nowMs };
  }, [places]);
  return useCallback((key, touchMs) => {
    const { sinceMs, changedMs } = known.current;
    return touchMs - (sinceMs.get(key) ?? changedMs) >= AIMED_MS;
  }, []);
}
