import { RelayError } from './protocol.js';

/** @typedef {import('./protocol.js').RelayStation} RelayStation */
/** @typedef {{url: string, method: string, headers: Record<string, string>, body?: string, timeoutMs: number}} Request */
/** @typedef {(request: Request) => Promise<{status: number, text: string}>} SendRequest Rejects with a `code`. */
/** @typedef {{status?: unknown, token?: unknown, stations?: RelayStation[], retryAfterSec?: unknown}} Reply */
/** @typedef {{stations: RelayStation[], isPending: boolean}} Access Pending: no station yet, but a request that waits. */

const TIMEOUT_MS = 10_000;

/** @type {Record<number, string>} */
const CODE_BY_STATUS = { 401: 'refused', 429: 'tooManyAttempts' };
/** The refusals that a relay names, since a proxy or another server may give the same HTTP status. @type {Record<number, string[]>} */
const NAMED_BY_STATUS = { 403: ['notAllowed'], 503: ['busy', 'cannotSave'] };
const MAX_RETRY_AFTER_SEC = 3600;

const bearer = (/** @type {string} */ token) => ({ authorization: `Bearer ${token}` });

/** @param {RelayStation} station */
const isStation = station =>
  typeof station?.id === 'string' && typeof station.name === 'string' && ['full', 'listen'].includes(station.role);

/**
 * A relay's HTTP interface, for the app and the companion. Every call rejects with a `RelayError`: refused, notAllowed,
 * tooManyAttempts, busy, cannotSave, certificate, unreachable or notARelay.
 * @param {string} origin From `relayOrigin`.
 * @param {SendRequest} send
 */
export function createRelayApi(origin, send) {
  /** @param {string} path @param {{token?: string, json?: object}} options @returns {Promise<Reply>} */
  async function call(path, { token, json }) {
    const { status, text } = await send({
      url: origin + path,
      method: json ? 'POST' : 'GET',
      headers: { ...(token && bearer(token)), ...(json && { 'content-type': 'application/json' }) },
      body: json && JSON.stringify(json),
      timeoutMs: TIMEOUT_MS,
    }).catch(error => {
      throw new RelayError(error.code === 'certificate' ? 'certificate' : 'unreachable');
    });
    const reply = parseReply(text);
    if (status === 200 || (status === 403 && reply.status === 'pending')) return reply;
    const named = NAMED_BY_STATUS[status]?.find(code => code === reply.status);
    // A proxy answers for a relay that is restarting.
    const code = named ?? CODE_BY_STATUS[status] ?? (status >= 500 ? 'unreachable' : 'notARelay');
    throw new RelayError(code, 1000 * Math.min(MAX_RETRY_AFTER_SEC, Number(reply.retryAfterSec) || 0));
  }

  return {
    /** The token is null only from an older relay, which gives none before approval. @param {string} relayUser @param {string} relayPassword */
    async signIn(relayUser, relayPassword) {
      const reply = await call('/api/sign-in', { json: { relayUser, relayPassword } });
      const access = accessOf(reply);
      return { ...access, token: access.isPending && !reply.token ? null : tokenOf(reply) };
    },

    /** What the token opens now. @param {string} token */
    readAccess: async token => accessOf(await call('/api/stations', { token })),

    /** Revokes the token. @param {string} token */
    signOut: async token => void (await call('/api/sign-out', { token, json: {} })),

    /** Trades the owner's token for one that can only attach this station. @param {string} token @param {string} stationId @param {string} label */
    issueCompanionToken: async (token, stationId, label) =>
      tokenOf(await call(`${stationPath(stationId)}/companion-tokens`, { token, json: { label } })),
  };
}

/**
 * Where to open the WebSocket. The token goes in a header, because proxies log addresses.
 * @param {{origin: string, token: string, stationId: string}} grant @param {'operator' | 'companion'} side
 */
export const socketRequest = ({ origin, token, stationId }, side) => ({
  url: `${origin.replace(/^http/, 'ws')}${stationPath(stationId)}/${side}`,
  headers: bearer(token),
});

const stationPath = (/** @type {string} */ stationId) => `/api/stations/${encodeURIComponent(stationId)}`;

/** @param {string} text @returns {Reply} */
function parseReply(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/** @param {Reply} reply */
function tokenOf({ token }) {
  if (typeof token !== 'string' || !/^[\w-]+$/.test(token)) throw new RelayError('notARelay');
  return token;
}

/** @param {Reply} reply @returns {Access} */
function accessOf({ status, stations }) {
  if (status === 'pending') return { stations: [], isPending: true };
  if (!Array.isArray(stations) || !stations.every(isStation)) throw new RelayError('notARelay');
  return { stations, isPending: false };
}
