import { isInsideAmateurBand, voiceEdgesHz } from 'hamdigi-core/bands/bands.js';
import { MessageError, encodeMessage } from 'hamdigi-core/messages/index.js';
import { MODES } from 'hamdigi-core/modes.js';
import { lruMemoize } from '@reduxjs/toolkit';
import { selectClockBlocksTx, selectClockOffsetMs } from '../clock/selectors';
import {
  selectHolder,
  selectIsDemo,
  selectIsListenOnly,
  selectIsNotLive,
  selectIsReceiving,
  selectSource,
} from '../connection/selectors';
import { selectStation } from '../contact/selectors';
import { selectCatPath, selectDialHz, selectRigMode, selectRigObstacle } from '../rig/selectors';
import { selectSettings } from '../settings/selectors';
import { selectMode, selectTxOffsetHz } from '../tuning/selectors';
import { selectIsVoice } from '../voice/selectors';

/** @typedef {import('../store').RootState} RootState */
/** @typedef {import('./slice').TxIntent} TxIntent */
/** @typedef {import('./slice').TxProblem} TxProblem */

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

/** False only where the dial is known. @param {RootState} state @param {TxIntent['kind']} kind */
function isInBand(state, kind) {
  const dialHz = selectDialHz(state);
  if (dialHz === null) return true;
  if (kind === 'voice') return isInsideAmateurBand(...voiceEdgesHz(dialHz, selectRigMode(state)));
  const lowHz = dialHz + selectTxOffsetHz(state);
  return isInsideAmateurBand(lowHz, lowHz + (kind === 'tune' ? 0 : MODES[selectMode(state)].widthHz));
}

/**
 * The one answer to "may we transmit?", for every kind of transmission and every path. It is asked before arming,
 * before keying, and after each change of state while armed or on the air.
 * @param {RootState} state @param {TxIntent} [intent]
 * @returns {TxProblem | null} The most basic reason why not. A new object each time: compare by value.
 */
export function selectTxRefusal(state, { kind, text } = { kind: 'digital' }) {
  if (selectIsListenOnly(state)) return { code: 'listenOnly' };
  if (!selectStation(state).myCall) return { code: 'noCallsign' };
  // The demo's band keeps our own time, whatever that is.
  if (selectClockBlocksTx(state) && !selectIsDemo(state)) {
    return { code: 'clock', params: { seconds: Math.round(Math.abs(selectClockOffsetMs(state)) / 100) / 10 } };
  }
  if (!selectIsReceiving(state)) return { code: 'notReceiving' };
  if (selectIsVoice(state) !== (kind === 'voice')) return { code: kind === 'voice' ? 'digitalChosen' : 'voiceChosen' };

  const holder = selectHolder(state);
  if (holder && !holder.isMe)
    return holder.call ? { code: 'heldBy', params: { call: holder.call } } : { code: 'rigHeld' };
  if (state.transmit.stuck && selectPttPath(state) === 'cat') return { code: 'unkeyFailed' };
  if (state.transmit.lockoutSwr !== null) return { code: 'swr' };
  const obstacle = selectRigObstacle(state);
  if (obstacle) return { code: obstacle };
  if (!isInBand(state, kind)) return { code: 'outOfBand' };

  const messageProblem = text === undefined ? null : findMessageProblem(text);
  if (messageProblem) return messageProblem;
  return selectPttPath(state) === 'cat' && !selectSettings(state).timeoutTimerConfirmed
    ? { code: 'timeoutTimer' }
    : null;
}
