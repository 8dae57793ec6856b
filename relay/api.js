import { LIMITS } from './limits.js';
import { PATIENCE } from './passwordQueue.js';
import { noteFailure, Refusal } from './refusal.js';

/** @typedef {import('fastify').FastifyRequest} Request */

const text = (/** @type {number} */ maxLength) => ({ type: 'string', maxLength });

/** @param {Record<string, object>} properties */
const body = properties => ({ body: { type: 'object', required: Object.keys(properties), properties } });

/** @param {Request} request */
export const bearerOf = request => /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/**
 * What the app and the companion call. It takes bearer tokens only, never the pages' cookie.
 * @param {import('fastify').FastifyInstance} app @param {import('./server.js').Parts} parts
 */
export async function api(app, { store, hub, passwords }) {
  const refused = () => new Refusal(401, 'Sign-in refused.', { status: 'refused' });

  /** @param {Request} request */
  function tokenOf(request) {
    const token = store.tokens.find('app', bearerOf(request));
    if (!token) throw refused();
    return token;
  }

  /** @param {number} accountId */
  function accessOf(accountId) {
    const all = store.stations.of(accountId);
    /** @type {import('../core/relay/protocol.js').RelayStation[]} */
    const stations = all
      .filter(({ role }) => role !== 'pending')
      .map(({ id, name, role }) => ({
        id,
        name,
        role: role === 'listen' ? 'listen' : 'full',
        owner: role === 'owner',
        online: hub.isOnline(id),
      }));
    return { stations, isPending: stations.length === 0 && all.length > 0 };
  }

  app.setErrorHandler(async (/** @type {import('fastify').FastifyError} */ error, _, reply) => {
    const refusal = noteFailure(reply, error);
    return refusal?.detail ?? { message: reply.statusCode < 500 ? error.message : 'The relay failed.' };
  });

  app.get('/healthz', async () => {
    store.proveWritable();
    return { status: 'ok' };
  });

  app.post(
    '/api/sign-in',
    { schema: body({ relayUser: text(1024), relayPassword: text(1024) }) },
    async (request, reply) => {
      const { relayUser, relayPassword } = /** @type {{relayUser: string, relayPassword: string}} */ (request.body);
      const account = await passwords.authenticate(request, relayUser, relayPassword, PATIENCE.app);
      if (!account) throw refused();
      const { stations, isPending } = accessOf(account.id);
      // A token opens only what its account may use, so one who waits can have it, to ask again without the password.
      const token = store.tokens.issue({ kind: 'app', accountId: account.id });
      if (isPending) return reply.code(403).send({ status: 'pending', token });
      const role = ['full', 'listen'].find(best => stations.some(station => station.role === best)) ?? null;
      return { token, role, stations };
    },
  );

  app.post('/api/sign-out', async request => {
    store.tokens.revoke(tokenOf(request));
    return {};
  });

  app.get('/api/stations', async (request, reply) => {
    const token = tokenOf(request);
    hub.renew(token);
    const { stations, isPending } = accessOf(token.account.id);
    return isPending ? reply.code(403).send({ status: 'pending' }) : { stations };
  });

  app.post(
    '/api/stations/:stationId/companion-tokens',
    { onRequest: app.rateLimit(LIMITS.changes), schema: body({ label: text(64) }) },
    async (request, reply) => {
      const { stationId } = /** @type {{stationId: string}} */ (request.params);
      const { label } = /** @type {{label: string}} */ (request.body);
      const accountId = tokenOf(request).account.id;
      if (store.stations.roleOf(stationId, accountId) !== 'owner')
        return reply.code(403).send({ status: 'notAllowed' });
      return { token: store.tokens.issue({ kind: 'companion', accountId, stationId, label }) };
    },
  );
}
