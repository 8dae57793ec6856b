import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeMessage } from '../messages/index.js';
import { afterMyRr73, afterMyRReport, callingCq, sends } from './fixtures/openings.js';
import { createOperator } from './fixtures/operator.js';
import { standardMessages } from './messages.js';
import { nextTurnMs } from './turns.js';

test('answering a CQ passes through the states, logs once and leaves TX off', () => {
  const me = afterMyRReport();
  assert.equal(me.state.attempt.state, 'sentRReport');
  me.hear('G9ZZA K0ZZB RR73');
  assert.equal(me.state.attempt.state, 'done');
  assert.equal(me.send(), 'K0ZZB G9ZZA 73');
  assert.equal(me.state.armed, false);
  assert.deepEqual(me.logged(), [['K0ZZB', 'EN34', -10, -5]]);
});

test('with no reply a message goes out six times, and the attempt is abandoned', () => {
  const me = createOperator('G9ZZA');
  me.tap('CQ K0ZZB EN34');
  assert.deepEqual(sends(me, 8), [...Array(6).fill('K0ZZB G9ZZA IO91'), null, null]);
  assert.deepEqual([me.state.attempt.state, me.state.armed, me.log], ['abandoned', false, []]);
});

test('a caller who goes silent is given up, CQ resumes, and his late R-report still completes the contact', () => {
  const me = callingCq();
  me.hear('G9ZZA K0ZZB EN34');
  assert.deepEqual(sends(me, 7).slice(5), ['K0ZZB G9ZZA -10', 'CQ G9ZZA IO91']);
  assert.equal(me.state.attempt.state, 'abandoned');
  me.hear('G9ZZA K0ZZB R-08');
  assert.equal(me.send(), 'K0ZZB G9ZZA RR73');
  assert.deepEqual(me.logged(), [['K0ZZB', 'EN34', -10, -8]]);
});

test('louder callers wait while I work my partner, and only my tap changes partner', () => {
  const me = callingCq();
  me.hear('G9ZZA K0ZZB EN34');
  me.send();
  for (let period = 0; period < 2; period++) {
    me.hear('G9ZZA K0ZZB EN34');
    me.hear('G9ZZA JA0ZZC PM95', { snrDb: 5 });
    me.hear('G9ZZA VK9ZZD QH29', { snrDb: 9 });
    assert.equal(me.send(), 'K0ZZB G9ZZA -10');
  }
  const waiting = () => me.state.waiting.map(heard => heard.call);
  assert.deepEqual(waiting(), ['JA0ZZC', 'VK9ZZD']);
  me.act({ type: 'choose', heard: me.state.waiting[1] });
  assert.equal(me.send(), 'VK9ZZD G9ZZA +09');
  assert.deepEqual(waiting(), ['JA0ZZC']);
  me.hear('CQ DL0ZZE JO62', { slot: me.slot + 2 });
  assert.deepEqual(waiting(), []);
});

test('silence after my RR73 is success: logged once, no retries, never abandoned', () => {
  const me = afterMyRr73();
  assert.deepEqual(me.logged(), [['K0ZZB', 'EN34', -10, -8]]);
  assert.deepEqual(sends(me, 8), Array(8).fill('CQ G9ZZA IO91'));
  assert.deepEqual([me.state.attempt.state, me.log.length], ['done', 1]);
});

test('an R-report after my RR73 gets RR73 again, within the retry limit, and no second record', () => {
  const me = afterMyRr73();
  const replies = Array.from({ length: 7 }, () => (me.hear('G9ZZA K0ZZB R-08'), me.send()));
  assert.deepEqual(replies, [...Array(5).fill('K0ZZB G9ZZA RR73'), 'CQ G9ZZA IO91', 'CQ G9ZZA IO91']);
  assert.equal(me.log.length, 1);
});

