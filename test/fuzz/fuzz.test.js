import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fuzzRound, TARGETS } from './fuzz.js';

for (const name of Object.keys(TARGETS)) {
  test(`damaged input harms nothing that uses it: ${name}`, async () => {
    const { accepted, findings } = await fuzzRound(name, 1);
    assert.deepEqual(findings, []);
    assert.ok(accepted > 0, 'No input got past the parser');
  });
}
