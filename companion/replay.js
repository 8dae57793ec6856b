import { openRecording } from '../system/recording.js';
import { UserError } from '../system/userError.js';
import { FULL_SCALE } from '../core/link/pcm.js';
import { MODES } from '../core/modes.js';

/** @import { Recording } from '../system/recording.js' */
/** @import { AudioChunk } from '../core/link/types.js' */

const CHUNK_MS = 40;
const SLOTS_MS = Object.values(MODES)
  .map(mode => mode.slotMs)
  .sort((a, b) => a - b);
/** Recorders often write a little more than a slot. */
const OVERHANG_MS = 250;
/** Further from the clock than this, after a sleep or a clock step, the programme starts again. */
const MAX_DRIFT_MS = 3000;

const roundUp = (/** @type {number} */ ms, /** @type {number} */ gridMs) => Math.ceil(ms / gridMs) * gridMs;

/** Gives each recording whole slots of the shortest mode that it fits. @param {Recording[]} recordings */
function planProgramme(recordings) {
  let endMs = 0;
  let gridMs = 0;
  const items = recordings.map(recording => {
    const neededMs = Math.max(1, recording.durationMs - OVERHANG_MS);
    const slotMs = SLOTS_MS.find(ms => neededMs <= ms) ?? Math.max(...SLOTS_MS);
    const startMs = roundUp(endMs, slotMs);
    endMs = startMs + roundUp(neededMs, slotMs);
    gridMs = Math.max(gridMs, slotMs);
    return { recording, startMs };
  });
  const lengthMs = roundUp(endMs, gridMs);
  return { gridMs, lengthMs, items: items.map((item, at) => ({ ...item, endMs: items[at + 1]?.startMs ?? lengthMs })) };
}

/** Silence past the end. @param {Recording} recording @param {number} first @param {number} count */
function readPadded(recording, first, count) {
  const left = Math.round((recording.durationMs * recording.rateHz) / 1000) - first;
  const found = left > 0 ? recording.read(first, Math.min(count, left)) : new Int16Array(0);
  const samples = new Int16Array(count);
  samples.set(found instanceof Int16Array ? found : found.map(x => Math.max(-1, Math.min(1, x)) * FULL_SCALE));
  return samples;
}

/**
 * Plays WAV files in a loop on the UTC slot grid, each at its own rate. The first begins at the next slot; until then
 * the end of the last is heard.
 * @param {string[]} files @param {(chunk: AudioChunk) => void} onAudio Capture times are on the companion's clock.
 * @param {{ now(): number, aheadMs(): number }} utc `aheadMs` is its lead on the companion's clock.
 */
export function openReplay(files, onAudio, utc) {
  const recordings = files.map(file => openRecording(file));
  const empty = recordings.find(recording => recording.durationMs === 0);
  if (empty) throw new UserError(`${empty.file} holds no audio`);
  const { gridMs, lengthMs, items } = planProgramme(recordings);
  let originMs = 0;
  let sentMs = -Infinity;
  let stream = { id: 0, rateHz: 0, nextSample: 0 };

  function sendNext() {
    const atMs = (sentMs - originMs) % lengthMs;
    const { recording, startMs, endMs } = items.findLast(item => item.startMs <= atMs) ?? items[0];
    const { rateHz } = recording;
    const frameAt = (/** @type {number} */ ms) => Math.round(((ms - startMs) * rateHz) / 1000);
    const untilMs = Math.min(atMs + CHUNK_MS, endMs);
    const samples = readPadded(recording, frameAt(atMs), frameAt(untilMs) - frameAt(atMs));
    if (rateHz !== stream.rateHz) stream = { id: stream.id + 1, rateHz, nextSample: 0 };
    const captureMs = sentMs - utc.aheadMs();
    onAudio({ streamId: stream.id, firstSample: stream.nextSample, rateHz, samples, captureMs, exact: true });
    stream.nextSample += samples.length;
    sentMs += untilMs - atMs;
  }

  return {
    tick() {
      if (Math.abs(utc.now() - sentMs) > MAX_DRIFT_MS) {
        sentMs = utc.now();
        originMs = roundUp(sentMs, gridMs) - lengthMs;
        stream.rateHz = 0;
      }
      while (sentMs + CHUNK_MS <= utc.now()) sendNext();
    },
  };
}
