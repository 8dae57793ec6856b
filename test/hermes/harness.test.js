import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { scratchFolder } from '../support/cli.js';
import { runTestsInHermes } from './runTests.js';

const run = (t, name) =>
  runTestsInHermes(fileURLToPath(new URL(`fixtures/${name}.js`, import.meta.url)), scratchFolder(t));

test('a test passes, fails, or is named with what it lacks', async t => {
  const results = await run(t, 'outcomes');
  assert.deepEqual(
    results.map(({ name, error, obstacle }) => [name, obstacle ?? error?.match(/^\w+/)[0]]),
    [
      ['passes', undefined],
      ['fails late', 'AssertionError'],
      ['fails in its clean-up', 'AssertionError'],
      ['tests code that a phone cannot run', 'TypeError'],
      ['hides that it lacks the engine', 'needs the native engine'],
      ['compresses', 'needs gzipSync of node:zlib'],
      ['clones', 'needs Node’s structuredClone'],
      ['reads elsewhere', 'reads README.md, which is not data under core/'],
    ],
  );
});

test('a test that never settles is no pass', t => assert.rejects(run(t, 'hangs'), /never settled/));

test('a file that the VM cannot load is named', async t => {
  assert.deepEqual(await run(t, 'awaits'), [{ name: 'the whole file', obstacle: 'awaits outside a function' }]);
});
