import { createInterface } from 'node:readline';
import { DEFAULT_CAT_PORT } from '../core/cat/rig.js';
import { saveSettings } from './config.js';
import { createDisplay } from './display.js';
import { keepAwake } from './keepAwake.js';
import { supervise } from './supervisor.js';

/** @import { Settings } from './config.js' */

/** An app retries its CAT connection every few seconds. */
const OFFER_AGAIN_MS = 60_000;

/** @param {Settings} settings @param {number | null} catPort */
function describeStart({ simulate, play, input, output, phone }, catPort) {
  const band = simulate ? 'a simulated band' : play ? 'recordings' : `“${input?.name}”`;
  return [
    `Sending ${band} to ${phone ? `${phone.host}:${phone.port}` : 'the relay'}.`,
    catPort !== null && `CAT is on port ${catPort}.`,
    input && !output && 'No sound output is chosen, so this station only receives.',
    'Ctrl+C stops.',
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * Runs the companion in the console until it is stopped.
 * @param {Settings} settings @param {string} [configFile] Where a change of phone is remembered.
 * @returns {Promise<{ finished: Promise<void>, stop(): void }>} Once it is running.
 */
export async function runCompanion(settings, configFile) {
  const display = createDisplay(process.stdout);
  /** @type {import('node:readline').Interface | null} */
  let keyboard = null;
  /** @type {{ host: string, madeMs: number } | null} */
  let offer = null;

  /** @param {string} line */
  function onAnswer(line) {
    if (!offer || !settings.phone || !/^y(es)?$/i.test(line.trim())) return;
    const phone = { ...settings.phone, host: offer.host };
    offer = null;
    supervisor.switchPhone(phone);
    display.say(`Now serving the phone at ${phone.host}.`);
    try {
      if (settings.input && configFile) saveSettings(configFile, { ...settings, phone });
    } catch (error) {
      display.say(/** @type {Error} */ (error).message);
    }
  }

  /** An open offer is not replaced, so that a “y” always answers the question that was read. @param {string} host */
  function onStranger(host) {
    if (offer && performance.now() - offer.madeMs < OFFER_AGAIN_MS) return;
    offer = { host, madeMs: performance.now() };
    display.say(
      `${host} asked for the radio and was refused. If that is your phone, type y and Enter to switch to it.`,
    );
    keyboard ??= createInterface({ input: process.stdin, terminal: false })
      .on('line', onAnswer)
      .on('error', () => {});
  }

  let onReady = () => {};
  const supervisor = supervise({ ...settings, catPort: settings.catPort ?? DEFAULT_CAT_PORT }, message => {
    if (message.type === 'state') display.show(message.state);
    if (message.type === 'report') display.say(message.text);
    if (message.type === 'stranger') onStranger(message.host);
    if (message.type !== 'ready') return;
    display.say(describeStart(settings, message.catPort));
    onReady();
  });
  const finished = supervisor.finished.finally(() => {
    keyboard?.close();
    display.close();
  });
  await Promise.race([finished, new Promise(resolve => (onReady = () => resolve(undefined)))]);
  const allowSleep = await keepAwake(display.say);
  return { stop: supervisor.stop, finished: finished.finally(allowSleep) };
}
