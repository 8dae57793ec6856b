/** RFC 4330 forbids asking more often than every 15 s. */
const MIN_PAUSE_MS = 16_000;
/** The NTP Pool asks for no more than four queries an hour. */
const POLL_MS = 15 * 60_000;
const MAX_PAUSE_MS = 4 * POLL_MS;

/**
 * What one server has been asked so far. Times are monotonic.
 * @typedef {{askedMs: number, dueMs: number, failures: number, restricted: boolean}} Schedule
 */

/** @type {Schedule} */
export const NEVER_ASKED = { askedMs: -Infinity, dueMs: -Infinity, failures: 0, restricted: false };

/** Counts as unanswered until `afterAnswer`, so that an interrupted query is not repeated at once.
 * @param {Schedule} schedule @param {number} nowMs @returns {Schedule} */
export const afterAsking = (schedule, nowMs) => ({
  ...schedule,
  askedMs: nowMs,
  dueMs: nowMs + (schedule.restricted ? POLL_MS : Math.min(POLL_MS, MIN_PAUSE_MS * 2 ** schedule.failures)),
  failures: schedule.failures + 1,
});

/**
 * @param {Schedule} schedule @param {string | undefined} problem
 * @param {number} random From 0 up to 1; it keeps many clients from asking in step.
 * @returns {Schedule}
 */
export function afterAnswer(schedule, problem, random) {
  if (problem === 'denied') return { ...schedule, dueMs: Infinity, restricted: true };
  if (problem === 'rate') return { ...schedule, dueMs: schedule.askedMs + MAX_PAUSE_MS, restricted: true };
  if (problem) return schedule;
  return { ...schedule, failures: 0, dueMs: schedule.askedMs + POLL_MS * (1 + random / 4) };
}

/** The offset is in doubt or the network is back: ask as soon as is allowed. @param {Schedule} schedule @returns {Schedule} */
export const hurried = schedule =>
  schedule.restricted ? schedule : { ...schedule, dueMs: Math.min(schedule.dueMs, schedule.askedMs + MIN_PAUSE_MS) };
