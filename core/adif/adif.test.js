import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { decodeChunk, encodeChunk } from '../log/chunks.js';
import { contact } from '../log/fixtures/contacts.js';
import { groupBySquare } from '../log/search.js';
import { CODE_PAGES, previewOf, usualCodePage } from './codePages.js';
import { contentOf, exported, exportOf, fixture, imported } from './fixtures/transfer.js';
import { qsoToAdif } from './writer.js';

const SEED = { seed: 73, numRuns: 300 };
const FILES = readdirSync(new URL('fixtures/', import.meta.url)).filter(name => name.endsWith('.adi'));
const CODE_PAGE_OF = { 'wsjtx.adi': 'windows-1252', 'windows-1251.adi': 'windows-1251' };
const importedFile = (name, options) => imported(fixture(name), { codePage: CODE_PAGE_OF[name], ...options });
const outcome = ({ records, chunks: _chunks, ...tally }) => ({ records: contentOf(records), ...tally });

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
      { mode: 'FT8', band: '40m', freqHz: null, extra: { APP_HAMDIGI_UNREAD_FREQ: '14.074' } },
      { mode: 'OLIVIA', band: '6mm', freqHz: 47088100000, dxccId: 0 },
    ],
  ],
  ['band-without-unit', 'the frequency tells the band', [{ band: '15m', freqHz: 21075500, extra: null }]],
  ['frequency-in-khz', 'the band tells the unit', [{ band: '20m', freqHz: 14250000, extra: null }]],
  ['short-length', 'only the last letter is lost', [{ call: 'K0ZZB', extra: { ADDRESS: '1 High Stree' } }]],
  ['long-locator', 'ten characters', [{ grid: 'KP20LE45', extra: { GRIDSQUARE_EXT: 'AB' } }]],
  ['windows-1251', 'in the code page that is named', [{ extra: { QTH: 'Тверь' } }]],
];

for (const [name, quirks, expected] of QUIRKS) {
  test(`reads ${name}.adi: ${quirks}`, () => {
    const { records } = importedFile(`${name}.adi`);
    assert.deepEqual(
      records,
      expected.map((fields, index) => ({ ...records[index], ...fields })),
    );
  });
}

test('says which records were skipped or flawed, and reads on', () => {
  const { records, skipped, flawed } = importedFile('faulty.adi');
  assert.deepEqual(
    records.map(({ call, notes }) => `${call} ${notes}`.trim()),
    ['DL1ZZA short', 'DL1ZZA wrong', 'K0ZZB', 'JA0ZZC', 'VK9ZZD'],
  );
  assert.deepEqual(Object.fromEntries(skipped.map(({ reason, first }) => [reason, first])), {
    noCall: [1],
    noTime: [2],
    noMode: [3],
  });
  assert.deepEqual(flawed, { reason: 'flawed', count: 3, first: [4, 5, 8] });
  assert.deepEqual(importedFile('ft8cn.adi').skipped, [{ reason: 'heardOnly', count: 1, first: [2] }]);
});

test('every file reads the same in pieces of any size, adds nothing twice, and survives export', () => {
  for (const name of FILES) {
    const whole = importedFile(name);
    for (const pieceBytes of [1, 7, 100])
      assert.deepEqual(outcome(importedFile(name, { pieceBytes })), outcome(whole), name);
    const again = importedFile(name, { known: whole.records });
    assert.deepEqual([again.records, again.duplicateCount], [[], whole.records.length], name);
    const byTime = whole.records.toSorted((a, b) => a.startMs - b.startMs);
    assert.deepEqual(contentOf(imported(exported(whole.records)).records), contentOf(byTime), name);
  }
});

const line = fields => `<CALL:6>DL1ZZA <QSO_DATE:8>20240610 <TIME_ON:4>0613 ${fields} <MODE:3>FT8 <EOR>\r\n`;
const tagged = fields =>
  Object.entries(fields)
    .map(([name, value]) => (value ? `<${name}:${value.length}>${value} ` : ''))
    .join('');

