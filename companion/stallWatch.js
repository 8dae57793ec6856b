import { LEASE_MS, RENEW_MS } from '../core/link/timing.js';
import { steadyNow } from './clock.js';

/** A longer stall can let a lease run out, and then the link or the sound card would get the blame. */
const HARMFUL_MS = LEASE_MS - 2 * RENEW_MS;
const REPEAT_MS = 10_000;

/** Notices that this process has had no CPU. @param {(text: string) => void} report */
export function createStallWatch(report, now = steadyNow) {
  /** Loading the station is no stall, so the count begins with the first tick. */
  let tickedMs = Infinity;
  let reportedMs = -Infinity;
  return {
    tick() {
      const stalledMs = now() - tickedMs;
      tickedMs = now();
      if (stalledMs < HARMFUL_MS || tickedMs - reportedMs < REPEAT_MS) return;
      reportedMs = tickedMs;
      report(
        `This computer is overloaded: the companion stood still for ${(stalledMs / 1000).toFixed(1)} s, ` +
          'which can end a transmission. Close other programs.',
      );
    },
  };
}
