import assert from 'node:assert/strict';
import { readdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { encodeChunk } from '../../core/log/chunks.js';
import { contact } from '../../core/log/fixtures/contacts.js';
import { openApp } from '../support/browser.js';
import { importFile, mapOf, pressAgain, storedLog } from '../support/log.js';
import { doubleTap, openTab, press } from '../support/station.js';
import { waitFor } from '../support/waitFor.js';

const SCRIPT = '<script>throw new Error("ran")</script><img src=x onerror=alert(1)>';
const fixture = name => fileURLToPath(new URL(`../../core/adif/fixtures/${name}`, import.meta.url));
const CONTACTS = [
  contact({ notes: 'Dipole in the attic' }),
  contact({ call: 'DL2ZZG', grid: 'JO63', band: '40m', freqHz: null }),
  contact({ call: 'JA0ZZC', grid: 'PM97', dxccId: 339, mode: 'FT4' }),
];

async function openLog(t, records, options) {
  const app = await openApp(t, { storage: storedLog(records), ...options });
  await openTab(app.page, 'Log');
  return app;
}

const listed = (page, calls) =>
  waitFor(
    async () => {
      const rows = await page.getByTestId('qso-row').allInnerTexts();
      return String(rows.map(text => text.split('\n')[0]).sort()) === String(calls);
    },
    { what: `the list to show ${calls}` },
  );

async function importCounts(page, file) {
  await importFile(page, file);
  const counts = await Promise.all(
    ['added', 'duplicates', 'skipped'].map(name => page.getByTestId(`import-${name}`).innerText()),
  );
  const text = await page.getByRole('dialog').innerText();
  await press(page, 'Done');
  return { counts: counts.map(line => Number(line.replace(/\D/g, ''))), text };
}

async function exportedRecords(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);
  assert.match(download.suggestedFilename(), /^K1ABC-\d{8}\.adi$/);
  return (await readFile(await download.path(), 'latin1')).split('<EOH>')[1];
}

test('search and filters narrow the list', async t => {
  const { page } = await openLog(t, CONTACTS);
  const search = page.getByRole('textbox', { name: 'Search' });
  await search.fill('germany');
  await listed(page, ['DL1ZZA', 'DL2ZZG']);
  await page.getByRole('combobox', { name: 'Band' }).selectOption('40m');
  await listed(page, ['DL2ZZG']);
  await search.fill('attic');
  await press(page, 'Show all');
  await page.getByRole('combobox', { name: 'Mode' }).selectOption('FT4');
  await listed(page, ['JA0ZZC']);
});

