import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { decodeChunk, encodeChunk } from '../log/chunks.js';
import { contact, logOf } from '../log/fixtures/contacts.js';
import { exportAdif } from './exporter.js';
import { createImporter } from './importer.js';
import { qsoToAdif } from './writer.js';

const SEED = { seed: 73, numRuns: 300 };
const FOLDER = new URL('fixtures/', import.meta.url);
const FILES = readdirSync(FOLDER).filter(name => name.endsWith('.adi'));
const fixture = name => readFileSync(new URL(name, FOLDER));
const withoutIds = records => records.map(({ id: _id, ...qso }) => qso);
const exported = records =>
  [...exportAdif(logOf(...records), { programName: 'Hamdigi', programVersion: '1.0', nowMs: 0 })].join('');

function imported(file, { known = [], pieceBytes = Infinity } = {}) {
  const bytes = new Uint8Array(Buffer.from(file));
  let ids = 0;
  const importer = createImporter({ newId: () => `new${ids++}` });
  importer.exclude(known);
  const chunks = [];
  for (let at = 0; at < bytes.length; at += pieceBytes)
    chunks.push(...importer.push(bytes.subarray(at, at + pieceBytes)));
  chunks.push(...importer.end());
  return { chunks, records: chunks.flat(), ...importer.tally() };
}

const QUIRKS = [
  [
    'wsjtx',
    'lower-case tags, an empty locator, Latin-1, 200W and four-digit times across midnight',
    [
      {
        call: 'DL1ZZA',
        grid: null,
        freqHz: 14075512,
        rstRcvd: '+03',
        dxccId: 230,
        myGrid: 'IO91WM',
        extra: { TX_PWR: '200W', NAME: 'Jörg' },
      },
      { mode: 'FT4', submode: null, startMs: Date.UTC(2024, 5, 10, 23, 59), endMs: Date.UTC(2024, 5, 11, 0, 1) },
    ],
  ],
  ['jtdx', 'RR73 is no locator', [{ grid: null, extra: { COMMENT: 'FT8  Sent: -05  Rcvd: -10' } }]],
  [
    'ft8cn',
    'lengths in UTF-16 units, and a station that was only heard',
    [{ operator: 'G9ZZA', extra: { QSL_MANUAL: 'N', SWL: 'N', COMMENT: '距离 800 公里 📡' } }],
  ],
  [
    'n1mm',
    'a free-text header, 40M, KW and its own fields',
    [{ band: '40m', mode: 'CW', extra: { RX_PWR: 'KW', APP_N1MM_POINTS: '3', APP_N1MM_CONTINENT: 'EU' } }],
  ],
  [
    'lotw',
    'comments after values, no frequency and an end tag without a length',
    [{ freqHz: null, band: '20m', dxccId: 230, extra: { CNTY: 'XX,Nowhere', QSL_RCVD: 'Y' } }],
  ],
  [
    'qrz',
    'FT4, USB and LSB as modes, long locators, lengths in bytes and a wrong record count',
    [
      { mode: 'FT4', grid: 'FN35FM12', freqHz: 14080000, extra: { QTH: 'Montréal' } },
      { mode: 'SSB', submode: 'USB', freqHz: null },
      { mode: 'SSB', submode: 'LSB' },
    ],
  ],
  [
    'log4om',
    'a byte-order mark, comment lines and lengths in characters',
    [{ extra: { NAME: 'Jörg ü B', QTH: 'Köln' } }],
  ],
  ['xlog', 'no band', [{ band: '15m', freqHz: 21074000 }]],
  ['fldigi', 'a decimal comma', [{ band: '20m', freqHz: 14070150, mode: 'PSK', submode: 'PSK31' }]],
  ['cqrlog', 'a header that begins with a tag', [{ call: 'DL1ZZA', extra: null }]],
  [
    'hrd',
    'a commented header and type letters',
    [{ startMs: Date.UTC(2024, 5, 10, 6, 13, 15), extra: { APP_HAMRADIODELUXE_HEADING: '77' } }],
  ],
  [
    'headerless',
    'tags inside a note, a band that contradicts the frequency, an unknown band and mode',
    [
      { mode: 'FT2', notes: 'a <EOR> and <CALL:3>X1X\nline two' },
      { mode: 'FT8', band: '40m', freqHz: null, extra: { FREQ: '14.074' } },
      { mode: 'OLIVIA', band: '6mm', freqHz: 47088100000, dxccId: 0 },
    ],
  ],
];