test('a repeated R-report comes before a new caller of the same slot', () => {
  const me = afterMyRr73();
  me.hear('G9ZZA JA0ZZC PM95');
  me.hear('G9ZZA K0ZZB R-08');
  assert.equal(me.send(), 'K0ZZB G9ZZA RR73');
  me.hear('G9ZZA JA0ZZC PM95');
  me.hear('G9ZZA K0ZZB 73');
  assert.equal(me.send(), 'JA0ZZC G9ZZA -10');
  assert.equal(me.log.length, 1);
});

test('an R-report after my RR73 gets nothing once I have halted', () => {
  const me = afterMyRr73();
  me.act('halt');
  me.hear('G9ZZA K0ZZB R-08');
  assert.deepEqual([me.send(), me.log.length], [null, 1]);
});

test('a CQ answered with a report is logged without a locator, and that call starts no second contact', () => {
  const me = callingCq();
  const opening = me.decode('G9ZZA K0ZZB -11');
  me.act({ type: 'heard', heard: opening });
  assert.equal(me.send(), 'K0ZZB G9ZZA R-10');
  me.hear('G9ZZA K0ZZB RR73');
  assert.equal(me.send(), 'K0ZZB G9ZZA 73');
  me.act({ type: 'heard', heard: opening });
  me.hear('G9ZZA K0ZZB -11');
  assert.equal(me.send(), 'CQ G9ZZA IO91');
  assert.deepEqual(me.logged(), [['K0ZZB', null, -10, -11]]);
});

test('RRR is taken like RR73: one 73 and one record', () => {
  const me = afterMyRReport();
  me.hear('G9ZZA K0ZZB RRR');
  assert.deepEqual(sends(me, 2), ['K0ZZB G9ZZA 73', null]);
  assert.deepEqual([me.log.length, me.state.armed], [1, false]);
});

test('a repeated RRR gets the 73 again', () => {
  const me = afterMyRReport();
  const replies = [0, 1].map(() => (me.hear('G9ZZA K0ZZB RRR'), me.send()));
  assert.deepEqual([replies, me.log.length], [['K0ZZB G9ZZA 73', 'K0ZZB G9ZZA 73'], 1]);
});

test('RR73 never replaces the locator heard earlier', () => {
  const me = afterMyRReport();
  me.hear('G9ZZA K0ZZB RR73');
  assert.equal(me.log[0].dxGrid, 'EN34');
});

test('a sign-off before I have sent a report logs nothing', () => {
  const me = createOperator('G9ZZA');
  me.tap('CQ K0ZZB EN34');
  me.send();
  me.hear('G9ZZA K0ZZB RR73');
  assert.deepEqual([me.send(), me.log], ['K0ZZB G9ZZA IO91', []]);
});

test('free text with 73 signs off only on the frequency of the partner', () => {
  const me = afterMyRReport();
  me.hear('TNX BOB 73 GL', { offsetHz: 900 });
  assert.equal(me.log.length, 0);
  me.hear('TNX BOB 73 GL', { offsetHz: 603 });
  assert.deepEqual([me.log.length, me.send()], [1, null]);
});

test('tapping a CQ with a modifier calls the station, not the modifier', () => {
  for (const modifier of ['DX', 'POTA', '290']) {
    const me = createOperator('G9ZZA');
    me.tap(`CQ ${modifier} K0ZZB EN34`);
    assert.deepEqual([me.state.attempt.dxCall, me.send()], ['K0ZZB', 'K0ZZB G9ZZA IO91']);
  }
});

test('a slot can be joined until a fifth of the signal has passed', () => {
  assert.deepEqual(
    [0, 1500, 3000, 3100].map(ms => nextTurnMs('FT8', 'even', 60000 + ms)),
    [60000, 60000, 60000, 90000],
  );
  assert.deepEqual(
    [0, 4500, 4600].map(ms => nextTurnMs('FT2', 'odd', 60000 + ms)),
    [63750, 63750, 71250],
  );
});

