import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { contentOf, exported, fixture, imported } from '../adif/fixtures/transfer.js';
import { decodeChunk, encodeChunk } from './chunks.js';
import { contact } from './fixtures/contacts.js';

const released = name => readFileSync(new URL(`fixtures/ceee68a/${name}`, import.meta.url), 'utf8');
const OPENED = Object.values(JSON.parse(released('storage.json'))).map(decodeChunk);
const RECORDS = OPENED.flatMap(({ chunk }) => chunk);

test('a log stored by ceee68a opens whole, with what it had misread put right', () => {
  const mended = {
    r12: { extra: { APP_HAMDIGI_UNREAD_FREQ: '14.074' } },
    r14: { band: '15m', freqHz: 21075500, extra: null },
    r15: { freqHz: 14250000, extra: null },
    r16: { grid: 'KP20LE45', extra: { GRIDSQUARE_EXT: 'AB' } },
    r17: { mode: 'PSK', submode: 'PSK31' },
    r18: { mode: 'MFSK', submode: 'JS8' },
    r19: { mode: 'JT65', submode: 'JT65A' },
  };
  assert.ok(OPENED.every(({ isDamaged }) => isDamaged === false));
  assert.deepEqual(
    RECORDS.map(({ toMinute: _toMinute, savedMs: _savedMs, ...record }) => record),
    JSON.parse(released('records.json')).map(record => ({ ...record, ...mended[record.id] })),
  );
});

test('that log survives being stored again and being exported, and its old export and its sources add nothing to it', () => {
  assert.deepEqual(decodeChunk(encodeChunk(RECORDS)).chunk, RECORDS);
  const real = RECORDS.filter(({ demo }) => !demo).toSorted((a, b) => a.startMs - b.startMs);
  assert.deepEqual(contentOf(imported(exported(RECORDS)).records), contentOf(real));
  for (const file of [released('export.adi'), fixture('modes-new.adi'), fixture('qrz.adi')])
    assert.deepEqual(imported(file, { known: RECORDS }).records, []);
});

test('an export made by ceee68a restores every contact, with its exact text', () => {
  const texts = records =>
    records.map(({ call, notes, extra }) => [call, notes, extra?.NAME, extra?.COMMENT].join()).sort();
  assert.deepEqual(texts(imported(released('export.adi')).records), texts(RECORDS.filter(({ demo }) => !demo)));
});

test('version 2 is stored as the manual shows it', () => {
  assert.equal(
    encodeChunk([contact({ id: 'a1', savedMs: 5, extra: { NAME: 'Jörg' } })]),
    '{"version":2,"rows":[["a1","DL1ZZA","JO62","20m","FT8",null,14075512,1717999995000,1718000040000,"-12","+03",230,' +
      '"","G9ZZA","G9ZZA","IO91WM",false,{"NAME":"Jörg"},false,5]]}',
  );
});

const AWKWARD = ['', '],["x","', 'a\\"]', '],[', '\\', '}]}'].map(notes =>
  contact({ notes, extra: notes ? { A: notes } : null }),
);
const TEXT = encodeChunk(AWKWARD);

test('a chunk that is cut short anywhere gives every row that is whole', () => {
  const ends = AWKWARD.map((_, index) => encodeChunk(AWKWARD.slice(0, index + 1)).length - 2);
  for (let length = 0; length < TEXT.length; length++) {
    const chunk = AWKWARD.filter((_, index) => ends[index] <= length);
    assert.deepEqual(decodeChunk(TEXT.slice(0, length)), chunk.length > 0 ? { chunk, isDamaged: true } : 'unreadable');
  }
  const [old] = Object.values(JSON.parse(released('storage.json')));
  assert.deepEqual(decodeChunk(old.slice(0, -2)), { ...OPENED[0], isDamaged: true });
});

test('a hole costs only the rows that it touches', () => {
  for (let at = 0; at < TEXT.length - 5; at++) {
    const { chunk, isDamaged } = decodeChunk(`${TEXT.slice(0, at)}\0\0\0\0\0${TEXT.slice(at + 5)}`);
    assert.ok(isDamaged && chunk.length >= AWKWARD.length - 2);
    assert.deepEqual(
      chunk,
      AWKWARD.filter(({ id }) => chunk.some(record => record.id === id)),
    );
  }
});

test('a stored value that would break the list or the export costs only its row', () => {
  const good = contact();
  for (const change of [{ call: 7 }, { startMs: -2e12 }, { startMs: 1e21 }, { endMs: 1e21 }, { extra: { NAME: 1 } }])
    assert.deepEqual(decodeChunk(encodeChunk([contact(change), good])), { chunk: [good], isDamaged: true });
  assert.equal(decodeChunk(encodeChunk([contact({ freqHz: 7 })]).replace(',7,', ',1e999,')), 'unreadable');
});

test('a newer version, whole or not, and any other text are refused', () => {
  const newer = TEXT.replace('"version":2', '"version":3');
  assert.deepEqual([newer, newer.slice(0, -9)].map(decodeChunk), ['newer', 'newer']);
  fc.assert(
    fc.property(fc.jsonValue(), row =>
      [row, { version: 2, rows: [row] }].every(value => decodeChunk(JSON.stringify(value)) === 'unreadable'),
    ),
    { seed: 73 },
  );
});
