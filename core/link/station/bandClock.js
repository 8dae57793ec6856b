/**
 * UTC for a simulated or replayed band. Its slots must be where the app expects them, and the app has the time from
 * NTP, so this computer's own serves only until an app has spoken.
 * @param {{ ownUtc(): number, steadyNow(): number }} clocks `steadyNow` is the station's clock.
 */
export function createBandClock({ ownUtc, steadyNow }) {
  /** @type {number | null} */
  let toldAheadMs = null;
  return {
    now: () => (toldAheadMs === null ? ownUtc() : Math.floor(steadyNow() + toldAheadMs)),
    /** UTC less the station's clock. */
    aheadMs: () => toldAheadMs ?? ownUtc() - steadyNow(),
    follow: (/** @type {number} */ aheadMs) => void (toldAheadMs = aheadMs),
  };
}
