import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decodeChunk, encodeChunk } from '../log/chunks.js';
import { withBand } from '../log/corrections.js';
import { applyDraft, blankQso, editDraft, toDraft } from '../log/draft.js';
import { contact, logOf } from '../log/fixtures/contacts.js';
import { qsoFromCompleted } from '../log/record.js';
import { totalsOf } from '../log/summary.js';
import { contentOf, exported, fixture, imported } from './fixtures/transfer.js';

const MINUTE_MS = Date.UTC(2024, 5, 10, 6, 13);

test('same-minute.adi holds four contacts, adds none twice, and restores all four', () => {
  const { records } = imported(fixture('same-minute.adi'));
  assert.equal(records.length, 4);
  assert.deepEqual(imported(fixture('same-minute.adi'), { known: records }).records, []);
  assert.deepEqual(contentOf(imported(exported(records)).records), contentOf(records));
});

test('within a file only identical records are dropped, whatever the order of their fields', () => {
  const record = fields => `<CALL:5>K0ZZB <QSO_DATE:8>20240610 <TIME_ON:4>0613 <MODE:3>FT8 ${fields} <EOR>`;
  const { records, duplicateCount } = imported(['<A:1>1 <B:1>2', '<B:1>2 <A:1>1', '<A:1>1'].map(record).join(''));
  assert.deepEqual([records.length, duplicateCount], [2, 1]);
});

test('a restore into part of the log adds just the contacts that are missing', () => {
  const records = ['one', 'two', 'two', 'three'].map(notes => contact({ notes }));
  const added = imported(exported(records), { known: records.slice(2) }).records;
  assert.deepEqual(contentOf(added), contentOf(records.slice(0, 2)));
});

test('a time without seconds matches any in its minute, but seconds of 00 do not', () => {
  const isAdded = (logged, incoming) =>
    imported(exported([contact(incoming)]), { known: [contact(logged)] }).records.length === 1;
  const [bare, onTheMinute] = [{ startMs: MINUTE_MS, toMinute: true }, { startMs: MINUTE_MS }];
  assert.deepEqual(
    [isAdded({}, bare), isAdded(bare, {}), isAdded({}, onTheMinute), isAdded(onTheMinute, {})],
    [false, false, true, true],
  );
  for (const same of [
    { stationCall: null },
    { band: null, freqHz: null },
    { notes: 'QSL' },
    { mode: 'DATA' },
    { mode: 'MFSK' },
  ])
    assert.equal(isAdded({}, same), false);
  for (const other of [{ band: '40m' }, { mode: 'FT4' }, { mode: 'CW' }, { stationCall: 'G9ZZA/P' }])
    assert.ok(isAdded({}, other));
  assert.ok(isAdded({ demo: true }, {}));
});

test('modes-old.adi and modes-new.adi hold the same three contacts, under one spelling of each mode', () => {
  const { records } = imported(fixture('modes-old.adi'));
  const again = imported(fixture('modes-new.adi'), { known: records });
  assert.deepEqual([records.length, again.records, again.duplicateCount], [3, [], 3]);
  assert.deepEqual(contentOf(imported(fixture('modes-new.adi')).records), contentOf(records));
  assert.deepEqual(totalsOf(logOf(...records)).modes, ['JT65', 'MFSK', 'PSK']);
});

test('other spellings of a mode come to the same', () => {
  const cases = {
    'ft-8/': 'FT8/',
    'DATA/FT4': 'FT4/',
    'USB/FT8': 'FT8/',
    'PSK/BPSK31': 'PSK/PSK31',
    'psk 63/': 'PSK/PSK63',
    'Q65/Q65': 'MFSK/Q65',
    'SSB/SSB': 'SSB/',
    'PACKET/': 'PKT/',
    'DSTAR/': 'DIGITALVOICE/DSTAR',
    'CW/USB': 'CW/USB',
    'NEW/ONE': 'NEW/ONE',
  };
  for (const [stated, expected] of Object.entries(cases)) {
    const [mode, submode] = stated.split('/');
    const [record] = imported(exported([contact({ mode, submode })])).records;
    assert.equal(`${record.mode}/${record.submode ?? ''}`, expected);
  }
});

test('contacts with one call and minute are not all compared with each other', () => {
  let looks = 0;
  const crowd = mark => Array.from({ length: 2000 }, (_, index) => contact({ stationCall: `${mark}${index}ZZ` }));
  const known = crowd('G').map(({ startMs, ...record }) =>
    Object.defineProperty(record, 'startMs', { enumerable: true, get: () => (looks++, startMs) }),
  );
  const { records, duplicateCount } = imported(exported([...crowd('M'), ...crowd('G').slice(1000)]), { known });
  assert.deepEqual([records.length, duplicateCount], [2000, 1000]);
  assert.ok(looks < 100 * known.length, `${looks} looks`);
});

