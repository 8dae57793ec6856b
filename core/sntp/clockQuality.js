const MAX_TX_OFFSET_MS = 2000;

/** @param {number} offsetMs @returns {'good' | 'warn' | 'bad'} */
export function gradeOffset(offsetMs) {
  const sizeMs = Math.abs(offsetMs);
  if (sizeMs < 500) return 'good';
  return sizeMs <= 1000 ? 'warn' : 'bad';
}

/** @param {number} offsetMs */
export const blocksTransmit = offsetMs => Math.abs(offsetMs) > MAX_TX_OFFSET_MS;
