import { radioById } from '../../core/cat/radios.js';
import { provePtt } from './provePtt.js';
import { proveRadio } from './proveRadio.js';
import { proveInput, proveOutput } from './proveSound.js';

/** @import { Settings } from '../config.js' */
/** @import { Interview } from '../questions.js' */
/** @import { SerialCat } from '../radio/index.js' */

/** @param {SerialCat} [serial] */
function lineSettingsOf(serial) {
  const radio = radioById(serial?.radioId);
  const civAddress = radio?.family === 'civ' && (serial?.civAddress ?? radio.civAddress);
  return [serial?.baud ?? radio?.baud, civAddress, Boolean(serial?.rtsHigh)].join();
}

/** Repeats the proofs of the set-up. @param {Interview} asking @param {Settings} settings */
export async function checkStation(asking, { radio, input, output }) {
  // With nobody at the keyboard, every answer is no.
  const interview = { ...asking, confirm: (/** @type {string} */ text) => asking.confirm(text).catch(() => false) };
  const proof = radio && (await proveRadio(interview, radio));
  const isAsSaved = lineSettingsOf(proof?.serial) === lineSettingsOf(radio?.serial);
  if (proof && !isAsSaved) interview.say('Problem: the radio answers only with other settings than the saved ones.');
  const results = [
    !radio || Boolean(proof && isAsSaved),
    !input || (await proveInput(interview, input)),
    !output || (await proveOutput(interview, output)),
  ];
  if (radio && proof && isAsSaved && output) results.push(await provePtt(interview, radio));
  if (results.every(Boolean)) interview.say('\nThe check passed.');
  return results.every(Boolean);
}
