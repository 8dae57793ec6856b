import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createAuthority, startClubRelay, startRelayProcess } from '../support/relay.js';
import { openRelayApp, receive, shown, startRelayStation } from '../support/relayApp.js';
import { openTab, press, waitForState } from '../support/station.js';
import { waitFor } from '../support/waitFor.js';

test('acceptance 6: Receive with an unapproved account shows the wait for approval, and the state is error', async t => {
  const { origin } = await startRelayProcess(t, ['--demo']);
  const { page, screenshot } = await openRelayApp(t, { origin, user: 'pending', password: 'demo' });
  await press(page, 'Receive');
  await shown(page, 'Waiting for station owner approval');
  await screenshot('relay-pending');
  await openTab(page, 'Station');
  await waitForState(page, 'Error');
  await shown(page, 'Waiting for station owner approval');
});

test('a wrong password is refused; without a keychain the right one leaves only a token, which Sign out revokes', async t => {
  const { origin } = await startRelayProcess(t, ['--demo']);
  const { page, restart, dataDir } = await openRelayApp(t, { origin, user: 'full', password: 'wrong' });
  await press(page, 'Receive');
  await shown(page, 'Sign-in refused');
  await waitForState(page, 'Error');
  await page.getByLabel('Password').fill('demo');
  await receive(page);
  await restart('SIGTERM');
  await receive(page);

  const folder = join(dataDir, 'credentials');
  const [note, ...others] = readdirSync(folder).map(name => JSON.parse(readFileSync(join(folder, name))));
  const { token, password } = JSON.parse(note.value);
  const statusOf = async () =>
    (await fetch(`${origin}/api/stations`, { headers: { authorization: `Bearer ${token}` } })).status;
  assert.deepEqual([others, password, await statusOf()], [[], undefined, 200]);
  await press(page, 'Stop');
  await openTab(page, 'Setup');
  await press(page, 'Sign out');
  await waitFor(async () => (await statusOf()) === 401 && readdirSync(folder).length === 0);
});

test('the app refuses a certificate for the wrong host name, and receives over TLS with the right one', async t => {
  const authority = createAuthority(t);
  const { env } = authority;
  authority.issue('DNS:other.example.org');
  const relay = await startClubRelay(t, authority.args);
  const { page } = await openRelayApp(t, { origin: `127.0.0.1:${relay.port}`, user: 'K2FUL', env });
  await press(page, 'Sign in');
  await shown(page, "The relay's certificate cannot be trusted.");

  authority.issue('IP:127.0.0.1');
  relay.child.kill('SIGHUP');
  await waitFor(() => relay.output().includes('reloaded'));
  await startRelayStation(t, relay.origin, [], { env });
  await receive(page);
});
