import { createEmitter } from 'hamdigi-core/emitter.js';
import { createContext, useContext } from 'react';

/** @template T @typedef {import('hamdigi-core/emitter.js').Emitter<T>} Stream */
/** @typedef {import('hamdigi-core/receiver/receiver.js').ReceiverEvent} ReceiverEvent */

/**
 * What must not pass through the store: open handles, and values that change many times a second.
 * @typedef {object} Live
 * @property {import('hamdigi-core/link/client.js').LinkClient | null} link Set from just before `linkOpened` to just before `linkClosed`.
 * @property {import('hamdigi-core/cat/rig.js').Rig | null} rig
 * @property {() => number} utcNow The device's clock with the NTP offset applied.
 * @property {Stream<Extract<ReceiverEvent, { type: 'row' }>>} rows
 * @property {Stream<Extract<ReceiverEvent, { type: 'level' }>>} level
 * @property {Stream<import('hamdigi-core/receiver/receiver.js').AudioChunk>} audio
 * @property {Stream<import('hamdigi-core/link/types.js').LinkEvent>} linkEvents Everything but audio.
 */

/** @param {() => number} utcNow @returns {Live} */
export const createLive = utcNow => ({
  link: null,
  rig: null,
  utcNow,
  rows: createEmitter(),
  level: createEmitter(),
  audio: createEmitter(),
  linkEvents: createEmitter(),
});

export const LiveContext = createContext(/** @type {Live | null} */ (null));
export const useLive = () => /** @type {Live} */ (useContext(LiveContext));
