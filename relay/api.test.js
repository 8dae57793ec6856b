import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitFor } from '../test/support/waitFor.js';
import {
  abandon,
  addStation,
  createVisitor,
  openSocket,
  PASSWORD,
  postJson,
  signIn,
  startTestRelay,
} from './fixtures/relay.js';

const listStations = (origin, token, headers) =>
  fetch(`${origin}/api/stations`, { headers: { ...headers, authorization: `Bearer ${token}` } });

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
  const { status, body } = await signIn(origin, 'K4NEW');
  assert.deepEqual([status, body.status], [403, 'pending']);
});

test('a guest who waits asks with a token, and is told of approval and of refusal', async t => {
  const { origin, store, hilltop } = await startTestRelay(t);
  const { token } = (await signIn(origin, 'K4NEW')).body;
  const ask = () => listStations(origin, token).then(async reply => [reply.status, await reply.json()]);
  for (let count = 0; count < 30; count++) assert.deepEqual(await ask(), [403, { status: 'pending' }]);
  store.stations.setRole(hilltop.stationId, hilltop.ids.K4NEW, 'listen');
  assert.equal((await ask())[1].stations[0].name, 'Hilltop');
  store.stations.removeGuest(hilltop.stationId, hilltop.ids.K4NEW);
  assert.deepEqual(await ask(), [200, { stations: [] }]);
});

test('nobody is told to wait for approval without a request', async t => {
  const { origin, store, hilltop } = await startTestRelay(t);
  for (const call of ['K4NEW', 'K2FUL']) store.stations.removeGuest(hilltop.stationId, hilltop.ids[call]);
  await createVisitor(origin).post('/register', { call: 'K9OWN', password: PASSWORD });
  for (const call of ['K4NEW', 'K2FUL', 'K9OWN']) {
    const { status, body } = await signIn(origin, call);
    assert.deepEqual([status, body.role, body.stations], [200, null, []], call);
  }
});

test('signing out revokes that token alone, and cuts its connection', async t => {
  const { origin, store, hilltop } = await startTestRelay(t);
  await openSocket(t, hilltop, 'companion');
  const token = hilltop.tokens.K2FUL;
  const otherPhone = store.tokens.issue({ kind: 'app', accountId: hilltop.ids.K2FUL });
  const { closed } = await openSocket(t, { ...hilltop, token });
  assert.equal((await postJson(`${origin}/api/sign-out`, {}, { authorization: `Bearer ${token}` })).status, 200);
  assert.equal(await closed, 'tokenRefused');
  assert.equal((await listStations(origin, token)).status, 401);
  assert.equal((await listStations(origin, otherPhone)).status, 200);
});

test('a malformed sign-in is refused with its cause', async t => {
  const { origin } = await startTestRelay(t);
  const url = `${origin}/api/sign-in`;
  assert.match((await postJson(url, { relayUser: 'K2FUL' })).body.message, /relayPassword/);
  assert.equal((await postJson(url, { relayUser: ['K2FUL'], relayPassword: PASSWORD })).status, 400);
  assert.equal((await postJson(url, null)).status, 400);
  assert.equal((await signIn(origin, 'K2FUL', 'x'.repeat(20_000))).status, 413);
});

/** Makes a check instant, and lets the test hold one up. `checked` lists the logins. */
function watchChecks(store) {
  const watch = { checked: [], hold: Promise.resolve() };
  store.accounts.authenticate = async (login, password) => {
    watch.checked.push(login);
    await watch.hold;
    return password === PASSWORD ? store.accounts.find(login) : null;
  };
  return watch;
}

const at = address => ({ 'x-forwarded-for': address });

test('right passwords from one address are not counted', async t => {
  const { origin, store } = await startTestRelay(t);
  watchChecks(store);
  for (let count = 0; count < 70; count++) {
    assert.equal((await signIn(origin, 'K2FUL')).status, 200);
    assert.equal((await signIn(origin, 'K4NEW')).status, 403);
    assert.equal((await createVisitor(origin).post('/sign-in', { call: 'K1OWN', password: PASSWORD })).status, 303);
  }
});

