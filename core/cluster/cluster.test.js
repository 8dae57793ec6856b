import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { dialTable } from '../bands/dialTable.js';
import { clusterRetryMs, createClusterSession } from './session.js';
import { parseSpot, placeOfSpot } from './spot.js';
import { createTelnetReader, MAX_LINE_BYTES } from './telnet.js';

const LINES = JSON.parse(readFileSync(new URL('fixtures/lines.json', import.meta.url), 'utf8'));
const NOW_MS = Date.UTC(2024, 5, 10, 12);
const SPOT = 'DX de DL1ABC:    14074.0  JA1XYZ       FT8     1234Z\r\n';

/** What the session sends and concludes when the node says these things. */
function converse(...said) {
  const session = createClusterSession({ login: 'G9ZZA-7', now: () => NOW_MS });
  const results = said.map(text => session.receive(Buffer.from(text)));
  return {
    ...results.at(-1),
    sent: Buffer.concat(results.map(({ send }) => send)).toString(),
    spots: results.flatMap(({ spots }) => spots),
  };
}

for (const { style, note, line, spot } of LINES) {
  test(`${style}: ${note}`, () => {
    const { spots } = converse(`${line}\r\n`);
    if (!spot) return assert.deepEqual(spots, []);
    const { timeUtc, date, ...fields } = spot;
    const timeMs = Date.parse(`${date ?? '2024-06-10'}T${timeUtc.slice(0, 2)}:${timeUtc.slice(2)}Z`);
    assert.deepEqual(spots, [{ ...fields, timeMs }]);
  });
}

test('a spot’s time lies on the day nearest to now', () => {
  assert.equal(
    parseSpot(SPOT.replace('1234', '2359'), Date.UTC(2024, 0, 1, 0, 1)).timeMs,
    Date.UTC(2023, 11, 31, 23, 59),
  );
});

test('logs in once to each kind of node, and asks for recent spots in its dialect', () => {
  const spider = converse(
    'Your login: is your callsign here\r\nlog',
    'in: ',
    'G9ZZA-7\r\n',
    'G9ZZA-7 de GB7NOD 10-Jun-2024 0613Z dxspider >',
    '\r\n',
  );
  assert.deepEqual([spider.sent, spider.loggedIn], ['G9ZZA-7\r\nsh/dx 30\r\n', true]);
  assert.equal(
    converse('Please enter your call:\r\n', 'G9ZZA-7 de W3NOD 10-Jun 0613Z arc6>').sent,
    'G9ZZA-7\r\nsh/dx/30\r\n',
  );
  assert.equal(
    converse('Please enter your call:\r\nlogin: ', '\r\nG9ZZA-7 de VE7NOD 10-Jun-2024 0613Z   CCC >\r\n').sent,
    'G9ZZA-7\r\nset/ft8\r\nsh/dx/30\r\n',
  );
  assert.equal(converse('Please enter your call: ').loggedIn, false);
  assert.equal(converse('Please enter your call: ', `\r\n${SPOT}`).loggedIn, true);
});

test('tells the refusals apart, and takes none from another user’s words', () => {
  assert.equal(converse('login: ', 'Sorry G9ZZA-7 is an invalid callsign\r\n').refusal, 'callRefused');
  assert.equal(converse('login: ', 'password: ').refusal, 'passwordNeeded');
  assert.equal(
    converse(SPOT, 'Reconnected as G9ZZA-7 at 192.0.2.1, this instance is disconnected\r\n').refusal,
    'replaced',
  );
  assert.equal(
    converse(SPOT, 'To ALL de K1ABC: Sorry X is an invalid callsign. Reconnected as X at Y disconnected\r\n').refusal,
    null,
  );
});

test('a login that could hold a command is refused', () => {
  for (const login of ['G9ZZA\r\ndx 14074 P5X', 'G9ZZA\n', 'DX 14074 P5X', ''])
    assert.throws(() => createClusterSession({ login, now: Date.now }), RangeError);
});

test('telnet options are declined and taken out of the text, wherever the stream is cut', () => {
  const wire = Buffer.from(
    'a\xff\xfb\x01b\xff\xfd\x18\xff\xfc\x03\xff\xfa\x18\xff\xff\n\xff\xf0\xff\xf1c\xff\xff\xf6\x07\0\r\n',
    'latin1',
  );
  for (let cut = 0; cut <= wire.length; cut++) {
    const parts = [wire.subarray(0, cut), wire.subarray(cut)].map(createTelnetReader());
    assert.deepEqual(
      parts.flatMap(({ lines }) => lines),
      ['abc\ufffd\ufffd'],
    );
    assert.deepEqual(
      parts.flatMap(({ reply }) => reply),
      [0xff, 0xfe, 0x01, 0xff, 0xfc, 0x18],
    );
  }
});

