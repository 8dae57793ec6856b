import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { makeAudio, toPcm } from '../../test/support/signals.js';
import { watchEngine } from '../../test/support/watchedEngine.js';
import { MODES, MODE_NAMES } from '../modes.js';
import { START_MS, chunksOf, createListener } from './fixtures/listener.js';
import { createReceiver } from './receiver.js';
import { signalEndMs } from './searches.js';

const CQ = 'CQ K0ZZB EN34';
const REPLY = 'G9ZZA K0ZZB -11';
const OTHER = 'CQ JA0ZZC PM97';
const streamOf = options => chunksOf(toPcm(makeAudio(options)));
const repeated = (mode, count) =>
  streamOf({
    mode,
    durationMs: count * MODES[mode].slotMs,
    signals: Array.from({ length: count }, (_, slot) => ({ text: CQ, dtSec: (slot * MODES[mode].slotMs) / 1000 })),
  });
const gapsOf = listener => listener.of('gap').map(({ fromMs, toMs }) => [fromMs - START_MS, toMs - START_MS]);

for (const mode of MODE_NAMES) {
  const { slotMs } = MODES[mode];

  test(`${mode}: decodes come before the slot ends, each once`, async t => {
    const listener = await createListener(t, { mode });
    const signals = [
      { text: CQ, offsetHz: 700, snrDb: -8 },
      { text: OTHER, dtSec: -0.2 },
    ];
    await listener.play(streamOf({ mode, signals, durationMs: 1.6 * slotMs }));

    assert.deepEqual(listener.texts().sort(), [OTHER, CQ]);
    const [{ atMs, ...ended }] = listener.of('slotEnded');
    assert.ok(atMs < START_MS + slotMs && listener.decodes().every(decode => decode.atMs <= atMs));
    const facts = { decodeCount: 2, late: false, depth: 'fast', depthCut: false, missingMs: 0 };
    assert.deepEqual(ended, { type: 'slotEnded', mode, slotStartMs: START_MS, ...facts });
    assert.ok(listener.requests.length <= 2, 'a main search, and at most one for the rest');
  });

  test(`${mode}: the partner's reply is handed over as his signal ends`, async t => {
    const listener = await createListener(t, { mode, hints: { myCall: 'G9ZZA', dxCall: 'K0ZZB', rxHz: 700 } });
    const dtSec = 0.15;
    const signals = [
      { text: CQ, offsetHz: 700, dtSec },
      { text: REPLY, offsetHz: 700, dtSec: dtSec + slotMs / 500, snrDb: -10 },
      { text: OTHER, dtSec: slotMs / 500, snrDb: 10 },
    ];
    await listener.play(streamOf({ mode, signals, durationMs: 3 * slotMs }));

    assert.deepEqual(listener.texts(), [CQ, REPLY, OTHER]);
    assert.ok(listener.decodes()[1].atMs <= START_MS + 2 * slotMs + signalEndMs(mode, dtSec));
  });
}

test('a weak FT8 station that starts 2.3 s late is still heard, under its own slot', async t => {
  const listener = await createListener(t, { mode: 'FT8', depth: 'deep' });
  await listener.play(streamOf({ mode: 'FT8', signals: [{ text: CQ, dtSec: 2.3, snrDb: -20 }], durationMs: 16000 }));
  assert.deepEqual(
    listener.decodes().map(({ text, slotStartMs }) => [text, slotStartMs]),
    [[CQ, START_MS]],
  );
});

test('so is a stronger one that starts 3.1 s late', async t => {
  const listener = await createListener(t, { mode: 'FT8' });
  await listener.play(streamOf({ mode: 'FT8', signals: [{ text: CQ, dtSec: 3.1, snrDb: -12 }], durationMs: 16000 }));
  assert.deepEqual(listener.texts(), [CQ]);
});

test('FT2 bursts that ignore the slots are each heard once', async t => {
  const listener = await createListener(t, { mode: 'FT2' });
  const starts = [0.25, 0.8, 1.9, 2.75, 3.3, 4.6, 6.49];
  const signals = starts.map((dtSec, index) => ({
    text: `CQ K${index}ZZB EN34`,
    dtSec,
    offsetHz: 400 + 300 * index,
    snrDb: -8,
  }));
  await listener.play(streamOf({ mode: 'FT2', signals, durationMs: 15000 }));
  assert.deepEqual(
    listener.texts().sort(),
    signals.map(signal => signal.text),
  );
});

