import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callingCq, sends } from './fixtures/openings.js';
import { createOperator } from './fixtures/operator.js';

test('a pile-up is worked by priority and then by strength, with no CQ between', () => {
  const me = callingCq();
  let callers = [
    ['K0ZZB', 0, 20],
    ['K1ZZB', 1, -3],
    ['K2ZZB', 2, -19],
    ['K3ZZB', 1, 4],
    ['K4ZZB', 2, -11],
  ];
  const call = () => callers.forEach(([from, priority, snrDb]) => me.hear(`G9ZZA ${from} EN34`, { priority, snrDb }));
  while (callers.length > 0) {
    call();
    const [partner] = me.send().split(' ');
    callers = callers.filter(([from]) => from !== partner);
    call();
    me.hear(`G9ZZA ${partner} R-08`);
    me.send();
  }
  assert.deepEqual(
    me.log.map(({ dxCall }) => dxCall),
    ['K4ZZB', 'K2ZZB', 'K3ZZB', 'K1ZZB', 'K0ZZB'],
  );
});

test('after a contact I go on to a caller who stood by, but not to one who has gone', () => {
  const me = callingCq();
  me.hear('G9ZZA K0ZZB EN34', { snrDb: 20 });
  me.hear('G9ZZA VK9ZZD QH29', { snrDb: 9 });
  me.hear('G9ZZA DL0ZZE JO62', { snrDb: 8 });
  me.send();
  me.hear('G9ZZA K0ZZB R-08');
  me.hear('G9ZZA JA0ZZC PM95');
  me.hear('G9ZZA DL0ZZE JO62', { snrDb: 8 });
  me.send();
  me.hear('CQ DL0ZZE JO62');
  assert.equal(me.send(), 'JA0ZZC G9ZZA -10');
});

test('a caller who cannot hear me does not keep the others waiting for ever', () => {
  const me = callingCq();
  const replies = Array.from({ length: 7 }, () => {
    me.hear('G9ZZA K0ZZB EN34', { snrDb: 20 });
    me.hear('G9ZZA JA0ZZC PM95');
    return me.send();
  });
  assert.deepEqual(replies.slice(5), ['K0ZZB G9ZZA +20', 'JA0ZZC G9ZZA -10']);
});

test('a Hound calls above 1000 Hz while the Fox works others, reports on his frequency, and sends no 73', () => {
  const me = createOperator('G9ZZA', 'IO91', { hound: true, txOffsetHz: 700 });
  me.slot = 1000;
  me.tap('CQ KH1/KH7Z', { offsetHz: 300 });
  for (let period = 0; period < 9; period++) {
    assert.equal(me.send(), 'KH7Z G9ZZA IO91');
    me.hear('JA0ZZC KH7Z -03', { offsetHz: 1700 });
  }
  me.hear('JA0ZZC RR73; G9ZZA <KH1/KH7Z> -08', { offsetHz: 420 });
  me.hear('VK9ZZD KH7Z -03', { offsetHz: 480 });
  assert.deepEqual(sends(me, 3), Array(3).fill('KH7Z G9ZZA R-10'));
  me.hear('G9ZZA KH7Z RR73', { offsetHz: 300 });
  assert.deepEqual([me.send(), me.state.armed, me.logged()], [null, false, [['KH1/KH7Z', null, -10, -8]]]);
  assert.deepEqual(me.offsetsHz, [...Array(9).fill(1700), 420, 720, 720]);
});
