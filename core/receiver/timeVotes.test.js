import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MODES, MODE_NAMES } from '../modes.js';
import { createRandom } from '../simulation/random.js';
import { createTimeline } from './timeline.js';
import { createTimeVotes } from './timeVotes.js';

/** Each station is punctual by a clock that ours is `errorMs` ahead of. */
function votesOf(mode, errorsMs, changes = () => ({})) {
  const { slotMs, txStartMs, nominalStartMs } = MODES[mode];
  const timeline = createTimeline();
  const votes = createTimeVotes(mode, timeline);
  errorsMs.forEach((errorMs, index) => {
    const position = 12 * ((index % 3) * slotMs + txStartMs - nominalStartMs + 100 + errorMs);
    votes.add({ call: `K${index}ZZB`, offsetHz: 200 + 80 * index, position, ...changes(index) });
  });
  return { ...votes, timeline };
}

test('any error of up to half a slot is found, though a quarter of the stations are wrong', () => {
  const share = fc.integer({ min: -500, max: 500 }).map(thousandths => thousandths / 1000);
  const scatter = fc.array(fc.integer({ min: -70, max: 70 }), { minLength: 9, maxLength: 24 });
  const property = fc.property(
    fc.constantFrom(...MODE_NAMES),
    share,
    scatter,
    fc.array(share, { maxLength: 3 }),
    (mode, error, scatterMs, strays) => {
      const { slotMs } = MODES[mode];
      const errorsMs = [...scatterMs.map(ms => error * slotMs + ms), ...strays.map(stray => stray * slotMs)];
      const foundMs = votesOf(mode, errorsMs).consensusMs();
      const missMs = Math.abs(foundMs - error * slotMs) % slotMs;
      assert.ok(foundMs !== null && Math.abs(foundMs) <= slotMs / 2 && Math.min(missMs, slotMs - missMs) <= 71);
    },
  );
  fc.assert(property, { seed: 9, numRuns: 200 });
});

test('three stations are too few, and half of them are no majority', () => {
  assert.equal(votesOf('FT8', [3000, 3000, 3000, 3000]).consensusMs(), 3000);
  assert.equal(votesOf('FT8', [3000, 3000, 3000]).consensusMs(), null);
  assert.equal(votesOf('FT8', [3000, 3000, 3000, 3000, 0, 0, 0, 0]).consensusMs(), null);
});

test('one station counts once, on however many frequencies and under however many misread calls', () => {
  const errorsMs = Array(8).fill(3000);
  assert.equal(votesOf('FT8', errorsMs, () => ({ call: 'K0ZZB' })).consensusMs(), null);
  assert.equal(votesOf('FT8', errorsMs, index => ({ offsetHz: 1500 + (index % 2) })).consensusMs(), null);
});

test('FT2 stations that ignore the slots agree on nothing', () => {
  const random = createRandom(2);
  for (let band = 0; band < 500; band++) {
    const errorsMs = Array.from({ length: 8 + (band % 8) }, () => random.between(0, 3750));
    assert.equal(votesOf('FT2', errorsMs).consensusMs(), null);
  }
});

test('votes stay true when the clock is set, and lapse after twenty minutes', () => {
  const { consensusMs, timeline } = votesOf('FT8', [3000, 3000, 3000, 3000]);
  timeline.shiftClock(-2000);
  assert.equal(consensusMs(), 1000);
  const samples = new Int16Array(480);
  for (const atMs of [0, 21 * 60_000]) {
    timeline.place({ streamId: 1, rateHz: 12000, firstSample: 12 * atMs, samples, captureMs: atMs, exact: true });
  }
  assert.equal(consensusMs(), null);
});
