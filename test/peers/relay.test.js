import assert from 'node:assert/strict';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { loadSettings, saveSettings } from '../../companion/config.js';
import { signInToRelay } from '../../companion/relay/signIn.js';
import {
  attachStation,
  createVisitor,
  openOperator,
  openSocket,
  PASSWORD,
  signIn,
} from '../../relay/fixtures/relay.js';
import { scratchFolder } from '../support/cli.js';
import { spawnCompanion } from '../support/companion.js';
import {
  createAuthority,
  signCompanionIn,
  spawnRelay,
  startClubRelay,
  startCuttablePath,
  startRelayProcess,
} from '../support/relay.js';
import { startDummyRig } from '../support/rigctld.js';
import { waitFor } from '../support/waitFor.js';

const TONE = { offsetHz: 1500, gain: 0.1 };
const as = (station, call) => ({ ...station, token: station.tokens[call] });

/** How long `happened` takes to come true after `cause`. */
async function timeOf(cause, happened) {
  const startMs = performance.now();
  await cause();
  await waitFor(happened);
  return Math.round(performance.now() - startMs);
}

/** K2FUL keys Hamlib's dummy radio through the real relay and the real companion. */
async function startTransmitting(t, relay, companionOrigin = relay.origin) {
  const rig = await startDummyRig();
  const companion = signCompanionIn(t, companionOrigin, ['--simulate', '--rigctld', rig.address]);
  t.after(rig.close);
  await companion.online();
  const operator = await openOperator(t, as(relay.hilltop, 'K2FUL'));
  operator.client.tune(TONE);
  await waitFor(rig.isKeyed);
  return { rig, companion, operator, isUnkeyed: async () => !(await rig.isKeyed()) };
}

test('killing the relay drops PTT within 1 s; after its restart the companion is back and the accounts are whole', async t => {
  const relay = await startClubRelay(t);
  const { companion, isUnkeyed } = await startTransmitting(t, relay);
  const owner = await createVisitor(relay.origin).signIn('K1OWN');
  const stationPage = async () => (await owner.get(`/stations/${relay.hilltop.stationId}`)).html;
  await waitFor(async () => (await stationPage()).includes('<td>K2FUL'));
  await createVisitor(relay.origin).post('/register', { call: 'K9NEW', password: PASSWORD });
  assert.equal(await isUnkeyed(), false);

  const unkeyMs = await timeOf(() => relay.stop('SIGKILL'), isUnkeyed);
  t.diagnostic(`PTT off ${unkeyMs} ms after the kill`);
  assert.ok(unkeyMs < 1000);

  await relay.startAgain();
  await companion.online(2);
  const statuses = ['K1OWN', 'K2FUL', 'K3LSN', 'K9NEW'].map(async call => (await signIn(relay.origin, call)).status);
  assert.deepEqual(await Promise.all(statuses), [200, 200, 200, 200]);
  assert.match(await stationPage(), /<td>K2FUL/);
  assert.equal(await isUnkeyed(), true);
});

test("when the companion's path goes silent, PTT drops within 1 s and the companion dials again", async t => {
  const relay = await startClubRelay(t);
  const path = await startCuttablePath(t, relay.port);
  const { companion, isUnkeyed } = await startTransmitting(t, relay, path.origin);
  const unkeyMs = await timeOf(() => (path.isCut = true), isUnkeyed);
  t.diagnostic(`PTT off ${unkeyMs} ms after the cut`);
  assert.ok(unkeyMs < 1000);
  await waitFor(() => companion.output().includes('trying again in 1 s'));
  path.isCut = false;
  await companion.online(2);
});

test('revoking on the page cuts a live connection and its transmission within 2 s', async t => {
  const relay = await startClubRelay(t);
  const owner = await createVisitor(relay.origin).signIn('K1OWN');
  const { operator, isUnkeyed } = await startTransmitting(t, relay);
  const revoke = () =>
    owner.post(`/stations/${relay.hilltop.stationId}/guests/${relay.hilltop.ids.K2FUL}`, { role: 'none' });
  const cutMs = await timeOf(revoke, async () => (await operator.closed) === 'notAllowed' && isUnkeyed());
  t.diagnostic(`cut and unkeyed ${cutMs} ms after Revoke`);
  assert.ok(cutMs < 2000);
});

