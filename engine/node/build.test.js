import assert from 'node:assert/strict';
import { readdirSync, symlinkSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { writeWav } from '../../core/wav/write.js';
import { runHamdigi, scratchFolder } from '../../test/support/cli.js';
import { buildAddon } from './build.js';

/** Two small sources stand for the engine's, which take too long to compile again and again. */
function createProject(t) {
  const root = scratchFolder(t);
  const write = (name, text) => writeFileSync(join(root, name), `${text}\n`);
  write('deep.h', 'constexpr int kAnswer = 1;');
  write('near.h', '#include "deep.h"');
  write('one.cpp', '#include "near.h"\nint one() { return kAnswer; }');
  write('two.cpp', 'int two() { return 2; }');
  const folder = join(root, 'cache with spaces');
  const build = () => buildAddon({ sources: ['one.cpp', 'two.cpp'].map(name => join(root, name)), folder });
  const products = () =>
    readdirSync(folder)
      .map(name => name.replace(/-[0-9a-f]+/, ''))
      .sort();
  return { write, build, products, folder };
}

test('builds at the same time agree, and a changed header recompiles only what includes it', async t => {
  const { write, build, products } = createProject(t);
  const addons = new Set(await Promise.all([build(), build(), build()]));
  assert.equal(addons.size, 1);
  assert.deepEqual(products(), ['engine.node', 'one.cpp.o', 'two.cpp.o']);

  write('deep.h', 'constexpr int kAnswer = 3;');
  assert.ok(!addons.has(await build()));
  assert.deepEqual(products(), ['engine.node', 'engine.node', 'one.cpp.o', 'one.cpp.o', 'two.cpp.o']);
});

test('the lock of a build that was killed holds up nobody', async t => {
  const { build } = createProject(t);
  const addon = await build();
  rmSync(addon);
  symlinkSync(String(2 ** 30), `${addon}.lock`);
  assert.ok(statSync(await build()).size > 0);
});

test("a failed build gives the compiler's words and leaves nothing broken behind", async t => {
  const { write, build, products } = createProject(t);
  write('two.cpp', 'int two() { return missing; }');
  await assert.rejects(build(), /could not build the decoding engine:[^]*missing/);
  assert.deepEqual(products(), ['one.cpp.o']);
});

test('without a compiler, or a cache that can be written, decode says what to do', async t => {
  const folder = scratchFolder(t);
  const input = writeWav({ samples: new Int16Array(180_000), rateHz: 12000 });
  const decodeWith = env => runHamdigi(['decode', '-'], { input, env: { ...process.env, ...env } });

  const bare = await decodeWith({ HAMDIGI_CACHE: folder, PATH: folder, CXX: '' });
  assert.equal(bare.status, 1);
  assert.match(bare.stderr, /^hamdigi: .*needs a C\+\+17 compiler.*install.*\n$/);
  writeFileSync(join(folder, 'file'), '');
  assert.match(
    (await decodeWith({ HAMDIGI_CACHE: join(folder, 'file/cache') })).stderr,
    /^hamdigi: .*set HAMDIGI_CACHE.*\n$/,
  );
});
