import { isSameStation } from '../callsign.js';
import { MODES, parityOf } from '../modes.js';
import { beginAttempt, dueStep, endAttempt, expects, hearPartner, resumeAttempt, sendToPartner } from './attempt.js';
import { standardMessages } from './messages.js';

/** @typedef {import('./attempt.js').Attempt} Attempt */
/** @typedef {import('./attempt.js').Heard} Heard */
/** @typedef {import('./attempt.js').Part} Part */
/** @typedef {import('./messages.js').Step} Step */
/** @typedef {import('../modes.js').Parity} Parity */
/** @typedef {{ myCall: string, myGrid?: string | null, txOffsetHz?: number }} Station */
/** @typedef {{ step: Step, text: string, dxCall: string | null }} Due */

/**
 * @typedef {object} Sequencer
 * @property {boolean} armed Nothing is sent without it, and only the operator's events set it.
 * @property {boolean} callingCq Goes back to CQ after each attempt, and answers whoever calls.
 * @property {Parity} parity The slots in which we send.
 * @property {Attempt | null} attempt The current one, or the last.
 * @property {boolean} chosen The operator picked the partner.
 * @property {Attempt[]} earlier So that a station that comes back is neither lost nor logged twice.
 * @property {Heard[]} waiting Other stations that call us, each with its latest call.
 * @property {Partial<Record<Step, string>>} edits The operator's own wording.
 * @property {Attempt[]} completed Contacts that the owner has yet to log, each once; `filed` empties it.
 */

/**
 * From the operator: `cq`, `choose`, `enable`, `halt`, `dismiss`, `pickStep`, `edit` and `setParity`.
 * From the station: `heard` for each decode; `sent` once the radio is keyed; `idled` when one of our slots went by
 * with nothing due; `disarm`, which keeps the contact; `stop`, which keeps only the memory of who was worked; `reset`
 * on another band or mode; `filed`.
 * @typedef {{ type: 'cq' | 'enable' | 'halt' | 'dismiss' | 'disarm' | 'stop' | 'reset' | 'filed' }
 *   | { type: 'choose' | 'heard', heard: Heard }
 *   | { type: 'pickStep', step: Step }
 *   | { type: 'edit', step: Step, text: string | null }
 *   | { type: 'setParity', parity: Parity }
 *   | { type: 'sent', due: Due, message: import('./attempt.js').Message, slotStartMs: number }
 *   | { type: 'idled', slotStartMs: number }} SequencerEvent
 */

const REMEMBER_MS = 10 * 60_000;
const WAITING_SLOTS = 4;
const OPENINGS = ['call', 'grid', 'report'];

/** @param {Parity} [parity] @returns {Sequencer} */
export const createSequencer = (parity = 'even') => ({
  armed: false,
  callingCq: false,
  parity,
  attempt: null,
  chosen: false,
  earlier: [],
  waiting: [],
  edits: {},
  completed: [],
});

/** @param {Sequencer} sequencer @param {Station} station @returns {Record<Step, string>} */
export function messagesOf({ attempt, edits }, station) {
  return { ...standardMessages({ ...station, dxCall: attempt?.dxCall, reportDb: attempt?.snrDb }), ...edits };
}

/** What to send in our next slot. @param {Sequencer} sequencer @param {Station} station @returns {Due | null} */
export function dueMessage(sequencer, station) {
  const { armed, attempt, callingCq } = sequencer;
  const step = (attempt && dueStep(attempt)) ?? (callingCq ? 'cq' : null);
  if (!armed || !step) return null;
  return { step, text: messagesOf(sequencer, station)[step], dxCall: attempt && step !== 'cq' ? attempt.dxCall : null };
}

/** The other five name the partner, and go with him. @param {Sequencer['edits']} edits */
const keepCq = ({ cq }) => (cq === undefined ? {} : { cq });

/** @param {Heard} heard @returns {Parity} */
const parityFacing = ({ mode, slotStartMs }) => parityOf(mode, slotStartMs + MODES[mode].slotMs);

/** @param {Attempt} attempt @param {number} utcMs */
const isRemembered = ({ heardMs, sentMs }, utcMs) => utcMs - Math.max(heardMs, sentMs) < REMEMBER_MS;

/** @param {Sequencer} sequencer @param {Heard} heard */
const findAttempt = ({ attempt, earlier }, { call, slotStartMs }) =>
  [attempt, ...earlier].find(known => known && isSameStation(known.dxCall, call) && isRemembered(known, slotStartMs)) ??
  null;

/** Ends the current attempt, and moves it to the earlier ones. @param {Sequencer} sequencer @returns {Sequencer} */
function withoutPartner(sequencer) {
  const { attempt, earlier, edits } = sequencer;
  return attempt
    ? { ...sequencer, attempt: null, earlier: [endAttempt(attempt), ...earlier], edits: keepCq(edits) }
    : sequencer;
}

