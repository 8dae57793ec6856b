import { isSameStation } from '../callsign.js';
import { MODES, parityOf } from '../modes.js';
import { inventStation } from './callbook.js';
import { FOX_TOP_HZ } from './fox.js';
import { createOperator } from './operator.js';

/** @import { Message } from '../messages/index.js' */
/** @import { ModeName, Parity } from '../modes.js' */
/** @import { Heard } from '../sequencer/exchange.js' */
/** @import { Operator } from './operator.js' */
/** @import { Random } from './random.js' */

/**
 * @typedef {object} Resident
 * @property {Operator} operator
 * @property {Parity} parity
 * @property {number} offsetHz
 * @property {number} snrDb As the user hears it, before fading.
 * @property {number} lateMs How far its clock is behind.
 * @property {boolean} patient Loud, and works nobody but the user, so that there is always a CQ to answer.
 */

/** @typedef {{message: Message & {payload: Uint8Array}, offsetHz: number, snrDb: number, lateMs: number}} Sending */

/** `weakestDb` is a few dB above what can be decoded. */
const CONDITIONS = {
  FT8: { stations: 14, weakestDb: -19 },
  FT4: { stations: 11, weakestDb: -14 },
  FT2: { stations: 8, weakestDb: -11 },
};
const BUSY_STATIONS = 60;
const PATIENT_STATIONS = 2;
const [LOW_HZ, HIGH_HZ] = [300, 2850];
const SNR_SPAN_DB = 26;
/** Whoever works the user is at least this far above the weakest, so that neither fading nor a neighbour loses a reply. */
const PARTNER_MARGIN_DB = { quiet: 9, busy: SNR_SPAN_DB };

const ANSWER_CHANCE = 0.5;
const LEAVE_CHANCE = 0.6;
const LINGER_SLOTS = 3;
const SECOND_CALLER_CHANCE = 0.3;

/**
 * The people on the simulated band, and what they send in each slot. It knows messages and nothing of audio.
 * @param {{mode: ModeName, random: Random, busy: boolean}} options
 */
