import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Option } from 'commander';
import { databaseIn, planNetwork, startRelay } from '../relay/start.js';
import { IN_MEMORY } from '../relay/store/database.js';
import { openStore } from '../relay/store/index.js';
import { hashPassword } from '../relay/store/passwords.js';
import { FOLDERS } from '../system/folders.js';
import { portArgument } from './options.js';
import { UserError } from '../system/userError.js';

/** @typedef {import('../relay/start.js').Network & {data: string, demo?: boolean}} Options */

const DEFAULT_PORT = 8073;
const DEFAULT_DATA = join(FOLDERS.data, 'relay');

/** @param {import('commander').Command} command */
export function define(command) {
  const demo = new Option('--demo', 'a simulated station and ready accounts, on loopback, keeping nothing');
  command
    .description('Runs a relay: the accounts, their web pages, and forwarding between phones and companions.')
    .option('--port <port>', 'listen on this port', portArgument, DEFAULT_PORT)
    .option('--data <folder>', 'keep the accounts here', DEFAULT_DATA)
    .option('--cert <file>', 'serve https with this certificate chain (PEM); SIGHUP reloads it')
    .option('--key <file>', "the certificate's private key (PEM)")
    .option('--host <address>', 'listen here (default: every address with --cert, otherwise 127.0.0.1)')
    .option('--proxy <address>', 'the IP address or subnet of a TLS proxy on another machine')
    .addOption(demo.conflicts(['data', 'cert', 'key', 'host', 'proxy']))
    .allowExcessArguments(false)
    .action(run);
  command
    .command('reset-password <callsign>')
    .description('give an account a new random password, and sign it out everywhere; takes --data')
    .action(callsign => resetPassword(callsign, command.opts().data));
}

/** @param {Options} options */
async function run({ data, demo, ...network }) {
  const plan = planNetwork(network);
  const file = demo ? IN_MEMORY : databaseIn(resolve(data));
  const store = await openStore(file);
  const relay = await startRelay(store, plan);
  const simulation = demo ? await runDemo(store, relay.origin) : null;

  async function stop() {
    await relay.close();
    simulation?.close();
    store.close();
    process.exit(0);
  }
  process.once('SIGINT', stop).once('SIGTERM', stop);
  process.on('SIGHUP', plan.certificate ? () => reloadCertificate(relay) : stop);
  console.log(`The relay is at ${relay.origin}\n${simulation?.hint ?? `Its accounts are in ${file}`}`);
}

/** Loaded only now, since it needs the engine. @param {import('../relay/store/index.js').Store} store @param {string} origin */
async function runDemo(store, origin) {
  const { startDemo } = await import('../relay/demo.js');
  return startDemo(store, origin);
}

/** @param {{reloadCertificate: () => void}} relay */
function reloadCertificate(relay) {
  try {
    relay.reloadCertificate();
    console.log('The certificate is reloaded.');
  } catch (error) {
    console.error(`hamdigi: keeping the old certificate: ${/** @type {Error} */ (error).message}`);
  }
}

/** It works beside a running relay, which cuts the account's connections. @param {string} callsign @param {string} data */
async function resetPassword(callsign, data) {
  const file = databaseIn(resolve(data));
  if (!existsSync(file)) throw new UserError(`there is no relay database at ${file}. Give the relay's --data folder`);
  const store = await openStore(file);
  try {
    const account = store.accounts.find(callsign);
    if (!account) throw new UserError(`there is no account for ${callsign}`);
    const password = randomBytes(10).toString('hex');
    store.accounts.setPassword(account.id, await hashPassword(password));
    console.log(`The new password of ${account.call} is ${password}`);
  } finally {
    store.close();
  }
}
