import { readFileSync } from 'node:fs';
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import { accountPages } from './account.js';
import { entrancePages } from './entrance.js';
import { homePages } from './home.js';
import { PageError, render } from './page.js';
import { COOKIE_OPTIONS, loadSession, requireSession } from './session.js';
import { stationPages } from './station.js';

const FONT = '@fontsource/atkinson-hyperlegible-mono/files/atkinson-hyperlegible-mono-latin-500-normal.woff2';

const ASSETS = [
  { path: '/style.css', type: 'text/css; charset=utf-8', url: import.meta.resolve('./assets/style.css') },
  { path: '/mark.svg', type: 'image/svg+xml', url: import.meta.resolve('./assets/mark.svg') },
  { path: '/mono.woff2', type: 'font/woff2', url: import.meta.resolve(FONT) },
];

/** @param {import('fastify').FastifyError} error */
function explain(error) {
  if (error instanceof PageError || error.statusCode === 429) return error.message;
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
  app.addHook('onRoute', route => {
    if (route.method === 'POST') route.onRequest ??= parts.limits.change;
  });

  app.setNotFoundHandler(async () => {
    throw new PageError(404, 'There is no page at this address.');
  });
  app.setErrorHandler(async (/** @type {import('fastify').FastifyError} */ error, request, reply) => {
    const status = error.statusCode ?? 500;
    if (status >= 500) request.log.error(error);
    return render(reply.code(status), 'problem', { message: explain(error) });
  });

  for (const { path, type, url } of ASSETS) {
    const content = readFileSync(new URL(url));
    app.get(path, async (_, reply) => reply.type(type).header('cache-control', 'max-age=3600').send(content));
  }

  await app.register(entrancePages, parts);
  await app.register(async signedIn => {
    signedIn.addHook('onRequest', requireSession);
    for (const routes of [homePages, stationPages, accountPages]) await signedIn.register(routes, parts);
  });
}
