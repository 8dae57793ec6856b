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
export async function api(app, { store, hub, limits }) {
  /** @param {number} accountId @returns {import('../core/relay/protocol.js').RelayStation[]} */
  const stationsOpenTo = accountId =>
    store.stations
      .of(accountId)
      .filter(({ role }) => role !== 'pending')
      .map(({ id, name, role }) => ({
        id,
        name,
        role: role === 'listen' ? 'listen' : 'full',
        owner: role === 'owner',
        online: hub.isOnline(id),
      }));

  app.post(
    '/api/sign-in',
    { onRequest: limits.password, schema: body({ relayUser: text(1024), relayPassword: text(1024) }) },
    async (request, reply) => {
      const { relayUser, relayPassword } = /** @type {{relayUser: string, relayPassword: string}} */ (request.body);
      const account = await store.accounts.authenticate(relayUser, relayPassword);
      if (!account) return reply.code(401).send({ status: 'refused' });
      const stations = stationsOpenTo(account.id);
      if (stations.length === 0) return reply.code(403).send({ status: 'pending' });
      const role = stations.some(station => station.role === 'full') ? 'full' : 'listen';
      return { token: store.tokens.issue({ kind: 'app', accountId: account.id }), role, stations };
    },
  );

  app.get('/api/stations', async (request, reply) => {
    const token = store.tokens.find('app', bearerOf(request));
    if (!token) return reply.code(401).send({ status: 'refused' });
    const stations = stationsOpenTo(token.account.id);
    return stations.length > 0 ? { stations } : reply.code(403).send({ status: 'pending' });
  });

  app.post(
    '/api/stations/:stationId/companion-tokens',
    { onRequest: limits.change, schema: body({ label: text(64) }) },
    async (request, reply) => {
      const { stationId } = /** @type {{stationId: string}} */ (request.params);
      const { label } = /** @type {{label: string}} */ (request.body);
      const token = store.tokens.find('app', bearerOf(request));
      if (!token) return reply.code(401).send({ status: 'refused' });
      const accountId = token.account.id;
      if (store.stations.roleOf(stationId, accountId) !== 'owner')
        return reply.code(403).send({ status: 'notAllowed' });
      return { token: store.tokens.issue({ kind: 'companion', accountId, stationId, label }) };
    },
  );
}
