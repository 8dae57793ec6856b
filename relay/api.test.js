import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStation, createVisitor, PASSWORD, postJson, signIn, startTestRelay } from './fixtures/relay.js';

const listStations = (origin, token) =>
  fetch(`${origin}/api/stations`, { headers: { authorization: `Bearer ${token}` } });

test('sign-in gives a token, a role and each approved station with its own role', async t => {
  const { origin, store, hilltop } = await startTestRelay(t);
  const valley = addStation(store, 'Valley', 'K5OWN', { K3LSN: 'full' });
  addStation(store, 'Shore', 'K5OWN', { K3LSN: 'pending' });
  const { status, body } = await signIn(origin, ' k3lsn ');
  assert.equal(status, 200);
  assert.equal(body.role, 'full');
  assert.deepEqual(body.stations, [
    { id: hilltop.stationId, name: 'Hilltop', role: 'listen', owner: false, online: false },
    { id: valley.stationId, name: 'Valley', role: 'full', owner: false, online: false },
  ]);
  assert.deepEqual(await (await listStations(origin, body.token)).json(), { stations: body.stations });
});

test('a wrong password and an unknown account get the same 401, and an unapproved account 403', async t => {
  const { origin } = await startTestRelay(t);
  const refused = { status: 401, body: { status: 'refused' } };
  assert.deepEqual(await signIn(origin, 'K2FUL', 'wrong'), refused);
  assert.deepEqual(await signIn(origin, "' OR 1=1 --"), refused);
  assert.deepEqual(await signIn(origin, 'K4NEW', 'wrong'), refused);
  assert.deepEqual(await signIn(origin, 'K4NEW'), { status: 403, body: { status: 'pending' } });
});

test('a malformed sign-in is refused with its cause', async t => {
  const { origin } = await startTestRelay(t);
  const url = `${origin}/api/sign-in`;
  assert.match((await postJson(url, { relayUser: 'K2FUL' })).body.message, /relayPassword/);
  assert.equal((await postJson(url, { relayUser: ['K2FUL'], relayPassword: PASSWORD })).status, 400);
  assert.equal((await postJson(url, null)).status, 400);
  assert.equal((await signIn(origin, 'K2FUL', 'x'.repeat(20_000))).status, 413);
});

test('password attempts are limited by address, over the API and the pages together', async t => {
  const { origin } = await startTestRelay(t);
  const from = { 'x-forwarded-for': '192.0.2.1' };
  for (let count = 0; count < 20; count++)
    assert.equal((await postJson(`${origin}/api/sign-in`, {}, from)).status, 400);
  assert.equal((await signIn(origin, 'K2FUL', PASSWORD, from)).status, 429);
  const page = await createVisitor(origin, from).post('/sign-in', { call: 'K2FUL', password: PASSWORD });
  assert.match(page.html, /Too many attempts\. Try again in \d+ minutes/);
  // The proxy appends the true address, so one that the client made up changes nothing.
  assert.equal((await signIn(origin, 'K2FUL', PASSWORD, { 'x-forwarded-for': '192.0.2.9, 192.0.2.1' })).status, 429);
  assert.equal((await signIn(origin, 'K2FUL', PASSWORD, { 'x-forwarded-for': '192.0.2.2' })).status, 200);
});

test('a token expires', async t => {
  const { origin, clock, hilltop } = await startTestRelay(t);
  clock.aheadMs = 23 * 3_600_000;
  assert.equal((await listStations(origin, hilltop.tokens.K2FUL)).status, 200);
  clock.aheadMs = 25 * 3_600_000;
  assert.equal((await listStations(origin, hilltop.tokens.K2FUL)).status, 401);
});

test('only the owner gets a companion token, and it is good for nothing else', async t => {
  const { origin, hilltop } = await startTestRelay(t);
  const url = `${origin}/api/stations/${hilltop.stationId}/companion-tokens`;
  const askWith = token => postJson(url, { label: 'pc' }, { authorization: `Bearer ${token}` });
  assert.equal((await askWith(hilltop.tokens.K2FUL)).status, 403);
  const { token } = (await askWith(hilltop.tokens.K1OWN)).body;
  assert.equal((await askWith(token)).status, 401);
  assert.equal((await listStations(origin, token)).status, 401);
  const visitor = createVisitor(origin);
  visitor.cookies.set('session', token);
  assert.equal((await visitor.get('/')).location, '/sign-in');
});

test('/healthz answers', async t => {
  const { origin } = await startTestRelay(t);
  assert.deepEqual(await (await fetch(`${origin}/healthz`)).json(), { status: 'ok' });
});
