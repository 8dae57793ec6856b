import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { backoffMs } from './backoff.js';
import { classifyPacket, decodePacket, encodePacket } from './packets.js';
import { bytesToPcm, pcmToBytes } from './pcm.js';

const hex = text => Uint8Array.from(text.split(' '), pair => parseInt(pair, 16));
const SEEDED = { seed: 1, numRuns: 3000 };
const HEADER = { sequence: 7, timeMs: 1718000000000, rateHz: 48000 };
const TX = { nonce: 0xfffffffe, session: 2, txId: 3 };
const STATUS = { type: 'status', nonce: 1, live: true, radio: 'online', dialHz: 10_368_100_000, onAir: 'tune' };
Object.assign(STATUS, {
  holder: 'you',
  resends: true,
  radioMode: 'PKTUSB',
  holderCall: '',
  call: 'G9ZZA',
  grid: 'IO91',
});

const FROM_STATION = [
  STATUS,
  { type: 'audio', streamId: 9, firstSample: 2 ** 40, coding: 'lean', data: hex('01 02 03') },
  { type: 'pong', session: 2 },
  { type: 'txState', session: 2, txId: 3, keyed: false, ending: 'leaseExpired' },
  { type: 'catReply', session: 2, text: 'PKTUSB\n3000\n' },
];
const FROM_LISTENER = [
  { type: 'ping', nonce: 1, session: 2, mode: 'FT2' },
  { type: 'resend', nonce: 1, session: 2, sequences: [0, 2 ** 32 - 1] },
  { type: 'utc', nonce: 1, session: 2, utcMs: 1718000000500 },
];
const CONTROL = [
  { type: 'digital', ...TX, gain: 1, offsetHz: 1500, startMs: 1718000000500, mode: 'FT8', tones: hex('03 01 04') },
  { type: 'tune', ...TX, gain: 0, offsetHz: 200 },
  { type: 'voice', ...TX, gain: 0.2 },
  { type: 'voiceAudio', ...TX, firstSample: 480, coding: 'pcm', data: hex('01 02') },
  { type: 'renew', ...TX },
  { type: 'halt', ...TX, drain: true },
  { type: 'cat', nonce: 1, session: 2, text: 'f\n' },
  { type: 'takeOver', nonce: 1, session: 2 },
  { type: 'release', nonce: 1, session: 2 },
];
const ALL = [...FROM_STATION, ...FROM_LISTENER, ...CONTROL];

test('reads Decolink’s receive audio and CAT reply', () => {
  const audio = hex('48 46 47 57 02 00 00 00 03 E8 00 00 01 90 00 C7 9C 00 00 00 BB 80 00 00 3E 06 3F 0C C7 11');
  const { data, ...header } = decodePacket(audio);
  assert.deepEqual(header, { type: 'decolinkAudio', ...HEADER, sequence: 1000 });
  assert.deepEqual([...bytesToPcm(data)], [0, 1598, 3135, 4551]);
  const reply = hex('48 46 47 57 01 06 00 00 00 07 00 00 01 90 00 C7 9C 14 00 00 BB 80 31 34 30 37 34 30 30 30 0A');
  assert.equal(decodePacket(reply).text, '14074000\n');
});

test('writes transmit audio and CAT as Decolink expects them', () => {
  const data = pcmToBytes(Int16Array.of(0, 11585, 16384, 11585));
  assert.deepEqual(
    encodePacket({ type: 'decolinkTxAudio', timeMs: 1718000000500, rateHz: 12000, data }),
    hex('48 46 47 57 02 07 00 00 00 00 00 00 01 90 00 C7 9D F4 00 00 2E E0 00 00 41 2D 00 40 41 2D'),
  );
  assert.deepEqual(
    encodePacket({ type: 'decolinkCat', ...HEADER, text: 'f\n' }),
    hex('48 46 47 57 02 05 00 00 00 07 00 00 01 90 00 C7 9C 00 00 00 BB 80 66 0A'),
  );
});

test('a digital transmission has the documented bytes', () => {
  assert.deepEqual(
    encodePacket({ ...CONTROL[0], ...HEADER }),
    hex(
      '48 46 47 57 03 30 00 00 00 07 00 00 01 90 00 C7 9C 00 00 00 BB 80 ' +
        'FF FF FF FE 00 00 00 02 00 00 00 03 FF FF 05 DC 00 00 01 90 00 C7 9D F4 00 03 01 04',
    ),
  );
});

test('every packet survives encoding', () => {
  for (const body of ALL) assert.deepEqual(decodePacket(encodePacket({ ...body, ...HEADER })), { ...body, ...HEADER });
});

test('text cannot carry control characters to a terminal', () => {
  assert.equal(decodePacket(encodePacket({ ...STATUS, call: 'A\x1b[2JÖ' })).call, 'A?[2J?');
});

test('the relay can tell who may send what, and who is on the air', () => {
  const classify = body => classifyPacket(encodePacket(body));
  for (const body of CONTROL) assert.deepEqual(classify(body), { sender: 'app', needsControl: true });
  for (const body of FROM_LISTENER) assert.deepEqual(classify(body), { sender: 'app', needsControl: false });
  for (const body of FROM_STATION) assert.equal(classify(body).sender, 'station');
  assert.equal(classify(STATUS).transmitting, 'tune');
  assert.equal(classify({ ...STATUS, holder: 'other' }).transmitting, null);
  assert.equal(classify({ type: 'decolinkCat', text: 'T 1\n' }), null);
});

test('cut, damaged and random packets are refused or read, and never throw', () => {
  const damaged = fc
    .tuple(fc.constantFrom(...ALL), fc.nat(80), fc.array(fc.tuple(fc.nat(80), fc.nat(255)), { maxLength: 3 }))
    .map(([body, length, changes]) => {
      const bytes = encodePacket(body).slice(0, length + 10);
      for (const [at, value] of changes) bytes[at % bytes.length] = value;
      return bytes;
    });
  fc.assert(
    fc.property(fc.oneof(damaged, fc.uint8Array({ maxLength: 60 })), bytes => {
      const packet = decodePacket(bytes);
      assert.ok(packet === null || Object.values(packet).every(value => value !== undefined && !Number.isNaN(value)));
      classifyPacket(bytes);
    }),
    SEEDED,
  );
  assert.equal(decodePacket(encodePacket(CONTROL[4]).subarray(0, -1)), null);
});

test('reconnecting waits 1, 2, 4 and up to 30 s', () => {
  assert.deepEqual([0, 1, 2, 3, 4, 5, 5000].map(backoffMs), [1000, 2000, 4000, 8000, 16000, 30000, 30000]);
});
