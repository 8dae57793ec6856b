const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

/** The wait before a reconnect: 1, 2, 4 … 30 s. @param {number} attempt Counts from 0. */
export const backoffMs = attempt => Math.min(LONGEST_MS, FIRST_MS * 2 ** attempt);

/**
 * The wait before asking a server again, spread at random so that those who failed together do not return together:
 * up to a quarter less than `backoffMs`, or a little more than the server asked for.
 * @param {number} attempt @param {number} [askedMs] @param {number} [chance] From 0 to 1.
 */
export const spreadBackoffMs = (attempt, askedMs = 0, chance = Math.random()) =>
  Math.round(
    askedMs > 0 ? askedMs + (chance * Math.min(askedMs, LONGEST_MS)) / 2 : backoffMs(attempt) * (1 - chance / 4),
  );
