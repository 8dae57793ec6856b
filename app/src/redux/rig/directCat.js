import { radioById } from 'hamdigi-core/cat/radios.js';
import { CAT_TIMEOUT_MS, CatError, isCatError } from 'hamdigi-core/cat/rig.js';
import { createRigctldRig } from 'hamdigi-core/cat/rigctldClient.js';
import { createSerialRig } from 'hamdigi-core/cat/serialRig.js';
import { backoffMs } from 'hamdigi-core/link/backoff.js';
import { call, getContext, put, race, select } from 'redux-saga/effects';
import { selectSettings } from '../settings/selectors';
import { selectIsStuck } from '../ptt/selectors';
import { poll } from './polling';
import { selectRig } from './selectors';
import { catLost } from './slice';

/** @typedef {import('redux-saga').SagaIterator} Saga */
/** @typedef {import('../services/types').Services} Services */
/** @typedef {import('../services/types').StreamHandlers} StreamHandlers */
/** @typedef {import('../settings/slice').Settings} Settings */

/**
 * A way from the phone to the radio that does not go through the audio link.
 * @typedef {object} DirectPath
 * @property {(handlers: StreamHandlers) => import('hamdigi-core/cat/rig.js').StreamRig} open
 * @property {number | null} openTimeoutMs
 * @property {(code: string) => string} problemOfStream Names the problem for the code with which the stream ended.
 */

/** Trying again cannot mend these, and would only ask for the permission once more. */
const FINAL_PROBLEMS = ['usbDenied', 'usbUnsupported', 'wrongRadio'];
/** @type {Record<string, string>} */
const USB_PROBLEMS = { permissionDenied: 'usbDenied', unsupported: 'usbUnsupported' };

/** @param {Services} services @param {Settings} settings @returns {DirectPath} */
const networkPath = ({ tcp, time }, { catHost, catPort }) => ({
  open: handlers =>
    createRigctldRig(tcp.open({ host: catHost, port: catPort, lastWords: 'T 0\n', ...handlers }), time.after),
  openTimeoutMs: CAT_TIMEOUT_MS,
  problemOfStream: () => 'unreachable',
});

/** @param {Services} services @param {Settings} settings @returns {DirectPath | null} */
function usbPath({ usbSerial, time }, { usbDeviceId, usbRadioId, usbBaud, usbCivAddress }) {
  const radio = radioById(usbRadioId);
  // The phone sets DTR only on opening, so a radio must key on command.
  if (!usbSerial.supported || !radio || radio.needsPttLine) return null;
  const { stopBits, needsDtrHigh: dtr } = radio;
  const line = { deviceId: usbDeviceId ?? '', baudRate: usbBaud ?? radio.baud, stopBits, dtr };
  return {
    open: handlers =>
      createSerialRig({ radio, civAddress: usbCivAddress }, usbSerial.open({ ...line, ...handlers }), time.after),
    // Opening waits for the operator to answer the permission prompt.
    openTimeoutMs: null,
    problemOfStream: code => USB_PROBLEMS[code] ?? 'usbUnplugged',
  };
}

/** The name under `rig.error` for a failed command. Anything but a `CatError` is a bug. @param {unknown} error */
export function problemOfCatError(error) {
  if (!(error instanceof CatError)) throw error;
  return isCatError(error, 'wrongRadio', 'badReply') ? error.code : 'noAnswer';
}

/** @param {import('hamdigi-core/cat/rig.js').Rig} rig @returns {Saga} */
function* unkeyAndPoll(rig) {
  // Nothing else on this path lets go of a PTT that a lost connection or a killed app left on.
  try {
    yield call(rig.setPtt, false);
  } catch (error) {
    if (!isCatError(error, 'refused', 'unsupported', 'denied')) throw error;
  }
  yield call(poll, rig);
}

/** Runs one connection, and gives the problem that ended it. @param {DirectPath} path @returns {Saga} */
function* connectOnce({ open, openTimeoutMs, problemOfStream }) {
  const { time } = yield getContext('services');
  /** @type {(value: true) => void} */
  let onOpen = () => {};
  /** @type {(problem: string) => void} */
  let onEnd = () => {};
  const opening = new Promise(resolve => (onOpen = resolve));
  const ending = new Promise(resolve => (onEnd = resolve));
  const [opened, ended] = [call(() => opening), call(() => ending)];
  const rig = open({
    onOpen: () => onOpen(true),
    onData: bytes => rig.receive(bytes),
    onClose(error) {
      onEnd(problemOfStream(error?.code ?? 'closed'));
      rig.disconnected();
    },
  });
  try {
    const start = yield race({ opened, ended, ...(openTimeoutMs && { late: call(time.sleep, openTimeoutMs) }) });
    if (!start.opened) return start.ended ?? problemOfStream('timeout');
    return (yield race({ ended, failed: call(unkeyAndPoll, rig) })).ended;
  } catch (error) {
    return problemOfCatError(error);
  } finally {
    rig.close();
  }
}

/** Network CAT or USB-OTG, reconnecting until cancelled. @param {'network' | 'usb'} kind @returns {Saga} */
export function* runDirectCat(kind) {
  /** @type {Services} */
  const services = yield getContext('services');
  const path = (kind === 'network' ? networkPath : usbPath)(services, yield select(selectSettings));
  if (!path) return yield put(catLost('usbUnsupported'));
  for (let attempt = 0; ; attempt++) {
    const problem = yield call(connectOnce, path);
    // A radio that may be on the air cannot wait for the longer pauses.
    if ((yield select(selectRig)).cat === 'connected' || (yield select(selectIsStuck))) attempt = 0;
    yield put(catLost(problem));
    if (FINAL_PROBLEMS.includes(problem)) return;
    yield call(services.time.sleep, backoffMs(attempt));
  }
}
