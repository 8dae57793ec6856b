import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { createVisitor, openOperator, PASSWORD } from '../../relay/fixtures/relay.js';
import { launchChromium, openApp, PORTRAIT } from '../support/browser.js';
import { scratchFolder } from '../support/cli.js';
import { assertLogged, saveDemoContact, tapCq, waitForDial } from '../support/contact.js';
import { startClubRelay, startRelayProcess } from '../support/relay.js';
import { openRelayApp, receive, shown, startRelayStation } from '../support/relayApp.js';
import { openTab, press, waitForState } from '../support/station.js';
import { freeUdpPort } from '../support/udp.js';
import { waitFor } from '../support/waitFor.js';

async function register(browser, url, call) {
  const page = await browser.newPage({ viewport: PORTRAIT });
  await page.goto(url);
  await page.getByLabel('Callsign').fill(call);
  await page.getByLabel('Password').fill(PASSWORD);
  await press(page, 'Create account');
  return page;
}

async function assertFitsPhone(page, name) {
  assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), PORTRAIT.width);
  await page.screenshot({
    path: join(process.env.HAMDIGI_SCREENSHOTS ?? 'out/screenshots', `${name}.png`),
    fullPage: true,
  });
}

test('from registration through approval to a logged contact', async t => {
  const { origin } = await startRelayProcess(t, ['--data', scratchFolder(t)]);
  const browser = await launchChromium();
  t.after(() => browser.close());

  const owner = await register(browser, `${origin}/register`, 'k1own');
  await owner.getByLabel('Station name').fill('Hilltop club station');
  await press(owner, 'Add station');
  await shown(owner, `hamdigi companion --relay ${origin}`);
  const { ptt } = await startRelayStation(t, origin);

  const invitation = await owner.getByText('/register?station=').innerText();
  const guest = await register(browser, invitation, 'K1ABC');
  await shown(guest, 'Waiting for approval by K1OWN');
  await assertFitsPhone(guest, 'relay-page-home');
  const { page, screenshot } = await openRelayApp(t, { origin: invitation, user: 'K1ABC', settings: { mode: 'FT2' } });
  await press(page, 'Receive');
  await shown(page, 'Waiting for station owner approval');

  await owner.reload();
  await assertFitsPhone(owner, 'relay-page-request');
  await owner.getByRole('form', { name: 'Access of K1ABC' }).getByRole('button', { name: 'Full' }).click();
  await shown(owner, 'Access saved.');

  await openTab(page, 'Station');
  await waitForState(page, 'Not live');
  await waitForDial(page);
  const call = await tapCq(page);
  await saveDemoContact(page);
  await assertLogged(page, call);
  assert.ok(ptt.keyings() >= 2);

  await owner.getByRole('link', { name: 'Refresh' }).click();
  await shown(owner, /^Since 20/);
  assert.ok((await owner.getByRole('cell', { name: 'K1ABC' }).count()) >= 2);
  await assertFitsPhone(owner, 'relay-page-station');
  await press(owner, 'Revoke');
  await waitForState(page, 'Error');

  await openTab(page, 'Setup');
  await press(page, 'Refresh');
  await shown(page, 'This account has no station.');
  await page.getByRole('button', { name: "Open the relay's page" }).scrollIntoViewIfNeeded();
  await screenshot('relay-no-access');
  await guest.goto(invitation);
  await press(guest, 'Ask for access');
  await shown(guest, 'Waiting for approval by K1OWN');
});

test('the owner sees who has the rig, and takes it over', async t => {
  const { origin, hilltop } = await startClubRelay(t);
  const { rig } = await startRelayStation(t, origin);
  const { page, screenshot } = await openRelayApp(t, { origin, user: 'K1OWN' });
  await receive(page);
  const guest = await openOperator(t, { ...hilltop, token: hilltop.tokens.K2FUL });
  guest.client.tune({ offsetHz: 1500, gain: 0.1 });
  await waitFor(rig.isKeyed);
  await shown(page, 'K2FUL is using the radio.');
  await screenshot('relay-take-over');
  await press(page, 'Take over');
  assert.equal((await waitFor(() => guest.last('txFailed'))).code, 'takenOver');
  await waitFor(async () => !(await rig.isKeyed()));
});

test("the owner on the LAN is offered a relay guest's rig, and halts the guest's transmission", async t => {
  const { origin, hilltop } = await startClubRelay(t);
  const lanPort = await freeUdpPort();
  const { rig } = await startRelayStation(t, origin, ['--phone', `127.0.0.1:${lanPort}`, '--cat-port', 0]);
  const { page, screenshot } = await openApp(t, { settings: { lanPort } });
  await receive(page);
  const guest = await openOperator(t, { ...hilltop, token: hilltop.tokens.K2FUL });
  guest.client.tune({ offsetHz: 1500, gain: 0.1 });
  await waitFor(rig.isKeyed);
  await page.getByRole('button', { name: 'Take over' }).waitFor();
  await screenshot('lan-take-over');
  await press(page, 'Halt TX');
  assert.equal((await waitFor(() => guest.last('txFailed'))).code, 'takenOver');
  await waitFor(async () => !(await rig.isKeyed()));
});

test('an operator whom the owner makes listen-only comes back as a listener', async t => {
  const { origin, hilltop } = await startClubRelay(t);
  await startRelayStation(t, origin);
  const { page } = await openRelayApp(t, { origin, user: 'K2FUL' });
  await receive(page);
  const owner = await createVisitor(origin).signIn('K1OWN');
  await owner.post(`/stations/${hilltop.stationId}/guests/${hilltop.ids.K2FUL}`, { role: 'listen' });
  await waitFor(() => page.getByRole('button', { name: 'Enable TX' }).isDisabled());
  await waitForState(page, 'Not live');
});
