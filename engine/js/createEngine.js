/** @import { Engine, EngineEvent } from '../../core/receiver/engine.js' */

/**
 * All that a binding does is carry messages both ways. A message is a name, named numbers and one run of bytes.
 * @typedef {Record<string, number>} Fields
 * @typedef {(name: string, fields: Fields, bytes: ArrayBuffer) => void} OnMessage
 * @typedef {{send(name: string, fields: Fields, bytes: Uint8Array): void, close(): void}} Channel
 */

const NO_BYTES = new Uint8Array(0);
const MODE_NUMBERS = { FT8: 0, FT4: 1, FT2: 2 };
const DEPTH_NUMBERS = { fast: 0, normal: 1, deep: 2 };

/**
 * The `Engine` interface over either binding.
 * @param {(onMessage: OnMessage) => Channel} openChannel
 * @param {(event: EngineEvent) => void} onEvent
 * @returns {Engine}
 */
export function createEngine(openChannel, onEvent) {
  /** @type {Map<number, {resolve(answer: {fields: Fields, bytes: ArrayBuffer}): void, reject(error: Error): void}>} */
  const waiting = new Map();
  let lastCallId = 0;
  let closed = false;

  const channel = openChannel((name, fields, bytes) => {
    if (closed) return;
    if (name === 'decoded') return onEvent(/** @type {EngineEvent} */ ({ ...fields, payload: new Uint8Array(bytes) }));
    const call = waiting.get(fields.callId);
    waiting.delete(fields.callId);
    if (name === 'answer') call?.resolve({ fields, bytes });
    else call?.reject(new Error('The decoder failed, probably for want of memory'));
  });

  /** @param {string} name @param {Fields} fields @param {ArrayBufferView} bytes */
  function send(name, fields, bytes = NO_BYTES) {
    if (!closed) channel.send(name, fields, new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength));
  }

  /**
   * @param {string} name @param {Fields} fields @param {ArrayBufferView} [bytes]
   * @returns {Promise<{fields: Fields, bytes: ArrayBuffer}>}
   */
  const ask = (name, fields, bytes) =>
    new Promise((resolve, reject) => {
      const callId = ++lastCallId;
      send(name, { ...fields, callId }, bytes);
      waiting.set(callId, { resolve, reject });
    });

  return {
    writeAudio: ({ samples, ...fields }) =>
      send('writeAudio', { ...fields, sampleBytes: samples.BYTES_PER_ELEMENT }, samples),

    async measure(request) {
      const { fields, bytes } = await ask('measure', request);
      const { maxHz, rms, peak, clipped } = fields;
      return { bins: new Uint8Array(bytes), maxHz, rms, peak, clipped: clipped === 1 };
    },

    async decode({ mode, depth, priors, priorityOnly, ...request }) {
      const numbers = { ...request, mode: MODE_NUMBERS[mode], depth: DEPTH_NUMBERS[depth] };
      const { fields } = await ask('decode', { ...numbers, priorityOnly: priorityOnly ? 1 : 0 }, priors);
      return { cut: fields.cut === 1, elapsedMs: fields.elapsedMs };
    },

    cancel: request => send('cancel', request),

    addSignal: ({ mode, tones, ...fields }) => send('addSignal', { ...fields, mode: MODE_NUMBERS[mode] }, tones),

    clearSignals: () => send('clearSignals', {}),

    mix: async request => new Int16Array((await ask('mix', request)).bytes),

    render: async ({ mode, tones, ...fields }) =>
      new Int16Array((await ask('render', { ...fields, mode: MODE_NUMBERS[mode] }, tones)).bytes),

    close() {
      if (!closed) channel.close();
      closed = true;
      waiting.clear();
    },
  };
}
