import { BASE_RATE_HZ } from 'hamdigi-core/modes.js';
import { call, fork, getContext, put, race, select, take, takeEvery, takeLeading } from 'redux-saga/effects';
import { channelOf } from '../channels';
import { selectIsReceiving, selectIsSessionOpen } from '../connection/selectors';
import { follow, untilCancelled, waitUntil } from '../effects';
import { selectIsVoice } from '../modem/selectors';
import { selectIsKeyed, selectTransmission } from '../ptt/selectors';
import { haltPressed, txReleased } from '../ptt/slice';
import { txRequested } from '../transmit/slice';
import { microphoneFailed, microphoneSettingsPressed, permissionLearned, talkPressed, talkReleased } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */
/** @typedef {import('../live').Live} Live */
/** @typedef {import('../store').RootState} RootState */

/** @param {RootState} state */
function selectIsTalking(state) {
  const transmission = selectTransmission(state);
  return transmission?.kind === 'voice' && transmission.phase !== 'unkeying';
}

const selectNeedsSpeaker = (/** @type {RootState} */ state) => selectIsVoice(state) && selectIsSessionOpen(state);
const selectIsListening = (/** @type {RootState} */ state) => selectIsReceiving(state) && !selectIsKeyed(state);

/** @param {'permission' | 'requestPermission'} how @returns {Saga} */
function* learnPermission(how) {
  /** @type {Services} */
  const { microphone, links } = yield getContext('services');
  try {
    const permission = yield call(microphone[how]);
    yield put(permissionLearned({ microphone: permission, canOpenSettings: links.openSettings !== null }));
    return permission;
  } catch {
    yield put(microphoneFailed());
    return null;
  }
}

/** The microphone is open for this saga's life and no longer, and its samples go straight to the link. @returns {Saga} */
function* talk() {
  /** @type {Services} */
  const { microphone } = yield getContext('services');
  /** @type {Live} */
  const live = yield getContext('live');
  yield put(txRequested({ kind: 'voice' }));
  yield call(waitUntil, selectIsTalking);

  /** @type {{ close(): void } | undefined} */
  let input;
  const failed = new Promise(onClose => {
    input = microphone.open({ rateHz: BASE_RATE_HZ, onSamples: samples => live.link?.pushVoice(samples), onClose });
  });
  try {
    const { error } = yield race({
      error: call(() => failed),
      ended: call(waitUntil, state => !selectIsTalking(state)),
    });
    if (error) yield put(microphoneFailed());
  } finally {
    input?.close();
  }
}

/** A hold that raises the permission prompt does not key: the finger has to leave the button to answer. @returns {Saga} */
function* hold() {
  const letGo = take([talkReleased.type, haltPressed.type]);
  const { permission } = yield race({ permission: call(learnPermission, 'permission'), letGo });
  if (permission === 'granted') {
    yield race([call(talkAfterLastOver), letGo]);
    if (yield select(selectIsTalking)) yield put(txReleased());
  } else if ((yield call(learnPermission, 'permission')) === 'undetermined') {
    yield call(learnPermission, 'requestPermission');
  }
}

/** The last words of one over are still playing for a moment after the button is let go. @returns {Saga} */
function* talkAfterLastOver() {
  yield call(waitUntil, state => !selectIsKeyed(state));
  yield call(talk);
}

/** @param {ReturnType<Services['speaker']['open']>} output @returns {Saga} */
function* playReceivedAudio(output) {
  /** @type {Live} */
  const live = yield getContext('live');
  /** @type {import('hamdigi-core/receiver/receiver.js').AudioChunk | null} */
  let last = null;
  const unsubscribe = live.audio.subscribe(chunk => {
    // A resent packet helps the decoder, but is too late for the ear.
    if (last?.streamId === chunk.streamId && chunk.firstSample <= last.firstSample) return;
    last = chunk;
    output.play(chunk);
  });
  try {
    yield call(untilCancelled);
  } finally {
    unsubscribe();
    // What is still queued would reach the microphone.
    output.hush();
  }
}

/** The speaker stays open through our own overs: it is slow to start, and a reply comes at once. @returns {Saga} */
function* holdSpeaker() {
  /** @type {Services} */
  const { speaker } = yield getContext('services');
  const output = speaker.open();
  try {
    yield* follow(selectIsListening, () => playReceivedAudio(output));
  } finally {
    output.close();
  }
}

/** No touch outlasts the app's time on screen. Coming back, the operator may have been in the settings. @returns {Saga} */
function* followAppState() {
  /** @type {Services} */
  const { appState } = yield getContext('services');
  const states = channelOf(appState.subscribe);
  try {
    while (true) {
      const state = yield take(states);
      if (!(yield select(selectIsVoice))) continue;
      yield state === 'background' ? put(talkReleased()) : fork(learnPermission, 'permission');
    }
  } finally {
    states.close();
  }
}

/** A web page cannot open the browser's settings, so there the button only looks again. @returns {Saga} */
function* openMicrophoneSettings() {
  /** @type {Services} */
  const { links } = yield getContext('services');
  if (links.openSettings) yield call(() => links.openSettings?.().catch(() => {}));
  else yield call(learnPermission, 'permission');
}

/** @returns {Saga} */
export default function* voiceSaga() {
  yield takeLeading(talkPressed.match, hold);
  yield takeEvery(microphoneSettingsPressed.match, openMicrophoneSettings);
  yield fork(() => follow(selectNeedsSpeaker, holdSpeaker));
  yield fork(followAppState);
}
