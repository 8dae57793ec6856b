// What the operator's own contact makes likely.
import { fitsInFull } from '../messages/calls.js';
import { MessageError, encodeMessage } from '../messages/index.js';
import { MAX_OFFSET_HZ, MODES } from '../modes.js';
import { thirdsOf } from './priorsCodec.js';
import {
  CQ,
  FROM_ANYONE,
  FROM_HEARD,
  TO_ANYONE,
  TO_HEARD,
  anyGrid,
  anySignal,
  exactEnding,
  exactly,
  typeOf,
} from './traffic.js';

/** @typedef {import('./priorsCodec.js').Form} Form */

/** The odds that a signal at the receive offset is the partner's. Swept: flat. */
const PARTNER_ODDS = 10;
const ANY_DT_SEC = 30;
/**
 * A message to us may key the transmitter, so one that was all but expected needs this much more proof, in log-odds.
 * Swept: at 1.5, FT4 contact +7; at 6, -15. It stands for twenty times fewer false replies.
 */
const CAUTION = 3;

/** Null for what cannot be sent: hints are as the operator typed them. @param {string} text */
function tryThirds(text) {
  try {
    return thirdsOf(encodeMessage(text).payload);
  } catch (error) {
    if (error instanceof MessageError) return null;
    throw error;
  }
}

/** As a call stands beside a report. @param {string} call */
const inFull = call => (fitsInFull(call) ? call : `<${call}>`);

/** @param {string} to @param {string} from */
function standardThirds(to, from) {
  const thirds = tryThirds(`${inFull(to)} ${inFull(from)} R-10`);
  return thirds && { to: exactly(thirds[0]), from: exactly(thirds[1]), type: typeOf(thirds[2]) };
}

/** Anyone may call at any offset. @param {string} myCall @returns {Form[]} */
function callers(myCall) {
  const sample = standardThirds(myCall, 'K1A');
  if (!sample) return [];
  return [FROM_ANYONE, FROM_HEARD].flatMap(from => [
    { weight: 0.01, caution: CAUTION, thirds: [sample.to, from, anyGrid(sample.type)] },
    { weight: 0.005, caution: CAUTION, thirds: [sample.to, from, anySignal(sample.type)] },
  ]);
}

/** The partner's replies, and what it sends when it works someone else. @param {string} myCall @param {string} dxCall @returns {Form[]} */
function partnerMessages(myCall, dxCall) {
  const sample = standardThirds(myCall, dxCall);
  if (!sample) return [];
  const { to, from, type } = sample;
  const signOffs = ['', 'RRR', 'RR73', '73']
    .flatMap(ending => [`<${myCall}> ${dxCall} ${ending}`, `${myCall} <${dxCall}> ${ending}`])
    .map(tryThirds)
    .flatMap(thirds => (thirds && typeOf(thirds[2]) === 4 ? [thirds] : []));
  return [
    { weight: 0.5, thirds: [to, from, anySignal(type)] },
    { weight: 0.1, thirds: [to, from, anyGrid(type)] },
    { weight: 0.15, thirds: [CQ, from, anyGrid(type)] },
    { weight: 0.15, thirds: [TO_ANYONE, from, anySignal(type)] },
    { weight: 0.1, thirds: [TO_HEARD, from, anySignal(type)] },
    ...signOffs.map(([first, second, ending]) => ({
      weight: 0.1,
      thirds: [exactly(first), exactly(second), exactEnding(ending)],
    })),
  ];
}

/** @param {import('../modes.js').ModeName} mode @param {import('./session.js').Hints} hints @returns {Form[]} */
export function contactForms(mode, { myCall, dxCall, rxHz }) {
  if (!myCall) return [];
  const partner = dxCall ? partnerMessages(myCall, dxCall).map(form => ({ ...form, caution: CAUTION })) : [];
  const forms = [...callers(myCall), ...partner.map(form => ({ ...form, weight: 0.02 * form.weight }))];
  if (!rxHz || !(rxHz > 0 && rxHz < 1.5 * MAX_OFFSET_HZ)) return forms;
  const place = { offsetHz: rxHz, dtSec: 0, reachHz: 5 + MODES[mode].toneSpacingHz / 4, reachSec: ANY_DT_SEC };
  return [...forms, ...partner.map(form => ({ ...form, weight: PARTNER_ODDS * form.weight, place }))];
}
