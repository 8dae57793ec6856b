import { codeOfMode, fromDigits, modeOfCode, toDigits } from './coding.js';
import { CatError } from './rig.js';
import { semicolonCommands } from './semicolonCommands.js';

/** @import { Driver } from './commandQueue.js' */
/** @import { YaesuDialect } from './radios.js' */
/** @import { Ask } from './serialRig.js' */

const MODE_CODES = {
  ...{ LSB: '1', USB: '2', CW: '3', FM: '4', AM: '5', RTTY: '6', CWR: '7' },
  ...{ PKTLSB: '8', RTTYR: '9', PKTFM: 'A', PKTUSB: 'C' },
};

/** Yaesu's text commands, from the FT-450 on. @param {YaesuDialect} radio @param {Ask} ask @returns {Driver} */
export function yaesuDriver({ splitReads }, ask) {
  const { get, set, prepare, isAnySet } = semicolonCommands(ask, 4);
  /** Eight or nine by model, and a radio takes only its own width. @type {number | null} */
  let dialDigits = null;

  async function readDial() {
    const digits = await get('FA');
    if (digits.length !== 8 && digits.length !== 9) throw new CatError('badReply', JSON.stringify(digits));
    return digits;
  }

  return {
    prepare,
    readDialHz: async () => fromDigits(await readDial()),
    async setDialHz(dialHz) {
      dialDigits ??= (await readDial()).length;
      await set([`FA${toDigits(dialHz, dialDigits)}`]);
    },
    readMode: async () => modeOfCode(MODE_CODES, await get('MD0')),
    setMode: async mode => set([`MD0${codeOfMode(MODE_CODES, mode)}`]),
    readSplit: () => isAnySet(splitReads),
    setPtt: keyed => set([`TX${Number(keyed)}`]),
    readPtt: async () => (await get('TX')) !== '0',
    readSwr: async () => null,
  };
}
