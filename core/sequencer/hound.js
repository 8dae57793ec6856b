// Working a DXpedition that runs as a Fox. It sends in even slots below 1000 Hz, and ignores new callers there.

/** @typedef {import('./attempt.js').Attempt} Attempt */

export const LOWEST_HOUND_HZ = 1000;
const RETRY_STEP_HZ = 300;
/** The middle of the Fox's 300 to 900 Hz. A retry moves towards the other half. */
const FOX_MIDDLE_HZ = 600;

/**
 * Where a Hound sends next: its calls above the Fox's range, its R-report where the Fox called it, and its retries
 * beside that, so that they leave the Fox's next Hound in the clear.
 * @param {Attempt} attempt @param {number} txOffsetHz
 */
export function houndOffsetHz({ step, sentStep, sends, dxOffsetHz }, txOffsetHz) {
  if (step !== 'rReport') return txOffsetHz > LOWEST_HOUND_HZ ? txOffsetHz : txOffsetHz + LOWEST_HOUND_HZ;
  if (sentStep !== 'rReport' || sends === 0) return dxOffsetHz;
  return dxOffsetHz + (dxOffsetHz < FOX_MIDDLE_HZ ? RETRY_STEP_HZ : -RETRY_STEP_HZ);
}
