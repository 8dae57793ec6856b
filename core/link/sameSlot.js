/** @typedef {import('./types.js').TxRequest | { kind: 'cat' }} Request */

/** Two readings of the difference between the app's clock and the station's are closer than this. */
const CLOCK_WOBBLE_MS = 100;

/** Whether both are digital signals of one slot, so that one can take over from the other. @param {Request} a @param {Request} b */
export const isSameSlot = (a, b) =>
  a.kind === 'digital' &&
  b.kind === 'digital' &&
  a.mode === b.mode &&
  Math.abs(a.startMs - b.startMs) < CLOCK_WOBBLE_MS;
