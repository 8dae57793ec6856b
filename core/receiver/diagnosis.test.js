import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeAudio, toPcm } from '../../test/support/signals.js';
import { MODES, MODE_NAMES, slotStartOf } from '../modes.js';
import { payloadToTones } from '../protocol/tones.js';
import { createOperator } from '../simulation/operator.js';
import { START_MS, chunksOf, createListener } from './fixtures/listener.js';
import { listenWithWrongClock } from './fixtures/wrongClock.js';

const sweepsOf = ({ requests }) => requests.filter(request => request.priors.length === 0);
const offersOf = listener => listener.of('findings').filter(findings => findings.clockErrorMs !== null);

/** Answers the next CQ by the receiver's clock, and says whether the contact completed. */
async function workSomeone(air, mode) {
  const { slotMs, txStartMs } = MODES[mode];
  const operator = createOperator({ myCall: 'G9ZZA', myGrid: 'IO91' });
  const toNextSlot = () => air.run(slotStartOf(mode, air.now()) + slotMs - air.now());
  await toNextSlot();
  air.decodes.length = 0;
  await toNextSlot();
  const cqs = air.decodes.filter(decode => decode.parts[0].kind === 'cq');
  operator.choose(cqs.sort((a, b) => b.snrDb - a.snrDb)[0]);
  air.onDecodes = decodes => decodes.forEach(operator.hear);
  for (let over = 0; over < 2; over++) {
    const tones = payloadToTones(operator.send(air.now()).payload, mode);
    air.band.hear({ mode, tones, offsetHz: 1500, startMs: air.trueMs + txStartMs });
    await air.run(2 * slotMs);
  }
  return operator.contactCount() === 1;
}

for (const mode of MODE_NAMES) {
  const { slotMs } = MODES[mode];
  const slots = mode === 'FT2' ? 3 : 2; // It needs twice as many stations.

  for (const errorMs of [-7000 / 15000, 3200 / 15000].map(share => Math.round(share * slotMs))) {
    test(`${mode}: a clock ${errorMs} ms off is found within ${slots} slots and set, and a contact completes`, async t => {
      const air = await listenWithWrongClock(t, { mode, errorMs, startMs: START_MS + slotMs / 3 });
      await air.run(slots * slotMs);
      const { clockErrorMs } = air.findings.at(-1);
      assert.ok(Math.abs(clockErrorMs - errorMs) <= 200, `${clockErrorMs} ms`);

      air.setOffset(-clockErrorMs);
      assert.equal(air.findings.at(-1).clockErrorMs, null, 'the offer goes at once');
      const count = air.findings.length;
      assert.ok(await workSomeone(air, mode));
      assert.equal(air.findings.length, count, 'and does not come back');
    });
  }

  test(`${mode}: a right clock costs one sweep at most, and none with a time server`, async t => {
    for (const isClockKnown of [false, true]) {
      const air = await listenWithWrongClock(t, { mode, errorMs: 0, startMs: START_MS + slotMs / 2, isClockKnown });
      await air.run(6 * slotMs);
      assert.deepEqual(air.findings, []);
      assert.ok(sweepsOf(air).length <= (isClockKnown ? 0 : 1));
    }
  });

  test(`${mode}: noise gives no time, and is called a quiet band from the third slot`, async t => {
    const listener = await createListener(t, { mode, isClockKnown: false });
    await listener.play(chunksOf(toPcm(makeAudio({ mode, signals: [], durationMs: 10 * slotMs }))), { settleEvery: 5 });
    const [{ atMs, clockErrorMs, whyEmpty }, ...later] = listener.of('findings');
    assert.deepEqual([clockErrorMs, whyEmpty, later], [null, { cause: 'quiet' }, []]);
    assert.equal(Math.ceil((atMs - START_MS) / slotMs), 3);
  });

  for (const bandMode of MODE_NAMES.filter(name => name !== mode)) {
    test(`${mode}: a band full of ${bandMode} is named, until the dial moves`, async t => {
      const air = await listenWithWrongClock(t, { mode, bandMode, errorMs: 0, isClockKnown: true });
      await air.run(Math.max(3 * slotMs, 1.5 * MODES[bandMode].slotMs) + 100);
      assert.deepEqual(air.findings.at(-1).whyEmpty, { cause: 'mode', heardMode: bandMode });
      air.receiver.configure({ dialHz: 14_074_000 });
      assert.equal(air.findings.at(-1).whyEmpty, null);
    });
  }
}

test('a clock that is only 1.4 s off, so that everything decodes, is found too', async t => {
  const air = await listenWithWrongClock(t, { mode: 'FT8', errorMs: 1400 });
  await air.run(30_000);
  assert.ok(air.decodes.length > 20 && Math.abs(air.findings.at(-1).clockErrorMs - 1400) <= 100);
});

