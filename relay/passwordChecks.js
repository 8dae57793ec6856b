import { LIMITS } from './limits.js';
import { createPasswordQueue, PATIENCE } from './passwordQueue.js';
import { tooManyAttempts } from './refusal.js';
import { hashPassword } from './store/passwords.js';

/** @typedef {import('fastify').FastifyRequest} Request */
/** @typedef {ReturnType<typeof createPasswordChecks>} PasswordChecks */

/**
 * The only way from a request to a password hash. Either call may throw a `Refusal`: busy, or too many attempts.
 * @param {import('fastify').FastifyInstance} app @param {import('./store/index.js').Store} store
 */
export function createPasswordChecks(app, store) {
  const queue = createPasswordQueue();
  const countGuess = app.createRateLimit(LIMITS.wrongPasswords);

  /** @param {Request} request */
  async function requireGuessLeft(request) {
    const count = await countGuess(request, { increment: false });
    if (!count.isAllowed && count.isExceeded) throw tooManyAttempts(count.ttlInSeconds);
  }

  return {
    /** @param {Request} request @param {string} login @param {string} password @param {import('./passwordQueue.js').Patience} [patience] */
    async authenticate(request, login, password, patience = PATIENCE.form) {
      await requireGuessLeft(request);
      return queue(request, patience, async () => {
        // Again in its turn, since guesses that are sent together have all passed the first test.
        await requireGuessLeft(request);
        const account = await store.accounts.authenticate(login, password);
        if (!account) await countGuess(request);
        return account;
      });
    },

    /** @param {Request} request @param {string} password */
    hash: (request, password) => queue(request, PATIENCE.form, () => hashPassword(password)),
  };
}
