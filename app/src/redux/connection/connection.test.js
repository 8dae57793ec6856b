import { encodePacket } from 'hamdigi-core/link/packets.js';
import { pass, startApp } from '../../../test/startApp';
import { selectEmptyReason, selectSlots } from '../decodes/selectors';
import { decodesHeard } from '../decodes/slice';
import { createAudioJudge } from '../receiver/audioJudge';
import { selectConnection, selectConnectionStatus } from './selectors';
import { demoPressed, receivePressed, stopPressed } from './slice';

const PC = { host: '192.0.2.20', port: 40000 };

/** Sends 48 kHz audio as Decolink does, for the given time. */
function createSender(services) {
  const peer = services.udp.listen(PC, () => {});
  let sequence = 0;
  return {
    peer,
    async stream(ms) {
      for (let sentMs = 0; sentMs < ms; sentMs += 10) {
        const packet = {
          type: 'decolinkAudio',
          sequence: sequence++,
          timeMs: Date.now(),
          rateHz: 48000,
          data: new Uint8Array(960),
        };
        peer.send(encodePacket(packet), 5555);
        await pass(10);
      }
    },
  };
}

test('nothing is opened before Receive, and Stop closes it all', async () => {
  const app = await startApp();
  await pass(5000);
  expect([app.services.udp.sockets.size, app.services.udp.sent.length]).toEqual([0, 0]);

  await app.dispatch(receivePressed());
  expect(app.select(selectConnectionStatus)).toBe('connecting');
  expect(app.select(selectEmptyReason)).toBe('noAudio');
  await createSender(app.services).stream(200);
  expect(app.select(selectConnection)).toMatchObject({ conn: 'receiving', source: { kind: 'decolink' } });

  await app.dispatch(stopPressed());
  expect(app.select(selectConnectionStatus)).toBe('idle');
  expect(app.services.udp.sockets.size).toBe(0);
  expect(app.live.link).toBeNull();
});

test('when audio stops but the socket stays open, it says why, keeps the decodes and reconnects', async () => {
  const app = await startApp();
  const sender = createSender(app.services);
  await app.dispatch(receivePressed());
  await sender.stream(200);
  await app.dispatch(
    decodesHeard({
      decodes: [{ id: 'a', mode: 'FT8', slotStartMs: 0, dtSec: 0, text: 'HELLO', call: null, parts: [] }],
    }),
  );

  await pass(3200);
  expect(app.select(selectConnection)).toMatchObject({ conn: 'error', error: { code: 'silent' } });
  await pass(1000);
  expect(app.select(selectConnectionStatus)).toBe('reconnecting');
  await sender.stream(200);
  expect(app.select(selectConnection)).toMatchObject({ conn: 'receiving', error: null });
  expect(app.select(selectSlots).flatMap(slot => slot.decodes)).toHaveLength(1);
});

test('a port in use is named, and tried again after 1, 2, 4 … 30 s', async () => {
  const app = await startApp();
  app.services.udp.busyPorts.add(5555);
  await app.dispatch(receivePressed());
  expect(app.select(selectConnection).error).toEqual({
    domain: 'connection',
    code: 'addressInUse',
    params: { port: 5555 },
  });

  const pausesSec = [];
  for (let attempt = 0; attempt < 7; attempt++) {
    const pauseMs = app.select(selectConnection).retryAtMs - Date.now();
    pausesSec.push(pauseMs / 1000);
    await pass(pauseMs);
  }
  expect(pausesSec).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('junk datagrams are counted and ignored', async () => {
  const app = await startApp();
  const sender = createSender(app.services);
  await app.dispatch(receivePressed());
  for (const junk of [[], [1, 2, 3], [0x48, 0x46, 0x47, 0x57]]) sender.peer.send(Uint8Array.from(junk), 5555);
  await sender.stream(1100);
  expect(app.select(selectConnection)).toMatchObject({ conn: 'receiving', stats: { junk: 3 } });
});

test('the demo uses no network', async () => {
  const app = await startApp({ settings: { catKind: 'network', catHost: PC.host, pskReportEnabled: true } });
  await app.dispatch(demoPressed());
  await pass(1000);
  expect(app.select(selectConnection)).toMatchObject({ type: 'demo', conn: 'receiving', error: null });
  expect([app.services.udp.sockets.size, app.services.udp.sent.length, app.services.tcp.attempts.length]).toEqual([
    0, 0, 0,
  ]);
});

test('an engine that cannot start ends the session with its reason', async () => {
  const app = await startApp();
  app.services.openEngine = () => Promise.reject(new Error('no compiler'));
  await app.dispatch(receivePressed());
  expect(app.select(selectConnection)).toMatchObject({
    type: null,
    conn: 'error',
    error: { code: 'engine', params: { cause: 'no compiler' } },
  });
});

test('silent and clipped audio are told apart, and the silence of a transmission is neither', () => {
  const verdicts = [];
  const judge = createAudioJudge(verdict => verdicts.push(verdict));
  const hear = (level, fromSec, toSec) => {
    for (let second = fromSec; second < toSec; second++) judge.hear({ clipped: false, ...level }, second * 1000);
  };
  hear({ rms: 0 }, 0, 3);
  hear({ rms: 0.01 }, 3, 5);
  hear({ rms: 0 }, 5, 18);
  hear({ rms: 0.01 }, 18, 20);
  hear({ rms: 0.5, clipped: true }, 20, 21);
  hear({ rms: 0.01 }, 21, 30);
  expect(verdicts).toEqual(['silent', 'normal', 'clipped', 'normal']);
});

test('"Port in use" goes as soon as the port is ours', async () => {
  const app = await startApp();
  app.services.udp.busyPorts.add(5555);
  await app.dispatch(receivePressed());
  app.services.udp.busyPorts.clear();
  await pass(1000);
  expect(app.select(selectConnection).error).toBeNull();
});
