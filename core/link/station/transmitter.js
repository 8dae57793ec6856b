import { MAX_OFFSET_HZ, MIN_OFFSET_HZ, MODES } from '../../modes.js';
import { isSameSlot } from '../sameSlot.js';
import { KEY_LEAD_MS, KEY_TAIL_MS, TIME_LIMIT_MS, VOICE_DRAIN_MS } from '../timing.js';
import { createPttGuard } from './pttGuard.js';

/** @import { ServedRig } from '../../cat/rigctldServer.js' */
/** @import { Output, TxEnding, TxFailure, TxRequest } from '../types.js' */

/** How long a radio may take to confirm keying or unkeying before the operator is told that it has not. */
const CONFIRM_MS = 2000;
/** Two of the longest slots. */
const LONGEST_WAIT_MS = 30_000;

/**
 * @typedef {object} Transmission
 * @property {TxRequest | { kind: 'cat' }} request
 * @property {'waiting' | 'keying' | 'keyed' | 'unkeying' | 'over'} phase
 * @property {TxEnding | null} ending Known from `unkeying` on.
 * @property {number} keyMs
 * @property {number} endMs
 * @property {TxEnding} endingAtEnd
 * @property {number} leaseMs When the lease runs out.
 * @property {number} confirmMs When the radio's answer is overdue.
 * @property {(transmission: Transmission) => void} onChange Called on `keyed` and on `over`.
 */

/** @param {Transmission['request']} request @param {number} nowMs @returns {TxFailure | null} */
function findFault(request, nowMs) {
  if ('offsetHz' in request && (request.offsetHz < MIN_OFFSET_HZ || request.offsetHz > MAX_OFFSET_HZ)) {
    return 'badRequest';
  }
  if (request.kind !== 'digital') return null;
  const { symbolCount, toneCount, signalMs } = MODES[request.mode];
  if (request.tones.length !== symbolCount || request.tones.some(tone => tone >= toneCount)) return 'badRequest';
  if (request.startMs > nowMs + LONGEST_WAIT_MS) return 'badRequest';
  return request.startMs + signalMs <= nowMs ? 'tooLate' : null;
}

/** @param {Transmission['request']} request @param {number} nowMs */
function scheduleOf(request, nowMs) {
  const isDigital = request.kind === 'digital';
  return {
    keyMs: isDigital ? Math.max(nowMs, request.startMs - KEY_LEAD_MS) : nowMs,
    endMs: isDigital
      ? request.startMs + MODES[request.mode].signalMs + KEY_TAIL_MS
      : nowMs + TIME_LIMIT_MS[request.kind],
    endingAtEnd: /** @type {TxEnding} */ (isDigital ? 'done' : 'timeLimit'),
  };
}

/**
 * Runs one transmission at a time on the station's own clock, and ends it when its lease or its time runs out.
 * A transmission that has ended never comes back.
 * @param {{ rig: ServedRig | null, output: Output, now(): number, onChange(): void }} options
 */
export function createTransmitter({ rig, output, now, onChange }) {
  const guard = createPttGuard({ rig, now, onUnkeyed: tick });
  /** @type {Transmission | null} */
  let current = null;
  /** @type {Transmission | null} Ended, and waiting for the radio to confirm. */
  let previous = null;

  /** @param {Transmission} transmission @param {'keyed' | 'over'} phase */
  function announce(transmission, phase) {
    transmission.phase = phase;
    transmission.onChange(transmission);
    onChange();
  }

  /** @param {TxEnding} ending */
  function end(ending) {
    const transmission = current;
    if (!transmission) return;
    current = null;
    transmission.ending = ending;
    if (transmission.phase === 'waiting') return announce(transmission, 'over');
    previous = Object.assign(transmission, { phase: 'unkeying', confirmMs: now() + CONFIRM_MS });
    guard.unkey();
    output.stop();
    settlePrevious();
  }

  function settlePrevious() {
    const transmission = previous;
    if (!transmission || (!guard.isUnkeyed() && now() < transmission.confirmMs)) return;
    previous = null;
    if (!guard.isUnkeyed()) transmission.ending = 'unkeyFailed';
    announce(transmission, 'over');
  }

  /** @param {Transmission} transmission */
  function key(transmission) {
    const { request } = transmission;
    Object.assign(transmission, { phase: 'keying', confirmMs: now() + CONFIRM_MS });
    guard.key().then(
      () => transmission === current && announce(transmission, 'keyed'),
      () => transmission === current && end('keyFailed'),
    );
    // The audio does not wait for the radio's answer: a slow CAT line must not trim a signal that is on time.
    if (request.kind === 'digital') output.playTones(request);
    if (request.kind === 'tune') output.playCarrier({ ...request, startMs: now() + KEY_LEAD_MS });
  }

  function tick() {
    guard.tick();
    settlePrevious();
    if (!current) return;
    const nowMs = now();
    const { phase, request } = current;
    if (nowMs >= current.leaseMs) end('leaseExpired');
    else if (nowMs >= current.endMs)
      end(phase === 'keyed' || request.kind === 'voice' ? current.endingAtEnd : 'keyFailed');
    else if (request.kind !== 'cat' && !output.isReady()) end('soundCard');
    else if (phase === 'waiting' && nowMs >= current.keyMs && guard.isUnkeyed()) key(current);
    else if (phase !== 'keyed' && nowMs >= current.confirmMs) end(phase === 'keying' ? 'keyFailed' : 'unkeyFailed');
  }

  return {
    tick,
    end,
    current: () => current,
    isUnkeyed: guard.isUnkeyed,
    /** What the radio is sending, as far as it has confirmed. */
    onAir: () => (current?.phase === 'keyed' ? current : previous)?.request.kind ?? null,
    findFault: (/** @type {Transmission['request']} */ request) => findFault(request, now()),

    /**
     * Takes the place of any earlier transmission. Another message for the same slot changes only the audio, since
     * dropping PTT in mid-slot would cycle an amplifier's relays.
     * @param {Pick<Transmission, 'request' | 'leaseMs' | 'onChange'>} order @returns {Transmission}
     */
    start(order) {
      const { request } = order;
      if (
        current &&
        current.phase !== 'waiting' &&
        request.kind === 'digital' &&
        isSameSlot(current.request, request)
      ) {
        current.onChange({ ...current, phase: 'over', ending: 'halted' });
        Object.assign(current, order);
        output.stop();
        output.playTones(request);
        return current;
      }
      end('halted');
      const schedule = scheduleOf(order.request, now());
      /** @type {Transmission} */
      const transmission = {
        ...order,
        ...schedule,
        phase: 'waiting',
        ending: null,
        confirmMs: schedule.keyMs + CONFIRM_MS,
      };
      current = transmission;
      tick();
      return transmission;
    },

    /** @param {Transmission} transmission @param {number} leaseMs */
    renew(transmission, leaseMs) {
      tick();
      if (transmission === current) current.leaseMs = Math.max(current.leaseMs, leaseMs);
    },

    /** Ends a voice transmission once the last words have played. */
    drain() {
      if (current?.request.kind !== 'voice') return end('halted');
      current.endMs = Math.min(current.endMs, now() + VOICE_DRAIN_MS);
      current.endingAtEnd = 'done';
    },

    /** Also unkeys a radio that something else has keyed. */
    unkey() {
      end('halted');
      guard.unkey();
    },
  };
}
