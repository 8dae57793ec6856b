// The session's priors and the real engine together.
import assert from 'node:assert/strict';
import test from 'node:test';
import { MODES } from '../../core/modes.js';
import { SAMPLES_PER_MS } from '../../core/receiver/engine.js';
import { wholeSearch } from '../../core/receiver/searches.js';
import { openSlotDecoder } from '../../core/receiver/slotDecoder.js';
import { makeAudio } from '../../test/support/signals.js';
import { openEngine } from '../node/index.js';

/** Gives a function that decodes a slot by its number, after putting `signals` or `samples` into it if there are any. */
async function openListener(t, mode) {
  const decoder = await openSlotDecoder(openEngine);
  t.after(() => decoder.engine.close());
  return async (number, signals, { hints, slots = 1, samples } = {}) => {
    const slotStartMs = number * MODES[mode].slotMs;
    const position = slotStartMs * SAMPLES_PER_MS;
    if (signals) samples = makeAudio({ mode, signals, seed: number + 1, durationMs: slots * MODES[mode].slotMs });
    if (samples) decoder.engine.writeAudio({ origin: 0, rateHz: 12000, firstSample: position, samples });
    const texts = [];
    const job = { slot: { mode, slotStartMs }, position, search: wholeSearch(mode), depth: 'deep', hints };
    await decoder.run(job, decode => texts.push(decode.text));
    return texts.sort();
  };
}

/** How many of ten slots give `text`. No slot may give anything else. */
async function countHeard(t, text, snrDb, hints) {
  let heard = 0;
  for (let number = 0; number < 10; number++) {
    const listen = await openListener(t, 'FT4');
    const texts = await listen(number, [{ text, snrDb, offsetHz: 1502, dtSec: 0.2 }], { hints });
    assert.deepEqual(texts, texts.length ? [text] : []);
    heard += texts.length;
  }
  return heard;
}

const CONTACT = { myCall: 'G9ZZA', dxCall: 'K0ZZB', rxHz: 1500 };

test("the partner's reply decodes where a stranger's message does not", async t => {
  assert.ok((await countHeard(t, 'G9ZZA K0ZZB R-17', -22.8, CONTACT)) >= 7);
  assert.ok((await countHeard(t, 'G9ZZA K0ZZB R-17', -22.8, {})) <= 2);
});

test('so does that of a partner with a non-standard call', async t => {
  const hints = { ...CONTACT, dxCall: 'KH6/K0ZZB' };
  assert.ok((await countHeard(t, 'G9ZZA <KH6/K0ZZB> -08', -22.8, hints)) >= 7);
  assert.ok((await countHeard(t, '<G9ZZA> KH6/K0ZZB RR73', -22.8, hints)) >= 7);
});

test('a partner who works a call like mine is never read as answering me', async t => {
  for (const snrDb of [-24, -22, -20]) await countHeard(t, 'G9ZZB K0ZZB RR73', snrDb, CONTACT);
  assert.equal(await countHeard(t, 'G9ZZB K0ZZB RR73', -10, CONTACT), 10);
});

const CALLS = ['K0ZZB', 'JA0ZZC', 'DL9ZZD', 'VK2ZZE', 'F9ZZF', 'PY2ZZG', 'ZS6ZZH', 'SP9ZZJ'];
const turn = (ending, snrDb) =>
  CALLS.map((call, index) => ({ text: `G9ZZA ${call} ${ending}`, offsetHz: 400 + 300 * index, snrDb }));
const isAmong = signals => text => signals.some(signal => signal.text === text);

test('stations are heard deeper in their next turn, and not at all once they are silent', async t => {
  const [listener, newcomer] = [await openListener(t, 'FT4'), await openListener(t, 'FT4')];
  assert.equal((await listener(0, turn('-10', -10))).length, CALLS.length);
  const weak = turn('RR73', -22);
  const remembered = await listener(2, weak);
  assert.ok(remembered.length >= 6 && remembered.every(isAmong(weak)));
  assert.ok((await newcomer(2, weak)).length <= 2);
  for (const number of [4, 6, 8]) assert.deepEqual(await listener(number, []), []);
});

test('a message too weak for one turn decodes when it is repeated', async t => {
  const weak = turn('JO22', -26.3);
  const [listener, newcomer] = [await openListener(t, 'FT8'), await openListener(t, 'FT8')];
  assert.ok((await listener(0, weak)).length <= 2);
  assert.ok((await newcomer(2, weak)).length <= 2);
  const repeated = await listener(2, weak);
  assert.ok(repeated.length >= 6 && repeated.every(isAmong(weak)));
});

test('a message that was nearly decoded is not read into the silence or the message that follows it', async t => {
  for (const next of [[], turn('R-07', -28), turn('R-07', -26), turn('R-07', -15)]) {
    const listen = await openListener(t, 'FT8');
    assert.ok((await listen(0, turn('JO22', -25.9))).length < CALLS.length / 2);
    assert.ok((await listen(2, next)).every(isAmong(next)));
  }
});

test('a CQ whose transmitter is keyed halfway through decodes, and so does the signal under it', async t => {
  const [late, other] = ['CQ K0ZZB EN34', 'G9ZZA JA0ZZC -05'];
  const samples = makeAudio({ mode: 'FT8', signals: [{ text: other, offsetHz: 1525, dtSec: 0.3, snrDb: -8 }] });
  const withLate = makeAudio({
    mode: 'FT8',
    signals: [
      { text: other, offsetHz: 1525, dtSec: 0.3, snrDb: -8 },
      { text: late, snrDb: 5 },
    ],
  });
  samples.set(withLate.subarray(7.8 * 12000), 7.8 * 12000);
  const listen = await openListener(t, 'FT8');
  assert.deepEqual(await listen(0, null, { samples }), [late, other]);
});

test('rare types of message decode, and a second search of the slot reports nothing again', async t => {
  const texts = ['123456789ABCDEF012', 'CQ PJ4/K1ABC', 'G4ABC/P PA9XYZ JO22', 'K1ABC W9XYZ 6A WI', 'TNX BOB 73 GL'];
  const listen = await openListener(t, 'FT8');
  const signals = texts.map((text, index) => ({ text, offsetHz: 500 + 400 * index, snrDb: -21 }));
  assert.deepEqual(await listen(0, signals), texts);
  assert.deepEqual(await listen(0), []);
});

test('FT2 bursts that ignore the slots are each decoded once', async t => {
  const signals = [0.9, 2.75, 4.37, 6.1, 7.75, 11.2].map((dtSec, index) => ({
    text: `G9ZZA K0ZZB -1${index}`,
    offsetHz: index % 2 ? 1215 : 1200 + 400 * (index % 4),
    dtSec,
    snrDb: -6,
  }));
  const listen = await openListener(t, 'FT2');
  const texts = await listen(0, signals, { slots: 4 });
  for (const number of [1, 2, 3]) texts.push(...(await listen(number)));
  assert.deepEqual(
    texts.sort(),
    signals.map(signal => signal.text),
  );
});