test('an import says what it did, survives a kill, and comes back the same from an export', async t => {
  const app = await openLog(t, []);
  assert.deepEqual((await importCounts(app.page, fixture('qrz.adi'))).counts, [3, 0, 0]);
  assert.deepEqual((await importCounts(app.page, fixture('qrz.adi'))).counts, [0, 3, 0]);
  const faulty = await importCounts(app.page, fixture('faulty.adi'));
  assert.deepEqual(faulty.counts, [5, 0, 3]);
  assert.match(faulty.text, /No valid date or time \(#2\)/);
  assert.match(faulty.text, /wrong length or a missing end \(#4, #5, #8\)/);

  await app.restart();
  await openTab(app.page, 'Log');
  const records = await exportedRecords(app.page);
  assert.match(records, /<CALL:6>VE2ZZE .*<MODE:4>MFSK <SUBMODE:3>FT4 .*<QTH:8>Montreal /);

  const other = await openLog(t, []);
  const file = { name: 'backup.adi', mimeType: 'text/plain', buffer: Buffer.from(records) };
  assert.deepEqual((await importCounts(other.page, file)).counts, [8, 0, 0]);
  assert.equal(await exportedRecords(other.page), records);
});

const inDialog = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('a file that is not UTF-8 is previewed in a code page, and imported only in the one chosen', async t => {
  const { page } = await openLog(t, []);
  await importFile(page, fixture('windows-1251.adi'));
  await page.getByText('This file is not UTF-8').waitFor();
  await inDialog(page, 'Cancel');
  await page.getByText('No contacts yet').waitFor();
  await importFile(page, fixture('windows-1251.adi'));
  await page.getByRole('combobox', { name: 'Code page' }).selectOption('windows-1251');
  await page.getByTestId('code-page-preview').getByText('Тверь').waitFor();
  await inDialog(page, 'Import');
  await press(page, 'Done');
  await field(page, 'Search').fill('тверь');
  await page.getByTestId('qso-row').click();
  await page.getByText('Тверь', { exact: true }).waitFor();
});

test('an activator sets a park, sees the count on Station, and exports the outing, then what is new', async t => {
  const { page } = await openApp(t, { storage: storedLog(CONTACTS) });
  async function add(call, notes = '') {
    await press(page, 'Add');
    await field(page, 'Callsign').fill(call);
    await field(page, 'Frequency (MHz)').fill('14074');
    await field(page, 'Notes').fill(notes);
    await press(page, 'Save');
  }
  async function exported(choice) {
    await press(page, 'Export');
    await page.getByRole('radio', { name: choice }).click();
    const [download] = await Promise.all([page.waitForEvent('download'), inDialog(page, 'Export')]);
    return `${download.suggestedFilename()} ${await readFile(await download.path(), 'latin1')}`;
  }
  await press(page, 'Settings');
  await field(page, 'My park').fill('us 0001');
  await press(page, 'Back');
  await page.getByText('My park US-0001 · today: 0').waitFor();
  await openTab(page, 'Log');
  await add('K0ZZB', 'Grüße');
  await field(page, 'Search').fill('US-0001');
  await listed(page, ['K0ZZB']);
  assert.match(
    await exported('The contacts shown: 1'),
    /^K1ABC@US-0001-\d{8}\.adi .*<EOH>\s+<CALL:5>K0ZZB .*<MY_SIG:4>POTA <MY_SIG_INFO:7>US-0001 <EOR>\s+$/s,
  );
  await page.getByText('Contacts exported: 1').waitFor();
  await page.getByText('spelt in ASCII: 1').waitFor();
  assert.equal((await exported('The whole log: 4')).match(/<EOR>/g).length, 4);
  await add('VK9ZZD');
  assert.deepEqual((await exported('Since the last export: 1')).match(/<CALL:\d>\w+/g), ['<CALL:6>VK9ZZD']);
  await openTab(page, 'Station');
  await page.getByText(/My park US-0001 · today: [12]/).waitFor();
});

test('a contact that a filter hides is said to be saved, a double tap on Save opens nothing, and a comment is edited', async t => {
  const { page } = await openLog(t, [contact({ extra: { COMMENT: 'tnx' } }), CONTACTS[2]]);
  await page.getByRole('combobox', { name: 'Mode' }).selectOption('FT4');
  await press(page, 'Add');
  await field(page, 'Callsign').fill('K0ZZB');
  await field(page, 'Frequency (MHz)').fill('7.074');
  await page.getByRole('button', { name: 'Save' }).click({ trial: true });
  await doubleTap(page, 'Save');
  await page.getByText('Saved: K0ZZB').waitFor();
  assert.ok(await page.getByRole('radio', { name: 'List' }).isChecked());
  await press(page, 'Show all');
  await listed(page, ['DL1ZZA', 'JA0ZZC', 'K0ZZB']);

  await page.getByTestId('qso-row').filter({ hasText: 'tnx' }).click();
  await field(page, 'Comment').fill('QSL sent');
  await press(page, 'Save');
  await page.getByTestId('qso-row').getByText('QSL sent').waitFor();
});

test('a damaged chunk is recovered, its contacts get their band at once, and the map counts all 1801', async t => {
  const records = Array.from({ length: 1801 }, (_, index) =>
    contact({ call: `K${index}ZZ`, band: index ? null : '40m', freqHz: null }),
  );
  const { page } = await openLog(t, [], { storage: { 'log.cut': encodeChunk(records).slice(0, -2) } });
  await page.getByText('Contacts recovered from a damaged part of the log: 1801').waitFor();
  await page.getByText('Contacts without a band: 1800').waitFor();
  await press(page, 'Show');
  await pressAgain(page, 'Set band');
  await page.getByRole('dialog').getByRole('combobox').selectOption('20m');
  await inDialog(page, 'Save');
  await page.getByText('Contacts without a band').first().waitFor({ state: 'detached' });
  await field(page, 'Search').fill('20m');
  await page.getByText('1800 of 1801').waitFor();
  await field(page, 'Search').fill('');
  await page.getByRole('radio', { name: 'Map' }).click();
  assert.equal(await mapOf(page).getByRole('button', { name: 'JO62: 1801' }).innerText(), '1801');
});

test('the form names its errors, and asks before typed text is lost', async t => {
  const { page } = await openLog(t, []);
  const notes = page.getByRole('textbox', { name: 'Notes' });
  await press(page, 'Add');
  await notes.fill('Not to be lost');
  await press(page, 'Save');
  await page.getByText('Choose a band.').waitFor();
  for (const leave of [() => press(page, 'Back'), () => openTab(page, 'Station')]) {
    await leave();
    await press(page, 'Keep editing');
    assert.equal(await notes.inputValue(), 'Not to be lost');
  }
  await press(page, 'Back');
  await press(page, 'Discard');
  await page.getByText('No contacts yet').waitFor();
  await notes.waitFor({ state: 'detached' });
});

test('a contact that cannot be written is shown as unsaved until it is on the disk', async t => {
  const app = await openLog(t, []);
  const { page } = app;
  const folder = join(app.dataDir, 'storage');
  const warning = page.getByText('The log has unsaved changes');
  await press(page, 'Add');
  await page.getByRole('textbox', { name: 'Callsign' }).fill('K0ZZB');
  await page.getByRole('combobox', { name: 'Band' }).selectOption('20m');
  const before = await readdir(folder);
  await rename(folder, `${folder}.away`);
  await press(page, 'Save');
  await warning.waitFor();
  await rename(`${folder}.away`, folder);
  assert.deepEqual(await readdir(folder), before);
  await warning.waitFor({ state: 'detached' });
  await app.restart();
  await openTab(page, 'Log');
  await listed(page, ['K0ZZB']);
});

test('markup in a call or a note is text in the list and on the map', async t => {
  const { page } = await openLog(t, []);
  const adif = `<CALL:18><script>1</script><QSO_DATE:8>20240610<TIME_ON:4>0613<MODE:3>FT8<GRIDSQUARE:4>JO62<NOTES:${SCRIPT.length}>${SCRIPT}<EOR>`;
  await importCounts(page, { name: 'log.adi', mimeType: 'text/plain', buffer: Buffer.from(adif) });
  const shown = page.getByTestId('qso-row').filter({ hasText: '<SCRIPT>1</SCRIPT>' }).filter({ hasText: SCRIPT });
  await shown.waitFor();
  await page.getByRole('radio', { name: 'Map' }).click();
  await mapOf(page).getByRole('button', { name: 'JO62: 1' }).click();
  await shown.waitFor();
  assert.equal(await page.locator('#root script, #root img[src=x]').count(), 0);
});

test('the map groups near squares, parts them on wheel and pinch, pans, and lists what is tapped', async t => {
  const { page } = await openLog(t, CONTACTS, { hasTouch: true });
  await page.getByRole('radio', { name: 'Map' }).click();
  const group = mapOf(page).getByRole('button', { name: /^JO6. \+1: 2$/ });
  const single = mapOf(page).getByRole('button', { name: 'JO62: 1' });
  async function middleOf(marker) {
    const { x, y, width, height } = await marker.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }
  await group.tap();
  await listed(page, ['DL1ZZA', 'DL2ZZG']);
  await press(page, 'Dismiss');

  const start = await middleOf(group);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 30, start.y, { steps: 5 });
  await page.mouse.up();
  await waitFor(async () => Math.abs((await middleOf(group)).x - start.x - 30) <= 1);
  assert.equal(await page.getByTestId('qso-row').count(), 0);

  await page.mouse.wheel(0, -1300);
  await single.waitFor();
  await page.mouse.wheel(0, 1300);
  await group.waitFor();

  const { x, y } = await middleOf(group);
  const input = await page.context().newCDPSession(page);
  const fingers = (type, px) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: px
        ? [
            { x: x - px, y },
            { x: x + px, y },
          ]
        : [],
    });
  await fingers('touchStart', 3);
  for (const px of [30, 60, 100]) await fingers('touchMove', px);
  await fingers('touchEnd');
  await single.waitFor();
});

test('a long list draws few rows, also while another screen hides it, and keeps its place', async t => {
  const records = Array.from({ length: 3000 }, (_, index) =>
    contact({ call: `K${index}ZZ`, startMs: 1e12 - 60_000 * index }),
  );
  const { page } = await openLog(t, records);
  const rows = page.getByTestId('qso-row');
  const later = rows.filter({ hasText: 'K100ZZ' });
  await rows.first().hover();
  const { height } = await rows.first().boundingBox();
  await page.mouse.wheel(0, 99 * height);
  await later.waitFor();
  await later.click({ trial: true });

  // The tap comes before the list has been told that the scrolling is over.
  const place = await later.evaluate(async row => {
    row.scrollIntoView({ block: 'center' });
    await new Promise(requestAnimationFrame);
    const { x, y, width, height } = row.getBoundingClientRect();
    row.click();
    return { x, y, width, height };
  });
  await page.getByRole('textbox', { name: 'Report sent' }).fill('-01');
  await later.waitFor({ state: 'hidden' });
  assert.ok((await rows.count()) < 100);
  await press(page, 'Save');
  await later.getByText('-01 / +03').waitFor();
  assert.deepEqual(await later.boundingBox(), place);

  await later.hover();
  await waitFor(async () => {
    await page.mouse.wheel(0, 3000 * height);
    return rows.filter({ hasText: 'K2999ZZ' }).count();
  });
});
