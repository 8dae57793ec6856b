import { baseCall, isSameStation } from '../callsign.js';
import { DEFAULT_OFFSET_HZ, MODES, parityOf } from '../modes.js';
import {
  afterSending,
  awaitsSignOff,
  beginAttempt,
  dueStep,
  endAttempt,
  expects,
  replyTo,
  resumeAttempt,
} from './attempt.js';
import { bestCaller, hasGoneQuiet, withCaller, without } from './callers.js';
import { isExchangeWith, isRemembered, isSameBand, isSignOff, noteHeard, noteSent } from './exchange.js';
import { houndOffsetHz } from './hound.js';
import { STEPS, standardMessages, wordingOf } from './messages.js';

/** @import { Parity } from '../modes.js' */
/** @import { Attempt } from './attempt.js' */
/** @import { Heard, Part, Place } from './exchange.js' */
/** @import { Due, Edit, Operator, Step } from './messages.js' */

/**
 * @typedef {object} Sequencer
 * @property {boolean} armed Nothing is sent without it, and only the operator's events set it.
 * @property {boolean} callingCq Goes back to CQ after each attempt, and answers whoever calls.
 * @property {Parity} parity The slots in which we send.
 * @property {Attempt | null} attempt The current one, or the last.
 * @property {Attempt[]} earlier So that a station that comes back is neither lost nor logged twice.
 * @property {Heard[]} waiting Stations that call us and have had no answer, each with its latest call. While the
 *   partner is among them, a better caller may take his place.
 * @property {Partial<Record<Step, Edit>>} edits
 * @property {Attempt[]} completed Contacts that the owner has yet to log, each once; `filed` takes one off.
 */

/**
 * From the operator: `cq`, `choose`, `enable`, `halt`, `dismiss`, `pickStep`, `edit` and `setParity`.
 * From the station: `heard` for each decode of the present dial and mode, and `heardElsewhere` for any other; `turn`
 * just before each of our slots; `sent` once the radio is keyed; `idled` when one of our slots went by with nothing
 * due; `disarm`, which keeps the contact; `moved` to another dial or mode; `stop`, which keeps only the memory of the
 * exchanges; `filed`.
 * @typedef {{ type: 'cq' | 'enable' | 'halt' | 'dismiss' | 'disarm' | 'stop' }
 *   | { type: 'filed', exchange: Attempt }
 *   | { type: 'choose' | 'heard' | 'heardElsewhere', heard: Heard }
 *   | { type: 'pickStep', step: Step }
 *   | { type: 'edit', step: Step, text: string | null }
 *   | { type: 'setParity', parity: Parity }
 *   | { type: 'moved', place: Place }
 *   | { type: 'sent', due: Due, message: import('./exchange.js').Message, slotStartMs: number }
 *   | { type: 'turn' | 'idled', slotStartMs: number }} SequencerEvent
 */

const CALLS = ['call', 'grid', 'report', 'rReport'];

/** @param {Parity} [parity] @returns {Sequencer} */
export const createSequencer = (parity = 'even') => ({
  armed: false,
  callingCq: false,
  parity,
  attempt: null,
  earlier: [],
  waiting: [],
  edits: {},
  completed: [],
});

/** A station that sends in odd slots is no Fox. @param {Sequencer} sequencer @param {Operator} operator */
const isHound = ({ parity }, { hound }) => Boolean(hound) && parity === 'odd';

/** @param {Sequencer} sequencer @param {Operator} operator @returns {Record<Step, string>} */
export function messagesOf(sequencer, operator) {
  const { attempt, edits } = sequencer;
  const messages = standardMessages({
    ...operator,
    // A Fox listens for its base call.
    dxCall: attempt && isHound(sequencer, operator) ? baseCall(attempt.dxCall) : attempt?.dxCall,
    // Once sent, the report stands: we cannot tell which of two he would have copied.
    reportDb: attempt?.sentDb ?? attempt?.snrDb,
  });
  for (const step of STEPS) messages[step] = (edits[step] && wordingOf(edits[step], operator)) ?? messages[step];
  return messages;
}

/** What to send in our next slot. @param {Sequencer} sequencer @param {Operator} operator @returns {Due | null} */
export function dueMessage(sequencer, operator) {
  const { armed, attempt, callingCq } = sequencer;
  const step = (attempt && dueStep(attempt, operator)) ?? (callingCq ? 'cq' : null);
  if (!armed || !step) return null;
  const { txOffsetHz = DEFAULT_OFFSET_HZ } = operator;
  const text = messagesOf(sequencer, operator)[step];
  if (!attempt || step === 'cq') return { step, text, offsetHz: txOffsetHz, dxCall: null, place: null };
  const offsetHz = isHound(sequencer, operator) ? houndOffsetHz(attempt, txOffsetHz) : txOffsetHz;
  return { step, text, offsetHz, dxCall: attempt.dxCall, place: attempt.place };
}

