// Runs every *.test.js under the given folders with Node's test runner, which finds files differently in each release.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const flags = process.argv.slice(2).filter(arg => arg.startsWith('--'));
const folders = process.argv.slice(2).filter(arg => !arg.startsWith('--'));
const files = folders.flatMap(folder =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.test.js') && !name.includes('node_modules'))
    .sort()
    .map(name => join(folder, name)),
);

const { status } = spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...flags, ...files], {
  stdio: 'inherit',
});
process.exit(status ?? 1);
