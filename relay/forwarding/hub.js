import { hangUp } from './connection.js';
import { openRoom } from './room.js';

/** @import { CloseReason } from '../../core/relay/protocol.js' */
/** @import { Member, Pass, Room } from './room.js' */
/** @typedef {'operator' | 'companion'} Side */
/** @typedef {ReturnType<typeof createHub>} Hub */

/** How often `tick` is to be called, and so how long a revoked connection can last. */
export const HUB_TICK_MS = 250;
const HOUSEKEEPING_MS = 3_600_000;

/**
 * Admits connections to the stations that are online, and cuts those whose right has ended.
 * @param {{store: import('../store/index.js').Store, now?: () => number, monotonic?: () => number}} options
 */
export function createHub({ store, now = Date.now, monotonic = () => performance.now() }) {
  /** @type {Map<string, Room>} */
  const rooms = new Map();
  /** @type {Set<import('../store/transmissions.js').Transmission>} Saved together: all stations key in the same instant. */
  const unsaved = new Set();
  let accessChanges = store.countAccessChanges();
  let tidiedMs = -Infinity;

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

  function saveTransmissions() {
    if (unsaved.size === 0) return;
    // Ids are kept only once the whole batch is in, so that a failed write can be tried again.
    const saved = store.withoutWaitingForDisk(() =>
      [...unsaved].map(one => ({ one, id: store.transmissions.save(one) })),
    );
    for (const { one, id } of saved) one.id = id;
    unsaved.clear();
  }

  function keepHouse() {
    if (monotonic() - tidiedMs < HOUSEKEEPING_MS) return;
    tidiedMs = monotonic();
    store.withoutWaitingForDisk(() => {
      for (const { pass } of members()) store.tokens.renew(pass.token);
      store.tokens.forgetExpired();
      store.transmissions.forgetOld();
    });
  }

  return {
    /** @param {import('ws').WebSocket} socket @param {{side: Side, stationId: string, secret?: string}} claim */
    admit(socket, { side, stationId, secret = '' }) {
      const pass = judge(side, stationId, secret);
      if (typeof pass === 'string') return hangUp(socket, pass);
      store.withoutWaitingForDisk(() => store.tokens.renew(pass.token));
      const room = rooms.get(stationId);
      if (side === 'operator') return room ? room.join(socket, pass) : hangUp(socket, 'stationOffline');

      room?.companion.connection.close('replaced');
      const onEnd = () => void rooms.delete(stationId);
      rooms.set(stationId, openRoom(socket, pass, { now, monotonic, record: one => void unsaved.add(one), onEnd }));
    },

    tick() {
      cutRevoked();
      for (const { connection } of members()) connection.tick();
      saveTransmissions();
      keepHouse();
    },

    /** @param {string} stationId */
    isOnline: stationId => rooms.has(stationId),

    /** @param {string} stationId */
    operatorsOf: stationId =>
      (rooms.get(stationId)?.operators() ?? []).map(({ pass, sinceMs, onAir }) => ({
        call: pass.token.account.call,
        role: pass.role,
        sinceMs,
        onAir: onAir !== null,
      })),

    close() {
      for (const { connection } of members()) connection.close('relayStopped');
      saveTransmissions();
    },
  };
}
