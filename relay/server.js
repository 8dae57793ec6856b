import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { api } from './api.js';
import { createHub } from './forwarding/hub.js';
import { forwarding } from './forwarding/index.js';
import { pages } from './pages/index.js';
import { createPasswordChecks } from './passwordChecks.js';
import { tooManyAttempts } from './refusal.js';

/** @typedef {import('./store/index.js').Store} Store */
/** @typedef {{cert: Buffer, key: Buffer}} Certificate */
/** @typedef {{store: Store, hub: import('./forwarding/hub.js').Hub, passwords: import('./passwordChecks.js').PasswordChecks}} Parts */

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  styleSrc: ["'self'"],
  imgSrc: ["'self'"],
  fontSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/**
 * The relay, ready to listen. Closing it leaves the store open.
 * @param {object} options
 * @param {Store} options.store
 * @param {Certificate} [options.certificate] Without one it speaks plain HTTP.
 * @param {string} [options.proxy] The address whose X-Forwarded headers are believed.
 */
export async function createRelay({ store, certificate, proxy }) {
  const app = Fastify({
    ...(certificate && { https: certificate }),
    trustProxy: proxy ?? false,
    logger: { level: 'error', stream: process.stderr },
    bodyLimit: 16 * 1024,
    requestTimeout: 30_000,
    forceCloseConnections: true,
    ajv: { customOptions: { coerceTypes: false } },
  });

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // A club's other sites are not ours to decide for.
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_, { ttl }) => tooManyAttempts(Math.ceil(ttl / 1000)),
  });

  const hub = createHub({ store, onError: error => app.log.error(error) });
  /** @type {Parts} */
  const parts = { store, hub, passwords: createPasswordChecks(app, store) };

  app.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));
  // Whatever a request has revoked is cut before the answer, so the next page shows it gone.
  app.addHook('onSend', async ({ method }) => void (method === 'POST' && hub.cutRevoked()));

  await forwarding(app, parts);
  for (const routes of [api, pages]) await app.register(routes, parts);
  return app;
}
