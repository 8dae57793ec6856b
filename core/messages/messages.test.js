import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { bitsToPayload, payloadToBits } from '../protocol/bits.js';
import { hashCall } from './callTable.js';
import { MessageError, createCallTable, encodeMessage, unpackMessage } from './index.js';

const vectors = JSON.parse(readFileSync(new URL('../protocol/fixtures/vectors.json', import.meta.url), 'utf8'));

function tableKnowing(text) {
  const table = createCallTable();
  for (const [, call] of text.matchAll(/<(.+?)>/g)) table.add(call);
  return table;
}
const hear = (text, table = createCallTable()) => unpackMessage(encodeMessage(text).payload, table);
const read = (bits, table = createCallTable()) => unpackMessage(bitsToPayload(bits), table)?.text ?? null;

function tryEncode(text) {
  try {
    return encodeMessage(text);
  } catch (error) {
    assert.ok(error instanceof MessageError, error.stack);
    return null;
  }
}

test('packs every faithful vector to the reference bits', () => {
  const faithful = vectors.messages.filter(vector => vector.group !== 'lossy');
  assert.equal(faithful.length, 180);
  for (const { text, bits, type, decoded } of faithful) {
    const message = encodeMessage(text);
    assert.deepEqual([message.text, message.type, payloadToBits(message.payload)], [decoded, type, bits]);
  }
});

test('unpacks every vector, with and without knowing its calls', () => {
  for (const { text, bits, decoded, decoded_cold: cold = decoded } of vectors.messages) {
    assert.equal(read(bits, tableKnowing(text)), decoded);
    assert.equal(read(bits), cold);
  }
});

test('refuses what WSJT-X would bend, or finds a type that carries it unchanged', () => {
  const carried = vectors.messages.filter(({ group, text }) => group === 'lossy' && tryEncode(text));
  assert.deepEqual(
    carried.map(({ text }) => hear(text, tableKnowing(text)).text),
    ['007', '<LZ365BM> K1ABC/P -12'],
  );
});

test('prints or discards constructed payloads as WSJT-X does', () => {
  for (const vector of vectors.receive_only) assert.equal(read(vector.bits), vector.decoded_cold, vector.case);
});

test("reads Decodium's TU as an ordinary report", () => {
  for (const { text, bits, decoded, decoded_by_wsjtx: plain } of vectors.tu_extension) {
    assert.equal(payloadToBits(encodeMessage(text).payload), bits);
    assert.equal(read(bits), decoded);
    assert.deepEqual(hear(text).parts, hear(plain).parts);
  }
});

test('hashes calls to the reference values', () => {
  for (const { call, h10, h12, h22 } of vectors.hashes) {
    assert.deepEqual([hashCall(call, 10), hashCall(call, 12), hashCall(call, 22)], [h10, h12, h22]);
  }
});

test('a refusal names its cause', () => {
  const refusals = {
    '  ': { code: 'empty' },
    'HI, BOB': { code: 'badCharacter', params: { character: ',' } },
    'CQ VP2E/KA1ABC/P': { code: 'callTooLong', params: { call: 'VP2E/KA1ABC/P' } },
    'FOURTEEN CHARS': { code: 'doesNotFit' },
    '<...> G9ZZA -12': { code: 'doesNotFit' },
    'K0ZZB G9ZZA +51': { code: 'doesNotFit' },
  };
  for (const [text, expected] of Object.entries(refusals)) assert.throws(() => encodeMessage(text), expected);
});

test('RR73 is a sign-off and no locator, however it was packed', () => {
  const asToken = vectors.receive_only.find(vector => vector.case.includes('32403')).bits;
  for (const message of [hear('K1ABC W9XYZ RR73'), unpackMessage(bitsToPayload(asToken), createCallTable())]) {
    assert.equal(message.grid, null);
    assert.deepEqual(message.parts, [{ to: 'K1ABC', from: 'W9XYZ', kind: 'rr73' }]);
  }
});

