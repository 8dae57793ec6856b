import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { scratchFolder } from '../../test/support/cli.js';
import { buildAddon } from '../node/build.js';
import { cacheFolder } from '../node/cache.js';
import { findCompiler, linkFlags, runCompiler } from '../node/toolchain.js';

const pathOf = relative => fileURLToPath(new URL(relative, import.meta.url));
const sourcesIn = folder =>
  readdirSync(pathOf(folder))
    .filter(name => name.endsWith('.cpp'))
    .map(name => join(pathOf(folder), name));

/**
 * Builds the decoder's C++ tests as the addon is built, so by CXX and HAMDIGI_CXXFLAGS, and runs each as a subtest.
 * `launcher` is a command that runs the program, such as an emulator.
 */
export async function runNativeTests(t, launcher = []) {
  const sources = [pathOf('../src/pffft_unit.c'), ...sourcesIn('../src/decoder'), ...sourcesIn('decoder')];
  const library = await buildAddon({ sources, folder: cacheFolder() });
  const program = join(scratchFolder(t), 'decoder-tests');
  await runCompiler(await findCompiler(), [library, ...linkFlags().filter(flag => flag !== '-shared'), '-o', program]);

  const [command, ...args] = [...launcher, program];
  const run = (...names) => promisify(execFile)(command, [...args, ...names]);
  const names = (await run()).stdout.trim().split('\n');
  assert.ok(names.length > 1, 'the program lists its tests');
  for (const name of names) await t.test(name, () => run(name));
}
