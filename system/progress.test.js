import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProgress } from './progress.js';

/** What reaches standard error from twelve seconds of work. */
function progressOn(t, isTTY) {
  const written = [];
  t.mock.timers.enable({ apis: ['Date'] });
  t.mock.getter(process, 'stderr', () => ({ isTTY, write: text => written.push(text) }));
  const progress = createProgress('Decoding', { quietMs: 2000 });
  for (let done = 0; done < 12; done++) {
    progress.show(done, 12);
    t.mock.timers.tick(1000);
  }
  progress.clear();
  t.mock.reset();
  return written;
}

test('a log file gets a line every five seconds, once the work has proved long', t =>
  assert.deepEqual(progressOn(t, false), ['Decoding: 16 %\n', 'Decoding: 58 %\n']));

test('a terminal has one line rewritten, and cleared at the end', t => {
  const written = progressOn(t, true);
  assert.deepEqual([written.length, ...written.slice(-2)], [11, '\rDecoding: 91 %\x1b[K', '\r\x1b[K']);
});
