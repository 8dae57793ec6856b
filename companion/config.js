import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { withFileErrors } from '../system/files.js';
import { FOLDERS } from '../system/folders.js';
import { UserError } from '../system/userError.js';
import { isRelayOrigin } from '../core/relay/address.js';
import { readCall, readCatPort, readGrid, readPhone } from './values.js';

/** @import { SoundDevice } from './sound/drivers/types.js' */

/**
 * Undefined means "not chosen yet", and null "none".
 * @typedef {object} Settings
 * @property {import('../core/address.js').Address | null} [phone]
 * @property {import('./relay/signIn.js').RelayConfig | null} [relay]
 * @property {SoundDevice} [input]
 * @property {SoundDevice | null} [output]
 * @property {import('./radio/index.js').RadioConfig | null} [radio]
 * @property {number} [catPort]
 * @property {string} [call]
 * @property {string} [grid]
 * @property {string[]} [play] Never saved.
 * @property {{ seed?: number, busy?: boolean, deaf?: boolean }} [simulate] Never saved.
 */

const VERSION = 1;

export const DEFAULT_CONFIG_FILE = join(FOLDERS.config, 'companion.json');

/** The file may have been edited. @param {Settings} settings @returns {Settings} */
function checked({ phone, relay, input, output, radio, catPort, call, grid }) {
  for (const device of [input, output]) {
    if (device && (typeof device.id !== 'string' || typeof device.name !== 'string')) {
      throw new Error('a sound device needs an id and a name');
    }
  }
  if (relay && !(isRelayOrigin(relay.origin) && /^[\w-]+$/.test(relay.token ?? '') && relay.stationId)) {
    throw new Error('the relay needs an https address, a station and a token');
  }
  return {
    relay,
    input: input && { id: input.id, name: input.name },
    output: output && { id: output.id, name: output.name },
    radio,
    phone: phone && readPhone(`${phone.host}:${phone.port}`),
    catPort: catPort === undefined ? undefined : readCatPort(String(catPort)),
    call: call && readCall(call),
    grid: grid && readGrid(grid),
  };
}

/** @param {string} file @returns {Settings} Empty if there is no such file yet. */
export function loadSettings(file) {
  if (!existsSync(file)) return {};
  const text = withFileErrors(`read ${file}`, () => readFileSync(file, 'utf8'));
  try {
    const stored = JSON.parse(text);
    if (stored.version !== VERSION)
      throw new Error(`it has version ${stored.version}, and this program reads ${VERSION}`);
    return checked(stored);
  } catch (error) {
    const cause = /** @type {Error} */ (error).message.replace(/\.$/, '');
    throw new UserError(`cannot use ${file}: ${cause}. Mend it, or move it away to start afresh.`);
  }
}

/** Only its owner may read the file, since it can hold the relay's token. @param {string} file @param {Settings} settings */
export function saveSettings(file, settings) {
  withFileErrors(`write ${file}`, () => {
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    const text = `${JSON.stringify({ version: VERSION, ...checked(settings) }, null, 2)}\n`;
    writeFileSync(`${file}.new`, text, { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  });
}
