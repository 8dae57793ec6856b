// Finds room for our signal among those that use our slots.
import { MODES, parityOf, slotStartOf } from '../modes.js';
import { ROW_FLOOR, ROW_STEPS_PER_DB } from '../receiver/engine.js';
import { RECENT_MS } from './roster.js';

/** @import { ModeName, Parity } from '../modes.js' */
/** @typedef {{ bins: Uint8Array, minHz: number, maxHz: number, utcMs: number }} Row */

/** Every receiver's filter passes this, ours and the other station's. */
const [LOW_HZ, HIGH_HZ] = [500, 2500];
const CELL_HZ = 10;
/** Neighbours within this cost a little, so that the middle of a wide gap wins over a narrow one. */
const ELBOW_HZ = 40;
const ELBOW_WEIGHT = 0.2;
/** A station that was decoded counts as at least this loud, however faint the spectrum shows it. */
const DECODED_DB = 6;
/** The noise itself wanders this far above its floor, which is no reason to move. */
const NOISE_DB = 2;
/** Between offsets that are about equally clear, the nearer wins. */
const DB_PER_KHZ = 0.1;
/** Of the waterfall's rows, a few in each slot are enough. */
const ROWS_PER_SLOT = 5;

/** Keeps a thinned copy of the last two minutes of the spectrum. @param {ModeName} mode */
export function createSpectrumMemory(mode) {
  const { slotMs, nominalStartMs, signalMs } = MODES[mode];
  /** @type {Row[]} */
  let rows = [];
  return {
    /** @param {Row} row */
    add(row) {
      const intoSignalMs = row.utcMs - slotStartOf(mode, row.utcMs) - nominalStartMs;
      const isDue = Math.abs(row.utcMs - (rows[rows.length - 1]?.utcMs ?? 0)) >= signalMs / ROWS_PER_SLOT;
      if (!isDue || intoSignalMs < 0 || intoSignalMs > signalMs) return;
      rows = [...rows.filter(({ utcMs }) => Math.abs(row.utcMs - utcMs) < Math.min(RECENT_MS, 8 * slotMs)), row];
    },
    rowsOf: (/** @type {Parity} */ parity) => rows.filter(({ utcMs }) => parityOf(mode, utcMs) === parity),
  };
}

/** dB over the noise in each cell. @param {Row[]} rows @param {number[]} decodedHz @param {number} widthHz */
function occupancyOf(rows, decodedHz, widthHz) {
  const cells = new Float32Array((HIGH_HZ + 2 * widthHz + ELBOW_HZ) / CELL_HZ + 1);
  for (const { bins, minHz, maxHz } of rows) {
    const binsPerHz = bins.length / (maxHz - minHz);
    for (let cell = 0; cell < cells.length; cell++) {
      const level = bins[Math.floor((cell * CELL_HZ - minHz) * binsPerHz)] ?? 0;
      cells[cell] += Math.max(0, level - ROW_FLOOR) / ROW_STEPS_PER_DB / rows.length;
    }
  }
  const decoded = new Set(
    decodedHz.flatMap(hz =>
      Array.from({ length: Math.ceil(widthHz / CELL_HZ) + 1 }, (_, n) => Math.floor(hz / CELL_HZ) + n),
    ),
  );
  return cells.map((db, cell) => Math.max(0, db - NOISE_DB) + (decoded.has(cell) ? DECODED_DB : 0));
}

/**
 * @param {object} band
 * @param {ModeName} band.mode
 * @param {Row[]} band.rows The spectrum in slots of our parity.
 * @param {number[]} band.decodedHz The offsets of what was decoded in them.
 * @param {number} band.presentHz
 * @param {(offsetHz: number) => boolean} band.isAllowed
 * @returns {number} The present offset, if nothing is known against it.
 */
export function findClearOffsetHz({ mode, rows, decodedHz, presentHz, isAllowed }) {
  const { widthHz } = MODES[mode];
  const cells = occupancyOf(rows, decodedHz, widthHz);
  /** @param {number} fromHz @param {number} toHz */
  function meanDb(fromHz, toHz) {
    const span = cells.subarray(Math.round(fromHz / CELL_HZ), Math.round(toHz / CELL_HZ) + 1);
    return span.reduce((sum, db) => sum + db, 0) / span.length;
  }
  let best = { offsetHz: presentHz, costDb: Infinity };
  for (let offsetHz = LOW_HZ; offsetHz <= HIGH_HZ; offsetHz += CELL_HZ) {
    const costDb =
      meanDb(offsetHz, offsetHz + widthHz) +
      ELBOW_WEIGHT * meanDb(offsetHz - ELBOW_HZ, offsetHz + widthHz + ELBOW_HZ) +
      (DB_PER_KHZ * Math.abs(offsetHz - presentHz)) / 1000;
    if (costDb < best.costDb && isAllowed(offsetHz)) best = { offsetHz, costDb };
  }
  return best.offsetHz;
}
