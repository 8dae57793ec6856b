import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BINARY, filesUnder } from './files.js';

const NODE = 'nodejs=22';
const VISUAL_CPP = 'vc14_runtime';

/** @param {string} prefix @param {string} name A package in it. @returns {[string, Buffer][]} */
function licencesOf(prefix, name) {
  const record = readdirSync(join(prefix, 'conda-meta')).find(file => file.startsWith(`${name}-`)) ?? '';
  const { extracted_package_dir: folder } = JSON.parse(readFileSync(join(prefix, 'conda-meta', record), 'utf8'));
  return filesUnder(join(folder, 'info'), 'licenses').map(([path, bytes]) => [
    path.replace('licenses', `licences/${name}`),
    bytes,
  ]);
}

/**
 * Node.js, and those of Microsoft's runtime libraries that any binary among `files` names. A new Windows has none of
 * them, and looks beside node.exe.
 * @param {Map<string, Buffer>} files @param {string} prefix A folder that does not exist yet.
 * @returns {[string, Buffer][]}
 */
export function runtimeFor(files, prefix) {
  const source = ['--override-channels', '--channel', 'conda-forge', '--platform', 'win-64'];
  execFileSync('micromamba', ['create', '--quiet', '--yes', '--prefix', prefix, ...source, NODE, VISUAL_CPP]);

  const runtime = new Map(filesUnder(prefix, 'node.exe'));
  const offered = readdirSync(prefix).filter(name => /^(vcruntime|msvcp|concrt).*\.dll$/i.test(name));
  const binaries = [...files, ...runtime].filter(([name]) => BINARY.test(name)).map(([, bytes]) => bytes);
  for (const bytes of binaries) {
    const text = bytes.toString('latin1').toLowerCase();
    for (const name of offered.filter(one => !runtime.has(one) && text.includes(`${one.toLowerCase()}\0`))) {
      const library = readFileSync(join(prefix, name));
      runtime.set(name, library);
      binaries.push(library);
    }
  }
  return [...runtime, ...licencesOf(prefix, 'nodejs'), ...(runtime.size > 1 ? licencesOf(prefix, VISUAL_CPP) : [])];
}
