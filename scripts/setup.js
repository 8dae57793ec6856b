// Brings a checkout up to date: its packages, the app's packages and the desktop page. It needs nothing but Node.
// As npm's `prepare` step the root's packages are in place already, and `--prepare` says so.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const app = join(root, 'app');

/** Output goes to stderr, because `npm pack` prints its result on stdout. @param {string} cwd @param {string} command */
function npm(cwd, command) {
  // An outer `npm install --global` or `npm pack --dry-run` would otherwise pass its flags down.
  const flags = '--global=false --dry-run=false --json=false --loglevel=error';
  const { status } = spawnSync(`npm ${flags} ${command}`, { cwd, shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}

/** @param {string} folder @returns {boolean} Whether anything had to be installed. */
function install(folder) {
  const installed = join(folder, 'node_modules', '.package-lock.json');
  const isOlderThan = (/** @type {string} */ path) =>
    statSync(installed).mtimeMs < statSync(join(folder, path)).mtimeMs;
  // A changed patch applies only to a fresh copy of its package.
  const patches = folder === app ? readdirSync(join(app, 'patches')).map(name => `patches/${name}`) : [];
  const isThere = existsSync(installed) && !patches.some(isOlderThan);
  if (isThere && !isOlderThan('package-lock.json')) return false;
  console.error(`Installing packages in ${folder}`);
  npm(folder, `${isThere ? 'install --no-save' : 'ci'} --include=dev`);
  return true;
}

// Installing the root's packages runs `prepare`, which does the rest.
if (process.argv.includes('--prepare') || !install(root)) {
  install(app);
  npm(app, 'run build:web');
}
