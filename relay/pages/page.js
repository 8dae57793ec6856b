import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { RULES } from './rules.js';
import { sessionOf } from './session.js';

/** @typedef {import('fastify').FastifyRequest} Request */
/** @typedef {import('fastify').FastifyReply} Reply */

/** `<%= %>` escapes; `<%~ %>` is used only to nest one view in another. */
const eta = new Eta({ views: fileURLToPath(new URL('views', import.meta.url)), cache: true });

/** A redirect names its notice by key, so an address cannot put its own words on a page. */
const NOTICES = {
  registered: 'Your account is ready.',
  asked: 'Request sent. You can connect once the owner approves it.',
  hasAccess: 'You have access to that station already.',
  left: 'Done. You no longer have or await access to that station.',
  stationAdded: 'Station added.',
  stationDeleted: 'Station deleted.',
  roleSet: 'Access saved.',
  guestRemoved: 'Access removed.',
  companionRevoked: 'That companion is signed out.',
  passwordChanged: 'Password changed. Every other browser, app and companion must sign in again.',
  accountDeleted: 'Your account is deleted.',
};

/** A form's field. A missing or repeated one reads as empty. @param {Request} request @param {string} name */
export function field(request, name) {
  const value = /** @type {Record<string, unknown> | undefined} */ (request.body)?.[name];
  return typeof value === 'string' ? value : '';
}

/** @param {Request} request @param {string} name */
export const param = (request, name) => /** @type {Record<string, string>} */ (request.params)[name];

/** @param {Request} request @param {string} name */
export const query = (request, name) => String(/** @type {Record<string, unknown>} */ (request.query)[name] ?? '');

/** @param {Record<string, string | undefined>} errors */
export const hasErrors = errors => Object.values(errors).some(Boolean);

/** @param {number} utcMs */
const formatUtc = utcMs => new Date(utcMs).toISOString().slice(0, 19).replace('T', ' ');

/** @param {Reply} reply @param {string} view @param {object} [data] */
export function render(reply, view, data) {
  const { request } = reply;
  const html = eta.render(view, {
    account: sessionOf(request)?.account,
    address: request.protocol === 'https' ? request.host : `http://${request.host}`,
    origin: `${request.protocol}://${request.host}`,
    csrf: reply.generateCsrf(),
    notice: new Map(Object.entries(NOTICES)).get(query(request, 'done')),
    rules: RULES,
    formatUtc,
    errors: {},
    values: {},
    ...data,
  });
  return reply.type('text/html; charset=utf-8').send(html);
}

/** After a change, so that reloading does not repeat it. @param {Reply} reply @param {string} path @param {keyof typeof NOTICES} [notice] */
export const goTo = (reply, path, notice) => reply.redirect(notice ? `${path}?done=${notice}` : path, 303);
