import { stampOf } from 'hamdigi-core/bands/placeHistory.js';
import { createRigctldSession } from 'hamdigi-core/cat/rigctldServer.js';
import { createSimulatedRig } from 'hamdigi-core/link/simulatedRig.js';
import { createStation } from 'hamdigi-core/link/station.js';
import { createCallTable, encodeMessage, unpackMessage } from 'hamdigi-core/messages/index.js';
import { MODES, slotStartOf } from 'hamdigi-core/modes.js';
import { payloadToTones } from 'hamdigi-core/protocol/tones.js';
import { bytesToLatin1, encodeUtf8 } from 'hamdigi-core/utf8.js';
import { appraise } from '../src/redux/activity/appraise';
import { receivePressed } from '../src/redux/connection/slice';
import { selectTxNotice } from '../src/redux/contact/notice';
import { selectIsArmed } from '../src/redux/contact/selectors';
import { cqPressed, decodeTapped } from '../src/redux/contact/slice';
import { decodesHeard } from '../src/redux/decodes/slice';
import { selectTransmission } from '../src/redux/ptt/selectors';
import { selectMode } from '../src/redux/modem/selectors';
import { dialStated } from '../src/redux/rig/slice';
import { createStore } from '../src/redux/store';
import { createFakeServices } from './fakeServices';

/** The start of an even slot in every mode. */
export const T0 = Date.UTC(2027, 0, 5, 12, 0, 0);
const STATION = { host: '192.0.2.20', port: 40000 };
const CAT = { host: STATION.host, port: 4532 };
const APP_PORT = 5555;
const AUDIO_MS = 250;

export const wait = ms => jest.advanceTimersByTimeAsync(ms);
export const until = sinceT0Ms => wait(T0 + sinceT0Ms - Date.now());

const running = [];
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  running.splice(0).forEach(stop => stop());
  jest.clearAllTimers();
});

/** A radio that remembers each change of its PTT, and whose answers a test can set. */
function createRadio() {
  const simulated = createSimulatedRig();
  const radio = {
    ...simulated,
    keyed: false,
    keyings: 0,
    swr: null,
    split: false,
    refusesToKey: false,
    /** So many commands to unkey are acknowledged and not carried out. */
    missedUnkeys: 0,
    readSwr: async () => radio.swr,
    readSplit: async () => radio.split,
    async setPtt(keyed) {
      if (keyed && radio.refusesToKey) throw new Error('no PTT');
      if (!keyed && radio.missedUnkeys > 0) return void radio.missedUnkeys--;
      if (keyed && !radio.keyed) radio.keyings++;
      radio.keyed = keyed;
      await simulated.setPtt(keyed);
    },
  };
  return radio;
}

/** A rigctld for `radio` that can be cut off, as by a pulled network cable. */
function serveCat(tcp, radio) {
  const cat = { isCut: false, lines: [] };
  tcp.listen(CAT, peer => {
    const session = createRigctldSession({
      rig: radio,
      write: text => peer.write(encodeUtf8(text)),
      hangUp: peer.close,
    });
    peer.onData = bytes => {
      if (cat.isCut) return;
      cat.lines.push(bytesToLatin1(bytes).trim());
      session.receive(bytesToLatin1(bytes));
    };
  });
  return cat;
}

/**
 * The real store, receiving from the real station code over a fake network, on jest's clock, 3 s before `T0`.
 * The engine is deaf: a test says what was decoded. `ptt` is 'lease' (the station has the radio), 'cat' (the app
 * reaches it by rigctld) or 'vox' (nobody does).
 */
