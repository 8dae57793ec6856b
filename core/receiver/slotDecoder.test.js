import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openEngine } from '../../engine/node/index.js';
import { makeAudio } from '../../test/support/signals.js';
import { sweepSearch, wholeSearch } from './searches.js';
import { openSlotDecoder } from './slotDecoder.js';

const CALLS = ['K0ZZB', 'JA0ZZC', 'DL9ZZD', 'VK2ZZE', 'F9ZZF', 'PY2ZZG', 'ZS6ZZH', 'SP9ZZJ'];
const SIGNALS = CALLS.map((call, index) => ({ text: `CQ ${call} EN34`, offsetHz: 400 + 300 * index, snrDb: -22.5 }));

/** How many stations are decoded in each of three turns. Most are too weak for one turn alone. */
async function hearWeakCqs(t, sweptModes) {
  const decoder = await openSlotDecoder(openEngine);
  t.after(() => decoder.engine.close());
  const counts = [];
  for (const turn of [0, 1, 2]) {
    const slot = { mode: 'FT4', slotStartMs: 15_000 * turn };
    const position = 12 * slot.slotStartMs;
    const samples = makeAudio({ mode: 'FT4', signals: SIGNALS, seed: turn + 1 });
    decoder.engine.writeAudio({ origin: 0, rateHz: 12000, firstSample: position, samples });
    counts.push(0);
    await decoder.run({ slot, position, search: wholeSearch('FT4'), depth: 'deep' }, () => counts[turn]++);
    for (const mode of sweptModes) await decoder.sweep({ mode, position, search: sweepSearch(mode) }, 60_000);
  }
  return counts;
}

test('sweeps leave the decoder its memory of signals that are too weak for one slot', async t => {
  const undisturbed = await hearWeakCqs(t, []);
  assert.ok(undisturbed[2] > undisturbed[0], String(undisturbed));
  assert.deepEqual(await hearWeakCqs(t, ['FT4', 'FT8']), undisturbed);
});
