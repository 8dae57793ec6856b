// TQSL signs logs for LoTW. Its configuration holds the bands and modes that LoTW accepts.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { exported, fixture, imported } from '../../core/adif/fixtures/transfer.js';
import { BAND_NAMES } from '../../core/bands/bands.js';
import { dialTable } from '../../core/bands/dialTable.js';
import { contact } from '../../core/log/fixtures/contacts.js';
import { FORM_MODES } from '../../core/log/modeNames.js';
import { qsoFromCompleted } from '../../core/log/record.js';

const CONFIG = readFileSync('/usr/share/TrustedQSL/config.xml', 'utf8');

const elements = name =>
  [...CONFIG.matchAll(new RegExp(`<${name} ([^>]*)>([^<]*)<`, 'g'))].map(([, attributes, text]) => ({
    text,
    ...Object.fromEntries([...attributes.matchAll(/([\w-]+)="([^"]*)"/g)].map(([, key, value]) => [key, value])),
  }));

const BANDS = elements('band');
const MODES = elements('mode').map(({ text }) => text);
const ADIF_MODES = elements('adifmode');

/** TQSL tries the mode with its submode, the submode alone, and then the mode. */
function lotwModeOf({ MODE, SUBMODE }) {
  const found =
    ADIF_MODES.find(entry => entry['adif-mode'] === MODE && entry['adif-submode'] === SUBMODE) ??
    ADIF_MODES.find(({ text }) => text === SUBMODE) ??
    ADIF_MODES.find(({ text }) => text === MODE);
  return found?.mode ?? MODE;
}

/** The edges of HF bands are in kHz, and the others in MHz. */
function fitsBand({ BAND, FREQ }) {
  const band = BANDS.find(({ text }) => text === BAND?.toUpperCase());
  const figure = Number(FREQ) * (band?.spectrum === 'HF' ? 1000 : 1);
  return Boolean(band) && (!FREQ || (figure >= Number(band.low) && figure <= Number(band.high)));
}

/** Read without our own reader. */
const exportedFields = records =>
  exported(records)
    .split(/(?=<CALL:\d+>\w+ <)/)
    .slice(1)
    .map(line =>
      Object.fromEntries([...line.matchAll(/<(MODE|SUBMODE|BAND|FREQ):\d+>([^<]*) /g)].map(([, ...field]) => field)),
    );

test('a contact on any dial of the table fits its band, and LoTW files FT2 as DATA', () => {
  const table = dialTable();
  assert.ok(table.length > 50);
  for (const { mode, dialHz } of table) {
    const [fields] = exportedFields([
      contact(qsoFromCompleted({ ...contact(), mode, freqHz: dialHz + 3000, sentDb: 0, rcvdDb: 0 })),
    ]);
    assert.ok(fitsBand(fields), JSON.stringify(fields));
    assert.equal(lotwModeOf(fields), mode === 'FT2' ? 'DATA' : mode);
  }
});

test("the form's modes are LoTW's, and so are its bands but for three of ADIF's", () => {
  for (const mode of FORM_MODES) assert.ok(MODES.includes(lotwModeOf(exportedFields([contact({ mode })])[0])), mode);
  const refused = BAND_NAMES.filter(band => !fitsBand(exportedFields([contact({ band, freqHz: null })])[0]));
  assert.deepEqual(refused, ['560m', '8m', '5m']);
});

test('every mode and band that TQSL knows means the same to it after an import and an export', () => {
  const through = changes => exportedFields(imported(exported([contact(changes)])).records)[0];
  const spellings = [
    ...ADIF_MODES.flatMap(entry => [
      [entry['adif-mode'], entry['adif-submode'], entry.mode],
      [entry.text, null, entry.mode],
    ]),
    ...MODES.map(mode => [mode, null, mode]),
  ];
  assert.ok(spellings.length > 300);
  for (const [mode, submode, expected] of spellings)
    assert.equal(lotwModeOf(through({ mode, submode })), expected, `${mode} ${submode}`);
  for (const { text } of BANDS) assert.equal(through({ band: text, freqHz: null }).BAND, text.toLowerCase());
});

test('whatever the sample files say, their export has a band, a frequency and a mode that TQSL takes', () => {
  const names = readdirSync(new URL('../../core/adif/fixtures/', import.meta.url)).filter(name =>
    name.endsWith('.adi'),
  );
  const records = names.flatMap(name => imported(fixture(name), { codePage: 'utf-8' }).records);
  const all = exportedFields(records);
  assert.equal(all.length, records.length);
  for (const fields of all) assert.ok(fitsBand(fields) && MODES.includes(lotwModeOf(fields)), JSON.stringify(fields));
});
