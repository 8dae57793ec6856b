// One attempt to work one station: what follows from each thing heard from it and sent to it.

/** @typedef {import('./messages.js').Step} Step */
/** @typedef {import('../messages/index.js').Part} Part */
/** @typedef {import('../messages/index.js').Message} Message */
/** @typedef {import('../modes.js').ModeName} ModeName */
/** @typedef {Message & { mode: ModeName, slotStartMs: number, snrDb: number, offsetHz: number }} Heard */
/** @typedef {'calling' | 'sentReport' | 'sentRReport' | 'sentRR73' | 'done' | 'abandoned'} AttemptState */

/**
 * @typedef {object} Attempt
 * @property {string} dxCall
 * @property {string | null} dxGrid
 * @property {number} dxOffsetHz
 * @property {AttemptState} state
 * @property {Step | null} step What we owe the partner.
 * @property {Step | null} sentStep What we sent last.
 * @property {number} sends How often in a row `sentStep` went out.
 * @property {number} snrDb The report that we would give.
 * @property {number | null} sentDb
 * @property {number | null} rcvdDb
 * @property {boolean} owes73 The partner signed with RRR, and repeats it until he hears our 73.
 * @property {boolean} busy He is answering someone else on the frequency where we call him.
 * @property {boolean} logged
 * @property {number | null} startMs The slot of our first transmission.
 * @property {number} heardMs The latest slot in which he sent to us, or in which we chose him.
 * @property {number} sentMs The slot of our latest transmission.
 */

/** A message goes out once and is repeated five times. */
export const MAX_SENDS = 6;

/** The reply follows from what was heard, not from what was expected. @type {Partial<Record<Part['kind'], Step>>} */
const REPLIES = { call: 'report', grid: 'report', report: 'rReport', rReport: 'rr73', rrr: '73', rr73: '73' };

/** @type {Partial<Record<Step, AttemptState>>} */
const STATE_AFTER = { grid: 'calling', report: 'sentReport', rReport: 'sentRReport', rr73: 'sentRR73' };

/** @param {string} dxCall @param {Heard} heard @returns {Attempt} */
export const beginAttempt = (dxCall, heard) => ({
  dxCall,
  dxGrid: heard.grid,
  dxOffsetHz: heard.offsetHz,
  state: 'calling',
  step: 'grid',
  sentStep: null,
  sends: 0,
  snrDb: heard.snrDb,
  sentDb: null,
  rcvdDb: null,
  owes73: false,
  busy: false,
  logged: false,
  startMs: null,
  heardMs: heard.slotStartMs,
  sentMs: 0,
});

/** The message that is due, if any is left to send. @param {Attempt} attempt */
export function dueStep({ state, step, sentStep, sends, busy }) {
  return state === 'abandoned' || busy || (step === sentStep && sends >= MAX_SENDS) ? null : step;
}

/** @param {Attempt} attempt @returns {Attempt} */
export const endAttempt = attempt =>
  attempt.logged ? { ...attempt, state: 'done', step: null } : { ...attempt, state: 'abandoned' };

/** Takes an attempt up again, with all its repeats. @param {Attempt} attempt @returns {Attempt} */
export function resumeAttempt(attempt) {
  const state = attempt.logged ? attempt.state : (STATE_AFTER[attempt.sentStep ?? 'grid'] ?? 'calling');
  return { ...attempt, state, sends: 0, busy: false };
}

/** Whether `part` carries this attempt forward, or asks again for something it lost. @param {Attempt} attempt @param {Part} part */
export function expects(attempt, { kind }) {
  if (attempt.logged) return kind === 'rReport' || kind === 'rrr' || kind === 'rr73' || kind === '73';
  // A sign-off confirms a report of ours. Without one it is left over from something else.
  if (kind === 'rrr' || kind === 'rr73') return attempt.sentDb !== null;
  if (kind === '73') return attempt.sentDb !== null && attempt.rcvdDb !== null;
  return kind in REPLIES;
}

/** The partner sent `part` to us. @param {Attempt} attempt @param {Heard} heard @param {Part} part @returns {Attempt} */
export function hearPartner(attempt, heard, part) {
  const noted = {
    ...attempt,
    // A compound call is often cut to its base; the log wants the whole.
    dxCall: part.from && part.from.length > attempt.dxCall.length ? part.from : attempt.dxCall,
    dxGrid: part.grid ?? attempt.dxGrid,
    dxOffsetHz: heard.offsetHz,
    // Once sent, the report stands: we cannot tell which of two he would have copied.
    snrDb: attempt.sentDb ?? heard.snrDb,
    rcvdDb: attempt.logged ? attempt.rcvdDb : (part.reportDb ?? attempt.rcvdDb),
    heardMs: heard.slotStartMs,
    busy: false,
  };
  const step = REPLIES[part.kind] ?? null;
  if (step !== '73' && step !== null) return { ...noted, step };

  // RR73 gets one 73, as a courtesy. RRR gets one each time.
  const isAnswered = part.kind === 'rr73' && attempt.sentStep === '73';
  const logged = attempt.logged || attempt.sentDb !== null;
  return { ...noted, state: 'done', step: isAnswered ? null : step, owes73: part.kind === 'rrr', logged };
}

/**
 * @param {Attempt} attempt
 * @param {{ step: Step, message: Message, slotStartMs: number }} sent `message` may be the operator's own wording.
 * @returns {Attempt}
 */
export function sendToPartner(attempt, { step, message, slotStartMs }) {
  const sentDb = message.parts[0].reportDb ?? attempt.sentDb;
  const noted = {
    ...attempt,
    sentStep: step,
    sends: step === attempt.sentStep ? attempt.sends + 1 : 1,
    sentDb,
    snrDb: sentDb ?? attempt.snrDb,
    startMs: attempt.startMs ?? slotStartMs,
    sentMs: slotStartMs,
  };
  // A decode that came while the radio was keying has already moved the attempt on.
  if (step !== attempt.step) return noted;
  if (step !== 'rr73' && step !== '73') return { ...noted, state: STATE_AFTER[step] ?? attempt.state };

  const confirms = attempt.rcvdDb !== null && /\b(RRR|RR73|73)\b/.test(message.text);
  return { ...noted, state: STATE_AFTER[step] ?? 'done', step: null, logged: attempt.logged || confirms };
}
