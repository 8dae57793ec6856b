import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { qsoToAdif } from '../adif/writer.js';
import { decodeChunk, encodeChunk } from './chunks.js';
import { applyDraft, blankQso, editDraft, toDraft } from './draft.js';
import { contact } from './fixtures/contacts.js';

const NOW_MS = Date.UTC(2024, 5, 11, 12);
const BLANK = blankQso({ nowMs: NOW_MS, mode: 'FT8', freqHz: null, callsign: 'G9ZZA', locator: 'IO91' });
const typeInto = (before, texts) =>
  applyDraft(
    before,
    Object.entries(texts).reduce((draft, [field, text]) => editDraft(draft, field, text), toDraft(before)),
    NOW_MS,
  );

test('German, Arabic and Turkish keyboards give the same contact, in ASCII', () => {
  for (const [call, freq, date] of [
    ['ik0zzi', '14,074', '2024-6-10'],
    ['ık0zzİ', '١٤٫٠٧٤', '٢٠٢٤٠٦١٠'],
  ]) {
    const { qso } = typeInto(BLANK, { call, freq, date, start: '6.13', rstSent: '-5' });
    assert.match(
      qsoToAdif(qso),
      /^<CALL:6>IK0ZZI <MODE:3>FT8 <RST_SENT:3>-05 <QSO_DATE:8>20240610 <TIME_ON:4>0613 <BAND:3>20m <FREQ:9>14\.074000 <DXCC:3>248 /,
    );
  }
});

test('a new contact needs a call and a band', () =>
  assert.deepEqual(typeInto(BLANK, {}), { qso: null, errors: { call: 'call', band: 'band' } }));

test('each bad value is named at its field', () => {
  const cases = [
    ['call', 'NODIGIT', 'call'],
    ['grid', 'RR73', 'locator'],
    ['myGrid', 'ZZ99', 'locator'],
    ['operator', '<b>', 'call'],
    ['date', '2024-02-30', 'date'],
    ['date', '10.06.2024', 'date'],
    ['date', '2042-06-10', 'future'],
    ['start', '24:00', 'time'],
    ['end', 'noon', 'time'],
    ['date', '2024-06-12', 'future'],
    ['end', '06:10', 'beforeStart'],
    ['freq', '27.555', 'otherBand'],
    ['freq', '14.0.7', 'frequency'],
    ['rstRcvd', '5 9', 'report'],
    ['notes', 'x'.repeat(2001), 'notes'],
    ['comment', 'x'.repeat(2001), 'notes'],
    ['park', 'Hyde Park', 'park'],
  ];
  for (const [field, text, error] of cases)
    assert.deepEqual(typeInto(contact(), { [field]: text }), { qso: null, errors: { [field]: error } });
});

test('a contact may run over midnight', () => {
  assert.equal(typeInto(contact(), { start: '2359', end: '0001' }).qso.endMs, Date.UTC(2024, 5, 11, 0, 1));
});

test('a note can be added to an imported contact that breaks our rules, and nothing else changes', () => {
  const odd = contact({
    call: 'RAEM',
    band: null,
    mode: 'SSB',
    submode: 'USB',
    dxccId: 15,
    rstSent: '5 by 9',
    extra: { NAME: 'Ernst' },
  });
  assert.deepEqual(typeInto(odd, { notes: ' QSL sent ' }).qso, { ...odd, notes: 'QSL sent' });
});

test('another call brings its entity, and another mode drops the submode', () => {
  const { qso } = typeInto(contact({ mode: 'SSB', submode: 'USB' }), { call: 'ja0zzc', mode: 'CW' });
  assert.deepEqual([qso.dxccId, qso.submode], [339, null]);
});

test('no time may lie ahead, though a watch may be a little fast', () => {
  const errorsAt = (date, start, end = '') => typeInto(contact(), { date, start, end }).errors;
  assert.deepEqual(errorsAt('2024-06-11', '12:05'), {});
  assert.deepEqual(errorsAt('2024-06-11', '14:00'), { start: 'future' });
  assert.deepEqual(errorsAt('2024-06-11', '11:58', '21:00'), { end: 'future' });
  assert.deepEqual(errorsAt('2024-06-12', '23:59'), { date: 'future' });
});

test('a report in decibels gets its sign and two digits, and one in RST stays as it is', () => {
  const stored = (mode, rstSent) => typeInto(contact(), { mode, rstSent }).qso.rstSent;
  assert.deepEqual([stored('FT8', '3'), stored('FT4', '0'), stored('FT8', '12')], ['+03', '+00', '+12']);
  assert.deepEqual([stored('FT8', '59'), stored('SSB', '33'), stored('CW', '599')], ['59', '33', '599']);
});

test('a frequency may be typed in kHz, and a locator with ten characters', () => {
  const { qso } = typeInto(contact(), { freq: '7074,5', grid: 'kp20le45ab' });
  assert.deepEqual([qso.band, qso.freqHz, qso.grid, toDraft(qso).grid], ['40m', 7074500, 'KP20LE45', 'KP20LE45AB']);
  assert.equal(typeInto(qso, { grid: 'KP20' }).qso.extra, null);
});

test('a correction takes along what another program had worked out from the old value', () => {
  const place = { COUNTRY: 'Germany', CQZ: '14', ITUZ: '28', CONT: 'EU' };
  const extra = { ...place, PFX: 'DL1', LAT: 'N052 30.000', BAND_RX: '20M', FREQ_RX: '14.075', NAME: 'Jörg' };
  const lost = texts => Object.keys(extra).filter(name => !typeInto(contact({ extra }), texts).qso.extra[name]);
  assert.deepEqual(lost({ call: 'JA0ZZC' }), [...Object.keys(place), 'PFX']);
  assert.deepEqual(lost({ call: 'DL2ZZA' }), ['PFX']);
  assert.deepEqual([lost({ grid: 'JO63' }), lost({ grid: 'JO62QM' })], [['LAT'], []]);
  assert.deepEqual(lost({ freq: '7.074' }), ['BAND_RX', 'FREQ_RX']);
});

test('an imported comment can be changed and removed', () => {
  const before = contact({ extra: { COMMENT: 'tnx' } });
  assert.deepEqual(typeInto(before, { comment: ' tnx\nQSO ' }).qso.extra, { COMMENT: 'tnx QSO' });
  assert.equal(typeInto(before, { comment: '' }).qso.extra, null);
});

test('a new contact is stamped with my park, which can be corrected and removed', () => {
  const blank = blankQso({ nowMs: NOW_MS, mode: 'FT8', freqHz: 7074000, callsign: '', locator: '', park: 'GB-0001' });
  const { qso } = typeInto(blank, { call: 'K0ZZB' });
  assert.deepEqual(qso.extra, { MY_SIG: 'POTA', MY_SIG_INFO: 'GB-0001' });
  for (const park of ['us-12345', 'us 12345', 'US12345', 'ＵＳ－１２３４５', 'US–12345'])
    assert.equal(typeInto(qso, { park }).qso.extra.MY_SIG_INFO, 'US-12345', park);
  assert.equal(typeInto(qso, { park: '' }).qso.extra, null);
});

test('whatever is typed gives errors, or a contact that can be stored', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9:.,+-]{0,10}$/));
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(toDraft(BLANK))), text, (field, typed) => {
      const { qso, errors } = typeInto(contact(), { [field]: typed });
      if (qso) assert.deepEqual(decodeChunk(encodeChunk([qso])).chunk, [qso]);
      else assert.notDeepEqual(errors, {});
    }),
    { seed: 73, numRuns: 1000 },
  );
});
