import { createGate } from './gate';
import { toServiceError } from './serviceError';

const CHUNK_S = 0.04;

const WORKLET = `registerProcessor('capture', class extends AudioWorkletProcessor {
  chunk = new Int16Array(Math.round(sampleRate * ${CHUNK_S}));
  filled = 0;
  process([[input = []]]) {
    for (const sample of input) {
      this.chunk[this.filled++] = Math.max(-1, Math.min(1, sample)) * 32767;
      if (this.filled < this.chunk.length) continue;
      this.port.postMessage(this.chunk);
      this.filled = 0;
    }
    return true;
  }
});`;

const openInput = () => navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
/** @param {MediaStream} stream */
const closeInput = stream => stream.getTracks().forEach(track => track.stop());

/** @returns {import('./types').Microphone} */
export function createMicrophone() {
  /** A browser may go on answering "prompt" after it has asked. @type {import('./types').Permission} */
  let lastAnswer = 'undetermined';
  return {
    async permission() {
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      return state === 'prompt' ? lastAnswer : state;
    },
    async requestPermission() {
      try {
        closeInput(await openInput());
        lastAnswer = 'granted';
      } catch (error) {
        // A missing or busy microphone is no refusal: `open` reports it.
        lastAnswer = toServiceError(error).code === 'permissionDenied' ? 'denied' : 'granted';
      }
      return lastAnswer;
    },
    open({ rateHz, onSamples, onClose }) {
      const context = new AudioContext({ sampleRate: rateHz });
      const input = openInput();
      const gate = createGate(() => {
        input.then(closeInput, () => {});
        void context.close();
      });
      /** @param {unknown} cause */
      const fail = cause => gate.end(onClose)(toServiceError(cause));

      async function capture() {
        const worklet = `data:text/javascript,${encodeURIComponent(WORKLET)}`;
        const [stream] = await Promise.all([input, context.audioWorklet.addModule(worklet)]);
        if (!gate.isOpen()) return;
        const node = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
        node.port.onmessage = ({ data }) => gate.pass(onSamples)(data);
        stream.getTracks()[0].onended = () => fail({ name: 'NotFoundError', message: 'The microphone has gone' });
        context.createMediaStreamSource(stream).connect(node);
      }
      capture().catch(fail);
      return { close: gate.close };
    },
  };
}
