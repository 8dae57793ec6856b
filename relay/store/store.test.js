import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../../test/support/cli.js';
import { addStation, PASSWORD } from '../fixtures/relay.js';
import { IN_MEMORY, openDatabase } from './database.js';
import { openStore } from './index.js';
import { hashPassword, verifyPassword } from './passwords.js';

const scratchFile = t => join(scratchFolder(t), 'relay.sqlite');

test('migrations run once each and keep the data; a failed one changes nothing; a newer file is refused', async t => {
  const file = scratchFile(t);
  const steps = ['CREATE TABLE a (x); INSERT INTO a VALUES (1)', 'ALTER TABLE a ADD y DEFAULT 2'];
  (await openDatabase(file, steps.slice(0, 1))).close();
  await assert.rejects(openDatabase(file, [...steps, 'nonsense']), /syntax error/);
  const db = await openDatabase(file, steps);
  assert.deepEqual(db.prepare('SELECT * FROM a').all(), [{ x: 1, y: 2 }]);
  db.close();
  await assert.rejects(openDatabase(file, steps.slice(0, 1)), /a newer Hamdigi wrote it/);
});

test('a file that is no database is reported and left alone', async t => {
  const file = scratchFile(t);
  const content = 'not a database '.repeat(100);
  writeFileSync(file, content);
  await assert.rejects(openStore(file), /cannot open .*not a database/);
  assert.equal(readFileSync(file, 'utf8'), content);
});

test('the file is private, and holds neither passwords nor tokens', async t => {
  const file = scratchFile(t);
  const store = await openStore(file);
  const { token, tokens } = addStation(store, 'Hilltop', 'K1OWN');
  store.close();
  const content = readFileSync(file, 'latin1');
  assert.ok(content.includes('scrypt$32768$8$3$'));
  for (const secret of [PASSWORD, token, tokens.K1OWN]) assert.ok(!content.includes(secret));
  assert.equal(statSync(file).mode & 0o077, 0);
});

test('a password matches however the keyboard composes its accents', async () => {
  const hash = await hashPassword('caf\u00e9 au lait');
  assert.equal(await verifyPassword('cafe\u0301 au lait', hash), true);
  assert.equal(await verifyPassword('cafe au lait', hash), false);
});

test('a password that is changed while it is being checked signs nobody in', async () => {
  const store = await openStore(IN_MEMORY);
  const { ids } = addStation(store, 'Hilltop', 'K1OWN');
  const newHash = await hashPassword('another password');
  const attempt = store.accounts.authenticate('K1OWN', PASSWORD);
  store.accounts.setPassword(ids.K1OWN, newHash);
  assert.equal(await attempt, null);
});

test('an account keeps only its latest tokens of each kind, and loses none of another kind or station', async () => {
  let nowMs = 0;
  const store = await openStore(IN_MEMORY, () => nowMs++);
  const { stationId, token } = addStation(store, 'Hilltop', 'K1OWN', {});
  const accountId = store.accounts.find('K1OWN').id;
  const issue = grant => Array.from({ length: 100 }, () => store.tokens.issue({ accountId, ...grant }));
  const secrets = issue({ kind: 'app' });
  const otherId = store.stations.create('Valley', accountId);
  issue({ kind: 'companion', stationId: otherId });
  assert.deepEqual(
    secrets.filter(secret => store.tokens.find('app', secret)),
    secrets.slice(-50),
  );
  assert.deepEqual(
    [store.tokens.companionsOf(otherId).length, store.tokens.find('companion', token).stationId],
    [50, stationId],
  );
});

test('transmissions are paged newest first, and forgotten after a year', async () => {
  const day = 86_400_000;
  const store = await openStore(IN_MEMORY, () => 400 * day);
  const { stationId } = addStation(store, 'Hilltop', 'K1OWN');
  const save = startMs => store.transmissions.save({ stationId, call: 'K1OWN', startMs, endMs: startMs });
  const ids = [10, 100, 200].map(days => save(days * day));
  const listed = range => store.transmissions.list(stationId, range).map(({ id }) => id);
  assert.deepEqual(listed({ count: 2 }), [ids[2], ids[1]]);
  assert.deepEqual(listed({ count: 2, beforeId: ids[1] }), [ids[0]]);
  store.transmissions.forgetOld();
  assert.deepEqual(listed({ count: 9 }), [ids[2], ids[1]]);
  store.stations.remove(stationId);
  assert.equal(save(0), undefined);
});
