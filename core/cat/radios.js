/**
 * @typedef {object} RadioBase
 * @property {string} id Stored in settings and typed as a flag, so it never changes.
 * @property {string} maker
 * @property {string} name
 * @property {number} baud A first rate to try; the radio's menu decides.
 * @property {readonly number[]} bauds Every rate that it can be set to.
 * @property {1 | 2} stopBits
 * @property {string} [menu] Where its rate is set, as the radio names it.
 * @property {{menu?: string}} [rtsHandshake] It can be silent while RTS is low. `menu` switches that off.
 * @property {boolean} [needsPttLine] It has no PTT command.
 * @property {boolean} [needsDtrHigh] DTR is its reset line.
 * @property {number} [catPortIndex] Which port of its own USB socket carries CAT, if not the first.
 * @property {number} [byteGapMs] It loses bytes that come faster.
 * @property {number} [commandGapMs] It loses commands that come faster.
 * @property {number} [rekeyMs] It drops PTT unless the command is repeated.
 *
 * @typedef {object} CivDialect
 * @property {'civ'} family
 * @property {number} civAddress
 * @property {boolean} hasVfoMode Mode and data flag go in one command, 26.
 * @property {number | null} dataSubcommand Of command 1A, which otherwise holds the data flag.
 * @property {boolean} [isXiegu] It may answer PTT with the new state, may ignore what its firmware lacks, and has no
 *   split query.
 *
 * @typedef {object} KenwoodDialect
 * @property {'kenwood'} family
 * @property {'none' | 'da' | 'sf' | 'om' | 'elecraft' | 'digi' | 'only'} dataMode How it is put in a data mode.
 * @property {'TX' | 'TX1'} keyCommand
 * @property {string[]} [splitReads] As for Yaesu, where `IF` does not tell.
 * @property {boolean} [lacksStatus] It has no `IF`, and so cannot say whether it transmits.
 *
 * @typedef {object} YaesuDialect
 * @property {'yaesu'} family
 * @property {string[]} splitReads Each answers 0 unless the radio would transmit elsewhere than on VFO A.
 *
 * @typedef {object} Ft817Dialect
 * @property {'ft817'} family
 * @property {number} receivingBits All are set in the TX status while it receives.
 *
 * @typedef {RadioBase & (CivDialect | KenwoodDialect | YaesuDialect | Ft817Dialect)} Radio
 */

export const BAUD_RATES = [4800, 9600, 19200, 38400, 57600, 115200];
/** How long a radio that `needsDtrHigh` is given to start after that line has risen. */
export const DTR_RESTART_MS = 2500;

const upTo = (/** @type {number} */ top) => BAUD_RATES.filter(baud => baud <= top);

/**
 * One row for each model of a series.
 * @param {string} maker @param {string[]} models @param {number} baud @param {Partial<Radio>} traits
 */
const series = (maker, models, baud, traits) =>
  models.map(
    model =>
      /** @type {Radio} */ ({
        id: model.toLowerCase().replace(/[^a-z0-9]/g, ''),
        maker,
        name: maker === model ? model : `${maker} ${model}`,
        baud,
        bauds: BAUD_RATES,
        stopBits: 1,
        ...traits,
      }),
  );

/** @param {string} maker @param {Record<string, number>} addresses @param {Partial<RadioBase & CivDialect>} traits */
const civ = (maker, addresses, traits) =>
  Object.entries(addresses).flatMap(([model, civAddress]) =>
    series(maker, [model], 19200, { family: 'civ', civAddress, hasVfoMode: true, dataSubcommand: 0x06, ...traits }),
  );

/**
 * @param {KenwoodDialect['dataMode']} dataMode @param {KenwoodDialect['keyCommand']} keyCommand
 * @param {Partial<RadioBase & KenwoodDialect>} [traits] @returns {Partial<Radio>}
 */
const kenwood = (dataMode, keyCommand, traits) => ({ family: 'kenwood', dataMode, keyCommand, ...traits });

/** @param {string[]} models @param {number} baud @param {string[]} splitReads @param {Partial<RadioBase>} [traits] */
const yaesu = (models, baud, splitReads, traits) =>
  series('Yaesu', models, baud, {
    ...{ family: 'yaesu', splitReads, bauds: upTo(38400), stopBits: 2, commandGapMs: 5 },
    ...{ menu: 'CAT RATE', rtsHandshake: { menu: 'CAT RTS' }, ...traits },
  });

/** @param {string[]} models @param {number} receivingBits */
const ft817 = (models, receivingBits) =>
  series('Yaesu', models, 4800, {
    ...{ family: 'ft817', receivingBits },
    ...{ bauds: [4800, 9600, 38400], stopBits: 2, menu: 'CAT RATE' },
  });

