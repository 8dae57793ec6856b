/** @typedef {import('./record.js').QsoRecord} QsoRecord */

/** As many as an interpreter sorts in a millisecond or two. */
const STEP_RECORDS = 1000;
/** More records than that are first dealt into stretches of time: 25 days, then 35 minutes, then seconds. */
const STRETCHES_MS = [2 ** 31, 2 ** 21, 1000];

/**
 * An interpreter spends most of a sort in the comparator. So each record's time and place go into one number, which a
 * typed array sorts by itself.
 * @param {QsoRecord[]} records @param {QsoRecord[]} sorted Gets them, newest first.
 */
function sortInto(records, sorted) {
  const count = records.length;
  const keys = new Float64Array(count);
  // The earliest start is in 1930, which is 1.3e9 seconds before 1970.
  for (let at = 0; at < count; at++) keys[at] = Math.floor(records[at].startMs / 1000 + 2e9) * count + at;
  keys.sort();
  for (let at = count - 1; at >= 0; at--) sorted.push(records[keys[at] % count]);
}

/** @param {QsoRecord[]} records @param {number} from @param {number} stretchMs @param {Record<number, QsoRecord[]>} stretches */
function deal(records, from, stretchMs, stretches) {
  const until = Math.min(records.length, from + STEP_RECORDS);
  for (let at = from; at < until; at++)
    (stretches[Math.floor(records[at].startMs / stretchMs)] ??= []).push(records[at]);
}

/** @param {QsoRecord[]} records @param {number} depth @param {QsoRecord[]} sorted @returns {import('../steps.js').Steps<void>} */
function* sortInSteps(records, depth, sorted) {
  if (records.length <= STEP_RECORDS) return yield sortInto(records, sorted);
  if (depth === STRETCHES_MS.length) return records.reverse().forEach(record => sorted.push(record));
  /** @type {Record<number, QsoRecord[]>} */
  const stretches = {};
  for (let from = 0; from < records.length; from += STEP_RECORDS)
    yield deal(records, from, STRETCHES_MS[depth], stretches);
  const latestFirst = Float64Array.from(Object.keys(stretches), Number).sort().reverse();
  for (const stretch of latestFirst) yield* sortInSteps(stretches[stretch], depth + 1, sorted);
}

/** Of two that start together, the later in the log comes first. @param {QsoRecord[]} records @returns {import('../steps.js').Steps<QsoRecord[]>} */
export function* newestFirst(records) {
  /** @type {QsoRecord[]} */
  const sorted = [];
  yield* sortInSteps(records, 0, sorted);
  return sorted;
}
