import { LIFETIME_MS } from '../store/tokens.js';

/** @typedef {import('fastify').FastifyRequest} Request */
/** @typedef {import('fastify').FastifyReply} Reply */
/** @typedef {import('../store/index.js').Store} Store */
/** @typedef {import('../store/tokens.js').Token} Token */

const COOKIE = 'session';

/** @type {import('@fastify/cookie').CookieSerializeOptions} */
export const COOKIE_OPTIONS = { path: '/', httpOnly: true, sameSite: 'lax', secure: 'auto' };

/** @type {WeakMap<Request, Token | null>} */
const sessions = new WeakMap();

/** @param {Store} store @param {Request} request */
export const loadSession = (store, request) =>
  void sessions.set(request, store.tokens.find('browser', request.cookies[COOKIE]));

/** @param {Request} request */
export const sessionOf = request => sessions.get(request) ?? null;

/** For routes behind `requireSession`. @param {Request} request */
export const accountOf = request => /** @type {Token} */ (sessionOf(request)).account;

/** @param {Request} request @param {Reply} reply @param {() => void} done */
export const requireSession = (request, reply, done) =>
  sessionOf(request) ? done() : void reply.redirect('/sign-in', 303);

/** @param {Store} store @param {Reply} reply @param {number} accountId */
export function startSession(store, reply, accountId) {
  const secret = store.tokens.issue({ kind: 'browser', accountId });
  reply.setCookie(COOKIE, secret, { ...COOKIE_OPTIONS, maxAge: LIFETIME_MS.browser / 1000 });
}

/** @param {Store} store @param {Reply} reply */
export function endSession(store, reply) {
  const session = sessionOf(reply.request);
  if (session) store.tokens.revoke(session);
  reply.clearCookie(COOKIE, COOKIE_OPTIONS);
}
