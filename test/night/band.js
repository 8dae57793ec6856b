import { MODES, parityOf, slotStartOf } from '../../core/modes.js';
import { createOperator } from '../../core/simulation/operator.js';
import { createPopulation } from '../../core/simulation/population.js';

const FADE_CHANCE = 0.12;
const ANSWER_CHANCE = 0.7;
const KEPT_MS = 60_000;
/** Of their own slots. After a contact they stay to be asked again. */
const LINGER_SLOTS = 4;
/** How far from its slot a transmission can begin and still be copied. */
const TOLERATED_SHARE = 0.12;

/** Visitors are the stations that work us. Each has a call that nobody else has all night. */
const visitorCall = number =>
  `K${number % 10}Q${[10, 260].map(unit => String.fromCharCode(65 + (Math.floor(number / unit) % 26))).join('')}`;
export const isVisitor = call => /^K\dQ[A-Z]{2}$/.test(call);

/** Messages on the air, on true time: the simulator's population as background, and visitors on the real sequencer. */
export function createBand({ random, onVisitorLogged }) {
  let mode, population, timer, dialHz;
  /** The dial of each visitor, who is heard and hears nowhere else. */
  const homes = new Map();
  let signals = [];
  let visitors = [];
  let visitorCount = 0;
  const counts = { sent: 0 };

  function addVisitor(parity, callsCq) {
    const operator = createOperator({ myCall: visitorCall(visitorCount++), myGrid: 'FN42' });
    const [offsetHz, snrDb] = [Math.round(random.between(300, 2800)), random.between(-18, 5)];
    homes.set(operator.call, dialHz());
    visitors.push({ operator, parity, callsCq, offsetHz, snrDb, lateMs: random.between(-50, 150), idleSlots: 0 });
    return operator;
  }

  function visitorSends(visitor, slotStartMs) {
    const { operator, callsCq, offsetHz, snrDb, lateMs } = visitor;
    const hasSomethingToSay =
      operator.partner() || (callsCq && operator.contactCount() === 0 && homes.get(operator.call) === dialHz());
    visitor.idleSlots = hasSomethingToSay ? 0 : visitor.idleSlots + 1;
    const message = hasSomethingToSay && operator.send(slotStartMs);
    if (operator.contactCount() > 0) onVisitorLogged(operator.call);
    return message && homes.get(operator.call) === dialHz() && !random.chance(FADE_CHANCE)
      ? [{ message, offsetHz, snrDb, lateMs }]
      : [];
  }

  function playSlot() {
    const { slotMs, txStartMs } = MODES[mode];
    const slotStartMs = slotStartOf(mode, Date.now());
    const parity = parityOf(mode, slotStartMs);
    visitors = visitors.filter(({ idleSlots }) => idleSlots <= LINGER_SLOTS);
    if (!visitors.some(({ callsCq, operator }) => callsCq && homes.get(operator.call) === dialHz()))
      addVisitor(parity, true);
    const sendings = [
      ...population.playSlot(slotStartMs),
      ...visitors.filter(visitor => visitor.parity === parity).flatMap(visitor => visitorSends(visitor, slotStartMs)),
    ];
    counts.sent += sendings.length;
    signals = [
      ...signals.filter(({ startMs }) => Date.now() - startMs < KEPT_MS),
      ...sendings.map(({ lateMs, ...sending }) => ({
        ...sending,
        mode,
        dialHz: dialHz(),
        startMs: slotStartMs + txStartMs + lateMs,
      })),
    ];
    timer = setTimeout(playSlot, slotStartMs + slotMs - Date.now());
  }

  return {
    counts,
    /** Those that began on another dial are gone. */
    signals: () => signals.filter(signal => signal.dialHz === dialHz()),
    listenAt: readDialHz => (dialHz = readDialHz),
    homeOf: (call, otherwise) => homes.get(call) ?? otherwise,

    setMode(wanted) {
      mode = wanted;
      population = createPopulation({ mode, random, busy: false });
      visitors = [];
      clearTimeout(timer);
      timer = setTimeout(playSlot, slotStartOf(mode, Date.now()) + MODES[mode].slotMs - Date.now());
    },

    /** We have sent enough of `message` for it to be copied. */
    hearUs({ message, offsetHz, startMs, dialHz: sentOnHz }) {
      if (sentOnHz !== dialHz()) return;
      const { slotMs, txStartMs } = MODES[mode];
      const slotStartMs = slotStartOf(mode, startMs + slotMs / 2);
      if (Math.abs(startMs - slotStartMs - txStartMs) > TOLERATED_SHARE * slotMs || random.chance(FADE_CHANCE)) return;
      const heard = { ...message, mode, slotStartMs, offsetHz, snrDb: Math.round(random.between(-20, 0)) };
      const theirParity = parityOf(mode, slotStartMs + slotMs);
      const [{ kind, to }] = message.parts;
      if (kind === 'cq') {
        for (const chance of [ANSWER_CHANCE, 0.2])
          if (random.chance(chance)) addVisitor(theirParity, false).choose(heard);
      }
      visitors.find(({ operator, parity }) => operator.call === to && parity === theirParity)?.operator.hear(heard);
    },
  };
}
