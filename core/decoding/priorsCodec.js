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
const FORM_BYTES = 52;
const KNOWN_BYTES = 20;
const SEQUEL_BYTES = 16;

/** @typedef {[number, number, number]} Thirds A payload cut where standard messages are: 29, 29 and 19 bits. */
/** @typedef {{ firstBit: number, width: number, values: Uint32Array, probabilities: Float32Array }} Field */
/** @typedef {{ mask: number, bits: number, field?: number }} Third Fixed bits, and the index of a field that others follow. */
/** @typedef {{ offsetHz: number, dtSec: number, reachHz: number, reachSec: number }} Place */
/** @typedef {{ weight: number, caution?: number, thirds: Third[], place?: Place }} Form A family of payloads: see priors.h. */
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

/** @param {{ fields: Field[], forms: Form[], known: KnownSignal[], sequels: Sequels }} priors */
export function encodePriors({ fields, forms, known, sequels }) {
  const fieldBytes = fields.reduce((sum, field) => sum + 12 + 8 * field.values.length, 0);
  const listBytes = FORM_BYTES * forms.length + KNOWN_BYTES * known.length + SEQUEL_BYTES * sequels.kinds.length;
  const buffer = new ArrayBuffer(32 + fieldBytes + listBytes);
  const [integers, floats, view] = [new Uint32Array(buffer), new Float32Array(buffer), new DataView(buffer)];
  let at = 0;

  /** @param {number} first @param {number} second @param {number} third */
  const writePayload = (first, second, third) => {
    view.setUint32(4 * at++, (first << 3) | (second >>> 26));
    view.setUint32(4 * at++, (second << 6) | (third >>> 13));
    view.setUint32(4 * at++, third << 19);
  };

  integers[at++] = VERSION;
  integers[at++] = fields.length;
  for (const { firstBit, width, values, probabilities } of fields) {
    integers.set([firstBit, width, values.length], at);
    integers.set(values, at + 3);
    floats.set(probabilities, at + 3 + values.length);
    at += 3 + 2 * values.length;
  }

  integers[at++] = forms.length;
  for (const { weight, caution = 0, place, thirds } of forms) {
    floats[at++] = weight;
    floats[at++] = caution;
    if (place) floats.set([place.offsetHz, place.dtSec, place.reachHz, place.reachSec], at);
    at += 4;
    writePayload(thirds[0].mask, thirds[1].mask, thirds[2].mask);
    writePayload(thirds[0].bits, thirds[1].bits, thirds[2].bits);
    for (const { field } of thirds) if (field !== undefined) integers[at] |= 1 << field;
    at += 1;
  }

  integers[at++] = known.length;
  for (const { thirds, offsetHz, dtSec } of known) {
    writePayload(...thirds);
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
