#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { UserError } from '../system/userError.js';

/** A command's code is loaded only when it is named, so the companion never touches the engine or SQLite. */
const COMMANDS = {
  decode: { summary: 'decode WAV recordings', load: () => import('../cli/decode.js') },
  encode: { summary: 'turn a message into bits, tones or a WAV file', load: () => import('../cli/encode.js') },
  companion: {
    summary: 'carry audio and rig control between radio and phone',
    load: () => import('../cli/companion.js'),
  },
  relay: { summary: 'run a relay for operating from anywhere', load: () => import('../cli/relay.js') },
  desktop: { summary: 'open the app in a browser on this computer', load: () => import('../cli/desktop.js') },
};

const { version, description } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
const program = new Command('hamdigi').description(description).version(version);
const named = process.argv[2] === 'help' ? process.argv[3] : process.argv[2];

try {
  for (const [name, { summary, load }] of Object.entries(COMMANDS)) {
    const command = program.command(name).summary(summary);
    if (name === named) (await load()).define(command);
  }
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof UserError)) throw error;
  console.error(`hamdigi: ${error.message}`);
  process.exit(1);
}
