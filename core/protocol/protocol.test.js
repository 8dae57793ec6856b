import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { encodeMessage } from '../messages/index.js';
import { MODES, MODE_NAMES } from '../modes.js';
import { bitsToPayload } from './bits.js';
import { payloadToTones } from './tones.js';
import { createSynthesizer, synthesize } from './waveform.js';

const vectors = JSON.parse(readFileSync(new URL('fixtures/vectors.json', import.meta.url), 'utf8'));
const tonesOf = (text, mode) => payloadToTones(encodeMessage(text).payload, mode);

for (const mode of MODE_NAMES) {
  test(`${mode} tones match every vector`, () => {
    const key = `${mode.toLowerCase()}_tones`;
    const cases = [...vectors.messages, ...vectors.tu_extension].filter(vector => vector[key]);
    assert.ok(cases.length >= 197);
    for (const vector of cases) assert.equal(payloadToTones(bitsToPayload(vector.bits), mode).join(''), vector[key]);
  });

  test(`the ${mode} waveform matches the reference samples`, () => {
    const vector = vectors.waveforms.find(waveform => waveform.mode === mode);
    const tones = tonesOf(vector.text, mode);
    const samples = synthesize({ tones, mode, offsetHz: vector.f0_hz, rateHz: vector.sample_rate });
    assert.equal(samples.length, vector.length);
    for (const [index, value] of vector.samples) assert.ok(Math.abs(samples[index] - value) < 0.005, `at ${index}`);
  });

  test(`the ${mode} waveform is the same signal at 44100 Hz, where symbols are not whole samples`, () => {
    const signal = { tones: tonesOf('CQ G9ZZA IO91', mode), mode, offsetHz: 1500 };
    const [slow, fast] = [12000, 44100].map(rateHz => synthesize({ ...signal, rateHz }));
    assert.equal(fast.length, Math.round(44.1 * MODES[mode].signalMs));
    // Both rates have a sample every 1/300 s.
    for (let index = 0; 40 * index < slow.length; index++) {
      assert.ok(Math.abs(slow[40 * index] - fast[147 * index]) < 0.05, `at ${index}`);
    }
  });
}

test('a waveform made in pieces equals one made whole', () => {
  const signal = { tones: tonesOf('CQ G9ZZA IO91', 'FT2'), mode: 'FT2', offsetHz: 700, rateHz: 12000 };
  const synthesizer = createSynthesizer(signal);
  const pieces = Array.from({ length: Math.ceil(synthesizer.length / 1001) }, () => [...synthesizer.read(1001)]);
  assert.deepEqual(pieces.flat(), [...synthesize(signal)]);
  assert.equal(synthesizer.read(10).length, 0);
});
