import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MODE_NAMES } from '../modes.js';
import { bandOf, isInsideAmateurBand, voiceEdgesHz } from './bands.js';
import { dialTable, entryForMode, entryForSpot } from './dialTable.js';
import { formatMhz, parseDial } from './frequencyText.js';

test('a band includes both of its edges', () => {
  const bands = [13_999_999, 14_000_000, 14_350_000, 14_350_001, 222_174_000, null].map(bandOf);
  assert.deepEqual(bands, [null, '20m', '20m', null, '1.25m', null]);
});

test('a signal is inside a band only if all of it is', () => {
  assert.equal(isInsideAmateurBand(10_149_950, 10_150_000), true);
  assert.equal(isInsideAmateurBand(10_149_960, 10_150_010), false);
  assert.equal(isInsideAmateurBand(5_100_000, 5_100_050), false, "in ADIF's 60m, but allocated nowhere");
  assert.equal(isInsideAmateurBand(60_000_000, 60_000_050), false);
  assert.equal(isInsideAmateurBand(7_100_000, 14_100_000), false);
});

test('voice lies below the dial on the lower sideband', () => {
  assert.equal(isInsideAmateurBand(...voiceEdgesHz(7_001_000)), false);
  assert.equal(isInsideAmateurBand(...voiceEdgesHz(7_001_000, 'PKTUSB')), true);
  assert.deepEqual(voiceEdgesHz(5_354_000), [5_354_000, 5_357_000]);
});

test('a frequency is accepted from German, Arabic and Persian keypads', () => {
  for (const text of ['14.074', '14,074', ' 14.074000 ', '١٤٫٠٧٤', '۱۴.۰۷۴', '１４．０７４']) {
    assert.deepEqual(parseDial(text), { dialHz: 14_074_000 }, text);
  }
});

test('the dial runs from 1.8 to 450 MHz, and anything else says what is wrong', () => {
  assert.deepEqual(['1.8', '450'].map(parseDial), [{ dialHz: 1_800_000 }, { dialHz: 450_000_000 }]);
  for (const text of ['1.799999', '450.000001', '1296']) assert.equal(parseDial(text).error, 'outOfRange');
  for (const text of ['', '.', '-14', '1e1', '14.0.74', '14.074.000.0', 'MHz'])
    assert.equal(parseDial(text).error, 'notAFrequency');
});

test('a dial may be typed in any unit, or as a radio shows it', () => {
  const texts = [
    '14074',
    '14074000',
    '14.074.000',
    '14.074.00',
    '14,074.0',
    '14 074',
    '14.074 MHz',
    '14074,0 kHz',
    '１４０７４',
  ];
  for (const text of texts) assert.deepEqual(parseDial(text), { dialHz: 14_074_000 }, text);
  assert.deepEqual(
    ['7047.5', '144', '144174'].map(text => parseDial(text).dialHz),
    [7_047_500, 144_000_000, 144_174_000],
  );
});

test('formatting and parsing agree to the hertz, and no text makes the parser throw', () => {
  assert.deepEqual([14_074_000, 7_047_500, 14_000_001].map(formatMhz), ['14.074', '7.0475', '14.000001']);
  const dial = fc.integer({ min: 1_800_000, max: 450_000_000 });
  fc.assert(
    fc.property(dial, dialHz => parseDial(formatMhz(dialHz)).dialHz === dialHz),
    { seed: 1 },
  );
  const parses = text => Number.isInteger(parseDial(text).dialHz) || Boolean(parseDial(text).error);
  fc.assert(fc.property(fc.string({ unit: 'binary' }), parses), { seed: 1 });
});

test('every customary passband is inside its band, with one main entry for each mode', () => {
  const table = dialTable();
  for (const { dialHz, band, mode } of table) {
    assert.ok(isInsideAmateurBand(dialHz, dialHz + 3100), `${dialHz}`);
    assert.equal(table.filter(entry => entry.band === band && entry.mode === mode && entry.isMain).length, 1);
  }
  const on20m = MODE_NAMES.map(mode => entryForMode(table, mode, 14_200_000).dialHz);
  assert.deepEqual(on20m, [14_074_000, 14_080_000, 14_084_000]);
});

test("a change of mode stays on the user's own entry, and goes nowhere outside the bands", () => {
  const table = dialTable([{ mode: 'FT4', dialHz: 14_140_000 }]);
  assert.equal(entryForMode(table, 'FT4', 14_140_000).userAdded, true);
  assert.equal(entryForMode(table, 'FT4', 14_074_000).dialHz, 14_080_000);
  assert.equal(entryForMode(table, 'FT4', 27_000_000), null);
});

test('a spot within 3 kHz above a table frequency belongs to that entry', () => {
  const dialOf = (freqHz, mode) => entryForSpot(dialTable(), freqHz, mode)?.dialHz;
  assert.deepEqual(
    [14_074_000, 14_077_000, 14_077_001, 14_073_999].map(hz => dialOf(hz)),
    [14_074_000, 14_074_000, undefined, undefined],
  );
  assert.deepEqual([dialOf(3_575_500), dialOf(3_575_500, 'FT8')], [3_575_000, 3_573_000]);
});
