import { createRigWatch } from './rigWatch.js';
import { createTransmitter } from './transmitter.js';

/** @import { ServedRig } from '../../cat/rigctldServer.js' */
/** @import { Output, PeerIdentity, TxFailure } from '../types.js' */
/** @import { Transmission } from './transmitter.js' */
/** @typedef {PeerIdentity & { heardMs: number }} Operator */
/** @typedef {ReturnType<typeof createDesk>} Desk */

/** Two pings missed. An app that was killed must not keep its successor waiting. */
const HOLDER_SILENT_MS = 2500;
/** Longer than any pause inside a contact. */
const HOLDER_IDLE_MS = 60_000;

/**
 * The operating position: one radio, and at most one operator who holds it. Transmitting or tuning takes a free rig.
 * Whatever is on the air is the holder's, and ends when the rig changes hands.
 * @param {{ rig: ServedRig | null, output: Output, now(): number, onChange(): void }} options
 */
export function createDesk({ rig, output, now, onChange }) {
  const transmitter = createTransmitter({ rig, output, now, onChange });
  const watch = createRigWatch({ rig, now, onChange });
  /** @type {Operator | null} */
  let holder = null;
  let usedMs = -Infinity;
  let isClosed = false;

  /** @param {Operator | null} next @param {TxFailure} why */
  function handTo(next, why) {
    usedMs = now();
    if (next === holder) return;
    transmitter.end(why);
    holder = next;
    onChange();
  }

  /** @param {Operator} operator @returns {TxFailure | null} */
  function findRefusal(operator) {
    if (isClosed) return 'stationClosed';
    if (operator.role === 'listen') return 'listenOnly';
    return holder && holder !== operator ? 'rigHeld' : null;
  }

  /** @param {Operator} operator */
  function claim(operator) {
    const refusal = findRefusal(operator);
    if (!refusal) handTo(operator, 'takenOver');
    return refusal;
  }

  const isRadioLost = () => rig !== null && !watch.reading().online;

  return {
    rig,
    transmitter,
    watch,
    claim,
    findRefusal,
    holder: () => holder,

    /**
     * @param {Operator} operator @param {Pick<Transmission, 'request' | 'leaseMs' | 'onChange'>} order
     * @returns {Transmission | TxFailure}
     */
    transmit(operator, order) {
      const fault = findRefusal(operator) ?? transmitter.findFault(order.request);
      if (fault || isRadioLost()) return fault ?? 'radioLost';
      claim(operator);
      return transmitter.start(order);
    },

    /** @param {Operator} operator */
    takeOver(operator) {
      if (operator.role === 'owner' && !isClosed) handTo(operator, 'takenOver');
    },

    /** @param {Operator} operator */
    release(operator) {
      if (operator === holder) handTo(null, 'linkLost');
    },

    tick() {
      if (!isClosed) watch.tick();
      if (isRadioLost()) transmitter.end('radioLost');
      transmitter.tick();
      if (transmitter.current()) usedMs = now();
      if (holder && (now() - holder.heardMs > HOLDER_SILENT_MS || now() - usedMs > HOLDER_IDLE_MS)) {
        handTo(null, 'linkLost');
      }
    },

    close() {
      isClosed = true;
      handTo(null, 'stationClosed');
    },
  };
}
