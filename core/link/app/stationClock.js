/** Long enough for some pings to meet no queue; short enough that 100 ppm between the clocks does not matter. */
const WINDOW = 30;
/** The station's stamps are rounded to whole milliseconds, and the clocks drift within the window. */
const TOLERANCE_MS = 10;

/**
 * Measures how far the station's clock is ahead of ours. Each pong bounds the difference from both sides, so the
 * fastest trip out and the fastest trip back, from any two pings, give the tightest bounds.
 */
export function createStationClock() {
  /** @type {{ lowMs: number, highMs: number }[]} */
  let bounds = [];
  let aheadMs = 0;

  return {
    /** @param {{ sentMs: number, stationMs: number, receivedMs: number }} trip */
    add({ sentMs, stationMs, receivedMs }) {
      const latest = { lowMs: stationMs - receivedMs, highMs: stationMs - sentMs };
      // Bounds that contradict the latest are from before a clock jumped, as it does when a PC sleeps.
      const agree = (/** @type {typeof latest} */ { lowMs, highMs }) =>
        lowMs <= latest.highMs + TOLERANCE_MS && highMs >= latest.lowMs - TOLERANCE_MS;
      bounds = bounds.every(agree) ? [...bounds.slice(1 - WINDOW), latest] : [latest];
      aheadMs = (Math.max(...bounds.map(b => b.lowMs)) + Math.min(...bounds.map(b => b.highMs))) / 2;
    },
    tripCount: () => bounds.length,
    aheadMs: () => aheadMs,
    /** The median of the last few round trips. */
    delayMs() {
      const trips = bounds.slice(-5).map(({ lowMs, highMs }) => highMs - lowMs);
      return trips.length ? Math.round(trips.sort((a, b) => a - b)[trips.length >> 1]) : null;
    },
  };
}
