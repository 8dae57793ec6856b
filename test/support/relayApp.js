import { PASSWORD } from '../../relay/fixtures/relay.js';
import { openApp } from './browser.js';
import { waitForDial, watchPtt } from './contact.js';
import { signCompanionIn } from './relay.js';
import { startDummyRig } from './rigctld.js';
import { openTab, press, waitForState } from './station.js';

/** K1OWN's real companion on the relay, with a simulated band and Hamlib's dummy rig. */
export async function startRelayStation(t, origin, args = [], options) {
  const rig = await startDummyRig();
  const companion = signCompanionIn(t, origin, ['--simulate', '--rigctld', rig.address, ...args], options);
  const ptt = watchPtt(t, rig);
  await companion.online();
  return { rig, companion, ptt };
}

/** The app in Chromium, on Setup, with the relay's address and the credentials typed in. */
export async function openRelayApp(t, { origin, user, password = PASSWORD, ...options }) {
  const app = await openApp(t, options);
  await openTab(app.page, 'Setup');
  await app.page.getByRole('radio', { name: 'Relay' }).click();
  await app.page.getByLabel('Relay address').fill(origin);
  await app.page.getByLabel('Username').fill(user);
  await app.page.getByLabel('Password').fill(password);
  return app;
}

/** Presses Receive, and goes to the Station screen to see the dial arrive. */
export async function receive(page) {
  await press(page, 'Receive');
  await openTab(page, 'Station');
  await waitForState(page, 'Not live');
  await waitForDial(page);
}

/** Visited tabs stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor({ timeout: 45_000 });