/**
 * Makes `attempt` the current one, and queues it for the log if it has just become complete.
 * @param {Sequencer} sequencer @param {Attempt} attempt @param {Attempt | null} before The same attempt, one event ago.
 * @returns {Sequencer}
 */
function withAttempt(sequencer, attempt, before) {
  const completed = attempt.logged && !before?.logged ? [...sequencer.completed, attempt] : sequencer.completed;
  // After RR73 or an answered RRR we stay armed for one more period, in case he asks again.
  const isOver = attempt.state === 'done' && attempt.step === null && !attempt.owes73;
  const armed = sequencer.armed && (sequencer.callingCq || !isOver);
  if (isSameStation(sequencer.attempt?.dxCall, attempt.dxCall)) return { ...sequencer, attempt, completed, armed };

  const cleared = withoutPartner(sequencer);
  const earlier = cleared.earlier.filter(
    other => !isSameStation(other.dxCall, attempt.dxCall) && isRemembered(other, attempt.heardMs),
  );
  return { ...cleared, attempt, completed, armed, earlier };
}

/** @param {Sequencer} sequencer @param {Attempt} attempt @param {Attempt | null} before @param {Heard} heard */
function turnTo(sequencer, attempt, before, heard) {
  const waiting = sequencer.waiting.filter(other => !isSameStation(other.call, attempt.dxCall));
  return withAttempt({ ...sequencer, waiting, parity: parityFacing(heard) }, attempt, before);
}

/** @param {Sequencer} sequencer @param {Heard} heard @param {Station} station */
function partForUs({ attempt }, heard, station) {
  const addressed = heard.parts.find(part => isSameStation(part.to, station.myCall));
  if (addressed || !attempt || heard.type !== '0.0' || !/(^| )(RR)?73( |$)/.test(heard.text)) return addressed;
  // Free text names no sender, so only its frequency and slot can say that it is the partner's farewell.
  const isPartners =
    Math.abs(heard.offsetHz - attempt.dxOffsetHz) <= MODES[heard.mode].widthHz / 2 &&
    heard.slotStartMs === attempt.sentMs + MODES[heard.mode].slotMs;
  return isPartners ? /** @type {Part} */ ({ to: station.myCall, from: attempt.dxCall, kind: '73' }) : undefined;
}

/** Calling on top of someone else's contact is bad manners. @param {Sequencer} sequencer @param {Heard} heard @param {Station} station */
function overhear(sequencer, heard, { txOffsetHz }) {
  const { attempt } = sequencer;
  const isBusy =
    attempt?.step === 'grid' &&
    isSameStation(heard.call, attempt.dxCall) &&
    heard.slotStartMs > attempt.heardMs &&
    heard.parts.some(part => part.reportDb !== undefined) &&
    txOffsetHz !== undefined &&
    Math.abs(heard.offsetHz - txOffsetHz) < MODES[heard.mode].widthHz;
  return isBusy ? { ...sequencer, attempt: { ...attempt, busy: true } } : sequencer;
}

/** @param {Sequencer} sequencer @param {Heard} heard @param {Station} station @returns {Sequencer} */
function hear(sequencer, heard, station) {
  const part = partForUs(sequencer, heard, station);
  if (!part) return overhear(sequencer, heard, station);
  if (!part.from || isSameStation(part.from, station.myCall)) return sequencer;

  const { attempt: current, armed, callingCq, chosen } = sequencer;
  const known = findAttempt(sequencer, { ...heard, call: part.from });
  if (known && heard.slotStartMs < known.heardMs) return sequencer;
  const isFree = armed && callingCq && !(current && dueStep(current));

  if (known && expects(known, part)) {
    const isLive = known === current && known.state !== 'abandoned';
    // Finishing with the last partner comes before a new caller who has had nothing from us yet.
    const outranks = armed && callingCq && !chosen && current?.startMs === null && known.sentDb !== null;
    const advanced = hearPartner(isLive || known.logged ? known : resumeAttempt(known), heard, part);
    const matters = dueStep(advanced) !== null || advanced.logged !== known.logged;
    if (isLive || ((isFree || outranks) && matters)) return turnTo(sequencer, advanced, known, heard);
    if (known.logged) return sequencer;
  } else if (!known && isFree && OPENINGS.includes(part.kind)) {
    return turnTo(
      { ...sequencer, chosen: false },
      hearPartner(beginAttempt(part.from, heard), heard, part),
      null,
      heard,
    );
  }

  if (![...OPENINGS, 'rReport'].includes(part.kind)) return sequencer;
  // Each caller keeps his place, so that none moves under a finger.
  const waiting = sequencer.waiting.map(other => (isSameStation(other.call, part.from) ? heard : other));
  return { ...sequencer, waiting: waiting.includes(heard) ? waiting : [...waiting, heard] };
}