test('a file that is not UTF-8 gives a preview in each code page, and no contact until one is named', () => {
  for (const pieceBytes of [Infinity, 100]) {
    const { sample, records } = imported(fixture('windows-1251.adi'), { pieceBytes });
    assert.equal(records, undefined);
    assert.deepEqual(previewOf(sample, usualCodePage('ru')), ['Тверь']);
    assert.deepEqual(previewOf(sample, usualCodePage('en')), ['Òâåðü']);
    for (const { name } of CODE_PAGES) assert.equal(previewOf(sample, name).length, 1);
  }
  const late = Buffer.from(line('').repeat(500) + line('<NAME:4>Jos\xe9'), 'latin1');
  const pieceBytes = late.indexOf(0xe9) + 1;
  assert.deepEqual(previewOf(imported(late, { pieceBytes }).sample, 'windows-1252'), ['José']);
});

test('lengths count the bytes or the characters of any code page', () => {
  const cases = [
    ['windows-1252', '\x93it\x92s\x94 \x96 5\x80', '“it’s” – 5€'],
    ['shift_jis', '\x93\x8c\x8b\x9e \x95\x5c\xb1 A', '東京 表ｱ A'],
    ['gbk', '\xb1\xb1\xbe\xa9', '北京'],
    ['euc-kr', '\xbc\xad\xbf\xef', '서울'],
    ['big5', '\xa5\x78\xa5\x5f', '台北'],
  ];
  for (const [codePage, bytes, text] of cases) {
    for (const length of [bytes.length, text.length, Buffer.byteLength(text)]) {
      const { records, flawed } = imported(Buffer.from(line(`<NOTES:${length}>${bytes}`), 'latin1'), {
        codePage,
        pieceBytes: 3,
      });
      assert.deepEqual([records[0].notes, flawed], [text, null]);
    }
  }
});

test('a file that Notepad saved as UTF-16 reads as it did before', () => {
  const utf16 = Buffer.from(`\ufeff${fixture('qrz.adi')}`, 'utf16le');
  for (const file of [utf16, Buffer.from(utf16).swap16()])
    assert.deepEqual(outcome(imported(file)), outcome(importedFile('qrz.adi')));
});

test('a note survives a change of line ends that left its length behind', () => {
  for (const field of ['<NOTES:15>one\ntwo\nthree', '<NOTES:13>one\r\ntwo\r\nthree']) {
    for (const gap of ['', ' ']) {
      const [{ notes, band }] = imported(line(`${field}${gap}<BAND:3>20m`)).records;
      assert.deepEqual([notes, band], ['one\ntwo\nthree', '20m']);
    }
  }
});

test('a call, time or mode that is longer than its length is skipped aloud, and never misread', () => {
  const cuts = [':6>DL1ZZA', ':8>20240610', ':4>0613', ':3>FT8'].map(field =>
    line('').replace(
      field,
      field.replace(/\d/, length => length - 1),
    ),
  );
  const { records, skipped } = imported(
    [...cuts, line('').replace('DL1ZZA', 'DL1ZZA/P'), '<CALL:5>K0ZZB <QSO_DATE:8>2024'].join(''),
  );
  assert.deepEqual(records, []);
  assert.deepEqual(skipped, [
    { reason: 'damaged', count: 5, first: [1, 2, 3, 4, 5] },
    { reason: 'unfinished', count: 1, first: [6] },
  ]);
});

test('no wrong length in any other field costs a contact, or changes a code or a figure', () => {
  const fields = { NAME: 'Jörg B', CALL: 'K0ZZB', FREQ: '14.074', QSO_DATE: '20240610', ADDRESS: '1 High Street' };
  Object.assign(fields, { TIME_ON: '0613', RST_SENT: '-12', MODE: 'FT8', DXCC: '291', COMMENT: 'tnx' });
  const after = ['DL1ZZA', 'JA0ZZC'].map(CALL => `${tagged({ ...fields, CALL })}<EOR>\n`).join('');
  for (const name of ['NAME', 'FREQ', 'ADDRESS', 'RST_SENT', 'DXCC', 'COMMENT']) {
    // A longer one could take in the next record exactly, which is right by ADIF's rules: a value may hold tags.
    for (const length of [...Array.from({ length: 110 }, (_, index) => index + 1), 63000, 70000, 1e11]) {
      const file = `${tagged(fields).replace(new RegExp(`<${name}:\\d+`), `<${name}:${length}`)}<EOR>\n${after}`;
      const { records, skipped } = imported(file, { pieceBytes: 50 });
      assert.deepEqual([records.map(({ call }) => call), skipped], [['K0ZZB', 'DL1ZZA', 'JA0ZZC'], []], file);
      if (length <= fields[name].length)
        assert.deepEqual(records[0], { ...records[0], freqHz: 14074000, rstSent: '-12', dxccId: 291 });
    }
  }
});

