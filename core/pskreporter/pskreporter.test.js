import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { encodeMessage } from '../messages/index.js';
import { encodeDatagram, MAX_DATAGRAM_BYTES } from './ipfix.js';
import { batchDelayMs, createReportQueue, MAX_QUEUED_REPORTS } from './queue.js';
import { reportOf } from './reportable.js';

const MINUTE_MS = 60000;
const RECEIVER = { call: 'N0CALL', grid: 'FN42hn' };
const REPORT = { call: 'DL1ABC', grid: 'JO62', freqHz: 14075512, mode: 'FT8', snrDb: -12, timeMs: 1718000000e3 };
const EXAMPLE = { sessionId: 0x12345678, receiver: RECEIVER, software: 'Example 1.0' };
const RECEIVER_SET = '99920020 064E3043414C4C 06464E3432686E 0B4578616D706C6520312E30 0000';
const hex = (...parts) => new Uint8Array(Buffer.from(parts.join('').replaceAll(' ', ''), 'hex'));

test('a first datagram, with templates', () => {
  assert.deepEqual(
    encodeDatagram({ ...EXAMPLE, nowMs: 1718000300e3, sequence: 0, withTemplates: true, reports: [REPORT] }).bytes,
    hex(
      '000A00B0 66669AAC 00000000 12345678',
      '00030024 999200030001 8002FFFF0000768F 8004FFFF0000768F 8008FFFF0000768F 0000',
      '0002003C 99930007 8001FFFF0000768F 800500040000768F 800600010000768F',
      '800AFFFF0000768F 8003FFFF0000768F 800B00010000768F 00960004',
      RECEIVER_SET,
      '99930020 06444C31414243 00D6C678 F4 03465438 044A4F3632 01 66669980 0000',
    ),
  );
});

test('a later datagram, without templates or a locator', () => {
  const reports = [{ call: 'PJ4/K1ABC', grid: null, freqHz: 14081200, mode: 'FT4', snrDb: 3, timeMs: 1718000400e3 }];
  assert.deepEqual(
    encodeDatagram({ ...EXAMPLE, nowMs: 1718000620e3, sequence: 1, withTemplates: false, reports }).bytes,
    hex(
      '000A0050 66669BEC 00000001 12345678',
      RECEIVER_SET,
      '99930020 09504A342F4B31414243 00D6DCB0 03 03465434 00 01 66669B10 000000',
    ),
  );
});

test('the receiver’s padding is never as long as an empty record', () => {
  for (const call of ['K1A', 'K1AB', 'K1ABC', 'KA1ABC']) {
    const datagram = { ...EXAMPLE, receiver: { call, grid: 'FN42' }, nowMs: 0, sequence: 0, withTemplates: false };
    assert.equal(Buffer.from(encodeDatagram({ ...datagram, reports: [] }).bytes).includes(hex('000000 9993')), false);
  }
});

function heard(text, changes = {}) {
  const decode = { ...encodeMessage(text), slotStartMs: 30000, mode: 'FT8', snrDb: -7, offsetHz: 1512, ...changes };
  return reportOf({ dialHz: 14074000, ...decode }, ['G9ZZA']);
}

test('the sender is spotted, at the dial plus its offset, and not the station it called', () => {
  assert.deepEqual(heard('JA0ZZC K0ZZB EN34'), {
    call: 'K0ZZB',
    grid: 'EN34',
    freqHz: 14075512,
    mode: 'FT8',
    snrDb: -7,
    timeMs: 30000,
  });
  for (const text of ['CQ DX K0ZZB EN34', 'CQ POTA K0ZZB EN34', 'CQ 290 K0ZZB EN34'])
    assert.equal(heard(text).call, 'K0ZZB');
  assert.deepEqual([heard('CQ OH0/K0ZZB').call, heard('CQ OH0/K0ZZB').grid], ['OH0/K0ZZB', null]);
});

test('own signals, sign-offs, free text, unresolved calls and an unknown dial are not spotted', () => {
  for (const text of ['CQ G9ZZA IO91', 'CQ EA8/G9ZZA', 'JA0ZZC K0ZZB RR73', 'JA0ZZC K0ZZB -10', 'DE K0ZZB HI'])
    assert.equal(heard(text), null, text);
  assert.equal(heard('JA0ZZC K0ZZB EN34', { call: null }), null);
  assert.equal(heard('CQ K0ZZB EN34', { dialHz: null }), null);
});

function openQueue() {
  const clock = { ms: REPORT.timeMs };
  const queue = createReportQueue({ now: () => clock.ms, random: () => 0.5, software: 'Example 1.0' });
  const add = (changes, receiver = RECEIVER) => queue.add(receiver, { ...REPORT, timeMs: clock.ms, ...changes });
  function sendAfter(minutes) {
    clock.ms += minutes * MINUTE_MS;
    const sent = [];
    for (const { bytes, reportCount, confirm } of queue.batch()) {
      confirm();
      const wire = Buffer.from(bytes);
      sent.push({ wire, reportCount, sequence: wire.readUInt32BE(8), templates: wire.readUInt16BE(16) === 3 });
    }
    return sent;
  }
  return { queue, add, sendAfter };
}

