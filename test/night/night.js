import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import FakeTimers from '@sinonjs/fake-timers';
import { encodeMessage } from '../../core/messages/index.js';
import { MODES } from '../../core/modes.js';
import { payloadToTones } from '../../core/protocol/tones.js';
import { createRandom } from '../../core/simulation/random.js';
import { bundleApp } from '../support/bundleApp.js';
import { createAudit } from './audit.js';
import { createBand } from './band.js';
import { engineOpener } from './engine.js';
import { createPath } from './network.js';
import { createNightOperator } from './operator.js';
import { createPhone } from './phone.js';
import { openRelay } from './relay.js';
import { createShack } from './shack.js';
import { createSoundCard } from './soundCard.js';
import { listTroubles, sleep } from './troubles.js';

/** The night runs through midnight UTC. */
const DUSK_MS = Date.UTC(2027, 0, 5, 18);
const MY_CALL = 'G9ZZA';
/** Promises settle between one step of the clock and the next. */
const STEP_MS = 10;
/** The longest pause between attempts, for the companion and then for the app, and the time for a slot to be decoded. */
const RECOVERY_MS = 100_000;
const LONGEST_TROUBLE_MS = 300_000;
const WHOLE_SHARE = 0.75;
/** Each lasts as long as the others. */
const WATCHES = ['FT8 lan', 'FT4 relay', 'FT2 lan', 'FT8 relay', 'FT4 lan', 'FT2 relay'].map(text => text.split(' '));

const APP_MODULES = [
  'test/fakeServices.js',
  ...[
    'store services/time services/serviceError settings/slice modem/slice relay/slice log/selectors contact/selectors',
    'connection/slice connection/selectors decodes/selectors contact/slice contact/notice ptt/slice ptt/selectors',
    'activity/selectors modem/selectors rig/slice rig/selectors',
  ].flatMap(line => line.split(' ').map(name => `src/redux/${name}.js`)),
];

async function loadApp() {
  const folder = await mkdtemp(join(tmpdir(), 'hamdigi-night-'));
  try {
    return await import(pathToFileURL(await bundleApp(folder, APP_MODULES)).href);
  } finally {
    await rm(folder, { recursive: true });
  }
}

function buildWorld({ app, relay, random, audit, trace }) {
  const wifi = createPath(random, { delayMs: 2, jitterMs: 10, loss: 0.005, repeats: 0.001 });
  const mobile = createPath(random, { delayMs: 30, jitterMs: 30, loss: 0.002 });
  const uplink = createPath(random, { delayMs: 10, jitterMs: 5 });
  const soundCard = createSoundCard(random);
  const band = createBand({ random, onVisitorLogged: audit.visitorLogged });
  const phone = createPhone({ app, wifi, mobile, relay, onLanPacket: bytes => shack.receiveOnLan(bytes) });
  const shack = createShack({ random, soundCard, relay, uplink, sendOnLan: phone.sendToIt, onKeying });
  band.listenAt(shack.dialHz);
  const world = { random, relay, wifi, mobile, uplink, soundCard, band, phone, shack, found: 0, wantedMs: 0 };
  /** The texts that the app has shown as its transmission, latest first. */
  let shown = [];

  function onKeying(keying) {
    audit.keyed({ ...keying, wantedMs: world.wantedMs }, app.selectMode(store.getState()));
    if (!keying.signal) return;
    const { mode, tones, offsetHz, startMs, stoppedMs = Infinity } = keying.signal;
    const message = shown
      .map(encodeMessage)
      .find(({ payload }) => String(payloadToTones(payload, mode)) === String(tones));
    if (!message) return audit.fault('The radio sent a message that the app did not show');
    const { signalMs } = MODES[mode];
    const sentMs = Math.min(stoppedMs, keying.toMs, startMs + signalMs) - Math.max(startMs, keying.fromMs);
    const isWhole = sentMs >= WHOLE_SHARE * signalMs;
    trace(`sent ${message.text}, for ${Math.round(sentMs)} ms`);
    audit.transmitted(message, isWhole);
    if (keying.dialHz !== band.homeOf(message.parts[0].to, keying.dialHz))
      audit.fault(`${message.text} went out on ${keying.dialHz}`);
    if (isWhole) band.hearUs({ message, offsetHz, startMs, dialHz: keying.dialHz });
  }

  function onFound(signal) {
    if (signal.wasFound) return;
    if (signal.message.text.includes(MY_CALL)) trace(`found ${signal.message.text}`);
    world.found++;
    signal.wasFound = true;
    audit.decoded(signal.message);
  }

  const { services } = phone;
  services.openEngine = engineOpener({ band, soundCard, after: services.time.after, onFound });
  const values = { firstStartDone: true, callsign: MY_CALL, locator: 'IO91', pskReportEnabled: true };
  Object.assign(values, { relayUrl: relay.config.origin, relayUser: MY_CALL });
  services.storage.data.set('settings', JSON.stringify({ version: 1, values }));
  const { store, live } = app.createStore(services);
  function noteIntent() {
    const { text, phase } = app.selectTransmission(store.getState()) ?? {};
    if (text && text !== shown[0]) shown = [text, ...shown.slice(0, 4)];
    if (phase && phase !== 'unkeying' && !phone.isFrozen()) world.wantedMs = Date.now();
  }
  store.subscribe(noteIntent);
  setInterval(noteIntent, 5 * STEP_MS);
  return Object.assign(world, { store, live });
}

