import { normalizeCallsign } from '../../core/callsign.js';
import { hashPassword } from '../store/passwords.js';
import { field, goTo, hasErrors, query, render } from './page.js';
import { checkCallsign, checkPassword } from './rules.js';
import { endSession, startSession } from './session.js';

const TAKEN = 'This callsign has an account. If it is yours, sign in, or ask the administrator for a new password.';

/** Signing in and out, and registering. @param {import('fastify').FastifyInstance} app @param {import('../server.js').Parts} parts */
export async function entrancePages(app, { store, limits }) {
  app.get('/sign-in', async (_, reply) => render(reply, 'sign-in'));

  app.post('/sign-in', { onRequest: limits.password }, async (request, reply) => {
    const call = field(request, 'call');
    const account = await store.accounts.authenticate(call, field(request, 'password'));
    if (!account) {
      const errors = { password: 'Sign-in refused. Check the callsign and the password.' };
      return render(reply.code(401), 'sign-in', { values: { call }, errors });
    }
    startSession(store, reply, account.id);
    return goTo(reply, '/');
  });

  app.post('/sign-out', async (_, reply) => {
    endSession(store, reply);
    return goTo(reply, '/sign-in');
  });

  app.get('/register', async (request, reply) =>
    render(reply, 'register', { stations: store.stations.all(), values: { station: query(request, 'station') } }),
  );

  app.post('/register', { onRequest: limits.registration }, async (request, reply) => {
    const call = normalizeCallsign(field(request, 'call'));
    const station = field(request, 'station');
    const password = field(request, 'password');
    // Hashing comes first, so that nothing can change between the checks and the insert.
    const passwordHash = await hashPassword(password);
    const errors = {
      call: checkCallsign(call) ?? (store.accounts.find(call) ? TAKEN : undefined),
      station: station && !store.stations.find(station) ? 'That station is no longer on this relay.' : undefined,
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
