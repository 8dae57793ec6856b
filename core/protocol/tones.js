import { MODES } from '../modes.js';
import { payloadToBits } from './bits.js';
import { CRC14_POLYNOMIAL, FRAMES, LDPC_GENERATOR, SCRAMBLING_VECTOR } from './tables.js';

const CRC_BITS = 14;

/** The CRC is taken over the payload padded to 82 bits, which with the register makes 19 zeros. */
const CRC_PADDING = '0'.repeat(19);

/** @param {string} bits */
function crcOf(bits) {
  let register = 0;
  for (const bit of bits + CRC_PADDING) {
    register = (register << 1) | Number(bit);
    if (register >> CRC_BITS) register ^= CRC14_POLYNOMIAL;
  }
  return register.toString(2).padStart(CRC_BITS, '0');
}

/** @param {string} bits 91 bits as three integers, so that a parity bit costs three ANDs. */
const toWords = bits => [0, 31, 62].map(start => parseInt(bits.slice(start, start + 31), 2));

const GENERATOR_WORDS = LDPC_GENERATOR.map(toWords);

/** @param {string} bits Payload and CRC. */
function parityOf(bits) {
  const words = toWords(bits);
  return GENERATOR_WORDS.map(row => {
    let sum = (row[0] & words[0]) ^ (row[1] & words[1]) ^ (row[2] & words[2]);
    for (let shift = 16; shift > 0; shift >>= 1) sum ^= sum >>> shift;
    return sum & 1;
  }).join('');
}

/** @param {string} bits */
const scramble = bits => Array.from(bits, (bit, index) => (bit === SCRAMBLING_VECTOR[index] ? 0 : 1)).join('');

/**
 * The sync and data tones of one transmission, without ramp symbols.
 * @param {Uint8Array} payload
 * @param {import('../modes.js').ModeName} mode
 * @returns {Uint8Array}
 */
export function payloadToTones(payload, mode) {
  const { scrambled, toneCount, symbolCount } = MODES[mode];
  const { gray, syncs } = FRAMES[/** @type {4 | 8} */ (toneCount)];
  const bits = scrambled ? scramble(payloadToBits(payload)) : payloadToBits(payload);
  const checked = bits + crcOf(bits);
  const codeword = checked + parityOf(checked);

  const bitsPerTone = Math.log2(toneCount);
  const tones = new Uint8Array(symbolCount);
  let symbol = 0;
  let position = 0;
  for (const sync of syncs) {
    for (; symbol < sync.at; symbol++, position += bitsPerTone) {
      tones[symbol] = gray[parseInt(codeword.slice(position, position + bitsPerTone), 2)];
    }
    tones.set(sync.tones, symbol);
    symbol += sync.tones.length;
  }
  return tones;
}
