import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { scratchFolder } from '../test/support/cli.js';
import { openFileStore } from './fileStore.js';

const makeFolder = t => join(scratchFolder(t), 'store');

test('any keys get files of their own inside the folder, even where case is ignored', async t => {
  const folder = makeFolder(t);
  const store = await openFileStore(folder);
  const key = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.constantFrom('..', '../a', 'A', 'a', '%41', 'a.txt'),
  );
  const property = fc.asyncProperty(fc.uniqueArray(key, { maxLength: 4 }), async keys => {
    await store.clear();
    for (const key of keys) await store.set(key, `of ${key}`);
    assert.deepEqual((await store.keys()).sort(), [...keys].sort());
    assert.deepEqual(
      await Promise.all(keys.map(store.get)),
      keys.map(key => `of ${key}`),
    );
    assert.equal(new Set((await readdir(folder)).map(name => name.toLowerCase())).size, keys.length);
  });
  await fc.assert(property, { seed: 73, numRuns: 40 });
});

test('a kill in the middle of writing leaves a whole value, no older than the last one confirmed', async t => {
  const folder = makeFolder(t);
  const length = 300_000;
  const writer = `
    const store = await (await import(${JSON.stringify(import.meta.resolve('./fileStore.js'))})).openFileStore(process.argv[1]);
    for (let count = 1; ; count++) {
      await store.set('log', String(count).padEnd(${length}));
      process.send(count);
    }`;
  for (const confirmed of [1, 2, 3, 5]) {
    const child = spawn(process.execPath, ['--input-type=module', '-e', writer, folder], {
      stdio: ['ignore', 1, 2, 'ipc'],
    });
    child.on('message', count => count === confirmed && child.kill('SIGKILL'));
    await once(child, 'exit');
    const store = await openFileStore(folder);
    const value = await store.get('log');
    assert.equal(value.length, length);
    assert.ok(Number(value) >= confirmed);
    assert.deepEqual(await store.keys(), ['log']);
  }
});

test('a value that cannot be read is an error, not a missing value, and later calls still run', async t => {
  const folder = makeFolder(t);
  const store = await openFileStore(folder);
  await mkdir(join(folder, 'log.txt'));
  await assert.rejects(store.get('log'), { code: 'EISDIR' });
  await store.set('password', 'secret');
  assert.equal((await stat(join(folder, 'password.txt'))).mode & 0o077, 0);
});
