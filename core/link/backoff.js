const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

/** The wait before a reconnect: 1, 2, 4 … 30 s. @param {number} attempt Counts from 0. */
export const backoffMs = attempt => Math.min(LONGEST_MS, FIRST_MS * 2 ** attempt);
