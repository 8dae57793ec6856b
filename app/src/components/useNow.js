import { useEffect, useReducer } from 'react';

/** The time from `now()`, with a new render each time it passes a multiple of `stepMs`. @param {() => number} now @param {number} stepMs */
export function useNow(now, stepMs) {
  const [renders, render] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(render, stepMs - (now() % stepMs) + 1);
    return () => clearTimeout(timer);
  }, [now, stepMs, renders]);
  return now();
}