test('setting the clock by hand leaves the rest of the error on offer', async t => {
  const air = await listenWithWrongClock(t, { mode: 'FT4', errorMs: 3000 });
  await air.run(15_000);
  const { clockErrorMs } = air.findings.at(-1);
  air.setOffset(-500);
  assert.equal(air.findings.at(-1).clockErrorMs, clockErrorMs - 500);
});

test('a clock that was right and is then put wrong is found', async t => {
  const air = await listenWithWrongClock(t, { mode: 'FT4', errorMs: 0 });
  await air.run(15_000);
  air.setOffset(-3000);
  await air.run(15_000);
  assert.ok(Math.abs(air.findings.at(-1).clockErrorMs + 3000) <= 200);
});

test('with a time server, audio that is seconds late is explained after three slots', async t => {
  const air = await listenWithWrongClock(t, { mode: 'FT4', errorMs: 3000, isClockKnown: true });
  await air.run(3 * 7500);
  assert.deepEqual(air.findings.at(-1).whyEmpty, { cause: 'clock' });
});

/** Strong stations, each `lateSec` after the start of every slot. */
const lateStations = (texts, lateSec, slots) =>
  toPcm(
    makeAudio({
      mode: 'FT8',
      durationMs: 15_000 * slots,
      signals: Array.from({ length: slots }, (_, slot) =>
        texts(slot).map((text, index) => ({
          text,
          offsetHz: 600 + 300 * index,
          dtSec: 15 * slot + lateSec,
          snrDb: 15,
        })),
      ).flat(),
    }),
  );

for (const lateSec of [1.5, 5.76]) {
  test(`one station that is ${lateSec} s late never sets our clock`, async t => {
    const listener = await createListener(t, { mode: 'FT8', isClockKnown: false });
    const audio = lateStations(slot => [`K${slot}ZZB JA0ZZC -1${slot}`], lateSec, 6);
    await listener.play(chunksOf(audio), { settleEvery: 5 });
    assert.deepEqual(offersOf(listener), []);
    if (lateSec > 4) assert.ok(listener.of('findings').some(({ whyEmpty }) => whyEmpty?.cause === 'clock'));
  });
}

test('our own signal has no vote', async t => {
  const texts = () => ['CQ K0ZZB EN34', 'CQ JA0ZZC PM97', 'CQ VK9ZZD RG29', 'CQ G9ZZA IO91'];
  for (const [myCall, offers] of Object.entries({ G9ZZA: 0, DL1ZZA: 1 })) {
    const listener = await createListener(t, { mode: 'FT8', isClockKnown: false, hints: { myCall } });
    await listener.play(chunksOf(lateStations(texts, 1.5, 2)), { settleEvery: 5 });
    assert.equal(offersOf(listener).length, offers);
  }
});

for (const [cause, gain] of Object.entries({ silent: 0, faint: 0.02, clipped: 100 })) {
  test(`three slots of ${cause} audio are called so, and a decode ends that`, async t => {
    const listener = await createListener(t, { mode: 'FT4' });
    const audio = makeAudio({ mode: 'FT4', signals: [{ text: 'CQ K0ZZB EN34', dtSec: 22.5 }], durationMs: 30_000 });
    const level = (sample, index) => Math.max(-1, Math.min(1, index < 12 * 22_500 ? gain * sample : sample));
    await listener.play(chunksOf(toPcm(audio.map(level))), { settleEvery: 3 });
    assert.deepEqual(
      listener.of('findings').map(({ whyEmpty }) => whyEmpty),
      [{ cause }, null],
    );
  });
}

test('a radio that is mute in every other slot, because it transmits, is not called silent', async t => {
  const listener = await createListener(t, { mode: 'FT4' });
  const audio = makeAudio({ mode: 'FT4', signals: [], durationMs: 45_000 });
  await listener.play(chunksOf(toPcm(audio.map((sample, index) => (index % 180_000 < 90_000 ? 0 : sample)))));
  assert.deepEqual(
    listener.of('findings').map(({ whyEmpty }) => whyEmpty),
    [{ cause: 'quiet' }],
  );
});

test('a step of the clock reaches a stream without capture times at once', async t => {
  const listener = await createListener(t, { mode: 'FT4' });
  const signals = [{ text: 'CQ K0ZZB EN34', dtSec: 5.5 }];
  const chunks = chunksOf(toPcm(makeAudio({ mode: 'FT4', signals, durationMs: 13_000 })), { exact: false });
  await listener.play(chunks.slice(0, 120));
  listener.receiver.configure({ clockOffsetMs: 2000 });
  await listener.play(chunks.slice(120).map(chunk => ({ ...chunk, captureMs: chunk.captureMs + 2000 })));
  assert.deepEqual(
    listener.decodes().map(({ slotStartMs, dtSec }) => [slotStartMs - START_MS, dtSec]),
    [[7500, 0]],
  );
});
