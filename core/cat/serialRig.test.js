import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createBench, settle, watch } from './fixtures/bench.js';
import { ascii, hex, TRANSCRIPTS } from './fixtures/transcripts.js';
import { parseCivAddress, radioById, RADIOS } from './radios.js';
import { CatError } from './rig.js';
import { createSerialRig } from './serialRig.js';

function open(radioId, civAddress) {
  const bench = createBench();
  const rig = createSerialRig({ radio: radioById(radioId), civAddress }, bench.port, bench.startTimer);
  return { bench, rig };
}

async function play({ bench, rig }, steps, pieces = reply => [reply]) {
  for (const [[method, ...args], expected, ...exchanges] of steps) {
    const result = rig[method](...args);
    for (const [command, reply] of exchanges) {
      await settle();
      const sent = () => bench.written.flatMap(bytes => [...bytes]);
      for (let waits = 0; sent().length < command.length && waits < 60; waits++) await bench.advance(5);
      assert.deepEqual(sent(), [...command]);
      bench.written.length = 0;
      for (const piece of pieces(reply, command)) rig.receive(piece);
      if (reply.length === 0) await bench.advance(250);
    }
    assert.equal(await result, expected, method);
  }
  await bench.advance(50);
}

/** A radio that has been opened and unkeyed. */
async function greeted(radioId) {
  const radio = open(radioId);
  await play(radio, TRANSCRIPTS.find(transcript => transcript.radioId === radioId).steps.slice(0, 1));
  return radio;
}

for (const { title, radioId, civAddress, steps } of TRANSCRIPTS) {
  test(`${title}: the same results wherever a reply is split`, async () => {
    for (let cut = 0; cut <= 38; cut++) {
      const radio = open(radioId, civAddress);
      await play(radio, steps, reply => [reply.subarray(0, cut), reply.subarray(cut)]);
      assert.equal(radio.bench.timerCount(), 0);
    }
  });
}

test('CI-V passes over its own echo, broadcasts, other radios and collisions', async () => {
  const noise = hex('FE FE 00 94 00 00 00 10 07 00 FD FE FE E0 88 FA FD FE FE E0 94 03 00 FC FC FD 13 FE');
  await play(open('ic7300'), TRANSCRIPTS[0].steps, (reply, command) => [command, noise, reply]);
});

test('a Yaesu chosen for a Kenwood is never sent TX0, which would key it', async () => {
  const { bench, rig } = open('ft991a');
  const unkeyed = watch(rig.setPtt(false));
  await settle();
  rig.receive(ascii('ID023;'));
  await settle();
  await rig.close();
  assert.equal(unkeyed.code, 'wrongRadio');
  assert.deepEqual(bench.sentText(), ['ID;']);
});

test('a silent radio is asked again, and fails at 2 s', async () => {
  const { bench, rig } = await greeted('ic7300');
  const read = watch(rig.readDialHz());
  await bench.advance(1999);
  assert.equal(read.settled, false);
  await bench.advance(1);
  assert.equal(read.code, 'timeout');
  assert.equal(bench.written.length, 4);
});

test('an absent FT-817 does not pass for unkeyed, though it need not acknowledge', async () => {
  const { bench, rig } = open('ft817');
  const unkeyed = watch(rig.setPtt(false));
  await bench.advance(3000);
  assert.equal(unkeyed.code, 'timeout');
});

test('a refused set fails, and the next command still gets its own reply', async () => {
  const { bench, rig } = await greeted('ts590sg');
  const [set, read] = [watch(rig.setDialHz(144174000)), watch(rig.readDialHz())];
  const askedMs = bench.now();
  await settle();
  while (!set.settled) {
    ['?;', 'ID023;'].map(ascii).forEach(rig.receive);
    await bench.advance(100);
  }
  assert.equal(bench.writtenMs.at(-1) - askedMs, 1600, 'a busy radio is asked again for this long');
  rig.receive(ascii('FA00014074000;'));
  await settle();
  assert.deepEqual([set.code, read.value], ['refused', 14074000]);
});

