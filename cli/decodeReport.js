import { MODES } from '../core/modes.js';
import { formatSigned } from '../core/signedText.js';

/** @import { Decode } from '../core/decoding/session.js' */
/** @import { RecordedSlot } from './decode.js' */
/** @typedef {{add(slot: RecordedSlot & {isAlone: boolean}, decodes: Decode[]): void, end(): void}} Report */

/** Once a reader such as `head` has had enough, there is no point in decoding on. */
function openOutput() {
  process.stdout.on('error', error => {
    if (error.code !== 'EPIPE') throw error;
    process.exit();
  });
  return (/** @type {string[]} */ lines) => void process.stdout.write(lines.map(line => `${line}\n`).join(''));
}

/** @returns {Report} */
export function createJsonReport() {
  const print = openOutput();
  return {
    add({ recording: { file }, index, isAlone }, decodes) {
      const slot = isAlone ? undefined : index;
      print(
        decodes.map(({ snrDb, dtSec, offsetHz, text }) =>
          JSON.stringify({ file, slot, snrDb, dtSec, offsetHz, message: text }),
        ),
      );
    },
    end() {},
  };
}

const clockOf = (/** @type {number} */ ms) =>
  `${Math.floor(ms / 60000)}:${String(Math.floor(ms / 1000) % 60).padStart(2, '0')}`;
const counted = (/** @type {number} */ count, /** @type {string} */ noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
const rowOf = (/** @type {string[]} */ [slot, snr, dt, hz, message]) =>
  `${slot.padStart(6)} ${snr.padStart(4)} ${dt.padStart(5)} ${hz.padStart(5)}  ${message}`;

/** @param {import('../core/modes.js').ModeName} mode @returns {Report} */
export function createTableReport(mode) {
  const print = openOutput();
  let [slotCount, decodeCount] = [0, 0];
  return {
    add({ recording, index }, decodes) {
      if (index === 0)
        print([...(slotCount > 0 ? [''] : []), recording.file, rowOf(['Slot', 'dB', 'DT', 'Hz', 'Message'])]);
      const slot = clockOf(index * MODES[mode].slotMs);
      print(
        decodes.map(({ snrDb, dtSec, offsetHz, text }) =>
          rowOf([slot, formatSigned(snrDb), formatSigned(dtSec, 1), String(offsetHz), text]),
        ),
      );
      slotCount++;
      decodeCount += decodes.length;
    },
    end() {
      print(['', `${counted(decodeCount, 'decode')} in ${counted(slotCount, `${mode} slot`)}`]);
      if (decodeCount === 0) print(['Check --mode. If the recording began in the middle of a slot, add --any-start.']);
    },
  };
}