test('an RR73 found after I began repeating completes the contact, and an older decode changes nothing', () => {
  const me = afterMyRReport();
  const hisSlot = me.slot;
  assert.equal(me.send(), 'K0ZZB G9ZZA R-10');
  me.hear('G9ZZA K0ZZB RR73', { slot: hisSlot });
  me.hear('G9ZZA K0ZZB -05', { slot: hisSlot - 2 });
  assert.deepEqual([sends(me, 2), me.log.length], [['K0ZZB G9ZZA 73', null], 1]);
});

test('halting and resuming keeps my parity, and a tap takes the one opposite the partner', () => {
  const me = callingCq();
  me.act('halt');
  me.act('enable');
  assert.deepEqual([me.state.parity, me.send()], ['even', 'CQ G9ZZA IO91']);
  me.tap('CQ K0ZZB EN34', { slot: 2000 });
  assert.equal(me.state.parity, 'odd');
});

test('with a compound call I am recognised by my hash, and my CQ has no locator', () => {
  const me = createOperator('EA8/G9ZZA');
  me.act('cq');
  assert.equal(me.send(), 'CQ EA8/G9ZZA');
  me.hear('<EA8/G9ZZA> K0ZZB EN34', { snrDb: -7 });
  assert.equal(me.send(), 'K0ZZB <EA8/G9ZZA> -07');
});

test('a partner who is hashed in one slot and spelt out in the next is one station, logged in full', () => {
  const me = createOperator('G9ZZA');
  me.tap('CQ OH0/K0ZZB');
  assert.equal(me.send(), '<OH0/K0ZZB> G9ZZA IO91');
  me.hear('G9ZZA <OH0/K0ZZB> -03');
  me.send();
  me.hear('<G9ZZA> OH0/K0ZZB RR73');
  assert.equal(me.send(), 'OH0/K0ZZB <G9ZZA> 73');
  assert.deepEqual(me.logged(), [['OH0/K0ZZB', null, -10, -3]]);
});

test('an unresolved hash is never answered, called or listed as waiting', () => {
  const me = callingCq();
  me.hear('G9ZZA <OH0/K0ZZB> -03');
  me.tap('G9ZZA <OH0/K0ZZB> -03');
  assert.deepEqual([me.state.attempt, me.state.waiting], [null, []]);
});

test('every pairing of calls has six messages that arrive whole, and an overlong call is refused', () => {
  const forms = base => [base, `${base}/P`, `${base}/R`, `EA8/${base}`, `${base}/QRP`];
  for (const myCall of forms('G9ZZA')) {
    for (const dxCall of forms('K0ZZB')) {
      for (const [step, text] of Object.entries(standardMessages({ myCall, myGrid: 'IO91', dxCall, reportDb: -7 }))) {
        const [{ to, from }] = encodeMessage(text).parts;
        assert.deepEqual([to, from], [step === 'cq' ? null : dxCall, myCall], text);
      }
    }
  }
  assert.throws(() => encodeMessage(standardMessages({ myCall: 'VP2E/G9ZZA/P' }).cq), { code: 'callTooLong' });
});

test('as G9ZZA/P I answer a call to G9ZZA and keep my suffix, but not one to G9ZZAB', () => {
  const me = callingCq('G9ZZA/P');
  me.hear('G9ZZAB <K0ZZB>');
  me.hear('<G9ZZAB> K0ZZB EN34');
  assert.equal(me.state.attempt, null);
  me.hear('G9ZZA K0ZZB EN34');
  assert.equal(me.send(), 'K0ZZB G9ZZA/P -10');
});

test('either half of a DXpedition message moves the contact on', () => {
  const me = createOperator('G9ZZA');
  me.tap('CQ KH1/KH7Z');
  me.send();
  me.hear('K0ZZB RR73; G9ZZA <KH1/KH7Z> -08');
  assert.equal(me.send(), '<KH1/KH7Z> G9ZZA R-10');
  me.hear('G9ZZA RR73; JA0ZZC <KH1/KH7Z> -16');
  assert.deepEqual(me.logged(), [['KH1/KH7Z', null, -10, -8]]);
});

