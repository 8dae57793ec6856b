/*
 * A lean block stands alone, so a lost one costs only its own samples and a listener can join anywhere.
 * Fields are packed highest bit first:
 *
 *   version 4 | sample count 12 | step 16 | order 5 | shift 4 | warm-up Rice k 4 | Rice k 4
 *   `order` signed coefficients of 12 bits, newest sample first
 *   one Rice code per sample, then zeros up to a whole byte
 *
 * A sample is its level times the step. The first `order` levels are coded as they are, the others as the
 * difference from an integer prediction. A block with step 0 is silence and ends after the header.
 */

export const LEAN_RATE_HZ = 8000;
export const VERSION = 1;
export const MAX_BLOCK_SAMPLES = 1600;
export const MAX_ORDER = 16;
export const MAX_SHIFT = 15;
export const MAX_RICE_K = 15;

export const BITS = { version: 4, count: 12, step: 16, order: 5, shift: 4, riceK: 4, coefficient: 12 };

/** A Rice code with this many leading zeros is an escape: the value follows in full. */
export const ESCAPE_ZEROS = 15;
export const ESCAPE_BITS = 24;