test('the modifier of a CQ is displayed but is never taken for the caller', () => {
  for (const text of ['CQ DX K0ZZB EN34', 'CQ POTA K0ZZB EN34', 'CQ 290 K0ZZB EN34']) {
    const parts = [{ to: null, from: 'K0ZZB', kind: 'cq', grid: 'EN34' }];
    assert.deepEqual(hear(text), { text, type: '1', call: 'K0ZZB', grid: 'EN34', parts });
  }
});

test('a DXpedition message is two messages from the hashed call', () => {
  const text = 'K1ABC RR73; W9XYZ <KH1/KH7Z> -08';
  assert.deepEqual(hear(text, tableKnowing(text)).parts, [
    { to: 'K1ABC', from: 'KH1/KH7Z', kind: 'rr73' },
    { to: 'W9XYZ', from: 'KH1/KH7Z', kind: 'report', reportDb: -8 },
  ]);
});

test('a hash has no name until its call has been heard as a sender', () => {
  const table = createCallTable();
  assert.equal(hear('G9ZZA <OH0/K0ZZB> -03', table).call, null);
  hear('CQ OH0/K0ZZB', table);
  assert.equal(hear('G9ZZA <OH0/K0ZZB> -03', table).call, 'OH0/K0ZZB');
});

test('my own call is known from the start, wins a collision and is never forgotten', () => {
  const table = createCallTable();
  table.prefer({ myCall: 'EA8/G9ZZA' });
  const others = Array.from({ length: 20000 }, (_, index) => `K${index}X`);
  assert.ok(others.some(call => hashCall(call, 12) === hashCall('EA8/G9ZZA', 12)));
  others.forEach(table.add);
  assert.equal(hear('<EA8/G9ZZA> OH0/K0ZZB RR73', table).parts[0].to, 'EA8/G9ZZA');
  assert.equal(table.find(hashCall('K0X', 22), 22, 'from'), null);
});

test('any standard message arrives as typed', () => {
  const call = fc.stringMatching(/^[A-PR-Z][A-Z0-9]?[0-9][A-Z]{1,3}$/);
  const word = fc.oneof(
    call,
    call.map(base => `${base}/P`),
    call.map(base => `<EA8/${base}>`),
  );
  const ending = fc.stringMatching(/^( (R )?[A-R]{2}[0-9]{2}| R?[+-][1-4][0-9]| RRR| RR73| 73)?$/);
  const arrives = (to, from, rest) => {
    const text = `${to} ${from}${rest}`;
    const message = hear(text, tableKnowing(text));
    assert.deepEqual([message.text, message.call], [text, from.replace(/[<>]/g, '')]);
  };
  fc.assert(fc.property(word, word, ending, arrives), { seed: 1, numRuns: 2000 });
});

test('any text is refused or arrives as typed', () => {
  const known = vectors.messages.flatMap(({ text }) => text.split(' '));
  const word = fc.oneof({ arbitrary: fc.constantFrom(...known), weight: 6 }, fc.string({ maxLength: 6 }));
  const holds = words => {
    const text = words.join(' ').toUpperCase().trim().replace(/ +/g, ' ');
    if (tryEncode(text)) assert.equal(hear(text, tableKnowing(text)).text, text);
  };
  fc.assert(fc.property(fc.array(word, { maxLength: 5 }), holds), { seed: 2, numRuns: 4000 });
});

test('any payload is discarded or read as well-formed text', () => {
  const holds = payload => {
    const message = unpackMessage(payload, createCallTable());
    if (!message) return;
    assert.match(message.text, /^[A-Z0-9 +\-./?<>;]+$/);
    assert.ok(message.parts.length > 0 && message.grid !== 'RR73');
  };
  fc.assert(fc.property(fc.uint8Array({ minLength: 10, maxLength: 10 }), holds), { seed: 3, numRuns: 10000 });
});
