import { RelayError } from './protocol.js';

/** @typedef {import('./protocol.js').RelayStation} RelayStation */
/** @typedef {{url: string, method: string, headers: Record<string, string>, body?: string, timeoutMs: number}} Request */
/** @typedef {(request: Request) => Promise<{status: number, text: string}>} SendRequest Rejects with a `code`. */

const TIMEOUT_MS = 10_000;

/** @type {Record<number, string>} */
const CODE_BY_STATUS = { 401: 'refused', 429: 'tooManyAttempts' };

const bearer = (/** @type {string} */ token) => ({ authorization: `Bearer ${token}` });

/** @param {RelayStation} station */
const isStation = station =>
  typeof station?.id === 'string' && typeof station.name === 'string' && ['full', 'listen'].includes(station.role);

/**
 * A relay's HTTP interface, for the app and the companion. Every call rejects with a `RelayError`: refused, pending,
 * notAllowed, tooManyAttempts, certificate, unreachable or notARelay.
 * @param {string} origin From `relayOrigin`.
 * @param {SendRequest} send
 */
export function createRelayApi(origin, send) {
  /**
   * @param {string} path @param {{token?: string, json?: object}} options
   * @returns {Promise<{token?: unknown, stations?: RelayStation[]}>}
   */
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
    if (status in CODE_BY_STATUS) throw new RelayError(CODE_BY_STATUS[status]);
    // A proxy answers for a relay that is restarting.
    if (status >= 500) throw new RelayError('unreachable');
    const reply = parseReply(text);
    if (status === 403 && ['pending', 'notAllowed'].includes(reply.status)) throw new RelayError(reply.status);
    if (status !== 200) throw new RelayError('notARelay');
    return reply;
  }

  return {
    /** @param {string} relayUser @param {string} relayPassword */
    async signIn(relayUser, relayPassword) {
      const reply = await call('/api/sign-in', { json: { relayUser, relayPassword } });
      return { token: tokenOf(reply), stations: stationsOf(reply) };
    },

    /** The stations that the token opens now. @param {string} token */
    listStations: async token => stationsOf(await call('/api/stations', { token })),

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

/** @param {string} text */
function parseReply(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    throw new RelayError('notARelay');
  }
}

/** @param {{token?: unknown}} reply */
function tokenOf({ token }) {
  if (typeof token !== 'string' || !/^[\w-]+$/.test(token)) throw new RelayError('notARelay');
  return token;
}

/** @param {{stations?: RelayStation[]}} reply */
function stationsOf({ stations }) {
  if (!Array.isArray(stations) || !stations.every(isStation)) throw new RelayError('notARelay');
  return stations;
}
