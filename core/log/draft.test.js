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
      /^<CALL:6>IK0ZZI <MODE:3>FT8 <RST_SENT:3>-05 <QSO_DATE:8>20240610 <TIME_ON:6>061300 <BAND:3>20m <FREQ:9>14\.074000 <DXCC:3>248 /,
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
    ['freq', '14074', 'otherBand'],
    ['freq', '14.0.7', 'frequency'],
    ['rstRcvd', '5 9', 'report'],
    ['notes', 'x'.repeat(2001), 'notes'],
  ];
  for (const [field, text, error] of cases)
    assert.deepEqual(typeInto(contact(), { [field]: text }), { qso: null, errors: { [field]: error } });
});

test('an end before the start lies on the next day', () => {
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

test('whatever is typed gives errors, or a contact that can be stored', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9:.,+-]{0,10}$/));
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(toDraft(BLANK))), text, (field, typed) => {
      const { qso, errors } = typeInto(contact(), { [field]: typed });
      if (qso) assert.deepEqual(decodeChunk(encodeChunk([qso])), [qso]);
      else assert.notDeepEqual(errors, {});
    }),
    { seed: 73, numRuns: 1000 },
  );
});
