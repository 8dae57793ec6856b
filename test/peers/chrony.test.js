import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askNtp, startChrony, startShiftedNtp } from '../support/ntp.js';

/** NTP's own bound, plus the rounding of our clock to whole milliseconds. */
function assertOffset({ offsetMs, delayMs }, expectedMs) {
  assert.ok(Math.abs(offsetMs - expectedMs) <= delayMs / 2 + 2, `${offsetMs} ms at a delay of ${delayMs} ms`);
}

test('chrony on this computer agrees with its clock', async t => {
  const chrony = await startChrony();
  t.after(chrony.close);
  assertOffset(await askNtp(chrony.port), 0);
});

test('a server that is ahead or behind gives that offset, with its sign', async t => {
  const server = await startShiftedNtp({ offsetMs: 3000 });
  t.after(server.close);
  assertOffset(await askNtp(server.port), 3000);
  server.offsetMs = -700;
  assertOffset(await askNtp(server.port), -700);
});

test('a chrony that has no source is not believed', async t => {
  const chrony = await startChrony({ synchronised: false });
  t.after(chrony.close);
  assert.deepEqual(await askNtp(chrony.port), { problem: 'unsynchronised' });
});
