import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FULL_SCALE, scaleToPcm } from '../../core/link/pcm.js';
import { encodeMessage } from '../../core/messages/index.js';
import { payloadToTones } from '../../core/protocol/tones.js';
import { synthesize } from '../../core/protocol/waveform.js';
import { createPlayback } from './playback.js';

const PER_MS = 48;
const FADE_MS = 5;

const signalOf = (message, startMs) => ({
  mode: 'FT4',
  tones: payloadToTones(encodeMessage(message).payload, 'FT4'),
  offsetHz: 1500,
  gain: 0.5,
  startMs: performance.timeOrigin + startMs,
});
const waveOf = signal => scaleToPcm(synthesize({ ...signal, rateHz: 48000 }), signal.gain * FULL_SCALE);

/** A sound card that plays on while the program stalls. `air` is what it has sounded, from time 0. */
function startCard(t, { capacityMs = 1000 } = {}) {
  let nowMs = 0;
  let queuedUntil = 0;
  t.mock.method(performance, 'now', () => nowMs);
  const air = new Int16Array(8000 * PER_MS);
  const card = { air, problems: [], isStuck: false, isUnplugged: false };
  let stale = { untilMs: 0, byMs: 0 };
  const queuedMs = () => Math.max(0, queuedUntil / PER_MS - nowMs);
  const stream = {
    capacityMs,
    queuedMs() {
      if (card.isUnplugged) throw new Error('it is not connected');
      return card.isStuck ? capacityMs : queuedMs() + (nowMs < stale.untilMs ? stale.byMs : 0);
    },
    write(samples) {
      assert.ok(queuedMs() + samples.length / PER_MS <= capacityMs + 1e-9);
      const from = Math.max(queuedUntil, nowMs * PER_MS);
      air.set(samples, from);
      queuedUntil = from + samples.length;
    },
    clear: () => void air.fill(0, (queuedUntil = nowMs * PER_MS)),
    close() {},
  };
  const driver = { openOutput: () => (stream.queuedMs(), stream) };
  const playback = createPlayback({ driver, device: {}, onStatus: problem => card.problems.push(problem) });
  return Object.assign(card, {
    playback,
    /** For a moment afterwards, a sound server's queue may still count `staleMs` that it has played. */
    stall(ms, staleMs = 0) {
      nowMs += ms;
      stale = { untilMs: nowMs + 25, byMs: staleMs };
    },
    /** The card itself stands still, and plays its queue that much later. */
    hiccup(ms) {
      const from = nowMs * PER_MS;
      air.copyWithin(from + ms * PER_MS, from, queuedUntil).fill(0, from, from + ms * PER_MS);
      queuedUntil += ms * PER_MS;
    },
    runUntil(untilMs) {
      for (playback.tick(); nowMs < untilMs; playback.tick()) nowMs = Math.min(untilMs, nowMs + 10);
    },
    assertSounded(signal, fromMs, toMs) {
      const first = Math.round((fromMs - (signal.startMs - performance.timeOrigin)) * PER_MS);
      const sounded = air.subarray(fromMs * PER_MS, toMs * PER_MS);
      const wave = waveOf(signal);
      assert.equal(
        sounded.findIndex((sample, at) => sample !== (wave[first + at] ?? 0)),
        -1,
      );
    },
    assertSilent: (fromMs, toMs) => assert.ok(air.subarray(fromMs * PER_MS, toMs * PER_MS).every(sample => !sample)),
  });
}

function playCq(t, options) {
  const card = startCard(t, options);
  const signal = signalOf('CQ G9ZZA IO91', 250);
  card.playback.playTones(signal);
  return { card, signal };
}

test('every sample sounds at its own time through stalls of up to 300 ms, also on a card with a small buffer', t => {
  const stalls = fc.array(fc.record({ runMs: fc.integer({ min: 1, max: 600 }), stallMs: fc.nat(300) }), {
    maxLength: 6,
  });
  const property = fc.property(stalls, fc.constantFrom(1000, 400), (steps, capacityMs) => {
    const { card, signal } = playCq(t, { capacityMs });
    for (const { runMs, stallMs } of steps) {
      card.runUntil(performance.now() + runMs);
      card.stall(stallMs);
    }
    card.runUntil(5600);
    card.assertSounded(signal, 0, 5600);
    assert.deepEqual(card.problems, [null]);
    t.mock.restoreAll();
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('a queue whose length is out of date just after a stall costs no sample', t => {
  for (const staleMs of [120, 200, 240, 300]) {
    const { card, signal } = playCq(t);
    for (const atMs of [1000, 2000, 3000]) {
      card.runUntil(atMs);
      card.stall(300, staleMs);
    }
    card.runUntil(5600);
    card.assertSounded(signal, 0, 5600);
    t.mock.restoreAll();
  }
});

test('after the card itself has fallen behind, the signal is back on time once the queue has played', t => {
  const { card, signal } = playCq(t);
  card.runUntil(1000);
  card.hiccup(150);
  card.runUntil(5600);
  assert.throws(() => card.assertSounded(signal, 1200, 1800));
  card.assertSounded(signal, 2050, 5600);
});

test('a message that is replaced in mid-signal goes on as the new one at once, at the right sample', t => {
  const card = startCard(t);
  const [first, second] = ['K0ZZB G9ZZA IO91', 'K0ZZB G9ZZA R-12'].map(message => signalOf(message, 250));
  card.playback.playTones(first);
  card.runUntil(1234);
  card.playback.stop();
  card.playback.playTones(second);
  card.runUntil(5600);
  card.assertSounded(first, 0, 1234);
  card.assertSounded(second, 1234 + FADE_MS, 5600);
  assert.throws(() => card.assertSounded(first, 1234 + FADE_MS, 5600));
  assert.ok(card.air.subarray(1234 * PER_MS, 1235 * PER_MS).every(sample => Math.abs(sample) < 0.11 * FULL_SCALE));
});

test('stopping drops all that is queued', t => {
  const { card } = playCq(t);
  card.runUntil(1000);
  card.playback.stop();
  card.runUntil(3000);
  card.assertSilent(1000, 3000);
});

test('after a stall that empties the card, the signal resumes where it belongs, and the card is not blamed', t => {
  const { card, signal } = playCq(t);
  card.runUntil(1000);
  card.stall(2000);
  card.runUntil(5600);
  card.assertSounded(signal, 3000 + FADE_MS, 5600);
  assert.deepEqual(card.problems, [null]);
});

test('a card that takes nothing, or is unplugged between transmissions, is not ready until it works again', t => {
  const { card } = playCq(t);
  card.isStuck = true;
  card.runUntil(2000);
  assert.equal(card.playback.isReady(), false);
  card.playback.stop();
  card.isStuck = false;
  card.runUntil(3000);
  card.isUnplugged = true;
  card.runUntil(3010);
  assert.equal(card.playback.isReady(), false);
  card.isUnplugged = false;
  card.runUntil(4100);
  assert.deepEqual(card.problems, [null, 'it takes no audio', null, 'it is not connected', null]);
});