/** The other five name the partner, and go with him. @param {Sequencer['edits']} edits */
const keepCq = ({ cq }) => (cq === undefined ? {} : { cq });

/** @param {Heard} heard @returns {Parity} */
const parityFacing = ({ mode, slotStartMs }) => parityOf(mode, slotStartMs + MODES[mode].slotMs);

/** @param {Sequencer} sequencer @param {Heard} heard @param {string | null} [call] */
const findAttempt = ({ attempt, earlier }, heard, call = heard.call) =>
  [attempt, ...earlier].find(
    known => known && call && isExchangeWith(known, call, heard) && isRemembered(known, heard.slotStartMs),
  ) ?? null;

/** @param {Sequencer} sequencer @param {string} call */
const isWaiting = ({ waiting }, call) => waiting.some(caller => isSameStation(caller.call, call));

/** @param {Sequencer} sequencer @param {(caller: Heard) => boolean} isGone @returns {Sequencer} */
function withoutCallers(sequencer, isGone) {
  const waiting = without(sequencer.waiting, isGone);
  return waiting === sequencer.waiting ? sequencer : { ...sequencer, waiting };
}

/** @param {Sequencer} sequencer @param {string} call */
const withoutCaller = (sequencer, call) => withoutCallers(sequencer, caller => isSameStation(caller.call, call));

/** Ends the current attempt, and moves it to the earlier ones. @param {Sequencer} sequencer @returns {Sequencer} */
function withoutPartner(sequencer) {
  const { attempt, earlier, edits } = sequencer;
  return attempt
    ? { ...sequencer, attempt: null, earlier: [endAttempt(attempt), ...earlier], edits: keepCq(edits) }
    : sequencer;
}

/** @param {Sequencer} sequencer @returns {Sequencer} */
const withAttemptEnded = sequencer => ({ ...sequencer, attempt: sequencer.attempt && endAttempt(sequencer.attempt) });

/**
 * Puts `after` in the place of `before`, current or earlier, and queues it for the log if it has just become complete.
 * @param {Sequencer} sequencer @param {Attempt} before @param {Attempt} after @returns {Sequencer}
 */
function withUpdated(sequencer, before, after) {
  const completed = after.logged && !before.logged ? [...sequencer.completed, after] : sequencer.completed;
  if (before !== sequencer.attempt)
    return { ...sequencer, completed, earlier: sequencer.earlier.map(other => (other === before ? after : other)) };
  // After RR73 or an answered RRR we stay armed for one more period, in case he asks again.
  const isOver = after.state === 'done' && after.step === null && !after.owes73;
  return { ...sequencer, completed, attempt: after, armed: sequencer.armed && (sequencer.callingCq || !isOver) };
}

/** Makes `attempt` the current one. @param {Sequencer} sequencer @param {Attempt} attempt @param {Heard} heard @returns {Sequencer} */
function turnTo(sequencer, attempt, heard) {
  const isHis = (/** @type {Attempt | null} */ other) => other && isExchangeWith(other, attempt.dxCall, attempt.place);
  const cleared = isHis(sequencer.attempt) ? sequencer : withoutPartner(sequencer);
  const earlier = cleared.earlier.filter(other => !isHis(other) && isRemembered(other, attempt.heardMs));
  return { ...cleared, attempt, earlier, parity: parityFacing(heard) };
}

/** @param {Heard} heard @param {Operator} operator */
const partTo = (heard, { myCall }) => heard.parts.find(({ to, kind }) => isSameStation(to, myCall) && kind !== 'other');

/** @param {Attempt} attempt @param {Heard} heard @param {Part} part */
const answering = (attempt, heard, part) => replyTo(noteHeard(attempt, heard, part, false), heard, part);

/** During a CQ run, turns to the best caller unless a contact is under way. @param {Sequencer} sequencer @param {Operator} operator @returns {Sequencer} */
function answerBestCaller(sequencer, operator) {
  const { armed, callingCq, attempt, waiting } = sequencer;
  const partner = attempt && dueStep(attempt, operator) ? attempt.dxCall : null;
  if (!armed || !callingCq || (partner && !isWaiting(sequencer, partner))) return sequencer;
  const caller = bestCaller(waiting, heard => findAttempt(sequencer, heard), operator);
  const part = caller && partTo(caller, operator);
  if (!caller?.call || !part || isSameStation(caller.call, partner)) return sequencer;
  const known = findAttempt(sequencer, caller) ?? beginAttempt(caller.call, caller);
  return turnTo(sequencer, answering(known.logged ? known : resumeAttempt(known), caller, part), caller);
}

