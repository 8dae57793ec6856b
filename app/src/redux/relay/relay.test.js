import { createSimulatedRig } from 'hamdigi-core/link/simulatedRig.js';
import { createStation } from 'hamdigi-core/link/station.js';
import { CLOSE_CODES } from 'hamdigi-core/relay/protocol.js';
import { createFakeServices } from '../../../test/fakeServices';
import { pass, startApp } from '../../../test/startApp';
import {
  selectConnection,
  selectConnectionError,
  selectConnectionStatus,
  selectIsListenOnly,
} from '../connection/selectors';
import { receivePressed, stopPressed } from '../connection/slice';
import { selectTxNotice } from '../contact/notice';
import { tunePressed } from '../transmit/slice';
import { selectIsKeyed } from '../ptt/selectors';
import { selectSettings } from '../settings/selectors';
import { clearDataConfirmed, settingsChanged } from '../settings/slice';
import { selectGrant, selectLacksStation, selectRelay } from './selectors';
import { passwordTyped, relayPagePressed, signInPressed, signOutPressed } from './slice';

const PASSWORD = 'a long password';
const HILLTOP = { id: 'a1', name: 'Hilltop', role: 'full', owner: false, online: true };
const VALLEY = { ...HILLTOP, id: 'b2', name: 'Valley' };
const DOWN = [502, {}];
const BUSY = [503, { status: 'busy', retryAfterSec: 2 }];
const SETTINGS = { connectionType: 'relay', relayUrl: 'relay.example.org', relayUser: 'K1ABC' };

/** A relay's answers, and the real station code behind its socket. */
function serveRelay({ relay: transport }, stations) {
  const relay = { stations, isPending: false, tokens: new Set(), refusal: null, requests: [], peers: [] };
  const answer = (status, json) => ({ status, text: JSON.stringify(json) });
  transport.onRequest = ({ url, headers, body }) => {
    const { relayPassword } = JSON.parse(body ?? '{}');
    const bearer = headers.authorization?.slice('Bearer '.length);
    relay.requests.push({ url, relayPassword, atMs: Date.now() });
    if (relay.refusal) return answer(...relay.refusal);
    if (relayPassword !== PASSWORD && !relay.tokens.has(bearer)) return answer(401, {});
    if (url.endsWith('/sign-out')) return relay.tokens.delete(bearer) && answer(200, {});
    const token = bearer || (relay.isOlder && relay.isPending) ? undefined : `t${relay.requests.length}`;
    if (token) relay.tokens.add(token);
    return relay.isPending
      ? answer(403, { status: 'pending', token })
      : answer(200, { token, stations: relay.stations });
  };
  const station = createStation({
    now: Date.now,
    rig: createSimulatedRig(),
    output: { stop() {}, isReady: () => true, playCarrier() {} },
    info: { live: true },
  });
  transport.onSocket = peer => {
    relay.peers.push(peer);
    const port = station.attach({ lean: true, send: (_, bytes) => peer.send(bytes) });
    peer.onMessage = bytes => port.receive(1, bytes);
    if (relay.isMute) return;
    setTimeout(() => port.join({ id: 1, role: 'full', call: 'K1ABC' }), 1);
    const samples = new Int16Array(6000);
    const firstSample = samples.length * relay.peers.length;
    setTimeout(() => station.pushAudio({ streamId: 1, firstSample, rateHz: 12000, samples, captureMs: Date.now() }), 2);
  };
  return relay;
}

async function start({ stations = [HILLTOP], password = PASSWORD, settings, ...how } = {}) {
  const services = createFakeServices();
  const relay = Object.assign(serveRelay(services, stations), how);
  const app = await startApp({ services, settings: { ...SETTINGS, ...settings } });
  await app.dispatch(passwordTyped(password));
  async function receive() {
    await app.dispatch(receivePressed());
    await pass(100);
  }
  const passwordsSent = () => relay.requests.filter(({ relayPassword }) => relayPassword).length;
  return { ...app, relay, receive, passwordsSent, connection: () => app.select(selectConnection) };
}

test('Receive signs in, takes the only station, and opens its socket with the token', async () => {
  const { receive, relay, connection } = await start();
  await receive();
  expect(connection().conn).toBe('receiving');
  expect(relay.peers[0]).toMatchObject({
    url: 'wss://relay.example.org/api/stations/a1/operator',
    headers: { authorization: 'Bearer t1' },
  });
});

