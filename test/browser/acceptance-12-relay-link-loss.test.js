import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MODES } from '../../core/modes.js';
import { waitForDial, waitForTxBar } from '../support/contact.js';
import { startClubRelay, startCuttablePath } from '../support/relay.js';
import { openRelayApp, receive, shown, startRelayStation } from '../support/relayApp.js';
import { press, waitForState } from '../support/station.js';
import { waitFor } from '../support/waitFor.js';

const { slotMs } = MODES.FT4;

/** Calls CQ, and breaks something so early in a transmission that it cannot end by itself within the second. */
async function breakDuringTx(t, { page, ptt }, breakIt) {
  await press(page, 'CQ');
  await waitForTxBar(page, 'TX');
  await waitFor(() => ptt.changes.at(-1)?.keyed && Date.now() % slotMs < 2000, { timeoutMs: 60_000 });
  const brokenMs = performance.now();
  breakIt();
  await waitFor(() => !ptt.changes.at(-1).keyed);
  const dropMs = Math.round(ptt.changes.at(-1).atMs - brokenMs);
  t.diagnostic(`PTT dropped after ${dropMs} ms`);
  assert.ok(dropMs <= 1000, `PTT dropped after ${dropMs} ms`);
  await shown(page, /Trying again in \d+ s/);
}

test('acceptance 12: cutting the network to the relay during TX drops PTT within 1 s, and reconnecting starts', async t => {
  const relay = await startClubRelay(t);
  const { ptt } = await startRelayStation(t, relay.origin, ['--deaf']);
  const path = await startCuttablePath(t, relay.port);
  const { page } = await openRelayApp(t, { origin: path.origin, user: 'K2FUL', settings: { mode: 'FT4' } });
  await receive(page);
  await breakDuringTx(t, { page, ptt }, () => (path.isCut = true));
  await shown(page, 'TX is off: the link was lost.');
  await waitForState(page, 'Reconnecting');

  const keyings = ptt.keyings();
  path.isCut = false;
  await waitForState(page, 'Not live', 60_000);
  await waitForDial(page);
  await sleep(2 * slotMs);
  assert.equal(ptt.keyings(), keyings, 'TX stays off until the operator enables it');
  await press(page, 'Enable TX');
  await waitFor(() => ptt.keyings() > keyings);
});

test('killing the relay during TX drops PTT within 1 s, and both ends come back by themselves', async t => {
  const relay = await startClubRelay(t);
  const { ptt, companion } = await startRelayStation(t, relay.origin, ['--deaf']);
  const { page } = await openRelayApp(t, { origin: relay.origin, user: 'K2FUL', settings: { mode: 'FT4' } });
  await receive(page);
  await breakDuringTx(t, { page, ptt }, () => relay.stop('SIGKILL'));
  await relay.startAgain();
  await companion.online(2);
  await waitForState(page, 'Not live', 60_000);
  await waitForDial(page);
});
