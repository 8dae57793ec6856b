import { hostname } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { UserError } from '../../system/userError.js';
import { spreadBackoffMs } from '../../core/link/backoff.js';
import { relayOrigin } from '../../core/relay/address.js';
import { createRelayApi } from '../../core/relay/api.js';
import { RelayError } from '../../core/relay/protocol.js';
import { describeProblem, networkProblemOf } from './problems.js';

/** @import { RelayStation } from '../../core/relay/protocol.js' */
/** @typedef {{origin: string, stationId: string, stationName: string, token: string}} RelayConfig What the companion stores. */

/** About two minutes, in which a relay signs in a whole club. */
const MAX_BUSY_ANSWERS = 50;

/** @type {import('../../core/relay/api.js').SendRequest} */
async function send({ url, timeoutMs, ...request }) {
  try {
    // A redirect would carry the password to a host that the owner never named.
    const reply = await fetch(url, { ...request, redirect: 'manual', signal: AbortSignal.timeout(timeoutMs) });
    return { status: reply.status, text: await reply.text() };
  } catch (error) {
    throw new RelayError(networkProblemOf(/** @type {Error} */ (error)));
  }
}

/** @template T @param {() => Promise<T>} ask @returns {Promise<T>} */
async function whileBusy(ask) {
  for (let attempt = 0; ; attempt++) {
    try {
      return await ask();
    } catch (error) {
      if (!(error instanceof RelayError && error.code === 'busy') || attempt === MAX_BUSY_ANSWERS) throw error;
      await sleep(spreadBackoffMs(attempt, error.retryAfterMs));
    }
  }
}

/**
 * Signs a station's owner in, and trades the password for a token that can only attach the chosen station.
 * @param {object} options
 * @param {string} options.address As typed.
 * @param {() => Promise<{user: string, password: string}>} options.askCredentials Called once the address is known to be safe.
 * @param {(owned: RelayStation[]) => Promise<RelayStation>} options.chooseStation Given one station or more.
 * @returns {Promise<RelayConfig>}
 */
export async function signInToRelay({ address, askCredentials, chooseStation }) {
  try {
    const origin = relayOrigin(address);
    const api = createRelayApi(origin, send);
    const { user, password } = await askCredentials();
    const { token, stations } = await whileBusy(() => api.signIn(user, password));
    try {
      const owned = stations.filter(station => station.owner);
      if (!token || owned.length === 0) throw new RelayError('noOwnStation');
      const { id, name } = await chooseStation(owned);
      const label = hostname().slice(0, 64);
      return { origin, stationId: id, stationName: name, token: await api.issueCompanionToken(token, id, label) };
    } finally {
      // Nothing keeps this token, so a failure to revoke it exposes nothing.
      if (token) await api.signOut(token).catch(() => {});
    }
  } catch (error) {
    if (!(error instanceof RelayError)) throw error;
    throw new UserError(describeProblem(error.code));
  }
}
