import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeMessage } from '../messages/index.js';
import { createOperator } from '../sequencer/fixtures/operator.js';
import { createFox } from './fox.js';
import { createRandom } from './random.js';

/** Calls the Fox after `wait` of its slots. */
function callFox(more, wait) {
  const fox = createFox(createRandom(1));
  const me = createOperator('G9ZZA', 'IO91', more);
  for (me.slot = 1000; me.slot < 1030; me.slot++) {
    const sendings = fox.playSlot(15_000 * me.slot);
    for (const { message, offsetHz } of sendings) me.hear(message.text, { offsetHz });
    if (me.slot === 1000 + 2 * wait) me.tap(sendings[0].message.text, { offsetHz: sendings[0].offsetHz });
    const text = me.playSlot();
    if (text) fox.hearUser(encodeMessage(text), 15_000 * me.slot, me.offsetsHz.at(-1));
  }
  return me;
}

test('the Fox works a Hound on either stream, and nobody who calls below 1000 Hz', () => {
  const hounds = [0, 1].map(wait => callFox({ hound: true }, wait));
  assert.deepEqual(hounds.map(me => [me.log.length, ...me.offsetsHz]).sort(), [
    [1, 1850, 310],
    [1, 1850, 370],
  ]);
  assert.equal(callFox({ hound: false, txOffsetHz: 800 }, 0).log.length, 0);
});
