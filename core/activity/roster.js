// The wanted stations of the last two minutes. Each keeps its place for as long as it is heard.
import { byRank } from './rank.js';

/** @typedef {{ call: string | null, slotStartMs: number, snrDb: number, rank: import('./rank.js').Rank, isWanted: boolean }} Sighting */
/** @template T @typedef {(T | null)[]} Roster Each station's latest decode. Null is a place that has fallen free. */

export const RECENT_MS = 2 * 60_000;

/** A newcomer takes the first free place. @template {Sighting} T @param {Roster<T>} roster @param {T[]} decodes @returns {Roster<T>} */
export function withSightings(roster, decodes) {
  const next = [...roster];
  for (const decode of [...decodes].sort(byRank)) {
    const own = next.findIndex(known => known?.call === decode.call);
    if (own >= 0 && decode.slotStartMs >= Number(next[own]?.slotStartMs)) next[own] = decode;
    else if (own < 0 && decode.isWanted) next[next.includes(null) ? next.indexOf(null) : next.length] = decode;
  }
  return next;
}

/** @template {Sighting} T @param {Roster<T>} roster @param {number} utcMs @returns {Roster<T>} */
export function withoutSilent(roster, utcMs) {
  const next = roster.map(known => (known && Math.abs(utcMs - known.slotStartMs) < RECENT_MS ? known : null));
  while (next[next.length - 1] === null) next.pop();
  return next;
}

/** Closes the gaps and puts the best first, for when nobody is aiming at a row. @template {Sighting} T @param {Roster<T>} roster @returns {T[]} */
export const tidied = roster => roster.filter(known => known !== null).sort(byRank);