test('I stop calling a station that answers someone else on my frequency, but not elsewhere', () => {
  const me = createOperator('G9ZZA');
  me.tap('CQ K0ZZB EN34');
  me.send();
  me.hear('JA0ZZC K0ZZB -03');
  assert.equal(me.send(), 'K0ZZB G9ZZA IO91');
  me.hear('JA0ZZC K0ZZB -03', { offsetHz: 1860 });
  assert.deepEqual([me.send(), me.state.attempt.state], [null, 'abandoned']);
});

test('the log has the reports that were exchanged, zero included, not the latest SNR', () => {
  const me = callingCq();
  me.hear('G9ZZA K0ZZB', { snrDb: 3 });
  me.send();
  me.hear('G9ZZA K0ZZB', { snrDb: -14 });
  assert.equal(me.send(), 'K0ZZB G9ZZA +03');
  me.hear('G9ZZA K0ZZB R+00', { snrDb: -14 });
  me.send();
  assert.deepEqual(me.logged(), [['K0ZZB', null, 3, 0]]);
});

test('an edited report is the one logged; edits go with the partner, except the CQ', () => {
  const me = callingCq();
  me.act({ type: 'edit', step: 'cq', text: 'CQ DX G9ZZA IO91' });
  me.hear('G9ZZA K0ZZB EN34');
  me.act({ type: 'edit', step: 'report', text: 'K0ZZB G9ZZA -01' });
  me.send();
  me.hear('G9ZZA K0ZZB R-08');
  assert.deepEqual(sends(me, 2), ['K0ZZB G9ZZA RR73', 'CQ DX G9ZZA IO91']);
  assert.equal(me.log[0].sentDb, -1);
  me.hear('G9ZZA JA0ZZC PM95');
  assert.equal(me.send(), 'JA0ZZC G9ZZA -10');
});

test('tapping old lines of a finished contact logs nothing twice', () => {
  const me = afterMyRReport();
  me.hear('G9ZZA K0ZZB RR73');
  me.send();
  me.tap('G9ZZA K0ZZB -05', { slot: me.slot - 4 });
  me.send();
  me.hear('G9ZZA K0ZZB RR73');
  assert.equal(me.log.length, 1);
});

test('a station that I have been calling for a quarter of an hour is still my partner when he answers', () => {
  const me = createOperator('G9ZZA');
  me.tap('CQ K0ZZB EN34');
  for (let round = 0; round < 5; round++) {
    sends(me, 7);
    me.act('enable');
  }
  me.send();
  me.hear('G9ZZA K0ZZB -05');
  assert.equal(me.send(), 'K0ZZB G9ZZA R-10');
});

test('a dismissed partner is not called again, and is not logged again if he comes back', () => {
  const me = afterMyRr73();
  me.act('dismiss');
  me.hear('G9ZZA K0ZZB R-08');
  assert.deepEqual([me.send(), me.log.length], ['K0ZZB G9ZZA RR73', 1]);
  me.tap('CQ JA0ZZC PM95');
  me.act('dismiss');
  assert.equal(me.send(), null);
  me.act('enable');
  assert.equal(me.send(), 'CQ G9ZZA IO91');
});

test('an edited message follows a change of locator, and gives way to a change of call', () => {
  const me = callingCq();
  me.act({ type: 'edit', step: 'cq', text: 'CQ POTA G9ZZA IO91' });
  me.station.myGrid = 'JO62QM';
  assert.equal(me.send(), 'CQ POTA G9ZZA JO62');
  me.station.myCall = 'DL1ZZA';
  assert.equal(me.send(), 'CQ DL1ZZA JO62');
});

test('the number of repeats is the operator’s', () => {
  const me = createOperator('G9ZZA', 'IO91', { repeats: 1 });
  me.tap('CQ K0ZZB EN34');
  assert.deepEqual(sends(me, 3), ['K0ZZB G9ZZA IO91', 'K0ZZB G9ZZA IO91', null]);
});
