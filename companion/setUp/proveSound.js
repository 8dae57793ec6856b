import { setTimeout as sleep } from 'node:timers/promises';
import { levelDbOf } from '../../core/link/pcm.js';
import { describeLevel } from '../display.js';
import { loadSoundDriver, warnOfDefaultOutput } from '../sound/devices.js';

/** @import { Interview } from '../questions.js' */
/** @import { SoundDevice, SoundDriver } from '../sound/drivers/types.js' */

const READINGS = 25;
const READING_MS = 100;
/** Below any receiver's noise, and above that of a sound card with nothing connected. */
const SILENT_DB = -75;
/** Noise of this mean level is clipped at its peaks. */
const LOUD_DB = -12;

/** The middle reading, so that the click of a starting device counts for nothing. @param {Interview} interview @param {SoundDriver} driver @param {SoundDevice} device */
async function measureLevel({ flash }, driver, device) {
  const input = driver.openInput(device);
  const levels = [];
  try {
    for (let reading = 0; reading < READINGS; reading++) {
      await sleep(READING_MS);
      const samples = input.read();
      if (!samples?.length) continue;
      levels.push(levelDbOf(samples));
      flash(`Listening: ${describeLevel(levels[levels.length - 1])}`);
    }
  } finally {
    input.close();
    flash('');
  }
  if (!levels.length) throw new Error('it gives no audio');
  return levels.sort((a, b) => a - b)[levels.length >> 1];
}

/** @param {Interview} interview @param {SoundDevice} device @param {(driver: SoundDriver) => Promise<boolean> | boolean} prove */
async function trying({ say }, device, prove) {
  const driver = await loadSoundDriver();
  try {
    return await prove(driver);
  } catch (error) {
    say(`Problem: “${device.name}” cannot be used: ${/** @type {Error} */ (error).message}.`);
    return false;
  }
}

/** Shows the input's level for a few seconds. @param {Interview} interview @param {SoundDevice} device */
export const proveInput = (interview, device) =>
  trying(interview, device, async driver => {
    const { say } = interview;
    const levelDb = await measureLevel(interview, driver, device);
    if (levelDb < SILENT_DB) {
      say(
        `Problem: “${device.name}” is silent (${levelDb} dB). Check that it is the radio’s input, that the radio’s ` +
          'squelch is open and its USB or data output level is up, and that the system has not muted the input or ' +
          'denied this program the microphone.',
      );
      return false;
    }
    say(`OK: “${device.name}” has audio: ${describeLevel(levelDb)}.`);
    if (levelDb > LOUD_DB) say('Warning: that is loud enough to clip. Turn it down to about -30 dB.');
    return true;
  });

/** Opens the output and plays nothing, since VOX would put a sound on the air. @param {Interview} interview @param {SoundDevice} device */
export const proveOutput = (interview, device) =>
  trying(interview, device, driver => {
    driver.openOutput(device).close();
    interview.say(`OK: “${device.name}” opens.`);
    warnOfDefaultOutput(driver.list().outputs, device, interview.say);
    return true;
  });
