import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openOperator } from '../../relay/fixtures/relay.js';
import { startClubRelay } from '../support/relay.js';
import { openRelayApp, receive, shown, startRelayStation } from '../support/relayApp.js';
import { openTab, press } from '../support/station.js';
import { waitFor } from '../support/waitFor.js';

const CONTROLS = 'input, select, button, [role=button], [role=radio], [role=switch]';

const controlsOf = page =>
  page
    .locator(CONTROLS)
    .evaluateAll(all =>
      all
        .filter(one => !one.closest('[aria-hidden=true]'))
        .map(one => ({ name: one.ariaLabel, isLocked: one.disabled || one.readOnly || one.ariaDisabled === 'true' })),
    );

async function assertReadOnly(page) {
  await openTab(page, 'Transmit');
  await shown(page, "The station's owner lets you receive, but not transmit or control the radio.");
  // The form is built after its banner.
  const controls = await waitFor(() => controlsOf(page).then(all => all.length > 10 && all), { what: 'the form' });
  assert.deepEqual(
    controls.filter(({ name, isLocked }) => !isLocked && name !== 'Halt TX'),
    [],
  );
  await openTab(page, 'Station');
  for (const name of ['Enable TX', 'CQ']) assert.ok(await page.getByRole('button', { name, exact: true }).isDisabled());
}

test('acceptance 5: a listen-only role has a read-only Transmit tab, no Enable TX, and a banner that says why', async t => {
  const { origin, hilltop } = await startClubRelay(t);
  const { ptt } = await startRelayStation(t, origin);
  const { page, screenshot } = await openRelayApp(t, { origin, user: 'k3lsn', settings: { mode: 'FT2' } });
  await press(page, 'Sign in');
  await page.getByRole('radio', { name: /Hilltop.*Listen only.*Online/, checked: true }).waitFor();
  await screenshot('relay-signed-in');
  await assertReadOnly(page);

  await receive(page);
  await page.getByTestId('decode').first().click({ timeout: 60_000, force: true });
  await assertReadOnly(page);
  assert.equal(ptt.keyings(), 0);

  const operator = await openOperator(t, { ...hilltop, token: hilltop.tokens.K2FUL });
  await operator.client.cat('F 7074000');
  await page.getByTestId('dial').getByText('7.074').waitFor();
  await shown(page, 'K2FUL is using the radio.');
  assert.equal(await page.getByRole('button', { name: 'Take over' }).count(), 0);
  await openTab(page, 'Transmit');
  await screenshot('relay-listen-only');
  await openTab(page, 'Setup');
  for (const figure of [/^\d+ ms$/, '0.0 %', /^\d+\.\d\d MB$/]) await shown(page, figure);
});
