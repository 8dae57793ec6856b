import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createOperator } from './fixtures/operator.js';

const SLOTS = 38;
const formsOf = base => fc.constantFrom(base, base, `${base}/P`, `${base}/R`, `EA8/${base}`);

/** A calls CQ and B taps it once. Each slot's fate is drawn: heard, lost, or found only after the next slot began. */
function play({ callA, callB, skipsLocator, fates, halt }) {
  const stations = [createOperator(callA), createOperator(callB)];
  const [a, b] = stations;
  const sentAfterHalt = [];
  let hasTapped = false;
  let halted = null;
  let deliverLate = null;
  a.act('cq');

  fates.forEach((fate, index) => {
    const slot = 1000 + index;
    if (halt?.at === index) (halted = stations[halt.who]).act('halt');
    const texts = stations.map(station => Object.assign(station, { slot }).playSlot());
    if (halted && texts[halt.who]) sentAfterHalt.push(texts[halt.who]);
    deliverLate?.();
    deliverLate = null;

    const sender = texts.findIndex(Boolean);
    if (sender < 0 || texts.every(Boolean) || fate === 'lost') return;
    const deliver = () => {
      const listener = stations[1 - sender];
      listener.hear(texts[sender], { slot, snrDb: -index });
      if (listener !== b || hasTapped || halted === b) return;
      hasTapped = true;
      b.tap(texts[sender], { slot });
      if (skipsLocator && !callB.includes('/')) b.act({ type: 'pickStep', step: 'report' });
    };
    if (fate === 'late') deliverLate = deliver;
    else deliver();
  });
  return { a, b, sentAfterHalt };
}

const contact = { callA: formsOf('G9ZZA'), callB: formsOf('K0ZZB'), skipsLocator: fc.boolean() };

test('two sequencers complete a contact whatever their calls', () => {
  const completes = drawn => {
    const { a, b } = play({ ...drawn, fates: Array(10).fill('heard') });
    assert.deepEqual([a.log.map(qso => qso.dxCall), b.log.map(qso => qso.dxCall)], [[drawn.callB], [drawn.callA]]);
  };
  fc.assert(fc.property(fc.record(contact), completes), { seed: 1, numRuns: 150 });
});

test('two sequencers with random loss never log a contact twice, agree on reports, and never send after Halt', () => {
  const fates = fc.array(fc.constantFrom('heard', 'heard', 'lost', 'lost', 'late'), {
    minLength: SLOTS,
    maxLength: SLOTS,
  });
  const halt = fc.option(fc.record({ who: fc.nat(1), at: fc.nat(SLOTS) }), { freq: 2 });
  let completed = 0;
  const holds = drawn => {
    const { a, b, sentAfterHalt } = play(drawn);
    assert.deepEqual(sentAfterHalt, []);
    assert.ok(a.log.length <= 1 && b.log.length <= 1);
    for (const [one, other] of [
      [a, b],
      [b, a],
    ]) {
      if (one.log.length) assert.equal(one.log[0].rcvdDb, other.state.attempt.sentDb);
    }
    completed += a.log.length * b.log.length;
  };
  fc.assert(fc.property(fc.record({ ...contact, fates, halt }), holds), { seed: 2, numRuns: 1500 });
  assert.ok(completed > 500, `only ${completed} runs completed a contact`);
});