test('a keying that found the radio busy is not repeated after an unkey', async () => {
  const { bench, rig } = await greeted('ts590sg');
  const key = watch(rig.setPtt(true));
  await settle();
  rig.receive(ascii('?;ID023;'));
  watch(rig.setPtt(false));
  await bench.advance(3000);
  const sent = bench.sentText();
  assert.equal(key.code, 'cancelled');
  assert.ok(sent.lastIndexOf('TX1;ID;') < sent.indexOf('RX;ID;'));
});

const gapsOf = times => times.slice(1).map((ms, index) => ms - times[index]);

test('an X6100 gets its bytes 3 ms apart, and a frame is finished before an unkey', async () => {
  const { bench, rig } = await greeted('x6100');
  bench.writtenMs.length = 0;
  watch(rig.readDialHz());
  await bench.advance(4);
  watch(rig.setPtt(false));
  await bench.advance(200);
  assert.deepEqual(
    bench.written,
    [...hex('FE FE A4 E0 03 FD FE FE A4 E0 1C 00 00 FD')].map(byte => Uint8Array.of(byte)),
  );
  assert.equal(Math.min(...gapsOf(bench.writtenMs)), 3);
});

test('an FT-891 gets its commands 50 ms apart, and a late reply does not pass for that of a waiting unkey', async () => {
  const { bench, rig } = await greeted('ft891');
  bench.writtenMs.length = 0;
  watch(rig.setPtt(true));
  await bench.advance(50);
  rig.receive(ascii('ID0650;'));
  const unkey = watch(rig.setPtt(false));
  await bench.advance(10);
  rig.receive(ascii('ID0650;'));
  await bench.advance(100);
  assert.deepEqual(
    [bench.sentText(), gapsOf(bench.writtenMs)],
    [
      ['TX1;', 'ID;', 'TX0;', 'ID;'],
      [50, 50, 50],
    ],
  );
  assert.equal(unkey.settled, false);
});

test('a G106 is keyed again every second, and never after an unkey or closing', async () => {
  for (const end of [rig => rig.setPtt(false), rig => rig.close()]) {
    const { bench, rig } = open('g106');
    const run = async ms => {
      for (let passedMs = 0; passedMs < ms; passedMs += 100) {
        await bench.advance(100);
        rig.receive(hex('FE FE E0 70 FB FD'));
      }
    };
    watch(rig.setPtt(true));
    await run(3000);
    watch(end(rig));
    await run(3000);
    assert.deepEqual(
      bench.written.map(bytes => bytes[6]),
      [1, 1, 1, 1, 0],
    );
  }
});

test('a frequency too long for the radio is refused, not cut short', async () => {
  const { bench, rig } = await greeted('ft450d');
  const set = watch(rig.setDialHz(144174000));
  await settle();
  rig.receive(ascii('FA14074000;'));
  await settle();
  assert.equal(set.code, 'refused');
  assert.deepEqual(bench.sentText(), ['FA;']);
});

test('a radio with no PTT command says so', async () => {
  await assert.rejects(open('ic718').rig.setPtt(true), { code: 'noCatPtt' });
});

test('unkeying overtakes a hung read and the queue, and cancels a waiting key', async () => {
  const { bench, rig } = await greeted('ts590sg');
  const [read, key] = [watch(rig.readDialHz()), watch(rig.setPtt(true))];
  const unkey = watch(rig.setPtt(false));
  await bench.advance(150);
  assert.deepEqual(bench.sentText(), ['FA;', 'RX;ID;']);
  rig.receive(ascii('ID023;'));
  await settle();
  rig.receive(ascii('FA00014074000;'));
  await settle();
  assert.deepEqual([key.code, unkey.settled, unkey.code, read.value], ['cancelled', true, undefined, 14074000]);
  assert.deepEqual(bench.sentText(), ['FA;', 'RX;ID;', 'FA;']);
});

