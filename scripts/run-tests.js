// Runs every *.test.js under the given folders with Node's test runner, which finds files differently in each release.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runAwake } from './testing/runAwake.js';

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

const scratch = mkdtempSync(join(tmpdir(), 'hamdigi-tests-'));
const failedList = join(scratch, 'failed');
const runner = [
  '--test',
  // The limit is far above the slowest file's time. It makes a hang a failure that has a name.
  `--test-timeout=${15 * 60_000}`,
  '--test-reporter=spec',
  '--test-reporter-destination=stdout',
  `--test-reporter=${import.meta.resolve('./testing/failedFiles.js')}`,
  `--test-reporter-destination=${failedList}`,
  ...flags,
];

function argsAgain() {
  const failed = new Set(readFileSync(failedList, 'utf8').match(/.+/g) ?? kept);
  return [...runner, ...failed];
}

process.exitCode = await runAwake([...runner, ...kept], { argsAgain });
rmSync(scratch, { recursive: true });
