import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CatError } from '../cat/rig.js';
import { MODES } from '../modes.js';
import { connectedWorld, createWorld, signalAt, TONE } from './fixtures/world.js';
import { decodePacket, encodePacket } from './packets.js';

const near = (actual, expected, toleranceMs = 20) =>
  assert.ok(Math.abs(actual - expected) <= toleranceMs, `${actual - expected} ms off`);

async function tuning(options) {
  const { world, app } = await connectedWorld(options);
  const txId = app.client.tune(TONE);
  await world.run(1000);
  assert.ok(world.isKeyed());
  return { world, app, txId };
}

test('a digital signal is keyed and played on the station’s clock', async () => {
  const { world, app } = await connectedWorld({ delayMs: 150, jitterMs: 30 });
  const startMs = world.utcMs + 1000;
  const txId = app.client.transmit(signalAt(startMs));
  await world.run(4500);
  assert.equal(world.keying.length, 2);
  near(world.keying[0][0], startMs - 250);
  near(world.keying[1][0], startMs + MODES.FT2.signalMs + 100);
  near(world.played[0].startMs - world.stationAheadMs, startMs);
  assert.deepEqual(world.played[0].tones, signalAt(0).tones);
  assert.deepEqual(app.story(txId), ['on', 'done']);
});

test('a late start keys at once and keeps the slot’s timing', async () => {
  const { world, app } = await connectedWorld();
  const startMs = world.utcMs - 1000;
  app.client.transmit(signalAt(startMs, 'FT8'));
  await world.run(30);
  assert.ok(world.isKeyed());
  near(world.played[0].startMs - world.stationAheadMs, startMs);
});

test('another message for the same slot changes the audio, and PTT stays on until a halt', async () => {
  const { world, app } = await connectedWorld({ delayMs: 50, jitterMs: 30 });
  const signal = signalAt(world.utcMs + 500, 'FT8');
  const first = app.client.transmit(signal);
  await world.run(1500);
  const second = app.client.transmit({ ...signal, offsetHz: 900 });
  await world.run(3000);
  assert.deepEqual([world.keying.length, world.played.at(-1).offsetHz], [1, 900]);
  app.client.halt();
  await world.run(300);
  assert.deepEqual([world.isKeyed(), app.story(first), app.story(second)], [false, ['on', 'halted'], ['on', 'halted']]);
});

test('what cannot be sent as asked is refused, and keys nothing', async () => {
  const { world, app } = await connectedWorld();
  for (const [code, signal] of [
    ['tooLate', signalAt(world.utcMs - 3000)],
    ['badRequest', signalAt(world.utcMs + 60_000)],
    ['badRequest', { ...signalAt(world.utcMs), offsetHz: 5000 }],
    ['badRequest', { ...signalAt(world.utcMs), mode: 'FT8' }],
    ['badRequest', { ...signalAt(world.utcMs), tones: new Uint8Array(103).fill(7) }],
  ]) {
    const txId = app.client.transmit(signal);
    await world.run(100);
    assert.deepEqual(app.story(txId), [code]);
  }
  assert.deepEqual(world.keying, []);
});

test('Tune ends after 20 s and voice after 3 minutes, however well they are renewed', async () => {
  for (const [start, limitMs] of [
    [client => client.tune(TONE), 20_000],
    [client => client.startVoice({ gain: 1 }), 180_000],
  ]) {
    const { world, app } = await connectedWorld();
    const txId = start(app.client);
    await world.run(limitMs + 2000);
    near(world.keying[1][0] - world.keying[0][0], limitMs);
    assert.deepEqual([world.keying.length, app.story(txId)], [2, ['on', 'timeLimit']]);
  }
});

test('when the phone loses signal, both ends stop within a second and nothing resumes', async () => {
  const { world, app, txId } = await tuning({ delayMs: 150 });
  app.net.drop = () => true;
  await world.run(1000);
  assert.equal(world.isKeyed(), false);
  assert.deepEqual([app.story(txId), app.last('lost').code], [['on', 'linkLost'], 'silent']);
  app.net.drop = () => false;
  await world.run(3000);
  assert.equal(world.keying.length, 2);
});