test('closing unkeys first, also when the keying was never answered', async () => {
  const { bench, rig } = await greeted('ts590sg');
  watch(rig.setPtt(true));
  await settle();
  const closing = rig.close();
  await bench.advance(150);
  assert.deepEqual([bench.sentText(), bench.closed], [['TX1;ID;', 'RX;ID;'], false]);
  rig.receive(ascii('ID023;'));
  await closing;
  assert.equal(bench.closed, true);
  await assert.rejects(rig.setPtt(true), { code: 'disconnected' });
});

test('whatever the order of calls and delays, the radio is left as the last PTT call asked', async () => {
  const step = fc.constantFrom('key', 'unkey', 'read', 'answer', 'answer', 'wait');
  const property = fc.asyncProperty(fc.array(step, { maxLength: 14 }), async steps => {
    const { bench, rig } = await greeted('ic7300');
    const outcomes = [];
    const answer = () => rig.receive(hex('FE FE E0 94 FB FD FE FE E0 94 03 00 40 07 14 00 FD'));
    for (const name of steps) {
      if (name === 'answer') answer();
      else if (name === 'wait') await bench.advance(200);
      else outcomes.push(watch(name === 'read' ? rig.readDialHz() : rig.setPtt(name === 'key')));
      await settle();
    }
    while (outcomes.some(outcome => !outcome.settled)) {
      answer();
      await settle();
    }
    const lastSent = bench.written.findLast(bytes => bytes[4] === 0x1c);
    assert.equal(lastSent?.[6] === 1, steps.findLast(name => name.endsWith('key')) === 'key');
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('fuzz: any reply gives a sound value or a CatError, and never keys', async () => {
  const alphabet = [...ascii('IDFAMTXS0123456789C?;'), 0xfe, 0xfe, 0xe0, 0x94, 0xfd, 0xfb, 0xfa, 0x03, 0x26, 0x1c, 0];
  const reads = { readDialHz: 'number', readMode: 'string', readSplit: 'boolean', readPtt: 'boolean' };
  const start = fc.constantFrom(hex('FE FE E0 94 03'), hex('FE FE E0 94 26 00'), ascii('FA'), ascii('IF'), hex(''));
  const property = fc.asyncProperty(
    fc.constantFrom('ic7300', 'ts590sg', 'ts890s', 'kx3', 'ft991a', 'ft817'),
    fc.constantFrom(...Object.keys(reads)),
    start,
    fc.array(fc.oneof(fc.constantFrom(...alphabet), fc.nat(255)), { maxLength: 60, size: 'max' }),
    async (radioId, method, prefix, junk) => {
      const { bench, rig } = await greeted(radioId);
      const read = watch(rig[method]());
      await settle();
      rig.receive(Uint8Array.of(...prefix, ...junk));
      await bench.advance(5000);
      assert.ok(read.settled);
      if (read.error) assert.ok(read.error instanceof CatError, read.error);
      else assert.ok(read.value === null || (typeof read.value === reads[method] && !Number.isNaN(read.value)));
      assert.ok(!bench.sentText().some(text => /TX1|\x1c\0\x01|\0\x08$/.test(text))); // eslint-disable-line no-control-regex
    },
  );
  await fc.assert(property, { seed: 2, numRuns: 1000 });
});

test('radios have distinct ids, and CI-V addresses are read as menus show them', () => {
  assert.equal(new Set(RADIOS.map(radio => radio.id)).size, RADIOS.length);
  assert.deepEqual(['94', '0xA4', 'b6h', ' 5e '].map(parseCivAddress), [0x94, 0xa4, 0xb6, 0x5e]);
  assert.deepEqual(['', '00', 'E0', 'FD', '148', 'zz'].map(parseCivAddress), Array(6).fill(null));
});
