import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { encodeMessage } from '../messages/index.js';
import { bitsToPayload } from '../protocol/bits.js';
import { thirdsOf } from './priorsCodec.js';
import { createDecodeSession } from './session.js';

const raw = (text, dtSec = 0.123) => ({ payload: encodeMessage(text).payload, snrDb: -0.4, dtSec, offsetHz: 1499.6 });
const slot = number => ({ mode: 'FT2', slotStartMs: number * 3750 });
const anyBits = fc.stringMatching(/^[01]{77}$/);

test('a decode is a message with its slot and rounded figures', () => {
  const { text, call, snrDb, dtSec, offsetHz, slotStartMs } = createDecodeSession().accept(
    slot(2),
    raw('CQ K0ZZB EN34'),
  );
  assert.deepEqual([text, call, snrDb, dtSec, offsetHz, slotStartMs], ['CQ K0ZZB EN34', 'K0ZZB', 0, 0.12, 1500, 7500]);
});

test('a burst that two windows hold counts once, and the same message sent again counts again', () => {
  const session = createDecodeSession();
  const first = session.accept(slot(0), raw('CQ K0ZZB EN34', 2.74));
  assert.equal(session.accept(slot(0), raw('CQ K0ZZB EN34', 2.75)), null);
  assert.equal(session.accept(slot(1), raw('CQ K0ZZB EN34', -1)), null);
  assert.notEqual(session.accept(slot(1), raw('CQ K0ZZB EN34', 2.7)).id, first.id);
});

test('hashes are read by the calls heard before and by those of the contact', () => {
  const session = createDecodeSession();
  assert.equal(session.accept(slot(0), raw('K0ZZB <EA8/G9ZZA> -10')).text, 'K0ZZB <...> -10');
  session.accept(slot(1), raw('CQ EA8/G9ZZA'));
  assert.equal(session.accept(slot(2), raw('K0ZZB <EA8/G9ZZA> -10')).call, 'EA8/G9ZZA');
  session.priorsFor(slot(3), { myCall: 'KH6/K0ZZB' });
  assert.equal(session.accept(slot(3), raw('<KH6/K0ZZB> G9ZZA -10')).parts[0].to, 'KH6/K0ZZB');
});

test('a payload is cut after 29 and 58 bits', () => {
  const property = fc.property(anyBits, bits => {
    const expected = [bits.slice(0, 29), bits.slice(29, 58), bits.slice(58)].map(part => parseInt(part, 2));
    assert.deepEqual(thirdsOf(bitsToPayload(bits)), expected);
  });
  fc.assert(property, { seed: 1 });
});

test('any bits and any hints give priors of a bounded size', () => {
  const session = createDecodeSession();
  let count = 0;
  const hints = fc.record({ myCall: fc.option(fc.string()), dxCall: fc.option(fc.string()), rxHz: fc.double() });
  const property = fc.property(anyBits, hints, (bits, typed) => {
    const now = slot(Math.floor(count++ / 300));
    session.accept(now, { ...raw('CQ K0ZZB EN34'), payload: bitsToPayload(`${bits.slice(0, 74)}001`) });
    assert.ok(session.priorsFor(now, typed).length < 150_000);
  });
  fc.assert(property, { seed: 2, numRuns: 1000 });
});