test('a Halt that never arrives still halts, although pings go on', async () => {
  const { world, app, txId } = await tuning({ drop: packet => packet.type === 'halt' });
  app.client.halt();
  await world.run(850);
  assert.equal(world.isKeyed(), false);
  assert.equal(app.story(txId).length, 2);
});

test('a Halt that overtakes its request keeps the radio unkeyed', async () => {
  const { world, app } = await connectedWorld({ delayMs: 200 });
  const txId = app.client.tune(TONE);
  app.net.delayMs = 0;
  app.client.halt();
  await world.run(1000);
  assert.deepEqual([world.keying, app.story(txId)], [[], ['halted']]);
});

test('a request that sat in a queue is not sent when the link returns', async () => {
  const { world, app } = await connectedWorld();
  app.net.delayMs = 1200;
  app.client.tune(TONE);
  await world.run(5000);
  assert.deepEqual(world.keying, []);
});

test('an unanswered request is not repeated by an app that wakes from sleep', async () => {
  const { world, app } = await connectedWorld({ drop: packet => packet.type === 'tune' });
  const txId = app.client.tune(TONE);
  app.alive = false;
  await world.run(2000);
  app.alive = true;
  app.net.drop = () => false;
  await world.run(500);
  assert.deepEqual([world.keying, app.story(txId)], [[], ['linkLost']]);
});

test('packets without the current nonce key nothing', async () => {
  const { world, app } = await connectedWorld({ drop: packet => packet.type === 'tune' });
  app.client.tune(TONE);
  const request = decodePacket(app.sent.at(-1));
  world.port.receive(app.id, encodePacket({ ...request, nonce: (request.nonce + 1) % 2 ** 32 }));
  world.port.receive(app.id, encodePacket({ type: 'decolinkCat', text: 'T 1\n' }));
  await world.run(20);
  assert.deepEqual(world.keying, []);
  world.port.receive(app.id, encodePacket(request));
  await world.run(20);
  assert.ok(world.isKeyed());
});

test('an app that is closed and reopened transmits at once, and its old packets stop nothing', async () => {
  const { world, app } = await tuning({ id: 'phone' });
  app.alive = false;
  const reopened = world.addApp({ id: 'phone' });
  await world.run(1100);
  const txId = reopened.client.tune(TONE);
  await world.run(100);
  app.client.close();
  await world.run(1000);
  assert.deepEqual([reopened.story(txId), world.isKeyed()], [['on'], true]);
});

test('“transmitting” waits for the radio, and a failure to key is an error', async () => {
  const { world, app } = await connectedWorld();
  world.rig.setPtt = async keyed => {
    await world.sleep(keyed ? 500 : 0);
    if (keyed) throw new CatError('refused');
  };
  const txId = app.client.tune(TONE);
  await world.run(400);
  assert.deepEqual(app.story(txId), []);
  await world.run(400);
  assert.deepEqual([app.story(txId), world.played.at(-1).kind], [['keyFailed'], 'stop']);
});

test('an unkey that overtakes a slow keying is repeated', async () => {
  const { world, app } = await connectedWorld();
  world.rig.setPtt = keyed => world.sleep(keyed ? 400 : 0).then(() => world.setPtt(keyed));
  app.client.tune(TONE);
  await world.run(100);
  app.client.halt();
  await world.run(600);
  assert.deepEqual(
    world.keying.map(([, keyed]) => keyed),
    [true, false],
  );
});

test('unkeying is repeated until the radio confirms, and the operator is told meanwhile', async () => {
  const { world, app, txId } = await tuning();
  world.rig.setPtt = async () => {};
  app.client.halt();
  await world.run(2200);
  assert.deepEqual(app.story(txId), ['on', 'unkeyFailed']);
  const next = app.client.tune(TONE);
  await world.run(60_000);
  assert.deepEqual([app.story(next), world.station.state().mayBeKeyed], [['unkeyFailed'], true]);
  world.rig.setPtt = world.setPtt;
  await world.run(600);
  assert.deepEqual([world.isKeyed(), world.station.state().mayBeKeyed], [false, false]);
});

test('a radio that is found keyed at the start is unkeyed', async () => {
  const world = createWorld();
  await world.setPtt(true);
  await world.run(10);
  assert.equal(world.isKeyed(), false);
});

