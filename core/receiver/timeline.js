import { BASE_RATE_HZ } from '../modes.js';
import { SAMPLES_PER_MS } from './engine.js';

/** @import { AudioChunk } from './receiver.js' */
/** @typedef {{streamId: AudioChunk['streamId'], rateHz: number, origin: number, startMs: number}} Stream */

/** Less than the engine holds, so that a search never reads audio that has been overwritten. */
export const HELD_MS = 40_000;

/** Capture times are good to a few ms; the median of this many rejects a stray one. */
const EXACT_READINGS = 9;
/** A packet is only ever delayed, so the earliest arrival in this many seconds of audio is the truest. */
const ARRIVAL_SECONDS = 8;
/** A stream timed by arrival that begins this near the end of the last one is its continuation at another rate. */
const SEAMLESS_MS = 250;
/** A sample count that jumps by more than this, while the capture time does not, has been restarted. */
const MAX_COUNT_JUMP_MS = 5000;

/**
 * Decides where audio belongs. Within a stream, samples lie where their count puts them, so that neither jitter nor a
 * step of the clock can tear a signal. Capture times only say which UTC position 0 had: the anchor. Drift and clock
 * steps move the anchor, and whoever cuts a slot from the audio reads it once.
 */
export function createTimeline() {
  /** @type {Stream | null} */
  let stream = null;
  let head = 0;
  let anchorMs = 0;
  /** @type {Array<{second: number, anchorMs: number}>} */
  let readings = [];
  /** Positions that hold audio, in order and apart. @type {Array<{from: number, to: number}>} */
  let runs = [];

  const positionOf = (/** @type {number} */ utcMs) => Math.round((utcMs - anchorMs) * SAMPLES_PER_MS);
  const lengthOf = (/** @type {AudioChunk} */ chunk, /** @type {number} */ samples) =>
    Math.round((samples * BASE_RATE_HZ) / chunk.rateHz);

  /** @param {AudioChunk} chunk @param {Stream} current */
  function hasRestarted(chunk, current) {
    const position = current.origin + lengthOf(chunk, chunk.firstSample);
    const limit = MAX_COUNT_JUMP_MS * SAMPLES_PER_MS;
    return Math.abs(position - head) > limit && Math.abs(position - positionOf(chunk.captureMs)) > limit;
  }

  /** @param {AudioChunk} chunk @returns {Stream} */
  function beginStream(chunk) {
    const due = stream ? positionOf(chunk.captureMs) : 0;
    const seamless = stream && !chunk.exact && Math.abs(due - head) < SEAMLESS_MS * SAMPLES_PER_MS;
    if (!seamless) readings = [];
    const origin = (seamless ? head : Math.max(head, due)) - lengthOf(chunk, chunk.firstSample);
    return { streamId: chunk.streamId, rateHz: chunk.rateHz, origin, startMs: chunk.captureMs };
  }

  /** @param {AudioChunk} chunk @param {number} position */
  function followClock({ captureMs, exact }, position) {
    const reading = { second: Math.floor(position / BASE_RATE_HZ), anchorMs: captureMs - position / SAMPLES_PER_MS };
    const last = readings[readings.length - 1];
    if (!exact && last?.second === reading.second) last.anchorMs = Math.min(last.anchorMs, reading.anchorMs);
    else readings.push(reading);
    readings = readings.filter(({ second }) => second > reading.second - ARRIVAL_SECONDS).slice(-EXACT_READINGS);
    const sorted = readings.map(each => each.anchorMs).sort((a, b) => a - b);
    anchorMs = sorted[exact ? sorted.length >> 1 : 0];
  }

  /** @param {number} from @param {number} to */
  function markFilled(from, to) {
    const last = runs[runs.length - 1];
    if (last?.to === from) return void (last.to = to);
    const touched = runs.filter(run => run.to >= from && run.from <= to);
    runs = [
      ...runs.filter(run => run.to < from && run.to > head - HELD_MS * SAMPLES_PER_MS),
      { from: Math.min(from, ...touched.map(run => run.from)), to: Math.max(to, ...touched.map(run => run.to)) },
      ...runs.filter(run => run.from > to),
    ];
  }

  return {
    /** The position of the chunk's stream, or null for a straggler from an earlier stream. @param {AudioChunk} chunk */
    place(chunk) {
      if (!stream || chunk.streamId !== stream.streamId || chunk.rateHz !== stream.rateHz) {
        const earlyMs = stream ? stream.startMs - chunk.captureMs : 0;
        if (chunk.exact && earlyMs > 0 && earlyMs < HELD_MS) return null;
        stream = beginStream(chunk);
      } else if (hasRestarted(chunk, stream)) stream = beginStream(chunk);

      const from = stream.origin + lengthOf(chunk, chunk.firstSample);
      const to = stream.origin + lengthOf(chunk, chunk.firstSample + chunk.samples.length);
      if (to > head || readings.length === 0) followClock(chunk, from);
      head = Math.max(head, to);
      markFilled(from, to);
      return stream.origin;
    },

    /** The clock has been set by this much. Following it from the capture times could take seconds. @param {number} stepMs */
    shiftClock(stepMs) {
      anchorMs += stepMs;
      for (const reading of readings) reading.anchorMs += stepMs;
      if (stream) stream.startMs += stepMs;
    },

    /** The position just after the newest audio. */
    head: () => head,
    anchorMs: () => anchorMs,
    positionOf,
    utcOf: (/** @type {number} */ position) => anchorMs + position / SAMPLES_PER_MS,

    /** How much audio there is between two positions. @param {number} from @param {number} to */
    filledMs: (from, to) =>
      runs.reduce((sum, run) => sum + Math.max(0, Math.min(to, run.to) - Math.max(from, run.from)), 0) / SAMPLES_PER_MS,
  };
}

/** @typedef {ReturnType<typeof createTimeline>} Timeline */