/** Free text names no sender, so only its frequency and slot can say that it is the partner's farewell. @param {Sequencer} sequencer @param {Heard} heard @returns {Part | undefined} */
function farewellIn({ attempt }, heard) {
  if (!attempt || heard.type !== '0.0' || !/(^| )(RR)?73( |$)/.test(heard.text)) return undefined;
  const isPartners =
    Math.abs(heard.offsetHz - attempt.dxOffsetHz) <= MODES[heard.mode].widthHz / 2 &&
    heard.slotStartMs === attempt.sentMs + MODES[heard.mode].slotMs;
  return isPartners ? { to: null, from: attempt.dxCall, kind: '73' } : undefined;
}

/** A message that is not for us tells of the station that we are calling, or that a caller has moved on. @param {Sequencer} sequencer @param {Heard} heard @param {Operator} operator @returns {Sequencer} */
function overhear(sequencer, heard, operator) {
  const { attempt } = sequencer;
  const isNews = attempt?.step === 'grid' && attempt.state === 'calling' && heard.slotStartMs > attempt.heardMs;
  if (!isNews || !isSameStation(heard.call, attempt.dxCall))
    return withoutCallers(sequencer, one => isSameStation(one.call, heard.call) && one.slotStartMs < heard.slotStartMs);

  const noted = { ...attempt, dxOffsetHz: heard.offsetHz, snrDb: heard.snrDb, dxGrid: heard.grid ?? attempt.dxGrid };
  // A Hound calls for as long as the Fox is there.
  if (isHound(sequencer, operator)) return { ...sequencer, attempt: { ...noted, sends: 0 } };
  const answered = heard.parts.find(part => part.reportDb !== undefined);
  // Calling on top of someone else's contact is bad manners.
  const isOnTop = Math.abs(heard.offsetHz - (operator.txOffsetHz ?? Infinity)) < MODES[heard.mode].widthHz;
  const busy = attempt.busy || (answered !== undefined && isOnTop);
  const rival = answered ? (answered.to ?? '<...>') : attempt.rival;
  return { ...sequencer, attempt: { ...noted, rival, busy }, parity: parityFacing(heard) };
}

/**
 * The exchange notes whatever is sent to us. Only a message heard here can call for an answer.
 * @param {Sequencer} sequencer @param {Heard} heard @param {boolean} isHere @param {Operator} operator @returns {Sequencer}
 */
function hear(sequencer, heard, isHere, operator) {
  const part = partTo(heard, operator) ?? (isHere ? farewellIn(sequencer, heard) : undefined);
  if (!part) return isHere ? overhear(sequencer, heard, operator) : sequencer;
  if (!part.from || isSameStation(part.from, operator.myCall)) return sequencer;

  const known = findAttempt(sequencer, heard, part.from);
  const isNews = isHere && heard.slotStartMs >= (known?.heardMs ?? -Infinity);
  let next = sequencer;
  if (known) {
    const isPartner = known === sequencer.attempt && known.state !== 'abandoned';
    const noted = noteHeard(known, heard, part, isPartner);
    // A sign-off that ends what we had left, or begun afresh, is logged and gets no answer. Nor does a Fox's.
    const isAwaited = isPartner && awaitsSignOff(known) && !isHound(sequencer, operator);
    const replies = isNews && expects(noted, part) && (isAwaited || !isSignOff(part));
    const isOver = noted.logged && isSignOff(part) && (isNews || !known.logged);
    next = withUpdated(next, known, replies ? replyTo(noted, heard, part) : isOver ? endAttempt(noted) : noted);
    if (isPartner && replies && !isWaiting(next, known.dxCall)) return next;
  }
  if (!isNews) return next;
  if (!CALLS.includes(part.kind)) return withoutCaller(next, part.from);
  return answerBestCaller({ ...next, waiting: withCaller(next.waiting, heard) }, operator);
}

/** @param {Sequencer} sequencer @param {Heard} heard @param {Operator} operator @returns {Sequencer} */
function choose(sequencer, heard, operator) {
  if (!heard.call || isSameStation(heard.call, operator.myCall)) return sequencer;
  const part = partTo(heard, operator);
  const found = findAttempt(sequencer, heard);
  // His call to us, or an old line of an unfinished contact, goes on with that contact. Anything else starts afresh.
  const goesOn = found && (part || (!found.logged && heard.slotStartMs <= found.heardMs));
  const taken = goesOn ? resumeAttempt(found) : beginAttempt(heard.call, heard, found);
  const attempt = part && (heard.slotStartMs >= taken.heardMs || !taken.step) ? answering(taken, heard, part) : taken;
  const callingCq = sequencer.callingCq && part !== undefined;
  const turned = turnTo({ ...withoutCaller(sequencer, heard.call), armed: true, callingCq }, taken, heard);
  return withUpdated(turned, taken, { ...attempt, step: attempt.step ?? '73' });
}

