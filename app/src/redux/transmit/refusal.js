import { isInsideAmateurBand, voiceEdgesHz } from 'hamdigi-core/bands/bands.js';
import { formatMhz } from 'hamdigi-core/bands/frequencyText.js';
import { MessageError, encodeMessage } from 'hamdigi-core/messages/index.js';
import { MODES } from 'hamdigi-core/modes.js';
import { lruMemoize } from '@reduxjs/toolkit';
import { selectClockBlocksTx, selectClockOffsetMs } from '../clock/selectors';
import {
  selectHasHadLink,
  selectHolder,
  selectIsDemo,
  selectIsListenOnly,
  selectIsNotLive,
  selectIsReceiving,
  selectIsSessionOpen,
  selectSource,
} from '../connection/selectors';
import { selectMyCall } from '../operator/selectors';
import { isSamePlace, selectPlace } from '../place/selectors';
import { selectIsStuck } from '../ptt/selectors';
import { selectCatPath, selectDialHz, selectRigMode, selectRigObstacle } from '../rig/selectors';
import { selectSettings } from '../settings/selectors';
import { selectIsVoice, selectMode, selectTxOffsetHz } from '../modem/selectors';
import { selectLockoutSwr } from './selectors';

/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('./slice').TxIntent} TxIntent */
/** @typedef {import('../ptt/slice').TxProblem} TxProblem */

/** Why `text` cannot be sent. @type {(text: string) => TxProblem | null} */
export const findMessageProblem = lruMemoize(
  (/** @type {string} */ text) => {
    try {
      encodeMessage(text);
      return null;
    } catch (error) {
      if (error instanceof MessageError) return { code: error.code, params: error.params };
      throw error;
    }
  },
  { maxSize: 8 },
);

/**
 * Who keys the radio: the station, under a lease; the app, by its own CAT; or the audio itself.
 * A call to a made-up station must not key a real radio that the app happens to be connected to.
 * @param {RootState} state @returns {'lease' | 'cat' | 'vox'}
 */
export function selectPttPath(state) {
  if (selectSource(state)?.hasRadio) return 'lease';
  return selectCatPath(state) && !selectIsNotLive(state) ? 'cat' : 'vox';
}

/** @param {RootState} state @param {number} dialHz @param {TxIntent} intent */
function isInBand(state, dialHz, { kind, offsetHz = selectTxOffsetHz(state) }) {
  if (kind === 'voice') return isInsideAmateurBand(...voiceEdgesHz(dialHz, selectRigMode(state)));
  const lowHz = dialHz + offsetHz;
  return isInsideAmateurBand(lowHz, lowHz + (kind === 'tune' ? 0 : MODES[selectMode(state)].widthHz));
}

/** Names the dial to go back to, if there is one. @param {NonNullable<TxIntent['place']>} place @param {ReturnType<typeof selectPlace>} here @returns {TxProblem} */
function heardElsewhere(place, here) {
  const { mode } = place;
  const dialHz = place.dialHz ?? place.likelyDialHz;
  const isWayBack = dialHz && !place.demo === !here.demo && !isSamePlace({ ...place, dialHz }, here);
  return isWayBack ? { code: 'heardOn', params: { dialHz, mhz: formatMhz(dialHz), mode } } : { code: 'heardElsewhere' };
}

/**
 * The one answer to "may we transmit?", for every kind of transmission and every path. It is asked before arming,
 * before keying, and after each change of state while armed or on the air.
 * @param {RootState} state @param {TxIntent} [intent]
 * @returns {TxProblem | null} The most basic reason why not. A new object each time: compare by value.
 */
export function selectTxRefusal(state, intent = { kind: 'digital' }) {
  const { kind, text, place } = intent;
  if (selectIsListenOnly(state)) return { code: 'listenOnly' };
  if (!selectMyCall(state)) return { code: 'noCallsign' };
  // The demo's band keeps our own time, whatever that is.
  if (selectClockBlocksTx(state) && !selectIsDemo(state)) {
    return { code: 'clock', params: { seconds: Math.round(Math.abs(selectClockOffsetMs(state)) / 100) / 10 } };
  }
  if (!selectIsSessionOpen(state)) return { code: 'notReceiving' };
  if (!selectIsReceiving(state)) return { code: selectHasHadLink(state) ? 'linkLost' : 'noStation' };
  if (selectIsVoice(state) !== (kind === 'voice')) return { code: kind === 'voice' ? 'digitalChosen' : 'voiceChosen' };

  const holder = selectHolder(state);
  if (holder && !holder.isMe)
    return holder.call ? { code: 'heldBy', params: { call: holder.call } } : { code: 'rigHeld' };
  if (selectIsStuck(state) && selectPttPath(state) === 'cat') return { code: 'unkeyFailed' };
  if (selectLockoutSwr(state) !== null) return { code: 'swr' };
  const obstacle = selectRigObstacle(state);
  if (obstacle) return { code: obstacle };
  const dialHz = selectDialHz(state);
  if (dialHz === null) return { code: 'noDial' };
  if (place && !isSamePlace(place, selectPlace(state))) return heardElsewhere(place, selectPlace(state));
  if (!isInBand(state, dialHz, intent)) return { code: 'outOfBand' };

  const messageProblem = text === undefined ? null : findMessageProblem(text);
  if (messageProblem) return messageProblem;
  return selectPttPath(state) === 'cat' && !selectSettings(state).timeoutTimerConfirmed
    ? { code: 'timeoutTimer' }
    : null;
}
