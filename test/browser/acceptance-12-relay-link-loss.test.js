import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MODES } from '../../core/modes.js';
import { breakDuringTx, waitForDial } from '../support/contact.js';
import { startClubRelay, startCuttablePath } from '../support/relay.js';
import { openRelayApp, receive, shown, startRelayStation } from '../support/relayApp.js';
import { press, waitForState } from '../support/station.js';
import { waitFor } from '../support/waitFor.js';

const { slotMs } = MODES.FT4;

async function callAndBreak(t, { page, ptt, rig }, breakIt) {
  await press(page, 'CQ');
  await breakDuringTx(t, { page, ptt, rig }, breakIt);
  await shown(page, /Trying again in \d+ s/);
}

test('acceptance 12: cutting the network to the relay during TX drops PTT within 1 s, and reconnecting starts', async t => {
  const relay = await startClubRelay(t);
  const { ptt, rig } = await startRelayStation(t, relay.origin, ['--deaf']);
  const path = await startCuttablePath(t, relay.port);
  const { page } = await openRelayApp(t, { origin: path.origin, user: 'K2FUL', settings: { mode: 'FT4' } });
  await receive(page);
  await callAndBreak(t, { page, ptt, rig }, () => (path.isCut = true));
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
  const { ptt, rig, companion } = await startRelayStation(t, relay.origin, ['--deaf']);
  const { page } = await openRelayApp(t, { origin: relay.origin, user: 'K2FUL', settings: { mode: 'FT4' } });
  await receive(page);
  await callAndBreak(t, { page, ptt, rig }, () => relay.stop('SIGKILL'));
  await relay.startAgain();
  await companion.online(2);
  await waitForState(page, 'Not live', 60_000);
  await waitForDial(page);
});
