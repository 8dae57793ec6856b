// Runs every *.test.js under the given folders with Node's test runner, which finds files differently in each release.
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const flags = process.argv.slice(2).filter(arg => arg.startsWith('--'));
const folders = process.argv.slice(2).filter(arg => !arg.startsWith('--'));
const files = folders.flatMap(folder =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.test.js') && !name.includes('node_modules'))
    .sort()
    .map(name => join(folder, name)),
);

// The off-air recordings are not in the repository, so a hosted runner says that it has none.
const hasNoRecordings = process.env.HAMDIGI_RECORDINGS === 'none';
const leftOut = files.filter(file => hasNoRecordings && readFileSync(file, 'utf8').includes('HAMDIGI_RECORDINGS'));
for (const file of leftOut) console.log(`Left out for want of recordings: ${file}`);
const kept = files.filter(file => !leftOut.includes(file));

// The limit is far above the slowest file's time. It makes a hang a failure that has a name.
const runner = ['--test', '--test-reporter=spec', `--test-timeout=${15 * 60_000}`];
const { status } = spawnSync(process.execPath, [...runner, ...flags, ...kept], { stdio: 'inherit' });
process.exit(status ?? 1);
