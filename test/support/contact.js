import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { serveLan } from '../../companion/lan.js';
import { MODES } from '../../core/modes.js';
import { createStation } from '../../core/link/station.js';
import { openApp } from './browser.js';
import { startCompanion } from './companion.js';
import { startShiftedNtp } from './ntp.js';
import { assertUnkeyedWithin, startDummyRig } from './rigctld.js';
import { openTab, press, waitForState } from './station.js';
import { freeUdpPort, startUdpProxy } from './udp.js';
import { waitFor } from './waitFor.js';

/** Six transmissions of each of three messages would take longer; a clean FT8 contact takes 90 s. */
const CONTACT_TIMEOUT_MS = 240_000;

/** Polls the dummy rig, and keeps `{keyed}` for each change of its PTT. */
export function watchPtt(t, rig) {
  const changes = [];
  let isWatching = true;
  const watching = (async () => {
    while (isWatching) {
      const keyed = await rig.isKeyed();
      if (keyed !== (changes.at(-1)?.keyed ?? false)) changes.push({ keyed });
      await sleep(20);
    }
  })();
  t.after(async () => {
    isWatching = false;
    await watching;
    await rig.close();
  });
  return { changes, keyings: () => changes.filter(change => change.keyed).length };
}

/** Breaks something so early in an FT4 transmission that this cannot end by itself within the second. */
export async function breakDuringTx(t, { page, ptt, rig }, breakIt) {
  await waitForTxBar(page, 'TX');
  await waitFor(() => ptt.changes.at(-1)?.keyed && Date.now() % MODES.FT4.slotMs < 2000, { timeoutMs: 60_000 });
  await assertUnkeyedWithin(t, 1000, rig, breakIt);
}

/** A live station without a radio, on a silent band. A simulated one would not do: the app keys no radio for that. */
async function startSilentStation(t, port) {
  const now = () => performance.now();
  const output = { isReady: () => true, playTones() {}, playCarrier() {}, playVoice() {}, stop() {} };
  const station = createStation({ now, rig: null, output, info: { live: true } });
  const lan = await serveLan({ station, phone: { host: '127.0.0.1', port }, call: '', onStranger() {} });
  const [startMs, samples] = [now(), new Int16Array(480)];
  let doneMs = 0;
  const ticker = setInterval(() => {
    station.tick();
    for (; startMs + doneMs + 40 <= now(); doneMs += 40) {
      station.pushAudio({ streamId: 1, firstSample: 12 * doneMs, rateHz: 12000, samples, captureMs: startMs + doneMs });
    }
  }, 10);
  t.after(() => {
    clearInterval(ticker);
    return lan.close();
  });
}

/**
 * The app in Chromium, receiving through a UDP proxy from the real companion, which has a simulated band and Hamlib's
 * dummy rig. The clock is set by chrony. With `ownCat` the band is live and silent, and the app has the rig.
 * `network` is the proxy's conditions; other options go to `openApp`.
 */
export async function openStation(
  t,
  { mode = 'FT2', deaf, ownCat, network, clockOffsetMs, settings, ...options } = {},
) {
  const lanPort = await freeUdpPort();
  const [rig, ntp] = await Promise.all([startDummyRig(), startShiftedNtp({ offsetMs: clockOffsetMs })]);
  t.after(ntp.close);
  const proxy = await startUdpProxy(t, { appPort: lanPort, ...network });
  const args = ['--phone', proxy.address, '--simulate', '--rigctld', rig.address, ...(deaf ? ['--deaf'] : [])];
  // The rig must outlive the companion, which unkeys it on the way out.
  const started = ownCat ? startSilentStation(t, proxy.port) : startCompanion(t, args);
  const ptt = watchPtt(t, rig);
  await started;
  const cat = ownCat && { catKind: 'network', catHost: rig.host, catPort: rig.port };
  const app = await openApp(t, { ntp: ntp.port, settings: { lanPort, mode, ...cat, ...settings }, ...options });
  await press(app.page, 'Receive');
  await waitForState(app.page, ownCat ? 'Receiving' : 'Not live');
  await waitForDial(app.page);
  return { ...app, rig, ptt, proxy, ntp };
}

export const waitForDial = (page, mhz = '14.074') => page.getByTestId('dial').getByText(mhz).waitFor();

export const waitForTxBar = (page, text) =>
  page.getByTestId('tx-state').getByText(text, { exact: true }).waitFor({ timeout: 60_000 });

/** On Station: neither armed nor keyed. */
export const waitForTxOff = page => page.getByTestId('tx-state').waitFor({ state: 'detached', timeout: 60_000 });

/** A plain string would match in any case, and find "Done" in "Abandoned". */
export const waitForPanel = (page, word) =>
  page.getByTestId('contact-panel').getByText(new RegExp(word)).waitFor({ timeout: CONTACT_TIMEOUT_MS });

/** Taps the first CQ in the list, and gives the call that the contact panel then shows. */
export async function tapCq(page) {
  await tapRow(page, /^CQ \w+ \w\w\d\d,/);
  return (await page.getByTestId('contact-panel').innerText()).split(/\s/)[0];
}

/** Calls the first station whose row has this name. A row that has just moved takes no tap, so it may take several. */
export async function tapRow(page, name) {
  const tap = async () => {
    await page.getByTestId('decode').and(page.getByRole('button', { name })).first().click({ timeout: 60_000 });
    await page.waitForTimeout(100);
    return page.getByTestId('contact-panel').isVisible();
  };
  await waitFor(tap, { timeoutMs: 90_000, what: 'a tap to be taken' });
}

/** From now on, collects each text that the element with this test id shows. */
export async function recordTexts(page, testId) {
  const texts = await page.evaluateHandle(id => {
    const seen = [];
    new MutationObserver(() => {
      const text = document.querySelector(`[data-testid="${id}"]`)?.innerText.replace(/\s+/g, ' ');
      if (text && text !== seen.at(-1)) seen.push(text);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return seen;
  }, testId);
  return () => texts.jsonValue();
}

/** Checks that the log has one record, of the contact in the panel and with its reports. */
export async function assertLogged(page, call) {
  const [, sent, received] = /Sent ([+-]\d\d) Rcvd ([+-]\d\d)/.exec(
    await page.getByTestId('contact-panel').innerText(),
  );
  await openTab(page, 'Log');
  const rows = page.getByTestId('qso-row');
  await waitFor(() => rows.count(), { what: 'a record in the log' });
  const [row, ...others] = await rows.allInnerTexts();
  assert.deepEqual(others, []);
  for (const fact of [call, sent, received, '20m']) assert.ok(row.includes(fact), `"${row}" lacks ${fact}`);
}

/** A contact on the simulated band is logged only when the operator says so. */
export async function saveDemoContact(page) {
  await page.getByText('Save this demo contact?').waitFor({ timeout: CONTACT_TIMEOUT_MS });
  await press(page, 'Save to log');
}
