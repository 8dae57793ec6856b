import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

// Importing node:fs as an ES module loads its streams and promises too, which costs every command several ms.
const { existsSync, readdirSync, readFileSync, renameSync, statSync, writeFileSync } =
  process.getBuiltinModule('node:fs');

const ENGINE_FOLDER = dirname(dirname(fileURLToPath(import.meta.url)));
/** Only the Windows zip has this file. */
export const READY_BUILT = 'engine/node/engine.node';

/** The package's own folder may be read-only or shared between users, so builds go to the user's cache. */
export function cacheFolder() {
  const { HAMDIGI_CACHE, XDG_CACHE_HOME, LOCALAPPDATA } = process.env;
  const base =
    XDG_CACHE_HOME || LOCALAPPDATA || join(homedir(), process.platform === 'darwin' ? 'Library/Caches' : '.cache');
  return HAMDIGI_CACHE || join(base, 'hamdigi');
}

/** @param {string} folder @returns {string[]} */
const filesIn = folder =>
  readdirSync(folder, { withFileTypes: true }).flatMap(entry =>
    entry.isDirectory() ? filesIn(`${folder}/${entry.name}`) : `${folder}/${entry.name}`,
  );

/** Changes whenever a build might, and needs no file to be read. @param {string[]} files */
function fingerprintOf(files) {
  const stats = files.map(file => statSync(file)).map(({ size, ctimeMs }) => `${size}@${ctimeMs}`);
  return [
    ENGINE_FOLDER,
    process.platform,
    process.arch,
    process.env.CXX,
    process.env.HAMDIGI_CXXFLAGS,
    ...stats,
  ].join();
}

const engineFiles = () => [
  ...filesIn(join(ENGINE_FOLDER, 'src')).filter(file => /\.(h|c|cpp)$/.test(file)),
  join(ENGINE_FOLDER, 'node/addon.cpp'),
];

/** Compiles what the cache lacks, and gives the addon's path. @param {string[]} [compilers] For another system. */
export async function buildEngine(compilers) {
  const { buildAddon } = await import('./build.js');
  return buildAddon({ sources: engineFiles().filter(file => !file.endsWith('.h')), folder: cacheFolder(), compilers });
}

/** The path of the compiled addon. Only a change of sources or settings loads the build code. */
export async function findAddon() {
  const readyBuilt = join(ENGINE_FOLDER, '..', READY_BUILT);
  if (existsSync(readyBuilt)) return readyBuilt;
  const fingerprint = fingerprintOf([...engineFiles(), join(ENGINE_FOLDER, 'node/toolchain.js')]);
  const folder = cacheFolder();
  const note = join(folder, `${ENGINE_FOLDER.replace(/\W/g, '_').slice(-200)}.txt`);
  if (existsSync(note)) {
    const [addon, builtFrom] = readFileSync(note, 'utf8').split('\n');
    if (builtFrom === fingerprint && existsSync(addon)) return addon;
  }

  const addon = await buildEngine();
  writeFileSync(`${note}.${process.pid}`, `${addon}\n${fingerprint}`);
  renameSync(`${note}.${process.pid}`, note);
  return addon;
}
