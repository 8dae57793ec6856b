import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBench, watch } from './fixtures/bench.js';
import { createWiredRadio } from './fixtures/wiredRadio.js';
import { createProbe } from './probe.js';
import { radioById, RADIOS } from './radios.js';

/** Looks for `chosen` on a line that leads to `wired`. */
async function search(chosen, wired) {
  const bench = createBench();
  const radio = createWiredRadio(wired);
  let baud;
  const port = {
    setBaud: async next => void (baud = next),
    write(bytes) {
      const reply = radio.hear(bytes, { baud, stopBits: chosen.stopBits, nowMs: bench.now() });
      bench.startTimer(20, () => probe.receive(reply));
    },
  };
  const probe = createProbe(chosen, port, bench.startTimer);
  const outcome = watch(probe.find({}, () => {}));
  while (!outcome.settled) await bench.advance(100);
  return { ...outcome, radio, tookMs: bench.now() };
}

test('every radio is found at each of its rates, and nothing on it changes', async () => {
  for (const chosen of RADIOS) {
    for (const baud of chosen.bauds) {
      const { value, radio } = await search(chosen, { ...chosen, baud });
      assert.deepEqual(
        [value?.baud, value?.dialHz, radio.changes],
        [baud, 14_074_000, []],
        `${chosen.name} at ${baud}`,
      );
    }
  }
});

test('a CI-V radio is found at the address of another model', async () => {
  const { value } = await search(radioById('ic7300'), { family: 'civ', baud: 9600, civAddress: 0x88 });
  assert.deepEqual(value, { baud: 9600, civAddress: 0x88, dialHz: 14_074_000, keyed: false });
});

test('whichever model is chosen by mistake, no radio of any family is keyed at any rate', async () => {
  const examples = ['ic7300', 'x6100', 'ts590sg', 'ft991a', 'ft710', 'ft817'].map(radioById);
  for (const chosen of examples) {
    for (const wired of examples.filter(({ family }) => family !== chosen.family)) {
      for (const baud of wired.bauds) {
        const { value, radio } = await search(chosen, { ...wired, baud });
        const keyings = radio.changes.filter(change => change[4] === 0x08 || change[0] === 0x1c || /^TX/.test(change));
        assert.deepEqual([keyings, value ?? null], [[], null], `${chosen.name} for ${wired.name} at ${baud}`);
      }
    }
  }
});

test('a Kenwood that was chosen as a Yaesu is named as another make', async () => {
  assert.equal((await search(radioById('ft991a'), { family: 'kenwood', baud: 9600 })).code, 'wrongRadio');
});

test('the longest search for a radio that is not there takes under 15 s', async () => {
  const { value, tookMs } = await search(radioById('ic7300'), { family: 'civ', baud: 19200, civAddress: 0x01 });
  assert.equal(value, null);
  assert.ok(tookMs < 15_000, `${tookMs} ms`);
});