test('an accepted password moves to the keychain alone, and the next start needs only the token', async () => {
  const { dispatch, services, store, passwordsSent } = await start();
  await dispatch(signInPressed());
  await pass(2000);
  expect([...services.secrets.data.values()].join()).toContain(PASSWORD);
  expect(JSON.stringify([[...services.storage.data], store.getState()])).not.toContain(PASSWORD);

  // As on a desktop without a keychain. Receive is pressed before the token has been read.
  services.secrets.data.delete('relayPassword');
  const { get } = services.secrets;
  services.secrets.get = key => services.time.sleep(500).then(() => get(key));
  const next = await startApp({ services });
  await next.dispatch(receivePressed());
  await pass(600);
  expect([next.select(selectConnection).conn, passwordsSent()]).toEqual(['receiving', 1]);
});

test('a password that version 0.1 saved signs in once, and a token is kept from then on', async () => {
  const services = createFakeServices();
  serveRelay(services, [HILLTOP]);
  const saved = { version: 1, origin: 'https://relay.example.org', user: 'k1abc', password: PASSWORD };
  services.secrets.data.set('relayPassword', JSON.stringify(saved));
  const { dispatch, select } = await startApp({ services, settings: SETTINGS });
  expect(select(selectGrant)).not.toBeNull();
  await dispatch(signInPressed());
  expect(JSON.parse(services.secrets.data.get('relayToken')).token).toBe('t1');
});

test('with a token that has ended and no password, the password is asked for', async () => {
  const { dispatch, services, relay, select } = await start();
  await dispatch(signInPressed());
  services.secrets.data.delete('relayPassword');
  relay.tokens.clear();
  await dispatch(signInPressed());
  expect([select(selectRelay).error, select(selectGrant)]).toEqual(['noCredentials', null]);
});

test('neither the saved password nor the token goes to another address', async () => {
  const { dispatch, relay, select } = await start();
  await dispatch(signInPressed());
  await dispatch(settingsChanged({ relayUrl: 'relay.example.com' }));
  await dispatch(signInPressed());
  expect(select(selectRelay).error).toBe('noCredentials');
  expect(relay.requests).toHaveLength(1);
});

test.each([
  ['refused', { password: 'wrong' }, 1],
  ['pending', { isPending: true, isOlder: true }, 1],
  ['noAccess', { stations: [] }, 1],
  ['noStation', { stations: [HILLTOP, VALLEY] }, 1],
  ['noStation', { settings: { stationId: 'gone' } }, 1],
  ['noCredentials', { password: '' }, 0],
  ['insecureAddress', { settings: { relayUrl: 'http://relay.example.org' } }, 0],
  ['badAddress', { settings: { relayUrl: '' } }, 0],
])('%s ends the session and is not tried again', async (code, options, requestCount) => {
  const { receive, relay, connection } = await start(options);
  await receive();
  await pass(60_000);
  expect(connection()).toMatchObject({ conn: 'error', type: null, error: { domain: 'relay', code } });
  expect(relay.requests).toHaveLength(requestCount);
  expect(relay.peers).toEqual([]);
});

const pausesSecOf = ({ requests }) => requests.slice(1).map(({ atMs }, i) => (atMs - requests[i].atMs) / 1000);

test('a relay that is down is tried after 1, 2, 4 … 30 s, less up to a quarter', async () => {
  const { receive, relay } = await start({ refusal: DOWN });
  await receive();
  await pass(92_000);
  const shares = [1, 2, 4, 8, 16, 30, 30].map((plainSec, i) => pausesSecOf(relay)[i] / plainSec);
  expect(shares.every(share => share >= 0.75 && share <= 1)).toBe(true);
  expect(new Set(shares).size).toBeGreaterThan(3);
});

test.each([receivePressed, signInPressed])('%s waits for a busy relay, out of step with others', async press => {
  const { dispatch, relay, select } = await start({ refusal: BUSY });
  const notice = () => select(selectConnectionError)?.code ?? select(selectRelay).error;
  await dispatch(press());
  await pass(60_000);
  expect(notice()).toBe('busy');
  relay.refusal = null;
  // The station sends one packet of audio, so look before its silence counts as a fault.
  const refusedCount = relay.requests.length;
  for (let i = 0; i < 30 && relay.requests.length === refusedCount; i++) await pass(100);
  await pass(100);
  expect([notice(), select(selectRelay).stations]).toEqual([null, [HILLTOP]]);
  expect(pausesSecOf(relay).every(sec => sec >= 2 && sec <= 3)).toBe(true);
  expect(new Set(pausesSecOf(relay)).size).toBeGreaterThan(10);
});

