import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { spreadBackoffMs } from '../link/backoff.js';
import { relayOrigin } from './address.js';
import { createRelayApi } from './api.js';
import { openEnvelope, sealEnvelope } from './envelope.js';
import { RelayError } from './protocol.js';

const SEEDED = { seed: 4, numRuns: 500 };
const PENDING = { stations: [], isPending: true };

function outcomeOf(text) {
  try {
    return relayOrigin(text);
  } catch (error) {
    assert.ok(error instanceof RelayError);
    return error.code;
  }
}

test('an address is https unless it is this machine', () => {
  const cases = {
    ' Relay.Example.org/ ': 'https://relay.example.org',
    'relay.example.org:8073': 'https://relay.example.org:8073',
    'https://[2001:db8::1]': 'https://[2001:db8::1]',
    'http://localhost:8073': 'http://localhost:8073',
    'http://127.0.0.1:8073': 'http://127.0.0.1:8073',
    'http://[::1]:8073': 'http://[::1]:8073',
    'http://192.0.2.1': 'insecureAddress',
    'http://127.0.0.1.example.org': 'insecureAddress',
    'http://localhost.example.org': 'insecureAddress',
    'http://localhost@example.org': 'badAddress',
    'ftp://example.org': 'badAddress',
    'example.org:70000': 'badAddress',
    'https://relay.example.org/register?station=0123456789abcdef\n': 'https://relay.example.org',
    'http://127.0.0.1:8073/stations/0123456789abcdef?done=roleSet#transmissions': 'http://127.0.0.1:8073',
    'relay.example.org/?done=asked': 'https://relay.example.org',
    'http://192.0.2.1/register?station=1': 'insecureAddress',
    'example.org/path': 'badAddress',
    '': 'badAddress',
  };
  for (const [text, expected] of Object.entries(cases)) assert.equal(outcomeOf(text), expected, text);
});

test('no text yields plain http to another machine', () => {
  const piece = fc.constantFrom('localhost', '127.0.0.1', '127', '[::1]', 'example.org', ...'.:@/\\#?0 ');
  const typed = fc.array(piece, { maxLength: 5 }).map(pieces => `http://${pieces.join('')}`);
  const property = fc.property(fc.oneof(typed, fc.string()), text => {
    const origin = outcomeOf(text);
    if (origin.startsWith('http:')) assert.match(new URL(origin).hostname, /^(localhost|127\.[\d.]+|\[::1\])$/);
  });
  fc.assert(property, SEEDED);
});

test('envelopes survive the trip, and any other bytes are refused', () => {
  const peerId = fc.integer({ min: 0, max: 2 ** 32 - 1 });
  const role = fc.constantFrom('listen', 'full', 'owner');
  const envelope = fc.oneof(
    fc.record({ kind: fc.constant('packet'), peerId, packet: fc.uint8Array() }),
    fc.record({ kind: fc.constant('joined'), peerId, role, call: fc.stringMatching(/^[A-Z0-9/]{3,13}$/) }),
    fc.record({ kind: fc.constant('left'), peerId }),
  );
  fc.assert(
    fc.property(envelope, one => assert.deepEqual(openEnvelope(sealEnvelope(one)), { ...one })),
    SEEDED,
  );
  const property = fc.property(fc.uint8Array({ max: 4, maxLength: 24, size: 'max' }), bytes => {
    const opened = openEnvelope(bytes);
    if (opened) assert.deepEqual(sealEnvelope(opened), bytes);
  });
  fc.assert(property, SEEDED);
});

test('each answer to a sign-in has its own code', async () => {
  const codeOf = send =>
    createRelayApi('https://example.org', send)
      .signIn('K1ABC', 'x')
      .catch(error => error.code);
  const answered = (status, text) => codeOf(async () => ({ status, text }));
  assert.equal(await answered(401, ''), 'refused');
  assert.deepEqual(await answered(403, '{"status":"pending","token":"t"}'), { ...PENDING, token: 't' });
  assert.deepEqual(await answered(403, '{"status":"pending"}'), { ...PENDING, token: null });
  assert.equal(await answered(403, 'Forbidden'), 'notARelay');
  assert.equal(await answered(503, '{"status":"busy"}'), 'busy');
  assert.equal(await answered(503, '{"status":"cannotSave"}'), 'cannotSave');
  assert.equal(await answered(503, 'Service Unavailable'), 'unreachable');
  assert.equal(await answered(429, ''), 'tooManyAttempts');
  assert.equal(await answered(502, 'Bad Gateway'), 'unreachable');
  assert.equal(await answered(200, '<html>'), 'notARelay');
  assert.equal(await answered(200, '{"token":"t","stations":[{"id":"a","name":"A","role":"boss"}]}'), 'notARelay');
  assert.equal(await codeOf(() => Promise.reject({ code: 'certificate' })), 'certificate');
  assert.equal(await codeOf(() => Promise.reject({ code: 'refused' })), 'unreachable');
  const anyReply = fc.asyncProperty(fc.json(), async text => assert.equal(await answered(200, text), 'notARelay'));
  await fc.assert(anyReply, SEEDED);
});

test('retries are spread: never later than the plain backoff, never sooner than a relay asked', () => {
  const range = (attempt, askedMs) => [0, 1].map(chance => spreadBackoffMs(attempt, askedMs, chance));
  assert.deepEqual(
    [range(0), range(9), range(9, 2000)],
    [
      [1000, 750],
      [30_000, 22_500],
      [2000, 3000],
    ],
  );
  assert.ok(new Set(Array.from({ length: 50 }, () => spreadBackoffMs(0))).size > 20);
});
