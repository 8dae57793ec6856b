import { BASE_RATE_HZ, MODES, slotStartOf } from '../modes.js';
import { payloadToTones } from '../protocol/tones.js';
import { SAMPLES_PER_MS } from '../receiver/engine.js';
import { createEar } from './ear.js';
import { createFox, FOX_CALL } from './fox.js';
import { createPopulation } from './population.js';
import { createRandom } from './random.js';

/** @import { ModeName } from '../modes.js' */
/** @import { Engine, OpenEngine } from '../receiver/engine.js' */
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
 * @property {(error: Error) => void} [onError] The engine failed, and the band has stopped. By default it is thrown.
 * @property {number} [seed]
 * @property {ModeName} [mode]
 * @property {boolean} [busy] Sixty signals a slot in place of about a dozen.
 * @property {boolean} [deaf] Nobody hears us.
 * @property {typeof gatherPeople} [gather] Who is on the band, in place of the usual crowd.
 */

const CHUNK_MS = 40;
const MAX_MIX_MS = 1000;
/** Low enough for sixty signals on top of it not to clip. */
const NOISE_RMS = 0.012;
/** The peak of a signal as strong as the noise in 2500 Hz. */
const ZERO_DB_AMPLITUDE = NOISE_RMS * Math.sqrt((2 * 2500) / (BASE_RATE_HZ / 2));
/** Played in silence, so that the first slot finds contacts at every stage. */
const WARM_UP_SLOTS = 8;
/** Further from the clock than this, after a sleep or a clock step, the band starts afresh. */
const [MAX_BEHIND_MS, MAX_AHEAD_MS] = [30_000, 1000];

/** The population, and in FT8 a Fox. @param {Parameters<typeof createPopulation>[0]} options @returns {ReturnType<typeof createPopulation>} */
function gatherPeople(options) {
  const population = createPopulation(options);
  if (options.mode !== 'FT8') return population;
  const fox = createFox(options.random);
  return {
    calls: () => [...population.calls(), FOX_CALL],
    playSlot: slotStartMs => [...fox.playSlot(slotStartMs), ...population.playSlot(slotStartMs)],
    hearUser: (...heard) => [fox, population].forEach(listener => listener.hearUser(...heard)),
  };
}

/**
 * A band full of made-up stations, as audio. It begins with the slot in progress, from that slot's start, so that a
 * listener has decodes within one slot. Returns at once; call `tick` every 20 to 50 ms.
 * @param {BandOptions} options
 */
export function createSimulatedBand({
  openEngine,
  now,
  onAudio,
  onError,
  seed = 1,
  busy = false,
  deaf = false,
  gather = gatherPeople,
  ...options
}) {
  const random = createRandom(seed);
  const ear = createEar();
  let mode = options.mode ?? 'FT8';
  /** @type {Engine | null} */
  let engine = null;
  /** @type {ReturnType<typeof createPopulation> | null} */
  let population = null;
  /** `doneMs` of audio have been made since `startMs`. @type {{id: number, startMs: number, doneMs: number} | null} */
  let stream = null;
  let nextSlotMs = 0;
  let [working, closed] = [false, false];

  function close() {
    if (!closed) engine?.close();
    closed = true;
  }

  /** @param {Error} error */
  function fail(error) {
    close();
    if (!onError) throw error;
    onError(error);
  }

  openEngine(ear.onEngineEvent).then(opened => {
    if (closed) opened.close();
    else engine = opened;
  }, fail);

  /** @param {number} slotStartMs */
  function populate(slotStartMs) {
    const people = gather({ mode, random, busy });
    for (let back = WARM_UP_SLOTS; back > 0; back--) people.playSlot(slotStartMs - back * MODES[mode].slotMs);
    return people;
  }

  /** Lets the stations hear the slot that has ended, and puts their next signals on the air. @param {Engine} open @param {number} originMs */
  async function playNextSlot(open, originMs) {
    const { slotMs, txStartMs } = MODES[mode];
    const slotStartMs = nextSlotMs;
    const people = (population ??= populate(slotStartMs));
    const heard = await ear.listen(open, mode, slotStartMs - slotMs, people.calls);
    if (people !== population) return; // The mode has changed meanwhile.
    for (const { message, offsetHz } of heard) people.hearUser(message, slotStartMs - slotMs, offsetHz);

    for (const { message, offsetHz, snrDb, lateMs } of people.playSlot(slotStartMs)) {
      open.addSignal({
        mode,
        tones: payloadToTones(message.payload, mode),
        offsetHz,
        position: Math.round((slotStartMs + txStartMs + lateMs - originMs) * SAMPLES_PER_MS),
        amplitude: ZERO_DB_AMPLITUDE * 10 ** (snrDb / 20),
        fadeDb: random.between(0.5, 3),
        fadeHz: random.between(0.03, 0.2),
        fadePhase: random.between(0, 1),
      });
    }
    nextSlotMs += slotMs;
  }

  /** @param {Engine} open @param {NonNullable<typeof stream>} current @param {number} lengthMs */
  async function sendAudio(open, current, lengthMs) {
    const position = current.doneMs * SAMPLES_PER_MS;
    const audio = await open.mix({ position, count: lengthMs * SAMPLES_PER_MS, noiseRms: NOISE_RMS, seed });
    for (let atMs = 0; atMs < lengthMs && !closed; atMs += CHUNK_MS) {
      onAudio({
        streamId: current.id,
        firstSample: position + atMs * SAMPLES_PER_MS,
        rateHz: BASE_RATE_HZ,
        samples: audio.slice(atMs * SAMPLES_PER_MS, (atMs + CHUNK_MS) * SAMPLES_PER_MS),
        captureMs: current.startMs + current.doneMs + atMs,
        exact: true,
      });
    }
    current.doneMs += lengthMs;
  }

  /** @param {Engine} open */
  async function catchUp(open) {
    while (!closed) {
      const behindMs = stream ? now() - stream.startMs - stream.doneMs : Infinity;
      if (!stream || behindMs > MAX_BEHIND_MS || behindMs < -MAX_AHEAD_MS) {
        stream = { id: (stream?.id ?? 0) + 1, startMs: slotStartOf(mode, now()), doneMs: 0 };
        population = null;
        continue;
      }
      if (behindMs < CHUNK_MS) return;
      const reachedMs = stream.startMs + stream.doneMs;
      if (!population) {
        open.clearSignals();
        nextSlotMs = slotStartOf(mode, reachedMs);
      }
      const untilSlotMs = Math.ceil((nextSlotMs - reachedMs) / CHUNK_MS) * CHUNK_MS;
      const lengthMs = Math.min(Math.floor(behindMs / CHUNK_MS) * CHUNK_MS, untilSlotMs, MAX_MIX_MS);
      await (lengthMs > 0 ? sendAudio(open, stream, lengthMs) : playNextSlot(open, stream.startMs));
    }
  }

  return {
    /** @param {ModeName} wanted */
    setMode(wanted) {
      if (wanted !== mode) population = null;
      mode = wanted;
    },

    tick() {
      if (!engine || working) return;
      working = true;
      catchUp(engine).then(() => (working = false), fail);
    },

    /** Audio must not be changed afterwards. @param {Transmission} transmission */
    hear(transmission) {
      if (!deaf && !closed) ear.add(transmission);
    },

    /** Ends our transmission now, and drops any that has yet to begin. */
    hush: () => ear.cutOff(now()),

    close,
  };
}