const pick = fc.constantFrom;
const some = model => fc.record(model, { requiredKeys: [] });
const text = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 2 }),
    pick('<EOR>', '<CALL:1>', '\n', '\r', ' ', '%41', '\t', 'ü', '\ud83d', '//'),
  ),
  maxLength: 6,
});
// Few calls and times, so that contacts meet in one minute and in one second.
const call = pick('K0ZZB', 'dl1zza', 'JA0ZZC/P', 'Q1ZZ');
const grid = pick('JO62', 'jo62qm', 'KP20le45ab', 'JO', 'RR73', 'EN34,EN35', '');
const freq = pick('14.074', '14074', '7,0745', '27.555', '10136', '47088.1', '');
const report = pick('3', '-5', '+12', '599', '');
const typed = some({
  call,
  grid,
  myGrid: grid,
  freq,
  rstSent: report,
  notes: text,
  comment: text,
  stationCall: call,
  start: pick('0613', '06:13:00', '06:13:15', '2359'),
  end: pick('', '0614', '0001'),
  band: pick('20m', '40m', '3cm'),
  mode: pick('FT8', 'FT4', 'FT2', 'SSB', 'CW'),
  park: pick('', 'gb 0001'),
});
const fileRecord = fc.tuple(
  fc.record({
    CALL: call,
    QSO_DATE: pick('20240610', '20240610', '99991231'),
    TIME_ON: pick('0613', '061300', '061315'),
    MODE: pick('FT8', 'ft4', 'MFSK', 'PSK31', 'USB', 'SSB', 'DATA', 'Ü'),
  }),
  some({
    SUBMODE: pick('FT4', 'JS8', 'LSB', 'MFSK', 'PSK', 'X'),
    BAND: pick('20M', '20', '40m', 'hf', '6mm'),
    FREQ: freq,
    GRIDSQUARE: grid,
    MY_GRIDSQUARE: grid,
    GRIDSQUARE_EXT: pick('aa'),
    RST_RCVD: report,
    TIME_OFF: pick('0612', '061400', '2500'),
    QSO_DATE_OFF: pick('20240611', 'x'),
    DXCC: pick('0', '230', 'x'),
    COUNTRY: pick('Germany'),
    MY_SIG: pick('WWFF'),
    STATION_CALLSIGN: call,
    NOTES: text,
    COMMENT: text,
    APP_X_Y: text,
  }),
);

const NOW_MS = Date.UTC(2024, 5, 12);
const filledIn = (before, texts) =>
  applyDraft(
    before,
    Object.entries(texts).reduce((draft, entry) => editDraft(draft, ...entry), toDraft(before)),
    NOW_MS,
  ).qso;

/** Each way to change a log, as a function from one log to the next. */
const change = fc.oneof(
  typed.map(texts => log => {
    const blank = blankQso({ nowMs: MINUTE_MS, mode: 'FT8', freqHz: 14074000, callsign: 'G9ZZA', locator: 'IO91' });
    const qso = filledIn(blank, { call: 'K0ZZB', ...texts });
    return qso ? [...log, contact(qso)] : log;
  }),
  fc.tuple(fc.nat(), typed).map(
    ([at, texts]) =>
      log =>
        log.map((record, index) => (index === at % log.length && filledIn(record, texts)) || record),
  ),
  fc
    .record({
      mode: pick('FT8', 'FT4', 'FT2'),
      freqHz: pick(null, 14075512),
      startMs: pick(MINUTE_MS, MINUTE_MS + 7500),
      rcvdDb: pick(null, 0, -7),
      park: pick('', 'US-0001'),
    })
    .map(made => log => [...log, contact(qsoFromCompleted({ ...contact(), sentDb: 3, ...made }))]),
  fc.array(fileRecord, { maxLength: 4 }).map(records => log => {
    const fields = record =>
      Object.entries(Object.assign({}, ...record)).map(
        ([name, value]) => `<${name}:${Buffer.byteLength(value)}>${value} `,
      );
    const file = records.map(record => `${fields(record).join('')}<EOR>\n`).join('');
    const known = [...log, ...imported(file, { known: log }).records];
    assert.deepEqual(imported(file, { known }).records, []);
    return known;
  }),
  fc.constant(log => log.map(record => (record.band === null ? withBand(record, '20m') : record))),
  fc.constant(log => (log.length > 0 ? [...log, contact({ ...log[0], id: `copy${log.length}` })] : log)),
);

test('any log that the form, the sequencer and imports make comes back identical from its export, and only once', () => {
  fc.assert(
    fc.property(fc.array(change, { minLength: 3, maxLength: 12 }), changes => {
      const made = changes.reduce((log, apply) => apply(log), []);
      const log = decodeChunk(encodeChunk(made)).chunk;
      const file = exported(log);
      assert.match(file, /^[ -~\r\n]*$/);
      const { records, skipped, flawed } = imported(file);
      assert.deepEqual([skipped, flawed], [[], null]);
      assert.deepEqual(contentOf(records), contentOf(made.toSorted((a, b) => a.startMs - b.startMs)));
      for (const known of [log, records]) assert.deepEqual(imported(file, { known }).records, []);
    }),
    { seed: 73, numRuns: 600 },
  );
});
