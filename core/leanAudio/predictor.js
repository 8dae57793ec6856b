import { dotProduct } from './arrays.js';
import { BITS, MAX_ORDER, MAX_SHIFT } from './format.js';

/** @typedef {{coefficients: number[], shift: number}} Predictor Integer taps, newest sample first, scaled by 2^shift. */

const MAX_COEFFICIENT = 2 ** (BITS.coefficient - 1) - 1;

/**
 * Fits a linear predictor by the Levinson-Durbin recursion, at the order whose taps pay for their own bits.
 * @param {Float64Array} tapered The block, already windowed.
 * @param {number} roundingPower The white noise that rounding will add. Taps fitted without it would amplify it beyond
 *   the radio's filter, where it is all that there is.
 * @returns {{predictor: Predictor, errorEnergy: number}}
 */
export function fitPredictor(tapered, roundingPower) {
  const count = tapered.length;
  const maxOrder = Math.min(MAX_ORDER, count >> 2);
  const lags = Array.from({ length: maxOrder + 1 }, (_, lag) => dotProduct(tapered, tapered, lag, count - lag));

  /** @type {number[]} */
  let taps = [];
  // The trace on top keeps the recursion stable on a pure tone.
  let errorEnergy = lags[0] * (1 + 1e-9) + count * roundingPower;
  let best = { taps, errorEnergy, bits: (count / 2) * Math.log2(errorEnergy) };
  for (let order = 1; order <= maxOrder; order++) {
    const reflection = taps.reduce((rest, tap, i) => rest - tap * lags[order - 1 - i], lags[order]) / errorEnergy;
    taps = [...taps.map((tap, i, all) => tap - reflection * all[order - 2 - i]), reflection];
    errorEnergy *= 1 - reflection * reflection;
    const bits = (count / 2) * Math.log2(errorEnergy) + order * BITS.coefficient;
    if (bits < best.bits) best = { taps, errorEnergy, bits };
  }
  return { predictor: roundTaps(best.taps), errorEnergy: best.errorEnergy };
}

/** Each tap's rounding error is carried to the next. @param {number[]} taps @returns {Predictor} */
function roundTaps(taps) {
  const largest = Math.max(...taps.map(Math.abs));
  let shift = MAX_SHIFT;
  while (shift > 0 && largest * 2 ** shift > MAX_COEFFICIENT) shift--;
  let carried = 0;
  const coefficients = taps.map(tap => {
    carried += tap * 2 ** shift;
    const rounded = Math.max(-MAX_COEFFICIENT, Math.min(MAX_COEFFICIENT, Math.round(carried)));
    carried -= rounded;
    return rounded;
  });
  return { coefficients, shift };
}

/** What the predictor misses; the first levels, which lack a history, stay as they are. @param {Int32Array} levels @param {Predictor} predictor */
export function residualsOf(levels, { coefficients, shift }) {
  const order = coefficients.length;
  const residuals = levels.slice();
  const oldestFirst = [...coefficients].reverse();
  const half = (1 << shift) >> 1;
  for (let i = order, count = levels.length; i < count; i++) {
    residuals[i] -= (half + dotProduct(oldestFirst, levels, i - order, order)) >> shift;
  }
  return residuals;
}