for (const [name, quirks, expected] of QUIRKS) {
  test(`reads ${name}.adi: ${quirks}`, () => {
    const { records } = imported(fixture(`${name}.adi`));
    assert.deepEqual(
      records,
      expected.map((fields, index) => ({ ...records[index], ...fields })),
    );
  });
}

test('says which records were skipped and why, and reads on', () => {
  const { records, skipped } = imported(fixture('faulty.adi'));
  assert.deepEqual(
    records.map(({ call }) => call),
    ['JA0ZZC'],
  );
  assert.deepEqual(Object.fromEntries(skipped.map(({ reason, first }) => [reason, first])), {
    noCall: [1],
    noTime: [2],
    noMode: [3],
    tooLong: [4],
    damaged: [5],
    unfinished: [7],
  });
  assert.deepEqual(imported(fixture('ft8cn.adi')).skipped, [{ reason: 'heardOnly', count: 1, first: [2] }]);
});

test('every file reads the same in pieces of any size, adds nothing twice, and survives export', () => {
  for (const name of FILES) {
    const whole = imported(fixture(name));
    for (const pieceBytes of [1, 7, 100]) assert.deepEqual(imported(fixture(name), { pieceBytes }), whole, name);
    const again = imported(fixture(name), { known: whole.records });
    assert.deepEqual([again.records, again.duplicateCount], [[], whole.records.length], name);
    const byTime = whole.records.toSorted((a, b) => a.startMs - b.startMs);
    assert.deepEqual(withoutIds(imported(exported(whole.records)).records), withoutIds(byTime), name);
  }
});

const line = fields => `<CALL:6>DL1ZZA <QSO_DATE:8>20240610 <TIME_ON:4>0613 ${fields} <MODE:3>FT8 <EOR>\r\n`;

test('a UTF-16 file gives no records, rather than wrong ones', () => {
  assert.deepEqual(imported(Buffer.from(`\ufeff${fixture('qrz.adi')}`, 'utf16le')).records, []);
});

test('Windows-1252 keeps its quotes, dashes and letters', () => {
  const { records } = imported(Buffer.from(line('<NAME:5>Milo\x9a <NOTES:11>\x93it\x92s\x94 \x96 5\x80'), 'latin1'));
  assert.deepEqual([records[0].extra, records[0].notes], [{ NAME: 'Miloš' }, '“it’s” – 5€']);
});

test('a note survives a change of line ends that left its length behind', () => {
  for (const field of ['<NOTES:15>one\ntwo\nthree', '<NOTES:13>one\r\ntwo\r\nthree']) {
    for (const gap of ['', ' ']) {
      const [{ notes, band }] = imported(line(`${field}${gap}<BAND:3>20m`)).records;
      assert.deepEqual([notes, band], ['one\ntwo\nthree', '20m']);
    }
  }
});

test('a value that was edited without its length is read whole or skipped aloud, and never misread', () => {
  const rest = '<QSO_DATE:8>20240610 <TIME_ON:4>0613 <MODE:3>FT8 <EOR>\n';
  const { records, skipped } = imported(
    `<PROGRAMID:6>Log <EOH><CALL:5>JA0ZZC ${rest}<CALL:7>K0ZZB <BAND:3>20m ${rest}` +
      `<CALL:6>VK9ZZD <NAME:14>Bob <QTH:4>Rome ${rest}`,
  );
  assert.deepEqual(
    records.map(({ call, band, extra }) => [call, band, extra]),
    [['K0ZZB', '20m', null]],
  );
  assert.deepEqual(skipped, [{ reason: 'damaged', count: 2, first: [1, 3] }]);
});

test('a contact without its seconds is a duplicate; another second, band, mode or station is not', () => {
  const known = [contact()];
  const isAdded = changes => imported(exported([contact(changes)]), { known }).records.length === 1;
  assert.equal(isAdded({ startMs: Date.UTC(2024, 5, 10, 6, 13), stationCall: null }), false);
  for (const changes of [
    { startMs: known[0].startMs + 30000 },
    { band: '40m' },
    { mode: 'FT4' },
    { stationCall: 'G9ZZA/P' },
  ])
    assert.ok(isAdded(changes));
});

