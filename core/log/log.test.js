import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { decodeChunk, encodeChunk } from './chunks.js';
import { contact, logOf } from './fixtures/contacts.js';
import { qsoFromCompleted } from './record.js';
import { groupBySquare, NO_FILTER, recordsInSquares, searchLog } from './search.js';
import { createStandings, totalsOf } from './summary.js';

const SEED = { seed: 73 };
const STORED_V1 = readFileSync(new URL('fixtures/chunk-v1.json', import.meta.url), 'utf8').trim();

test('version 1 of the stored format is read, and written, as it always was', () => {
  const chunk = decodeChunk(STORED_V1);
  const absent = { grid: null, band: null, freqHz: null, endMs: null, rstSent: null, rstRcvd: null, dxccId: null };
  assert.deepEqual(chunk, [
    contact({ id: 'a1', notes: 'Grüße', operator: 'G9ZZB', extra: { NAME: 'Jörg' } }),
    contact({
      id: 'a2',
      call: 'K0ZZB',
      mode: 'SSB',
      submode: 'USB',
      ...absent,
      stationCall: null,
      operator: null,
      myGrid: null,
      demo: true,
    }),
  ]);
  assert.equal(encodeChunk(chunk), STORED_V1);
});

test('a chunk that is cut short, altered or newer is refused whole', () => {
  for (let length = 0; length < STORED_V1.length; length++)
    assert.equal(decodeChunk(STORED_V1.slice(0, length)), 'unreadable');
  assert.equal(decodeChunk(STORED_V1.replace('"K0ZZB"', '7')), 'unreadable');
  assert.equal(decodeChunk(STORED_V1.replace('"version":1', '"version":2')), 'newer');
  fc.assert(
    fc.property(fc.jsonValue(), row => decodeChunk(JSON.stringify({ version: 1, rows: [row] })) === 'unreadable'),
    SEED,
  );
  fc.assert(
    fc.property(fc.json(), text => decodeChunk(text) === 'unreadable'),
    SEED,
  );
});

test('a report of zero is logged as +00, and no locator as none', () => {
  const qso = qsoFromCompleted({ ...contact(), call: 'K0ZZB', grid: null, sentDb: 3, rcvdDb: 0, startMs: 7500 });
  assert.deepEqual(qso, {
    ...qso,
    rstSent: '+03',
    rstRcvd: '+00',
    grid: null,
    band: '20m',
    dxccId: 291,
    startMs: 7000,
  });
  const bare = qsoFromCompleted({ ...contact(), grid: 'RR73', freqHz: null, sentDb: null, rcvdDb: -7 });
  assert.deepEqual(bare, { ...bare, rstSent: null, rstRcvd: '-07', grid: null, band: null });
});

test('an entity, its band and a square are wanted until they are in the log, and a call is worked by band and mode', () => {
  const standingOf = createStandings(
    logOf(contact({ grid: 'JO62QM' }), contact({ call: 'JA0ZZC', dxccId: 339, demo: true })),
  );
  const standing = (call, freqHz, mode, grid) => Object.values(standingOf({ call, freqHz, mode, grid }));
  assert.deepEqual(standing('DL1ZZA', 14074000, 'FT8', 'JO62'), [null, true]);
  assert.deepEqual(standing('DL1ZZA', 14074000, null), [null, true]);
  assert.deepEqual(standing('DL1ZZA', 14080000, 'FT4'), [null, false]);
  assert.deepEqual(standing('DL1ZZA', 7074000, 'FT8'), ['dxccOnBand', false]);
  assert.deepEqual(standing('DL1ZZA', null, 'FT8'), [null, false]);
  assert.deepEqual(standing('DL2ZZZ', 14074000, 'FT8', 'JN58'), ['square', false]);
  assert.deepEqual(standing('JA0ZZC', 14074000, 'FT8'), ['dxcc', false]);
  assert.deepEqual(standing('K0ZZB/MM', 14074000, 'FT8'), [null, false]);
  assert.deepEqual(standing(null, 14074000, 'FT8'), [null, false]);
});

const LOG = logOf(
  contact({ notes: 'Schöne Antenne (a+b)' }),
  contact({
    call: 'IK0ZZI',
    grid: 'JN61FV',
    dxccId: 248,
    band: '40m',
    mode: 'FT4',
    startMs: Date.UTC(2024, 6, 1),
    extra: { NAME: 'Ugo' },
  }),
  contact({ call: 'K0ZZB', grid: null, dxccId: 291, band: '6mm', startMs: Date.UTC(1965, 0, 1) }),
);

test('a search needs every word, in call, locator, entity, note, name or date', () => {
  const found = filter =>
    searchLog(LOG, { ...NO_FILTER, ...filter })
      .map(({ call }) => call)
      .join(' ');
  assert.equal(found({}), 'IK0ZZI DL1ZZA K0ZZB');
  const searches = {
    k0zz: 'IK0ZZI K0ZZB',
    ık0zzİ: 'IK0ZZI',
    jn61: 'IK0ZZI',
    ' germany  schöne': 'DL1ZZA',
    '(a+b)': 'DL1ZZA',
    ugo: 'IK0ZZI',
    '2024-06': 'DL1ZZA',
    '2024-07-01 zz': 'IK0ZZI',
    'ugo germany': '',
  };
  for (const [text, calls] of Object.entries(searches)) assert.equal(found({ text }), calls, text);
  assert.equal(found({ band: '40m' }), 'IK0ZZI');
  assert.equal(found({ mode: 'FT8', text: 'k0' }), 'K0ZZB');
});

test('results come newest first, whatever order the log has', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1.2e9, max: 2e9 })), seconds => {
      const found = searchLog(logOf(...seconds.map(second => contact({ startMs: 1000 * second }))), NO_FILTER);
      assert.deepEqual(
        found.map(({ startMs }) => startMs / 1000),
        seconds.toSorted((a, b) => b - a),
      );
    }),
    SEED,
  );
});

test('totals list the bands in order of frequency', () => {
  assert.deepEqual(totalsOf(LOG), {
    count: 3,
    demoCount: 0,
    entityCount: 3,
    bands: ['40m', '20m', '6mm'],
    modes: ['FT4', 'FT8'],
  });
});

test('the map groups contacts by square and counts those that have none', () => {
  const records = ['JO62', 'JO62QM', 'JO', null].map(grid => contact({ grid }));
  assert.deepEqual(groupBySquare(records), {
    squares: [{ square: 'JO62', lat: 52.5, lon: 13, count: 2 }],
    unplacedCount: 2,
  });
  assert.deepEqual(recordsInSquares(records, ['JO62']), records.slice(0, 2));
});

test('a stored value that would break the list or the export makes its chunk unreadable', () => {
  const broken = [{ startMs: -2e12 }, { startMs: 1e21 }, { endMs: 1e21 }, { extra: { NAME: 1 } }];
  for (const change of broken) assert.equal(decodeChunk(encodeChunk([contact(change)])), 'unreadable');
  assert.equal(decodeChunk(encodeChunk([contact({ freqHz: 7 })]).replace(',7,', ',1e999,')), 'unreadable');
});

test('a year mistyped by thousands is not lost from a large log', () => {
  const records = Array(100_000)
    .fill(contact())
    .with(1, contact({ call: 'K0ZZY', startMs: Date.UTC(9024, 0) }));
  assert.equal(searchLog({ records }, NO_FILTER)[0].call, 'K0ZZY');
});
