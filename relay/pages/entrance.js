import { normalizeCallsign } from '../../core/callsign.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { askForAccess } from './home.js';
import { field, goTo, hasErrors, query, render } from './page.js';
import { checkCallsign, checkPassword } from './rules.js';
import { endSession, sessionOf, startSession } from './session.js';

const STATION_GONE = 'That station is no longer on this relay.';
const TAKEN = 'This callsign has an account. If it is yours, sign in, or ask the administrator for a new password.';

/** Signing in and out, and registering. @param {import('fastify').FastifyInstance} app @param {import('../server.js').Parts} parts */
export async function entrancePages(app, { store, passwords }) {
  app.get('/sign-in', async (request, reply) =>
    render(reply, 'sign-in', { invitedTo: store.stations.find(query(request, 'station')) }),
  );

  app.post('/sign-in', async (request, reply) => {
    const call = field(request, 'call');
    const account = await passwords.authenticate(request, call, field(request, 'password'));
    const invitedTo = store.stations.find(field(request, 'station'));
    if (!account) {
      const errors = { password: 'Sign-in refused. Check the callsign and the password.' };
      return render(reply.code(401), 'sign-in', { invitedTo, values: { call }, errors });
    }
    startSession(store, reply, account.id);
    return invitedTo ? askForAccess(store, reply, invitedTo.id, account.id) : goTo(reply, '/');
  });

  app.post('/sign-out', async (_, reply) => {
    endSession(store, reply);
    return goTo(reply, '/sign-in');
  });

  // With a station, this is the link that an owner sends to guests.
  app.get('/register', async (request, reply) => {
    const station = query(request, 'station');
    const invitedTo = store.stations.find(station);
    if (station && !invitedTo) throw new Refusal(404, `${STATION_GONE} Ask its owner for a new link.`);
    const account = sessionOf(request)?.account;
    if (!account || !invitedTo)
      return render(reply, 'register', { stations: store.stations.all(), values: { station } });
    if (store.stations.roleOf(station, account.id)) return askForAccess(store, reply, station, account.id);
    return render(reply, 'invitation', { invitedTo });
  });

  app.post('/register', { onRequest: app.rateLimit(LIMITS.registrations) }, async (request, reply) => {
    const call = normalizeCallsign(field(request, 'call'));
    const station = field(request, 'station');
    const password = field(request, 'password');
    // Hashing comes first, so that nothing can change between the checks and the insert.
    const passwordHash = await passwords.hash(request, password);
    const errors = {
      call: checkCallsign(call) ?? (store.accounts.find(call) ? TAKEN : undefined),
      station: station && !store.stations.find(station) ? STATION_GONE : undefined,
      password: checkPassword(password),
    };
    if (hasErrors(errors)) {
      return render(reply.code(400), 'register', { stations: store.stations.all(), values: { call, station }, errors });
    }
    store.atomically(() => {
      const { id } = store.accounts.create({ call, passwordHash });
      if (station) store.stations.askToJoin(station, id);
      startSession(store, reply, id);
    });
    return goTo(reply, '/', station ? 'asked' : 'registered');
  });
}