const ICOM_USB = { menu: 'CI-V USB Baud Rate' };
const ICOM = { menu: 'CI-V Baud Rate', bauds: upTo(19200) };
const NO_DATA_MODE = { ...ICOM, hasVfoMode: false, dataSubcommand: null };
const XIEGU = { isXiegu: true, bauds: [19200] };
const KENWOOD = { menu: 'Baud Rate', rtsHandshake: {} };
const TS990 = { ...KENWOOD, splitReads: ['TB', 'CB'], lacksStatus: true };
const ELECRAFT = { menu: 'RS232', bauds: upTo(38400) };
/** A USB port with no serial line behind it takes any rate. */
const ANY_RATE = { bauds: [115200] };
const NEWEST_YAESU = /** @type {const} */ ({ stopBits: 1, bauds: BAUD_RATES, commandGapMs: 20, menu: 'CAT-1 RATE' });

/** @type {readonly Radio[]} */
export const RADIOS = [
  ...civ('Icom', { 'IC-705': 0xa4 }, { bauds: [19200] }),
  ...civ('Icom', { 'IC-7300': 0x94, 'IC-7300MK2': 0xb6, 'IC-7610': 0x98, 'IC-9700': 0xa2 }, ICOM_USB),
  ...civ('Icom', { 'IC-7100': 0x88 }, ICOM),
  ...civ('Icom', { 'IC-7410': 0x80, 'IC-7600': 0x7a, 'IC-9100': 0x7c }, { ...ICOM, hasVfoMode: false }),
  ...civ('Icom', { 'IC-7200': 0x76 }, { ...ICOM, hasVfoMode: false, dataSubcommand: 0x04 }),
  ...civ('Icom', { 'IC-7000': 0x70 }, NO_DATA_MODE),
  ...civ('Icom', { 'IC-706MKIIG': 0x58, 'IC-718': 0x5e }, { ...NO_DATA_MODE, baud: 9600, needsPttLine: true }),
  ...civ('Xiegu', { G90: 0x70, X5105: 0x70 }, XIEGU),
  ...civ('Xiegu', { G106: 0x70 }, { ...XIEGU, rekeyMs: 1000 }),
  ...civ('Xiegu', { X6100: 0xa4, X6200: 0xa4 }, { ...XIEGU, byteGapMs: 3, catPortIndex: 1 }),
  ...series('Kenwood', ['TS-480'], 9600, kenwood('none', 'TX1', KENWOOD)),
  ...series('Kenwood', ['TS-590S', 'TS-590SG'], 115200, kenwood('da', 'TX1', KENWOOD)),
  ...series('Kenwood', ['TS-890S'], 115200, kenwood('sf', 'TX1', { menu: KENWOOD.menu, splitReads: ['TB', 'FT'] })),
  ...series('Kenwood', ['TS-990S'], 115200, kenwood('om', 'TX1', TS990)),
  ...series('Kenwood', ['TS-2000'], 9600, kenwood('none', 'TX', KENWOOD)),
  ...series('Elecraft', ['K3', 'K3S'], 38400, kenwood('elecraft', 'TX', { ...ELECRAFT, commandGapMs: 10 })),
  ...series('Elecraft', ['K4'], 38400, kenwood('elecraft', 'TX', { ...ELECRAFT, bauds: BAUD_RATES })),
  ...series('Elecraft', ['KX2', 'KX3'], 38400, kenwood('elecraft', 'TX', ELECRAFT)),
  ...series('QRP Labs', ['QDX'], 115200, kenwood('only', 'TX', ANY_RATE)),
  ...series('QRP Labs', ['QMX'], 115200, kenwood('digi', 'TX', ANY_RATE)),
  ...series('(tr)uSDX', ['(tr)uSDX'], 115200, kenwood('none', 'TX', { bauds: [38400, 115200], needsDtrHigh: true })),
  ...yaesu(['FT-710', 'FTX-1'], 38400, ['ST', 'FT', 'VS'], NEWEST_YAESU),
  // On the FT-450, ST is the tuning step.
  ...yaesu(['FT-450', 'FT-450D', 'FTDX1200', 'FTDX3000', 'FTDX5000'], 4800, ['FT', 'VS']),
  ...yaesu(['FT-891'], 4800, ['ST'], { commandGapMs: 50 }),
  ...yaesu(['FT-950'], 4800, ['FT', 'VS'], { commandGapMs: 50 }),
  ...yaesu(['FT-991', 'FT-991A'], 4800, ['FT']),
  ...yaesu(['FTDX10', 'FTDX101D', 'FTDX101MP'], 38400, ['ST', 'FT', 'VS']),
  ...ft817(['FT-817', 'FT-818'], 0xff),
  ...ft817(['FT-857', 'FT-897'], 0x80),
];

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
