// Runs the app's tests with Jest, which is given the arguments.
import { join } from 'node:path';
import { runAwake } from './testing/runAwake.js';

const cwd = join(import.meta.dirname, '../app');
process.exitCode = await runAwake(['node_modules/jest/bin/jest.js', ...process.argv.slice(2)], { cwd });
