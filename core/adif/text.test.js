import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toPlainText } from './text.js';

test('the plain spelling stays as earlier exports have it', () => {
  const spellings = {
    'Jörg Groß': 'Jorg Gross',
    'Jo\u0308rg': 'Jorg',
    'Łódź ǿ': 'Lodz o',
    'one\ttwo\nthree': 'one two\nthree',
    '½ 𝐀\u00a0ﬁ': '1?2 A fi',
    'Яна 📻\ud800': '??? ??',
    '\u0301': '?',
  };
  for (const [text, plain] of Object.entries(spellings)) assert.equal(toPlainText(text), plain);
});
