import { hangUp } from './connection.js';
import { openRoom } from './room.js';

/** @import { CloseReason } from '../../core/relay/protocol.js' */
/** @import { Token } from '../store/tokens.js' */
/** @import { Member, Pass, Room } from './room.js' */
/** @typedef {'operator' | 'companion'} Side */
/** @typedef {ReturnType<typeof createHub>} Hub */

/** How often `tick` is to be called, and so how long a revoked connection can last. */
export const HUB_TICK_MS = 250;
const HOUSEKEEPING_MS = 3_600_000;

/**
 * Admits connections to the stations that are online, and cuts those whose right has ended.
 * @param {object} options
 * @param {import('../store/index.js').Store} options.store
 * @param {(error: unknown) => void} [options.onError] Told when routine writes begin to fail.
 * @param {() => number} [options.now]
 * @param {() => number} [options.monotonic]
 */
export function createHub({ store, onError = () => {}, now = Date.now, monotonic = () => performance.now() }) {
  /** @type {Map<string, Room>} */
  const rooms = new Map();
  /** @type {Set<import('../store/transmissions.js').Transmission>} Saved together: all stations key in the same instant. */
  const unsaved = new Set();
  /** @type {Map<number, Token>} By id: those that have been used since the last save. */
  const used = new Map();
  let accessChanges = store.countAccessChanges();
  let tidiedMs = -Infinity;
  let isFailing = false;

  /** Operators first, so that each is closed for its own reason. @returns {Member[]} */
  const members = () => [...rooms.values()].flatMap(room => [...room.operators(), room.companion]);

  /** @param {Side} side @param {string} stationId @param {string} secret @returns {Pass | CloseReason} */
  function judge(side, stationId, secret) {
    const token = store.tokens.find(side === 'companion' ? 'companion' : 'app', secret);
    if (!token) return 'tokenRefused';
    const role = store.stations.roleOf(stationId, token.account.id);
    if (role === null || role === 'pending') return 'notAllowed';
    if (side === 'companion' && (role !== 'owner' || token.stationId !== stationId)) return 'notAllowed';
    return { secret, token, stationId, role };
  }

  function cutRevoked() {
    const count = store.countAccessChanges();
    if (count === accessChanges) return;
    for (const { pass, connection } of members()) {
      const verdict = judge(pass.token.kind === 'companion' ? 'companion' : 'operator', pass.stationId, pass.secret);
      if (typeof verdict === 'string') connection.close(verdict);
      else if (verdict.role !== pass.role) connection.close('roleChanged');
    }
    accessChanges = count;
  }

  /** Counts a token's lifetime from now. @param {Token} token */
  const renew = token => void used.set(token.id, token);

  /** The routine writes. A full disk puts them off, and stops nobody who has a token. */
  function save() {
    const isTidyDue = monotonic() - tidiedMs >= HOUSEKEEPING_MS;
    if (isTidyDue) for (const { pass } of members()) renew(pass.token);
    if (!isTidyDue && used.size + unsaved.size === 0) return;
    try {
      const saved = store.withoutWaitingForDisk(() => {
        used.forEach(store.tokens.renew);
        if (isTidyDue) store.tokens.forgetExpired();
        if (isTidyDue) store.transmissions.forgetOld();
        return [...unsaved].map(one => ({ one, id: store.transmissions.save(one) }));
      });
      // Ids are kept only once the whole batch is in, so that a failed write can be tried again.
      for (const { one, id } of saved) one.id = id;
      unsaved.clear();
      used.clear();
      if (isTidyDue) tidiedMs = monotonic();
      isFailing = false;
    } catch (error) {
      if (!isFailing) onError(error);
      isFailing = true;
    }
  }

  return {
    /** @param {import('ws').WebSocket} socket @param {{side: Side, stationId: string, secret?: string}} claim */
    admit(socket, { side, stationId, secret = '' }) {
      const pass = judge(side, stationId, secret);
      if (typeof pass === 'string') return hangUp(socket, pass);
      renew(pass.token);
      const room = rooms.get(stationId);
      if (side === 'operator') return room ? room.join(socket, pass) : hangUp(socket, 'stationOffline');

      room?.companion.connection.close('replaced');
      const onEnd = () => void (rooms.delete(stationId), renew(pass.token));
      rooms.set(stationId, openRoom(socket, pass, { now, monotonic, record: one => void unsaved.add(one), onEnd }));
    },

    tick() {
      cutRevoked();
      for (const { connection } of members()) connection.tick();
      save();
    },

    cutRevoked,
    renew,

    /** @param {string} stationId */
    isOnline: stationId => rooms.has(stationId),

    /** The id of the token with which its companion is attached. @param {string} stationId */
    companionOf: stationId => rooms.get(stationId)?.companion.pass.token.id,

    /** @param {string} stationId */
    operatorsOf: stationId =>
      (rooms.get(stationId)?.operators() ?? []).map(({ pass, sinceMs, airTime }) => ({
        call: pass.token.account.call,
        role: pass.role,
        sinceMs,
        onAir: airTime.isOnAir(),
      })),

    close() {
      for (const { connection } of members()) connection.close('relayStopped');
      save();
    },
  };
}
