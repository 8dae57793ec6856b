import { createCallTable, unpackMessage } from '../messages/index.js';
import { MODES } from '../modes.js';

/** @typedef {import('../modes.js').ModeName} ModeName */
/** @typedef {NonNullable<ReturnType<typeof unpackMessage>>} Message */
/** @typedef {{ myCall?: string | null, dxCall?: string | null, rxHz?: number | null }} Hints */
/** @typedef {{ mode: ModeName, slotStartMs: number }} Slot `slotStartMs` is on the mode's grid. */
/** @typedef {{ payload: Uint8Array, snrDb: number, dtSec: number, offsetHz: number }} RawDecode What the engine found. */
/** @typedef {Message & Slot & { id: string, snrDb: number, dtSec: number, offsetHz: number }} Decode */

/** What one receiver has heard so far: it tells the engine what is likely, and reads what the engine finds. */
export function createDecodeSession() {
  const callTable = createCallTable();
  /** @type {Array<{ key: string, startMs: number }>} */
  let recent = [];

  return {
    /** The bytes for a decode request. Ask anew for each request. @type {(slot: Slot, hints?: Hints) => Uint8Array} */
    priorsFor: () => new Uint8Array(0),

    /** Null for a repeat, and for bits that are no message. @param {Slot} slot @param {RawDecode} raw @returns {Decode | null} */
    accept({ mode, slotStartMs }, { payload, snrDb, dtSec, offsetHz }) {
      const key = payload.join('.');
      const startMs = slotStartMs + 1000 * dtSec;
      recent = recent.filter(heard => Math.abs(startMs - heard.startMs) < 4 * MODES[mode].slotMs);
      if (recent.some(heard => heard.key === key && Math.abs(startMs - heard.startMs) < MODES[mode].signalMs / 2))
        return null;
      const message = unpackMessage(payload, callTable);
      if (!message) return null;
      recent.push({ key, startMs });
      const figures = {
        snrDb: Math.round(snrDb),
        dtSec: Math.round(100 * dtSec) / 100,
        offsetHz: Math.round(offsetHz),
      };
      return { ...message, id: `${mode}/${slotStartMs}/${key}`, mode, slotStartMs, ...figures };
    },
  };
}
