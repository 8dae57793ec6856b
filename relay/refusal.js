/** A request that is turned down. The pages show its message; the API sends its `status`. */
export class Refusal extends Error {
  /** @param {number} statusCode @param {string} message @param {{status?: string, retryAfterSec?: number}} [detail] */
  constructor(statusCode, message, detail = {}) {
    super(message);
    this.statusCode = statusCode;
    this.detail = detail;
  }
}

/** @param {number} retryAfterSec */
export function tooManyAttempts(retryAfterSec) {
  const minutes = Math.ceil(retryAfterSec / 60);
  const wait = minutes > 120 ? `${Math.ceil(minutes / 60)} hours` : minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new Refusal(429, `Too many attempts. Try again in ${wait}.`, { status: 'tooManyAttempts', retryAfterSec });
}

const CANNOT_SAVE = new Refusal(
  503,
  'The relay cannot save anything: its disk is full or failing. Nothing was changed. Tell its administrator.',
  { status: 'cannotSave' },
);

/**
 * Gives a reply the status and headers of a failure, and logs it if it is the relay's own.
 * @param {import('fastify').FastifyReply} reply @param {import('fastify').FastifyError | Refusal} error
 * @returns {Refusal | null} Null where there are no words for it.
 */
export function noteFailure(reply, error) {
  const isExpected = error instanceof Refusal;
  const refusal = isExpected ? error : /^SQLITE_(FULL|IOERR|READONLY)/.test(error.code) ? CANNOT_SAVE : null;
  reply.code((refusal ?? error).statusCode ?? 500);
  if (refusal?.detail.retryAfterSec) reply.header('retry-after', refusal.detail.retryAfterSec);
  if (!isExpected && reply.statusCode >= 500) reply.log.error(error);
  return refusal;
}
