import { isCatError, nullIfUnavailable } from '../../cat/rig.js';

/** @import { ServedRig } from '../../cat/rigctldServer.js' */

const QUICK_RETRY_MS = 50;
const QUICK_TRIES = 20;
/** A radio that is switched off is asked for as long as it takes, but gently. */
const SLOW_RETRY_MS = 500;

/**
 * The only code that keys or unkeys the station's radio. The radio counts as keyed, from the start, until it has
 * confirmed an unkey that began after the last keying had ended; until then the unkey is repeated.
 * @param {{ rig: ServedRig | null, now(): number, onUnkeyed(): void }} options
 */
export function createPttGuard({ rig, now, onUnkeyed }) {
  let wantsKeyed = false;
  let mayBeKeyed = rig !== null;
  let hasEverKeyed = false;
  let isKeying = false;
  let isUnkeying = false;
  let tries = 0;
  let retryMs = -Infinity;

  /** @param {ServedRig} radio */
  async function confirmUnkey(radio) {
    const accepted = (await radio.setPtt(false).catch(nullIfUnavailable)) !== null;
    const keyed = await radio.readPtt().catch(nullIfUnavailable);
    // A radio that cannot tell is taken at its word; one that cannot be keyed at all needs no word.
    return keyed === null ? accepted || !hasEverKeyed : !keyed;
  }

  async function tryUnkey() {
    if (!rig || wantsKeyed || !mayBeKeyed || isUnkeying) return;
    isUnkeying = true;
    const couldBeOvertaken = isKeying;
    const confirmed = await confirmUnkey(rig).catch(() => false);
    isUnkeying = false;
    retryMs = now() + (++tries < QUICK_TRIES ? QUICK_RETRY_MS : SLOW_RETRY_MS);
    if (!confirmed || couldBeOvertaken) return;
    mayBeKeyed = false;
    onUnkeyed();
  }

  return {
    isUnkeyed: () => !mayBeKeyed,

    /** Only while `isUnkeyed()`. Whatever the outcome, `unkey` must follow. */
    async key() {
      wantsKeyed = true;
      if (!rig) return;
      mayBeKeyed = isKeying = true;
      try {
        await rig.setPtt(true);
        hasEverKeyed = true;
      } catch (error) {
        hasEverKeyed ||= !isCatError(error, 'refused', 'unsupported', 'noCatPtt');
        throw error;
      } finally {
        isKeying = false;
      }
    },

    unkey() {
      wantsKeyed = false;
      mayBeKeyed = rig !== null;
      tries = 0;
      tryUnkey();
    },

    tick() {
      if (now() >= retryMs) tryUnkey();
    },
  };
}
