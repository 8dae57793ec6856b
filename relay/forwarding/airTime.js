import { LEASE_MS } from '../../core/link/timing.js';

/** @import { Transmission } from '../store/transmissions.js' */

/** A shorter pause does not end a recorded transmission, which also bounds how fast a station can add records. */
const MIN_PAUSE_MS = 1000;

/**
 * Records one operator's transmissions from what the station reports. Lengths are taken from the station's own clock,
 * since a stalled relay or path delivers its reports late.
 * @param {Pick<Transmission, 'stationId' | 'call'>} who
 * @param {{now: () => number, record: (transmission: Transmission) => void}} options
 */
export function trackAirTime(who, { now, record }) {
  /** @type {Transmission | null} */
  let latest = null;
  /** @type {number | null} While on the air: how far our clock is ahead of the station's. */
  let aheadMs = null;

  /** @param {Transmission} transmission @param {number} endMs */
  function extend(transmission, endMs) {
    transmission.endMs = Math.max(transmission.endMs, Math.min(now(), endMs));
    record(transmission);
  }

  return {
    isOnAir: () => aheadMs !== null,

    /** @param {boolean} isOnAir @param {number} stationMs */
    report(isOnAir, stationMs) {
      if (isOnAir && aheadMs === null) {
        aheadMs = now() - stationMs;
        if (!latest || now() - latest.endMs >= MIN_PAUSE_MS) latest = { ...who, startMs: now(), endMs: now() };
      }
      if (latest && aheadMs !== null) extend(latest, stationMs + aheadMs);
      if (!isOnAir) aheadMs = null;
    },

    /** The connection has ended. However late we learnt of it, the station has unkeyed within its lease. */
    cut() {
      if (latest && aheadMs !== null) extend(latest, latest.endMs + LEASE_MS);
      aheadMs = null;
    },
  };
}
