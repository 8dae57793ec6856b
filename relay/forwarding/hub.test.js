import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { encodePacket } from '../../core/link/packets.js';
import { sealEnvelope } from '../../core/relay/envelope.js';
import { addStation } from '../fixtures/relay.js';
import { IN_MEMORY } from '../store/database.js';
import { openStore } from '../store/index.js';
import { createHub } from './hub.js';

const DAY_MS = 86_400_000;
const NAMES = { radioMode: '', holderCall: '', call: '', grid: '' };
const STATUS = {
  type: 'status',
  nonce: 1,
  live: true,
  radio: 'online',
  dialHz: 0,
  holder: 'you',
  resends: false,
  ...NAMES,
};

async function startHub(now) {
  const store = await openStore(IN_MEMORY, now);
  const { stationId, token, tokens } = addStation(store, 'Hilltop', 'K1OWN', { K2FUL: 'full', K3LSN: 'listen' });
  const hub = createHub({ store, now, monotonic: now });
  const connect = (side, secret) => {
    const socket = Object.assign(new EventEmitter(), { send() {}, ping() {}, close() {}, terminate() {} });
    hub.admit(socket, { side, stationId, secret });
    return socket;
  };
  return { store, stationId, token, tokens, hub, connect };
}

test('a token lasts for as long as it is connected, and expires once it is not', async () => {
  let nowMs = 0;
  const { stationId, token, tokens, hub, connect } = await startHub(() => nowMs);
  const sockets = [connect('companion', token), connect('operator', tokens.K2FUL)];
  for (; nowMs < 100 * DAY_MS; nowMs += DAY_MS / 4) {
    for (const socket of sockets) socket.emit('pong');
    hub.tick();
  }
  connect('operator', tokens.K3LSN);
  assert.deepEqual(
    hub.operatorsOf(stationId).map(({ call }) => call),
    ['K2FUL'],
  );

  sockets[0].emit('close');
  nowMs += 91 * DAY_MS;
  connect('companion', token);
  assert.equal(hub.isOnline(stationId), false);
});

test('a station that reports keying a hundred times a second does not fill the disk with records', async () => {
  let nowMs = 0;
  const { store, stationId, token, tokens, hub, connect } = await startHub(() => nowMs);
  const companion = connect('companion', token);
  connect('operator', tokens.K2FUL);
  function report(onAir, forMs) {
    const packet = encodePacket({ ...STATUS, onAir, timeMs: nowMs });
    companion.emit('message', sealEnvelope({ kind: 'packet', peerId: 1, packet }), true);
    nowMs += forMs;
    hub.tick();
  }
  for (let press = 0; press < 100; press++) for (const onAir of ['voice', null]) report(onAir, 5);
  report(null, 2000);
  report('tune', 500);
  report(null, 0);
  assert.deepEqual(
    store.transmissions.list(stationId, { count: 3 }).map(({ startMs, endMs }) => [startMs, endMs]),
    [
      [3000, 3500],
      [0, 995],
    ],
  );
});

/** K2FUL transmits from the relay's second 0 until the station's last report at 4.6 s. Gives the lengths on record. */
async function lengthsAfter(trouble) {
  const clock = { nowMs: 0 };
  const { store, stationId, token, tokens, hub, connect } = await startHub(() => clock.nowMs);
  const companion = connect('companion', token);
  connect('operator', tokens.K2FUL);
  function report(packet, atMs) {
    const bytes = encodePacket({ ...packet, timeMs: 777_000 + atMs });
    companion.emit('message', sealEnvelope({ kind: 'packet', peerId: 1, packet: bytes }), true);
  }
  for (; clock.nowMs <= 4600; clock.nowMs += 200) {
    if (clock.nowMs % 1000 === 0) report({ ...STATUS, onAir: 'tune' }, clock.nowMs);
    report({ type: 'txState', session: 1, txId: 1, keyed: true, ending: null }, clock.nowMs);
    hub.tick();
  }
  trouble({ clock, hub, report });
  return store.transmissions.list(stationId, { count: 9 }).map(({ startMs, endMs }) => endMs - startMs);
}

test('a transmission that a failure cuts is recorded with the length that it had on the air', async () => {
  const killed = () => {};
  assert.deepEqual(await lengthsAfter(killed), [4600]);

  const pathSilent = ({ clock, hub }) => {
    for (; clock.nowMs < 20_000; clock.nowMs += 250) hub.tick();
  };
  assert.deepEqual(await lengthsAfter(pathSilent), [5400]);

  const stalled = ({ clock, hub, report }) => {
    clock.nowMs += 3000;
    report({ ...STATUS, onAir: 'tune' }, 5000);
    report({ ...STATUS, onAir: null }, 5400);
    hub.tick();
  };
  assert.deepEqual(await lengthsAfter(stalled), [5400]);
});
