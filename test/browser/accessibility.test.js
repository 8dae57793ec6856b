import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANDSCAPE, openApp, PORTRAIT } from '../support/browser.js';
import { startNode } from '../support/clusterNode.js';
import { saveDemoContact } from '../support/contact.js';
import { importFile, mapOf } from '../support/log.js';
import { startRelayProcess } from '../support/relay.js';
import { openTab, press } from '../support/station.js';

const TARGET_PT = 44;
const CONTROLS = [
  'input:not([type=file]), textarea, select, button, a[href], [tabindex="0"]',
  ...['button', 'radio', 'switch', 'slider', 'tab', 'checkbox', 'link'].map(role => `[role=${role}]`),
].join(', ');
const ADIF = '<call:6>DL1ZZA<gridsquare:4>JO62<qso_date:8>20240610<time_on:4>1200<band:3>20m<mode:3>FT8<eor>';

/** Runs in the page: what a finger or the Tab key can reach. */
function describeControls(elements) {
  const isBackdrop = element => element.closest('[aria-modal]') && element.clientWidth === window.innerWidth;
  return elements
    .filter(element => element.checkVisibility({ visibilityProperty: true }))
    .filter(element => !element.matches('[role=none], [role=presentation], [role=dialog]'))
    .filter(element => !isBackdrop(element))
    .map(element => {
      const { width, height } = element.getBoundingClientRect();
      const isNamedByContent = !element.matches('input, textarea, select, [role=slider]');
      return {
        name: element.ariaLabel || (isNamedByContent && element.innerText) || '',
        hasRole: element.role !== null || element.tagName !== 'DIV',
        sizePt: Math.round(Math.min(width, height)),
        isCovered: element.closest('[aria-hidden=true]') !== null,
        html: element.outerHTML.slice(0, 160),
      };
    });
}

function faultsOf({ name, hasRole, sizePt, isCovered, html }) {
  return [
    !/\p{L}|\d/u.test(name) && `no label: ${html}`,
    !hasRole && `no role: ${html}`,
    sizePt < TARGET_PT && `${sizePt} pt: ${name || html}`,
    isCovered && `in reach from another screen: ${name}`,
  ].filter(Boolean);
}

/** Checks the screen in both orientations. `expected` names a control that shows that it is the right screen. */
async function check(page, expected, frame = page) {
  for (const viewport of [LANDSCAPE, PORTRAIT]) {
    await page.setViewportSize(viewport);
    let faults = [];
    // Turning takes a few frames, and a row may be caught while the list lays it out.
    for (let tries = 0; tries === 0 || (faults.length > 0 && tries < 20); tries++) {
      await page.waitForTimeout(250);
      const controls = await frame.locator(CONTROLS).evaluateAll(describeControls);
      faults = controls.flatMap(faultsOf);
      if (!controls.some(({ name }) => name.match(expected))) faults.push(`${expected} is not there`);
    }
    assert.deepEqual(faults, [], `at ${expected}, ${viewport.width} by ${viewport.height}`);
  }
}

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('every control of First start, Setup, Settings, Cluster and Log has a label and a 44 pt target', async t => {
  const [node, relay] = await Promise.all([startNode(t), startRelayProcess(t, ['--demo'])]);
  const { page } = await openApp(t, { settings: null, cluster: node.port });
  const fill = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
  await check(page, 'Skip to demo');
  await fill('Callsign', 'K1ABC');
  await fill('Locator', 'FN42');
  await press(page, 'Start');
  await press(page, 'CQ');
  await check(page, 'Dismiss');

  await openTab(page, 'Transmit');
  await check(page, 'Host');
  await openTab(page, 'Setup');
  await check(page, 'Port');
  await choose(page, 'Relay');
  await fill('Relay address', relay.origin);
  await fill('Username', 'full');
  await page.getByLabel('Password').fill('demo');
  await press(page, 'Sign in');
  await check(page, 'Full access');
  await press(page, 'Settings');
  await check(page, 'NTP server');
  await press(page, 'Clear all data');
  await check(page, 'Cancel');
  await press(page, 'Cancel');

  await openTab(page, 'Cluster');
  await check(page, 'Login');
  await fill('Host', '127.0.0.1');
  await press(page, 'Connect');
  await page.getByTestId('spot').first().waitFor();
  await check(page, 'Disconnect');

  await openTab(page, 'Log');
  await importFile(page, { name: 'log.adi', mimeType: 'text/plain', buffer: Buffer.from(ADIF) });
  await check(page, 'Done');
  await press(page, 'Done');
  await check(page, 'DL1ZZA');
  await choose(page, 'Map');
  await check(page, 'JO62', mapOf(page));
  await mapOf(page).getByRole('button', { name: /JO62/ }).click();
  await check(page, 'DL1ZZA');
  await page.getByTestId('qso-row').click();
  await check(page, 'Delete');
});

test('every control of Station and Transmit, during a contact and in voice, has a label and a 44 pt target', async t => {
  const { page } = await openApp(t, { settings: { mode: 'FT2' } });
  await press(page, 'Demo');
  await page.getByTestId('contact-panel').waitFor({ timeout: 120_000 });
  await check(page, ' dB');
  await saveDemoContact(page);
  await press(page, 'Halt TX');
  await check(page, 'Dismiss');
  await openTab(page, 'Transmit');
  await check(page, 'Send Tx1 next');
  await choose(page, 'Voice');
  await check(page, 'Hold to talk');
});
