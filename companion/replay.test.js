import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { writeWav } from '../core/wav/write.js';
import { scratchFolder } from '../test/support/cli.js';
import { openReplay } from './replay.js';

/** Plays files of a constant value each, and gives the value and rate heard at each time from a minute's start. */
function replay(t, files, timesMs) {
  const minuteMs = 1_800_000_000_000;
  const folder = scratchFolder(t);
  const paths = files.map(({ lengthMs, rateHz = 12000 }, at) => {
    const path = join(folder, `${at}.wav`);
    writeFileSync(path, writeWav({ rateHz, samples: new Int16Array((lengthMs * rateHz) / 1000).fill(at + 1) }));
    return path;
  });
  let nowMs = minuteMs - 1234;
  const chunks = [];
  const player = openReplay(paths, chunk => chunks.push(chunk), { now: () => nowMs, aheadMs: () => 0 });
  for (; nowMs < minuteMs + Math.max(...timesMs) + 100; nowMs += 10) player.tick();

  return timesMs.map(timeMs => {
    const { samples, rateHz, captureMs } = chunks.findLast(chunk => chunk.captureMs <= minuteMs + timeMs);
    return samples[Math.round(((minuteMs + timeMs - captureMs) * rateHz) / 1000)];
  });
}

test('recordings begin on the slot grid, short ones are padded, and the programme loops', t => {
  const files = [{ lengthMs: 15_100 }, { lengthMs: 13_000, rateHz: 44100 }];
  assert.deepEqual(replay(t, files, [-1, 1, 14_999, 15_001, 27_999, 28_001, 30_001]), [0, 1, 1, 2, 2, 0, 1]);
});

test('recordings of the faster modes take their own, shorter slots', t => {
  const files = [{ lengthMs: 3750 }, { lengthMs: 6000 }];
  assert.deepEqual(replay(t, files, [3749, 3751, 7499, 7501, 15_001]), [1, 0, 0, 2, 1]);
});
