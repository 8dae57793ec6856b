import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { connectedWorld, createWorld, TONE } from './fixtures/world.js';
import { encodePacket } from './packets.js';

const chunksOf = app => app.all('audio').map(event => event.chunk);

test('the app learns the station, its dial and the delay', async () => {
  const { app } = await connectedWorld({ delayMs: 150 });
  const source = { kind: 'companion', live: true, hasRadio: true, call: 'G9ZZA', grid: 'IO91', address: null };
  assert.deepEqual(
    app.all('source').map(event => event.source),
    [source],
  );
  assert.deepEqual(app.last('rig').rig, { online: true, dialHz: 14_074_000, mode: 'PKTUSB', onAir: false });
  assert.equal(app.last('stats').stats.delayMs, 300);
});

test('audio is dated by its capture, whatever the network and the station’s clock do', async () => {
  const net = fc.record({ seed: fc.nat(), delayMs: fc.nat(200), jitterMs: fc.nat(100), percent: fc.nat(15) });
  await fc.assert(
    fc.asyncProperty(net, async ({ percent, ...conditions }) => {
      const { world, app } = await connectedWorld({ ...conditions, loss: percent / 100, repeats: 0.1 });
      await world.run(10_000);
      const chunks = chunksOf(app);
      assert.ok(Math.abs(world.captureErrorMs(chunks.at(-1))) <= 25);
      assert.ok(chunks.every(chunk => chunk.exact && chunk.samples[0] === chunk.firstSample / 120));

      const settled = chunks.map(chunk => chunk.firstSample).filter(first => first >= 24_000 && first < 108_000);
      assert.equal(new Set(settled).size, settled.length, 'no repeats');
      assert.ok(settled.length >= 174, `${settled.length} of 175 packets, after resends`);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('audio that stays lost is counted', async () => {
  const { world, app } = await connectedWorld({
    drop: packet => packet.type === 'audio' && packet.sequence % 10 === 5,
  });
  await world.run(30_000);
  assert.ok(Math.abs(app.last('stats').stats.lossPercent - 10) < 1);
});

test('a step of the phone’s clock moves the audio at once, and loses nothing', async () => {
  const { world, app } = await connectedWorld();
  const txId = app.client.tune(TONE);
  await world.run(300);
  app.utcErrorMs = 60_000;
  await world.run(1000);
  assert.ok(Math.abs(world.captureErrorMs(chunksOf(app).at(-1)) - 60_000) <= 10);
  assert.deepEqual(app.story(txId), ['on']);
});

test('a jump of the station’s clock is followed within a ping', async () => {
  const { world, app } = await connectedWorld({ delayMs: 50 });
  world.stationAheadMs += 3_600_000;
  await world.run(1500);
  assert.ok(Math.abs(world.captureErrorMs(chunksOf(app).at(-1))) <= 10);
});

test('audio that stops while the link stays up ends receiving, with its own cause', async () => {
  const { world, app } = await connectedWorld();
  world.capturing = false;
  await world.run(3100);
  assert.deepEqual(
    app.all('lost').map(event => event.code),
    ['audioStopped'],
  );
});

test('a station that vanishes, and one that cannot hear us, are told apart', async () => {
  for (const [code, drop] of [
    ['silent', () => true],
    ['noAnswer', (_, toward) => toward === 'station'],
  ]) {
    const { world, app } = await connectedWorld();
    app.net.drop = drop;
    await world.run(6100);
    assert.deepEqual(
      app.all('lost').map(event => event.code),
      [code],
    );
  }
});

test('the app waits without complaint for a station that has yet to start', async () => {
  const world = createWorld();
  const app = world.addApp({ drop: () => true });
  await world.run(10_000);
  app.net.drop = () => false;
  await world.run(300);
  assert.deepEqual([app.all('lost').length, app.all('source').length], [0, 1]);
});

test('a restarted companion is picked up, and the transmission that it forgot fails', async () => {
  const { world, app } = await connectedWorld();
  const txId = app.client.tune(TONE);
  await world.run(300);
  const { streamId } = chunksOf(app).at(-1);
  world.startStation();
  app.join();
  await world.run(500);
  assert.deepEqual(app.story(txId), ['on', 'linkLost']);
  assert.equal(world.isKeyed(), false);
  assert.notEqual(chunksOf(app).at(-1).streamId, streamId);
});

test('junk is counted and ignored at both ends', async () => {
  const { world, app } = await connectedWorld();
  for (const bytes of fc.sample(fc.uint8Array({ maxLength: 100 }), { seed: 1, numRuns: 200 })) {
    app.client.receive(bytes);
    world.port.receive(app.id, bytes);
  }
  await world.run(1000);
  assert.deepEqual([app.last('stats').stats.junk, world.station.state().junk, app.all('lost')], [200, 200, []]);
});

test('a companion with a newer link is named as such', () => {
  const app = createWorld().addApp();
  const bytes = encodePacket({ type: 'pong', session: 1 }).fill(4, 4, 5);
  for (let count = 0; count < 10; count++) app.client.receive(bytes);
  assert.equal(app.last('lost').code, 'version');
});

test('a lean transport carries 8 kHz audio and voice, and nothing is asked for again', async () => {
  const { world, app } = await connectedWorld({ lean: true, drop: p => p.type === 'audio' && p.sequence === 5 });
  assert.ok(chunksOf(app).every(chunk => chunk.rateHz === 8000));
  assert.ok(app.sent.every(bytes => bytes[5] !== 33));
  app.client.startVoice({ gain: 1 });
  await world.run(100);
  app.client.pushVoice(Int16Array.from({ length: 6000 }, (_, index) => 8000 * Math.sin(index / 3)));
  await world.run(100);
  const voice = world.played.filter(entry => entry.kind === 'voice');
  assert.ok(voice.length >= 4 && voice.every(piece => piece.rateHz === 8000 && Math.max(...piece.samples) > 7000));
});

test('the app’s mode reaches the station, unless someone else holds the rig', async () => {
  const { world, app } = await connectedWorld();
  const other = world.addApp();
  await world.run(500);
  app.client.setMode('FT2');
  app.client.tune(TONE);
  await world.run(100);
  other.client.setMode('FT4');
  await world.run(1500);
  assert.equal(world.modes.at(-1), 'FT2');
});