test('on a device that keeps running late the depth is cut, with notice, and restored when there is time again', async t => {
  let costMs = { deep: 2000, normal: 400, fast: 50 };
  const slowly = engine => ({
    decode: async request => ({ ...(await engine.decode(request)), elapsedMs: costMs[request.depth] }),
  });
  const listener = await createListener(t, { mode: 'FT4', depth: 'deep' }, slowly);
  const chunks = repeated('FT4', 13);
  await listener.play(chunks.slice(0, 750), { settleEvery: 10 });
  costMs = { deep: 200, normal: 50, fast: 10 };
  await listener.play(chunks.slice(750), { settleEvery: 10 });

  const ended = listener.of('slotEnded');
  assert.deepEqual(
    ended.map(slot => slot.depth),
    ['deep', 'deep', ...Array(10).fill('normal'), 'deep'],
  );
  assert.ok(ended.every(slot => slot.depthCut === (slot.depth === 'normal')));
  assert.ok(listener.requests.every(request => request.budgetMs <= 7500 / 2));
});

test('a search that its deadline cuts short is reported as late', async t => {
  const listener = await createListener(t, { mode: 'FT4' }, () => ({
    decode: async () => ({ cut: true, elapsedMs: 3750 }),
  }));
  await listener.play(repeated('FT4', 1));
  assert.deepEqual(
    listener.of('slotEnded').map(slot => slot.late),
    [true],
  );
});

test('after twenty minutes asleep every slot was either decoded or is in a reported gap', async t => {
  const listener = await createListener(t, { mode: 'FT4' });
  const sleepMs = 20 * 60_000;
  const chunks = repeated('FT4', 2);
  await listener.play(chunks);
  listener.nowMs += sleepMs - 15000;
  await listener.wait(100);
  const later = chunk => ({
    ...chunk,
    firstSample: chunk.firstSample + 12 * sleepMs,
    captureMs: chunk.captureMs + sleepMs,
  });
  await listener.play(chunks.map(later));

  assert.deepEqual(
    listener.decodes().map(decode => decode.slotStartMs - START_MS),
    [0, 7500, sleepMs, sleepMs + 7500],
  );
  assert.deepEqual(gapsOf(listener), [[15000, sleepMs]]);
  assert.ok(listener.of('row').length < 250, 'the waterfall is not flooded');
});

test('slots are decoded from arriving audio alone, when timers have stopped', async t => {
  const listener = await createListener(t, { mode: 'FT4' });
  listener.receiver.tick = () => {};
  await listener.play(repeated('FT4', 2));
  assert.deepEqual(listener.texts(), [CQ, CQ]);
});

test('when the audio stops, the slot is decoded as it is, with the missing time', async t => {
  const listener = await createListener(t, { mode: 'FT4' });
  await listener.play(repeated('FT4', 1).slice(0, 140));
  await listener.wait(1200);
  assert.deepEqual(listener.texts(), [CQ]);
  assert.deepEqual(
    listener.of('slotEnded').map(slot => slot.missingMs),
    [1000],
  );
});

test('audio that was held up until after the search is searched again', async t => {
  const listener = await createListener(t, { mode: 'FT4' });
  const chunks = repeated('FT4', 2);
  await listener.play(chunks.slice(0, 50));
  await listener.wait(4800);
  assert.deepEqual(listener.texts(), []);
  await listener.play(chunks.slice(50, 200).map(chunk => ({ ...chunk, arrivalMs: START_MS + 8000 })));
  assert.deepEqual(listener.texts(), [CQ]);
});

/** Three FT8 slots with three stations each, of which `heldUp` takes the chunks from `fromMs` to `toMs`. */
function interrupted(fromMs, toMs) {
  const signals = [0, 1, 2].flatMap(slot =>
    [0, 1, 2].map(n => ({
      text: `CQ K${slot}ZZ${'ABC'[n]} EN34`,
      offsetHz: 600 + 500 * n,
      dtSec: 15 * slot,
      snrDb: -18,
    })),
  );
  const chunks = streamOf({ mode: 'FT8', signals, durationMs: 45_000 });
  const [before, heldUp, after] = [[0, fromMs / 40], [fromMs / 40, toMs / 40], [toMs / 40]].map(cut =>
    chunks.slice(...cut),
  );
  const arrived = heldUp.map(chunk => ({ ...chunk, arrivalMs: START_MS + toMs }));
  return { texts: signals.map(signal => signal.text), before, heldUp: arrived, after };
}

