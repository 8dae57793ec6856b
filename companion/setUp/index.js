import { UserError } from '../../system/userError.js';
import { loadSettings, saveSettings } from '../config.js';
import { findSoundDevice, listSoundDevices } from '../sound/devices.js';

/** @import { Address } from '../../core/address.js' */
/** @import { Settings } from '../config.js' */
/** @import { RadioConfig } from '../radio/index.js' */

/**
 * @typedef {Pick<Settings, 'phone' | 'catPort' | 'call' | 'play'> & {
 *   config: string, setup?: boolean, check?: boolean, list?: boolean, locator?: string, input?: string, output?: string,
 *   radio?: string, serial?: string, baud?: number, civAddress?: number, rtsHigh?: boolean, rigctld?: Address,
 *   relay?: string, relayUser?: string, relayStation?: string,
 *   ptt?: 'rts' | 'dtr', pttSerial?: string, simulate?: boolean, seed?: number, busy?: boolean, deaf?: boolean
 * }} Flags
 */

/** @template {object} T @param {T} values */
const defined = values =>
  /** @type {T} */ (Object.fromEntries(Object.entries(values).filter(([, v]) => v !== undefined)));

/** The radio's flags describe it whole, so nothing of a saved radio is mixed in. @param {Flags} flags */
function radioOf({ radio, serial, baud, civAddress, rtsHigh, rigctld, ptt, pttSerial }) {
  if (radio === 'none') {
    if (rigctld || ptt || serial) throw new UserError('--radio none cannot be combined with other flags for a radio.');
    return null;
  }
  if (radio && !serial) throw new UserError('--radio needs --serial PORT; --list shows the ports.');
  if (!radio && (baud || civAddress || rtsHigh || (serial && !ptt))) {
    throw new UserError('--serial, --baud, --civ-address and --rts-high need --radio MODEL.');
  }
  const pttPath = pttSerial ?? serial;
  if (ptt ? !pttPath : pttSerial) throw new UserError('A PTT line needs both --ptt and a serial port.');
  /** @type {RadioConfig} */
  const config = defined({
    serial: radio && serial ? defined({ radioId: radio, path: serial, baud, civAddress, rtsHigh }) : undefined,
    pttLine: ptt && pttPath ? { line: ptt, path: pttPath } : undefined,
    rigctld,
  });
  return Object.keys(config).length ? config : undefined;
}

/** @param {Flags} flags @returns {Promise<Settings>} */
async function settingsOf(flags) {
  const { phone, catPort, call, locator, play, input, output, simulate, seed, busy, deaf } = flags;
  if (!simulate && (seed !== undefined || busy || deaf))
    throw new UserError('--seed, --busy and --deaf need --simulate.');
  const devices = input || output ? await listSoundDevices() : { inputs: [], outputs: [] };
  return defined({
    phone,
    catPort,
    call,
    play,
    grid: locator,
    radio: radioOf(flags),
    simulate: simulate ? defined({ seed, busy, deaf }) : undefined,
    input: input ? findSoundDevice(devices.inputs, input) : undefined,
    output: output === 'none' ? null : output ? findSoundDevice(devices.outputs, output) : undefined,
  });
}

/** @param {Settings} settings */
async function checkRadio({ radio }) {
  const problem = radio && (await import('../radio/index.js')).findConfigProblem(radio);
  if (problem) throw new UserError(problem);
}

/** @template T @param {(interview: import('../questions.js').Interview) => Promise<T>} questions */
async function interviewing(questions) {
  const interview = (await import('../questions.js')).createInterview(process.stdin, process.stdout);
  try {
    return await questions(interview);
  } finally {
    interview.close();
  }
}

/** @param {Settings} known @param {Settings} saved @param {boolean} asksPhone */
async function complete(known, saved, asksPhone) {
  const { askForStation, askForPhone } = await import('./station.js');
  return interviewing(async interview => {
    const station = known.input ? known : await askForStation(interview, known, saved);
    return asksPhone ? { ...station, ...(await askForPhone(interview, saved)) } : station;
  });
}

/** @param {Flags} flags @returns {Promise<Pick<Settings, 'relay'>>} */
async function relayOf({ relay: address, relayUser: user, relayStation: station }) {
  if ((!address || address === 'none') && (user || station)) {
    throw new UserError('--relay-user and --relay-station need --relay ADDRESS.');
  }
  if (!address) return {};
  if (address === 'none') return { relay: null };
  const { askForRelay } = await import('../relay/questions.js');
  return { relay: await interviewing(interview => askForRelay(interview, { address, user, station })) };
}

/**
 * What the companion is to run with: the saved settings, changed by the flags, with questions for what is missing.
 * A live station's settings are saved. A simulated or replayed band saves nothing and never gets the saved radio.
 * @param {Flags} flags
 * @param {{ needsPhone?: boolean }} [use] The desktop version needs none.
 * @returns {Promise<Settings>}
 */
export async function setUp(flags, { needsPhone = true } = {}) {
  const given = await settingsOf(flags);
  await checkRadio(given);
  Object.assign(given, await relayOf(flags));
  if (given.simulate || given.play) {
    const { phone, relay } = given.phone || given.relay ? given : { ...loadSettings(flags.config), ...given };
    if (!phone && !relay) throw new UserError('Say where the audio goes: --phone IP[:PORT] or --relay ADDRESS.');
    return { ...given, phone, relay };
  }

  const saved = loadSettings(flags.config);
  const known = { ...(flags.setup ? { relay: saved.relay, catPort: saved.catPort } : saved), ...given };
  const asksPhone = needsPhone && !known.phone && !(flags.setup ? given.relay : known.relay);
  const settings = known.input && !asksPhone ? known : await complete(known, saved, asksPhone);
  await checkRadio(settings);
  if (JSON.stringify(settings) !== JSON.stringify(saved)) saveSettings(flags.config, settings);
  return settings;
}

/** Proves the saved station again, as changed by the flags, and saves nothing. @param {Flags} flags */
export async function check(flags) {
  const settings = { ...loadSettings(flags.config), ...(await settingsOf(flags)) };
  if (!settings.input) throw new UserError('Nothing is set up yet. Start the companion, and answer its questions.');
  await checkRadio(settings);
  const { checkStation } = await import('./check.js');
  if (!(await interviewing(interview => checkStation(interview, settings)))) {
    throw new UserError('The check failed. Mend what is named above, or change the settings with --setup.');
  }
}
