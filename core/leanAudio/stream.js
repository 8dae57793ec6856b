import { joinSamples } from './arrays.js';
import { createDownsampler } from './downsampler.js';
import { LEAN_RATE_HZ } from './format.js';
import { packLeanAudio } from './pack.js';

/** @typedef {{streamId: number, firstSample: number, rateHz: number, captureMs: number}} Place Where audio belongs. */
/** @typedef {Place & {payload: Uint8Array}} LeanBlock `firstSample` counts samples of `LEAN_RATE_HZ`. */

/** 100 ms. Shorter blocks spend too much on headers, and longer ones delay an FT2 decode. */
const BLOCK_SAMPLES = 800;

/** Turns captured audio, in chunks of any size and at any rate from `LEAN_RATE_HZ` up, into lean blocks. */
export function createLeanEncoder() {
  /** @type {{downsampler: ReturnType<typeof createDownsampler>, last: Place, nextInput: number, waiting: Int16Array, firstWaiting: number} | null} */
  let run = null;

  /** @param {NonNullable<typeof run>} from @param {number} count @returns {LeanBlock} */
  function takeBlock(from, count) {
    const { last, waiting, firstWaiting } = from;
    from.waiting = waiting.subarray(count);
    from.firstWaiting += count;
    return {
      streamId: last.streamId,
      firstSample: firstWaiting,
      rateHz: LEAN_RATE_HZ,
      captureMs: last.captureMs + 1000 * (firstWaiting / LEAN_RATE_HZ - last.firstSample / last.rateHz),
      payload: packLeanAudio(waiting.subarray(0, count)),
    };
  }

  return {
    /** @param {Place & {samples: Int16Array}} chunk @returns {LeanBlock[]} The blocks that it completes. */
    push({ samples, ...place }) {
      const { streamId, firstSample, rateHz } = place;
      if (!Number.isInteger(rateHz) || rateHz < LEAN_RATE_HZ) {
        throw new RangeError(`Lean audio needs a sample rate of ${LEAN_RATE_HZ} Hz or more, not ${rateHz}`);
      }
      const blocks = [];
      if (!run || run.last.streamId !== streamId || run.last.rateHz !== rateHz || run.nextInput !== firstSample) {
        // A block never spans a gap: the samples after it would be placed early.
        if (run?.waiting.length) blocks.push(takeBlock(run, run.waiting.length));
        const downsampler = createDownsampler(rateHz, firstSample);
        const waiting = new Int16Array(0);
        run = { downsampler, last: place, nextInput: firstSample, waiting, firstWaiting: downsampler.firstOutput };
      }
      run.last = place;
      run.nextInput += samples.length;
      run.waiting = joinSamples(run.waiting, run.downsampler.push(samples));
      while (run.waiting.length >= BLOCK_SAMPLES) blocks.push(takeBlock(run, BLOCK_SAMPLES));
      return blocks;
    },
  };
}
