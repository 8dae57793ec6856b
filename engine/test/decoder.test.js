import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';
import { HEADER_PATH, renderHeader } from '../../scripts/generate-decoder-tables.js';
import { runNativeTests } from './nativeTests.js';

test("the decoder's tables are those of core/protocol", () => {
  assert.equal(readFileSync(HEADER_PATH, 'utf8'), renderHeader(), 'run scripts/generate-decoder-tables.js');
});

test("the decoder's C++ tests", t => runNativeTests(t));
