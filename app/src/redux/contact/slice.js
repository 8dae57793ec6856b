// The contact in hand. It owns "armed": nothing else can set it, and whatever stops TX clears it here.
import { createAction } from '@reduxjs/toolkit';
import { createSequencer, stepSequencer } from 'hamdigi-core/sequencer/sequencer.js';
import { sessionEnded } from '../connection/slice';
import { haltPressed, txStopped } from '../ptt/slice';

/** @typedef {import('hamdigi-core/sequencer/sequencer.js').SequencerEvent} SequencerEvent */
/** @typedef {import('hamdigi-core/sequencer/messages.js').Step} Step */
/** @template P @typedef {import('@reduxjs/toolkit').ActionCreatorWithPayload<P>} Creator */
/** A contact that was logged while another was in hand, or that is the first with its country. @typedef {{ call: string, newEntity: string | null }} News */

export const enablePressed = createAction('contact/enablePressed');
export const cqPressed = createAction('contact/cqPressed');
/** @type {Creator<import('../decodes/slice').HeardDecode>} */
export const decodeTapped = createAction('contact/decodeTapped');
/** A touch anywhere in the app, which shows the watchdog that someone is there. */
export const operatorTouched = createAction('contact/operatorTouched');
/** `text` is null to go back to the standard message. @type {Creator<{ step: Step, text: string | null }>} */
export const messageEdited = createAction('contact/messageEdited');
/** @type {Creator<Step>} */
export const stepPicked = createAction('contact/stepPicked');
/** @type {Creator<import('hamdigi-core/modes.js').Parity>} */
export const parityChosen = createAction('contact/parityChosen');
export const contactDismissed = createAction('contact/contactDismissed');
/** Calls a station that need not have been heard. @type {Creator<string>} */
export const dxCallEntered = createAction('contact/dxCallEntered');
/** @type {Creator<boolean>} */
export const houndSwitched = createAction('contact/houndSwitched');
export const clearOffsetRequested = createAction('contact/clearOffsetRequested');
/** Null takes the word of it away. @type {Creator<News | null>} */
export const contactAnnounced = createAction('contact/contactAnnounced');
/** For the sagas, which have asked `selectTxRefusal`. @type {Creator<{ events: SequencerEvent[], operator: import('hamdigi-core/sequencer/messages.js').Operator }>} */
export const sequencerFed = createAction('contact/sequencerFed');

const initialState = {
  sequencer: createSequencer(),
  isHound: false,
  news: /** @type {News | null} */ (null),
};

/** For the events that name no call. */
const ANYONE = { myCall: '' };

/** @param {import('@reduxjs/toolkit').Action} action @returns {SequencerEvent[]} */
function eventsOf(action) {
  if (haltPressed.match(action)) return [{ type: 'halt' }];
  if (txStopped.match(action)) return [{ type: 'disarm' }];
  if (sessionEnded.match(action)) return [{ type: 'stop' }];
  if (contactDismissed.match(action)) return [{ type: 'dismiss' }];
  if (stepPicked.match(action)) return [{ type: 'pickStep', step: action.payload }];
  if (parityChosen.match(action)) return [{ type: 'setParity', parity: action.payload }];
  return [];
}

/**
 * The sequencer is a reducer already, so this one only translates actions into its events.
 * @param {typeof initialState} state @param {import('@reduxjs/toolkit').Action} action @returns {typeof initialState}
 */
export default function contactReducer(state = initialState, action) {
  if (contactAnnounced.match(action)) return { ...state, news: action.payload };
  if (houndSwitched.match(action)) return { ...state, isHound: action.payload };

  const { events, operator } = sequencerFed.match(action)
    ? action.payload
    : { events: eventsOf(action), operator: ANYONE };
  const sequencer = events.reduce((before, next) => stepSequencer(before, next, operator), state.sequencer);
  return sequencer === state.sequencer ? state : { ...state, sequencer };
}
