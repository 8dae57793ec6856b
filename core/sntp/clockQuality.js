const MAX_TX_OFFSET_MS = 2000;
const MIN_DECODES = 5;
/** Stations with good clocks still show a few tenths of DT, from the delay in their audio. */
const MIN_HINT_SEC = 0.7;
const AGREEMENT_SEC = 0.5;

/** @param {number} offsetMs @returns {'good' | 'warn' | 'bad'} */
export function gradeOffset(offsetMs) {
  const sizeMs = Math.abs(offsetMs);
  if (sizeMs < 500) return 'good';
  return sizeMs <= 1000 ? 'warn' : 'bad';
}

/** @param {number} offsetMs */
export const blocksTransmit = offsetMs => Math.abs(offsetMs) > MAX_TX_OFFSET_MS;

/**
 * When most stations seem early or late by the same amount, it is our clock that is wrong.
 * @param {readonly number[]} dtsSec Of recent decodes.
 * @returns {number | null} By how many seconds, to a tenth; positive if our clock is ahead.
 */
export function clockErrorFromDts(dtsSec) {
  if (dtsSec.length < MIN_DECODES) return null;
  const medianSec = [...dtsSec].sort((a, b) => a - b)[dtsSec.length >> 1];
  const agreeing = dtsSec.filter(dtSec => Math.abs(dtSec - medianSec) <= AGREEMENT_SEC).length;
  return Math.abs(medianSec) >= MIN_HINT_SEC && agreeing >= 0.7 * dtsSec.length
    ? Math.round(medianSec * 10) / 10
    : null;
}