export function createPopulation({ mode, random, busy }) {
  const { widthHz, slotMs } = MODES[mode];
  const { weakestDb, stations } = CONDITIONS[mode];
  const count = busy ? BUSY_STATIONS : stations;
  /** @type {Resident[]} */
  const residents = [];
  /** @type {string | null} */
  let userCall = null;

  const isTaken = (/** @type {string} */ call) =>
    isSameStation(call, userCall) || residents.some(({ operator }) => operator.call === call);
  const isWithUser = (/** @type {Resident} */ { operator }) => isSameStation(operator.partner(), userCall);
  const isFree = (/** @type {Resident} */ { operator }) => operator.partner() === null;

  /** @param {Parity} parity @param {number} offsetHz @param {boolean} patient @returns {Resident} */
  function newResident(parity, offsetHz, patient) {
    // As on the air, weak signals outnumber strong ones.
    const strength = patient ? random.between(0.7, 0.95) : random.between(0, 1) ** 1.4;
    const lateMs = random.between(-0.01, 0.02) * slotMs + random.between(0, 80);
    const operator = createOperator(inventStation(random, isTaken));
    return { operator, parity, offsetHz, patient, lateMs, snrDb: weakestDb + SNR_SPAN_DB * strength };
  }

  for (const parity of /** @type {Parity[]} */ (['even', 'odd'])) {
    const lowHz = mode === 'FT8' && parity === 'even' ? FOX_TOP_HZ : LOW_HZ;
    const laneHz = (HIGH_HZ - lowHz) / count;
    const spacing = Math.ceil(count / PATIENT_STATIONS);
    const firstPatient = Math.floor(random.between(0, count - spacing * (PATIENT_STATIONS - 1)));
    for (let lane = 0; lane < count; lane++) {
      const offsetHz = lowHz + laneHz * lane + random.between(0, busy ? laneHz : laneHz - 1.2 * widthHz);
      residents.push(newResident(parity, offsetHz, lane % spacing === firstPatient));
    }
  }

  /** @param {Message} message @param {number} slotStartMs @param {number} offsetHz @returns {Heard} */
  const asHeard = (message, slotStartMs, offsetHz) => {
    const snrDb = Math.round(weakestDb + random.between(2, 20));
    return { ...message, mode, slotStartMs, offsetHz, snrDb };
  };
  const listenersIn = (/** @type {number} */ slotStartMs) =>
    residents.filter(({ parity }) => parity !== parityOf(mode, slotStartMs));

  /** @param {Resident} sender @param {Heard} heard @param {Resident[]} listeners */
  function passOn(sender, heard, listeners) {
    const [{ kind, to }] = heard.parts;
    if (kind !== 'cq') return listeners.find(({ operator }) => operator.call === to)?.operator.hear(heard);
    if (sender.patient || !random.chance(ANSWER_CHANCE)) return;
    const caller = random.pick(listeners);
    if (!caller.patient && isFree(caller) && !caller.operator.hasWorked(sender.operator.call))
      caller.operator.choose(heard);
  }

  /** After a contact some move on, and someone else finds the frequency clear. @param {Resident} resident */
  function staysOrLeaves(resident) {
    const { operator, parity, offsetHz, patient } = resident;
    const mayLeave = !patient && isFree(resident) && operator.contactCount() > 0;
    // The user may yet answer a recent CQ, or ask for a lost RR73.
    const owesUser = operator.slotsSinceCq() < LINGER_SLOTS || (userCall !== null && operator.hasWorked(userCall));
    const isAwaited = residents.some(other => other.parity !== parity && other.operator.partner() === operator.call);
    return mayLeave && !owesUser && !isAwaited && random.chance(LEAVE_CHANCE)
      ? newResident(parity, offsetHz, false)
      : resident;
  }

  /** @param {Heard} heard @param {string} call @param {Resident[]} listeners */
  function answerUsersCq(heard, call, listeners) {
    if (listeners.some(isWithUser)) return;
    const newcomers = listeners.filter(({ operator }) => !operator.hasWorked(call));
    const free = newcomers.filter(isFree);
    const willing = [free, newcomers, listeners].find(group => group.length > 0) ?? listeners;
    random.pick(willing).operator.choose(heard);
    if (random.chance(SECOND_CALLER_CHANCE)) random.pick(willing).operator.choose(heard);
  }

  return {
    calls: () => residents.map(({ operator }) => operator.call),

    /** @param {number} slotStartMs @returns {Sending[]} */
    playSlot(slotStartMs) {
      const listeners = listenersIn(slotStartMs);
      return residents.flatMap((before, index) => {
        if (before.parity !== parityOf(mode, slotStartMs)) return [];
        const sender = (residents[index] = staysOrLeaves(before));
        if (isWithUser(sender))
          sender.snrDb = Math.max(sender.snrDb, weakestDb + PARTNER_MARGIN_DB[busy ? 'busy' : 'quiet']);
        const message = sender.operator.send(slotStartMs);
        if (!message) return [];
        passOn(sender, asHeard(message, slotStartMs, sender.offsetHz), listeners);
        return [{ message, offsetHz: sender.offsetHz, snrDb: sender.snrDb, lateMs: sender.lateMs }];
      });
    },

    /** Only those who were not sending in that slot hear it. @param {Message} message @param {number} slotStartMs @param {number} offsetHz */
    hearUser(message, slotStartMs, offsetHz) {
      if (!message.call) return;
      userCall = message.call;
      const heard = asHeard(message, slotStartMs, offsetHz);
      const listeners = listenersIn(slotStartMs);
      for (const { kind, to } of message.parts) {
        const addressee = listeners.find(({ operator }) => isSameStation(operator.call, to))?.operator;
        if (kind === 'cq') answerUsersCq(heard, message.call, listeners);
        else if (kind === 'call' || kind === 'grid' || kind === 'report') addressee?.choose(heard);
        else addressee?.hear(heard);
      }
    },
  };
}
