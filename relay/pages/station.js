import { Refusal } from '../refusal.js';
import { field, goTo, param, query, render } from './page.js';
import { accountOf } from './session.js';

const TRANSMISSIONS_PER_PAGE = 20;

/** What an owner does with a station. @param {import('fastify').FastifyInstance} app @param {import('../server.js').Parts} parts */
export async function stationPages(app, { store, hub }) {
  /** @param {import('fastify').FastifyRequest} request */
  function ownStation(request) {
    const station = store.stations.find(param(request, 'stationId'));
    if (station?.ownerId !== accountOf(request).id) throw new Refusal(404, 'You own no station at this address.');
    return { ...station, path: `/stations/${station.id}` };
  }

  app.get('/stations/:stationId', async (request, reply) => {
    const station = ownStation(request);
    const guests = store.stations.guestsOf(station.id);
    const beforeId = Number(query(request, 'before')) || undefined;
    const transmissions = store.transmissions.list(station.id, { beforeId, count: TRANSMISSIONS_PER_PAGE + 1 });
    return render(reply, 'station', {
      station,
      online: hub.isOnline(station.id),
      connected: hub.operatorsOf(station.id),
      waiting: guests.filter(({ role }) => role === 'pending'),
      approved: guests.filter(({ role }) => role !== 'pending'),
      companions: store.tokens.companionsOf(station.id),
      attachedId: hub.companionOf(station.id),
      transmissions: transmissions.slice(0, TRANSMISSIONS_PER_PAGE),
      hasOlder: transmissions.length > TRANSMISSIONS_PER_PAGE,
    });
  });

  app.post('/stations/:stationId/guests/:accountId', async (request, reply) => {
    const station = ownStation(request);
    const accountId = Number(param(request, 'accountId'));
    const role = field(request, 'role');
    if (role === 'none') {
      store.stations.removeGuest(station.id, accountId);
      return goTo(reply, station.path, 'guestRemoved');
    }
    if (role !== 'full' && role !== 'listen') throw new Refusal(400, 'Choose full or listen-only access.');
    if (!store.stations.roleOf(station.id, accountId)) throw new Refusal(409, 'That request has been withdrawn.');
    store.stations.setRole(station.id, accountId, role);
    return goTo(reply, station.path, 'roleSet');
  });

  app.post('/stations/:stationId/companions/:tokenId/revoke', async (request, reply) => {
    const station = ownStation(request);
    store.tokens.revoke({ id: Number(param(request, 'tokenId')), stationId: station.id });
    return goTo(reply, station.path, 'companionRevoked');
  });

  app.get('/stations/:stationId/delete', async (request, reply) =>
    render(reply, 'delete-station', { station: ownStation(request) }),
  );

  app.post('/stations/:stationId/delete', async (request, reply) => {
    store.stations.remove(ownStation(request).id);
    return goTo(reply, '/', 'stationDeleted');
  });
}
