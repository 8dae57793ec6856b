import { radioById, RADIOS } from '../../core/cat/radios.js';
import { UserError } from '../../system/userError.js';
import { findConfigProblem } from '../radio/index.js';
import { listSerialPorts } from '../radio/ports.js';
import { readRigctld } from '../values.js';

/** @import { Interview } from '../questions.js' */
/** @import { RadioConfig } from '../radio/index.js' */

/** @param {Interview} interview @param {string} title @param {string} [usual] @returns {Promise<string>} */
async function choosePort(interview, title, usual) {
  const { ask, choose } = interview;
  const ports = await listSerialPorts();
  if (usual && !ports.some(({ path }) => path === usual)) ports.push({ path: usual, label: usual });
  /** @type {[string, string | null][]} */
  const choices = [
    ...ports.map(({ path, label }) => /** @type {[string, string]} */ ([label, path])),
    ['Another port: type its name', ''],
    ['Look again, after checking cable and USB driver', null],
  ];
  const path = await choose(title, choices, usual);
  if (path === null) return choosePort(interview, title, usual);
  if (path) return path;
  return ask('Port (such as COM4 or /dev/ttyUSB0):', text => {
    if (!text) throw new UserError('Type the name of the port.');
    return text;
  });
}

/** @param {Interview} interview @param {RadioConfig} config @returns {Promise<RadioConfig>} With the new way to key. */
export async function askKeying(interview, { serial, rigctld }) {
  /** @type {[string, 'rts' | 'dtr' | null][]} */
  const ways = [
    ['The RTS line, as with a Digirig', 'rts'],
    ['The DTR line', 'dtr'],
  ];
  if (rigctld || (serial && !radioById(serial.radioId)?.needsPttLine)) ways.unshift(['A CAT command', null]);
  const line = await interview.choose('What keys the transmitter?', ways, null);
  const path = line && (await choosePort(interview, 'On which port is that line?', serial?.path));
  const config = { serial, rigctld, pttLine: line && path ? { line, path } : undefined };
  const problem = findConfigProblem(config);
  if (!problem) return config;
  interview.say(problem);
  return askKeying(interview, { serial, rigctld });
}

/** @param {Interview} interview @returns {Promise<RadioConfig | null>} */
export async function askRadio(interview) {
  const { ask, choose } = interview;
  const makers = [...new Set(RADIOS.map(({ maker }) => maker))];
  const maker = await choose('Who made the radio?', [
    ...makers.map(name => /** @type {[string, string]} */ ([name, name])),
    ['Another maker: control it through Hamlib’s rigctld', 'rigctld'],
    ['It has only a PTT line (RTS or DTR)', 'line'],
    ['This computer does not control it', 'none'],
  ]);
  if (maker === 'none') return null;
  if (maker === 'rigctld') return { rigctld: await ask('Address of rigctld (HOST:PORT):', readRigctld) };
  if (maker === 'line') return askKeying(interview, {});

  /** @type {[string, string][]} */
  const models = RADIOS.filter(radio => radio.maker === maker).map(({ name, id }) => [name, id]);
  models.sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }));
  const radioId = models.length > 1 ? await choose('Which model?', models) : models[0][1];
  return askKeying(interview, { serial: { radioId, path: await choosePort(interview, 'On which port?') } });
}
