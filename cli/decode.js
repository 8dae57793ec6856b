import { InvalidArgumentError, Option } from 'commander';
import { isCallsign, normalizeCallsign } from '../core/callsign.js';
import { MODES } from '../core/modes.js';
import { DEPTHS, SAMPLES_PER_MS } from '../core/receiver/engine.js';
import { anyStartSearch, leastUsefulMs, wholeSearch } from '../core/receiver/searches.js';
import { openSlotDecoder } from '../core/receiver/slotDecoder.js';
import { openEngine } from '../engine/node/index.js';
import { createJsonReport, createTableReport } from './decodeReport.js';
import { modeOption, parseOffsetHz } from './options.js';
import { createProgress } from '../system/progress.js';
import { openRecording } from '../system/recording.js';
import { UserError } from '../system/userError.js';

/** @import { Decode } from '../core/decoding/session.js' */
/** @import { ModeName } from '../core/modes.js' */
/** @import { Depth } from '../core/receiver/engine.js' */
/** @import { Recording } from '../system/recording.js' */

/**
 * @typedef {{mode: ModeName, depth: Depth, json?: boolean, anyStart?: boolean, channel?: number, myCall?: string,
 *   dxCall?: string, rxHz?: number}} Options
 * @typedef {{recording: Recording, index: number, count: number}} RecordedSlot The `index`th of a file's `count` slots.
 */

const warn = (/** @type {string} */ text) => console.error(`hamdigi: ${text}`);
const secondsOf = (/** @type {number} */ ms) => `${(ms / 1000).toFixed(1)} s`;

/** @param {string} text */
function parseCall(text) {
  if (isCallsign(normalizeCallsign(text))) return normalizeCallsign(text);
  throw new InvalidArgumentError('A callsign has 3 to 13 letters, digits or strokes, at least one of them a digit.');
}

/** @param {string} text */
function parseChannel(text) {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Channels count from 1, which is the left.');
}

/** A bad file is reported and passed over, so that it does not cost the others. @param {string} file @param {Options} options */
function slotsOf(file, { mode, channel }) {
  try {
    const recording = openRecording(file, channel);
    const length = secondsOf(recording.durationMs);
    const count = Math.ceil((recording.durationMs - leastUsefulMs(mode)) / MODES[mode].slotMs);
    if (count < 1) {
      const fault = recording.truncated ? 'is cut off after' : 'holds only';
      throw new UserError(
        `${file} ${fault} ${length} of audio, and an ${mode} signal lasts ${secondsOf(MODES[mode].signalMs)}`,
      );
    }
    if (recording.truncated) warn(`${file} is cut off after ${length}; decoding what is there`);
    return Array.from({ length: count }, (_, index) => ({ recording, index, count }));
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    warn(error.message);
    process.exitCode = 1;
    return [];
  }
}

/**
 * @param {import('../core/receiver/slotDecoder.js').SlotDecoder} decoder Is closed at the end.
 * @param {RecordedSlot[]} slots @param {Options} options @param {(slot: RecordedSlot, decodes: Decode[]) => void} onSlot
 */
async function decodeSlots(decoder, slots, { mode, depth, anyStart, myCall, dxCall, rxHz }, onSlot) {
  const { slotMs } = MODES[mode];
  const search = anyStart ? anyStartSearch(mode) : wholeSearch(mode);

  /** What each slot has yielded. A search may add to the slot before. @type {Decode[][]} */
  const found = slots.map(() => []);
  const last = slots.length - 1;

  /** Past the last slot comes the end of the last file. @param {number} number */
  function load(number) {
    const { recording, index } = slots[Math.min(number, last)];
    const firstNumber = Math.min(number, last) - index;
    const frameAt = (/** @type {number} */ slot) =>
      Math.round(((slot - firstNumber) * slotMs * recording.rateHz) / 1000);
    decoder.engine.writeAudio({
      origin: firstNumber * slotMs * SAMPLES_PER_MS,
      rateHz: recording.rateHz,
      firstSample: frameAt(number),
      samples: recording.read(frameAt(number), frameAt(number + 1) - frameAt(number)),
    });
  }

  /** A burst at either end of the audio may be nearest to a slot that is not there. @param {Decode} decode */
  function file(decode) {
    const number = Math.max(0, Math.min(last, decode.slotStartMs / slotMs));
    const dtSec = Number((decode.dtSec + (decode.slotStartMs - number * slotMs) / 1000).toFixed(2));
    found[number].push({ ...decode, dtSec });
  }

  try {
    for (let number = 0; number <= slots.length; number++) {
      if (number <= last || search.reachesBack) {
        load(number);
        const slotStartMs = number * slotMs;
        const job = { slot: { mode, slotStartMs }, position: slotStartMs * SAMPLES_PER_MS, search, depth };
        await decoder.run({ ...job, hints: { myCall, dxCall, rxHz } }, file);
      }
      if (number > 0)
        onSlot(
          slots[number - 1],
          found[number - 1].splice(0).sort((a, b) => a.offsetHz - b.offsetHz),
        );
    }
  } finally {
    decoder.engine.close();
  }
}

/** @param {string[]} files @param {Options} options */
async function decodeFiles(files, options) {
  const slots = files.flatMap(file => slotsOf(file, options));
  if (slots.length === 0) return;
  const report = options.json ? createJsonReport() : createTableReport(options.mode);
  const decoder = await openSlotDecoder(openEngine);
  const progress = createProgress('Decoding', { quietMs: 2000 });
  let done = 0;
  await decodeSlots(decoder, slots, options, (slot, decodes) => {
    progress.clear();
    report.add(slot, decodes);
    if (++done < slots.length) progress.show(done, slots.length);
  });
  report.end();
}

/** @param {import('commander').Command} command */
export function define(command) {
  command
    .description('Decode WAV recordings. The files are taken as consecutive slots of one receiver.')
    .argument('<file...>', 'WAV files of 8 to 96 kHz, each beginning at the start of a slot; "-" is standard input')
    .addOption(modeOption())
    .addOption(new Option('--depth <depth>', 'how hard to search').choices(DEPTHS).default('deep'))
    .option('--json', 'print one line of JSON for each decode')
    .option('--my-call <call>', 'your callsign: replies to it are heard deeper', parseCall)
    .option('--dx-call <call>', 'the station that you are working', parseCall)
    .option('--rx-hz <hz>', "that station's audio offset", parseOffsetHz)
    .option('--any-start', 'for a recording that does not begin at the start of a slot')
    .option('--channel <number>', '1 is the left (default: the left, unless another is much louder)', parseChannel)
    .action(decodeFiles);
}
