import { CatError } from '../../cat/rig.js';
import { LEASE_MS } from '../timing.js';

/** @import { ServedRig } from '../../cat/rigctldServer.js' */
/** @import { Desk, Operator } from './desk.js' */
/** @import { Transmission } from './transmitter.js' */

/**
 * The radio as one operator may use it through CAT: tuning needs the rig to be free, and `T 1` is a lease that only
 * another `T 1` renews.
 * @param {{ desk: Desk, operator: Operator, now(): number }} options
 * @returns {ServedRig}
 */
export function createGuardedRig({ desk, operator, now }) {
  const { transmitter } = desk;
  /** @type {{ transmission: Transmission, keyed: Promise<void> } | null} */
  let plain = null;
  let askedMs = -Infinity;

  function radio() {
    operator.heardMs = now();
    if (operator.role === 'listen') throw new CatError('denied');
    if (!desk.rig) throw new CatError('disconnected');
    return desk.rig;
  }

  /** A signal must not follow the dial to another frequency. @param {(rig: ServedRig) => Promise<void>} change */
  async function tune(change) {
    const rig = radio();
    if (desk.claim(operator)) throw new CatError('denied');
    if (transmitter.current()?.request.kind !== 'cat') transmitter.end('halted');
    await change(rig);
    desk.watch.refresh();
  }

  /** @returns {Promise<void>} */
  function key() {
    if (desk.findRefusal(operator)) throw new CatError('denied');
    const isRenewal = now() - askedMs < LEASE_MS;
    askedMs = now();
    if (plain) transmitter.renew(plain.transmission, now() + LEASE_MS);
    if (plain?.transmission === transmitter.current()) return plain.keyed;
    // A stream of renewals cannot outlast the time limit or a Halt by starting afresh.
    if (plain && isRenewal) throw new CatError('denied');
    // A transmission sent over the link keys by itself, and keeps its own lease.
    if (transmitter.current()) return Promise.resolve();

    /** @type {Transmission['onChange']} */
    let onChange = () => {};
    /** @type {Promise<void>} */
    const keyed = new Promise((resolve, reject) => {
      onChange = ({ phase }) => (phase === 'keyed' ? resolve() : reject(new CatError('refused')));
    });
    const transmission = desk.transmit(operator, { request: { kind: 'cat' }, leaseMs: now() + LEASE_MS, onChange });
    if (typeof transmission === 'string') throw new CatError('disconnected');
    plain = { transmission, keyed };
    return keyed;
  }

  return {
    readDialHz: async () => radio().readDialHz(),
    readMode: async () => radio().readMode(),
    readSplit: async () => radio().readSplit(),
    readPtt: async () => radio().readPtt(),
    readSwr: async () => radio().readSwr(),
    setDialHz: dialHz => tune(rig => rig.setDialHz(dialHz)),
    setMode: mode => tune(rig => rig.setMode(mode)),

    async setPtt(keyed) {
      const rig = radio();
      if (keyed) return key();
      plain = null;
      // Every app unkeys on connecting, which must not cut another operator off.
      if (desk.findRefusal(operator)) return;
      transmitter.unkey();
      await rig.setPtt(false);
    },
  };
}