test('a missing end of record, or a value beyond the limit, costs no contact', () => {
  const { records, flawed } = imported(
    line('').replace('<EOR>', '') + line(`<NOTES:70000>${'x'.repeat(70000)}`).replace('DL1ZZA', 'JA0ZZC'),
  );
  assert.deepEqual(
    records.map(({ call, notes }) => [call, notes.length]),
    [
      ['DL1ZZA', 0],
      ['JA0ZZC', 2000],
    ],
  );
  assert.equal(flawed.count, 2);
});

test('bands and frequencies are read in the spellings and units that people use', () => {
  const cases = [
    ['20 Meters', '', '20m', null],
    ['70', '', '70cm', null],
    ['70', '70.154', '4m', 70154000],
    ['14', '', '20m', null],
    ['10MHz', '', '30m', null],
    ['3,5', '', '80m', null],
    ['75M', '', '80m', null],
    ['1,25m', '', '1.25m', null],
    ['HF', '7.074', '40m', 7074000],
    ['HF', '', 'hf', null],
    ['', '7074', '40m', 7074000],
    ['', '10136,5', '30m', 10136500],
    ['3cm', '10136.5', '3cm', 10136500000],
    ['2m', '144174000', '2m', 144174000],
    ['', '27.555', null, 27555000],
  ];
  for (const [BAND, FREQ, ...expected] of cases) {
    const [{ band, freqHz, extra }] = imported(line(tagged({ BAND, FREQ }))).records;
    assert.deepEqual([band, freqHz, extra], [...expected, null], `${BAND} ${FREQ}`);
  }
  assert.match(exported(importedFile('frequency-in-khz.adi').records), /<BAND:3>20m <FREQ:9>14\.250000 /);
});

test('a long locator is on the map, and is exported in the two fields that ADIF has for it', () => {
  const { records } = importedFile('long-locator.adi');
  assert.equal(groupBySquare(records).squares[0].square, 'KP20');
  assert.match(exported(records), /<GRIDSQUARE:8>KP20LE45 .*<GRIDSQUARE_EXT:2>AB /);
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

test('a file is named by call, park and date, and says how many contacts were spelt in ASCII', () => {
  const outing = { stationCall: 'G9ZZA/P', extra: { MY_SIG: 'POTA', MY_SIG_INFO: 'GB-0001' } };
  const records = [contact({ ...outing, notes: 'Grüße' }), contact({ ...outing, savedMs: 7 }), contact({ demo: true })];
  const { parts: _parts, ...about } = exportOf(records);
  assert.deepEqual(about, { name: 'G9ZZA_P@GB-0001-20240610.adi', count: 2, respeltCount: 1, lastSavedMs: 7 });
  assert.equal(exportOf([...records, contact({ startMs: 1e12 })]).name, 'G9ZZB-19700101.adi');
  assert.equal(exportOf([contact({ stationCall: '../<X>' })]).name, '____X_-20240610.adi');
});

test('demo contacts are not exported', () => assert.doesNotMatch(exported([contact({ demo: true })]), /DL1ZZA/));

test('other programs get plain letters, and their edits win over our exact copy', () => {
  const text = exported([contact({ notes: 'Grüße' })]);
  assert.match(text, /<NOTES:6>Grusse /);
  assert.equal(imported(text.replace('Grusse', 'Thanks')).records[0].notes, 'Thanks');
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
      const result = imported(bytes, { codePage: 'utf-8' });
      assert.deepEqual(outcome(imported(bytes, { codePage: 'utf-8', pieceBytes })), outcome(result));
      for (const chunk of result.chunks) assert.deepEqual(decodeChunk(encodeChunk(chunk)).chunk, chunk);
      const byTime = result.records.toSorted((a, b) => a.startMs - b.startMs);
      assert.deepEqual(contentOf(imported(exported(result.records)).records), contentOf(byTime));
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
