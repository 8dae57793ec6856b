import { writeFileSync } from 'node:fs';
import { MessageError, encodeMessage } from '../core/messages/index.js';
import { BASE_RATE_HZ, MODES } from '../core/modes.js';
import { payloadToBits } from '../core/protocol/bits.js';
import { payloadToTones } from '../core/protocol/tones.js';
import { synthesize } from '../core/protocol/waveform.js';
import { SAMPLES_PER_MS } from '../core/receiver/engine.js';
import { writeWav } from '../core/wav/write.js';
import { withFileErrors } from '../system/files.js';
import { modeOption, parseOffsetHz } from './options.js';
import { UserError } from '../system/userError.js';

/** @import { ModeName } from '../core/modes.js' */

/** Leaves room for a player's resampler to overshoot. */
const PEAK = 0.5;

/** @param {string} text */
function encodeOrRefuse(text) {
  try {
    return encodeMessage(text);
  } catch (error) {
    throw error instanceof MessageError ? new UserError(error.message) : error;
  }
}

/** A whole slot, with the signal at DT 0. @param {ModeName} mode @param {Uint8Array} tones @param {number} offsetHz */
function slotWav(mode, tones, offsetHz) {
  const samples = new Float32Array(MODES[mode].slotMs * SAMPLES_PER_MS);
  const signal = synthesize({ tones, mode, offsetHz, rateHz: BASE_RATE_HZ }).map(sample => PEAK * sample);
  samples.set(signal, MODES[mode].nominalStartMs * SAMPLES_PER_MS);
  return writeWav({ samples, rateHz: BASE_RATE_HZ });
}

/** @param {string[]} words @param {{mode: ModeName, json?: boolean, out?: string, offsetHz: number}} options */
function encode(words, { mode, json, out, offsetHz }) {
  const { text, type, payload } = encodeOrRefuse(words.join(' '));
  const tones = payloadToTones(payload, mode);
  if (out !== undefined) withFileErrors(`write ${out}`, () => writeFileSync(out, slotWav(mode, tones, offsetHz)));

  const facts = {
    message: text,
    mode,
    type,
    bits: payloadToBits(payload),
    tones: tones.join(''),
    ...(out && { file: out, offsetHz }),
  };
  const lines = Object.entries(facts).map(([name, value]) => `${name.padEnd(9)}${value}`);
  console.log(json ? JSON.stringify(facts) : lines.join('\n'));
}

/** @param {import('commander').Command} command */
export function define(command) {
  command
    .description('Turn a message into its 77 bits and its tones, or into a WAV file.')
    .argument('<message...>', 'such as "CQ K1ABC FN42"')
    .addOption(modeOption())
    .option('--json', 'print one line of JSON')
    .option('--out <file>', 'write one whole slot as a 12 kHz WAV file')
    .option('--offset-hz <hz>', 'the frequency of the lowest tone in that file', parseOffsetHz, 1500)
    .action(encode);
}
