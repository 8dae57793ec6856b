import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Option } from 'commander';
import { parseAddress } from '../core/address.js';
import { startHost } from '../desktop/host.js';
import { FOLDERS } from '../system/folders.js';
import { argument, portArgument } from './options.js';

/** @typedef {import('../core/address.js').Address} Address */

const WEB_DIR = fileURLToPath(new URL('../desktop/dist', import.meta.url));

const address = argument(text => parseAddress(text), 'Give HOST:PORT.');

/** @param {import('commander').Command} command */
export function define(command) {
  command
    .description('Opens the app in a browser on this computer, and lends it sockets, files and the decoding engine.')
    .option('--simulate', 'receive a simulated band, with no radio')
    .addOption(new Option('--companion', 'run the companion too, for a radio at this computer').conflicts('simulate'))
    .option('--port <port>', 'serve the page on this loopback port (default: any free one)', portArgument)
    .option('--data <folder>', 'keep settings and the log here', FOLDERS.data)
    .option('--no-open', 'print the address without opening a browser')
    .option('--ntp <host:port>', 'use this time server, whatever Settings says', address)
    .option('--cluster <host:port>', 'use this DX cluster, whatever the app says', address)
    .option('--psk-reporter <host:port>', 'send reception reports here', address)
    .action(run);
}

/**
 * @param {{simulate?: boolean, companion?: boolean, port?: number, data: string, open: boolean, ntp?: Address, cluster?: Address,
 *   pskReporter?: Address}} options
 */
async function run({ simulate, companion, port = 0, data, open, ntp, cluster, pskReporter }) {
  const dataDir = resolve(data);
  const band = simulate
    ? await (await import('../desktop/simulation.js')).startSimulation()
    : companion
      ? await (await import('./companion.js')).serveThisComputer()
      : null;
  const host = await startHost({
    port,
    dataDir,
    webDir: process.env.HAMDIGI_WEB_DIR ?? WEB_DIR,
    launch: { ntp, cluster, pskReporter, receive: band ? { lanPort: band.lanPort } : undefined },
    onNextUrl: url => console.log(`That address is now used up. To open Hamdigi again: ${url}`),
  });
  host.folderLost.addEventListener('abort', () =>
    console.error(
      `hamdigi: another Hamdigi has taken over ${dataDir}, so this one saves nothing more. ` +
        'Before you stop it, export its log, and import that in the other.',
    ),
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => Promise.all([host.close(), band?.close()]).then(() => process.exit(0)));
  }
  console.log(`Hamdigi is at ${host.url}\nIts data is in ${dataDir}\nPress Ctrl+C to stop.`);
  if (open) await openBrowser(host.url);
}

/** @param {string} url */
async function openBrowser(url) {
  const { default: open } = await import('open');
  const explain = () => console.error('No browser could be opened. Paste the address into one.');
  await open(url).then(child => child.once('error', explain).once('exit', code => code && explain()), explain);
}
