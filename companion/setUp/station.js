import { DEFAULT_LAN_PORT } from '../../core/link/packets.js';
import { askForRelay } from '../relay/questions.js';
import { listSoundDevices, outputOf } from '../sound/devices.js';
import { readCall, readGrid, readPhone } from '../values.js';
import { provePtt } from './provePtt.js';
import { proveRadio } from './proveRadio.js';
import { proveInput, proveOutput } from './proveSound.js';
import { askKeying, askRadio } from './radioQuestions.js';

/** @import { Settings } from '../config.js' */
/** @import { Interview } from '../questions.js' */
/** @import { RadioConfig } from '../radio/index.js' */
/** @import { ListedDevice } from '../sound/drivers/types.js' */

/**
 * Asks until an answer has been proved, or the operator insists on it.
 * @template T
 * @param {Interview} interview
 * @param {() => Promise<T>} ask
 * @param {(answer: NonNullable<T>) => Promise<boolean>} prove It says what is wrong. "None" needs no proof.
 * @param {T} [first] In place of the first asking.
 */
async function askUntilProved({ choose }, ask, prove, first) {
  for (let answer = first ?? (await ask()); ;) {
    if (!answer || (await prove(answer))) return answer;
    const next = await choose(
      'What now?',
      [
        ['Try again', 'again'],
        ['Choose differently', 'change'],
        ['Keep this, although it does not work now', 'keep'],
      ],
      'again',
    );
    if (next === 'keep') return answer;
    if (next === 'change') answer = await ask();
  }
}

/** @param {ListedDevice[]} devices @returns {[string, ListedDevice][]} */
const choicesOf = devices => devices.map(device => [device.name, device]);

/** The list is made anew each time, for a radio that has been switched on meanwhile. @param {Interview} interview @returns {Promise<ListedDevice>} */
async function askInput(interview) {
  const { inputs } = await listSoundDevices();
  const title = 'Which sound input carries the radio’s receive audio?';
  /** @type {ListedDevice | null} */
  const input = await interview.choose(title, [...choicesOf(inputs), ['It is not listed: look again', null]]);
  return input ?? (await askInput(interview));
}

/** @param {Interview} interview @param {ListedDevice} input */
async function askOutput({ choose }, input) {
  const { outputs } = await listSoundDevices();
  /** @type {[string, ListedDevice | null][]} */
  const choices = [...choicesOf(outputs), ['None: receive only', null]];
  return choose('Which sound output goes to the radio?', choices, outputOf(outputs, input));
}

/** @template T @param {Interview} interview @param {string} what @param {(text: string) => T} read @param {T} [saved] */
const askOptional = ({ ask }, what, read, saved) =>
  ask(`${what} ${saved ? `[${saved}]` : '(Enter to skip)'}:`, text => (text ? read(text) : saved));

/**
 * Asks for what `known` leaves undefined of the radio, its sound and the station.
 * @param {Interview} interview @param {Settings} known @param {Settings} saved Offered again.
 * @returns {Promise<Settings>}
 */
export async function askForStation(interview, known, saved) {
  interview.say(
    'Connect the radio and switch it on. Each answer is tried at once. Nothing transmits unless you agree.',
  );
  let { radio, output } = known;
  if (radio !== null) {
    /** @param {RadioConfig} config Takes on the rate and address that were found. */
    async function prove(config) {
      const proof = await proveRadio(interview, config);
      Object.assign(config, proof);
      return proof !== null;
    }
    radio = await askUntilProved(interview, () => askRadio(interview), prove, radio);
  }

  const input = await askUntilProved(
    interview,
    () => askInput(interview),
    device => proveInput(interview, device),
  );
  if (output === undefined) {
    output = await askUntilProved(
      interview,
      () => askOutput(interview, input),
      device => proveOutput(interview, device),
    );
  }

  if (radio && output) {
    const first = radio;
    radio = await askUntilProved(
      interview,
      () => askKeying(interview, first),
      config => provePtt(interview, config),
      first,
    );
  }

  interview.say('');
  const call = known.call ?? (await askOptional(interview, 'Station callsign', readCall, saved.call));
  const grid = known.grid ?? (await askOptional(interview, 'Locator of the antenna', readGrid, saved.grid));
  return { ...known, radio, input, output, call, grid };
}

/** @param {Interview} interview @param {Settings} saved @returns {Promise<Pick<Settings, 'phone' | 'relay'>>} */
export async function askForPhone(interview, saved) {
  const usual = saved.phone ?? (saved.relay ? undefined : { host: '127.0.0.1', port: DEFAULT_LAN_PORT });
  const usualText = saved.phone ? `${saved.phone.host}:${saved.phone.port}` : usual ? 'this computer' : 'as before';
  const answer = await interview.ask(
    `\nThe phone’s address, as the app shows it under Setup, or "relay" [${usualText}]:`,
    text => (text.toLowerCase() === 'relay' ? 'relay' : text ? readPhone(text) : usual),
  );
  return answer === 'relay' ? { relay: await askForRelay(interview, {}) } : { phone: answer };
}
