import { codeOfMode, fromDigits, joinDataMode, modeOfCode, splitDataMode, takesDataFlag, toDigits } from './coding.js';
import { CatError, nullIfUnavailable } from './rig.js';
import { semicolonCommands } from './semicolonCommands.js';

/** @import { Driver } from './commandQueue.js' */
/** @import { KenwoodDialect } from './radios.js' */
/** @import { Ask } from './serialRig.js' */
/** @typedef {Pick<Driver, 'readMode' | 'setMode'>} ModeCommands */
/** @typedef {ReturnType<typeof semicolonCommands>} Commands */

const DIAL_DIGITS = 11;
const VOICE_AND_CW = { LSB: '1', USB: '2', CW: '3', FM: '4', AM: '5', CWR: '7' };
const KENWOOD_MODES = { ...VOICE_AND_CW, RTTY: '6', RTTYR: '9' };
const TS890_MODES = { ...KENWOOD_MODES, PKTLSB: 'C', PKTUSB: 'D', PKTFM: 'E' };
const DIGI_MODES = { ...VOICE_AND_CW, PKTUSB: '6', PKTLSB: '9' };
/** Places in the answer to `IF;`, after its two letters. */
const STATUS = { length: 35, keyed: 26, vfo: 28, split: 30 };

/** @type {Record<KenwoodDialect['dataMode'], (commands: Commands) => ModeCommands>} */
const MODE_COMMANDS = {
  none: ({ get, set }) => ({
    readMode: async () => modeOfCode(KENWOOD_MODES, await get('MD')),
    setMode: async mode => set(`MD${codeOfMode(KENWOOD_MODES, splitDataMode(mode).plain)}`),
  }),
  da: ({ get, set }) => ({
    readMode: async () =>
      joinDataMode(modeOfCode(KENWOOD_MODES, await get('MD')), (await get('DA').catch(nullIfUnavailable)) === '1'),
    async setMode(mode) {
      const { plain, isData } = splitDataMode(mode);
      const flag = takesDataFlag(plain) ? [`DA${Number(isData)}`] : [];
      await set(`MD${codeOfMode(KENWOOD_MODES, plain)}`, ...flag);
    },
  }),
  sf: ({ get, set }) => ({
    readMode: async () => modeOfCode(TS890_MODES, (await get('SF0'))[DIAL_DIGITS]),
    async setMode(mode) {
      const state = await get('SF0');
      const dial = toDigits(fromDigits(state.slice(0, DIAL_DIGITS)), DIAL_DIGITS);
      await set(`SF0${dial}${codeOfMode(TS890_MODES, mode)}${state.slice(DIAL_DIGITS + 1)}`);
    },
  }),
  elecraft: ({ get, set }) => ({
    async readMode() {
      const mode = modeOfCode(DIGI_MODES, await get('MD'));
      // Only the first data sub-mode takes plain audio; the others are RTTY and PSK.
      return mode.startsWith('PKT') && (await get('DT')) !== '0' ? 'RTTY' : mode;
    },
    setMode: async mode => set(`MD${codeOfMode(DIGI_MODES, mode)}`, ...(splitDataMode(mode).isData ? ['DT0'] : [])),
  }),
  digi: ({ get, set }) => ({
    readMode: async () => modeOfCode(DIGI_MODES, await get('MD')),
    setMode: async mode => set(`MD${codeOfMode(DIGI_MODES, mode)}`),
  }),
  only: () => ({
    readMode: async () => 'PKTUSB',
    setMode: async mode => void codeOfMode({ PKTUSB: true, USB: true }, mode),
  }),
};

/** Kenwood, Elecraft, QRP Labs and (tr)uSDX. @param {KenwoodDialect} radio @param {Ask} ask @returns {Driver} */
export function kenwoodDriver({ dataMode, keyCommand }, ask) {
  const commands = semicolonCommands(ask, 3);
  const { get, set, prepare } = commands;

  async function readStatus() {
    const status = await get('IF');
    if (status.length < STATUS.length) throw new CatError('badReply', JSON.stringify(status));
    return status;
  }

  return {
    prepare,
    ...MODE_COMMANDS[dataMode](commands),
    async readDialHz() {
      const digits = await get('FA');
      if (digits.length !== DIAL_DIGITS) throw new CatError('badReply', JSON.stringify(digits));
      return fromDigits(digits);
    },
    setDialHz: async dialHz => set(`FA${toDigits(dialHz, DIAL_DIGITS)}`),
    // We read VFO A. On VFO B or a memory the radio would transmit elsewhere, just as it would in split.
    readSplit: () =>
      readStatus().then(status => status[STATUS.split] !== '0' || status[STATUS.vfo] !== '0', nullIfUnavailable),
    setPtt: keyed => set(keyed ? keyCommand : 'RX'),
    readPtt: () => readStatus().then(status => status[STATUS.keyed] !== '0', nullIfUnavailable),
    readSwr: async () => null,
  };
}
