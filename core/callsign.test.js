import assert from 'node:assert/strict';
import { test } from 'node:test';
import { baseCall, isCallsign, isSameStation, isSendableCallsign, normalizeCallsign } from './callsign.js';

test('a call typed on a Turkish keyboard becomes plain ASCII', () => {
  for (const typed of [' ik0zzi ', 'ık0zzı', 'İK0ZZİ', '<IK0ZZI>']) assert.equal(normalizeCallsign(typed), 'IK0ZZI');
});

test('a callsign has 3 to 13 characters and a digit, and at most 11 can be sent', () => {
  assert.deepEqual(['K1A', 'VP2E/KA1ABC/P', 'K1', 'RAEM', 'G9 ZZA', 'VP2E/KA1ABC/MM'].filter(isCallsign), [
    'K1A',
    'VP2E/KA1ABC/P',
  ]);
  assert.deepEqual(['VP2E/KA1ABC', 'VP2E/KA1ABC/P'].filter(isSendableCallsign), ['VP2E/KA1ABC']);
});

test('stations are told apart by their base call', () => {
  assert.deepEqual(['EA8/G9ZZA/P', 'K1A/KH6', 'K1A/QRP', 'VP2E/KA1ABC'].map(baseCall), [
    'G9ZZA',
    'K1A',
    'K1A',
    'KA1ABC',
  ]);
  assert.ok(isSameStation('G9ZZA/P', 'G9ZZA'));
  assert.ok(!isSameStation('G9ZZA/P', 'G9ZZAB'));
  assert.ok(!isSameStation(null, null));
});
