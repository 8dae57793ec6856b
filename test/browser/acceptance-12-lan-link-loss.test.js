import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MODES } from '../../core/modes.js';
import { breakDuringTx, openStation, waitForDial, waitForTxBar } from '../support/contact.js';
import { press, waitForState } from '../support/station.js';
import { waitFor } from '../support/waitFor.js';

const cutAndMeasure = (t, station) => breakDuringTx(t, station, () => (station.proxy.blackHole = true));

test('acceptance 12: cutting the LAN during TX drops PTT within 1 s, and reconnecting starts', async t => {
  const station = await openStation(t, { mode: 'FT4', deaf: true });
  const { page, ptt, proxy, screenshot } = station;
  await press(page, 'CQ');
  await cutAndMeasure(t, station);
  await page.getByText(/Trying again in \d+ s/).waitFor();
  await page.getByText('TX is off: the link was lost.').waitFor();
  await screenshot('link-lost');

  const keyings = ptt.keyings();
  proxy.blackHole = false;
  await waitForState(page, 'Not live');
  await waitForDial(page);
  await sleep(2 * MODES.FT4.slotMs);
  assert.equal(ptt.keyings(), keyings, 'TX stays off until the operator enables it');
  await press(page, 'Enable TX');
  await waitFor(() => ptt.keyings() > keyings);
});

test('with PTT through a plain rigctld, the time-out timer is confirmed first and the app unkeys when the audio link fails', async t => {
  const station = await openStation(t, { mode: 'FT4', deaf: true, ownCat: true });
  await press(station.page, 'CQ');
  await station.page.getByText("Is the radio's time-out timer set?").waitFor();
  await station.screenshot('timeout-timer');
  await press(station.page, 'It is set');
  assert.equal(station.ptt.keyings(), 0);
  await press(station.page, 'CQ');
  await cutAndMeasure(t, station);
});

test('an app that is killed while calling CQ frees the radio, and can call again at once', async t => {
  const station = await openStation(t, { deaf: true });
  const { page, ptt } = station;
  await press(page, 'CQ');
  await waitForTxBar(page, 'TX');
  await station.restart();
  await press(page, 'Receive');
  await waitForDial(page);
  assert.equal(await station.rig.isKeyed(), false);
  const keyings = ptt.keyings();
  await press(page, 'CQ');
  await waitFor(() => ptt.keyings() > keyings);
  await waitForTxBar(page, 'TX');
});
