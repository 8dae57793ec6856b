import { encodeMessage } from '../../core/messages/index.js';
import { MODES } from '../../core/modes.js';
import { payloadToTones } from '../../core/protocol/tones.js';
import { synthesize } from '../../core/protocol/waveform.js';
import { createRandom } from '../../core/simulation/random.js';

export const tonesOf = (text, mode) => payloadToTones(encodeMessage(text).payload, mode);

const NOISE_RMS_IN_2500_HZ = 0.01;

/** Signals in white noise. Each is `{text, offsetHz, dtSec, snrDb}`, with DT counted from the first slot. */
export function makeAudio({ mode, signals, rateHz = 12000, durationMs = MODES[mode].slotMs, seed = 1 }) {
  const random = createRandom(seed);
  const spread = NOISE_RMS_IN_2500_HZ * Math.sqrt(rateHz / 2 / 2500) * Math.sqrt(3);
  const audio = new Float32Array(Math.round((durationMs * rateHz) / 1000)).map(() => random.between(-spread, spread));
  for (const { text, offsetHz = 1500, dtSec = 0, snrDb = 0 } of signals) {
    const first = Math.round((MODES[mode].nominalStartMs / 1000 + dtSec) * rateHz);
    const amplitude = NOISE_RMS_IN_2500_HZ * Math.SQRT2 * 10 ** (snrDb / 20);
    synthesize({ tones: tonesOf(text, mode), mode, offsetHz, rateHz }).forEach((sample, index) => {
      if (first + index >= 0 && first + index < audio.length) audio[first + index] += amplitude * sample;
    });
  }
  return audio;
}

export const toPcm = audio => new Int16Array(audio.map(sample => Math.round(32767 * sample)));