test('an address gets 20 guesses, however they are sent, and a right password gives none back', async t => {
  const { origin, store, hilltop } = await startTestRelay(t);
  const { checked } = watchChecks(store);
  const from = at('192.0.2.1');
  for (let count = 0; count < 15; count++) await signIn(origin, 'K1OWN', `guess ${count}`, from);
  assert.equal((await signIn(origin, 'K2FUL', PASSWORD, from)).status, 200);
  const onPage = () => createVisitor(origin, from).post('/sign-in', { call: 'K1OWN', password: 'guess' });
  await Promise.all([...Array(6)].flatMap(() => [signIn(origin, 'K1OWN', 'guess', from), onPage()]));
  assert.equal(checked.filter(login => login === 'K1OWN').length, 20);

  const { status, body } = await signIn(origin, 'K2FUL', PASSWORD, from);
  assert.ok(status === 429 && body.retryAfterSec > 240);
  assert.match((await onPage()).html, /Too many attempts\. Try again in 5 minutes/);
  // The proxy appends the true address, so one that the client made up changes nothing.
  assert.equal((await signIn(origin, 'K2FUL', PASSWORD, at('192.0.2.9, 192.0.2.1'))).status, 429);
  assert.equal((await signIn(origin, 'K2FUL', PASSWORD, at('192.0.2.2'))).status, 200);
  assert.equal((await listStations(origin, hilltop.tokens.K1OWN, from)).status, 200);
});

test('a crowd is told to come back, while tokens and the owner at the page still get in', async t => {
  const { origin, store, hilltop } = await startTestRelay(t);
  const watch = watchChecks(store);
  let release;
  watch.hold = new Promise(resolve => (release = resolve));
  const turnedAway = [];
  const crowd = Array.from({ length: 60 }, (_, n) =>
    signIn(origin, 'K2FUL', PASSWORD, at(`192.0.2.${n}`)).then(answer => turnedAway.push(answer)),
  );
  await waitFor(() => turnedAway.length === 43);
  for (const answer of turnedAway)
    assert.deepEqual(answer, { status: 503, body: { status: 'busy', retryAfterSec: 2 } });
  assert.equal((await listStations(origin, hilltop.tokens.K3LSN)).status, 200);
  const owner = createVisitor(origin).post('/sign-in', { call: 'K1OWN', password: PASSWORD });
  release();
  assert.equal((await owner).status, 303);
  await Promise.all(crowd);
});

test('a sign-in that was abandoned while it waited is not checked', async t => {
  const { origin, store } = await startTestRelay(t);
  const watch = watchChecks(store);
  let release;
  watch.hold = new Promise(resolve => (release = resolve));
  const first = signIn(origin, 'K1OWN');
  await waitFor(() => watch.checked.length === 1);
  const body = JSON.stringify({ relayUser: 'K3LSN', relayPassword: PASSWORD });
  const roundTrip = () => fetch(`${origin}/healthz`);
  await abandon(`${origin}/api/sign-in`, { 'content-type': 'application/json' }, body, roundTrip);
  await roundTrip().then(roundTrip);
  release();
  await Promise.all([first, signIn(origin, 'K2FUL')]);
  assert.deepEqual(watch.checked, ['K1OWN', 'K2FUL']);
});

test('a token expires 90 days after its last use', async t => {
  const { origin, store, clock, hilltop } = await startTestRelay(t);
  const { K2FUL, K3LSN } = hilltop.tokens;
  clock.aheadMs = 89 * 86_400_000;
  const renew = t.mock.method(store.tokens, 'renew');
  assert.equal((await listStations(origin, K2FUL)).status, 200);
  await waitFor(() => renew.mock.callCount() > 0);
  clock.aheadMs = 91 * 86_400_000;
  assert.deepEqual(
    [(await listStations(origin, K2FUL)).status, (await listStations(origin, K3LSN)).status],
    [200, 401],
  );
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
