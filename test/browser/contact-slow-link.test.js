import { test } from 'node:test';
import { MODE_NAMES } from '../../core/modes.js';
import { assertLogged, openStation, saveDemoContact, tapCq } from '../support/contact.js';

/** A round trip of 300 to 420 ms, with packets overtaking each other and a few lost. */
const network = { delayMs: 150, jitterMs: 60, loss: 0.01 };

for (const mode of MODE_NAMES) {
  test(`an ${mode} contact completes over a link with a 300 ms round trip and jitter`, async t => {
    const { page, ptt } = await openStation(t, { mode, network });
    const call = await tapCq(page);
    await saveDemoContact(page);
    t.diagnostic(`keyed ${ptt.keyings()} times before the RR73`);
    await assertLogged(page, call);
  });
}
