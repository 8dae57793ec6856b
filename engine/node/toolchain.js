import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { UserError } from '../../system/userError.js';

const require = createRequire(import.meta.url);
const run = promisify(execFile);

/** The same for every processor: 128-bit vectors and nothing wider, so that a PC runs what a phone runs. */
const COMMON_FLAGS = ['-O3', '-fno-math-errno', '-fno-trapping-math', '-fPIC', '-fvisibility=hidden', '-pthread'];
const CXX_FLAGS = ['-std=c++17', '-Wall', '-Wextra'];
const ADDON_FLAGS = ['-O1', '-DNAPI_VERSION=8', '-DNAPI_CPP_EXCEPTIONS', '-DNODE_API_SWALLOW_UNTHROWABLE_EXCEPTIONS'];

const HOW_TO_GET_ONE =
  process.platform === 'darwin' ? 'run "xcode-select --install"' : 'install g++ or clang++ ("sudo apt install g++")';

export const PFFFT_FOLDER = join(dirname(require.resolve('@echogarden/pffft-wasm')), '../../src');

/** @typedef {{command: string, identity: string}} Compiler */

/** @returns {Promise<Compiler>} */
export async function findCompiler() {
  if (process.platform === 'win32') {
    throw new UserError('the decoding engine is built for Linux and macOS only; on Windows, run this command in WSL');
  }
  const commands = process.env.CXX ? [process.env.CXX] : ['c++', 'g++', 'clang++'];
  for (const command of commands) {
    const version = await run(command, ['--version']).catch(() => null);
    if (version) return { command, identity: `${version.stdout}${process.arch}` };
  }
  throw new UserError(
    `the decoding engine needs a C++17 compiler once, and none was found (tried ${commands.join(', ')}): ${HOW_TO_GET_ONE}, or name one in CXX`,
  );
}

const extraFlags = () => (process.env.HAMDIGI_CXXFLAGS ?? '').split(' ').filter(Boolean);

/** `folders` hold the libraries' headers, and `versions` stands for their contents. @param {string} source */
export function compileSettings(source) {
  const { dependencies } = require('../../package.json');
  const versions = Object.entries(dependencies).filter(([name]) => /pffft|^node-(addon-)?api/.test(name));
  if (source.endsWith('.c')) return { flags: [...COMMON_FLAGS, '-x', 'c', '-w'], folders: [PFFFT_FOLDER], versions };
  const flags = [...COMMON_FLAGS, ...CXX_FLAGS, ...extraFlags()];
  if (!source.endsWith('addon.cpp')) return { flags, folders: [PFFFT_FOLDER], versions };
  const folders = [dirname(require.resolve('node-addon-api')), require('node-api-headers').include_dir];
  return { flags: [...flags, ...ADDON_FLAGS], folders, versions };
}

/** Node-API's functions are found in the running program. */
export const linkFlags = () => [
  '-shared',
  '-pthread',
  ...(process.platform === 'darwin' ? ['-undefined', 'dynamic_lookup'] : []),
  ...extraFlags(),
];

/** @param {Compiler} compiler @param {string[]} args */
export async function runCompiler({ command }, args) {
  await run(command, args, { maxBuffer: Infinity }).catch(error => {
    throw new UserError(`${command} could not build the decoding engine:\n${error.stderr || error.message}`);
  });
}
