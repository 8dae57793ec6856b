import { createCallTable, unpackMessage } from '../messages/index.js';
import { MODES } from '../modes.js';
import { contactForms } from './contactForms.js';
import { createMemory, sequelsAt } from './memory.js';
import { encodePriors, packForms, thirdsOf } from './priorsCodec.js';
import { trafficFields, trafficForms } from './traffic.js';

/** @typedef {import('../modes.js').ModeName} ModeName */
/** @typedef {NonNullable<ReturnType<typeof unpackMessage>>} Message */
/** @typedef {{ myCall?: string | null, dxCall?: string | null, rxHz?: number | null }} Hints */
/** @typedef {{ mode: ModeName, slotStartMs: number }} Slot `slotStartMs` is on the mode's grid. */
/** @typedef {{ payload: Uint8Array, snrDb: number, dtSec: number, offsetHz: number }} RawDecode What the engine found. */
/** @typedef {Message & Slot & { id: string, snrDb: number, dtSec: number, offsetHz: number }} Decode */

/** As many as the engine takes: more than two slots of the fullest band. */
const MAX_RECENT = 256;

/** What one receiver has heard so far: it tells the engine what is likely, and reads what the engine finds. */
export function createDecodeSession() {
  const callTable = createCallTable();
  const memory = createMemory();
  /** @type {Array<Slot & { key: string, thirds: import('./priorsCodec.js').Thirds, startMs: number, offsetHz: number }>} */
  const recent = [];
  let contact = { key: '', forms: contactForms('FT8', {}) };

  /** @param {ModeName} mode @param {Hints} hints */
  function formsOfContact(mode, hints) {
    const key = [mode, hints.myCall, hints.dxCall, hints.rxHz].join();
    if (key !== contact.key) {
      contact = { key, forms: contactForms(mode, hints) };
      callTable.prefer(hints);
    }
    return contact.forms;
  }

  /** The decodes that a window of this slot can hold: its own, and bursts that run into it. @param {Slot} slot */
  const knownIn = ({ mode, slotStartMs }) =>
    recent
      .filter(heard => heard.mode === mode && [0, MODES[mode].slotMs].includes(slotStartMs - heard.slotStartMs))
      .map(({ thirds, offsetHz, startMs }) => ({ thirds, offsetHz, dtSec: (startMs - slotStartMs) / 1000 }));

  return {
    /** The bytes for a decode request. Ask anew for each request. @param {Slot} slot @param {Hints} [hints] */
    priorsFor: (slot, hints = {}) =>
      encodePriors({
        fields: trafficFields(memory.callsAt(slot)),
        forms: [
          { words: packForms([...trafficForms(memory.heardShare), ...formsOfContact(slot.mode, hints)]), scale: 1 },
          ...memory.formsAt(slot),
        ],
        known: knownIn(slot),
        sequels: sequelsAt(slot),
      }),

    /** Null for a repeat, and for bits that are no message. @param {Slot} slot @param {RawDecode} raw @returns {Decode | null} */
    accept({ mode, slotStartMs }, { payload, snrDb, dtSec, offsetHz }) {
      const key = payload.join('.');
      const startMs = slotStartMs + 1000 * dtSec;
      const isRepeat = recent.some(
        heard =>
          heard.key === key &&
          heard.mode === mode &&
          (heard.slotStartMs === slotStartMs || Math.abs(startMs - heard.startMs) < MODES[mode].signalMs / 2),
      );
      const message = isRepeat ? null : unpackMessage(payload, callTable);
      if (!message) return null;

      const thirds = thirdsOf(payload);
      if (recent.push({ mode, slotStartMs, key, thirds, startMs, offsetHz }) > MAX_RECENT) recent.shift();
      const isCq = message.parts[0].to === null && /^(CQ|QRZ|DE) /.test(message.text);
      memory.note({ mode, slotStartMs, thirds, offsetHz, dtSec, isCq, hasGrid: message.grid !== null });
      const figures = {
        snrDb: Math.round(snrDb) || 0,
        dtSec: Math.round(100 * dtSec) / 100 || 0,
        offsetHz: Math.round(offsetHz),
      };
      return { ...message, id: `${mode}/${slotStartMs}/${key}`, mode, slotStartMs, ...figures };
    },
  };
}
