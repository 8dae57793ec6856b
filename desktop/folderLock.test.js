import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { decode, encode } from 'cbor-x';
import { waitFor } from '../test/support/waitFor.js';
import { prepareHosts } from './fixtures/tab.js';

describe('two hosts on one folder', { concurrency: true }, () => {
  for (const secondStays of [true, false]) {
    test(`a suspended host changes nothing on waking, when the other has ${secondStays ? 'stayed' : 'gone'}`, async t => {
      const { dataDir, start } = prepareHosts(t);
      const first = await start();
      const heard = [];
      first.tab.on('message', bytes => heard.push(decode(bytes)));
      const send = request => first.tab.send(encode(request));
      const write = (reply, method, ...args) => send({ target: 'storage', method, args, reply });
      send({ target: 1, open: 'folderLoss' });

      // It is stopped in the middle of writing.
      const queued = 100;
      for (let reply = 1; reply <= queued; reply++) write(reply, 'set', 'log.a', 'first'.padEnd(200_000));
      await waitFor(() => heard.length > 0);
      process.kill(first.pid, 'SIGSTOP');

      const second = await start();
      await second.ask('storage', 'set', 'log.a', 'second');
      if (!secondStays) await second.stop();
      write(queued + 1, 'set', 'log.a', 'a new contact');
      write(queued + 2, 'remove', 'log.a');
      write(queued + 3, 'clear');
      send({ target: 'secrets', method: 'set', args: ['relayToken', 't'], reply: queued + 4 });
      process.kill(first.pid, 'SIGCONT');

      await waitFor(() => heard.length === queued + 5);
      assert.equal(heard.filter(({ reply, error }) => reply > queued && error).length, 4);
      assert.ok(heard.some(({ event }) => event === 'onAlarm'));
      await waitFor(() => /taken over .* export its log/.test(first.output()));
      await first.stop();
      assert.equal(readFileSync(join(dataDir, 'storage/log%2Ea.txt'), 'utf8'), 'second');
      if (secondStays) assert.equal((await second.ask('storage', 'set', 'log.b', 'more')).error, undefined);
    });
  }

  test('a host whose lock is only removed takes it again, and goes on saving', async t => {
    const { dataDir, start } = prepareHosts(t);
    const host = await start();
    rmdirSync(join(dataDir, 'lock'));
    await waitFor(() => existsSync(join(dataDir, 'lock')));
    assert.equal((await host.ask('storage', 'set', 'log.a', 'a contact')).error, undefined);
    assert.doesNotMatch(host.output(), /taken over/);
  });
});
