import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { guardSocket } from './connection.js';

function guarded() {
  const seen = { nowMs: 0, reason: null, ends: 0, frames: 0, sent: 0 };
  const socket = Object.assign(new EventEmitter(), {
    bufferedAmount: 0,
    send: () => seen.sent++,
    ping() {},
    terminate() {},
    close: (_, reason) => (seen.reason = reason),
  });
  const connection = guardSocket(socket, {
    bytesPerSec: 1000,
    maxQueuedBytes: 500,
    monotonic: () => seen.nowMs,
    onFrame: () => seen.frames++,
    onEnd: () => seen.ends++,
  });
  return { seen, socket, connection };
}

test('a reader whose queue is full is dropped, once, and nothing more is queued or read', () => {
  const { seen, socket, connection } = guarded();
  connection.send(new Uint8Array(1));
  socket.bufferedAmount = 501;
  connection.send(new Uint8Array(1));
  socket.emit('message', Buffer.alloc(1), true);
  socket.emit('close');
  assert.deepEqual(seen, { nowMs: 0, reason: 'tooSlow', ends: 1, frames: 0, sent: 1 });
});

test('a reader that answers pings stays, and one that stops is dropped', () => {
  const { seen, socket, connection } = guarded();
  for (; seen.nowMs < 60_000; seen.nowMs += 4000) {
    socket.emit('pong');
    connection.tick();
  }
  assert.equal(seen.reason, null);
  seen.nowMs += 5000;
  connection.tick();
  assert.equal(seen.reason, 'tooSlow');
});

test('the backlog of a stalled link passes, and a steady excess does not', () => {
  const { seen, socket } = guarded();
  const sendTen = () => Array.from({ length: 10 }, () => socket.emit('message', Buffer.alloc(800), true));
  for (; seen.nowMs <= 30_000; seen.nowMs += 10_000) sendTen();
  assert.deepEqual([seen.frames, seen.reason], [40, null]);
  seen.nowMs -= 5000;
  sendTen();
  assert.deepEqual([seen.frames, seen.reason], [45, 'tooFast']);
});
