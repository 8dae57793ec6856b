// Makes the pictures of docs/first-contact.md by using the real programs: `node scripts/draw-guide.js`.
// It needs the built page, and what the browser and sound tests need.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { stripVTControlCharacters } from 'node:util';

const NAMES = ['browser', 'cli', 'contact', 'pulse', 'serialRadio', 'terminal'];
const modules = await Promise.all(
  NAMES.map(name => import(new URL(`../test/support/${name}.js`, import.meta.url).href)),
);
const support = Object.assign({}, ...modules);

const PICTURES = fileURLToPath(new URL('../docs/first-contact', import.meta.url));
const PHONE = { width: 390, height: 780 };
const SOUND_CARD = `pcm.codec { type pulse; hint { show on; description "USB Audio CODEC" } }`;
const STYLE = `
  body { margin: 0; width: max-content; display: flex; gap: 16px; background: #fff; font: bold 16px sans-serif }
  pre { margin: 0; padding: 16px; width: 62ch; white-space: pre-wrap; color: #ddd; background: #0c0c0c; font: 13px/1.35 monospace }
  b { color: #7fdc8a } figure { margin: 0 } figcaption { padding: 8px 0 } img { display: block; border: 1px solid #777 }`;

/** @type {(() => unknown)[]} */
const cleanUps = [];
const scope = { after: (/** @type {() => unknown} */ cleanUp) => cleanUps.push(cleanUp) };

/** The set-up with a simulated IC-7300, as a terminal shows it. */
async function recordSetUp() {
  const folder = support.scratchFolder(scope);
  process.chdir(folder);
  const card = await support.startSoundCard(scope);
  await card.hiss();
  writeFileSync('alsa.conf', SOUND_CARD);
  await support.plugInRadio(scope, join(folder, 'COM4'), { family: 'civ', baud: 115200, civAddress: 0x94 });
  const operator = support.sitDown(scope, [], { env: { ...card.env, ALSA_CONFIG_PATH: join(folder, 'alsa.conf') } });
  await operator.pickRadio('Icom', 'IC-7300', 'COM4');
  await operator.pick('sound input', 'USB Audio');
  await operator.answer(/sound output[^]*Number/, '');
  await operator.answer(/Key the radio now.*: /, 'y');
  await operator.read(/Station callsign/);
  const lines = stripVTControlCharacters(operator.output()).split(/\r+\n/).slice(0, -2);
  // What a carriage return went back over has been overwritten.
  return lines.map(line => line.split('\r').at(-1)).join('\n');
}

/** @returns {Promise<[caption: string, png: Buffer][]>} */
async function recordContact() {
  const { page } = await support.openApp(scope, { args: ['--simulate'], viewport: PHONE });
  await page.getByTestId('decode').nth(3).waitFor({ timeout: 120_000 });
  await page.waitForTimeout(30_000);
  const listening = await page.screenshot();
  await support.tapCq(page);
  await support.waitForTxBar(page, 'TX');
  const calling = await page.screenshot();
  await support.saveDemoContact(page);
  await page.waitForTimeout(1000);
  return [
    ['1. Tap a CQ', listening],
    ['2. The contact runs by itself', calling],
    ['3. Done, and logged', await page.screenshot()],
  ];
}

/** @param {string} text */
const asTerminal = text =>
  `<pre>${text
    .trim()
    .replaceAll('<', '&lt;')
    .replace(/^OK:.*/gm, '<b>$&</b>')}</pre>`;

try {
  const [setUp, contact] = [await recordSetUp(), await recordContact()];
  const figures = contact.map(
    ([caption, png]) =>
      `<figure><figcaption>${caption}</figcaption><img src="data:image/png;base64,${png.toString('base64')}"></figure>`,
  );
  const pages = { 'set-up': setUp.split(/(?=What keys)/).map(asTerminal), contact: figures };
  const browser = await support.launchChromium();
  scope.after(() => browser.close());
  const page = await browser.newPage();
  mkdirSync(PICTURES, { recursive: true });
  for (const [name, parts] of Object.entries(pages)) {
    await page.setContent(`<!doctype html><style>${STYLE}</style>${parts.join('')}`);
    await page.locator('body').screenshot({ path: join(PICTURES, `${name}.png`) });
  }
} finally {
  for (const cleanUp of cleanUps) await cleanUp();
}
