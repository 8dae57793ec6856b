import { createHash } from 'node:crypto';

/** @typedef {Record<'location' | 'set-cookie', number | string | string[]>} Redirect */

/** Long enough for someone on a slow network to press again. */
const REPEAT_MS = 10_000;

/**
 * A browser that sends a form twice shows only the second answer. So a form that repeats that browser's latest gets the
 * answer of the first, cookies included, and changes nothing. One that failed is tried again.
 * @param {import('fastify').FastifyInstance} app With the CSRF check in place, whose cookie tells browsers apart.
 */
export function answerDoubleTaps(app) {
  /** @type {Map<unknown, {digest: string, redirect: Promise<Redirect | null>}>} By browser. */
  const latest = new Map();
  /** @type {WeakMap<import('fastify').FastifyRequest, (redirect: Redirect | null) => void>} */
  const unanswered = new WeakMap();

  app.addHook('preHandler', (request, reply, done) => {
    if (request.method !== 'POST') return done();
    const browser = request.cookies._csrf;
    const before = latest.get(browser);
    const form = {
      digest: createHash('sha256')
        .update(JSON.stringify([request.url, request.body]))
        .digest('hex'),
      /** @type {Promise<Redirect | null>} */
      redirect: new Promise(resolve => unanswered.set(request, resolve)),
    };
    latest.set(browser, form);
    const forget = () => latest.get(browser) === form && latest.delete(browser);
    void form.redirect.then(redirect => (redirect ? setTimeout(forget, REPEAT_MS).unref() : forget()));

    if (before?.digest !== form.digest) return done();
    void before.redirect.then(redirect => (redirect ? void reply.code(303).headers(redirect).send() : done()));
  });

  app.addHook('onSend', async (request, reply) => {
    const { location, 'set-cookie': cookies = [] } = reply.getHeaders();
    unanswered.get(request)?.(location ? { location, 'set-cookie': cookies } : null);
  });
}
