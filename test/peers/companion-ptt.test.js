import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { encodePacket } from '../../core/link/packets.js';
import { startLinkApp } from '../support/linkApp.js';
import { START, startOnAir, startStation } from '../support/onAir.js';
import { assertLeaseEnds, assertUnkeyedWithin, startDummyRig } from '../support/rigctld.js';
import { bindUdp } from '../support/udp.js';
import { waitFor } from '../support/waitFor.js';

async function openCat(t, port, localAddress) {
  const socket = connect({ host: '127.0.0.1', port, localAddress }).on('error', () => {});
  let replies = '';
  socket.on('data', text => (replies += text));
  const closed = new Promise(resolve => socket.on('close', resolve));
  t.after(() => socket.destroy());
  await once(socket, 'connect');
  return { socket, closed, replies: () => replies };
}

test('the phone loses signal in mid-transmission: PTT is off within 1 s, and stays off afterwards', async t => {
  const { rig, app, proxy } = await startOnAir(t);
  await assertLeaseEnds(t, rig, proxy, () => true);
  assert.equal((await app.next('txFailed')).code, 'linkLost');
  assert.equal((await app.next('lost')).code, 'silent');
  proxy.drop = () => false;
  app.kill();
  await (await startLinkApp(t, { port: app.port })).ready();
  await sleep(500);
  assert.equal(await rig.isKeyed(), false);
});

test('the app is killed: PTT is off within 1 s, and a reopened app transmits', async t => {
  const { rig, app, proxy } = await startOnAir(t);
  await assertLeaseEnds(t, rig, proxy, () => false, app.kill);
  const reopened = await startLinkApp(t, { port: app.port });
  await reopened.ready();
  START.digital(reopened.client);
  await reopened.next('ptt', event => event.on);
  assert.ok(await rig.isKeyed());
});

test('a steady tone ends on Halt, as the radio confirms', async t => {
  const { rig, app } = await startOnAir(t, { kind: 'tune' });
  app.client.halt();
  assert.equal((await app.next('ptt')).reason, 'halted');
  assert.equal(await rig.isKeyed(), false);
});

for (const [what, kind, method] of [
  ['a Halt', 'digital', 'halt'],
  ['the Halt of a steady tone', 'tune', 'halt'],
  ['a voice release', 'voice', 'endVoice'],
]) {
  test(`${what} is lost while pings go on: PTT is off within 1 s`, async t => {
    const { rig, app, proxy } = await startOnAir(t, { kind });
    // The app's farewell, once it gives up on an answer, would unkey too.
    const isLost = ({ type }) => type === 'halt' || type === 'release';
    await assertLeaseEnds(t, rig, proxy, isLost, app.client[method]);
  });
}

test('a raw T 1 is followed by silence: PTT is off within 1 s', async t => {
  const { rig, companion } = await startStation(t);
  const cat = await openCat(t, companion.catPort);
  cat.socket.write('T 1\n');
  await once(cat.socket, 'data');
  assert.deepEqual([cat.replies(), await rig.isKeyed()], ['RPRT 0\n', true]);
  await assertUnkeyedWithin(t, 1000, rig, () => {});
});

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  test(`${signal} to the companion: PTT is off within 1 s`, async t => {
    const { rig, app, companion } = await startOnAir(t);
    await assertUnkeyedWithin(t, 1000, rig, () => companion.child.kill(signal));
    assert.equal((await app.next('txFailed')).code, 'stationClosed');
    assert.equal(await companion.exited, 0);
  });
}

test('SIGKILL to the working process: PTT is off within 2 s, and the station comes back', async t => {
  const { rig, app, companion } = await startOnAir(t);
  const pid = companion.workerPid();
  await assertUnkeyedWithin(t, 2000, rig, () => process.kill(pid, 'SIGKILL'));
  await waitFor(() => companion.output().includes('Starting it again, to unkey the radio'));
  app.kill();
  await (await startLinkApp(t, { port: app.port })).ready();
});

