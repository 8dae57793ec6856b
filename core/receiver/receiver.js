/** @import { ModeName } from '../modes.js' */
/** @import { Depth, OpenEngine } from './engine.js' */

/**
 * Chunks may be late, repeated or out of order.
 * @typedef {object} AudioChunk
 * @property {number | string} streamId
 * @property {number} firstSample Counted from the stream's start, at `rateHz`.
 * @property {number} rateHz 8000 to 96000. A change of rate begins a new count, as a new stream does.
 * @property {Int16Array} samples
 * @property {number} captureMs The UTC of the first sample, on the receiver's clock.
 * @property {boolean} exact False where `captureMs` is only an estimate from the time of arrival.
 */

/**
 * - `decodes`: as they are found, each message once. A late starter can follow its slot's `slotEnded`.
 * - `slotEnded`: the slot's main search is over, normally before the slot is. `late` if it was not; `depth` is the one
 *   used, and `depthCut` says that it is less than the one asked for; `missingMs` is audio that never came.
 * - `gap`: these slots were not decoded at all, because the app was suspended or no audio came.
 * - `row`: for the waterfall, 7.5 a second. `level` comes with each.
 * - `failed`: the engine could not be opened or refused a call.
 *
 * @typedef {{type: 'decodes', decodes: any[]}
 *   | {type: 'slotEnded', mode: ModeName, slotStartMs: number, decodeCount: number, late: boolean, depth: Depth,
 *      depthCut: boolean, missingMs: number}
 *   | {type: 'gap', mode: ModeName, fromMs: number, toMs: number}
 *   | {type: 'row', bins: Uint8Array, minHz: number, maxHz: number, utcMs: number}
 *   | {type: 'level', rms: number, peak: number, clipped: boolean}
 *   | {type: 'failed', message: string}} ReceiverEvent
 */

/** @typedef {{mode?: ModeName, depth?: Depth, hints?: {myCall?: string | null, dxCall?: string | null, rxHz?: number | null}}} ReceiverSettings */

/**
 * Returns at once; audio that comes before the engine is open is kept.
 * @param {{openEngine: OpenEngine, now: () => number, emit: (event: ReceiverEvent) => void}} _options
 * @returns {{configure(settings: ReceiverSettings): void, pushAudio(chunk: AudioChunk): void, tick(): void, close(): void}}
 */
export function createReceiver(_options) {
  return { configure() {}, pushAudio() {}, tick() {}, close() {} };
}
