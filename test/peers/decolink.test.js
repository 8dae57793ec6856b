import assert from 'node:assert/strict';
import { test } from 'node:test';
import { levelDbOf } from '../../core/link/pcm.js';
import { startDecolink } from '../support/decolink.js';
import { startLinkApp } from '../support/linkApp.js';
import { waitFor } from '../support/waitFor.js';

test('the app follows the Decolink stand-in through a change of rate and a restart, and still reaches it', async t => {
  const app = await startLinkApp(t);
  const decolink = await startDecolink(t, { appPort: app.port });
  assert.equal((await app.ready()).source.kind, 'decolink');
  decolink.rateHz = 12000;
  const before = await app.next('audio', ({ chunk }) => chunk.rateHz === 12000);
  await decolink.restart();
  await app.next('audio', ({ chunk }) => chunk.rateHz === 12000 && chunk.streamId !== before.chunk.streamId);

  assert.equal(await app.client.cat('T 1'), 'RPRT 0\n');
  app.client.tune({ offsetHz: 1000, gain: 0.1 });
  await waitFor(() => decolink.played.some(({ samples, keyed }) => keyed && levelDbOf(samples) === -23));
});
