import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { dxccById } from '../../core/dxcc/lookup.js';
import { contact } from '../../core/log/fixtures/contacts.js';
import { openApp } from '../support/browser.js';
import { findClipped, findClippedWith } from '../support/clipping.js';
import { storedLog } from '../support/log.js';
import { openTab, press } from '../support/station.js';
import { textsIn } from '../support/texts.js';

const LANGUAGES = process.env.HAMDIGI_LANGUAGES?.split(',') ?? ['de', 'ja'];
const FAULTY_ADIF = fileURLToPath(new URL('../../core/adif/fixtures/faulty.adi', import.meta.url));
const CONTACT_TIMEOUT_MS = 240_000;
const VALUES = { seconds: 28, offset: '+0.1 s', mode: 'USB-D' };

/** A row shortens a long entity name on purpose, and the demo's stations differ from run to run. */
const ENTITIES = Array.from({ length: 1000 }, (_, id) => dxccById(id)?.name).filter(Boolean);
const isEntity = text => ENTITIES.includes(text.split(' · ').at(-1));

const under = (parent, names) => names.split(' ').map(name => `${parent}.${name}`);

/** The app on a fresh install, with steps that take keys for names, and that note each text that does not fit. */
async function openTour(t, language) {
  const storage = storedLog([contact(), contact({ call: 'JA0ZZC', grid: null, dxccId: 339, demo: true })]);
  const settings = { firstStartDone: false, mode: 'FT2' };
  const { page, screenshot } = await openApp(t, { locale: language, settings, storage });
  const text = textsIn(language);
  const clipped = new Set();
  const note = (name, texts) => texts.filter(one => !isEntity(one)).forEach(one => clipped.add(`${name}: ${one}`));
  const button = key => page.getByRole('button', { name: text(key), exact: true });
  return {
    page,
    text,
    clipped,
    button,
    press: key => press(page, text(key)),
    open: tab => openTab(page, text(`tabs.${tab}`)),
    choose: key => page.getByRole('radio', { name: text(key), exact: true }).click(),
    /** Checks the screen once it shows the text of `key`. */
    async check(name, key) {
      // What follows is a tap of its own, and not the second half of a double one.
      await page.waitForTimeout(500);
      await page.getByText(text(key), { exact: true }).filter({ visible: true }).first().waitFor();
      note(name, await findClipped(page));
      await screenshot(`${language}-${name}`);
    },
    async checkEach(locator, keys, suffix = '') {
      const labels = keys.map(key => text(key, VALUES) + suffix);
      note(keys[0], await findClippedWith(locator, labels));
    },
  };
}

async function visitIdleScreens({ page, text, button, press, open, choose, check, checkEach }) {
  await press('firstStart.start');
  await check('first-start', 'common.invalidCallsign');
  await page.getByRole('textbox', { name: text('common.callsign') }).fill('K1ABC');
  await page.getByRole('textbox', { name: text('common.locator') }).fill('FN42');
  await press('firstStart.start');
  await check('station-idle', 'station.empty.idle.text');
  await checkEach(button('station.enableTx'), ['station.disableTx']);
  await press('station.calling');
  await check('calling', 'station.houndHint');
  await press('common.done');

  await press('settings.title');
  await check('settings', 'settings.dataHint');
  await press('settings.clear');
  await check('clear-data', 'settings.clearText');
  await checkEach(page.getByRole('heading', { name: text('settings.clearTitle') }), ['transmit.timeoutTimer.title']);
  await press('common.cancel');

  await open('cluster');
  await press('common.connect');
  await check('cluster-form', 'common.invalidHost');
  await page.getByRole('textbox', { name: text('common.host') }).fill('127.0.0.1');
  await press('common.connect');
  await check('cluster', 'common.disconnect');
  await press('common.disconnect');

  await open('setup');
  await check('setup-lan', 'setup.txGainHint');
  await choose('setup.relay');
  await check('setup-relay', 'relay.address');
  await checkEach(button('relay.signIn'), ['relay.signingIn', 'common.refresh']);
  await checkEach(button('relay.register'), ['relay.signOut']);
  await press('station.receive');
  await open('station');
  await check('station-error', 'connection.status.error');
  const actions = ['transmit.swr.confirm', 'relay.takeOver', 'voice.openSettings', 'common.retry', 'rig.setMode'];
  await checkEach(button('tabs.setup').first(), actions);

  await open('transmit');
  await choose('voice.voice');
  await check('voice', 'voice.hold');
  await choose('voice.digital');
  await check('transmit-idle', 'contact.noPartner');
}

