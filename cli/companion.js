import { Option } from 'commander';
import { DEFAULT_CONFIG_FILE } from '../companion/config.js';
import { runCompanion } from '../companion/run.js';
import { check, setUp } from '../companion/setUp/index.js';
import * as values from '../companion/values.js';
import { RADIOS } from '../core/cat/radios.js';

/** @param {import('commander').Command} command */
export function define(command) {
  const notLive = ['input', 'output', 'setup', 'check'];
  command
    .description(
      'Carries audio and rig control between the radio and the app. The first run asks for what it needs. ' +
        'Answers and flags are remembered, so later runs need neither.',
    )
    .option('--phone <ip[:port]>', 'the address that the app shows under Setup (port 5555)', values.readPhone)
    .option('--input <device>', 'sound input from the radio: its id, or part of its name')
    .option('--output <device>', 'sound output to the radio, or "none"')
    .option('--call <callsign>', 'the station’s callsign', values.readCall)
    .option('--locator <locator>', 'where the antenna is', values.readGrid)
    .option('--list', 'list sound devices, serial ports and radios')
    .option('--setup', 'ask the questions again')
    .addOption(new Option('--check', 'prove the radio, the sound and the PTT again, and stop').conflicts('setup'))
    .option('--config <file>', 'where settings are kept', DEFAULT_CONFIG_FILE)
    .optionsGroup('From anywhere:')
    .option('--relay <address>', 'sign in to a relay as the station’s owner, or "none"')
    .option('--relay-user <callsign>', 'the owner’s account; the password is asked for, and never stored')
    .option('--relay-station <name>', 'which of the owner’s stations this is')
    .optionsGroup('Radio:')
    .option('--radio <model>', 'a radio on a serial port, such as ic7300, or "none"', values.readRadioId)
    .option('--serial <port>', 'its port, such as COM4 or /dev/ttyUSB0')
    .option('--baud <rate>', 'its CAT speed (default: usual for the model)', values.readBaud)
    .option('--civ-address <hex>', 'its CI-V address (default: the factory’s)', values.readCivAddress)
    .option('--rts-high', 'keep RTS high, for a radio that is silent otherwise')
    .option('--rigctld <host:port>', 'any other radio, through Hamlib', values.readRigctld)
    .addOption(new Option('--ptt <line>', 'key by a serial line in place of CAT').choices(['rts', 'dtr']))
    .option('--ptt-serial <port>', 'the port of that line (default: --serial)')
    .option('--cat-port <port>', 'serve the rigctld protocol here (default: 4532)', values.readCatPort)
    .optionsGroup('Without an antenna (nothing is remembered):')
    .addOption(
      new Option('--play <file...>', 'loop WAV recordings on the slot grid').conflicts([...notLive, 'simulate']),
    )
    .addOption(new Option('--simulate', 'a generated band whose stations answer').conflicts(notLive))
    .option('--seed <number>', 'which generated band', values.readSeed)
    .option('--busy', 'with sixty signals a slot')
    .option('--deaf', 'on which nobody hears you')
    .action(run);
}

/** @param {import('../companion/setUp/index.js').Flags} flags */
async function run(flags) {
  if (flags.list) return list();
  if (flags.check) return check(flags);
  const { finished } = await runCompanion(await setUp(flags), flags.config);
  await finished;
}

async function list() {
  const { listSoundDevices } = await import('../companion/sound/devices.js');
  const { listSerialPorts } = await import('../companion/radio/ports.js');
  /** @param {string} title @param {string[][]} rows */
  const print = (title, rows) =>
    console.log(`${title}\n${rows.map(([id, name]) => `  ${id.padEnd(14)}  ${name}\n`).join('') || '  none\n'}`);
  const rowOf = (/** @type {{ id: string, name: string }} */ { id, name }) => [id, name];

  print('Radios (--radio)', RADIOS.map(rowOf));
  print(
    'Serial ports (--serial)',
    (await listSerialPorts()).map(({ path, label }) => [path, label]),
  );
  const { inputs, outputs } = await listSoundDevices();
  print('Sound inputs (--input)', inputs.map(rowOf));
  print('Sound outputs (--output)', outputs.map(rowOf));
}

/** The companion for the desktop version. It asks what is not set up yet, and leaves the remembered phone alone. */
export async function serveThisComputer() {
  const settings = await setUp({ config: DEFAULT_CONFIG_FILE }, { needsPhone: false });
  const lanPort = await (await import('../desktop/freePort.js')).freeUdpPort();
  const { stop, finished } = await runCompanion({ ...settings, phone: { host: '127.0.0.1', port: lanPort } });
  const ended = finished.catch(error => console.error(`hamdigi: ${error.message}`));
  return { lanPort, close: () => (stop(), ended) };
}
