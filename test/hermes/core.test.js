// Every test under core/, again in the Hermes VM. One that cannot run there is listed as skipped, with the reason.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { scratchFolder } from '../support/cli.js';
import { ROOT } from './bundle.js';
import { runTestsInHermes } from './runTests.js';

const files = readdirSync(join(ROOT, 'core'), { recursive: true }).filter(name => name.endsWith('.test.js'));

describe('in Hermes', { concurrency: availableParallelism() }, () => {
  for (const file of files.sort()) {
    test(`core/${file}`, async t => {
      const results = await runTestsInHermes(join(ROOT, 'core', file), scratchFolder(t));
      assert.ok(results.length > 0, 'No test was found');
      for (const { name, error, obstacle } of results) {
        await t.test(name, { skip: obstacle }, () => assert.ok(!error, error));
      }
    });
  }
});
