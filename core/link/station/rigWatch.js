import { isCatError } from '../../cat/rig.js';

/** @import { ServedRig } from '../../cat/rigctldServer.js' */

const POLL_MS = 1000;

/**
 * Reads the dial for everyone, listeners included, and notices a radio that has gone.
 * @param {{ rig: ServedRig | null, now(): number, onChange(): void }} options
 */
export function createRigWatch({ rig, now, onChange }) {
  /** A radio has the benefit of the doubt until its first read. */
  let reading = { online: rig !== null, dialHz: 0, mode: '' };
  let dueMs = -Infinity;
  let isPolling = false;

  /** @param {ServedRig} radio */
  async function poll(radio) {
    isPolling = true;
    dueMs = now() + POLL_MS;
    try {
      reading = { online: true, dialHz: await radio.readDialHz(), mode: (await radio.readMode()) ?? '' };
    } catch (error) {
      // A refusal is an answer. Some radios refuse reads while they transmit, and a bare PTT line has no dial.
      reading = { ...reading, online: isCatError(error, 'refused', 'unsupported', 'badReply') };
    }
    isPolling = false;
    onChange();
  }

  return {
    reading: () => reading,
    refresh() {
      dueMs = -Infinity;
    },
    tick() {
      if (rig && !isPolling && now() >= dueMs) poll(rig);
    },
  };
}
