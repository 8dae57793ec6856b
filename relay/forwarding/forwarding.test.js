import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { encodePacket } from '../../core/link/packets.js';
import { openEnvelope, sealEnvelope } from '../../core/relay/envelope.js';
import { waitFor } from '../../test/support/waitFor.js';
import {
  addStation,
  attachStation,
  createVisitor,
  openOperator,
  openSocket,
  startTestRelay,
} from '../fixtures/relay.js';

const TONE = { offsetHz: 1500, gain: 0.1 };
const as = (station, call) => ({ ...station, token: station.tokens[call] });
const ping = (sequence, nonce = 1) => encodePacket({ type: 'ping', sequence, nonce, session: 1, mode: 'FT8' });

async function startOnAir(t) {
  const relay = await startTestRelay(t);
  const station = attachStation(t, relay.hilltop);
  await station.online();
  return { ...relay, ...station };
}

/** Everything that keys or tunes, as an app that ignores its role would send it. */
function controlPackets(nonce, timeMs) {
  const common = { nonce, session: 1, timeMs, txId: 1, ...TONE };
  return [
    { type: 'takeOver' },
    { type: 'cat', sequence: 1, text: 'F 7074000\n' },
    { type: 'cat', sequence: 2, text: 'T 1\n' },
    { type: 'tune' },
    { type: 'voice' },
    { type: 'voiceAudio', firstSample: 0, coding: 'pcm', data: new Uint8Array(8) },
    { type: 'digital', startMs: timeMs, mode: 'FT8', tones: new Uint8Array(79) },
    { type: 'renew' },
    { type: 'halt', drain: false },
    { type: 'release' },
  ].map(packet => encodePacket({ ...common, ...packet }));
}

