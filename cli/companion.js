import { Option } from 'commander';
import { DEFAULT_CONFIG_FILE } from '../companion/config.js';
import { runCompanion } from '../companion/run.js';
import { setUp } from '../companion/setUp.js';
import * as values from '../companion/values.js';
import { RADIOS } from '../core/cat/radios.js';

/** @param {import('commander').Command} command */
export function define(command) {
  const notLive = ['input', 'output', 'setup'];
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
    .action(async flags => (flags.list ? list() : runCompanion(await setUp(flags), flags.config)));
}

async function list() {
  const { listSoundDevices } = await import('../companion/sound/devices.js');
  const { listSerialPorts } = await import('../companion/radio/index.js');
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
