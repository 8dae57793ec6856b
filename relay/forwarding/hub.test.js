import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { addStation } from '../fixtures/relay.js';
import { IN_MEMORY } from '../store/database.js';
import { openStore } from '../store/index.js';
import { createHub } from './hub.js';

const DAY_MS = 86_400_000;

test('a token lasts for as long as it is connected, and expires once it is not', async () => {
  let nowMs = 0;
  const now = () => nowMs;
  const store = await openStore(IN_MEMORY, now);
  const { stationId, token, tokens } = addStation(store, 'Hilltop', 'K1OWN', { K2FUL: 'full', K3LSN: 'listen' });
  const hub = createHub({ store, now, monotonic: now });
  const connect = (side, secret) => {
    const socket = Object.assign(new EventEmitter(), { send() {}, ping() {}, close() {}, terminate() {} });
    hub.admit(socket, { side, stationId, secret });
    return socket;
  };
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
