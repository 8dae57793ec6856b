import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createVoiceBuffer } from './voiceBuffer.js';

const piece = number => ({ firstSample: 480 * number, samples: new Int16Array(480).fill(1024 * (number + 1)) });
/** Which piece the middle of each 40 ms holds, counting from 1; 0 is silence. */
const readPieces = (buffer, count) => Array.from({ length: count }, () => buffer.read(1920)[960] * 32);

test('pieces play in order after a short wait, with silence for a missing one', () => {
  const buffer = createVoiceBuffer({ fromHz: 12000, toHz: 48000 });
  [0, 3, 1, 1].map(piece).forEach(buffer.add);
  assert.deepEqual(readPieces(buffer, 8), [0, 0, 0, 1, 2, 0, 4, 0]);
});

test('a delay that has grown for good costs a few pieces, not the rest of the over', () => {
  const buffer = createVoiceBuffer({ fromHz: 12000, toHz: 48000 });
  buffer.add(piece(0));
  readPieces(buffer, 20);
  [1, 2, 3, 4, 5].map(piece).forEach(buffer.add);
  assert.deepEqual(readPieces(buffer, 5), [0, 0, 0, 5, 6]);
});
