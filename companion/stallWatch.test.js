import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStallWatch } from './stallWatch.js';

test('a stall that could end a transmission is reported as overload, and not too often', () => {
  const reports = [];
  let nowMs = 5000;
  const watch = createStallWatch(
    text => reports.push(/overloaded.* for (\S+) s/.exec(text)[1]),
    () => nowMs,
  );
  for (const gapMs of [3000, 10, 310, 900, 700, ...Array(1000).fill(10), 1200]) {
    nowMs += gapMs;
    watch.tick();
  }
  assert.deepEqual(reports, ['0.9', '1.2']);
});
