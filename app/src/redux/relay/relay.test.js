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
import { selectHasSavedPassword, selectRelay } from './selectors';
import { passwordTyped, registerPressed, signInPressed, signOutPressed } from './slice';

const PASSWORD = 'a long password';
const HILLTOP = { id: 'a1', name: 'Hilltop', role: 'full', owner: false, online: true };
const VALLEY = { ...HILLTOP, id: 'b2', name: 'Valley' };
const SETTINGS = { connectionType: 'relay', relayUrl: 'relay.example.org', relayUser: 'K1ABC' };

/** A relay's answers, and the real station code behind its socket. */
function serveRelay({ relay: transport }, stations) {
  const relay = { stations, token: 't1', isDown: false, requests: [], peers: [] };
  const answer = (status, json) => ({ status, text: JSON.stringify(json) });
  transport.onRequest = ({ url, headers, body }) => {
    relay.requests.push({ url, body, atMs: Date.now() });
    if (relay.isDown) return answer(502, {});
    const known = body
      ? JSON.parse(body).relayPassword === PASSWORD
      : headers.authorization === `Bearer ${relay.token}`;
    if (!known) return answer(401, {});
    return relay.stations.length
      ? answer(200, { token: relay.token, stations: relay.stations })
      : answer(403, { status: 'pending' });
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

async function start({ stations = [HILLTOP], password = PASSWORD, settings } = {}) {
  const services = createFakeServices();
  const relay = serveRelay(services, stations);
  const app = await startApp({ services, settings: { ...SETTINGS, ...settings } });
  await app.dispatch(passwordTyped(password));
  async function receive() {
    await app.dispatch(receivePressed());
    await pass(100);
  }
  return { ...app, relay, receive, connection: () => app.select(selectConnection) };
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

test('an accepted password moves to the keychain alone, and serves the next start', async () => {
  const { dispatch, services, store } = await start();
  await dispatch(signInPressed());
  await pass(2000);
  expect([...services.secrets.data.values()].join()).toContain(PASSWORD);
  expect(JSON.stringify([[...services.storage.data], store.getState()])).not.toContain(PASSWORD);
  const next = await startApp({ services });
  expect(next.select(selectHasSavedPassword)).toBe(true);
  await next.dispatch(signInPressed());
  expect(next.select(selectRelay).stations).toEqual([HILLTOP]);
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
  ['pending', { stations: [] }, 1],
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

test('a relay that is down is tried after 1, 2, 4 … 30 s', async () => {
  const { receive, relay } = await start();
  relay.isDown = true;
  await receive();
  await pass(92_000);
  const pauses = relay.requests.slice(1).map(({ atMs }, i) => (atMs - relay.requests[i].atMs) / 1000);
  expect(pauses).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('a reconnect reuses the token, and signs in again only once that has expired', async () => {
  const { receive, relay, connection } = await start();
  const passwordsSent = () => relay.requests.filter(({ body }) => body).length;
  await receive();
  relay.peers[0].close(1006);
  await pass(1100);
  expect([connection().conn, passwordsSent()]).toEqual(['receiving', 1]);
  relay.token = 't2';
  relay.peers[1].close(CLOSE_CODES.tokenRefused);
  await pass(2100);
  expect([connection().conn, passwordsSent()]).toEqual(['receiving', 2]);
});

test('an offline station is waited for, and lost access is not', async () => {
  const { receive, relay, connection } = await start();
  await receive();
  relay.peers[0].close(CLOSE_CODES.stationOffline);
  await pass(10);
  expect(connection()).toMatchObject({ type: 'relay', error: { code: 'stationOffline' } });
  await pass(1100);
  relay.peers[1].close(CLOSE_CODES.notAllowed);
  await pass(10);
  expect(connection()).toMatchObject({ type: null, error: { code: 'notAllowed' } });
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
  expect(select(selectRelay)).toMatchObject({ token: null, stations: null, isSigningIn: false });
  expect([services.secrets.data.size, select(selectSettings).stationId]).toEqual([0, null]);
});

test('a keychain that fails is reported, and the typed password still works', async () => {
  const { receive, services, select, connection } = await start();
  services.secrets.writeError = 'failed';
  await receive();
  expect([connection().conn, select(selectRelay).error]).toEqual(['receiving', 'keychain']);
});

test.each([signOutPressed, clearDataConfirmed])('%s forgets the password and the token', async action => {
  const { dispatch, services, select } = await start();
  await dispatch(signInPressed());
  await dispatch(action());
  await pass(2000);
  expect(services.secrets.data.size).toBe(0);
  expect(select(selectRelay)).toMatchObject({ token: null, savedAccount: null, typedPassword: '' });
});

test("Register opens the relay's own page", async () => {
  const { dispatch, services } = await start();
  await dispatch(registerPressed());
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
