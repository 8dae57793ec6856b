import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { finish } from '../steps.js';
import { contact, logOf } from './fixtures/contacts.js';
import { qsoFromCompleted } from './record.js';
import { amendSearch, groupBySquare, NO_BAND, NO_FILTER, recordsInSquares, searchLog } from './search.js';
import { createStandings, prepareStandings } from './standings.js';
import { countBandless, countFromPark, countSavedSince, totalsOf } from './summary.js';

const SEED = { seed: 73 };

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

test('a search finds a year, a band, a mode, a park and a name without its accents', () => {
  const log = logOf(
    contact({ call: 'DL1ZZA', extra: { NAME: 'Jörg', QTH: 'Gießen', SIG_INFO: 'DE-0042' } }),
    contact({ call: 'SP2MZZ', band: '12m', mode: 'FT4', grid: 'JO20MA', startMs: Date.UTC(2025, 0, 9), notes: 'Łódź' }),
    contact({ call: 'T88ZZ', band: '2m', mode: 'MFSK', submode: 'JS8', startMs: Date.UTC(2023, 2, 1), notes: 'Тверь' }),
  );
  const searches = {
    2024: 'DL1ZZA',
    '2025-1': 'SP2MZZ',
    '2024-13': '',
    '2023-02-29': '',
    '20m': 'DL1ZZA',
    '2M': 'T88ZZ',
    ft4: 'SP2MZZ',
    js8: 'T88ZZ',
    t8: 'T88ZZ',
    'jorg giessen': 'DL1ZZA',
    'JÖRG 20m ft8 2024': 'DL1ZZA',
    'de-0042': 'DL1ZZA',
    lodz: 'SP2MZZ',
    тверь: 'T88ZZ',
  };
  for (const [text, calls] of Object.entries(searches))
    assert.equal(String(searchLog(log, { ...NO_FILTER, text }).map(({ call }) => call)), calls, text);
});

test('a search looks in each text by itself, and a missing one holds no word', () => {
  for (const name of ['COMMENT', 'NAME', 'QTH', 'MY_SIG_INFO', 'SIG_INFO', 'POTA_REF']) {
    const log = logOf(contact({ grid: null, notes: 'first', extra: { [name]: 'second' } }));
    const counts = ['second', 'firstsecond', 'null', 'undefined'].map(
      text => searchLog(log, { ...NO_FILTER, text }).length,
    );
    assert.deepEqual(counts, [1, 0, 0, 0], name);
  }
});

test('a tab in a note parts words as a space does', () => {
  const log = logOf(contact({ band: '20m', notes: 'also\t40m' }));
  assert.equal(searchLog(log, { ...NO_FILTER, text: '40m' }).length, 1);
});

test('the standings go through the log when they are prepared, and neither before nor after', () => {
  let reads = 0;
  const log = logOf(Object.defineProperty(contact(), 'grid', { get: () => (reads++, 'JO62') }));
  const standingOf = createStandings(log);
  assert.equal(reads, 0);
  finish(prepareStandings(log));
  assert.equal(reads, 1);
  assert.equal(standingOf({ call: 'DL2ZZZ', grid: 'JO62', freqHz: 14074000, mode: 'FT8' }).want, null);
  assert.equal(reads, 1);
});

test('contacts without a band, and those saved since a time, are counted and found', () => {
  const records = [
    contact({ band: null }),
    contact({ savedMs: 5 }),
    contact({ savedMs: 9, demo: true }),
    contact({ savedMs: 2 }),
  ];
  const log = logOf(...records);
  assert.deepEqual([countBandless(log), searchLog(log, { ...NO_FILTER, band: NO_BAND })], [1, [records[0]]]);
  assert.deepEqual([countSavedSince(log, 2), searchLog(log, { ...NO_FILTER, savedAfterMs: 2 }).length], [1, 2]);
});

test('an activation counts a station once for each band and mode, on that day in that park', () => {
  const from = (park, changes) => ({
    ...contact(),
    ...qsoFromCompleted({ ...contact(), sentDb: 0, rcvdDb: 0, park }),
    ...changes,
  });
  const others = [
    from('GB-0002', { call: 'K1ZZ' }),
    from('GB-0001', { call: 'K2ZZ', startMs: 0 }),
    from('GB-0001', { call: 'K3ZZ', demo: true }),
  ];
  const log = logOf(from('GB-0001'), from('GB-0001'), from('GB-0001', { band: '40m' }), from(''), ...others);
  assert.equal(countFromPark(log, 'GB-0001', Math.floor(contact().startMs / 86400000)), 2);
});

test('a log too long for one step comes newest first too, however its contacts are bunched', () => {
  for (const spreadSeconds of [1, 100, 1e5, 1e9]) {
    const records = Array.from({ length: 5000 }, (_, index) =>
      contact({ startMs: 1000 * ((index * 7919e3 + index) % spreadSeconds) - 5e4 }),
    );
    assert.deepEqual(searchLog({ records }, NO_FILTER), records.toSorted((a, b) => a.startMs - b.startMs).reverse());
  }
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

test('a search that is amended after one change finds what a new one would', () => {
  const made = fc
    .record({ startMs: fc.nat(5).map(second => 1000 * second), band: fc.constantFrom('20m', '40m') })
    .map(contact);
  const filter = { ...NO_FILTER, band: '20m' };
  fc.assert(
    fc.property(fc.array(made), fc.nat(12), fc.nat(1), fc.array(made, { maxLength: 1 }), (only, at, count, come) => {
      const after = [...only];
      after.splice(at, count, ...come);
      const amended = amendSearch({ records: searchLog({ only }, filter), chunks: { only }, filter }, { only: after });
      const fresh = searchLog({ after }, filter);
      assert.deepEqual(
        amended.map(({ startMs }) => startMs),
        fresh.map(({ startMs }) => startMs),
      );
      assert.ok(fresh.every(record => amended.includes(record)));
    }),
    SEED,
  );
  assert.equal(amendSearch({ records: [], chunks: {}, filter }, LOG), null);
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

test('a year mistyped by thousands is not lost from a large log', () => {
  const records = Array(100_000)
    .fill(contact())
    .with(1, contact({ call: 'K0ZZY', startMs: Date.UTC(9024, 0) }));
  assert.equal(searchLog({ records }, NO_FILTER)[0].call, 'K0ZZY');
});