test('an endless line takes bounded memory', () =>
  assert.equal(createTelnetReader()(Buffer.alloc(1e5, 'x')).unfinished.length, MAX_LINE_BYTES));

test('whatever a node sends, the session does not throw and says only its own few lines', () => {
  const piece = fc.oneof(
    fc.uint8Array(),
    fc.constantFrom('\r\n', 'login: ', ...LINES.flatMap(({ line }) => [line, line.slice(0, 30), line.slice(30)])),
  );
  fc.assert(
    fc.property(fc.array(piece, { minLength: 1 }), pieces => {
      const session = createClusterSession({ login: 'G9ZZA', now: () => NOW_MS });
      for (const { send, spots } of pieces.map(bytes => session.receive(Buffer.from(bytes)))) {
        assert.match(Buffer.from(send).toString('latin1'), /^(\xff[\xfc\xfe][^])*((G9ZZA|set\/ft8|sh\/dx.30)\r\n)*$/);
        assert.ok(spots.every(({ freqHz, timeMs }) => Number.isInteger(freqHz) && Number.isInteger(timeMs)));
      }
    }),
    { seed: 73, numRuns: 500 },
  );
});

test('a spot in a table entry’s passband means that entry, unless it names another mode', () => {
  const place = (freqHz, comment) => placeOfSpot({ freqHz, comment }, dialTable());
  assert.deepEqual(place(14075400, 'tnx'), { dialHz: 14074000, mode: 'FT8', ourMode: 'FT8', offsetHz: 1400 });
  assert.deepEqual(place(14080000, ''), { dialHz: 14080000, mode: 'FT4', ourMode: 'FT4', offsetHz: null });
  assert.deepEqual(place(14095000, 'ft8 F/H'), { dialHz: 14095000, mode: 'FT8', ourMode: 'FT8', offsetHz: null });
  assert.deepEqual(place(14081000, 'RTTY'), { dialHz: 14081000, mode: 'RTTY', offsetHz: null });
});

test('a digital signal away from the table is put inside the passband, with the dial in its band', () => {
  const place = freqHz => placeOfSpot({ freqHz, comment: 'FT8' }, dialTable());
  assert.deepEqual(place(14088500), { dialHz: 14087000, mode: 'FT8', ourMode: 'FT8', offsetHz: 1500 });
  assert.deepEqual(place(10100600), { dialHz: 10100000, mode: 'FT8', ourMode: 'FT8', offsetHz: 600 });
});

test('voice is known by its name or its part of the band, and a carrier is put where the radio can hear it', () => {
  const cases = [
    [7155000, 'ssb', 'PKTUSB', 'SSB', 7155000],
    [7060000, 'LSB net', 'PKTUSB', 'SSB', 7060000],
    [14200000, 'tnx 59', 'PKTUSB', 'SSB', 14200000],
    [14020000, 'cw up 1', 'CW', 'CW', 14020000],
    [14020000, 'cw up 1', 'PKTUSB', 'CW', 14019300],
    [7020000, 'CW', 'PKTLSB', 'CW', 7020700],
    [14095000, 'tnx', 'PKTUSB', null, 14095000],
  ];
  for (const [freqHz, comment, rigMode, ...expected] of cases) {
    const { mode, dialHz } = placeOfSpot({ freqHz, comment }, dialTable(), rigMode);
    assert.deepEqual([mode, dialHz], expected);
  }
});

test('coloured-spots.txt gives two clean spots, wherever the stream is cut', () => {
  const wire = readFileSync(new URL('fixtures/coloured-spots.txt', import.meta.url), 'utf8');
  for (let cut = 0; cut <= wire.length; cut++) {
    assert.deepEqual(
      converse(wire.slice(0, cut), wire.slice(cut)).spots.map(({ dxCall, comment, trailer }) => [
        dxCall,
        comment,
        trailer,
      ]),
      [
        ['JA0ZZC', 'FT8 -03 dB', null],
        ['VK9ZZD', 'FT8', null],
      ],
    );
  }
});

test('a node that colours its prompts is logged in to', () => {
  const { sent } = converse(
    '\x1b[2J\x1b(B\x1b[1mlogin: \x1b[0m',
    '\r\n\x1b[33mG9ZZA-7 de GB7NOD 0613Z dxspider >\x1b[m',
  );
  assert.equal(sent, 'G9ZZA-7\r\nsh/dx 30\r\n');
});

test('waits grow from 10 s to 5 minutes', () =>
  assert.deepEqual([0, 1, 4, 5, 2000].map(clusterRetryMs), [10e3, 20e3, 160e3, 300e3, 300e3]));
