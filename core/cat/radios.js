/**
 * @typedef {object} RadioBase
 * @property {string} id Stored in settings and typed as a flag, so it never changes.
 * @property {string} name
 * @property {number} baud A first rate to try; the radio's menu decides.
 * @property {1 | 2} stopBits
 * @property {boolean} [needsPttLine] It has no PTT command.
 * @property {boolean} [needsDtrHigh] DTR is its reset line.
 *
 * @typedef {object} CivDialect
 * @property {'civ'} family
 * @property {number} civAddress
 * @property {boolean} hasVfoMode Mode and data flag go in one command, 26.
 * @property {number | null} dataSubcommand Of command 1A, which otherwise holds the data flag.
 *
 * @typedef {object} KenwoodDialect
 * @property {'kenwood'} family
 * @property {'none' | 'da' | 'sf' | 'elecraft' | 'digi' | 'only'} dataMode How it is put in a data mode.
 * @property {'TX' | 'TX1'} keyCommand
 *
 * @typedef {RadioBase & (CivDialect | KenwoodDialect | {family: 'yaesu'} | {family: 'ft817'})} Radio
 */

/**
 * One row for each model of a series.
 * @template {object} const Traits
 * @param {string} maker @param {string[]} models @param {number} baud @param {Traits} traits
 */
const series = (maker, models, baud, traits) =>
  models.map(model => ({
    id: model.toLowerCase().replace(/[^a-z0-9]/g, ''),
    name: `${maker} ${model}`.trim(),
    baud,
    stopBits: /** @type {1} */ (1),
    ...traits,
  }));

/** @param {string} maker @param {Record<string, number>} addresses @param {Partial<RadioBase & CivDialect>} [traits] */
const civ = (maker, addresses, traits) =>
  Object.entries(addresses).flatMap(([model, civAddress]) =>
    series(maker, [model], 19200, { family: 'civ', civAddress, hasVfoMode: true, dataSubcommand: 0x06, ...traits }),
  );

/** @param {KenwoodDialect['dataMode']} dataMode @param {KenwoodDialect['keyCommand']} keyCommand */
const kenwood = (dataMode, keyCommand) => ({ family: /** @type {const} */ ('kenwood'), dataMode, keyCommand });

/** @param {'yaesu' | 'ft817'} family @param {string[]} models @param {number} baud @returns {Radio[]} */
const yaesuWithTwoStopBits = (family, models, baud) =>
  series('Yaesu', models, baud, {}).map(radio => ({ ...radio, family, stopBits: 2 }));

const NO_DATA_MODE = { hasVfoMode: false, dataSubcommand: null };

/** @type {readonly Radio[]} */
export const RADIOS = [
  ...civ('Icom', { 'IC-705': 0xa4, 'IC-7100': 0x88, 'IC-7300': 0x94, 'IC-7300MK2': 0xb6 }),
  ...civ('Icom', { 'IC-7610': 0x98, 'IC-9700': 0xa2 }),
  ...civ('Icom', { 'IC-7410': 0x80, 'IC-7600': 0x7a, 'IC-9100': 0x7c }, { hasVfoMode: false }),
  ...civ('Icom', { 'IC-7200': 0x76 }, { hasVfoMode: false, dataSubcommand: 0x04 }),
  ...civ('Icom', { 'IC-7000': 0x70 }, NO_DATA_MODE),
  ...civ('Icom', { 'IC-706MKIIG': 0x58, 'IC-718': 0x5e }, { ...NO_DATA_MODE, baud: 9600, needsPttLine: true }),
  ...civ('Xiegu', { G90: 0x70, X6100: 0xa4 }),
  ...series('Kenwood', ['TS-480'], 9600, kenwood('none', 'TX1')),
  ...series('Kenwood', ['TS-590S', 'TS-590SG'], 115200, kenwood('da', 'TX1')),
  ...series('Kenwood', ['TS-890S'], 115200, kenwood('sf', 'TX1')),
  ...series('Kenwood', ['TS-2000'], 9600, kenwood('none', 'TX')),
  ...series('Elecraft', ['K3', 'K3S', 'K4', 'KX2', 'KX3'], 38400, kenwood('elecraft', 'TX')),
  ...series('QRP Labs', ['QDX'], 115200, kenwood('only', 'TX')),
  ...series('QRP Labs', ['QMX'], 115200, kenwood('digi', 'TX')),
  ...series('', ['(tr)uSDX'], 115200, { ...kenwood('none', 'TX'), needsDtrHigh: true }),
  ...series('Yaesu', ['FT-710', 'FTX-1'], 38400, { family: 'yaesu' }),
  ...yaesuWithTwoStopBits('yaesu', ['FT-450', 'FT-450D', 'FT-891', 'FT-950', 'FT-991', 'FT-991A'], 4800),
  ...yaesuWithTwoStopBits('yaesu', ['FTDX10', 'FTDX101D', 'FTDX101MP'], 38400),
  ...yaesuWithTwoStopBits('yaesu', ['FTDX1200', 'FTDX3000'], 4800),
  ...yaesuWithTwoStopBits('ft817', ['FT-817', 'FT-818', 'FT-857', 'FT-897'], 4800),
];

export const BAUD_RATES = [4800, 9600, 19200, 38400, 57600, 115200];

/** @param {string | null | undefined} id @returns {Radio | null} */
export const radioById = id => RADIOS.find(radio => radio.id === id) ?? null;

/**
 * Reads an address as a radio's menu shows it: hexadecimal, with or without `0x` or `h`.
 * @param {string} text @returns {number | null} Null unless it is 01 to DF; the rest are not for radios.
 */
export function parseCivAddress(text) {
  const address = parseInt(/^(?:0x)?([0-9a-f]{1,2})h?$/i.exec(text.trim())?.[1] ?? '', 16);
  return address >= 0x01 && address <= 0xdf ? address : null;
}

/** @param {number} address */
export const formatCivAddress = address => address.toString(16).toUpperCase().padStart(2, '0');
