/** Long enough to hold a chunk that came promptly, short enough to follow a sound card's drift. */
const WINDOW_MS = 10_000;
/** When even the promptest chunk of a whole second is this late, samples were dropped. */
const SLIP_MS = 80;
const SLIP_WINDOW_MS = 1000;

/**
 * Dates the samples of one capture stream. A chunk can only arrive after its last sample was taken, so the promptest
 * recent chunk says when the stream began.
 * @param {number} rateHz
 */
export function createCaptureClock(rateHz) {
  /** @type {{ arrivalMs: number, originMs: number }[]} */
  let recent = [];
  let nextSample = 0;
  const earliest = (/** @type {typeof recent} */ chunks) => Math.min(...chunks.map(chunk => chunk.originMs));

  return {
    /** @param {number} sampleCount @param {number} arrivalMs */
    date(sampleCount, arrivalMs) {
      const firstSample = nextSample;
      nextSample += sampleCount;
      recent = recent.filter(chunk => arrivalMs - chunk.arrivalMs < WINDOW_MS);
      recent.push({ arrivalMs, originMs: arrivalMs - (1000 * nextSample) / rateHz });
      const originMs = earliest(recent);
      // Counted in audio, not in time: a burst after a stall catches up within the window, and a loss never does.
      const lastSecond = recent.slice(-Math.ceil((SLIP_WINDOW_MS * rateHz) / 1000 / sampleCount));
      const isSteady = arrivalMs - lastSecond[0].arrivalMs > SLIP_WINDOW_MS / 2;
      const slipped = isSteady && earliest(lastSecond) - originMs > SLIP_MS;
      return { firstSample, captureMs: originMs + (1000 * firstSample) / rateHz, slipped };
    },
  };
}
