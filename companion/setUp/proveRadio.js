import { formatMhz } from '../../core/bands/frequencyText.js';
import { createProbe } from '../../core/cat/probe.js';
import { formatCivAddress } from '../../core/cat/radios.js';
import { UserError } from '../../system/userError.js';
import { connectRigctld, lineOptionsOf, startTimer } from '../radio/connect.js';
import { pttLineOnCatPort } from '../radio/index.js';
import { explainMissingPort, isPortThere } from '../radio/ports.js';
import { openSerialLine } from '../radio/serialLine.js';

/** @import { Radio } from '../../core/cat/radios.js' */
/** @import { Interview } from '../questions.js' */
/** @import { RadioConfig, SerialCat } from '../radio/index.js' */

/** @param {Radio} radio @param {string} path */
function describeSilence({ name, menu, family, rtsHandshake, catPortIndex }, path) {
  return [
    `The ${name} does not answer on ${path}. Check that:`,
    '  - it is switched on, and this is its port',
    `  - if its cable gives two ports, this is the one for CAT, usually the ${catPortIndex ? 'second' : 'first'}`,
    menu && `  - “${menu}” in its menu is set to a speed that was tried`,
    menu && family === 'civ' && '  - “CI-V Address” in its menu is the factory’s; for another, use --civ-address',
    rtsHandshake?.menu && `  - “${rtsHandshake.menu}” in its menu is switched off`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** @param {Radio} radio */
const rtsQuestion = ({ rtsHandshake }) =>
  `This radio can wait for the RTS line before it answers${rtsHandshake?.menu ? ` (“${rtsHandshake.menu}” in its menu)` : ''}.\n` +
  'Say no if RTS of this port is wired to PTT, as in a Digirig: the radio would transmit.\n' +
  'Try again with RTS high?';

/**
 * The port is opened once for all attempts, since on Unix each opening pulses its lines.
 * @param {Interview} interview @param {RadioConfig} config @param {SerialCat} serial @returns {Promise<RadioConfig>}
 */
async function searchPort({ say, confirm }, config, serial) {
  const sharedLine = pttLineOnCatPort(config);
  const { radio, ...options } = lineOptionsOf(serial, sharedLine);
  const port = await openSerialLine({ ...options, onData: bytes => probe.receive(bytes), onGone() {} });
  const probe = createProbe(radio, port, startTimer);
  const search = () => probe.find(serial, baud => say(`Asking the ${radio.name} at ${baud} baud…`));
  try {
    let rtsHigh = serial.rtsHigh;
    let answer = await search();
    if (!answer && radio.rtsHandshake && !rtsHigh && sharedLine !== 'rts' && (await confirm(rtsQuestion(radio)))) {
      rtsHigh = true;
      await port.setLevels({ ...options.idle, rts: true });
      answer = await search();
    }
    if (!answer) throw new Error(describeSilence(radio, serial.path));
    if (rtsHigh && answer.keyed) throw new Error('The radio transmits while RTS is high, so RTS must stay low');
    const { baud, civAddress, dialHz } = answer;
    const address = civAddress ? ` and address ${formatCivAddress(civAddress)}` : '';
    say(`OK: the radio answers at ${baud} baud${address}. Its dial is at ${formatMhz(dialHz)} MHz.`);
    return { ...config, serial: { ...serial, baud, civAddress, rtsHigh } };
  } finally {
    await port.setLevels({ ...options.idle, rts: false }).catch(() => {});
    await port.close();
  }
}

/** @param {Interview} interview @param {RadioConfig} config @returns {Promise<RadioConfig>} */
async function readDial(interview, config) {
  const { serial, rigctld, pttLine } = config;
  // Opening the PTT's port can key for an instant, so that waits for the test that the operator agrees to.
  if (pttLine && !(await isPortThere(pttLine.path))) throw new Error(await explainMissingPort(pttLine.path));
  if (serial) return searchPort(interview, config, serial);
  if (!rigctld) return config;
  const rig = await connectRigctld(rigctld, { onGone() {} });
  const dialHz = await rig.readDialHz().finally(rig.close);
  interview.say(`OK: rigctld answers. The radio’s dial is at ${formatMhz(dialHz)} MHz.`);
  return config;
}

/**
 * Reads the radio's dial back, with commands that change nothing.
 * @param {Interview} interview @param {RadioConfig} config
 * @returns {Promise<RadioConfig | null>} With the settings that worked. Null after saying what is wrong.
 */
export const proveRadio = (interview, config) =>
  readDial(interview, config).catch(error => {
    if (error instanceof UserError) throw error;
    interview.say(`Problem: ${error.message}.`);
    return null;
  });
