import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startCapture } from './capture.js';

const BUFFER_MS = 1000;

/** Each sample of this card holds the millisecond at which it was recorded. */
function startCard(t) {
  let nowMs = 0;
  t.mock.method(performance, 'now', () => nowMs);
  const card = { chunks: [], problems: new Set(), opened: 0, isMute: false };
  function openInput() {
    card.opened++;
    let readMs = nowMs;
    function read() {
      const fromMs = readMs;
      readMs = nowMs;
      if (nowMs - fromMs > BUFFER_MS) return null;
      return Int16Array.from({ length: card.isMute ? 0 : 12 * (nowMs - fromMs) }, (_, at) => fromMs + at / 12);
    }
    return { read, close() {} };
  }
  const capture = startCapture({
    driver: { openInput },
    device: {},
    onAudio: chunk => card.chunks.push(chunk),
    onStatus: problem => card.problems.add(problem),
  });
  return Object.assign(card, {
    stall: ms => void (nowMs += ms),
    run(ms) {
      for (let left = ms; left > 0; left -= 10, nowMs += 10) capture.tick();
    },
    assertDated() {
      for (const { captureMs, samples } of card.chunks) {
        assert.ok(Math.abs(captureMs - performance.timeOrigin - samples[0]) < 1);
      }
    },
  });
}

test('a stall of 300 ms loses no sample and moves none', t => {
  const card = startCard(t);
  card.run(2000);
  card.stall(300);
  card.run(2000);
  card.assertDated();
  assert.deepEqual(
    card.chunks.map(({ streamId, firstSample }) => [streamId, firstSample]),
    Array.from({ length: 107 }, (_, index) => [1, 480 * index]),
  );
});

test('an overrun costs only the stall itself, and the card is not blamed', t => {
  const card = startCard(t);
  card.run(2000);
  card.stall(3000);
  card.run(500);
  card.assertDated();
  assert.equal(card.chunks.find(({ streamId }) => streamId === 2).samples[0], 5000);
  assert.deepEqual([card.opened, [...card.problems]], [1, [null]]);
});

test('a card that falls silent is reported and opened again', t => {
  const card = startCard(t);
  card.isMute = true;
  card.run(4000);
  assert.deepEqual([card.opened, [...card.problems]], [2, ['it gives no audio']]);
});
