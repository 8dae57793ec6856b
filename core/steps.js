/**
 * Long work as a generator that yields wherever it may be interrupted. Whoever runs it has the clock.
 * @template Result @typedef {Generator<void, Result>} Steps
 */

/** Well under a frame, since the last step may begin just before it is up. */
const TURN_MS = 5;

/** Runs steps for one turn of the JavaScript thread. @template Result @param {Steps<Result>} steps @param {() => number} nowMs */
export function takeTurn(steps, nowMs) {
  const untilMs = nowMs() + TURN_MS;
  let step = steps.next();
  while (!step.done && nowMs() < untilMs) step = steps.next();
  return step;
}

/** Runs steps without a pause. @template Result @param {Steps<Result>} steps @returns {Result} */
export function finish(steps) {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
