import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blocksTransmit, gradeOffset } from './clockQuality.js';
import { afterAnswer, afterAsking, hurried, NEVER_ASKED } from './manners.js';
import { buildRequest, readReply } from './packet.js';

const hex = text => Buffer.from(text.replaceAll(' ', ''), 'hex');
const requestWith = nonce => Buffer.concat([hex('23'), Buffer.alloc(39), hex(nonce)]);

// Captured from chrony on loopback.
const SENT_MS = 1799109757978.669;
const exchange = { request: requestWith('EEE6BAFDFA8A0800'), sentMs: SENT_MS, arrivedMs: SENT_MS + 0.2 };
const REPLY = hex(
  '240800E7 00000000 00000000 7F7F0101 EEE6BAFC4D08C79C EEE6BAFDFA8A0800 EEE6BAFDFA8E0D13 EEE6BAFDFA928886',
);
const UNSYNCHRONISED = hex(
  'E40000E7 00010000 00010000 00000000 0000000000000000 EEE6BAFEFC5A1400 EEE6BAFEFC5CFBBF EEE6BAFEFC611B58',
);

function replyWith(changes) {
  const reply = Buffer.from(REPLY);
  for (const [at, bytes] of Object.entries(changes)) reply.set(hex(bytes), Number(at));
  return reply;
}

test('a request is version 4, and tells nothing but a random number', () => {
  assert.deepEqual(Buffer.from(buildRequest(() => 0.5)), requestWith('8080808080808080'));
});

test('a clock 3 s behind gets an offset of +3 s, with the round trip taken out', () => {
  const { offsetMs, delayMs } = readReply(REPLY, { ...exchange, sentMs: SENT_MS - 3040, arrivedMs: SENT_MS - 2960 });
  assert.deepEqual([Math.round(offsetMs), Math.round(delayMs)], [3000, 80]);
});

test('times after the wrap of 2036 are read as such', () => {
  const atMs = Date.parse('2036-02-07T06:28:17Z');
  const reply = replyWith({ 32: '0000000100000000 0000000100000000' });
  assert.deepEqual(readReply(reply, { ...exchange, sentMs: atMs, arrivedMs: atMs }), { offsetMs: 0, delayMs: 0 });
});

test('a stray packet is ignored, even a kiss-o-death', () => {
  const strays = [REPLY.subarray(0, 47), replyWith({ 0: '23' }), replyWith({ 1: '00', 12: '44454E59', 31: '01' })];
  for (const reply of strays) assert.equal(readReply(reply, exchange), null);
});

test('an answer that cannot be trusted names its problem', () => {
  const problemOf = (changes, times) => readReply(replyWith(changes), { ...exchange, ...times }).problem;
  assert.equal(
    readReply(UNSYNCHRONISED, { ...exchange, request: requestWith('EEE6BAFEFC5A1400') }).problem,
    'unsynchronised',
  );
  for (const changes of [{ 0: 'E4' }, { 1: '10' }, { 4: '0001' }, { 8: '0001' }, { 40: '0000000000000000' }]) {
    assert.equal(problemOf(changes), 'unsynchronised');
  }
  assert.equal(problemOf({ 1: '00', 12: '44454E59' }), 'denied');
  assert.equal(problemOf({ 1: '00', 12: '52415445' }), 'rate');
  assert.equal(problemOf({}, { arrivedMs: SENT_MS + 1001 }), 'slow');
  assert.equal(problemOf({}, { arrivedMs: SENT_MS - 50 }), 'slow');
  assert.equal(problemOf({ 0: '64' }), undefined, 'a leap second that is only announced');
});

test('fuzz: a damaged reply is ignored, refused, or gives a finite offset', () => {
  const damage = fc.array(fc.tuple(fc.nat(47), fc.nat(255)), { maxLength: 6 });
  const property = fc.property(damage, fc.nat(60), (changes, length) => {
    const reply = Uint8Array.from(REPLY);
    for (const [at, byte] of changes) reply[at] = byte;
    const result = readReply(reply.subarray(0, length < 20 ? length : 48), exchange);
    assert.ok(result === null || result.problem || (Number.isFinite(result.offsetMs) && result.delayMs < 1000));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('whatever happens, a server is never asked twice within 15 s, nor again after it has denied us', () => {
  const outcome = fc.constantFrom(undefined, 'noAnswer', 'slow', 'rate', 'denied');
  const property = fc.property(fc.array(fc.tuple(outcome, fc.boolean())), rounds => {
    let [schedule, nowMs] = [NEVER_ASKED, 0];
    for (const [problem, hurry] of rounds) {
      schedule = afterAnswer(afterAsking(schedule, nowMs), problem, 0.5);
      if (hurry) schedule = hurried(schedule);
      if (problem === 'denied') return schedule.dueMs === Infinity;
      assert.ok(schedule.dueMs - nowMs >= (problem === 'rate' || (!problem && !hurry) ? 15 * 60_000 : 15_000));
      nowMs = schedule.dueMs;
    }
    return true;
  });
  fc.assert(property, { seed: 1 });
});

test('the badge turns at 0.5 s and 1 s, and TX stops beyond 2 s, either way', () => {
  assert.deepEqual([499, -500, 1000, -1001].map(gradeOffset), ['good', 'warn', 'warn', 'bad']);
  assert.deepEqual([2000, -2000, 2001, -2001].map(blocksTransmit), [false, false, true, true]);
});