for (const [fromMs, toMs] of [
  [21_000, 31_000],
  [17_000, 37_000],
]) {
  test(`audio that stalls from ${fromMs} to ${toMs} ms, across a slot's end, and then arrives loses nothing`, async t => {
    const listener = await createListener(t, { mode: 'FT8' });
    const { texts, before, heldUp, after } = interrupted(fromMs, toMs);
    await listener.play(before);
    await listener.wait(toMs - fromMs);
    await listener.play([...heldUp, ...after]);
    assert.deepEqual(listener.texts().sort(), texts);
    assert.equal(listener.of('slotEnded').length, 3);
    assert.deepEqual(gapsOf(listener), []);
  });
}

test('audio that stalls across a slot’s end and never arrives is marked, once, from end to end', async t => {
  const listener = await createListener(t, { mode: 'FT8' });
  const { before, after } = interrupted(21_000, 31_000);
  await listener.play(before);
  await listener.wait(10_000);
  await listener.play(after);
  assert.deepEqual(gapsOf(listener), [[21_000, 31_000]]);
});

test('packets that are sent again after the slot has ended are searched', async t => {
  const listener = await createListener(t, { mode: 'FT2' });
  const chunks = repeated('FT2', 3).map((chunk, index) => ({ ...chunk, isLost: index >= 28 && index < 96 }));
  const resent = chunks.filter(chunk => chunk.isLost).map(chunk => ({ ...chunk, arrivalMs: START_MS + 4000 }));
  await listener.play(chunks.slice(0, 100).filter(chunk => !chunk.isLost));
  assert.deepEqual(listener.texts(), []);
  await listener.play([...resent, ...chunks.slice(100)]);
  assert.deepEqual(listener.texts(), [CQ, CQ, CQ]);
  assert.deepEqual(gapsOf(listener), []);
});

test('a slot with too little audio to decode is marked', async t => {
  const listener = await createListener(t, { mode: 'FT4' });
  await listener.play(repeated('FT4', 4).filter((_, index) => index < 188 || index >= 375 || index % 10 === 0));
  assert.deepEqual(gapsOf(listener), [[7500, 15_000]]);
});

test('beginning late in a slot is no gap, and a change of mode takes effect in the slot in progress', async t => {
  const listener = await createListener(t, { mode: 'FT8' });
  const chunks = repeated('FT4', 3).slice(350);
  await listener.play(chunks.slice(0, 100));
  listener.receiver.configure({ mode: 'FT4' });
  await listener.play(chunks.slice(100));
  assert.deepEqual(
    listener.decodes().map(({ mode, slotStartMs }) => [mode, slotStartMs - START_MS]),
    [['FT4', 15000]],
  );
  assert.deepEqual(listener.of('gap'), []);
});

test('rows and levels come 7.5 times a second, and show the signal', async t => {
  const listener = await createListener(t, { mode: 'FT8' });
  await listener.play(streamOf({ mode: 'FT8', signals: [{ text: CQ, offsetHz: 1000 }], durationMs: 4000 }));
  assert.equal(listener.of('row').length, 30);
  const { bins, maxHz, utcMs } = listener.of('row').at(-1);
  const loudestHz = (bins.indexOf(Math.max(...bins)) * maxHz) / bins.length;
  assert.ok(loudestHz > 990 && loudestHz < 1055 && Math.abs(utcMs - START_MS - 3870) < 10);
  assert.ok(Math.abs(listener.of('level').at(-1).rms - 0.0184) < 0.001);
});

test('audio that comes while the engine is opening is decoded, and nothing is emitted after close', async () => {
  const { openEngine, settled } = watchEngine();
  const events = [];
  const receiver = createReceiver({ openEngine, now: () => START_MS, emit: event => events.push(event) });
  receiver.configure({ mode: 'FT4', depth: 'fast' });
  const chunks = repeated('FT4', 3);
  chunks.slice(0, 300).forEach(receiver.pushAudio);
  await settled();
  assert.deepEqual(
    events.flatMap(event => event.decodes ?? []).map(decode => decode.text),
    [CQ],
  );

  const count = events.length;
  chunks.slice(300).forEach(receiver.pushAudio);
  receiver.close();
  receiver.tick();
  await nextTurn();
  assert.equal(events.length, count);
});

test('an engine that cannot be opened is reported', async () => {
  const events = [];
  createReceiver({
    openEngine: () => Promise.reject(new Error('no compiler')),
    now: () => 0,
    emit: event => events.push(event),
  });
  await nextTurn();
  assert.deepEqual(events, [{ type: 'failed', message: 'no compiler' }]);
});