/**
 * Plays a night on a virtual clock, and returns its figures. `faults` lists whatever must not happen.
 * A trouble begins about every `troubleEveryMs`, and `onWatchEnd` is called as each of the `watches` ends.
 */
export async function playNight({ seed, watches, watchMs, troubleEveryMs, onWatchEnd = () => {}, trace = () => {} }) {
  const app = await loadApp();
  const random = createRandom(seed);
  const audit = createAudit(MY_CALL);
  const originals = { random: Math.random, error: console.error };
  const toFake = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance'];
  const clock = FakeTimers.install({ now: DUSK_MS, toFake });
  const relay = await openRelay();
  Math.random = () => random.between(0, 1);
  console.error = error => audit.fault(`A saga failed: ${error?.stack ?? error}`);

  async function pass(ms) {
    for (const untilMs = Date.now() + ms; Date.now() < untilMs; await nextTurn()) clock.tick(STEP_MS);
  }

  try {
    const world = buildWorld({ app, relay, random, audit, trace });
    const { store, live, band, phone, shack, wifi } = world;
    const operator = createNightOperator({ app, store, live, random, trace, shack });
    const troubles = Object.entries(listTroubles(world));
    const troubleCounts = Object.fromEntries(troubles.map(([name]) => [name, 0]));
    let [underWay, calmSinceMs, longestRecoveryMs, turn] = [0, Date.now(), 0, 0];

    async function makeTrouble() {
      // Every kind comes once before any comes again.
      const [name, happen] = turn < troubles.length ? troubles[turn++] : random.pick(troubles);
      troubleCounts[name]++;
      underWay++;
      await sleep(random.between(0, 1000));
      trace(`${name} begins`);
      await Promise.resolve()
        .then(happen)
        .catch(error => audit.fault(`${name}: ${error.stack}`));
      trace(`${name} ends`);
      underWay--;
    }

    /** Once nothing is wrong, fresh decodes must lead the list again with no help from the operator. */
    function checkRecovery() {
      const [top] = app.selectSlots(store.getState());
      const isListing = top && Math.abs(top.startMs - Date.now()) < 3 * MODES[top.mode].slotMs;
      if (underWay > 0 || (isListing && app.selectIsReceiving(store.getState()))) calmSinceMs = Date.now();
      longestRecoveryMs = Math.max(longestRecoveryMs, Date.now() - calmSinceMs);
    }

    relay.start();
    shack.start();
    await pass(1000);
    store.dispatch(app.passwordTyped('any'));
    for (let watch = 0; watch < watches; watch++) {
      const [mode, connectionType] = WATCHES[watch % WATCHES.length];
      while (phone.isFrozen()) await pass(1000);
      band.setMode(mode);
      operator.move({ mode, connectionType });
      for (let atMs = 0; atMs < watchMs; atMs += 1000) {
        await pass(1000);
        // A contact is lost or doubled at its end, so that is when trouble is likeliest.
        const isClosing = ['rReport', 'rr73'].includes(app.selectDue(store.getState())?.step);
        if (random.chance((isClosing ? 4000 : 1000) / troubleEveryMs)) makeTrouble();
        if (!phone.isFrozen() && random.chance(0.3)) operator.look();
        checkRecovery();
      }
      onWatchEnd({ mode, connectionType });
    }
    for (const untilMs = Date.now() + LONGEST_TROUBLE_MS; underWay > 0 && Date.now() < untilMs;) await pass(1000);
    if (underWay > 0) audit.fault('A trouble never ended');
    store.dispatch(app.stopPressed());
    await pass(5000);

    if (shack.isKeyed()) audit.fault('PTT is on after Stop');
    if (longestRecoveryMs > RECOVERY_MS) audit.fault(`Decodes took ${longestRecoveryMs} ms to come back`);
    const decoding = { signals: band.counts.sent, found: world.found, longestRecoveryMs };
    return {
      troubles: troubleCounts,
      datagrams: wifi.counts,
      decoding,
      ...audit.conclude(phone.services.storage.data),
    };
  } finally {
    clock.uninstall();
    Math.random = originals.random;
    console.error = originals.error;
    relay.close();
  }
}
