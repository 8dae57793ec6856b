import { isCallsign, isSameStation } from '../callsign.js';
import { isLocator } from '../locator.js';

/**
 * What a decode says about its sender, if it is safe to publish: a CQ or a message with a locator, from a known
 * call that is not ours, heard on a known frequency.
 * @param {import('../decoding/session.js').Decode & { dialHz: number | null }} decode
 * @param {string[]} ownCalls The station's and the operator's.
 * @returns {import('./ipfix.js').Report | null}
 */
export function reportOf({ call, grid, parts, slotStartMs, mode, snrDb, offsetHz, dialHz }, ownCalls) {
  if (!call || !isCallsign(call) || ownCalls.some(own => isSameStation(own, call))) return null;
  if (dialHz === null) return null;
  const locator = grid && isLocator(grid) ? grid : null;
  if (!locator && !parts.some(part => part.kind === 'cq')) return null;
  return { call, grid: locator, freqHz: Math.round(dialHz + offsetHz), mode, snrDb, timeMs: slotStartMs };
}
