import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { makeAudio, toPcm } from '../../test/support/signals.js';
import { createRandom } from '../simulation/random.js';
import { START_MS, chunksOf, createListener } from './fixtures/listener.js';
import { createTimeline } from './timeline.js';

const TEXT = 'CQ K0ZZB EN34';
const slots = (count, options = {}) =>
  toPcm(
    makeAudio({
      mode: 'FT4',
      durationMs: 7500 * count,
      signals: Array.from({ length: count }, (_, slot) => ({ text: TEXT, dtSec: 0.2 + 7.5 * slot })),
      ...options,
    }),
  );

function assertDts(listener, expected, toleranceSec = 0.021) {
  const found = listener.decodes().map(decode => decode.dtSec);
  assert.equal(found.length, expected.length, `DTs: ${found}`);
  found.forEach((dtSec, index) => assert.ok(Math.abs(dtSec - expected[index]) <= toleranceSec, `DTs: ${found}`));
}

test('an hour with lost packets, bursts, TX gaps and a sound card 100 ppm fast leaves the DT where it was', async t => {
  const listener = await createListener(t, { mode: 'FT8' });
  const random = createRandom(21);
  const samplesPerMs = 12 * (1 + 100e-6);
  const signal = toPcm(makeAudio({ mode: 'FT8', signals: [{ text: TEXT, dtSec: 0.3 }] }));
  // Most slots are silent, to keep the test short.
  const heardSlots = [0, 60, 120, 180, 238];
  const audio = new Int16Array(Math.ceil(3600_000 * samplesPerMs));
  for (const slot of heardSlots) audio.set(signal, Math.round(slot * 15000 * samplesPerMs));

  const chunks = chunksOf(audio, { chunkMs: 100 })
    .map(chunk => {
      const captureMs = START_MS + chunk.firstSample / samplesPerMs;
      const burstMs = 600;
      return {
        ...chunk,
        captureMs: captureMs + random.between(-3, 3),
        arrivalMs: Math.ceil((captureMs + 100) / burstMs) * burstMs,
      };
    })
    .filter(({ captureMs }) => !random.chance(0.02) && Math.floor((captureMs - START_MS) / 15000) % 4 !== 1);
  await listener.play(chunks, { settleEvery: 6 });

  assertDts(
    listener,
    heardSlots.map(() => 0.3),
  );
  assert.deepEqual(
    listener.decodes().map(decode => (decode.slotStartMs - START_MS) / 15000),
    heardSlots,
  );
  const last = listener.decodes().at(-1);
  assert.ok(last.atMs - last.slotStartMs < 16000, 'no backlog has built up');
});

test('late, repeated and shuffled chunks at 48 kHz give the same decode as an orderly stream', async t => {
  const random = createRandom(3);
  const chunks = chunksOf(slots(1, { rateHz: 48000 }), { rateHz: 48000, chunkMs: 10 });
  const shuffled = [...chunks, ...chunks.filter(() => random.chance(0.2))]
    .map(chunk => ({ ...chunk, arrivalMs: chunk.captureMs + random.between(10, 400) }))
    .sort((a, b) => a.arrivalMs - b.arrivalMs);
  const [orderly, muddled] = [await createListener(t, { mode: 'FT4' }), await createListener(t, { mode: 'FT4' })];
  await orderly.play(chunks);
  await muddled.play(shuffled);

  const figures = listener =>
    listener.decodes().map(({ text, snrDb, dtSec, offsetHz }) => [text, snrDb, dtSec, offsetHz]);
  assertDts(orderly, [0.2]);
  assert.deepEqual(figures(muddled), figures(orderly));
});

/** As from Decolink: the capture time is a guess from the arrival, which is up to 500 ms late. */
function timedByArrival(chunks) {
  const random = createRandom(5);
  let arrivalMs = 0;
  return chunks.map(chunk => {
    arrivalMs = Math.max(arrivalMs, chunk.captureMs + 10 + (random.chance(0.01) ? 500 : random.between(1, 30)));
    return { ...chunk, exact: false, captureMs: arrivalMs - 10, arrivalMs };
  });
}

