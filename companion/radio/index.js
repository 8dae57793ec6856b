import { radioById } from '../../core/cat/radios.js';
import { CatError } from '../../core/cat/rig.js';
import { connectPttLine, connectRigctld, connectSerial } from './connect.js';
import { keepConnected } from './keepConnected.js';
import { isSamePort } from './ports.js';
import { openSerialLine } from './serialLine.js';

/** @import { Rig } from '../../core/cat/rig.js' */
/** @import { Connect } from './keepConnected.js' */

/**
 * @typedef {object} SerialCat
 * @property {string} path
 * @property {string} radioId Of a row in `RADIOS` (core/cat/radios.js).
 * @property {number} [baud] The table's by default.
 * @property {number} [civAddress] The table's by default.
 * @property {boolean} [rtsHigh] For a radio that stays silent while RTS is low.
 *
 * @typedef {{path: string, line: 'rts' | 'dtr'}} PttLine `path` may be the CAT port.
 *
 * At most one of `serial` and `rigctld`. Without `pttLine` the radio is keyed over CAT.
 * @typedef {{serial?: SerialCat, rigctld?: {host: string, port: number}, pttLine?: PttLine}} RadioConfig
 *
 * @typedef {{connected: boolean, problem: string | null}} RadioStatus
 */

/** @param {RadioConfig} config @returns {PttLine['line'] | undefined} */
export const pttLineOnCatPort = ({ serial, pttLine }) =>
  serial && pttLine && isSamePort(serial.path, pttLine.path) ? pttLine.line : undefined;

/** @param {RadioConfig} config @returns {string | null} Why it cannot work, as a sentence for the operator. */
export function findConfigProblem({ serial, rigctld, pttLine }) {
  if (serial && rigctld) return 'Choose either a serial radio or rigctld, not both.';
  if (!serial) return rigctld || pttLine ? null : 'Choose a serial radio, rigctld or a PTT line.';
  const radio = radioById(serial.radioId);
  if (!radio) return `"${serial.radioId}" is not a known radio.`;
  if (radio.needsPttLine && !pttLine) return `The ${radio.name} cannot be keyed over CAT: choose RTS or DTR.`;
  const lineOnCatPort = pttLineOnCatPort({ serial, pttLine });
  if (lineOnCatPort === 'rts' && serial.rtsHigh) return 'RTS cannot both stay high and key the radio.';
  if (lineOnCatPort === 'dtr' && radio.needsDtrHigh) return `DTR resets the ${radio.name}, so it cannot key it.`;
  return null;
}

/**
 * The station's radio. It connects in the background, unkeys after every connect and before closing, and keeps
 * trying when a cable is pulled or rigctld stops. Meanwhile commands fail with the `CatError` code `disconnected`;
 * none is kept for later.
 * @param {RadioConfig} config
 * @param {{onStatus?: (status: RadioStatus) => void, openLine?: typeof openSerialLine}} [options]
 * @returns {Rig & {ready: Promise<RadioStatus>}} `ready` gives the outcome of the first attempt.
 */
export function openRadio(config, { onStatus = () => {}, openLine = openSerialLine } = {}) {
  const problem = findConfigProblem(config);
  if (problem) throw new Error(problem);

  const { serial, rigctld, pttLine } = config;
  const sharedLine = pttLineOnCatPort(config);
  /** Each port is kept by itself: opening one anew because another is missing would pulse its lines. @type {Connect[]} */
  const ways = [];
  if (pttLine && !sharedLine) ways.push(onGone => connectPttLine(pttLine, { onGone, openLine }));
  if (serial) ways.push(onGone => connectSerial(serial, sharedLine, { onGone, openLine }));
  if (rigctld) ways.push(onGone => connectRigctld(rigctld, { onGone }));

  const parts = ways.map(connect => keepConnected(connect, onChange));
  const keyer = parts[0];
  const cat = parts[parts.length - 1];

  /** @returns {RadioStatus} */
  const statusNow = () => ({
    connected: parts.every(part => part.status().connected),
    problem: parts.map(part => part.status().problem).find(Boolean) ?? null,
  });

  function onChange() {
    if (keyer !== cat && !cat.isOpen()) keyer.use(rig => rig.setPtt(false)).catch(() => {});
    onStatus(statusNow());
  }

  return {
    ready: Promise.all(parts.map(part => part.ready)).then(statusNow),
    readDialHz: () => cat.use(rig => rig.readDialHz()),
    setDialHz: dialHz => cat.use(rig => rig.setDialHz(dialHz)),
    readMode: () => cat.use(rig => rig.readMode()),
    setMode: mode => cat.use(rig => rig.setMode(mode)),
    readSplit: () => cat.use(rig => rig.readSplit()),
    readSwr: () => cat.use(rig => rig.readSwr()),
    readPtt: () => keyer.use(rig => rig.readPtt()),
    async setPtt(keyed) {
      if (keyed && !cat.isOpen()) throw new CatError('disconnected');
      await keyer.use(rig => rig.setPtt(keyed));
    },
    close: async () => void (await Promise.all(parts.map(part => part.close()))),
  };
}