export async function goOnAir({
  ptt = 'lease',
  settings = {},
  live = true,
  grid,
  role = 'full',
  wholeAudio = false,
  statedDialHz = ptt === 'vox' ? 14_074_000 : null,
  services: overrides,
} = {}) {
  jest.setSystemTime(T0 - 5000);
  const services = createFakeServices(overrides);
  const radio = createRadio();
  const played = [];
  const spoken = [];
  const output = {
    isReady: () => true,
    playTones: signal => played.push({ ...signal, handedMs: Date.now() }),
    playCarrier: tone => played.push(tone),
    playVoice: ({ samples }) => spoken.push(...samples),
    stop() {},
  };
  const soundCard = { isPlugged: true };
  const network = { isCut: false };
  const socket = services.udp.listen(STATION, bytes => network.isCut || port.receive('app', bytes));
  let station, port;
  /** In place of the one that is running, and too quickly for the link to time out. */
  function startStation({ hasRadio = ptt === 'lease', isLive = live } = {}) {
    station = createStation({ now: Date.now, rig: hasRadio ? radio : null, output, info: { live: isLive, grid } });
    port = station.attach({ send: (_id, bytes) => network.isCut || socket.send(bytes, APP_PORT) });
    port.join({ id: 'app', role, call: '' });
  }
  startStation();
  const samples = new Int16Array(12 * AUDIO_MS).fill(100);
  const firstPushMs = Date.now() + AUDIO_MS;
  setInterval(() => station.tick(), 25);
  setInterval(() => {
    if (soundCard.isPlugged)
      station.pushAudio({
        streamId: 1,
        firstSample: 12 * (Date.now() - firstPushMs),
        rateHz: 12000,
        samples: wholeAudio ? samples : samples.subarray(0, 120),
        captureMs: Date.now() - AUDIO_MS,
      });
  }, AUDIO_MS);

  const cat = serveCat(services.tcp, radio);
  const catSettings = ptt === 'cat' && { catKind: 'network', catHost: CAT.host, timeoutTimerConfirmed: true };
  const values = { firstStartDone: true, callsign: 'G9ZZA', locator: 'IO91', ...catSettings, ...settings };
  services.storage.data.set('settings', JSON.stringify({ version: 1, values }));
  const {
    store,
    live: { utcNow },
    stop,
  } = createStore(services);
  running.push(stop);
  await wait(0);
  if (statedDialHz) store.dispatch(dialStated(statedDialHz));
  store.dispatch(receivePressed());
  await until(-3000);

  const mode = () => selectMode(store.getState());
  const callTable = createCallTable();
  /** A decode of the slot that is running, unless `slotStartMs` says otherwise, stamped as the receiver would. */
  const decode = (text, { mode: heardIn = mode(), slotStartMs = slotStartOf(heardIn, Date.now()), ...figures } = {}) =>
    appraise(store.getState(), {
      ...unpackMessage(encodeMessage(text).payload, callTable),
      id: `${Date.now()} ${text}`,
      mode: heardIn,
      slotStartMs,
      ...{ snrDb: -10, dtSec: 0.1, offsetHz: 600 },
      ...stampOf(store.getState().place, heardIn, slotStartMs - utcNow() + services.time.monotonicMs()),
      ...figures,
    });

  return {
    ...{ services, radio, station, startStation, network, soundCard, cat, played, spoken, decode },
    dispatch: store.dispatch,
    state: store.getState,
    select: selector => selector(store.getState()),
    hear: (text, figures) => store.dispatch(decodesHeard({ decodes: [decode(text, figures)] })),
    tap: (text, figures) => store.dispatch(decodeTapped(decode(text, figures))),
    /** Runs to 0.1 s after the end of the signals of a slot, counted from `T0`, when its decodes would come. */
    untilDecodesOf: slot => until(slot * MODES[mode()].slotMs + MODES[mode()].txStartMs + MODES[mode()].signalMs + 100),
    /** Whether the station was given exactly these messages to play. */
    expectSent: texts =>
      expect(played.map(({ tones }) => tones.join(''))).toEqual(
        texts.map(text => payloadToTones(encodeMessage(text).payload, mode()).join('')),
      ),
    isArmed: () => selectIsArmed(store.getState()),
    phase: () => selectTransmission(store.getState())?.phase ?? null,
    notice: () => selectTxNotice(store.getState())?.code ?? null,
    attempt: () => store.getState().contact.sequencer.attempt,
    log: () => Object.values(store.getState().log.chunks).flat(),
  };
}

/** Stops 4 s into a CQ. */
export async function onAir(options) {
  const app = await goOnAir(options);
  app.dispatch(cqPressed());
  await until(4000);
  expect(app.phase()).toBe('onAir');
  return app;
}

export const isOff = app => !app.radio.keyed && !app.isArmed() && app.phase() === null;
