// Writes dist/hamdigi-VERSION-windows-x64.zip, which runs on a Windows PC with nothing installed.
// It needs MinGW-w64's g++ and micromamba, and fetches Node.js from conda-forge and the libraries from npm.
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { zipSync } from 'fflate';
import { buildEngine, READY_BUILT } from '../engine/node/cache.js';
import { PFFFT_FOLDER } from '../engine/node/toolchain.js';
import { filesUnder } from './windows/files.js';
import { launchers } from './windows/launchers.js';
import { librariesOf } from './windows/libraries.js';
import { runtimeFor } from './windows/runtime.js';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const SOURCES = ['bin', 'cli', 'companion', 'core', 'desktop', 'engine/js', 'engine/node', 'system', 'docs', 'LICENSE'];
/** Leaving a file out also leaves out the libraries that only it imports. */
const LEFT_OUT = [
  /\.test\.js$|\/fixtures\//,
  /^engine\/node\/(?!index\.js|cache\.js)/,
  /^companion\/sound\/drivers\/(alsa|decibri)/,
];
/** Debian and Ubuntu have two builds, and only the POSIX one has std::thread. */
const MINGW = ['x86_64-w64-mingw32-g++-posix', 'x86_64-w64-mingw32-g++'];
const NO_RELAY = `import { UserError } from '../system/userError.js';

export function define() {
  throw new UserError('the relay belongs on a server, and is not in the Windows zip. See docs/relay.md');
}
`;

const project = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const files = new Map(
  SOURCES.flatMap(path => filesUnder(ROOT, path)).filter(([name]) => !LEFT_OUT.some(pattern => pattern.test(name))),
);
if (!files.has('desktop/dist/index.html')) throw new Error('The page is not built. Run "npm run package:windows".');
files.set('cli/relay.js', Buffer.from(NO_RELAY));

const add = (/** @type {Iterable<[string, Buffer]>} */ more) => [...more].forEach(entry => files.set(...entry));
const stage = mkdtempSync(join(tmpdir(), 'hamdigi-windows-'));
try {
  add(librariesOf(files, { project, lockFile: join(ROOT, 'package-lock.json'), stage }));
  files.set(READY_BUILT, readFileSync(await buildEngine(MINGW)));
  add(runtimeFor(files, join(stage, 'runtime')));
} finally {
  rmSync(stage, { recursive: true, force: true });
}
add(launchers());
// The licence of the engine's FFT is the head of this file.
files.set('licences/pffft.h', readFileSync(join(PFFFT_FOLDER, 'pffft.h')));

const name = `hamdigi-${project.version}-windows-x64`;
const zip = join(ROOT, 'dist', `${name}.zip`);
mkdirSync(join(ROOT, 'dist'), { recursive: true });
// Windows unpacks into a folder of the zip's name, so the zip has no folder of its own.
writeFileSync(zip, zipSync(Object.fromEntries(files)));
console.log(zip);
