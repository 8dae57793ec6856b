import { normalizeIP } from '@fastify/rate-limit';
import { createInTurn } from '../core/inTurn.js';
import { Refusal } from './refusal.js';

/** @typedef {{ahead: number, waitMs: number}} Patience */

/** An app asks again by itself and gives a request 10 s. Someone at a form would rather wait than start again. */
export const PATIENCE = { app: { ahead: 16, waitMs: 6000 }, form: { ahead: 64, waitMs: 45_000 } };

/** Less than a full queue takes, so that it does not run dry while those who were turned away wait. */
const RETRY_AFTER_SEC = 2;

const busy = () =>
  new Refusal(503, 'The relay is busy signing others in. Wait a few seconds, then reload this page.', {
    status: 'busy',
    retryAfterSec: RETRY_AFTER_SEC,
  });

/**
 * Hashing a password takes a quarter of a second and 32 MB. This runs one such job at a time, which leaves the audio
 * its share of even a single core. Addresses take turns, so that none can keep the others out.
 * @param {() => number} [monotonic]
 */
export function createPasswordQueue(monotonic = () => performance.now()) {
  const inTurnOfAll = createInTurn();
  /** @type {Map<string, {length: number, inTurn: ReturnType<typeof createInTurn>}>} */
  const lines = new Map();

  /**
   * @template T
   * @param {Pick<import('fastify').FastifyRequest, 'ip' | 'socket'>} request
   * @param {Patience} patience
   * @param {() => Promise<T>} job Never run for a request that has been abandoned.
   */
  return async function queue({ ip, socket }, { ahead, waitMs }, job) {
    const address = normalizeIP(ip);
    const line = lines.get(address) ?? { length: 0, inTurn: createInTurn() };
    if (lines.size + line.length > ahead) throw busy();
    const deadlineMs = monotonic() + waitMs;
    const run = () => (socket.destroyed || monotonic() > deadlineMs ? Promise.reject(busy()) : job());
    lines.set(address, line);
    line.length++;
    try {
      return await line.inTurn(() => inTurnOfAll(run));
    } finally {
      if (--line.length === 0) lines.delete(address);
    }
  };
}
