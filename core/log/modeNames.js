import { MODE_NAMES } from '../modes.js';

/** @typedef {{mode: string, submode: string | null}} LoggedMode */

/** The submodes of ADIF 3.1.6, by mode. Older programs write many of them as the mode. */
const SUBMODES = {
  CHIP: 'CHIP64,CHIP128',
  CW: 'PCW',
  DIGITALVOICE: 'C4FM,DMR,DSTAR,FREEDV,M17',
  DOMINO: 'DOM-M,DOM4,DOM5,DOM8,DOM11,DOM16,DOM22,DOM44,DOM88,DOMINOEX,DOMINOF',
  DYNAMIC: 'VARA HF,VARA SATELLITE,VARA FM 1200,VARA FM 9600',
  FSK: 'SCAMP_FAST,SCAMP_SLOW,SCAMP_VSLOW',
  HELL: 'FMHELL,FSKH105,FSKH245,FSKHELL,HELL80,HELLX5,HELLX9,HFSK,PSKHELL,SLOWHELL',
  ISCAT: 'ISCAT-A,ISCAT-B',
  JT4: 'JT4A,JT4B,JT4C,JT4D,JT4E,JT4F,JT4G',
  JT9:
    'JT9-1,JT9-2,JT9-5,JT9-10,JT9-30,JT9A,JT9B,JT9C,JT9D,JT9E,JT9F,JT9G,JT9H,' +
    'JT9E FAST,JT9F FAST,JT9G FAST,JT9H FAST',
  JT65: 'JT65A,JT65B,JT65B2,JT65C,JT65C2',
  MFSK: 'FSQCALL,FST4,FST4W,JS8,JTMS,Q65,MFSK4,MFSK8,MFSK11,MFSK16,MFSK22,MFSK31,MFSK32,MFSK64,MFSK64L,MFSK128,MFSK128L',
  MTONE: 'SCAMP_OO,SCAMP_OO_SLW',
  OLIVIA: 'OLIVIA 4/125,OLIVIA 4/250,OLIVIA 8/250,OLIVIA 8/500,OLIVIA 16/500,OLIVIA 16/1000,OLIVIA 32/1000',
  OPERA: 'OPERA-BEACON,OPERA-QSO',
  PAC: 'PAC2,PAC3,PAC4',
  PAX: 'PAX2',
  PSK:
    'PSK10,PSK31,PSK63,PSK63F,PSK125,PSK250,PSK500,PSK1000,PSKAM10,PSKAM31,PSKAM50,PSKFEC31,FSK31,SIM31,' +
    'QPSK31,QPSK63,QPSK125,QPSK250,QPSK500,PSK63RC4,PSK63RC5,PSK63RC10,PSK63RC20,PSK63RC32,PSK125RC4,PSK125RC5,' +
    'PSK125RC10,PSK125RC12,PSK125RC16,PSK250RC2,PSK250RC3,PSK250RC5,PSK250RC6,PSK250RC7,PSK500RC2,PSK500RC3,' +
    'PSK500RC4,PSK800RC2,PSK1000RC2,8PSK125,8PSK125F,8PSK125FL,8PSK250,8PSK250F,8PSK250FL,8PSK500,8PSK500F,' +
    '8PSK1000,8PSK1000F,8PSK1200F',
  QRA64: 'QRA64A,QRA64B,QRA64C,QRA64D,QRA64E',
  ROS: 'ROS-EME,ROS-HF,ROS-MF',
  RTTY: 'ASCI',
  SSB: 'LSB,USB',
  THOR: 'THOR-M,THOR4,THOR5,THOR8,THOR11,THOR16,THOR22,THOR25X4,THOR50X1,THOR50X2,THOR100',
  THRB: 'THRBX,THRBX1,THRBX2,THRBX4,THROB1,THROB2,THROB4',
  TOR: 'AMTORFEC,GTOR,NAVTEX,SITORB',
};

/** What LoTW and some loggers write in place of ADIF's name. @type {Record<string, string>} */
const OTHER_NAMES = {
  AMTOR: 'TOR',
  BPSK31: 'PSK31',
  BPSK63: 'PSK63',
  BPSK125: 'PSK125',
  CLOVER: 'CLO',
  CONTESTIA: 'CONTESTI',
  DIGI: 'DATA',
  JS8CALL: 'JS8',
  PACKET: 'PKT',
  PACTOR: 'PAC',
  THROB: 'THRB',
};

/** Those that a contact can be given by hand. */
export const FORM_MODES = [...MODE_NAMES, 'SSB', 'CW', 'FM', 'AM', 'RTTY'];

/** ADIF files our other modes under MFSK. The log keeps them as modes of their own. */
export const OUR_MFSK_MODES = ['FT4', 'FT2'];

/** @param {string} name */
const withoutSigns = name => name.replace(/[ _-]/g, '');

/** @type {Map<string, LoggedMode>} */
const KNOWN = new Map(MODE_NAMES.map(mode => [mode, { mode, submode: null }]));
for (const [mode, submodes] of Object.entries(SUBMODES)) {
  KNOWN.set(mode, { mode, submode: null });
  for (const submode of submodes.split(',')) KNOWN.set(withoutSigns(submode), { mode, submode });
}
for (const [other, name] of Object.entries(OTHER_NAMES)) {
  KNOWN.set(other, KNOWN.get(name) ?? { mode: name, submode: null });
}

/** @param {string} name */
const lookUp = name => KNOWN.get(name) ?? KNOWN.get(withoutSigns(name));

/** @param {string} mode */
const isOurs = mode => MODE_NAMES.some(name => name === mode);

/**
 * The one spelling that the log has for a mode. An unknown one is kept as written.
 * @param {string} mode @param {string | null} submode Both in upper case.
 * @returns {LoggedMode}
 */
export function readMode(mode, submode) {
  const stated = lookUp(mode) ?? { mode, submode: null };
  if (submode === null || isOurs(stated.mode)) return stated;
  const named = lookUp(submode);
  const isNarrower = named && (named.mode === stated.mode || stated.mode === 'DATA' || isOurs(named.mode));
  if (isNarrower && (named.submode || named.mode !== stated.mode)) return named;
  return stated.submode || isNarrower ? stated : { mode: stated.mode, submode };
}

const NOT_DATA = ['CW', 'SSB', 'AM', 'FM', 'DIGITALVOICE'];

/** Some programs name only a family: MFSK without its submode, or LoTW's DATA. @param {LoggedMode} family @param {LoggedMode} member */
function includes(family, { mode, submode }) {
  if (family.submode !== null) return family.mode === mode && family.submode === submode;
  if (family.mode === 'DATA') return !NOT_DATA.includes(mode);
  return family.mode === mode || (family.mode === 'MFSK' && isOurs(mode));
}

/** Whether two programs may have meant the same mode. @param {LoggedMode} a @param {LoggedMode} b */
export const modesAgree = (a, b) => includes(a, b) || includes(b, a);

const DB_MODES = [...MODE_NAMES, 'JT4', 'JT9', 'JT65', 'MSK144', 'QRA64', 'FST4', 'JS8', 'Q65'];

/** Whether reports are in decibels, and not RST. @param {LoggedMode} logged */
export const reportsInDb = ({ mode, submode }) => DB_MODES.includes(mode) || DB_MODES.includes(submode ?? '');
