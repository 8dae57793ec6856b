import assert from 'node:assert/strict';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createLeanEncoder, unpackLeanAudio } from '../../core/leanAudio/index.js';
import { connectedWorld, createWorld, signalAt, TONE } from '../../core/link/fixtures/world.js';
import { classifyPacket, decodePacket, encodePacket } from '../../core/link/packets.js';
import { createReceiver } from '../../core/receiver/receiver.js';
import { openEnvelope, sealEnvelope } from '../../core/relay/envelope.js';
import { watchEngine } from '../support/watchedEngine.js';
import { assertSound } from './sound.js';

const noise = (random, length, peak) => Int16Array.from({ length }, () => random.between(-peak, peak));

/** Packets go into a live conversation, and whatever audio comes of them into the real engine. */
async function converse(world, app, samples, random) {
  const engine = watchEngine();
  const failures = [];
  const emit = event => (event.type === 'failed' ? failures.push(event.message) : assertSound(event));
  const receiver = createReceiver({ openEngine: engine.openEngine, now: () => world.utcMs, emit });
  receiver.configure({ mode: 'FT2', depth: 'fast' });
  await engine.settled();
  return {
    samples,
    async check(bytes) {
      app.client.receive(bytes);
      world.port.receive(app.id, bytes);
      if (random.chance(0.3)) await world.run(10);
      for (const event of app.events.splice(0)) {
        assertSound(event);
        if (event.type === 'audio') receiver.pushAudio(event.chunk);
      }
      receiver.tick();
      await engine.settled();
      assert.deepEqual(failures.splice(0), []);
      return decodePacket(bytes) !== null;
    },
    async close() {
      receiver.close();
      app.alive = false;
      await world.run(4000);
      assert.ok(!world.isKeyed(), 'The radio stays keyed');
    },
  };
}

export const LINK_TARGETS = {
  async 'link packets'(random) {
    const packets = new Map();
    const drop = packet => void packets.set(`${packet.type} ${packet.keyed} ${packet.onAir}`, encodePacket(packet));
    const { world, app } = await connectedWorld({ lean: random.chance(0.5), drop });
    const { client } = app;
    const acts = [
      () => client.cat(random.pick(['f', 'T 3', 'F 7074000', 'M USB -1'])).catch(() => {}),
      () => client.tune(TONE),
      () => client.startVoice(TONE),
      () => client.pushVoice(noise(random, 2400, 3000)),
      client.takeOver,
      client.release,
      () => client.transmit(signalAt(world.utcMs + 300)),
    ];
    for (const act of acts) {
      act();
      await world.run(250);
    }
    return converse(world, app, [...packets.values()], random);
  },

  async 'Decolink packets'(random) {
    const world = createWorld();
    const app = world.addApp({ drop: () => true });
    const data = new Uint8Array(noise(random, 480, 3000).buffer);
    const rateHz = random.pick([12000, 48000]);
    const samples = [0, 1, 2, 3].map(sequence =>
      encodePacket({ type: 'decolinkAudio', sequence, timeMs: world.utcMs + 40 * sequence, rateHz, data }),
    );
    app.client.receive(samples[0]);
    app.client.cat('f').catch(() => {});
    await nextTurn();
    return converse(world, app, [...samples, encodePacket({ type: 'decolinkCatReply', text: '14074000\n' })], random);
  },

  'relay envelope': () => ({
    samples: [
      { kind: 'joined', peerId: 1, role: 'full', call: 'G9ZZA/P' },
      { kind: 'left', peerId: 1 },
      { kind: 'packet', peerId: 0, packet: encodePacket({ type: 'pong', session: 1 }) },
    ].map(sealEnvelope),
    check(bytes) {
      const envelope = openEnvelope(bytes);
      if (envelope?.kind === 'packet') classifyPacket(envelope.packet);
      // A call that the relay names goes into status packets, which the app must be able to read.
      if (envelope?.kind === 'joined') {
        const world = createWorld();
        const app = world.addApp(envelope);
        app.rig.setDialHz(7_074_000).catch(() => {});
        return world.run(20).then(() => (assert.ok(app.sent.length > 0, 'The app could not read the status'), true));
      }
      return envelope !== null;
    },
  }),

  'lean audio': random => ({
    samples: [0, 3, 400, 32767].flatMap(peak =>
      createLeanEncoder()
        .push({ streamId: 1, firstSample: 0, rateHz: 12000, captureMs: 0, samples: noise(random, 1500, peak) })
        .map(({ payload }) => payload),
    ),
    check: bytes => unpackLeanAudio(bytes) !== null,
  }),
};
