/** @import { ModeName } from '../modes.js' */
/** @import { OpenEngine } from '../receiver/engine.js' */
/** @import { AudioChunk } from '../receiver/receiver.js' */

/**
 * What we put on the air: audio, whole or in consecutive pieces, or tones from which the engine makes that audio.
 * @typedef {{startMs: number, samples: Int16Array | Float32Array, rateHz: number}
 *   | {startMs: number, mode: ModeName, tones: Uint8Array, offsetHz: number}} Transmission
 */

/**
 * @typedef {object} BandOptions
 * @property {OpenEngine} openEngine
 * @property {() => number} now UTC.
 * @property {(chunk: AudioChunk) => void} onAudio 12 kHz, 40 ms at a time, in order.
 * @property {(error: Error) => void} [onError] The engine could not be opened.
 * @property {number} [seed]
 * @property {ModeName} [mode]
 * @property {boolean} [busy] Sixty signals a slot in place of about a dozen.
 * @property {boolean} [deaf] Nobody hears us.
 */

/**
 * Returns at once. Call `tick` every 20 to 50 ms. `hush` ends our transmission now.
 * @param {BandOptions} _options
 * @returns {{setMode(mode: ModeName): void, tick(): void, hear(transmission: Transmission): void, hush(): void, close(): void}}
 */
export function createSimulatedBand(_options) {
  return { setMode() {}, tick() {}, hear() {}, hush() {}, close() {} };
}
