import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playNight } from './night.js';

test('through twenty minutes of trouble no contact is lost or doubled, and PTT never sticks', async () => {
  const night = await playNight({ seed: 1, watches: 6, watchMs: 200_000, troubleEveryMs: 55_000 });
  assert.deepEqual(night.faults, []);
  assert.ok(night.contacts.logged >= 3, `Only ${night.contacts.logged} contacts were made`);
  assert.ok(!Object.values(night.troubles).includes(0), 'Some trouble never came');
});