/** Goes on with what was interrupted; with nothing to go on with, calls CQ. @param {Sequencer} sequencer @returns {Sequencer} */
function enable(sequencer) {
  const { attempt, callingCq, armed } = sequencer;
  if (armed) return sequencer;
  const resumes = attempt?.step && !(callingCq && attempt.state === 'abandoned' && !attempt.halted);
  return resumes
    ? { ...withoutCaller(sequencer, attempt.dxCall), armed: true, attempt: resumeAttempt(attempt) }
    : { ...sequencer, armed: true, callingCq: true };
}

/** @param {Sequencer} sequencer @returns {Sequencer} */
function halt(sequencer) {
  const { attempt } = sequencer;
  const halted = attempt && endAttempt({ ...attempt, halted: attempt.halted || attempt.state !== 'abandoned' });
  return { ...sequencer, attempt: halted, armed: false };
}

/** @param {Sequencer} sequencer @returns {Sequencer} */
function withCqNext(sequencer) {
  const { attempt } = sequencer;
  return { ...sequencer, attempt: attempt && endAttempt({ ...attempt, halted: false }), callingCq: true };
}

/** @param {Sequencer} sequencer @param {Extract<SequencerEvent, { type: 'sent' }>} sent @param {Operator} operator @returns {Sequencer} */
function countSent(sequencer, sent, operator) {
  const { attempt, earlier } = sequencer;
  const { step, dxCall, place } = sent.due;
  // A caller found just after the CQ had left must not be ended by it.
  if (!dxCall || !place) return attempt && dueStep(attempt, operator) ? sequencer : withAttemptEnded(sequencer);
  const known = [attempt, ...earlier].find(other => other && isExchangeWith(other, dxCall, place));
  if (!known) return sequencer;
  const noted = noteSent(known, sent, operator);
  if (known !== attempt || known.state === 'abandoned') return withUpdated(sequencer, known, endAttempt(noted));
  return withUpdated(withoutCaller(sequencer, dxCall), known, afterSending(noted, step));
}

/** @param {Sequencer} sequencer @returns {Sequencer} */
const stop = sequencer => ({ ...withoutPartner(sequencer), armed: false, callingCq: false, waiting: [] });

/**
 * The whole of the sequencer's behaviour. It has no clock and no radio, so a contact is a list of events.
 * @param {Sequencer} sequencer @param {SequencerEvent} event @param {Operator} operator
 * @returns {Sequencer} The same object if a decode or a turn changed nothing.
 */
export function stepSequencer(sequencer, event, operator) {
  const { attempt } = sequencer;
  const at = (/** @type {number} */ slotStartMs) => withoutCallers(sequencer, one => hasGoneQuiet(one, slotStartMs));
  switch (event.type) {
    case 'cq':
      return { ...withCqNext(sequencer), armed: true };
    case 'choose':
      return choose(sequencer, event.heard, operator);
    case 'enable':
      return enable(sequencer);
    case 'halt':
      return halt(sequencer);
    case 'dismiss':
      return { ...withoutPartner(sequencer), armed: sequencer.armed && sequencer.callingCq };
    case 'pickStep':
      if (event.step === 'cq') return withCqNext(sequencer);
      if (!attempt) return sequencer;
      return { ...withoutCaller(sequencer, attempt.dxCall), attempt: { ...resumeAttempt(attempt), step: event.step } };
    case 'edit': {
      const { [event.step]: _replaced, ...others } = sequencer.edits;
      const edit = { text: event.text, myCall: operator.myCall, myGrid: operator.myGrid };
      return { ...sequencer, edits: event.text === null ? others : { ...others, [event.step]: edit } };
    }
    case 'setParity':
      return { ...sequencer, parity: event.parity };
    case 'heard':
      return hear(at(event.heard.slotStartMs), event.heard, true, operator);
    case 'heardElsewhere':
      return hear(sequencer, event.heard, false, operator);
    case 'turn':
      return answerBestCaller(at(event.slotStartMs), operator);
    case 'sent':
      return countSent(sequencer, event, operator);
    case 'idled':
      if (!sequencer.armed || dueMessage(sequencer, operator) || (attempt && event.slotStartMs <= attempt.sentMs))
        return sequencer;
      return { ...withAttemptEnded(sequencer), armed: false };
    case 'disarm':
      return { ...sequencer, armed: false };
    case 'moved':
      return attempt && !isSameBand(attempt.place, event.place) ? stop(sequencer) : { ...sequencer, waiting: [] };
    case 'stop':
      return stop(sequencer);
    case 'filed':
      return { ...sequencer, completed: sequencer.completed.filter(other => other !== event.exchange) };
  }
}