test('a listener that stops reading is dropped, and the others miss nothing', async t => {
  const { origin, hilltop } = await startClubRelay(t);
  const owner = await createVisitor(origin).signIn('K1OWN');
  await attachStation(t, hilltop).online();
  const steady = await openOperator(t, as(hilltop, 'K2FUL'));
  const slow = await openSocket(t, as(hilltop, 'K3LSN'));
  slow.socket.pause();
  const connected = async () => (await owner.get(`/stations/${hilltop.stationId}`)).html.match(/Since 20/g).length;
  assert.equal(await connected(), 2);
  await waitFor(async () => (await connected()) === 1);
  const sequences = steady.packets('audio').map(({ sequence }) => sequence);
  assert.ok(sequences.length > 60, 'the audio flowed while the other listener was stuck');
  assert.equal(sequences.at(-1) - sequences[0] + 1, sequences.length);
  assert.equal(steady.last('lost'), undefined);
});

test('a certificate for the wrong host name is refused, and the right one works after SIGHUP', async t => {
  const authority = createAuthority(t);
  const { env } = authority;
  authority.issue('DNS:other.example.org');
  const relay = await startClubRelay(t, authority.args);
  const refused = signCompanionIn(t, relay.origin, ['--simulate'], { env });
  assert.equal(await refused.exited, 1);
  assert.match(refused.output(), /certificate is not valid for its address/);

  // One that is signed in already must not show its token to such a server either.
  const configFile = join(scratchFolder(t), 'companion.json');
  saveSettings(configFile, { relay: relay.hilltop });
  const returning = spawnCompanion(t, ['--simulate'], { env, configFile });
  await waitFor(() => /certificate is not valid/.test(returning.output()), { timeoutMs: 300_000 });
  authority.issue('IP:127.0.0.1');
  relay.child.kill('SIGHUP');
  await waitFor(() => returning.output().includes('Relay: online'));
});

test('the companion stores a token and no password, and only an owner can sign it in', async t => {
  const { origin, hilltop } = await startClubRelay(t);
  const notLoopback = origin.replace('127.0.0.1', '0.0.0.0');
  const signInAs = (user, password, address = origin) =>
    signInToRelay({ address, askCredentials: async () => ({ user, password }), chooseStation: async ([only]) => only });
  await assert.rejects(signInAs('K1OWN', 'wrong'), /sign-in refused/);
  await assert.rejects(signInAs('K2FUL', PASSWORD), /owns no station/);
  await assert.rejects(signInAs('K1OWN', PASSWORD, notLoopback), /plain http/);
  const file = join(scratchFolder(t), 'companion.json');
  saveSettings(file, { relay: await signInAs('K1OWN', PASSWORD) });
  const text = readFileSync(file, 'utf8');
  assert.ok(!text.includes(PASSWORD));
  assert.equal(loadSettings(file).relay.stationId, hilltop.stationId);
  await attachStation(t, loadSettings(file).relay).online();
  writeFileSync(file, text.replace(origin, notLoopback));
  assert.throws(() => loadSettings(file), /https address/);
});

test('reset-password works beside a running relay, and cuts the account off', async t => {
  const { origin, data, hilltop } = await startClubRelay(t);
  await attachStation(t, hilltop).online();
  const operator = await openOperator(t, as(hilltop, 'K2FUL'));
  const reset = spawnRelay(t, ['reset-password', 'k2ful', '--data', data]);
  assert.equal(await reset.exited, 0);
  assert.equal(await operator.closed, 'tokenRefused');
  assert.equal((await signIn(origin, 'K2FUL')).status, 401);
  assert.equal((await signIn(origin, 'K2FUL', /is (\w+)\n/.exec(reset.output())[1])).status, 200);
});

