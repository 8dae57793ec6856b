import assert from 'node:assert/strict';
import { test } from 'node:test';
import { afterMyRReport, callingCq, sends } from './fixtures/openings.js';
import { createOperator } from './fixtures/operator.js';

const LEAVINGS = {
  Halt: me => me.act('halt'),
  'a tap on another CQ': me => me.tap('CQ JA0ZZC PM95'),
  'a tap on a newer line of his': me => me.tap('CQ K0ZZB EN34'),
  'running out of repeats': me => sends(me, 6),
  CQ: me => me.act('cq'),
  Dismiss: me => me.act('dismiss'),
  Stop: me => me.act('stop'),
  'a change of mode': me => me.act({ type: 'moved', place: { mode: 'FT4' } }),
};

for (const [name, leave] of Object.entries(LEAVINGS)) {
  test(`a sign-off after ${name} is logged once, and nothing is sent for it`, () => {
    for (const signOff of ['RR73', 'RRR', '73']) {
      const me = afterMyRReport();
      leave(me);
      for (let times = 0; times < 2; times++) {
        me.hear(`G9ZZA K0ZZB ${signOff}`);
        assert.doesNotMatch(me.send() ?? '', /K0ZZB/);
      }
      assert.deepEqual(me.logged(), [['K0ZZB', 'EN34', -10, -5]]);
    }
  });
}

test('a report that came after Halt counts, for Resume and for a later sign-off', () => {
  const me = callingCq();
  me.hear('G9ZZA K0ZZB EN34');
  me.send();
  me.act('halt');
  me.hear('G9ZZA K0ZZB R-08');
  me.act('enable');
  assert.deepEqual([me.send(), me.send(), me.log.length], ['K0ZZB G9ZZA RR73', 'CQ G9ZZA IO91', 1]);
});

test('a late sign-off without both reports logs nothing', () => {
  const me = callingCq();
  me.hear('G9ZZA K0ZZB EN34');
  me.send();
  me.act('halt');
  me.hear('G9ZZA K0ZZB RR73');
  assert.deepEqual(me.log, []);
});

test('what was heard on another dial can complete a contact, and is never answered', () => {
  const me = afterMyRReport();
  me.act('cq');
  for (const text of ['G9ZZA K0ZZB RR73', 'G9ZZA JA0ZZC PM95'])
    me.act({ type: 'heardElsewhere', heard: me.decode(text) });
  assert.deepEqual([me.send(), me.log.length, me.state.waiting], ['CQ G9ZZA IO91', 1, []]);
});

test('the same station on another band is another contact, each with its own frequency', () => {
  const me = createOperator('G9ZZA');
  for (const dialHz of [14_074_000, 7_074_000]) {
    me.act({ type: 'moved', place: { mode: 'FT8', dialHz } });
    me.tap('G9ZZA K0ZZB -05', { dialHz });
    me.send();
    me.hear('G9ZZA K0ZZB RR73', { dialHz });
  }
  assert.deepEqual(
    me.log.map(({ sentAs }) => sentAs.freqHz),
    [14_075_850, 7_075_850],
  );
});
