import { BASE_RATE_HZ } from '../modes.js';

/**
 * The native engine as JavaScript sees it. Every method takes one object of plain values and typed arrays and returns
 * nothing or a promise, so a host can forward calls without knowing them, provided that it keeps their order.
 *
 * A position counts samples at 12 kHz from a zero of the caller's choosing. The engine knows no clock.
 *
 * @typedef {object} Engine
 * @property {(audio: AudioWrite) => void} writeAudio Pieces may come in any order and more than once.
 * @property {(request: {endPosition: number}) => Promise<Measurement>} measure
 * @property {(request: DecodeRequest) => Promise<DecodeResult>} decode Runs on the worker thread, after earlier ones.
 * @property {(request: {jobId: number}) => void} cancel Ends that job, and every earlier one, as soon as possible.
 * @property {(signal: BandSignal) => void} addSignal Adds a transmission to the simulated band.
 * @property {() => void} clearSignals
 * @property {(request: MixRequest) => Promise<Int16Array>} mix Renders the simulated band and forgets finished signals.
 * @property {(signal: Omit<BandSignal, 'position'>) => Promise<Int16Array>} render One transmission, without noise.
 * @property {() => void} close Stops the worker. Calls that are still open never settle.
 */

/** @typedef {(onEvent: (event: EngineEvent) => void) => Promise<Engine>} OpenEngine */
/** @typedef {'fast' | 'normal' | 'deep'} Depth */

/**
 * @typedef {object} AudioWrite
 * @property {number} origin The position of the stream's sample 0. Another origin or rate begins another stream.
 * @property {number} rateHz From 6000 to 384000.
 * @property {number} firstSample Counted from the stream's start, at its own rate.
 * @property {Int16Array | Float32Array} samples Floats have a full scale of 1.
 * @property {number} [noiseRms] Adds white noise, as the path to a simulated station would.
 */

/**
 * @typedef {object} Measurement
 * @property {Uint8Array} bins The spectrum of the audio before `endPosition`; see `ROW_FLOOR` and `ROW_STEPS_PER_DB`.
 * @property {number} maxHz The bins divide the range from 0 to here evenly.
 * @property {number} rms Of the audio written since the last measurement; full scale is 1.
 * @property {number} peak
 * @property {boolean} clipped
 */

/**
 * @typedef {object} DecodeRequest
 * @property {number} jobId Rises from job to job, and comes back in each `EngineEvent`.
 * @property {import('../modes.js').ModeName} mode
 * @property {Depth} depth
 * @property {number} position Of the slot's start.
 * @property {number} from Where the audio to search begins, in samples from the slot's start: zero or less.
 * @property {number} to Where it ends. What was never written is silence.
 * @property {number} [minDtSec] With `maxDtSec`, in place of the mode's usual range.
 * @property {number} [maxDtSec]
 * @property {number} [priorityHz] Signals near this offset come first.
 * @property {boolean} [priorityOnly] And no others are looked for.
 * @property {Uint8Array} priors Opaque; from the decode session.
 * @property {number} [budgetMs] Counted from this call. When it is spent the job ends with what it has found.
 */

/** @typedef {{cut: boolean, elapsedMs: number}} DecodeResult `cut`: the budget or `cancel` ended the job. */

/**
 * A decode, handed over as soon as it is found.
 * @typedef {{jobId: number, payload: Uint8Array, snrDb: number, dtSec: number, offsetHz: number}} EngineEvent
 */

/**
 * @typedef {object} BandSignal
 * @property {import('../modes.js').ModeName} mode
 * @property {Uint8Array} tones
 * @property {number} offsetHz
 * @property {number} position Where the waveform begins.
 * @property {number} amplitude Peak value before fading; full scale is 1.
 * @property {number} [fadeDb] The level swings this far up and down,
 * @property {number} [fadeHz] this often,
 * @property {number} [fadePhase] starting here in its cycle, from 0 to 1.
 */

/** @typedef {{position: number, count: number, noiseRms: number, seed: number}} MixRequest */

export const MIN_RATE_HZ = 8000;
export const MAX_RATE_HZ = 96000;

/** The byte that the noise floor has in a spectrum row, whatever the audio level. Silence is 0. */
export const ROW_FLOOR = 48;
export const ROW_STEPS_PER_DB = 4;

export const SAMPLES_PER_MS = BASE_RATE_HZ / 1000;

/** From least work to most. @type {readonly Depth[]} */
export const DEPTHS = ['fast', 'normal', 'deep'];