test('with its disk full the relay admits tokens and says what it cannot do, and it recovers by itself', async t => {
  const { data, hilltop, stop } = await startClubRelay(t);
  await stop();
  // A small file system that only the relay sees.
  const disk = scratchFolder(t);
  const script = 'mount -t tmpfs -o size=1m none "$0" && cp "$1"/relay.sqlite "$0" && shift && exec "$@"';
  const wrapper = ['unshare', '--map-root-user', '--mount', 'sh', '-c', script, disk, data];
  const { origin, child, output } = await startRelayProcess(t, ['--data', disk], wrapper);
  const health = () => fetch(`${origin}/healthz`).then(async reply => [reply.status, (await reply.json()).status]);
  const owner = await createVisitor(origin).signIn('K1OWN');
  assert.deepEqual(await health(), [200, 'ok']);

  const filler = `/proc/${child.pid}/root${disk}/filler`;
  assert.throws(() => writeFileSync(filler, Buffer.alloc(2 ** 20)), { code: 'ENOSPC' });
  await waitFor(async () => (await health())[0] !== 200);
  assert.deepEqual(await health(), [503, 'cannotSave']);
  await waitFor(async () => (await signIn(origin, 'K3LSN')).body.status === 'cannotSave');
  assert.match((await owner.post('/stations', { name: 'Valley' })).html, /disk is full/);

  const station = attachStation(t, { ...hilltop, origin });
  await station.online();
  const operator = await openOperator(t, { ...as(hilltop, 'K2FUL'), origin });
  operator.client.tune(TONE);
  await waitFor(station.rig.readPtt);
  assert.match(output(), /disk is full/);

  rmSync(filler);
  assert.deepEqual(await health(), [200, 'ok']);
  await waitFor(async () => (await owner.get(`/stations/${hilltop.stationId}`)).html.includes('<td>K2FUL'));
});

test('SIGTERM tells everyone and exits cleanly', async t => {
  const relay = await startClubRelay(t);
  await attachStation(t, relay.hilltop).online();
  const operator = await openOperator(t, as(relay.hilltop, 'K2FUL'));
  assert.equal(await relay.stop('SIGTERM'), 0);
  assert.equal(await operator.closed, 'relayStopped');
  assert.doesNotMatch(relay.output(), /"level"/);
});

test('an unsafe or impossible start is refused with its cause', async t => {
  const { port, data } = await startClubRelay(t);
  const refusals = [
    [['--data', data, '--port', port], /cannot listen on .*EADDRINUSE/],
    [['--data', data, '--host', '0.0.0.0'], /would expose passwords/],
    [['--data', data, '--cert', 'alone.pem'], /--cert and --key go together/],
    [['--data', data, '--proxy', 'anyone'], /IP address or a subnet/],
    [['--demo', '--host', '127.0.0.1'], /cannot be used with/],
    [['--data', data, 'reset-password', 'K9NO'], /no account for K9NO/],
    [['--data', join(data, 'typo'), 'reset-password', 'K1OWN'], /no relay database/],
  ];
  for (const [args, cause] of refusals) {
    const relay = spawnRelay(t, ['--port', 0, ...args]);
    assert.equal(await relay.exited, 1);
    assert.match(relay.output(), cause);
  }
});

test('--demo has the three accounts and a simulated station', async t => {
  const { origin } = await startRelayProcess(t, ['--demo']);
  assert.equal((await signIn(origin, 'pending', 'demo')).body.status, 'pending');
  assert.equal((await signIn(origin, 'full', 'wrong')).status, 401);
  for (const role of ['full', 'listen']) {
    const { body } = await signIn(origin, role, 'demo');
    assert.equal(body.role, role);
    const operator = await openOperator(t, { origin, token: body.token, stationId: body.stations[0].id });
    assert.equal(operator.last('source').source.live, false);
    await waitFor(() => operator.last('audio')?.chunk.samples.some(sample => sample !== 0));
  }
});
