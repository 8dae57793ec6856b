import { field, goTo, param, render } from './page.js';
import { checkStationName, normalizeStationName, RULES } from './rules.js';
import { accountOf } from './session.js';

/**
 * Asks a station's owner for access, unless that has been done, and says how the matter stands.
 * @param {import('../store/index.js').Store} store @param {import('fastify').FastifyReply} reply @param {string} stationId @param {number} accountId
 */
export function askForAccess(store, reply, stationId, accountId) {
  store.stations.askToJoin(stationId, accountId);
  return goTo(reply, '/', store.stations.roleOf(stationId, accountId) === 'pending' ? 'asked' : 'hasAccess');
}

/** An account's stations: its own, and those of others. @param {import('fastify').FastifyInstance} app @param {import('../server.js').Parts} parts */
export async function homePages(app, { store, hub }) {
  /** @param {import('fastify').FastifyReply} reply @param {object} [form] */
  function renderHome(reply, form) {
    const mine = store.stations.of(accountOf(reply.request).id).map(station => ({
      ...station,
      online: hub.isOnline(station.id),
      waiting: station.role === 'owner' && store.stations.guestsOf(station.id).filter(g => g.role === 'pending').length,
    }));
    return render(reply, 'home', {
      owned: mine.filter(({ role }) => role === 'owner'),
      joined: mine.filter(({ role }) => role !== 'owner'),
      others: store.stations.all().filter(({ id }) => !mine.some(station => station.id === id)),
      ...form,
    });
  }

  /** @param {string} name @param {number} ownerId */
  function checkNewStation(name, ownerId) {
    if (store.stations.isNameTaken(name)) return 'Another station on this relay has this name.';
    if (store.stations.of(ownerId).filter(({ role }) => role === 'owner').length >= RULES.stationsPerOwner) {
      return `An account can own ${RULES.stationsPerOwner} stations. Delete one first.`;
    }
    return checkStationName(name);
  }

  app.get('/', async (_, reply) => renderHome(reply));

  app.post('/stations', async (request, reply) => {
    const name = normalizeStationName(field(request, 'name'));
    const ownerId = accountOf(request).id;
    const error = checkNewStation(name, ownerId);
    if (error) return renderHome(reply.code(400), { values: { name }, errors: { name: error } });
    return goTo(reply, `/stations/${store.stations.create(name, ownerId)}`, 'stationAdded');
  });

  app.post('/access', async (request, reply) => {
    const station = store.stations.find(field(request, 'station'));
    if (!station) return renderHome(reply.code(400), { errors: { station: 'Choose a station from the list.' } });
    return askForAccess(store, reply, station.id, accountOf(request).id);
  });

  app.post('/access/:stationId/leave', async (request, reply) => {
    store.stations.removeGuest(param(request, 'stationId'), accountOf(request).id);
    return goTo(reply, '/', 'left');
  });
}
