import { NativeEventEmitter, NativeModules, Platform } from 'react-native';
import LiveAudioStream from 'react-native-live-audio-stream';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { fromBase64 } from './bytes';
import { createGate } from './gate';
import { promptInTurn } from './permissions';
import { ServiceError } from './serviceError';
import { afterTimeout } from './time';

const CHUNK_S = 0.04;
/** The library reports no failure, so a microphone that gives nothing for this long has failed, or a call has taken it. */
const SILENCE_LIMIT_MS = 2000;

/** @returns {import('./types').Microphone} */
export function createMicrophone() {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;
  /** Android's `check` cannot tell "never asked" from "refused". */
  let wasRefused = false;
  return {
    async permission() {
      const status = await check(permission);
      if (status === RESULTS.GRANTED) return 'granted';
      return status === RESULTS.DENIED && !wasRefused ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const status = await promptInTurn(() => request(permission));
      wasRefused = status !== RESULTS.GRANTED;
      return wasRefused ? 'denied' : 'granted';
    },
    open({ rateHz, onSamples, onClose }) {
      const gate = createGate(() => {
        cancelLimit();
        subscription.remove();
        void LiveAudioStream.stop();
      });
      const startLimit = () =>
        afterTimeout(SILENCE_LIMIT_MS, () => gate.end(onClose)(new ServiceError('failed', 'The microphone is silent')));
      let cancelLimit = startLimit();
      // This library and react-native-tcp-socket both name their event "data" on the one shared emitter. Its own `on`
      // would remove the listeners of CAT and cluster, and would hand us their packets, which are objects.
      const subscription = new NativeEventEmitter(NativeModules.RNLiveAudioStream).addListener('data', data => {
        if (typeof data !== 'string' || !data) return;
        cancelLimit();
        cancelLimit = startLimit();
        onSamples(new Int16Array(fromBase64(data).buffer));
      });
      const bufferSize = Math.round(rateHz * CHUNK_S) * Int16Array.BYTES_PER_ELEMENT;
      // Its types demand `wavFile`, which neither native side reads: nothing is recorded.
      LiveAudioStream.init({ sampleRate: rateHz, channels: 1, bitsPerSample: 16, bufferSize, wavFile: '' });
      LiveAudioStream.start();
      return { close: gate.close };
    },
  };
}
