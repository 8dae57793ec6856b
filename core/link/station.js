import { decodePacket, encodePacket, randomId } from './packets.js';
import { levelDbOf } from './pcm.js';
import { createAudioFeed } from './station/audioFeed.js';
import { createDesk } from './station/desk.js';
import { createGuardedRig } from './station/guardedRig.js';
import { createSession } from './station/session.js';

/** @import { ServedRig } from '../cat/rigctldServer.js' */
/** @import { ModeName } from '../modes.js' */
/** @import { OutgoingPacket } from './packets.js' */
/** @import { Operator } from './station/desk.js' */
/** @import { AudioChunk, Output, PeerIdentity } from './types.js' */

/**
 * @typedef {object} Transport
 * @property {(peerId: PeerIdentity['id'], bytes: Uint8Array) => void} send
 * @property {(bytes: Uint8Array) => void} [broadcast] Carries audio once for all its peers.
 * @property {boolean} [lean] For a metered, reliable transport: lean audio, and no resends.
 *
 * @typedef {object} Peer
 * @property {Operator} operator
 * @property {ServedRig} rig
 * @property {Map<number, ReturnType<typeof createSession>>} sessions
 * @property {(packet: OutgoingPacket) => void} send
 *
 * @typedef {{ transport: Transport, feed: ReturnType<typeof createAudioFeed>, peers: Map<PeerIdentity['id'], Peer> }} Port
 * @typedef {ReturnType<typeof createStation>} Station
 */

const STATUS_MS = 1000;
/** A peer that is not talking to us yet is waiting for a status, which has the nonce. */
const INVITING_STATUS_MS = 200;
const TALKING_MS = 1500;
const KEPT_SESSIONS = 4;

/**
 * The station's end of the link: audio out to every peer, and one radio under a lease. It has no sockets or timers;
 * call `tick` every 10 to 50 ms.
 * @param {object} options
 * @param {() => number} options.now A clock that does not step. It need not be UTC.
 * @param {ServedRig | null} options.rig Null where the app keys by its own CAT, or the radio by VOX.
 * @param {Output} options.output
 * @param {{ live: boolean, call?: string, grid?: string }} options.info
 * @param {(mode: ModeName) => void} [options.onMode] The mode of the app that holds the rig, or of any app.
 * @param {(aheadMs: number) => void} [options.onUtc] How far that app's UTC is ahead of `now`, where the band is not live.
 * @param {number} [options.nonce] 32 random bits, new at every start.
 */
