import { setTimeout as sleep } from 'node:timers/promises';
import { isInsideAmateurBand } from '../core/bands/bands.js';
import { formatMhz } from '../core/bands/frequencyText.js';
import { nullIfUnavailable } from '../core/cat/rig.js';

/**
 * @typedef {object} PttOutcome
 * @property {string} [refusal] Why the radio was not keyed.
 * @property {boolean | null} wasKeyed As read back meanwhile, if it can be.
 * @property {boolean} isUnkeyed As the radio confirmed afterwards.
 */

/** Long enough to see the lamp, and within one lease. */
const KEYED_MS = 600;
const CONFIRM_MS = 2000;
const POLL_MS = 20;

/**
 * Keys the radio for a moment, with no audio. It takes a lease as any operator does, and never renews it.
 * @param {import('../core/link/station.js').Station} station @returns {Promise<PttOutcome>}
 */
export async function testPtt(station) {
  const port = station.attach({ send() {} });
  const rig = port.join({ id: 'set-up', role: 'owner', call: '' });
  /** @type {Omit<PttOutcome, 'isUnkeyed'>} */
  const outcome = { wasKeyed: null };
  try {
    const dialHz = await rig.readDialHz().catch(nullIfUnavailable);
    if (dialHz !== null && !isInsideAmateurBand(dialHz, dialHz)) {
      throw new Error(`${formatMhz(dialHz)} MHz is outside the amateur bands. Tune the radio into one`);
    }
    await rig.setPtt(true);
    await sleep(KEYED_MS / 2);
    [outcome.wasKeyed] = await Promise.all([rig.readPtt().catch(() => null), sleep(KEYED_MS / 2)]);
  } catch (error) {
    outcome.refusal = /** @type {Error} */ (error).message;
  }
  port.close();
  for (let waitedMs = 0; station.state().mayBeKeyed && waitedMs < CONFIRM_MS; waitedMs += POLL_MS) await sleep(POLL_MS);
  return { ...outcome, isUnkeyed: !station.state().mayBeKeyed };
}
