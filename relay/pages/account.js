import { field, goTo, hasErrors, render } from './page.js';
import { checkPassword } from './rules.js';
import { accountOf, endSession, startSession } from './session.js';

/** Changing the password and deleting the account. @param {import('fastify').FastifyInstance} app @param {import('../server.js').Parts} parts */
export async function accountPages(app, { store, passwords }) {
  /** @param {import('fastify').FastifyRequest} request */
  async function checkCurrentPassword(request) {
    const account = await passwords.authenticate(request, accountOf(request).login, field(request, 'current'));
    return account ? undefined : 'That is not your current password.';
  }

  /** @param {import('fastify').FastifyReply} reply @param {object} [errors] */
  function renderDeletion(reply, errors = {}) {
    const owned = store.stations.of(accountOf(reply.request).id).filter(({ role }) => role === 'owner');
    return render(reply, 'delete-account', { owned, errors });
  }

  app.get('/account', async (_, reply) => render(reply, 'account'));

  app.post('/account', async (request, reply) => {
    const password = field(request, 'password');
    const passwordHash = await passwords.hash(request, password);
    const errors = { current: await checkCurrentPassword(request), password: checkPassword(password) };
    if (hasErrors(errors)) return render(reply.code(400), 'account', { errors });
    store.accounts.setPassword(accountOf(request).id, passwordHash);
    startSession(store, reply, accountOf(request).id);
    return goTo(reply, '/account', 'passwordChanged');
  });

  app.get('/account/delete', async (_, reply) => renderDeletion(reply));

  app.post('/account/delete', async (request, reply) => {
    const current = await checkCurrentPassword(request);
    if (current) return renderDeletion(reply.code(400), { current });
    store.accounts.remove(accountOf(request).id);
    endSession(store, reply);
    return goTo(reply, '/sign-in', 'accountDeleted');
  });
}