test('a stream without capture times is placed by its sample count and its promptest packets', async t => {
  const listener = await createListener(t, { mode: 'FT4' });
  await listener.play(timedByArrival(chunksOf(slots(2, { rateHz: 48000 }), { rateHz: 48000, chunkMs: 10 })));
  assertDts(listener, [0.2, 0.2]);
});

test('a change of sample rate in the middle of a signal does not lose it', async t => {
  const listener = await createListener(t, { mode: 'FT4' });
  const at = rateHz => chunksOf(slots(1, { rateHz }), { rateHz, chunkMs: 10 });
  await listener.play(timedByArrival([...at(48000).slice(0, 300), ...at(24000).slice(300)]));
  assertDts(listener, [0.2]);
});

test('a step of the clock inside a slot tears no signal, and the slots follow the new time', async t => {
  const listener = await createListener(t, { mode: 'FT4' });
  const stepped = chunk => ({ ...chunk, captureMs: chunk.captureMs + (chunk.firstSample > 12000 * 10 ? 400 : 0) });
  await listener.play(chunksOf(slots(3)).map(stepped));
  assertDts(listener, [0.2, 0.6, 0.6]);
});

for (const stepMs of [3600_000, -3600_000]) {
  test(`decoding goes on, and no gap is claimed, after the clock steps by ${stepMs} ms`, async t => {
    const listener = await createListener(t, { mode: 'FT4' });
    const stepped = chunk => ({ ...chunk, captureMs: chunk.captureMs + (chunk.firstSample > 12000 * 7 ? stepMs : 0) });
    await listener.play(chunksOf(slots(3)).map(stepped));
    assert.deepEqual(
      listener.decodes().map(decode => decode.slotStartMs - START_MS),
      [0, stepMs + 7500, stepMs + 15000],
    );
    assert.deepEqual(listener.of('gap'), []);
  });
}

test('a restarted stream is placed by its capture time, and stragglers from the old one are dropped', async t => {
  const listener = await createListener(t, { mode: 'FT4' });
  const audio = slots(2);
  const before = chunksOf(audio.subarray(0, 12000 * 7));
  const after = chunksOf(audio.subarray(12000 * 8), { streamId: 2, startMs: START_MS + 8000 });
  await listener.play([
    ...before,
    ...after.slice(0, 50),
    { ...before[100], arrivalMs: START_MS + 10_000 },
    ...after.slice(50),
  ]);
  assertDts(listener, [0.2, 0.2]);
});

test('chunks that make no sense are ignored', async t => {
  const listener = await createListener(t, { mode: 'FT4' });
  const faults = [
    { rateHz: 0 },
    { rateHz: 1e9 },
    { firstSample: -1 },
    { firstSample: 1e18 },
    { captureMs: NaN },
    { captureMs: 0 },
  ];
  const chunks = chunksOf(slots(1));
  chunks.splice(80, 0, ...faults.map(fault => ({ ...chunks[0], arrivalMs: START_MS + 3200, ...fault })));
  await listener.play(chunks);
  assertDts(listener, [0.2]);
  assert.deepEqual(listener.of('failed'), []);
});

test('the timeline counts each sample once, whatever the order of the chunks', () => {
  const all = chunksOf(new Int16Array(44100), { rateHz: 44100, chunkMs: 20 });
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...all), { minLength: 1, maxLength: 120 }), chunks => {
      const timeline = createTimeline();
      assert.equal(new Set(chunks.map(timeline.place)).size, 1);
      assert.equal(timeline.filledMs(-Infinity, Infinity), 20 * new Set(chunks).size);
      assert.equal(timeline.utcOf(timeline.head()), Math.max(...chunks.map(chunk => chunk.captureMs)) + 20);
    }),
    { seed: 1 },
  );
});
