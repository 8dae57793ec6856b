import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { bundleForHermes, guest, ROOT } from './bundle.js';

/** @type {Record<string, string>} */
const BUILDS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const PROGRAMS = join(ROOT, 'test/hermes/node_modules/hermes-engine-cli', BUILDS[process.platform]);

/** @param {string} name @param {string[]} args */
async function run(name, args) {
  if (!existsSync(PROGRAMS)) throw new Error('Run `npm ci --prefix test/hermes` first.');
  return promisify(execFile)(join(PROGRAMS, name), args, { maxBuffer: Infinity }).catch(({ stdout, stderr }) => {
    throw new Error(`${name} failed:\n${`${stdout.slice(-2000)}${stderr}`.split('GC stats:')[0]}`);
  });
}

/**
 * Compiles a module to optimised bytecode, as a release build does.
 * @param {string} source It imports by absolute paths. @param {string} stem Where to write, without an extension.
 * @returns {Promise<string>} The bytecode's file.
 */
export async function compile(source, stem) {
  await writeFile(`${stem}.entry.js`, `import ${JSON.stringify(guest('builtins.js'))};\n${source}`);
  await writeFile(`${stem}.js`, await bundleForHermes(`${stem}.entry.js`));
  await run('hermesc', ['-O', '-g1', '-w', '-emit-binary', '-out', `${stem}.hbc`, `${stem}.js`]);
  return `${stem}.hbc`;
}

/**
 * @param {string} bytecode A file.
 * @returns {Promise<{printed: any[], cpuMs: number}>} The objects that it printed as lines of JSON, and the CPU time of
 *   the whole VM, with its garbage collector.
 */
export async function runInHermes(bytecode) {
  const { stdout, stderr } = await run('hermes', ['-Xmicrotask-queue', '-gc-print-stats', '-b', bytecode]);
  const lines = stdout.split('\n').filter(line => line.startsWith('{"'));
  return {
    printed: lines.map(line => JSON.parse(line)),
    cpuMs: 1000 * Number(/"totalCPUTime": ([\d.]+)/.exec(stdout + stderr)?.[1]),
  };
}
