import { readFileSync } from 'node:fs';
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import { LIMITS } from '../limits.js';
import { noteFailure, Refusal } from '../refusal.js';
import { accountPages } from './account.js';
import { answerDoubleTaps } from './doubleTap.js';
import { entrancePages } from './entrance.js';
import { homePages } from './home.js';
import { render } from './page.js';
import { accountOf, COOKIE_OPTIONS, loadSession, requireSession } from './session.js';
import { stationPages } from './station.js';

const FONT = '@fontsource/atkinson-hyperlegible-mono/files/atkinson-hyperlegible-mono-latin-500-normal.woff2';

const ASSETS = [
  { path: '/style.css', type: 'text/css; charset=utf-8', url: import.meta.resolve('./assets/style.css') },
  { path: '/mark.svg', type: 'image/svg+xml', url: import.meta.resolve('./assets/mark.svg') },
  { path: '/mono.woff2', type: 'font/woff2', url: import.meta.resolve(FONT) },
];

/** @param {import('fastify').FastifyError} error */
function explain(error) {
  if (error.code?.startsWith('FST_CSRF')) return 'This form has expired. Go back, reload the page and send it again.';
  if ((error.statusCode ?? 500) < 500) return 'The relay could not read that request.';
  return 'The relay failed. Try again, and tell its administrator if it goes on failing.';
}

/** The browser pages. They run no script. @param {import('fastify').FastifyInstance} app @param {import('../server.js').Parts} parts */
export async function pages(app, parts) {
  await app.register(cookie);
  await app.register(formBody);
  await app.register(csrfProtection, { cookieOpts: COOKIE_OPTIONS });

  app.addHook('onRequest', async request => loadSession(parts.store, request));
  // One hook for every form, so that a new one cannot be left unprotected.
  app.addHook('preHandler', (request, reply, done) =>
    request.method === 'POST' && !request.is404 ? app.csrfProtection(request, reply, done) : done(),
  );
  answerDoubleTaps(app);

  app.setNotFoundHandler(async () => {
    throw new Refusal(404, 'There is no page at this address.');
  });
  app.setErrorHandler(async (/** @type {import('fastify').FastifyError} */ error, _, reply) =>
    render(reply, 'problem', { message: noteFailure(reply, error)?.message ?? explain(error) }),
  );

  for (const { path, type, url } of ASSETS) {
    const content = readFileSync(new URL(url));
    app.get(path, async (_, reply) => reply.type(type).header('cache-control', 'max-age=3600').send(content));
  }

  await app.register(entrancePages, parts);
  await app.register(async signedIn => {
    // Not sooner, since the first of two taps may have ended the session.
    signedIn.addHook('preHandler', requireSession);
    const byAccount = signedIn.rateLimit({
      ...LIMITS.changes,
      keyGenerator: request => accountOf(request).id,
      allowList: request => request.method !== 'POST',
    });
    signedIn.addHook('preHandler', byAccount);
    for (const routes of [homePages, stationPages, accountPages]) await signedIn.register(routes, parts);
  });
}
