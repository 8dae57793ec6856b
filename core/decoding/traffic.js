// What messages look like on any band, from the protocol's layout and from which callsigns are in use.
import { packCall, packToken } from '../messages/calls.js';
import { encodeMessage } from '../messages/index.js';
import { formatReport } from '../messages/fields.js';
import { PREFIX_ACTIVITY, PREFIX_BITS } from './prefixActivity.js';
import { createField, thirdsOf } from './priorsCodec.js';

/** @typedef {import('./priorsCodec.js').Form} Form */
/** @typedef {import('./priorsCodec.js').Third} Third */

export const CALL_BITS = 29;
const EXCHANGE_BITS = 16;
const TYPE_MASK = 7;
const ROGER_BIT = 1 << 18;

/** The order of `trafficFields`. */
const FIELD = { toPrefix: 0, fromPrefix: 1, signal: 2, toHeard: 3, fromHeard: 4 };

/** @param {number} bits @returns {Third} */
export const exactly = bits => ({ mask: -1 >>> 3, bits });
/** An ending is shorter than a call. @param {number} bits @returns {Third} */
export const exactEnding = bits => ({ mask: 2 ** 19 - 1, bits });
/** @param {number} ending */
export const typeOf = ending => ending & TYPE_MASK;
/** A report or a sign-off. @param {number} type @returns {Third} */
export const anySignal = type => ({ mask: TYPE_MASK, bits: type, field: FIELD.signal });
/** @param {number} type @returns {Third} */
export const anyGrid = type => ({ mask: TYPE_MASK | ROGER_BIT, bits: type });

const FREE = { mask: 0, bits: 0 };
const NO_SUFFIX = { mask: 1, bits: 0 };
export const CQ = exactly(2 * Number(packToken('CQ')));
const CQ_DX = exactly(2 * Number(packToken('CQ DX')));
export const TO_ANYONE = { ...NO_SUFFIX, field: FIELD.toPrefix };
export const FROM_ANYONE = { ...NO_SUFFIX, field: FIELD.fromPrefix };
export const TO_HEARD = { ...FREE, field: FIELD.toHeard };
export const FROM_HEARD = { ...FREE, field: FIELD.fromHeard };

/** Contest logs overstate the big countries and miss whole licence classes, so counts are flattened and spread. */
function prefixWeights() {
  /** @type {Map<number, number>} */
  const weights = new Map();
  /** @param {number} prefix @param {number} weight */
  const add = (prefix, weight) => weights.set(prefix, (weights.get(prefix) ?? 0) + weight);
  for (const { 0: digit, index } of PREFIX_ACTIVITY.matchAll(/[^0]/g)) {
    const weight = 2 ** (0.3 * (parseInt(digit, 36) - 1));
    add(index - 1, 0.2 * weight);
    add(index, weight);
    add(index + 1, 0.2 * weight);
  }
  // The hashes of non-standard calls lie between the CQs and the first standard call.
  const prefixOf = (/** @type {number | null} */ call) => Number(call) >> (28 - PREFIX_BITS);
  for (let prefix = prefixOf(packToken('CQ ZZZZ')); prefix <= prefixOf(packCall('A0A')); prefix++) add(prefix, 1);
  add(0, 30);
  return weights;
}

function signalWeights() {
  /** @param {string} text */
  const valueOf = text => thirdsOf(encodeMessage(`K1A K1B ${text}`).payload)[2] >> 3;
  const weights = new Map([
    [valueOf('RR73'), 20],
    [valueOf('73'), 15],
    [valueOf('RRR'), 3],
    [valueOf(''), 2],
  ]);
  const [lowestDb, lowest] = [-30, valueOf(formatReport(-30))];
  for (let db = lowestDb; db < 50; db++) {
    const weight = 1.4 * Math.exp(-0.5 * ((db + 10) / 9) ** 2) + 0.02;
    weights.set(lowest + db - lowestDb, weight);
    weights.set((ROGER_BIT >> 3) + lowest + db - lowestDb, 0.7 * weight);
  }
  return weights;
}

/** @type {import('./priorsCodec.js').Field[] | undefined} */
let constantFields;

/** @param {Map<number, number>} heardCalls The weight of each call field that was heard lately. */
export function trafficFields(heardCalls) {
  if (!constantFields) {
    const prefixes = createField(0, PREFIX_BITS, prefixWeights());
    const signals = createField(2 * CALL_BITS, EXCHANGE_BITS, signalWeights());
    constantFields = [prefixes, { ...prefixes, firstBit: CALL_BITS }, signals];
  }
  const heard = createField(0, CALL_BITS, heardCalls);
  return [...constantFields, heard, { ...heard, firstBit: CALL_BITS }];
}

/** @param {number} type @returns {Third} */
const ofType = type => ({ mask: TYPE_MASK, bits: type });

/** Whatever else can be sent still decodes: it only needs a little more signal. @type {Form[]} */
const RARE_FORMS = [
  { weight: 0.015, thirds: [{ ...FREE, field: FIELD.toPrefix }, { ...FREE, field: FIELD.fromPrefix }, ofType(2)] },
  { weight: 0.01, thirds: [NO_SUFFIX, NO_SUFFIX, ofType(1)] },
  // A non-standard call of up to nine characters leaves the top ten bits of its field clear.
  { weight: 0.01, thirds: [{ mask: 0x3ff << 7, bits: 0 }, FREE, ofType(4)] },
  { weight: 0.003, thirds: [FREE, FREE, ofType(0)] },
  { weight: 0.003, thirds: [FREE, FREE, FREE] },
];

/**
 * The shares are estimates. Of 1230 off-air decodes, 34 % were CQs, 26 % locators and 40 % reports or sign-offs.
 * @param {{ to: number, from: number }} heardShare How often each call of a message is one that was heard before.
 * @returns {Form[]}
 */
export function trafficForms(heardShare) {
  /** @type {Array<[Third, number]>[]} */
  const [addressees, senders] = [
    [
      [TO_ANYONE, 1 - heardShare.to],
      [TO_HEARD, heardShare.to],
    ],
    [
      [FROM_ANYONE, 1 - heardShare.from],
      [FROM_HEARD, heardShare.from],
    ],
  ];
  const standard = senders.flatMap(([from, fromShare]) => [
    { weight: 0.25 * fromShare, thirds: [CQ, from, anyGrid(1)] },
    { weight: 0.02 * fromShare, thirds: [CQ_DX, from, anyGrid(1)] },
    ...addressees.flatMap(([to, toShare]) => [
      { weight: 0.25 * fromShare * toShare, thirds: [to, from, anyGrid(1)] },
      { weight: 0.44 * fromShare * toShare, thirds: [to, from, anySignal(1)] },
    ]),
  ]);
  return [...standard, ...RARE_FORMS];
}
