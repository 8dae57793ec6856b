import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerRigctld } from '../cat/rigctldServer.js';
import { connectedWorld, TONE } from './fixtures/world.js';

async function club() {
  const { world, app: member } = await connectedWorld({ call: 'K0ZZB' });
  const owner = world.addApp({ role: 'owner', call: 'G9ZZA' });
  const guest = world.addApp({ call: 'JA0ZZC' });
  const listener = world.addApp({ role: 'listen', call: 'VK9ZZD' });
  await world.run(500);
  return { world, member, owner, guest, listener };
}

async function ask(world, app, line) {
  const reply = app.client.cat(line).catch(error => error.code);
  await world.run(100);
  return reply;
}

/** As on the CAT port. */
async function askPlain(world, app, line, waitMs = 100) {
  const reply = answerRigctld(app.rig, line);
  await world.run(waitMs);
  return reply;
}

const DENIED = /^RPRT -\d+\n$/;

test('one operator holds the rig, and everyone sees who', async () => {
  const { world, member, owner, guest, listener } = await club();
  const first = member.client.tune(TONE);
  await world.run(100);
  const second = guest.client.tune(TONE);
  assert.match(await ask(world, guest, 'F 7074000'), DENIED);
  assert.equal(await ask(world, guest, 'T 0'), 'RPRT 0\n');
  guest.client.takeOver();
  guest.client.release();
  await world.run(100);
  assert.deepEqual([member.story(first), guest.story(second)], [['on'], ['rigHeld']]);
  assert.deepEqual(member.last('holder').holder, { call: 'K0ZZB', isMe: true });
  for (const app of [owner, guest, listener]) {
    assert.deepEqual(app.last('holder').holder, { call: 'K0ZZB', isMe: false });
    assert.equal(app.last('rig').rig.onAir, true);
  }
});

test('the owner takes over, which unkeys the radio', async () => {
  const { world, member, owner } = await club();
  const txId = member.client.tune(TONE);
  await world.run(100);
  owner.client.takeOver();
  await world.run(100);
  assert.deepEqual([member.story(txId), world.isKeyed()], [['on', 'takenOver'], false]);
  assert.deepEqual(member.last('holder').holder, { call: 'G9ZZA', isMe: false });
});

test('the rig comes free when its holder lets go, leaves, vanishes or idles', async () => {
  for (const [free, waitMs] of [
    [({ member }) => member.client.release(), 100],
    [({ world, member }) => world.port.leave(member.id), 100],
    [({ member }) => (member.alive = false), 2700],
    [() => {}, 60_100],
  ]) {
    const { world, member, guest } = await club();
    await ask(world, member, 'F 7074000');
    assert.equal(guest.last('holder').holder.call, 'K0ZZB');
    free({ world, member });
    await world.run(waitMs);
    assert.equal(guest.last('holder').holder, null);
  }
});

test('an operator who leaves is unkeyed at once', async () => {
  const { world, member } = await club();
  member.client.tune(TONE);
  await world.run(100);
  world.port.leave(member.id);
  assert.equal(world.isKeyed(), false);
  assert.match(await askPlain(world, member, 'T 1'), DENIED);
});

test('a listener sees the dial, and can neither key nor tune', async () => {
  const { world, member, listener } = await club();
  const txId = listener.client.tune(TONE);
  listener.client.takeOver();
  for (const line of ['T 1', 'F 7074000', 'M CW 0']) assert.match(await ask(world, listener, line), DENIED);
  assert.deepEqual([listener.story(txId), world.keying, listener.last('holder').holder], [['listenOnly'], [], null]);
  await ask(world, member, 'F 21074000');
  assert.deepEqual(listener.last('rig').rig, { online: true, dialHz: 21_074_000, mode: 'PKTUSB', onAir: false });
});

test('tuning unkeys before the dial moves', async () => {
  const { world, member } = await club();
  const txId = member.client.tune(TONE);
  await world.run(100);
  world.rig.setDialHz = async () => assert.equal(world.isKeyed(), false);
  assert.equal(await ask(world, member, 'F 7074000'), 'RPRT 0\n');
  assert.deepEqual(member.story(txId), ['on', 'halted']);
});

test('a CAT command over a lossy link runs once, and one that gets no answer times out', async () => {
  const { world, app } = await connectedWorld();
  let [runs, replies] = [0, 0];
  world.rig.setDialHz = async () => void runs++;
  app.net.drop = packet => packet.type === 'catReply' && ++replies < 3;
  const reply = app.client.cat('F 7074000');
  await world.run(1200);
  assert.deepEqual([await reply, runs], ['RPRT 0\n', 1]);

  app.net.drop = packet => packet.type === 'cat';
  const timedOut = assert.rejects(app.client.cat('f'), { code: 'catTimeout' });
  await world.run(2100);
  await timedOut;
});

test('on a LAN a CAT command outlasts eight lost tries, since one that times out disarms TX', async () => {
  const { world, app } = await connectedWorld();
  let tries = 0;
  app.net.drop = packet => packet.type === 'cat' && ++tries <= 8;
  const reply = app.client.cat('f');
  await world.run(1900);
  assert.equal(await reply, '14074000\n');
});

test('a T 1 that arrives after the T 0 which followed it keys nothing', async () => {
  const { world, app } = await connectedWorld();
  app.net.delayMs = 300;
  app.client.cat('T 1').catch(() => {});
  app.net.delayMs = 0;
  await ask(world, app, 'T 0');
  await world.run(2500);
  assert.deepEqual(world.keying, []);
});

test('a plain T 1 is renewed only by another T 1', async () => {
  const { world, app } = await connectedWorld();
  for (let count = 0; count < 5; count++) assert.equal(await askPlain(world, app, 'T 1', 500), 'RPRT 0\n');
  assert.equal(await askPlain(world, app, 't', 200), '1\n');
  assert.equal(await askPlain(world, app, 'f', 120), '14074000\n');
  assert.deepEqual(
    world.keying.map(([, keyed]) => keyed),
    [true, false],
  );
});

test('a stream of T 1 ends at three minutes, and stays off until T 0', async () => {
  const { world, app } = await connectedWorld();
  let reply;
  for (let count = 0; count < 370; count++) reply = await askPlain(world, app, 'T 1', 500);
  assert.match(reply, DENIED);
  assert.deepEqual(
    world.keying.map(([atMs]) => atMs - world.keying[0][0]),
    [0, 180_000],
  );
  await askPlain(world, app, 'T 0');
  assert.equal(await askPlain(world, app, 'T 1'), 'RPRT 0\n');
});

test('T 1 does not renew a transmission sent over the link, and T 0 ends one', async () => {
  const { world, app } = await connectedWorld();
  const txId = app.client.tune(TONE);
  await world.run(100);
  await askPlain(world, app, 'T 0');
  assert.deepEqual(app.story(txId), ['on', 'halted']);

  app.client.tune(TONE);
  await world.run(100);
  app.alive = false;
  await askPlain(world, app, 'T 1', 600);
  await askPlain(world, app, 'T 1', 250);
  assert.equal(world.isKeyed(), false);
});
