import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MODES } from '../modes.js';
import { POWER_SAVING, dozingWorld } from './fixtures/powerSave.js';
import { signalAt, TONE } from './fixtures/world.js';

for (const [name, delays] of Object.entries(POWER_SAVING)) {
  test(`when ${name}, transmissions run their course on time, though 3 % of packets are lost`, async () => {
    for (const net of [{ loss: 0.03 }, { lean: true }]) {
      const { world, app } = await dozingWorld(delays, net);
      for (let over = 0; over < (net.lean ? 1 : 5); over++) {
        const startMs = world.utcMs + 1000;
        const txId = app.client.transmit(signalAt(startMs, 'FT8'));
        await world.run(MODES.FT8.signalMs + 1630);
        assert.deepEqual(app.story(txId), ['on', 'done']);
        const played = world.played.findLast(({ kind }) => kind === 'tones');
        // The app cannot know which way a packet was held up, so it is wrong by up to half of that.
        assert.ok(Math.abs(played.startMs - world.stationAheadMs - startMs) <= 155);
      }
    }
  });

  test(`when ${name}, PTT still drops within a second of a lost link, at both ends`, async () => {
    for (let phaseMs = 0; phaseMs < 4000; phaseMs += 670) {
      const { world, app } = await dozingWorld(delays);
      const txId = app.client.tune(TONE);
      await world.run(1000 + phaseMs);
      assert.ok(world.isKeyed());
      // What the phone has sent still arrives, which is the worse for the lease. It hears nothing more.
      app.net.drop = () => true;
      app.isDeaf = true;
      await world.run(1000);
      assert.deepEqual([world.isKeyed(), app.story(txId)], [false, ['on', 'linkLost']], `after ${phaseMs} ms`);
    }
  });
}
