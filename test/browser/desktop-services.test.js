// The services that need a real browser. Sockets and stores are in app/test/services/contract.test.js.
/* global services, heard */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { WebSocketServer } from 'ws';
import { openApp } from '../support/browser.js';
import { createAuthority } from '../support/relay.js';
import { press } from '../support/station.js';
import { waitFor } from '../support/waitFor.js';

const folder = mkdtempSync(join(tmpdir(), 'hamdigi-probe-'));
const env = { HAMDIGI_WEB_DIR: join(folder, 'web') };
after(() => rmSync(folder, { recursive: true }));
before(() =>
  execFileSync('npx', ['vite', 'build', 'test/probe', '--config', 'vite.config.mjs'], {
    cwd: join(import.meta.dirname, '../../app'),
    env: { ...process.env, ...env },
  }),
);

test('a hosted page trades messages with the app, and can reach neither the app nor the network', async t => {
  const app = await openApp(t, { env });
  const { page } = app;
  await page.waitForFunction(() => heard.includes('ready'));
  await page.evaluate(() => window.page.post({ text: '</script>ü' }));
  await page.waitForFunction(() => heard.length === 2);
  assert.deepEqual(await page.evaluate(() => heard[1]), { echo: { text: '</script>ü' } });

  const [frame] = page.mainFrame().childFrames();
  await assert.rejects(
    frame.evaluate(() => parent.services),
    /SecurityError|cross-origin/,
  );
  const refusal = page.waitForEvent('console', message => /Content Security Policy/.test(message.text()));
  await assert.rejects(frame.evaluate(url => fetch(url), page.url()));
  await refusal;
  await page.close();
  app.errors.length = 0;
});

test('timers keep their pace in a hidden tab whose own timers have stopped', async t => {
  const app = await openApp(t, { env });
  await app.setHidden(true);
  const result = await app.page.evaluate(async () => {
    window.setTimeout = () => 0;
    const fired = [];
    services.time.after(10, () => fired.push('cancelled'))();
    services.time.after(60, () => fired.push('second'));
    services.time.after(30, () => fired.push('first'));
    await services.time.sleep(100);
    return [services.appState.current(), ...fired];
  });
  assert.deepEqual(result, ['background', 'first', 'second']);
});

test('the microphone gives sound at the rate asked for, and is released on closing', async t => {
  const { page } = await openApp(t, { env });
  await press(page, 'Press');
  const result = await page.evaluate(async () => {
    const answer = await services.microphone.requestPermission();
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async options => (window.stream = await getUserMedia(options));
    const chunk = await new Promise((resolve, onClose) => {
      const onSamples = samples => samples.some(sample => Math.abs(sample) > 1000) && (input.close(), resolve(samples));
      const input = services.microphone.open({ rateHz: 12000, onSamples, onClose });
    });
    return [answer, chunk.constructor.name, chunk.length];
  });
  assert.deepEqual(result, ['granted', 'Int16Array', 480]);
  await page.waitForFunction(() => window.stream.getTracks()[0].readyState === 'ended');
});

test('a refused microphone stays refused', async t => {
  const { page } = await openApp(t, { env, microphone: 'denied' });
  const answers = await page.evaluate(async ({ microphone } = services) => [
    await microphone.requestPermission(),
    await microphone.permission(),
    (await new Promise(onClose => microphone.open({ rateHz: 12000, onSamples() {}, onClose }))).code,
  ]);
  assert.deepEqual(answers, ['denied', 'denied', 'permissionDenied']);
});

test('the speaker joins chunks end to end, drops a backlog, and goes when closed', async t => {
  const { page } = await openApp(t, { env });
  await press(page, 'Press');
  await page.evaluate(() => void (window.output = services.speaker.open()));
  const element = await page.waitForSelector('[aria-hidden] iframe', { state: 'attached' });
  const frame = await element.contentFrame();
  await frame.waitForFunction(() => window.host, null, { polling: 50 });
  await frame.evaluate(() => {
    window.started = [];
    AudioBufferSourceNode.prototype.start = function (whenS) {
      window.started.push({ atSample: Math.round(whenS * 12000), first: this.buffer.getChannelData(0)[0] });
    };
  });
  const burst = () => {
    for (let count = 0; count < 50; count++)
      window.output.play({ samples: new Int16Array(1200).fill(-16384), rateHz: 12000 });
  };
  // The first chunks may only wake the audio context.
  const started = await waitFor(async () => {
    await page.evaluate(burst);
    return frame.evaluate(() => window.started.length >= 2 && window.started);
  });
  assert.equal(started[0].first, -0.5);
  assert.ok(started.some(({ atSample }, index) => atSample - started[index - 1]?.atSample === 1200));
  assert.ok(started.length < 50);
  await page.evaluate(() => window.output.close());
  await page.waitForSelector('[aria-hidden] iframe', { state: 'detached' });
});

test('a shared file is downloaded, and a picked one is read in pieces', async t => {
  const { page } = await openApp(t, { env });
  const downloading = page.waitForEvent('download');
  await page.evaluate(() =>
    services.files.share({ name: 'log.adi', mimeType: 'text/plain', parts: ['Jürgen ', '東京'] }),
  );
  const download = await downloading;
  assert.deepEqual(
    [download.suggestedFilename(), readFileSync(await download.path(), 'utf8')],
    ['log.adi', 'Jürgen 東京'],
  );

  await page.evaluate(() => void (window.onPress = () => (window.picking = services.files.pick())));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Press')]);
  await chooser.setFiles({ name: 'wsjtx.adi', mimeType: 'text/plain', buffer: Buffer.of(0, 200, 255, 3, 4) });
  const picked = await page.evaluate(async () => {
    const { name, sizeBytes, read } = await window.picking;
    return [name, sizeBytes, ...(await Promise.all([0, 3, 5].map(async offset => [...(await read(offset, 3))])))];
  });
  assert.deepEqual(picked, ['wsjtx.adi', 5, [0, 200, 255], [3, 4], []]);
});

test('the relay is reached only with a trusted certificate for its name, and a redirect is not followed', async t => {
  const authority = createAuthority(t);
  authority.issue('IP:127.0.0.1');
  const server = createServer(authority.read(), (_request, response) =>
    response.writeHead(307, { location: '/elsewhere' }).end(),
  );
  new WebSocketServer({ server }).on('connection', socket => socket.close(4000));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());

  const reach = ({ page }, host) =>
    page.evaluate(async address => {
      const http = await services.relay.request({ url: `https://${address}/` }).then(
        ({ status }) => status,
        ({ code }) => code,
      );
      const end = await new Promise(onClose => services.relay.openSocket({ url: `wss://${address}/`, onClose }));
      return [http, end.error?.code ?? end.code];
    }, `${host}:${server.address().port}`);
  assert.deepEqual(await reach(await openApp(t, { env }), '127.0.0.1'), ['certificate', 'certificate']);
  const trusting = await openApp(t, { env: { ...env, ...authority.env } });
  assert.deepEqual(await reach(trusting, '127.0.0.1'), [307, 4000]);
  assert.deepEqual(await reach(trusting, 'localhost'), ['certificate', 'certificate']);
});
