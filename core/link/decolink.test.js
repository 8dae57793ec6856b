import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MODES } from '../modes.js';
import { synthesize } from '../protocol/waveform.js';
import { createLinkClient } from './client.js';
import { signalAt, TONE } from './fixtures/world.js';
import { decodePacket, encodePacket } from './packets.js';
import { bytesToPcm } from './pcm.js';

const PC = { address: '192.0.2.1', port: 50000 };

function createBench() {
  const bench = { nowMs: 1_800_000_000_000, events: [], sent: [], sequence: 0, streaming: true };
  bench.client = createLinkClient({
    now: () => bench.nowMs,
    emit: event => bench.events.push({ ...event, atMs: bench.nowMs }),
    send: (bytes, to) => bench.sent.push({ ...decodePacket(bytes), to, atMs: bench.nowMs }),
  });
  bench.audio = (sequence, { rateHz = 48000, from = PC } = {}) =>
    bench.client.receive(
      encodePacket({ type: 'decolinkAudio', sequence, rateHz, data: new Uint8Array(rateHz / 50) }),
      from,
    );
  bench.all = type => bench.events.filter(event => event.type === type);
  bench.chunks = () => bench.all('audio').map(event => event.chunk);
  bench.run = durationMs => {
    for (let spentMs = 0; spentMs < durationMs; spentMs += 10) {
      bench.nowMs += 10;
      if (bench.streaming) bench.audio(bench.sequence++);
      if (bench.nowMs % 50 === 0) bench.client.tick();
    }
  };
  /** The audio sent, and when its first sample sounds on a device that takes 100 ms to open. */
  bench.played = () => ({
    startMs: bench.sent[0].atMs + 100,
    samples: bench.sent.flatMap(packet => [...bytesToPcm(packet.data)]),
  });
  return bench;
}

test('Decolink’s samples are counted, through loss, repeats and reordering', () => {
  const bench = createBench();
  for (const sequence of [1000, 1001, 1004, 1002, 1002, 999]) bench.audio(sequence);
  assert.deepEqual(
    bench.chunks().map(chunk => chunk.firstSample),
    [0, 480, 1920, 960],
  );
  assert.ok(bench.chunks().every(chunk => !chunk.exact && chunk.rateHz === 48000));
  const source = { kind: 'decolink', live: true, hasRadio: false, call: '', grid: '', address: PC.address };
  assert.deepEqual(
    bench.all('source').map(event => event.source),
    [source],
  );
});

test('a change of rate, and a restart, each begin a new stream', () => {
  const bench = createBench();
  bench.audio(500);
  bench.audio(501, { rateHz: 24000 });
  bench.audio(502, { rateHz: 12000 });
  bench.audio(0, { rateHz: 12000 });
  bench.audio(1, { rateHz: 44100 });
  const chunks = bench.chunks();
  assert.deepEqual(
    chunks.map(chunk => [chunk.rateHz, chunk.firstSample]),
    [
      [48000, 0],
      [24000, 0],
      [12000, 0],
      [12000, 0],
    ],
  );
  assert.equal(new Set(chunks.map(chunk => chunk.streamId)).size, 4);
});

test('the app locks to one source, and follows it to a new port', async () => {
  const bench = createBench();
  const restarted = { ...PC, port: 50001 };
  bench.audio(0);
  bench.audio(1, { from: restarted });
  bench.nowMs += 700;
  bench.audio(2, { from: { ...PC, address: '192.0.2.2' } });
  assert.equal(bench.chunks().length, 1);
  bench.audio(0, { from: restarted });
  assert.equal(bench.chunks().length, 2);

  const reply = bench.client.cat('f');
  const { type, sequence, text, to } = bench.sent[0];
  assert.deepEqual([type, text, to], ['decolinkCat', 'f\n', restarted]);
  bench.client.receive(encodePacket({ type: 'decolinkCatReply', sequence, text: '14074000\n' }), restarted);
  assert.equal(await reply, '14074000\n');
});

test('a compressed profile is named, so that the user can choose PCM', () => {
  const bench = createBench();
  for (let count = 0; count < 10; count++)
    bench.client.receive(Uint8Array.of(0x44, 0x30, 0x10, ...Array(40).fill(0)), PC);
  assert.deepEqual(
    bench.all('lost').map(event => event.code),
    ['compressed'],
  );
});

for (const [title, leadMs] of [
  ['on time', 1000],
  ['late', -700],
]) {
  test(`a signal that is ${title} is streamed at real-time pace, in its place in the slot`, () => {
    const bench = createBench();
    bench.run(100);
    const signal = { ...signalAt(bench.nowMs + leadMs), gain: 0.5 };
    bench.client.transmit(signal);
    bench.run(4000);

    const { startMs, samples } = bench.played();
    const waveform = synthesize({ ...signal, rateHz: 12000 });
    const shift = (signal.startMs - startMs) * 12;
    assert.equal(samples.length, waveform.length + shift);
    // This follows a sine's level and frequency, and not its phase, which a late start is free to choose.
    const energy = (wave, at) => (wave[at] ?? 0) ** 2 - (wave[at - 1] ?? 0) * (wave[at + 1] ?? 0);
    const scaled = Float32Array.from(samples, sample => sample / (0.5 * 32767));
    const errors = scaled.map((_, at) => Math.abs(energy(scaled, at) - energy(waveform, at - shift)));
    assert.ok(errors.subarray(1).every(error => error < 0.005));

    let queuedMs = 0;
    for (const { atMs, data, rateHz } of bench.sent) {
      const aheadMs = startMs + queuedMs - atMs;
      assert.ok(rateHz === 12000 && aheadMs >= 100 && aheadMs <= 350, `${aheadMs} ms ahead`);
      queuedMs += data.length / 24;
    }
    const [on, off] = bench.all('ptt');
    assert.ok(on.atMs <= startMs && off.reason === 'done');
    assert.ok(off.atMs >= signal.startMs + MODES.FT2.signalMs + 100);
  });
}

test('Halt stops the stream at once, and Tune has its time limit', () => {
  const bench = createBench();
  bench.run(100);
  bench.client.tune(TONE);
  bench.run(500);
  bench.client.halt();
  const count = bench.sent.length;
  bench.run(500);
  assert.equal(bench.sent.length, count);
  bench.client.tune(TONE);
  bench.run(20_100);
  assert.deepEqual(
    bench.all('ptt').map(event => event.reason ?? 'on'),
    ['on', 'halted', 'on', 'timeLimit'],
  );
});

test('voice is sent behind a cushion of silence, and drains before unkeying', () => {
  const bench = createBench();
  bench.run(100);
  bench.client.startVoice({ gain: 0.5 });
  bench.client.pushVoice(new Int16Array(1200).fill(1000));
  bench.client.endVoice();
  bench.run(300);
  assert.equal(bench.all('ptt').length, 1);
  bench.run(100);
  assert.equal(bench.all('ptt')[1].reason, 'done');
  const { samples } = bench.played();
  assert.deepEqual([samples.indexOf(500) >= 3000, samples.slice(-1200)], [true, Array(1200).fill(500)]);
});

test('losing Decolink while transmitting is noticed within a second', () => {
  const bench = createBench();
  bench.run(100);
  bench.client.tune(TONE);
  bench.streaming = false;
  bench.run(1000);
  assert.deepEqual([bench.all('txFailed')[0].code, bench.all('lost')[0].code], ['linkLost', 'silent']);
});
