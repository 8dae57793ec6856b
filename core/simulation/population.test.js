import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lookupDxcc } from '../dxcc/lookup.js';
import { MODES, MODE_NAMES } from '../modes.js';
import { createOperator } from './operator.js';
import { createPopulation } from './population.js';
import { createRandom } from './random.js';

const populate = (mode, seed, busy = false) => createPopulation({ mode, random: createRandom(seed), busy });
const slotsOf = (people, mode, count) =>
  Array.from({ length: count }, (_, slot) => people.playSlot(slot * MODES[mode].slotMs));
const kindOf = ({ message }) => message.parts[0].kind;

for (const mode of MODE_NAMES) {
  test(`${mode}: stations call CQ and work each other in both parities, on separate frequencies`, () => {
    const slots = slotsOf(populate(mode, 1), mode, 60);
    for (const parity of [0, 1]) {
      const kinds = slots
        .filter((_, slot) => slot % 2 === parity)
        .flat()
        .map(kindOf);
      assert.deepEqual([...new Set(kinds)].sort(), ['73', 'cq', 'grid', 'rReport', 'report', 'rr73']);
    }
    for (const slot of slots) {
      assert.ok(
        slot.some(sending => kindOf(sending) === 'cq' && sending.snrDb > -3),
        'a loud CQ in every slot',
      );
      assert.ok(slot.slice(1).every((sending, index) => sending.offsetHz - slot[index].offsetHz > MODES[mode].widthHz));
    }
  });
}

test('a busy band has sixty signals a slot, with made-up calls from many entities', () => {
  const slots = slotsOf(populate('FT8', 2, true), 'FT8', 20);
  assert.ok(slots.every(slot => slot.length === 60));
  const calls = slots.flat().map(({ message }) => message.call);
  assert.ok(calls.every(call => /ZZ[A-Z]$/.test(call) && lookupDxcc(call)));
  assert.ok(new Set(calls.map(call => lookupDxcc(call).id)).size > 25);
});

test('the same seed gives the same band', () => {
  const [first, again, other] = [5, 5, 6].map(seed => slotsOf(populate('FT4', seed), 'FT4', 10));
  assert.deepEqual(again, first);
  assert.notDeepEqual(other, first);
});

test('whichever station the user calls, and however late, the contact takes the fewest slots', () => {
  const cases = fc.record({
    seed: fc.nat(),
    choice: fc.nat(),
    delay: fc.constantFrom(0, 2, 4),
    myCall: fc.constantFrom('G9ZZA', 'G9ZZA/P', 'EA8/G9ZZA'),
  });
  fc.assert(
    fc.property(cases, ({ seed, choice, delay, myCall }) => {
      const people = populate('FT8', seed);
      const user = createOperator({ myCall, myGrid: 'IO91' });
      const heard = (sending, slot) => ({
        ...sending.message,
        mode: 'FT8',
        slotStartMs: slot * 15000,
        snrDb: -5,
        offsetHz: sending.offsetHz,
      });
      const callers = slotsOf(people, 'FT8', 13)[12].filter(sending => kindOf(sending) === 'cq');
      const { message } = callers[choice % callers.length];
      user.choose(heard({ message }, 12));

      for (let slot = 13; slot < 17 + delay; slot++) {
        const sendings = people.playSlot(slot * 15000);
        if (slot % 2 === 0) sendings.forEach(sending => user.hear(heard(sending, slot)));
        else if (slot >= 13 + delay) people.hearUser(user.send(slot * 15000), slot * 15000, 1500);
      }
      assert.ok(user.hasWorked(message.call));
    }),
    { seed: 1, numRuns: 150 },
  );
});
