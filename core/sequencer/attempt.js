// One attempt to work one station: what we owe him after each thing heard and sent.
import { beginExchange, hasBothReports, isSignOff } from './exchange.js';

/** @typedef {import('./messages.js').Step} Step */
/** @typedef {import('./exchange.js').Part} Part */
/** @typedef {import('./exchange.js').Heard} Heard */
/** @typedef {'calling' | 'sentReport' | 'sentRReport' | 'sentRR73' | 'done' | 'abandoned'} AttemptState */

/**
 * @typedef {object} Progress
 * @property {AttemptState} state
 * @property {Step | null} step What we owe the partner.
 * @property {Step | null} sentStep What we sent last.
 * @property {number} sends How often in a row `sentStep` went out.
 * @property {number} dxOffsetHz
 * @property {number} snrDb The report that we would give, if none has gone out yet.
 * @property {boolean} owes73 The partner signed with RRR, and repeats it until he hears our 73.
 * @property {string | null} rival Whom he answered while we were calling him.
 * @property {boolean} busy He is answering someone else on the frequency where we call him.
 * @property {boolean} halted It was the operator's Halt that ended the attempt.
 *
 * @typedef {import('./exchange.js').Exchange & Progress} Attempt
 */

export const DEFAULT_REPEATS = 5;

/** The reply follows from what was heard, not from what was expected. @type {Partial<Record<Part['kind'], Step>>} */
const REPLIES = { call: 'report', grid: 'report', report: 'rReport', rReport: 'rr73', rrr: '73', rr73: '73' };

/** @type {Partial<Record<Step, AttemptState>>} */
const STATE_AFTER = { grid: 'calling', report: 'sentReport', rReport: 'sentRReport', rr73: 'sentRR73' };

/**
 * @param {string} dxCall @param {Heard} heard
 * @param {Attempt | null} [earlier] If its reports went both ways they stand, since he may yet sign off on them.
 * @returns {Attempt}
 */
export function beginAttempt(dxCall, heard, earlier) {
  const fresh = beginExchange(dxCall, heard);
  const stands = earlier && !earlier.logged && hasBothReports(earlier);
  return {
    ...(stands ? { ...earlier, place: fresh.place, heardMs: fresh.heardMs } : fresh),
    state: 'calling',
    step: 'grid',
    sentStep: null,
    sends: 0,
    dxOffsetHz: heard.offsetHz,
    snrDb: heard.snrDb,
    owes73: false,
    rival: null,
    busy: false,
    halted: false,
  };
}

/** The message that is due, if any is left to send. @param {Attempt} attempt @param {{ repeats?: number }} operator */
export function dueStep({ state, step, sentStep, sends, busy }, { repeats = DEFAULT_REPEATS }) {
  return state === 'abandoned' || busy || (step === sentStep && sends > repeats) ? null : step;
}

/** @param {Attempt} attempt @returns {Attempt} */
export const endAttempt = attempt =>
  attempt.logged ? { ...attempt, state: 'done', step: null, owes73: false } : { ...attempt, state: 'abandoned' };

/** Takes an attempt up again, with all its repeats. @param {Attempt} attempt @returns {Attempt} */
export function resumeAttempt(attempt) {
  const state = attempt.logged ? attempt.state : (STATE_AFTER[attempt.sentStep ?? 'grid'] ?? 'calling');
  return { ...attempt, state, sends: 0, rival: null, busy: false, halted: false };
}

/** Whether `part` carries this attempt forward, or asks again for something it lost. @param {Attempt} attempt @param {Part} part */
export const expects = ({ logged }, part) =>
  isSignOff(part) ? logged : logged ? part.kind === 'rReport' : part.kind in REPLIES;

/** We have got as far as the reports in this attempt, and have not closed it. @param {Attempt} attempt */
export const awaitsSignOff = ({ state, step, sentStep, owes73 }) =>
  sentStep !== null && sentStep !== 'grid' && (state !== 'done' || step !== null || owes73);

/** What we owe for `part`, which the exchange has noted already. @param {Attempt} attempt @param {Heard} heard @param {Part} part @returns {Attempt} */
export function replyTo(attempt, heard, part) {
  const step = REPLIES[part.kind] ?? null;
  const noted = { ...attempt, step, dxOffsetHz: heard.offsetHz, snrDb: heard.snrDb, rival: null, busy: false };
  if (!isSignOff(part)) return noted;
  // RR73 gets one 73, as a courtesy. RRR gets one each time.
  const isAnswered = part.kind === 'rr73' && attempt.sentStep === '73';
  return { ...noted, state: 'done', step: isAnswered ? null : step, owes73: part.kind === 'rrr' };
}

/** @param {Attempt} attempt @param {Step} step @returns {Attempt} */
export function afterSending(attempt, step) {
  const noted = { ...attempt, sentStep: step, sends: step === attempt.sentStep ? attempt.sends + 1 : 1 };
  // A decode that came while the radio was keying has already moved the attempt on.
  if (step !== attempt.step) return noted;
  if (step !== 'rr73' && step !== '73') return { ...noted, state: STATE_AFTER[step] ?? attempt.state };
  return { ...noted, state: STATE_AFTER[step] ?? 'done', step: null };
}