describe('forwarding', { concurrency: true }, () => {
  test('a listener gets lean audio and sees the dial that an operator sets', async t => {
    const { hilltop } = await startOnAir(t);
    const listener = await openOperator(t, as(hilltop, 'K3LSN'));
    const operator = await openOperator(t, as(hilltop, 'K2FUL'));
    assert.equal(await operator.client.cat('F 7074000'), 'RPRT 0\n');
    await waitFor(() => listener.last('rig').rig.dialHz === 7_074_000);
    const { chunk } = await waitFor(() => listener.last('audio'));
    assert.equal(chunk.rateHz, 8000);
    assert.ok(Math.abs(Math.max(...chunk.samples) - 8000) < 100);
  });

  test('the relay drops TX and CAT from a listener, and passes them from a full operator', async t => {
    const { hilltop } = await startTestRelay(t);
    const companion = await openSocket(t, hilltop, 'companion');
    const forwardedFrom = async call => {
      const { socket } = await openSocket(t, as(hilltop, call));
      const { peerId } = await waitFor(() => companion.frames.map(openEnvelope).find(one => one.call === call));
      [...controlPackets(1, 0), ping(99)].forEach(packet => socket.send(packet));
      const arrived = () => companion.frames.map(openEnvelope).filter(one => one.peerId === peerId && one.packet);
      await waitFor(() => arrived().some(({ packet }) => packet.equals(ping(99))));
      return arrived().length - 1;
    };
    assert.equal(await forwardedFrom('K3LSN'), 0);
    assert.equal(await forwardedFrom('K2FUL'), controlPackets(1, 0).length);
  });

  test('a client that ignores its listen-only role cannot key or tune', async t => {
    const { hilltop, rig } = await startOnAir(t);
    const sendAll = async call => {
      const { socket, packets } = await openSocket(t, as(hilltop, call));
      const { nonce } = await waitFor(() => packets('status')[0]);
      const attempts = controlPackets(nonce, performance.now() + 5000).slice(0, -2);
      [...attempts, ping(1, nonce)].forEach(packet => socket.send(packet));
      await waitFor(() => packets('pong')[0]);
    };
    await sendAll('K3LSN');
    assert.deepEqual([await rig.readPtt(), await rig.readDialHz()], [false, 14_074_000]);
    // The same packets do work with the right role.
    await sendAll('K2FUL');
    await waitFor(async () => (await rig.readDialHz()) === 7_074_000);
  });

  test('a token for one station opens no other', async t => {
    const { origin, store, hilltop } = await startOnAir(t);
    const valley = { ...addStation(store, 'Valley', 'K1OWN', { K6FUL: 'full' }), origin };
    const refusalOf = async (token, side) => {
      const { closed, frames } = await openSocket(t, { ...hilltop, token }, side);
      return [await closed, frames.length];
    };
    assert.deepEqual(await refusalOf(valley.tokens.K6FUL), ['notAllowed', 0]);
    assert.deepEqual(await refusalOf(hilltop.tokens.K4NEW), ['notAllowed', 0]);
    assert.deepEqual(await refusalOf(valley.token, 'companion'), ['notAllowed', 0]);
    assert.deepEqual(await refusalOf(hilltop.token), ['tokenRefused', 0]);
    assert.deepEqual(await refusalOf('made-up'), ['tokenRefused', 0]);
  });

  test("only the owner's companion token can attach as a station's companion", async t => {
    const { store, hilltop, reports } = await startOnAir(t);
    const planted = store.tokens.issue({
      kind: 'companion',
      accountId: hilltop.ids.K2FUL,
      stationId: hilltop.stationId,
    });
    for (const token of [...Object.values(hilltop.tokens), planted, 'made-up']) {
      assert.match(await (await openSocket(t, { ...hilltop, token }, 'companion')).closed, /tokenRefused|notAllowed/);
    }
    assert.deepEqual(
      reports.map(({ state }) => state),
      ['connecting', 'online'],
    );
  });

  test('one operator holds the rig at a time, the owner can take over, and the page shows who transmitted', async t => {
    const { origin, hilltop, rig } = await startOnAir(t);
    const page = await createVisitor(origin).signIn('K1OWN');
    const [guest, owner] = await Promise.all(['K2FUL', 'K1OWN'].map(call => openOperator(t, as(hilltop, call))));
    guest.client.tune(TONE);
    await waitFor(rig.readPtt);
    await waitFor(() => owner.last('holder').holder?.call === 'K2FUL');
    owner.client.tune(TONE);
    assert.equal((await waitFor(() => owner.last('txFailed'))).code, 'rigHeld');

    owner.client.takeOver();
    assert.equal((await waitFor(() => guest.last('txFailed'))).code, 'takenOver');
    await waitFor(async () => !(await rig.readPtt()));
    guest.client.takeOver();
    guest.client.tune(TONE);
    await waitFor(() => guest.last('txFailed').code === 'rigHeld');

    const html = await waitFor(async () => {
      const { html } = await page.get(`/stations/${hilltop.stationId}`);
      return html.includes('<td>K2FUL</td>') && html;
    });
    assert.equal(html.match(/<td>K\d/g).length, 1);
    assert.equal(html.match(/Since 20/g).length, 2);
  });

  test('voice crosses as lean audio', async t => {
    const { hilltop, rig, voice } = await startOnAir(t);
    const { client } = await openOperator(t, as(hilltop, 'K2FUL'));
    client.startVoice({ gain: 0.5 });
    await waitFor(rig.readPtt);
    client.pushVoice(Int16Array.from({ length: 3600 }, (_, i) => 9000 * Math.sin(i / 3)));
    await waitFor(() => voice.length >= 2);
    assert.equal(voice[1].rateHz, 8000);
    assert.ok(Math.abs(Math.max(...voice[1].samples) - 9000) < 200);
  });

  test('revoking cuts a live connection and unkeys the radio; a new role is applied by reconnecting', async t => {
    const { store, hilltop, rig } = await startOnAir(t);
    const [guest, listener] = await Promise.all(['K2FUL', 'K3LSN'].map(call => openOperator(t, as(hilltop, call))));
    guest.client.tune(TONE);
    await waitFor(rig.readPtt);
    store.stations.removeGuest(hilltop.stationId, hilltop.ids.K2FUL);
    assert.equal(await guest.closed, 'notAllowed');
    await waitFor(async () => !(await rig.readPtt()));
    store.stations.setRole(hilltop.stationId, hilltop.ids.K3LSN, 'full');
    assert.equal(await listener.closed, 'roleChanged');
  });

  test('a companion that is signed out stops trying, and its operators are told', async t => {
    const { store, hilltop, reports } = await startOnAir(t);
    const listener = await openOperator(t, as(hilltop, 'K3LSN'));
    store.tokens.revoke({ ...store.tokens.companionsOf(hilltop.stationId)[0], stationId: hilltop.stationId });
    assert.equal(await listener.closed, 'stationOffline');
    await waitFor(() => reports.at(-1).state === 'stopped');
    assert.equal(await (await openSocket(t, as(hilltop, 'K3LSN'))).closed, 'stationOffline');
  });

  test('a second companion replaces the first, and a returning phone its own dead connection', async t => {
    const { hilltop, reports } = await startOnAir(t);
    await attachStation(t, hilltop).online();
    await waitFor(() => /another companion/.test(reports.at(-1).text));
    const before = await openOperator(t, as(hilltop, 'K2FUL'));
    await openOperator(t, as(hilltop, 'K2FUL'));
    assert.equal(await before.closed, 'replaced');
  });

  test('one account cannot fill a station', async t => {
    const { store, hilltop } = await startOnAir(t);
    const token = () => store.tokens.issue({ kind: 'app', accountId: hilltop.ids.K3LSN });
    for (let count = 0; count < 4; count++) await openSocket(t, { ...hilltop, token: token() });
    assert.equal(await (await openSocket(t, { ...hilltop, token: token() })).closed, 'stationFull');
    await openOperator(t, as(hilltop, 'K2FUL'));
  });

  test('oversized, malformed or flooding frames close only their own connection', async t => {
    const { origin, store, hilltop, reports } = await startOnAir(t);
    const bystander = await openOperator(t, as(hilltop, 'K3LSN'));
    const valley = { ...addStation(store, 'Valley', 'K5OWN'), origin };
    const endAfter = async (frames, grant = as(hilltop, 'K2FUL'), side = 'operator') => {
      const { socket, closed } = await openSocket(t, grant, side);
      frames.forEach(frame => socket.send(frame));
      return closed;
    };
    assert.equal(await endAfter([new Uint8Array(100_000)]), 'tooLarge');
    assert.equal(await endAfter(['text']), 'malformed');
    assert.equal(await endAfter([ping(1).slice(0, -1)]), 'malformed');
    assert.equal(await endAfter([encodePacket({ type: 'pong', session: 1 })]), 'malformed');
    assert.equal(await endAfter([encodePacket({ type: 'decolinkCat', text: 'T 1\n' })]), 'malformed');
    assert.equal(await endAfter(Array(5000).fill(ping(1))), 'tooFast');
    assert.equal(await endAfter([new Uint8Array(100_000)], valley, 'companion'), 'tooLarge');
    assert.equal(await endAfter([sealEnvelope({ kind: 'left', peerId: 1 })], valley, 'companion'), 'malformed');
    for (const junk of fc.sample(fc.uint8Array({ maxLength: 80 }), { seed: 4, numRuns: 15 })) {
      assert.equal(await endAfter([junk]), 'malformed');
      assert.equal(await endAfter([junk], valley, 'companion'), 'malformed');
    }
    const heard = bystander.packets('audio').length;
    await waitFor(() => bystander.packets('audio').length > heard);
    assert.equal(reports.length, 2);
  });
});
