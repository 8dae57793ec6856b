import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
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

/** MinGW hides M_PI without this. */
const WINDOWS_FLAGS = ['-D_USE_MATH_DEFINES'];

const HOW_TO_GET_ONE =
  {
    darwin: 'run "xcode-select --install"',
    win32: "use the Windows zip, or put MinGW-w64's g++ on the PATH",
  }[/** @type {string} */ (process.platform)] ?? 'install g++ or clang++ ("sudo apt install g++")';

export const PFFFT_FOLDER = join(dirname(require.resolve('@echogarden/pffft-wasm')), '../../src');

/** @typedef {{command: string, identity: string, isMinGw: boolean}} Compiler */

/** @param {string[]} [commands] The first that runs is taken. @returns {Promise<Compiler>} */
export async function findCompiler(commands = process.env.CXX ? [process.env.CXX] : ['c++', 'g++', 'clang++']) {
  for (const command of commands) {
    const ask = (/** @type {string} */ flag) => run(command, [flag]).then(({ stdout }) => stdout);
    const [version, target] = await Promise.all([ask('--version'), ask('-dumpmachine')]).catch(() => []);
    if (version) return { command, identity: `${version}${target}`, isMinGw: /mingw|windows-gnu/.test(target ?? '') };
  }
  throw new UserError(
    `the decoding engine needs a C++17 compiler once, and none was found (tried ${commands.join(', ')}): ${HOW_TO_GET_ONE}, or name one in CXX`,
  );
}

const extraFlags = () => (process.env.HAMDIGI_CXXFLAGS ?? '').split(' ').filter(Boolean);

/**
 * `folders` hold the libraries' headers, and `versions` stands for their contents.
 * @param {string} source @param {Pick<Compiler, 'isMinGw'>} [compiler]
 */
export function compileSettings(source, compiler) {
  const { dependencies } = require('../../package.json');
  const versions = Object.entries(dependencies).filter(([name]) => /pffft|^node-(addon-)?api/.test(name));
  const common = [...COMMON_FLAGS, ...(compiler?.isMinGw ? WINDOWS_FLAGS : [])];
  if (source.endsWith('.c')) return { flags: [...common, '-x', 'c', '-w'], folders: [PFFFT_FOLDER], versions };
  const flags = [...common, ...CXX_FLAGS, ...extraFlags()];
  if (!source.endsWith('addon.cpp')) return { flags, folders: [PFFFT_FOLDER], versions };
  const folders = [dirname(require.resolve('node-addon-api')), require('node-api-headers').include_dir];
  return { flags: [...flags, ...ADDON_FLAGS], folders, versions };
}

/** Node-API's functions are found in the running program. A Windows addon carries its C++ runtime. @param {Compiler} [compiler] */
export const linkFlags = compiler => [
  '-shared',
  '-pthread',
  ...(compiler?.isMinGw ? ['-static', '-s'] : process.platform === 'darwin' ? ['-undefined', 'dynamic_lookup'] : []),
  ...extraFlags(),
];

/** @param {Compiler} compiler @param {string[]} objects @param {string} addon */
export async function link(compiler, objects, addon) {
  if (!compiler.isMinGw) return runCompiler(compiler, [...objects, ...linkFlags(compiler), '-o', addon]);
  // Windows must be told which program holds each function, so the addon loads only into one named node.exe.
  const imports = `${addon}.a`;
  const dlltool = (await run(compiler.command, ['-print-prog-name=dlltool'])).stdout.trim();
  try {
    await runCompiler({ command: dlltool }, [
      '-d',
      require('node-api-headers').def_paths.node_api_def,
      '-D',
      'node.exe',
      '-l',
      imports,
      '-t',
      imports,
    ]);
    await runCompiler(compiler, [...objects, imports, ...linkFlags(compiler), '-o', addon]);
  } finally {
    await rm(imports, { force: true });
  }
}

/** @param {Pick<Compiler, 'command'>} compiler @param {string[]} args */
export async function runCompiler({ command }, args) {
  await run(command, args, { maxBuffer: Infinity }).catch(error => {
    throw new UserError(`${command} could not build the decoding engine:\n${error.stderr || error.message}`);
  });
}