test('a locked-out address is left alone for as long as the relay says', async () => {
  const { receive, relay, connection } = await start({ refusal: [429, { retryAfterSec: 240 }] });
  await receive();
  relay.refusal = null;
  await pass(239_000);
  expect([connection().error.code, relay.requests.length]).toEqual(['tooManyAttempts', 1]);
  await pass(17_000);
  expect(relay.peers.length).toBeGreaterThan(0);
});

test('a guest waits for approval with one password check, however often Receive is pressed, and then gets in', async () => {
  const { dispatch, receive, relay, store, passwordsSent, connection } = await start({ isPending: true });
  for (let count = 0; count < 25; count++) await receive().then(() => dispatch(stopPressed()));
  await receive();
  const seen = new Set();
  const unsubscribe = store.subscribe(() => seen.add(`${connection().conn} ${connection().error?.code}`));
  await pass(600_000);
  unsubscribe();
  expect([...seen]).toEqual(['error pending']);

  Object.assign(relay, { isPending: false, isMute: true });
  await pass(7600);
  expect(connection()).toMatchObject({ conn: 'connecting', error: null });
  expect([relay.peers.length, passwordsSent()]).toEqual([1, 1]);
});

test('a guest who is declined while waiting is told what to do, and the asking stops', async () => {
  const { dispatch, receive, relay, select, services } = await start({ isPending: true });
  await receive();
  Object.assign(relay, { isPending: false, stations: [] });
  await pass(60_000);
  expect([select(selectConnectionError).code, select(selectLacksStation), relay.requests.length]).toEqual([
    'noAccess',
    true,
    2,
  ]);
  await dispatch(relayPagePressed());
  expect(services.links.opened).toEqual(['https://relay.example.org/']);
});

test('a wait that Sign in began ends on choosing the LAN', async () => {
  const { dispatch, relay, select } = await start({ isPending: true });
  await dispatch(signInPressed());
  expect(select(selectRelay).error).toBe('pending');
  await dispatch(settingsChanged({ connectionType: 'lan' }));
  await pass(60_000);
  expect([select(selectRelay).error, relay.requests.length]).toEqual([null, 1]);
});

test.each([
  [[HILLTOP, VALLEY], VALLEY.id, false],
  [[HILLTOP], null, true],
])('an invitation as the address chooses its station and no other (%#)', async (stations, stationId, lacksStation) => {
  const relayUrl = `https://relay.example.org/register?station=${VALLEY.id}`;
  const { dispatch, select, services } = await start({ stations, settings: { relayUrl } });
  await dispatch(signInPressed());
  expect([select(selectSettings).stationId, select(selectLacksStation)]).toEqual([stationId, lacksStation]);
  await dispatch(relayPagePressed());
  expect(services.links.opened).toEqual([relayUrl]);
});

test('a reconnect reuses the token, and signs in again only once that has expired', async () => {
  const { receive, relay, passwordsSent, connection } = await start();
  await receive();
  relay.peers[0].close(1006);
  await pass(1100);
  expect([connection().conn, passwordsSent()]).toEqual(['receiving', 1]);
  relay.tokens.clear();
  relay.peers[1].close(CLOSE_CODES.tokenRefused);
  await pass(2100);
  expect([connection().conn, passwordsSent()]).toEqual(['receiving', 2]);
});

test('an offline station is waited for, and lost access is not', async () => {
  const { receive, relay, select, connection } = await start();
  await receive();
  relay.peers[0].close(CLOSE_CODES.stationOffline);
  await pass(10);
  expect(connection()).toMatchObject({ type: 'relay', error: { code: 'stationOffline' } });
  await pass(1100);
  relay.peers[1].close(CLOSE_CODES.notAllowed);
  await pass(10);
  expect(connection()).toMatchObject({ type: null, error: { code: 'notAllowed' } });
  expect(select(selectRelay).stations).toBeNull();
});

test('a socket on which nothing arrives is given up', async () => {
  const { receive, relay, connection } = await start();
  relay.isMute = true;
  await receive();
  await pass(10_000);
  expect(connection().error.code).toBe('unreachable');
});

