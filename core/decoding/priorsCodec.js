// The bytes that tell the engine what is likely; engine/src/decoder/priors.cpp reads them. Numbers are little-endian
// 32-bit integers (u) and floats (f). A payload (p) is its 77 bits, first bit highest, padded to 12 bytes.
//
//   u version
//   u fields, each: u firstBit, u width, u count, count × u value (ascending), count × f probability
//   u forms, each:  f weight, f caution, f offsetHz, f dtSec, f reachHz, f reachSec, p mask, p bits,
//                   u one bit per field used
//   u known, each:  p payload, f offsetHz, f dtSec
//   u slot, f reachHz, f reachSec
//   u sequels, each: u slotsLater, u firstBit, u width, f weight

const VERSION = 2;
const FORM_WORDS = 13;
const KNOWN_WORDS = 5;
const SEQUEL_WORDS = 4;

/** @typedef {[number, number, number]} Thirds A payload cut where standard messages are: 29, 29 and 19 bits. */
/** @typedef {{ firstBit: number, width: number, values: Uint32Array, probabilities: Float32Array }} Field */
/** @typedef {{ mask: number, bits: number, field?: number }} Third Fixed bits, and the index of a field that others follow. */
/** @typedef {{ offsetHz: number, dtSec: number, reachHz: number, reachSec: number }} Place */
/** @typedef {{ weight: number, caution?: number, thirds: Third[], place?: Place }} Form A family of payloads: see priors.h. */
/** @typedef {{ words: Uint32Array, scale: number }} PackedForms From `packForms`, and a factor for their weights. */
/** @typedef {{ thirds: Thirds, offsetHz: number, dtSec: number }} KnownSignal */
/** @typedef {{ slotsLater: number, firstBit: number, width: number, weight: number }} Sequel See priors.h. */
/** @typedef {{ slot: number, reachHz: number, reachSec: number, kinds: Sequel[] }} Sequels */

/** @param {Uint8Array} payload @returns {Thirds} */
export function thirdsOf(payload) {
  const view = new DataView(payload.buffer, payload.byteOffset, payload.byteLength);
  const [high, middle, low] = [view.getUint32(0), view.getUint32(4), view.getUint16(8)];
  return [high >>> 3, ((high & 7) << 26) | (middle >>> 6), ((middle & 63) << 13) | (low >>> 3)];
}

/**
 * @param {number} firstBit
 * @param {number} width
 * @param {Map<number, number>} weights By value, on any scale.
 * @returns {Field}
 */
export function createField(firstBit, width, weights) {
  const values = Uint32Array.from(weights.keys()).sort();
  let total = 0;
  weights.forEach(weight => (total += weight));
  return {
    firstBit,
    width,
    values,
    probabilities: Float32Array.from(values, value => (weights.get(value) ?? 0) / total),
  };
}

/** @param {DataView} view @param {number} at In words. @param {number} first @param {number} second @param {number} third */
function writePayload(view, at, first, second, third) {
  view.setUint32(4 * at, (first << 3) | (second >>> 26));
  view.setUint32(4 * at + 4, (second << 6) | (third >>> 13));
  view.setUint32(4 * at + 8, third << 19);
}

/** Forms last for many requests, so they are packed once. @param {Form[]} forms @returns {Uint32Array} */
export function packForms(forms) {
  const words = new Uint32Array(FORM_WORDS * forms.length);
  const [floats, view] = [new Float32Array(words.buffer), new DataView(words.buffer)];
  forms.forEach(({ weight, caution = 0, place, thirds }, index) => {
    const at = FORM_WORDS * index;
    floats.set(
      place ? [weight, caution, place.offsetHz, place.dtSec, place.reachHz, place.reachSec] : [weight, caution],
      at,
    );
    writePayload(view, at + 6, thirds[0].mask, thirds[1].mask, thirds[2].mask);
    writePayload(view, at + 9, thirds[0].bits, thirds[1].bits, thirds[2].bits);
    words[at + 12] = thirds.reduce((used, { field }) => (field === undefined ? used : used | (1 << field)), 0);
  });
  return words;
}

/** @param {{ fields: Field[], forms: PackedForms[], known: KnownSignal[], sequels: Sequels }} priors */
export function encodePriors({ fields, forms, known, sequels }) {
  const fieldWords = fields.reduce((sum, field) => sum + 3 + 2 * field.values.length, 0);
  const formWords = forms.reduce((sum, { words }) => sum + words.length, 0);
  const listWords = KNOWN_WORDS * known.length + SEQUEL_WORDS * sequels.kinds.length;
  const buffer = new ArrayBuffer(4 * (8 + fieldWords + formWords + listWords));
  const [integers, floats, view] = [new Uint32Array(buffer), new Float32Array(buffer), new DataView(buffer)];
  let at = 0;

  integers[at++] = VERSION;
  integers[at++] = fields.length;
  for (const { firstBit, width, values, probabilities } of fields) {
    integers.set([firstBit, width, values.length], at);
    integers.set(values, at + 3);
    floats.set(probabilities, at + 3 + values.length);
    at += 3 + 2 * values.length;
  }

  integers[at++] = formWords / FORM_WORDS;
  forms.forEach(({ words, scale }) => {
    integers.set(words, at);
    for (const end = at + words.length; at < end; at += FORM_WORDS) floats[at] *= scale;
  });

  integers[at++] = known.length;
  for (const { thirds, offsetHz, dtSec } of known) {
    writePayload(view, at, ...thirds);
    at += 3;
    floats[at++] = offsetHz;
    floats[at++] = dtSec;
  }

  integers[at++] = sequels.slot;
  floats[at++] = sequels.reachHz;
  floats[at++] = sequels.reachSec;
  integers[at++] = sequels.kinds.length;
  for (const { slotsLater, firstBit, width, weight } of sequels.kinds) {
    integers.set([slotsLater, firstBit, width], at);
    floats[at + 3] = weight;
    at += 4;
  }
  return new Uint8Array(buffer);
}
