import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import { openFileStore } from '../../desktop/fileStore.js';
import { startDesktopHost } from './desktopHost.js';

export const PORTRAIT = { width: 360, height: 640 };
export const LANDSCAPE = { width: 740, height: 360 };
const ROOT = join(import.meta.dirname, '../..');
const OPERATOR = { firstStartDone: true, callsign: 'K1ABC', locator: 'FN42' };

/** Starts the Chromium on the PATH, with a fake microphone that beeps. */
export function launchChromium({ microphone = 'granted', jitless = false } = {}) {
  const candidates = process.env.PATH.split(delimiter).flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(folder, name)),
  );
  const executablePath = candidates.find(existsSync);
  assert.ok(executablePath, 'This test needs Chromium on the PATH (Debian package "chromium").');
  const args = [
    '--use-fake-device-for-media-stream',
    microphone === 'denied' ? '--deny-permission-prompts' : '--use-fake-ui-for-media-stream',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ];
  if (jitless) args.push('--js-flags=--jitless');
  return chromium.launch({ executablePath, args });
}

/** Runs in the page. A machine with only loopback calls itself offline, and a headless tab is never hidden. */
function takeOverDeviceState() {
  Object.defineProperty(navigator, 'onLine', { get: () => !window.testOffline });
  Object.defineProperty(document, 'visibilityState', { get: () => (window.testHidden ? 'hidden' : 'visible') });
}

async function textOnScreen(browser) {
  const page = browser.contexts()[0]?.pages()[0];
  const text = await page?.innerText('body', { timeout: 2000 }).catch(error => error.message);
  return text?.replaceAll('\n', ' | ');
}

/**
 * Opens the desktop version in Chromium with a data folder of its own, and closes both when the test `t` ends.
 * Any uncaught error or console error in the page fails the test.
 *
 *   settings      stored before the app starts, over an operator who is past First start (K1ABC in FN42);
 *                 null for a fresh install
 *   storage       more stored values, as {key: text}
 *   locale, viewport, colorScheme, hasTouch      as in Playwright
 *   microphone    'granted' or 'denied': the answer to the permission prompt
 *   jitless       true to run the page's JavaScript in an interpreter, as a phone does
 *   ntp, cluster, pskReporter                    ports on loopback
 *   args, env     more for `hamdigi desktop`
 *   spawnHost     starts `hamdigi desktop` another way, given its flags
 */
export async function openApp(t, options = {}) {
  const {
    settings = {},
    storage = {},
    microphone,
    jitless,
    ntp,
    cluster,
    pskReporter,
    args,
    env,
    spawnHost,
    ...contextOptions
  } = options;
  const dataDir = await mkdtemp(join(tmpdir(), 'hamdigi-desktop-'));
  const errors = [];
  let host = null;
  let browser = null;
  t.after(async () => {
    const seen = [...errors];
    if (browser && t.passed === false) t.diagnostic(`on screen: ${await textOnScreen(browser)}`);
    await browser?.close();
    await host?.stop();
    await rm(dataDir, { recursive: true, force: true });
    assert.deepEqual(seen, [], 'The page reported errors');
  });

  const store = await openFileStore(join(dataDir, 'storage'));
  if (settings) await store.set('settings', JSON.stringify({ version: 1, values: { ...OPERATOR, ...settings } }));
  for (const [key, text] of Object.entries(storage)) await store.set(key, text);

  const startHost = () => startDesktopHost({ root: ROOT, dataDir, ntp, cluster, pskReporter, args, env, spawnHost });
  host = await startHost();
  browser = await launchChromium({ microphone, jitless });
  const context = await browser.newContext({ locale: 'en-US', viewport: PORTRAIT, ...contextOptions });
  await context.addInitScript(takeOverDeviceState);
  const page = await context.newPage();
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));

  async function load() {
    await page.goto(host.url);
    await page.waitForSelector('#root > *', { state: 'attached' }).catch(error => assert.fail(errors[0] ?? error));
  }
  await load();

  return {
    page,
    dataDir,
    /** Errors so far. A test that expects one takes it out. */
    errors,
    freezeHost: () => process.kill(host.pid, 'SIGSTOP'),
    killHost: () => host.stop('SIGKILL'),
    /** Kills the host, or stops it with another signal, then starts the app again on the same data. */
    async restart(signal = 'SIGKILL') {
      await host.stop(signal);
      host = await startHost();
      await load();
    },
    setOnline: online =>
      page.evaluate(online => {
        window.testOffline = !online;
        window.dispatchEvent(new Event(online ? 'online' : 'offline'));
      }, online),
    setHidden: hidden =>
      page.evaluate(hidden => {
        window.testHidden = hidden;
        document.dispatchEvent(new Event('visibilitychange'));
      }, hidden),
    /** Saves NAME.png in $HAMDIGI_SCREENSHOTS, or in out/screenshots. */
    async screenshot(name) {
      const folder = process.env.HAMDIGI_SCREENSHOTS ?? 'out/screenshots';
      await mkdir(folder, { recursive: true });
      await page.screenshot({ path: join(folder, `${name}.png`) });
    },
  };
}