test('the listen-only role holds from sign-in, and only while the relay is the connection', async () => {
  const { dispatch, select, receive } = await start({ stations: [{ ...HILLTOP, role: 'listen' }] });
  await dispatch(signInPressed());
  expect(select(selectIsListenOnly)).toBe(true);
  await receive();
  await dispatch(stopPressed());
  expect(select(selectIsListenOnly)).toBe(true);
  await dispatch(settingsChanged({ connectionType: 'lan' }));
  expect(select(selectIsListenOnly)).toBe(false);
});

test('an answer that comes after the account was edited is dropped', async () => {
  const { store, select, services } = await start();
  store.dispatch(signInPressed());
  store.dispatch(settingsChanged({ relayUser: 'K2XYZ' }));
  await pass();
  expect(select(selectRelay)).toMatchObject({ grant: null, stations: null, isSigningIn: false });
  expect([services.secrets.data.size, select(selectSettings).stationId]).toEqual([0, null]);
});

test('a keychain that fails is reported, and the typed password still works', async () => {
  const { receive, services, select, connection } = await start();
  services.secrets.writeError = 'failed';
  await receive();
  expect([connection().conn, select(selectRelay).error]).toEqual(['receiving', 'keychain']);
});

test.each([signOutPressed, clearDataConfirmed])('%s forgets the password and revokes the token', async action => {
  const { dispatch, services, relay, select } = await start();
  await dispatch(signInPressed());
  await dispatch(action());
  await pass(2000);
  expect([services.secrets.data.size, relay.tokens.size]).toEqual([0, 0]);
  expect(select(selectRelay)).toMatchObject({ grant: null, typedPassword: '', isSignOutUnconfirmed: false });
});

test('a sign-out that cannot reach the relay says so until it has', async () => {
  const { dispatch, services, relay, select } = await start();
  await dispatch(signInPressed());
  relay.refusal = DOWN;
  await dispatch(signOutPressed());
  expect([services.secrets.data.size, select(selectRelay).isSignOutUnconfirmed]).toEqual([0, true]);
  relay.refusal = null;
  await pass(1000);
  expect([relay.tokens.size, select(selectRelay).isSignOutUnconfirmed]).toEqual([0, false]);
});

test('signing in anew revokes the earlier token at the relay that gave it', async () => {
  const { dispatch, relay } = await start();
  await dispatch(signInPressed());
  await dispatch(settingsChanged({ relayUrl: 'relay.example.com' }));
  await dispatch(passwordTyped(PASSWORD));
  await dispatch(signInPressed());
  expect([[...relay.tokens], relay.requests.at(-1).url]).toEqual([['t2'], 'https://relay.example.org/api/sign-out']);
});

test("Register opens the relay's own page", async () => {
  const { dispatch, services } = await start();
  await dispatch(relayPagePressed());
  expect(services.links.opened).toEqual(['https://relay.example.org/register']);
});

test.each([
  ['refused', { password: 'wrong' }, [passwordTyped(PASSWORD), signInPressed()]],
  ['noStation', { stations: [HILLTOP, VALLEY] }, [settingsChanged({ stationId: VALLEY.id })]],
  ['badAddress', { settings: { relayUrl: '' } }, [settingsChanged({ relayUrl: SETTINGS.relayUrl })]],
  ['badAddress', { settings: { relayUrl: '' } }, [settingsChanged({ connectionType: 'lan' })]],
])('the refusal "%s" goes when its cause is mended', async (code, options, mends) => {
  const { receive, dispatch, select } = await start(options);
  await receive();
  expect([select(selectConnectionError).code, select(selectConnectionStatus)]).toEqual([code, 'error']);
  for (const mend of mends) await dispatch(mend);
  expect([select(selectConnectionError), select(selectConnectionStatus)]).toEqual([null, 'idle']);
});

test('a role that is lowered during TX is not called a lost link', async () => {
  const { receive, relay, dispatch, select } = await start({ settings: { callsign: 'K1ABC' } });
  await receive();
  await dispatch(tunePressed());
  expect(select(selectIsKeyed)).toBe(true);
  relay.stations = [{ ...HILLTOP, role: 'listen' }];
  relay.peers[0].close(CLOSE_CODES.roleChanged);
  await pass();
  expect([select(selectConnectionError).code, select(selectTxNotice)]).toEqual(['roleChanged', null]);
  await pass(1500);
  expect([select(selectIsListenOnly), select(selectTxNotice)]).toEqual([true, null]);
});