/** @param {Sequencer} sequencer @param {Heard} heard @param {Station} station @returns {Sequencer} */
function choose(sequencer, heard, station) {
  if (!heard.call || isSameStation(heard.call, station.myCall)) return sequencer;
  const part = heard.parts.find(({ to, kind }) => isSameStation(to, station.myCall) && kind !== 'other');
  const found = findAttempt(sequencer, heard);
  // His call to us, or an old line of an unfinished contact, goes on with that contact. Anything else starts afresh.
  const known = found && (part || (!found.logged && heard.slotStartMs <= found.heardMs)) ? found : null;

  let attempt = known ? resumeAttempt(known) : beginAttempt(heard.call, heard);
  if (part && (heard.slotStartMs >= attempt.heardMs || !attempt.step)) attempt = hearPartner(attempt, heard, part);
  const callingCq = sequencer.callingCq && part !== undefined;
  return turnTo(
    { ...sequencer, armed: true, chosen: true, callingCq },
    { ...attempt, step: attempt.step ?? '73' },
    known,
    heard,
  );
}

/** @param {Sequencer} sequencer @returns {Sequencer} */
const withAttemptEnded = sequencer => ({ ...sequencer, attempt: sequencer.attempt && endAttempt(sequencer.attempt) });

/** Goes on with what was interrupted; with nothing to go on with, calls CQ. @param {Sequencer} sequencer @returns {Sequencer} */
function enable(sequencer) {
  const { attempt, callingCq, armed } = sequencer;
  if (armed) return sequencer;
  const resumes = attempt?.step && !(callingCq && attempt.state === 'abandoned');
  return resumes
    ? { ...sequencer, armed: true, attempt: resumeAttempt(attempt) }
    : { ...sequencer, armed: true, callingCq: true };
}

/** @param {Sequencer} sequencer @param {number} slotStartMs @param {import('../modes.js').ModeName} mode */
function withoutGoneCallers(sequencer, slotStartMs, mode) {
  const isRecent = (/** @type {Heard} */ call) => slotStartMs - call.slotStartMs <= WAITING_SLOTS * MODES[mode].slotMs;
  return sequencer.waiting.every(isRecent) ? sequencer : { ...sequencer, waiting: sequencer.waiting.filter(isRecent) };
}

/** @param {Sequencer} sequencer @returns {Sequencer} */
const afresh = ({ parity, completed, edits }) => ({ ...createSequencer(parity), completed, edits: keepCq(edits) });

/**
 * The whole of the sequencer's behaviour. It has no clock and no radio, so a contact is a list of events.
 * @param {Sequencer} sequencer @param {SequencerEvent} event @param {Station} station
 * @returns {Sequencer} The same object if the event changed nothing.
 */
export function stepSequencer(sequencer, event, station) {
  const { attempt } = sequencer;
  switch (event.type) {
    case 'cq':
      return { ...withAttemptEnded(sequencer), armed: true, callingCq: true };
    case 'choose':
      return choose(sequencer, event.heard, station);
    case 'enable':
      return enable(sequencer);
    case 'halt':
      return { ...withAttemptEnded(sequencer), armed: false };
    case 'dismiss':
      return { ...withoutPartner(sequencer), armed: sequencer.armed && sequencer.callingCq };
    case 'pickStep':
      if (event.step === 'cq') return { ...withAttemptEnded(sequencer), callingCq: true };
      return attempt ? { ...sequencer, attempt: { ...resumeAttempt(attempt), step: event.step } } : sequencer;
    case 'edit': {
      const { [event.step]: _replaced, ...others } = sequencer.edits;
      return { ...sequencer, edits: event.text === null ? others : { ...others, [event.step]: event.text } };
    }
    case 'setParity':
      return { ...sequencer, parity: event.parity };
    case 'heard':
      return hear(withoutGoneCallers(sequencer, event.heard.slotStartMs, event.heard.mode), event.heard, station);
    case 'sent':
      // A caller found just after the CQ had left must not be ended by it.
      if (event.due.step === 'cq') return attempt && dueStep(attempt) ? sequencer : withAttemptEnded(sequencer);
      if (!attempt || attempt.state === 'abandoned' || !isSameStation(attempt.dxCall, event.due.dxCall))
        return sequencer;
      return withAttempt(sequencer, sendToPartner(attempt, { ...event, step: event.due.step }), attempt);
    case 'idled':
      if (!sequencer.armed || dueMessage(sequencer, station) || (attempt && event.slotStartMs <= attempt.sentMs))
        return sequencer;
      return { ...withAttemptEnded(sequencer), armed: false };
    case 'disarm':
      return { ...sequencer, armed: false };
    case 'stop':
      return { ...afresh(sequencer), earlier: withoutPartner(sequencer).earlier };
    case 'reset':
      return afresh(sequencer);
    case 'filed':
      return { ...sequencer, completed: [] };
  }
}
