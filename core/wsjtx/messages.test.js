import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { contact } from '../log/fixtures/contacts.js';
import { STATUS } from './fixtures/status.js';
import { readMessage } from './fixtures/read.js';
import { closeMessage, decodeMessage, heartbeatMessage, loggedMessages, statusMessage } from './messages.js';

test('every message opens with the magic number, schema 2, its type and our name', () => {
  assert.equal(
    Buffer.from(closeMessage()).toString('hex'),
    `adbccbda000000020000000600000007${Buffer.from('Hamdigi').toString('hex')}`,
  );
  assert.deepEqual(readMessage(heartbeatMessage()), {
    type: 'heartbeat',
    highestSchema: 3,
    version: '0.1.0',
    revision: '',
  });
});

test('a status carries each of its fields', () => {
  const { hound: _hound, ...fields } = STATUS;
  const read = readMessage(statusMessage({ ...STATUS, hound: true }));
  assert.deepEqual(read, { ...read, ...fields, specialMode: 7, txMode: 'FT4', period: 0xffffffff });
});

test('any decode is read back as it was', () => {
  const decode = fc.record({
    slotStartMs: fc.integer({ min: 0, max: 5e8 }).map(slot => 3750 * slot),
    snrDb: fc.integer({ min: -50, max: 50 }),
    dtSec: fc.double({ min: -3, max: 3, noNaN: true }),
    offsetHz: fc.nat(5000),
    text: fc.string({ unit: 'grapheme' }),
  });
  fc.assert(
    fc.property(decode, ({ slotStartMs, ...fields }) => {
      const read = readMessage(decodeMessage({ ...fields, slotStartMs, mode: 'FT8' }));
      assert.deepEqual(read, { ...read, ...fields, timeMs: slotStartMs % 86400000, mark: '~', isNew: true });
    }),
    { seed: 73 },
  );
});

test('a contact goes as fields and as ADIF, on a frequency beyond 32 bits too', () => {
  const qso = contact({ band: '3cm', freqHz: 10368100000, notes: 'Grüße' });
  const [fields, { adif }] = loggedMessages(qso, 0).map(readMessage);
  const { call, grid, freqHz, startMs, endMs, notes, myGrid } = qso;
  assert.deepEqual(fields, { ...fields, call, grid, freqHz, startMs, endMs, notes, myGrid });
  assert.match(adif, /^Hamdigi .*<EOH>\s+<CALL:6>DL1ZZA .*<EOR>\s+$/s);
});
