import assert from 'node:assert/strict';
import { copyFileSync, existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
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

test('an emptied database is refused and left alone, with its journal', async t => {
  const file = scratchFile(t);
  writeFileSync(`${file}-wal`, 'the latest changes');
  writeFileSync(file, '');
  await assert.rejects(openStore(file), /holds no relay's data. Restore it from a backup/);
  assert.deepEqual([statSync(file).size, readFileSync(`${file}-wal`, 'utf8')], [0, 'the latest changes']);
  // SQLite reads a single byte as an empty database too.
  writeFileSync(file, 'S');
  await assert.rejects(openStore(file), /holds no relay's data/);
});

test('a first start that fails leaves no empty file in the way of the next', async t => {
  const file = scratchFile(t);
  await assert.rejects(openDatabase(file, ['nonsense']), /syntax error/);
  assert.equal(existsSync(file), false);
});

test('a database of version 1 opens with every account, role, token and transmission', async t => {
  const file = scratchFile(t);
  copyFileSync(new URL('../fixtures/version1.sqlite', import.meta.url), file);
  const kept = JSON.parse(readFileSync(new URL('../fixtures/version1.json', import.meta.url)));
  const store = await openStore(file, () => kept.writtenMs);
  t.after(store.close);
  const roles = {
    K1OWN: ['Hilltop owner'],
    K2FUL: ['Höhe 2 owner', 'Hilltop full'],
    K3LSN: ['Hilltop listen'],
    K4NEW: ['Hilltop pending'],
    K5NON: [],
  };
  for (const [call, expected] of Object.entries(roles)) {
    const { id } = await store.accounts.authenticate(call, PASSWORD);
    assert.deepEqual(
      store.stations.of(id).map(({ name, role }) => `${name} ${role}`),
      expected,
    );
  }
  const stationsOfTokens = Object.values(kept.companionTokens).map(
    token => store.tokens.find('companion', token).stationId,
  );
  assert.deepEqual(
    stationsOfTokens,
    store.stations.all().map(({ id }) => id),
  );
  for (const [call, token] of Object.entries(kept.appTokens))
    assert.equal(store.tokens.find('app', token).account.call, call);
  assert.equal(store.tokens.find('browser', kept.session).account.call, 'K1OWN');
  assert.equal(store.transmissions.list(kept.hilltopId, { count: 9 })[0].call, 'K2FUL');
  store.proveWritable();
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
