import { createCallTable, unpackMessage } from '../messages/index.js';
import { BASE_RATE_HZ, MODES } from '../modes.js';
import { SAMPLES_PER_MS } from '../receiver/engine.js';

/** @import { ModeName } from '../modes.js' */
/** @import { Engine, EngineEvent } from '../receiver/engine.js' */
/** @import { Transmission } from './band.js' */

const TONES_AMPLITUDE = 0.25;
/** The user is heard from a TX gain of about 0.005 upwards. */
const PATH_NOISE_RMS = 0.03;

/** @param {Transmission} sent */
const endMsOf = sent =>
  sent.startMs + ('tones' in sent ? MODES[sent.mode].signalMs : (1000 * sent.samples.length) / sent.rateHz);

/** How the simulated band hears the user: it keeps what was sent, and decodes that audio as any station would. */
export function createEar() {
  const callTable = createCallTable();
  /** `untilMs` is early if the transmission was halted. @type {Array<{sent: Transmission, untilMs: number}>} */
  let pieces = [];
  /** @type {EngineEvent[]} */
  let found = [];
  let [jobId, position] = [0, 0];

  /** @param {Engine} engine @param {{sent: Transmission, untilMs: number}} piece @param {number} slotStartMs */
  async function write(engine, { sent, untilMs }, slotStartMs) {
    const rateHz = 'tones' in sent ? BASE_RATE_HZ : sent.rateHz;
    const audio =
      'tones' in sent
        ? await engine.render({
            mode: sent.mode,
            tones: sent.tones,
            offsetHz: sent.offsetHz,
            amplitude: TONES_AMPLITUDE,
          })
        : sent.samples;
    const samplesIn = (/** @type {number} */ ms) => Math.max(0, Math.round((ms * rateHz) / 1000));
    const samples = audio.subarray(samplesIn(slotStartMs - sent.startMs), samplesIn(untilMs - sent.startMs));
    const firstSample = samplesIn(sent.startMs - slotStartMs);
    engine.writeAudio({ origin: position, rateHz, firstSample, samples, noiseRms: PATH_NOISE_RMS });
  }

  return {
    onEngineEvent: (/** @type {EngineEvent} */ event) => void found.push(event),

    add: (/** @type {Transmission} */ sent) => void pieces.push({ sent, untilMs: endMsOf(sent) }),

    /** @param {number} nowMs */
    cutOff(nowMs) {
      pieces = pieces.filter(({ sent }) => sent.startMs < nowMs);
      for (const piece of pieces) piece.untilMs = Math.min(piece.untilMs, nowMs);
    },

    /**
     * What the user sent in a slot that is over.
     * @param {Engine} engine @param {ModeName} mode @param {number} slotStartMs @param {() => string[]} knownCalls
     */
    async listen(engine, mode, slotStartMs, knownCalls) {
      const slotEndMs = slotStartMs + MODES[mode].slotMs;
      const inSlot = pieces.filter(({ sent, untilMs }) => sent.startMs < slotEndMs && untilMs > slotStartMs);
      pieces = pieces.filter(({ untilMs }) => untilMs > slotEndMs);
      if (inSlot.length === 0) return [];

      const to = MODES[mode].slotMs * SAMPLES_PER_MS;
      position += 2 * MODES.FT8.slotMs * SAMPLES_PER_MS; // Clear of everything written before.
      for (const { sent, untilMs } of inSlot)
        await write(engine, { sent, untilMs: Math.min(untilMs, slotEndMs) }, slotStartMs);
      found = [];
      await engine.decode({ jobId: ++jobId, mode, depth: 'fast', position, from: 0, to, priors: new Uint8Array(0) });
      knownCalls().forEach(call => callTable.add(call));
      return found.flatMap(({ payload, offsetHz }) => {
        const message = unpackMessage(payload, callTable);
        return message ? [{ message, offsetHz }] : [];
      });
    },
  };
}
