import { CAT_TIMEOUT_MS } from '../../cat/rig.js';
import { LinkError } from '../linkError.js';

/** Decolink, whose round trip is unknown, runs a repeated command again. Our station does not. */
const UNTIMED_RETRY_MS = 500;
const RETRY_MARGIN_MS = 150;

/**
 * Matches CAT replies to requests over a link that loses packets.
 * @param {{ monotonic(): number, send(sequence: number, text: string): void }} options
 */
export function createCatRequests({ monotonic, send }) {
  /** @type {Map<number, { text: string, askedMs: number, sentMs: number, resolve(reply: string): void, reject(error: Error): void }>} */
  const pending = new Map();
  let latest = 0;

  return {
    /** @param {string} line @returns {Promise<string>} */
    ask: line =>
      new Promise((resolve, reject) => {
        const text = `${line.trim()}\n`;
        pending.set(++latest, { text, askedMs: monotonic(), sentMs: monotonic(), resolve, reject });
        send(latest, text);
      }),

    /** @param {number} sequence @param {string} reply */
    answer(sequence, reply) {
      pending.get(sequence)?.resolve(reply);
      pending.delete(sequence);
    },

    /** @param {number | null} delayMs The round trip. */
    tick(delayMs) {
      const nowMs = monotonic();
      const retryMs = Math.min(UNTIMED_RETRY_MS, (delayMs ?? Infinity) + RETRY_MARGIN_MS);
      for (const [sequence, request] of pending) {
        if (nowMs - request.askedMs >= CAT_TIMEOUT_MS) {
          pending.delete(sequence);
          request.reject(new LinkError('catTimeout'));
        } else if (sequence === latest && nowMs - request.sentMs >= retryMs) {
          // Only the latest is repeated: an old `T 1` must never follow a `T 0`.
          request.sentMs = nowMs;
          send(sequence, request.text);
        }
      }
    },

    close() {
      for (const request of pending.values()) request.reject(new LinkError('linkLost'));
      pending.clear();
    },
  };
}
