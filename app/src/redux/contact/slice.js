import { createAction } from '@reduxjs/toolkit';
import { createSequencer, stepSequencer } from 'hamdigi-core/sequencer/sequencer.js';
import { sessionEnded } from '../connection/slice';
import { settingsChanged } from '../settings/slice';
import { haltPressed, txDisarmed } from '../transmit/slice';

/** @typedef {import('hamdigi-core/sequencer/sequencer.js').SequencerEvent} SequencerEvent */
/** @typedef {import('hamdigi-core/sequencer/sequencer.js').Station} Station */
/** @typedef {import('hamdigi-core/sequencer/messages.js').Step} Step */

/**
 * Where the contacts are being made. It outlasts a loss of the link, so a contact that a late decode completes is
 * still logged as what it was.
 * @typedef {{ mode: import('hamdigi-core/modes.js').ModeName, dialHz: number | null, demo: boolean, myGrid?: string | null }} Place
 */

/** @template P @typedef {import('@reduxjs/toolkit').ActionCreatorWithPayload<P>} Creator */

/** `text` is null to go back to the standard message. @type {Creator<{ step: Step, text: string | null }>} */
export const messageEdited = createAction('contact/messageEdited');
/** @type {Creator<Step>} */
export const stepPicked = createAction('contact/stepPicked');
/** @type {Creator<import('hamdigi-core/modes.js').Parity>} */
export const parityChosen = createAction('contact/parityChosen');
export const contactDismissed = createAction('contact/contactDismissed');
/** @type {Creator<Place>} */
export const placeChanged = createAction('contact/placeChanged');
/** For the sagas, which know the station and have asked `selectTxRefusal`. @type {Creator<{ events: SequencerEvent[], station: Station }>} */
export const sequencerFed = createAction('contact/sequencerFed');

const initialState = {
  sequencer: createSequencer(),
  place: /** @type {Place | null} */ (null),
};

/** For the events that name no call. */
const NO_STATION = { myCall: '' };

/** @param {import('@reduxjs/toolkit').Action} action @returns {SequencerEvent[]} */
function eventsOf(action) {
  if (haltPressed.match(action)) return [{ type: 'halt' }];
  if (contactDismissed.match(action)) return [{ type: 'dismiss' }];
  if (txDisarmed.match(action)) return [{ type: 'disarm' }];
  if (sessionEnded.match(action)) return [{ type: 'stop' }];
  if (messageEdited.match(action)) return [{ type: 'edit', ...action.payload }];
  if (stepPicked.match(action)) return [{ type: 'pickStep', step: action.payload }];
  if (parityChosen.match(action)) return [{ type: 'setParity', parity: action.payload }];
  // An edited CQ would go on signing the old call.
  if (settingsChanged.match(action) && 'callsign' in action.payload) {
    return [{ type: 'reset' }, { type: 'edit', step: 'cq', text: null }];
  }
  return [];
}

/**
 * The sequencer is a reducer already, so this one only translates actions into its events.
 * @param {typeof initialState} state @param {import('@reduxjs/toolkit').Action} action @returns {typeof initialState}
 */
export default function contactReducer(state = initialState, action) {
  if (placeChanged.match(action)) return { ...state, place: action.payload };

  const { events, station } = sequencerFed.match(action)
    ? action.payload
    : { events: eventsOf(action), station: NO_STATION };
  const sequencer = events.reduce((before, next) => stepSequencer(before, next, station), state.sequencer);
  return sequencer === state.sequencer ? state : { ...state, sequencer };
}