test('batches are at least five minutes apart, by a random amount', () =>
  assert.deepEqual(
    [0, 0.5].map(value => batchDelayMs(() => value)),
    [300000, 315000],
  ));

test('a call goes once in a batch, and again after an hour or on another band', () => {
  const { queue, add, sendAfter } = openQueue();
  [{ grid: null }, {}, { snrDb: 5 }].forEach(changes => add(changes));
  const [{ wire, reportCount }] = sendAfter(5);
  assert.deepEqual([reportCount, wire.includes('JO62')], [1, true]);
  add();
  add({ freqHz: 7074000, timeMs: REPORT.timeMs + 4 * MINUTE_MS });
  assert.deepEqual(sendAfter(1), []);
  add({ freqHz: 7074000 });
  assert.equal(sendAfter(60).length, 1);
  add({ freqHz: 7074000 });
  assert.equal(queue.size(), 1);
});

test('templates go in the first three datagrams, within each hour after that, and after a restart', () => {
  const { queue, add, sendAfter } = openQueue();
  const sent = Array.from({ length: 17 }, (_, index) => {
    add({ call: `K${index}ZZ` });
    if (index === 16) queue.restart();
    return sendAfter(5)[0];
  });
  assert.equal(sent.map(({ templates }) => Number(templates)).join(''), '11100000000001001');
  assert.deepEqual(
    sent.map(({ sequence }) => sequence),
    [...sent.keys()],
  );
});

test('what was not sent is kept, up to a number and an age', () => {
  const { queue, add, sendAfter } = openQueue();
  for (let index = 0; index < MAX_QUEUED_REPORTS + 50; index++) add({ call: `K${index}ZZ` });
  assert.equal([...queue.batch()].length, 1);
  assert.equal(queue.size(), MAX_QUEUED_REPORTS);
  assert.deepEqual([sendAfter(61), queue.size()], [[], 0]);
});

test('reports heard at another station go under that station’s call', () => {
  const { add, sendAfter } = openQueue();
  add({ call: 'K1ZZ' });
  add({ call: 'K2ZZ' }, { call: 'G9ZZA', grid: 'IO91' });
  const names = ({ wire }) => ['N0CALL', 'G9ZZA', 'K1ZZ', 'K2ZZ'].filter(name => wire.includes(name));
  assert.deepEqual([sendAfter(5).map(names), sendAfter(5).map(names)], [[['N0CALL', 'K1ZZ']], [['G9ZZA', 'K2ZZ']]]);
});

test('a batch holds every report, in well-formed datagrams that are all full but the last', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.stringMatching(/^[A-Z0-9/]{3,13}$/), { maxLength: 200, size: 'max' }), calls => {
      const { add, sendAfter } = openQueue();
      calls.forEach(call => add({ call }));
      const sent = sendAfter(5);
      assert.equal(
        sent.reduce((sum, { reportCount }) => sum + reportCount, 0),
        calls.length,
      );
      for (const [index, { wire }] of sent.entries()) {
        assert.ok(
          wire.length <= MAX_DATAGRAM_BYTES && (index === sent.length - 1 || wire.length > MAX_DATAGRAM_BYTES - 36),
        );
        let at = 16;
        while (at < wire.length) at += wire.readUInt16BE(at + 2);
        assert.deepEqual([at, wire.readUInt16BE(2), at % 4], [wire.length, wire.length, 0]);
      }
    }),
    { seed: 73, numRuns: 40 },
  );
});

test('waiting reports and the five-minute rule outlive a restart, and a damaged text is let go', () => {
  const { queue, add, sendAfter } = openQueue();
  assert.equal(queue.msUntilAllowed(), 0);
  add();
  sendAfter(0);
  add({ call: 'K0ZZB', grid: null });
  const text = queue.toText();
  const restoredAfter = (minutes, stored = text) => {
    const next = createReportQueue({ now: () => REPORT.timeMs + minutes * MINUTE_MS, random: () => 0, software: '' });
    next.restore(stored);
    return [next.size(), next.msUntilAllowed() / MINUTE_MS];
  };
  assert.deepEqual(
    [2, 7, 61, -600].map(minutes => restoredAfter(minutes)),
    [
      [1, 3],
      [1, 0],
      [0, 0],
      [1, 5],
    ],
  );
  for (const damaged of [
    text.slice(0, -2),
    'null',
    text.replace('"K0ZZB"', '7'),
    text.replace('"version":1', '"version":2'),
  ])
    assert.deepEqual(restoredAfter(7, damaged), [0, 0]);
});