async function visitLog({ page, text, press, open, choose, check }) {
  await open('log');
  await check('log', 'log.demoTag');
  await choose('log.map.title');
  await page
    .frameLocator(`iframe[title="${text('log.map.title')}"]`)
    .getByLabel(text('log.map.zoomIn'))
    .waitFor();
  await check('map', 'log.map.title');
  await choose('log.list');
  await page.getByTestId('qso-row').filter({ hasText: 'JA0ZZC' }).click();
  await check('contact', 'log.demo.marked');
  await press('common.delete');
  await check('delete', 'log.form.deleteText');
  await press('common.cancel');
  await press('common.back');

  await press('log.add');
  await page.getByRole('textbox', { name: text('log.form.rstSent') }).fill('?');
  await press('common.save');
  await check('new-contact', 'log.form.invalid');
  await press('common.back');
  await check('discard', 'log.form.discardTitle');
  await press('log.discard');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('log.import.action')]);
  await chooser.setFiles(FAULTY_ADIF);
  await check('import', 'log.import.done');
  await press('common.done');
}

async function visitDemo({ page, text, button, press, open, check, checkEach }) {
  await open('station');
  await press('station.demo');
  const panel = page.getByTestId('contact-panel');
  await panel.waitFor({ timeout: CONTACT_TIMEOUT_MS });
  await check('station-contact', 'station.disableTx');
  await checkEach(button('station.disableTx'), ['station.enableTx']);
  const chips = under('connection.status', 'idle connecting reconnecting receiving notLive');
  await checkEach(page.getByTestId('connection-state'), [...chips, 'station.catLost']);
  await checkEach(page.getByTestId('clock-badge'), under('clock.badge', 'none stale'));
  await checkEach(page.getByTestId('tx-state'), under('txBar', 'armed armedIn keying unconfirmed unkeying'));

  // The contact ends in its own time, and its question then covers whichever screen is open.
  const question = page.getByText(text('log.demo.title'));
  let isAnswered = false;
  const answer = async () => {
    await check('demo-save', 'log.demo.title');
    await press('log.demo.save');
    isAnswered = true;
  };
  await page.addLocatorHandler(question, answer);
  await open('transmit');
  await page.getByRole('radio', { name: text('contact.sendNext', { name: 'Tx6' }) }).scrollIntoViewIfNeeded();
  await check('transmit', 'contact.messages');
  await page.removeLocatorHandler(question);
  if (!isAnswered) await question.waitFor({ timeout: CONTACT_TIMEOUT_MS }).then(answer);

  await open('cluster');
  await check('cluster-demo', 'cluster.paused.demo');
  await open('station');
  await check('station-done', 'contact.state.done');
  await page.getByRole('radio', { name: text('station.filter.wanted') }).click();
  await check('wanted', 'station.hold');
  const states = under('contact.state', 'calling sentReport sentRReport sentRR73');
  await checkEach(page.getByTestId('contact-state'), states, ' 6/6');
}

for (const language of LANGUAGES) {
  test(`every screen fits 360x640 in ${language}`, async t => {
    const tour = await openTour(t, language);
    await visitIdleScreens(tour);
    await visitLog(tour);
    await visitDemo(tour);
    assert.deepEqual([...tour.clipped], []);
  });
}

test('the check sees a text that is cut short, breaks inside a word or overflows', async t => {
  const { page } = await openApp(t);
  await page.getByRole('tab').first().waitFor();
  const long = 'Amateurfunkverbindungsaufbaueinstellungen';
  const lines = 'ab '.repeat(60);
  assert.deepEqual(await findClippedWith(page.getByRole('tab').first(), ['Funk', long]), [long]);
  assert.ok((await findClippedWith(page.getByRole('button', { name: 'Demo' }), [long + long])).includes(long + long));
  await openTab(page, 'Log');
  assert.deepEqual(await findClippedWith(page.getByTestId('tx-state'), ['ab ab', lines]), [lines]);
  assert.deepEqual(await findClipped(page), []);
});
