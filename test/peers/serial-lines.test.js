import assert from 'node:assert/strict';
import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { TONE } from '../../core/link/fixtures/world.js';
import { scratchFolder } from '../support/cli.js';
import { startCompanion } from '../support/companion.js';
import { startLinkApp } from '../support/linkApp.js';
import { freeTcpPort, startDummyRig } from '../support/rigctld.js';
import { watchSerialLines } from '../support/serialLines.js';
import { plugInRadio } from '../support/serialRadio.js';
import { waitFor } from '../support/waitFor.js';

const [OPENED, LOW, RTS] = ['open rts=1 dtr=1', 'set rts=0 dtr=0', 'set rts=1 dtr=0'];
const IC7300 = { family: 'civ', baud: 19200, civAddress: 0x94 };
/** Two more attempts to connect. */
const RETRIES_MS = 2300;

async function startStation(t, flagsFor, env) {
  const path = join(scratchFolder(t), 'radio');
  const lines = watchSerialLines(t);
  await plugInRadio(t, path, IC7300);
  const app = await startLinkApp(t);
  const args = ['--phone', app.address, '--simulate', ...flagsFor(path)];
  const companion = await startCompanion(t, args, { env: { ...lines.env, ...env } });
  await app.ready();
  return { app, companion, history: lines.history };
}

async function keyAndUnkey(app) {
  app.client.tune(TONE);
  await app.next('ptt', event => event.on);
  app.client.halt();
  await app.next('ptt', event => !event.on);
}

test('on a port that knows no break, RTS and DTR are lowered after opening', async t => {
  const { history } = await startStation(t, path => ['--radio', 'ic7300', '--serial', path]);
  assert.deepEqual(history(), [OPENED, LOW]);
});

test('on such a port RTS keys only when asked, also if the PTT port is the CAT port by another name', async t => {
  const { app, history } = await startStation(t, path => {
    symlinkSync(path, `${path}-by-id`);
    return ['--radio', 'ic7300', '--serial', path, '--ptt', 'rts', '--ptt-serial', `${path}-by-id`];
  });
  await keyAndUnkey(app);
  assert.deepEqual(history(), [OPENED, LOW, RTS, LOW]);
});

test('a port whose lines cannot be lowered is closed, reported and not opened again', async t => {
  const flagsFor = path => ['--radio', 'ic7300', '--serial', path];
  const { companion, history } = await startStation(t, flagsFor, { LINES_ARE_STUCK: '1' });
  await sleep(RETRIES_MS);
  assert.deepEqual(history(), [OPENED]);
  assert.match(companion.output(), /RTS and DTR of .* cannot be lowered \(EPIPE\)/);
});

test('while rigctld is missing the PTT port stays open and low, and keys once rigctld is there', async t => {
  const port = await freeTcpPort();
  const flagsFor = path => ['--rigctld', `127.0.0.1:${port}`, '--ptt', 'rts', '--ptt-serial', path];
  const { app, companion, history } = await startStation(t, flagsFor);
  await sleep(RETRIES_MS);
  t.after((await startDummyRig({ port })).close);
  await waitFor(() => companion.output().includes('Radio: working again'));
  await waitFor(() => app.events.findLast(event => event.type === 'rig')?.rig.online);
  await keyAndUnkey(app);
  assert.deepEqual(history(), [OPENED, LOW, RTS, LOW]);
});