test('FT8 is exported as a mode, and FT4 and FT2 as submodes of MFSK', () => {
  assert.equal(
    qsoToAdif(contact()),
    '<CALL:6>DL1ZZA <GRIDSQUARE:4>JO62 <MODE:3>FT8 <RST_SENT:3>-12 <RST_RCVD:3>+03 <QSO_DATE:8>20240610 <TIME_ON:6>061315 ' +
      '<QSO_DATE_OFF:8>20240610 <TIME_OFF:6>061400 <BAND:3>20m <FREQ:9>14.075512 <DXCC:3>230 <STATION_CALLSIGN:5>G9ZZA ' +
      '<OPERATOR:5>G9ZZA <MY_GRIDSQUARE:6>IO91WM <EOR>\r\n',
  );
  assert.match(qsoToAdif(contact({ mode: 'FT4' })), /<MODE:4>MFSK <SUBMODE:3>FT4 /);
  assert.match(qsoToAdif(contact({ mode: 'FT2' })), /<MODE:4>MFSK <SUBMODE:3>FT2 /);
  assert.match(exported([]), /^[^<]+<ADIF_VER:5>3\.1\.7 .*<CREATED_TIMESTAMP:15>19700101 000000 <EOH>\r\n$/);
});

test('demo contacts are not exported', () => assert.doesNotMatch(exported([contact({ demo: true })]), /DL1ZZA/));

test('other programs get plain letters, and their edits win over our exact copy', () => {
  const text = exported([contact({ notes: 'Grüße' })]);
  assert.match(text, /<NOTES:6>Grusse /);
  assert.equal(imported(text.replace('Grusse', 'Thanks')).records[0].notes, 'Thanks');
});

test('export is ASCII, and importing it gives the same log', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 3 }),
    fc.constantFrom('<EOR>', '<A:1>', '\n', ' ', '%41', '%u0041', '\t'),
  );
  const text = fc.string({ unit }).map(value => value.trim());
  const changes = fc.record({
    notes: text,
    extra: text.map(value => (value ? { NAME: value } : null)),
    mode: fc.constantFrom('FT8', 'FT4', 'FT2', 'CW'),
    grid: fc.constantFrom(null, 'JO', 'JO62QM', 'JO62QM12'),
    freqHz: fc.option(fc.integer({ min: 14e6, max: 14.35e6 })),
    startMs: fc.integer({ min: -1e9, max: 2e9 }).map(seconds => 1000 * seconds),
    rstSent: fc.constantFrom(null, '+00', '599'),
  });
  fc.assert(
    fc.property(changes, fields => {
      const records = [contact(fields)];
      assert.match(exported(records), /^[ -~\r\n]*$/);
      assert.deepEqual(withoutIds(imported(exported(records)).records), withoutIds(records));
    }),
    SEED,
  );
});

test('a long note in Japanese survives export, though its exact copy is nine times as long', () => {
  const notes = '交信'.repeat(5000);
  assert.equal(imported(exported([contact({ notes })])).records[0].notes, notes);
});

test('a damaged file never throws, and yields only what can be stored and exported', () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('<>:09 ')))), {
    maxLength: 12,
  });
  fc.assert(
    fc.property(fc.constantFrom(...FILES), edits, fc.integer({ min: 1, max: 300 }), (name, changes, pieceBytes) => {
      const bytes = fixture(name);
      for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
      const result = imported(bytes);
      assert.deepEqual(imported(bytes, { pieceBytes }), result);
      for (const chunk of result.chunks) assert.deepEqual(decodeChunk(encodeChunk(chunk)), chunk);
      assert.equal(imported(exported(result.records), { known: result.records }).duplicateCount, result.records.length);
    }),
    { ...SEED, numRuns: 1000 },
  );
});

test('chunks stay small however large the records are', () => {
  const records = Array.from({ length: 300 }, (_, index) =>
    contact({ startMs: 60000 * index, notes: 'x'.repeat(index < 50 ? 30000 : 0) }),
  );
  const { chunks } = imported(exported(records));
  assert.equal(chunks.flat().length, 300);
  for (const chunk of chunks) assert.ok(chunk.length <= 200 && encodeChunk(chunk).length < 200000);
});
