// The live receiver searches each slot twice, and the second search must make sense of what the first has found.
import assert from 'node:assert/strict';
import test from 'node:test';
import { renderSlot } from '../../bench/decoder/air.js';
import { chunksOf, createListener } from '../../core/receiver/fixtures/listener.js';
import { createRandom } from '../../core/simulation/random.js';

const signalsOf = rows =>
  rows.map(([offsetHz, dtSec, snrDb, changes], index) => ({
    text: `CQ K${index}ZZB EN34`,
    offsetHz,
    dtSec,
    snrDb,
    channel: 'steady',
    ...changes,
  }));

async function assertHeard(t, signals) {
  const listener = await createListener(t, { mode: 'FT8', depth: 'normal' });
  await listener.play(chunksOf(renderSlot('FT8', signals, 12000, createRandom(1))));
  assert.deepEqual(listener.texts().sort(), signals.map(signal => signal.text).sort());
}

test('through a wandering receiver, both searches of a slot decode, and a late station is heard under an early one', async t => {
  const tuningErrorHz = sec => 3 * (sec - 7) + (sec > 6 ? 7 : 0);
  const rows = [
    [500, 0, -8],
    [900, 0.2, -5],
    [1400, 0.1, 0],
    [1410, 3.3, -17],
    [2000, 0.4, -10],
    [2500, 0, -21],
  ];
  await assertHeard(t, signalsOf(rows.map(row => [...row, { tuningErrorHz }])));
});

test('a drifting signal that the first search has found is subtracted by the second', async t => {
  const tuningErrorHz = sec => sec - 7;
  await assertHeard(
    t,
    signalsOf([
      [1400, 0, 10, { tuningErrorHz }],
      [1405, 3.4, -18],
      [600, 0, 0],
      [2200, 0, 0],
    ]),
  );
});