test('a failing sound card or radio, and closing the station, each end the transmission with their cause', async () => {
  for (const [code, fail] of [
    ['soundCard', world => (world.outputReady = false)],
    ['radioLost', world => (world.rig.readDialHz = () => Promise.reject(new CatError('timeout')))],
    ['stationClosed', world => world.station.close()],
  ]) {
    const { world, app, txId } = await tuning();
    fail(world);
    await world.run(1100);
    const next = app.client.tune(TONE);
    await world.run(100);
    assert.deepEqual([app.story(txId), app.story(next), world.keying.length], [['on', code], [code], 2]);
  }
});

test('letting go of the voice button plays the last words and unkeys', async () => {
  const { world, app } = await connectedWorld();
  const txId = app.client.startVoice({ gain: 1 });
  await world.run(100);
  app.client.pushVoice(new Int16Array(1000).fill(5));
  app.client.endVoice();
  app.client.pushVoice(new Int16Array(1000).fill(6));
  await world.run(200);
  assert.ok(world.isKeyed());
  await world.run(200);
  assert.deepEqual(app.story(txId), ['on', 'done']);
  assert.deepEqual(
    world.played.flatMap(({ samples = [] }) => [...samples]),
    Array(1000).fill(5),
  );
});

test('a station without a radio plays the audio, and tells the app when to key', async () => {
  const { world, app } = await connectedWorld({ hasRadio: false });
  const txId = app.client.transmit(signalAt(world.utcMs + 500));
  await world.run(3500);
  assert.equal(app.last('source').source.hasRadio, false);
  assert.deepEqual(
    [app.story(txId), world.played.map(entry => entry.kind)],
    [
      ['on', 'done'],
      ['tones', 'stop'],
    ],
  );
});

test('on any network, the radio is keyed only within a second of the operator wanting it', async () => {
  const step = fc.record({
    action: fc.constantFrom('digital', 'tune', 'voice', 'halt', 'halt', 'endVoice', 'freeze', 'blackHole', 'heal'),
    waitMs: fc.nat(150).map(steps => 10 * steps),
  });
  const net = fc.record({ seed: fc.nat(), delayMs: fc.nat(300), jitterMs: fc.nat(600), percent: fc.nat(40) });
  let keyedRuns = 0;
  await fc.assert(
    fc.asyncProperty(
      net,
      fc.array(step, { minLength: 3, maxLength: 10 }),
      async ({ seed, percent, ...delays }, steps) => {
        const { world, app } = await connectedWorld({ seed });
        Object.assign(app.net, delays, { loss: percent / 100, repeats: 0.2 });
        const txIds = [];
        let wanted = false;
        let wantedMs = -Infinity;
        const start = txId => (wanted = txIds.push(txId) > 0);
        const actions = {
          digital: () => start(app.client.transmit(signalAt(world.utcMs + 400))),
          tune: () => start(app.client.tune(TONE)),
          voice: () => start(app.client.startVoice({ gain: 1 })),
          halt: () => (app.client.halt(), (wanted = false)),
          endVoice: () => app.client.endVoice(),
          freeze: () => (app.alive = false),
          blackHole: () => (app.net.drop = () => true),
          heal: () => ((app.alive = true), (app.net.drop = () => false)),
        };
        for (const { action, waitMs } of [...steps, { action: 'halt', waitMs: 0 }, { action: 'heal', waitMs: 3500 }]) {
          if (app.alive || action === 'heal' || action === 'halt') actions[action]();
          for (let spentMs = 0; spentMs <= waitMs; spentMs += 10) {
            if (wanted && app.alive && !app.net.drop()) wantedMs = world.utcMs;
            await world.run(10);
            assert.ok(!world.isKeyed() || world.utcMs - wantedMs <= 1000);
          }
        }
        for (const txId of txIds) assert.match(app.story(txId).join(' '), /^(on )?(?!on)\w+$/);
        assert.ok(world.keying.length <= 2 * txIds.length);
        if (world.keying.length) keyedRuns++;
      },
    ),
    { seed: 1, numRuns: 120 },
  );
  assert.ok(keyedRuns > 45, `only ${keyedRuns} runs keyed the radio`);
});
