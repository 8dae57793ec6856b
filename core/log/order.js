// An interpreter spends most of a sort in the comparator. So each record's second and place go into one number, which
// a typed array sorts by itself. To keep each sort short, the numbers are first dealt into stretches of time.

import { FIRST_YEAR } from './record.js';

/** @typedef {import('./record.js').QsoRecord} QsoRecord */
/** @typedef {import('../steps.js').Steps<void>} Steps */

const EPOCH_MS = Date.UTC(FIRST_YEAR, 0);
/** A power of two below 2 ** 32, so that a mask takes the place out of a key. */
const PLACES = 2 ** 30;
/** As many as an interpreter sorts in a millisecond or two. */
const STEP_KEYS = 1000;
/** 24 days. One that holds too many is dealt again, into half hours and then seconds. */
const STRETCH_SECONDS = 2 ** 21;
const FINER_SECONDS = [2 ** 11, 1];

/** Never negative. @param {number} utcMs */
export const secondOf = utcMs => Math.floor((utcMs - EPOCH_MS) / 1000);

/** Integer keys come in rising order. @param {Record<number, number[]>} stretches */
const latestFirst = stretches => Object.values(stretches).reverse();

/** @param {number[]} keys @param {number} unit @param {Record<number, number[]>} stretches */
function deal(keys, unit, stretches) {
  for (const key of keys) (stretches[Math.floor(key / unit)] ??= []).push(key);
}

/** Puts records in order, newest first. Of two that start together, the one added later comes first. */
export function createOrder() {
  /** @type {QsoRecord[]} */
  const added = [];
  /** @type {Record<number, number[]>} */
  const stretches = {};
  /** @type {QsoRecord[]} */
  const sorted = [];

  /** @param {number[]} keys */
  function emit(keys) {
    const rising = new Float64Array(keys).sort();
    for (let at = rising.length - 1; at >= 0; at--) sorted.push(added[rising[at] & (PLACES - 1)]);
  }

  /** @param {number[]} keys @param {number} depth @returns {Steps} */
  function* sortStretch(keys, depth) {
    if (keys.length <= STEP_KEYS) return yield emit(keys);
    const steps = [];
    for (let at = 0; at < keys.length; at += STEP_KEYS) steps.push(keys.slice(at, at + STEP_KEYS));
    // The keys of one second are in order already.
    if (depth === FINER_SECONDS.length) for (const step of steps.reverse()) yield emit(step);
    else {
      /** @type {Record<number, number[]>} */
      const finer = {};
      for (const step of steps) yield deal(step, FINER_SECONDS[depth] * PLACES, finer);
      for (const stretch of latestFirst(finer)) yield* sortStretch(stretch, depth + 1);
    }
  }

  return {
    /** @param {import('./chunks.js').Chunk} chunk @param {Float64Array} seconds Of each of its records. @param {number[]} places Those to add. */
    add(chunk, seconds, places) {
      for (let at = 0; at < places.length; at++) {
        const place = places[at];
        const stretch = (seconds[place] / STRETCH_SECONDS) | 0;
        const key = (seconds[place] - stretch * STRETCH_SECONDS) * PLACES + added.push(chunk[place]) - 1;
        (stretches[stretch] ??= []).push(key);
      }
    },
    /** @returns {import('../steps.js').Steps<QsoRecord[]>} */
    *newestFirst() {
      for (const keys of latestFirst(stretches)) yield* sortStretch(keys, 0);
      return sorted;
    },
  };
}
