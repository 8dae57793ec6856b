import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { encode } from 'cbor-x';
import fc from 'fast-check';
import { WebSocket } from 'ws';
import { UserError } from '../system/userError.js';
import { follow } from '../test/support/desktopHost.js';
import { ask, openTab } from './fixtures/tab.js';
import { startHost } from './host.js';

async function start(t) {
  const folder = await mkdtemp(join(tmpdir(), 'hamdigi-host-'));
  const options = { port: 0, dataDir: join(folder, 'data'), webDir: join(folder, 'web'), launch: {} };
  await mkdir(options.webDir);
  await writeFile(join(options.webDir, 'index.html'), 'the page');
  const nextUrls = [];
  const host = await startHost({ ...options, onNextUrl: url => nextUrls.push(url) });
  t.after(() => host.close().then(() => rm(folder, { recursive: true })));
  return { url: new URL(await follow(host.url)), launchUrl: new URL(host.url), nextUrls, options };
}

const statusOf = ({ hostname, port }, path, headers) =>
  new Promise(resolve => get({ hostname, port, path, headers }, response => resolve(response.resume().statusCode)));

describe('the desktop host', { concurrency: true }, () => {
  test('serves the page only with the token and under its own host name, and nothing beside the page', async t => {
    const { url } = await start(t);
    await ask(await openTab(url), 'storage', 'set', 'log', 'contacts');
    assert.equal(await statusOf(url, url.pathname), 200);
    assert.equal(await statusOf(url, '/'), 403);
    assert.equal(await statusOf(url, `/${'0'.repeat(32)}/`), 403);
    assert.equal(await statusOf(url, url.pathname, { host: `other.example:${url.port}` }), 403);
    assert.equal(await statusOf(url, `${url.pathname}../data/storage/log.txt`), 404);
  });

  test('the address that opens the browser works once, and another is offered', async t => {
    const { url, launchUrl, nextUrls } = await start(t);
    assert.equal(await statusOf(url, launchUrl.pathname), 403);
    await assert.rejects(openTab(launchUrl), /403/);
    const next = new URL(nextUrls[0]);
    await assert.rejects(openTab(next), /403/);
    assert.equal(await statusOf(url, next.pathname, { 'sec-purpose': 'prefetch;prerender' }), 403);
    assert.equal(await follow(next), url.href);
    assert.equal(await statusOf(url, next.pathname), 403);
  });

  test('gives its WebSocket only to its own page', async t => {
    const { url } = await start(t);
    await assert.rejects(openTab(url, 'http://other.example'), /403/);
    await assert.rejects(openTab(url, ''), /403/);
    await assert.rejects(openTab(new URL('/', url)), /403/);
    assert.deepEqual((await ask(await openTab(url), 'storage', 'keys')).result, []);
  });

  test('turns a second tab away, and unkeys the radio and closes the sockets of a tab that goes', async t => {
    const { url } = await start(t);
    const radio = createServer().listen(0, '127.0.0.1');
    t.after(() => radio.close());
    await once(radio, 'listening');
    const first = await openTab(url);
    first.send(
      encode({
        target: 1,
        open: 'tcp',
        options: { host: '127.0.0.1', port: radio.address().port, lastWords: 'T 0\n' },
      }),
    );
    const [connection] = await once(radio, 'connection');

    const [code] = await once(new WebSocket(`${url}bridge`, { origin: url.origin }), 'close');
    assert.equal(code, 4001);
    assert.equal(connection.readableEnded, false);
    first.terminate();
    assert.equal((await connection.toArray()).join(''), 'T 0\n');
    assert.deepEqual((await ask(await openTab(url), 'storage', 'keys')).result, []);
  });

  test('survives malformed requests', async t => {
    const { url } = await start(t);
    const request = fc.record(
      {
        target: fc.constantFrom(1, 'storage', 'constructor', null),
        open: fc.constantFrom('nothing', 'constructor', 'toString', 'tcp', 'webSocket'),
        options: fc.constantFrom(null, {}, { host: '127.0.0.1', port: -1, url: 'no address' }),
        method: fc.constantFrom('get', 'nothing', 'close'),
        args: fc.constantFrom(null, [], [{}]),
        close: fc.boolean(),
        reply: fc.constant(2),
      },
      { requiredKeys: [] },
    );
    for (const bytes of fc.sample(fc.oneof(fc.uint8Array(), request.map(encode)), { seed: 73, numRuns: 80 })) {
      const socket = await openTab(url);
      socket.send(bytes);
      socket.close();
      await once(socket, 'close');
    }
    assert.deepEqual((await ask(await openTab(url), 'storage', 'keys')).result, []);
  });

  test('says why it cannot start', async t => {
    const { url, options } = await start(t);
    const refusal = (change, pattern) =>
      assert.rejects(
        startHost({ ...options, ...change }),
        error => error instanceof UserError && pattern.test(error.message),
      );
    await refusal({ webDir: options.dataDir }, /build:web/);
    await refusal({ dataDir: join(options.webDir, 'index.html') }, /cannot use the data folder/);
    await refusal({ dataDir: `${options.dataDir}2`, port: Number(url.port) }, /port \d+ is in use/);
    await refusal({}, /already running/);
  });
});
