import { createFakeServices } from '../../../test/fakeServices';
import { pass, startApp } from '../../../test/startApp';
import { demoPressed, receivePressed, stopPressed } from '../connection/slice';
import { settingsChanged } from '../settings/slice';
import { selectClockBadge, selectClockProblem } from './selectors';

const MINUTE_MS = 60_000;
const DEFAULT_SERVER = { host: 'time.cloudflare.com', port: 123 };

/** A server inside the fake network. `aheadMs` is how far it is ahead of the fake clock. */
function serveTime({ udp }, address, aheadMs) {
  const server = { aheadMs, silent: false, kiss: null, lateMs: 0, askedAtMs: [] };
  udp.listen(address, (request, _, reply) => {
    server.askedAtMs.push(Date.now());
    const packet = Buffer.alloc(48);
    packet.set([0x24, server.kiss ? 0 : 2]);
    packet.write(server.kiss ?? '', 12);
    packet.set(request.subarray(40), 24);
    const stamp = (BigInt(Date.now() + server.aheadMs + 2208988800000) << 32n) / 1000n;
    for (const at of [32, 40]) packet.writeBigUInt64BE(stamp, at);
    if (server.lateMs) setTimeout(reply, server.lateMs, packet);
    else if (!server.silent) reply(packet);
  });
  return server;
}

async function startWithServer(aheadMs, services = createFakeServices()) {
  const server = serveTime(services, DEFAULT_SERVER, aheadMs);
  return { app: await startApp({ services }), server };
}

const gapsOf = ({ askedAtMs }) => askedAtMs.slice(1).map((atMs, index) => atMs - askedAtMs[index]);

test('nothing is sent before Receive, in the demo, or after Stop', async () => {
  const { app, server } = await startWithServer(0);
  await pass(MINUTE_MS);
  await app.dispatch(demoPressed());
  await pass(2000);
  await app.dispatch(stopPressed());
  expect(app.services.udp.sent).toEqual([]);
  await app.dispatch(receivePressed());
  await app.dispatch(stopPressed());
  await pass(60 * MINUTE_MS);
  expect(server.askedAtMs).toHaveLength(1);
});

test('the offset moves UTC and colours the badge', async () => {
  const { app } = await startWithServer(-700);
  await app.dispatch(receivePressed());
  expect(app.select(selectClockBadge)).toEqual({ grade: 'warn', offsetMs: -700, source: 'server' });
  expect(app.live.utcNow()).toBe(Date.now() - 700);
});

test('a failed sync keeps the offset and marks it stale, until the server is back', async () => {
  const { app, server } = await startWithServer(120);
  await app.dispatch(receivePressed());
  server.silent = true;
  await pass(19 * MINUTE_MS);
  expect(app.select(selectClockBadge)).toEqual({ grade: 'warn', offsetMs: 120, source: 'stale' });
  server.silent = false;
  await pass(5 * MINUTE_MS);
  expect(app.select(selectClockBadge)).toEqual({ grade: 'good', offsetMs: 120, source: 'server' });
});

test('an answer that was held up is checked soon, and does not displace a good offset', async () => {
  const { app, server } = await startWithServer(1000);
  const offsetMs = () => app.select(selectClockBadge).offsetMs;
  server.lateMs = 600;
  await app.dispatch(receivePressed());
  await pass(1000);
  expect(offsetMs()).toBe(700);
  server.lateMs = 0;
  await pass(17_000);
  expect(offsetMs()).toBe(1000);

  server.lateMs = 600;
  while (server.askedAtMs.length < 3) await pass(5000);
  await pass(1000);
  expect(offsetMs()).toBe(1000);
});

test('a silent server is asked less and less often, however often Receive is pressed', async () => {
  const { app, server } = await startWithServer(0);
  server.silent = true;
  for (let round = 0; round < 60; round++) {
    await app.dispatch(receivePressed());
    await pass(2000);
    await app.dispatch(stopPressed());
  }
  expect(gapsOf(server)).toEqual([16_000, 32_000, 64_000]);
});

test('a server that denies us is not asked again, and another can be chosen', async () => {
  const { app, server } = await startWithServer(0);
  server.kiss = 'DENY';
  await app.dispatch(receivePressed());
  await pass(2 * MINUTE_MS);
  expect([server.askedAtMs.length, app.select(selectClockProblem)]).toEqual([1, 'denied']);
  serveTime(app.services, { host: '192.0.2.7', port: 1230 }, 40);
  await app.dispatch(settingsChanged({ ntpServer: '192.0.2.7:1230' }));
  await pass(1000);
  expect(app.select(selectClockBadge).offsetMs).toBe(40);
});

test('when the phone steps its own clock, the badge goes stale and the server is asked again', async () => {
  const services = createFakeServices();
  let stepMs = 0;
  services.time = { ...services.time, now: () => Date.now() + stepMs };
  const { app, server } = await startWithServer(1500, services);
  await app.dispatch(receivePressed());
  stepMs = 1500;
  await pass(1000);
  expect(app.select(selectClockBadge).source).toBe('stale');
  await pass(16_000);
  expect([app.select(selectClockBadge), gapsOf(server)]).toEqual([
    { grade: 'good', offsetMs: 0, source: 'server' },
    [16_000],
  ]);
});
