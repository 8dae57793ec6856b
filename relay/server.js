import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { api } from './api.js';
import { createHub } from './forwarding/hub.js';
import { forwarding } from './forwarding/index.js';
import { pages } from './pages/index.js';

/** @typedef {import('./store/index.js').Store} Store */
/** @typedef {{cert: Buffer, key: Buffer}} Certificate */
/** @typedef {Record<keyof typeof LIMITS, import('fastify').onRequestAsyncHookHandler>} Limits */
/** @typedef {{store: Store, hub: import('./forwarding/hub.js').Hub, limits: Limits}} Parts */

/** For each network address. Everything that checks a password shares one count. */
const LIMITS = {
  password: { max: 20, timeWindow: '5 minutes' },
  registration: { max: 20, timeWindow: '1 hour' },
  change: { max: 60, timeWindow: '1 minute' },
};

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
    errorResponseBuilder: (_, { after }) =>
      Object.assign(new Error(`Too many attempts. Try again in ${after}.`), { statusCode: 429 }),
  });
  app.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));

  /** @type {Parts} */
  const parts = {
    store,
    hub: createHub({ store }),
    limits: {
      password: app.rateLimit(LIMITS.password),
      registration: app.rateLimit(LIMITS.registration),
      change: app.rateLimit(LIMITS.change),
    },
  };

  app.get('/healthz', async () => {
    // It throws if the database cannot be read.
    store.countAccessChanges();
    return { status: 'ok' };
  });
  await forwarding(app, parts);
  for (const routes of [api, pages]) await app.register(routes, parts);
  return app;
}
