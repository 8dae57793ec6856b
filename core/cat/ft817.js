import { codeOfMode, fromBcd, modeOfCode, toBcd } from './coding.js';
import { CatError, nullIfUnavailable } from './rig.js';

/** @import { Driver } from './commandQueue.js' */
/** @import { Ft817Dialect } from './radios.js' */
/** @import { Ask } from './serialRig.js' */

/** No other opcode may ever be sent: some write the radio's EEPROM. */
const OPCODES = { setDial: 0x01, readDialAndMode: 0x03, setMode: 0x07, key: 0x08, unkey: 0x88, readPtt: 0xf7 };
const MODE_CODES = { LSB: 0x00, USB: 0x01, CW: 0x02, CWR: 0x03, AM: 0x04, FM: 0x08, PKTUSB: 0x0a, PKTFM: 0x0c };
const DIAL_STEP_HZ = 10;
const NARROW_FILTER_BIT = 0x80;

/** The five-byte commands of the FT-817, 818, 857 and 897. @param {Ft817Dialect} radio @param {Ask} ask @returns {Driver} */
export function ft817Driver({ receivingBits }, ask) {
  /** @param {number} opcode @param {number[]} parameters @param {number} replyBytes */
  function exchange(opcode, parameters, replyBytes, optional = false) {
    const command = Uint8Array.of(0, 0, 0, 0, opcode);
    command.set(parameters);
    return ask([command], input => (input.length >= replyBytes ? [...input] : undefined), { optional });
  }

  /** Only some of these radios acknowledge. @param {number} opcode @param {...number} parameters */
  const set = async (opcode, ...parameters) =>
    void (await exchange(opcode, parameters, 1, true).catch(nullIfUnavailable));
  const readDialAndMode = () => exchange(OPCODES.readDialAndMode, [], 5);
  const readPtt = async () => ((await exchange(OPCODES.readPtt, [], 1))[0] & receivingBits) !== receivingBits;

  return {
    readDialHz: async () => fromBcd((await readDialAndMode()).slice(0, 4)) * DIAL_STEP_HZ,
    setDialHz: async dialHz => set(OPCODES.setDial, ...toBcd(dialHz / DIAL_STEP_HZ, 4)),
    readMode: async () => modeOfCode(MODE_CODES, (await readDialAndMode())[4] & ~NARROW_FILTER_BIT),
    // The sideband of DIG is a menu item that CAT cannot change.
    setMode: async mode => set(OPCODES.setMode, codeOfMode(MODE_CODES, mode === 'PKTLSB' ? 'LSB' : mode)),
    readSplit: async () => null,
    async setPtt(keyed) {
      await set(keyed ? OPCODES.key : OPCODES.unkey);
      // Silence is a valid reply to a set, so only a read shows that a radio is there and has let go.
      if ((await readPtt()) && !keyed) throw new CatError('refused', 'still transmitting');
    },
    readPtt,
    readSwr: async () => null,
  };
}