export function createStation({ now, rig, output, info, onMode = () => {}, onUtc = () => {}, nonce = randomId() }) {
  /** @type {Set<Port>} */
  const ports = new Set();
  const desk = createDesk({ rig, output, now, onChange });
  let statusCount = 0;
  let statusMs = -Infinity;
  let invitedMs = -Infinity;
  let reported = '';
  /** @type {Operator | null} */
  let reportedHolder = null;
  let junk = 0;
  let latest = { samples: /** @type {Int16Array} */ (new Int16Array(0)), atMs: -Infinity };

  const isTalking = (/** @type {Peer} */ peer) => now() - peer.operator.heardMs < TALKING_MS;

  function snapshot() {
    const { online, dialHz, mode } = desk.watch.reading();
    return {
      radio: /** @type {'none' | 'online' | 'offline'} */ (rig ? (online ? 'online' : 'offline') : 'none'),
      dialHz,
      radioMode: mode,
      onAir: desk.transmitter.onAir(),
      holderCall: desk.holder()?.call ?? '',
    };
  }

  /** @param {(peer: Peer) => boolean} isWanted */
  function sendStatus(isWanted) {
    const { live, call = '', grid = '' } = info;
    const shared = { sequence: ++statusCount, nonce, live, call, grid, ...snapshot() };
    for (const { transport, peers } of ports) {
      for (const peer of [...peers.values()].filter(isWanted)) {
        const holder = desk.holder() === peer.operator ? 'you' : desk.holder() ? 'other' : 'nobody';
        peer.send({ type: 'status', ...shared, holder, resends: !transport.lean });
      }
    }
  }

  function onChange() {
    const text = JSON.stringify(snapshot());
    if (text === reported && desk.holder() === reportedHolder) return;
    reported = text;
    reportedHolder = desk.holder();
    sendStatus(() => true);
  }

  /** @param {Peer} peer @param {number} session */
  function sessionOf({ sessions, operator, rig: guardedRig, send }, session) {
    const known = sessions.get(session);
    if (known) return known;
    const created = createSession({ session, operator, desk, rig: guardedRig, output, now, send, onMode, onUtc });
    sessions.set(session, created);
    if (sessions.size > KEPT_SESSIONS) sessions.delete([...sessions.keys()][0]);
    return created;
  }

  /** @param {Transport} transport */
  function attach(transport) {
    /** @type {Port} */
    const port = { transport, feed: createAudioFeed(transport.lean ? 'lean' : 'pcm'), peers: new Map() };
    const { peers, feed } = port;
    ports.add(port);

    /** Ends at once whatever the peer has on the air. @param {PeerIdentity['id']} id */
    function leave(id) {
      const peer = peers.get(id);
      if (!peer) return;
      peers.delete(id);
      // A CAT connection may still have the peer's rig.
      peer.operator.role = 'listen';
      desk.release(peer.operator);
    }

    return {
      leave,

      /** @param {PeerIdentity} identity @returns {ServedRig} The radio as this peer may use it through CAT. */
      join({ id, role, call }) {
        leave(id);
        const operator = { id, role, call, heardMs: -Infinity };
        const send = (/** @type {OutgoingPacket} */ packet) => {
          if (peers.get(id) === peer) transport.send(id, encodePacket({ ...packet, timeMs: now() }));
        };
        /** @type {Peer} */
        const peer = { operator, send, rig: createGuardedRig({ desk, operator, now }), sessions: new Map() };
        peers.set(id, peer);
        sendStatus(other => other === peer);
        return peer.rig;
      },

      /** @param {PeerIdentity['id']} id @param {Uint8Array} bytes */
      receive(id, bytes) {
        const peer = peers.get(id);
        const packet = decodePacket(bytes);
        if (!peer || !packet || !('nonce' in packet && 'session' in packet) || packet.nonce !== nonce) {
          return void junk++;
        }
        peer.operator.heardMs = now();
        if (packet.type !== 'resend') sessionOf(peer, packet.session).receive(packet);
        else if (!transport.lean) feed.again(packet.sequences).forEach(audio => transport.send(id, audio));
      },

      close() {
        [...peers.keys()].forEach(leave);
        ports.delete(port);
      },
    };
  }

  return {
    attach,

    /** @param {AudioChunk} chunk With its capture time on the station's clock. */
    pushAudio(chunk) {
      latest = { samples: chunk.samples, atMs: now() };
      for (const { transport, feed, peers } of ports) {
        if (!peers.size) continue;
        for (const bytes of feed.packetsFor(chunk)) {
          if (transport.broadcast) transport.broadcast(bytes);
          else for (const id of peers.keys()) transport.send(id, bytes);
        }
      }
    },

    tick() {
      desk.tick();
      if (now() - statusMs >= STATUS_MS) {
        statusMs = invitedMs = now();
        sendStatus(() => true);
      } else if (now() - invitedMs >= INVITING_STATUS_MS) {
        invitedMs = now();
        sendStatus(peer => !isTalking(peer));
      }
    },

    /** For the companion's display. `levelDb` is null while no audio comes. */
    state: () => ({
      ...snapshot(),
      junk,
      levelDb: now() - latest.atMs < STATUS_MS ? levelDbOf(latest.samples) : null,
      mayBeKeyed: !desk.transmitter.isUnkeyed(),
      listening: [...ports].flatMap(({ peers }) => [...peers.values()].filter(isTalking)).length,
    }),

    /** Unkeys and refuses any more. Go on ticking until `state().mayBeKeyed` is false, to have the unkey repeated. */
    close: desk.close,
  };
}