test('SIGKILL to the parent process: PTT is off within 1 s', async t => {
  const { rig, app, companion } = await startOnAir(t);
  await assertUnkeyedWithin(t, 1000, rig, () => companion.child.kill('SIGKILL'));
  assert.equal((await app.next('txFailed')).code, 'stationClosed');
  await companion.exited;
});

test('with the parent process frozen, as by Ctrl+Z, the lease still unkeys', async t => {
  const { rig, proxy, companion } = await startOnAir(t);
  const groupOf = async pid => (await promisify(execFile)('ps', ['-o', 'pgid=', String(pid)])).stdout;
  assert.notEqual(await groupOf(companion.workerPid()), await groupOf(companion.child.pid));
  companion.child.kill('SIGSTOP');
  await assertLeaseEnds(t, rig, proxy, () => true).finally(() => companion.child.kill('SIGCONT'));
});

test('the working process hangs: it is replaced, and PTT is off within 4 s', async t => {
  const { rig, companion } = await startOnAir(t);
  const pid = companion.workerPid();
  await assertUnkeyedWithin(t, 4000, rig, () => process.kill(pid, 'SIGSTOP'));
  await waitFor(() => companion.output().includes('The working process ended (SIGKILL)'));
});

test('a radio that was left keyed is unkeyed at the start', async t => {
  const { rig } = await startStation(t, { before: radio => radio.ask('T 1') });
  assert.equal(await rig.isKeyed(), false);
});

test('the radio goes away in mid-transmission, and works again when it returns', async t => {
  const { rig, app, companion } = await startOnAir(t);
  await rig.close();
  assert.match((await app.next('txFailed')).code, /radioLost|unkeyFailed/);
  await waitFor(() => companion.output().includes('PTT unconfirmed'));
  const returned = await startDummyRig({ port: rig.port });
  t.after(returned.close);
  await waitFor(() => companion.output().includes('Radio: working again'));
  await waitFor(() => app.events.findLast(event => event.type === 'rig').rig.online);
  START.tune(app.client);
  await app.next('ptt', event => event.on);
  assert.ok(await returned.isKeyed());
});

test('rigctl -m 2 opens the companion and sets its frequency', async t => {
  const { rig, app, companion } = await startStation(t);
  const args = ['-m', '2', '-r', `127.0.0.1:${companion.catPort}`, 'F', '7074000', 'f'];
  const { stdout } = await promisify(execFile)('rigctl', args);
  assert.deepEqual([stdout.trim(), await rig.ask('f')], ['7074000', '7074000']);
  await app.next('rig', event => event.rig.dialHz === 7_074_000);
});

test('CAT and packets from another address key nothing', async t => {
  const { rig, app, proxy, companion } = await startStation(t);
  const cat = await openCat(t, companion.catPort, '127.0.0.2');
  cat.socket.write('T 1\n');
  await cat.closed;
  assert.deepEqual([cat.replies(), await rig.isKeyed()], ['', false]);

  // A well-formed, current request, which differs from the phone's only in its source.
  const stranger = await bindUdp({ host: '127.0.0.2' });
  t.after(() => stranger.close());
  proxy.drop = packet => {
    if (packet.type === 'tune') stranger.send(encodePacket(packet), proxy.stationPort, '127.0.0.1');
    return packet.type === 'tune';
  };
  START.tune(app.client);
  await sleep(400);
  assert.equal(await rig.isKeyed(), false);
  assert.doesNotMatch(companion.output(), /PTT ON/);
});

test('an HTTP request to the CAT port keys nothing', async t => {
  const { rig, companion } = await startStation(t);
  const request = { method: 'POST', body: '\nT 1\nT 1\n' };
  await assert.rejects(fetch(`http://127.0.0.1:${companion.catPort}/`, request));
  assert.equal(await rig.isKeyed(), false);
  await sleep(200);
  assert.doesNotMatch(companion.output(), /PTT ON/);
});
