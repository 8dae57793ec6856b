import { baseCall, isSameStation } from '../callsign.js';
import { MODES } from '../modes.js';
import { createDepthGovernor } from './depthGovernor.js';
import { NO_FINDINGS, createDiagnosis } from './diagnosis.js';
import { MAX_RATE_HZ, MIN_RATE_HZ, SAMPLES_PER_MS } from './engine.js';
import { createSchedule } from './schedule.js';
import { LIVE_SEARCHES } from './searches.js';
import { openSlotDecoder } from './slotDecoder.js';
import { HELD_MS, createTimeline } from './timeline.js';

/** @import { Decode, Hints } from '../decoding/session.js' */
/** @import { ModeName } from '../modes.js' */
/** @import { Findings, Sweep } from './diagnosis.js' */
/** @import { AudioWrite, Depth, OpenEngine } from './engine.js' */
/** @import { Task } from './schedule.js' */
/** @import { SlotDecoder } from './slotDecoder.js' */

/**
 * Chunks may be late, repeated or out of order.
 * @typedef {object} AudioChunk
 * @property {number | string} streamId
 * @property {number} firstSample Counted from the stream's start, at `rateHz`.
 * @property {number} rateHz 8000 to 96000. A change of rate begins a new count, as a new stream does.
 * @property {Int16Array} samples
 * @property {number} captureMs The UTC of the first sample, on the receiver's clock.
 * @property {boolean} exact False where `captureMs` is only an estimate from the time of arrival.
 */

/**
 * - `decodes`: as they are found, each message once. A late starter can follow its slot's `slotEnded`.
 * - `slotEnded`: the slot's main search is over, normally before the slot is. `late` if it was not; `depth` is the one
 *   used, and `depthCut` says that it is less than the one asked for; `missingMs` is audio that never came.
 * - `gap`: this time was not decoded, because the app was suspended or no audio came.
 * - `findings`: what the band says about our clock, and why nothing is decoded. At each change.
 * - `row`: for the waterfall, 7.5 a second. `level` comes with each.
 * - `failed`: the engine could not be opened or refused a call.
 *
 * @typedef {{type: 'decodes', decodes: Decode[]}
 *   | {type: 'slotEnded', mode: ModeName, slotStartMs: number, decodeCount: number, late: boolean, depth: Depth,
 *      depthCut: boolean, missingMs: number}
 *   | {type: 'gap', mode: ModeName, fromMs: number, toMs: number}
 *   | ({type: 'findings'} & Findings)
 *   | {type: 'row', bins: Uint8Array, minHz: number, maxHz: number, utcMs: number}
 *   | {type: 'level', rms: number, peak: number, clipped: boolean}
 *   | {type: 'failed', message: string}} ReceiverEvent
 */

/**
 * @typedef {object} ReceiverSettings
 * @property {ModeName} mode
 * @property {Depth} depth
 * @property {Hints} hints
 * @property {number | null} dialHz Only its changes matter.
 * @property {number} clockOffsetMs The correction that `now` and the capture times include. Only its changes matter.
 * @property {boolean} isClockKnown The band need not be asked for the time.
 */

const ROW_SAMPLES = 1600;
/** After a gap, the waterfall gets this many rows for it at most. */
const MAX_OWED_ROWS = 8;
/** A tick counts for no more than this, so that neither waking up nor a clock step looks like stalled audio. */
const LONGEST_TICK_MS = 250;
/** No link delays audio by this much; a capture time further from now is nonsense. */
const MAX_CAPTURE_ERROR_MS = 3600_000;
/** Enough for `HELD_MS` of the shortest packets in use. */
const MAX_EARLY_WRITES = HELD_MS / 10;
const REMEMBERED_STATIONS = 500;

/** As shares of a slot. Together they are less than one, so searches never pile up. */
const BUDGETS = { partner: 0.1, main: 0.5, rest: 0.2, sweep: 0.1 };

/** @param {AudioChunk} chunk @param {number} nowMs */
const isUsable = ({ rateHz, firstSample, samples, captureMs }, nowMs) =>
  Number.isInteger(rateHz) &&
  rateHz >= MIN_RATE_HZ &&
  rateHz <= MAX_RATE_HZ &&
  Number.isInteger(firstSample) &&
  firstSample >= 0 &&
  firstSample < 2 ** 44 &&
  samples.length > 0 &&
  Math.abs(captureMs - nowMs) < MAX_CAPTURE_ERROR_MS;

/** @param {ModeName} mode @param {import('./timeline.js').Timeline} timeline */
const planFor = (mode, timeline) => ({
  schedule: createSchedule(mode, timeline),
  diagnosis: createDiagnosis(mode, timeline),
});

/**
 * Turns a stream of audio into decodes, waterfall rows and levels. Returns at once; audio that comes before the engine
 * is open is kept. Call `tick` about every 50 ms.
 * @param {{openEngine: OpenEngine, now: () => number, emit: (event: ReceiverEvent) => void}} options
 */
export function createReceiver({ openEngine, now, emit }) {
  const timeline = createTimeline();
  const governor = createDepthGovernor();
  /** @type {ReceiverSettings} */
  let settings = { mode: 'FT8', depth: 'deep', hints: {}, dialHz: null, clockOffsetMs: 0, isClockKnown: true };
  /** @type {SlotDecoder | null} */
  let decoder = null;
  /** From the first audio on, and new with each mode. @type {ReturnType<typeof planFor> | null} */
  let plan = null;
  let findings = JSON.stringify(NO_FINDINGS);
  /** @type {AudioWrite[]} */
  const earlyWrites = [];
  /** @type {Decode[]} */
  let unsent = [];
  /** The DT at which each station was last heard, oldest first. @type {Map<string, number>} */
  const dtSecByCall = new Map();
  let tally = { slotStartMs: 0, count: 0 };
  let [searching, closed] = [false, false];
  let [rowPosition, stalledMs, lastTickMs] = [0, 0, now()];

  /** @param {ReceiverEvent} event */
  const report = event => void (closed || emit(event));
  /** @param {Error} error */
  const fail = error => report({ type: 'failed', message: error.message });

  openSlotDecoder(openEngine)
    .then(opened => {
      if (closed) return opened.engine.close();
      decoder = opened;
      for (const write of earlyWrites.splice(0)) opened.engine.writeAudio(write);
      advance();
    })
    .catch(fail);

  /** @param {Decode} decode */
  function collect(decode) {
    unsent.push(decode);
    tally.count += decode.slotStartMs === tally.slotStartMs ? 1 : 0;
    if (!decode.call) return;
    const call = baseCall(decode.call);
    dtSecByCall.delete(call);
    dtSecByCall.set(call, decode.dtSec);
    if (dtSecByCall.size > REMEMBERED_STATIONS) dtSecByCall.delete(dtSecByCall.keys().next().value ?? '');
    if (settings.hints.dxCall && call === baseCall(settings.hints.dxCall)) sendDecodes();
  }

  /** All but the partner's go in batches, since each event costs the app a render. */
  function sendDecodes() {
    const decodes = unsent;
    unsent = [];
    if (decodes.length > 0) report({ type: 'decodes', decodes });
  }

  function sendFindings() {
    const latest = plan?.diagnosis.findings() ?? NO_FINDINGS;
    const before = findings;
    findings = JSON.stringify(latest);
    if (findings !== before) report({ type: 'findings', ...latest });
  }

  /**
   * Our own signal, which some radios let us hear, says nothing about the time.
   * @param {{call: string | null, offsetHz: number, dtSec: number}} heard @param {number} position Of its slot.
   */
  const voteOf = ({ call, offsetHz, dtSec }, position) =>
    call && !isSameStation(call, settings.hints.myCall)
      ? { call: baseCall(call), offsetHz, position: position + 1000 * dtSec * SAMPLES_PER_MS }
      : null;

  function partnerDtSec() {
    const { dxCall, rxHz } = settings.hints;
    return dxCall && rxHz != null ? (dtSecByCall.get(baseCall(dxCall)) ?? 0) : null;
  }

  /** @param {SlotDecoder} open @param {Task} task */
  async function runTask(open, { kind, slotStartMs, position, search, missingMs }) {
    const { mode, hints, depth: wanted } = settings;
    const { slotMs, txStartMs } = MODES[mode];
    const planned = plan;
    const depth = governor.depthFor(wanted);
    if (kind !== 'rest' && tally.slotStartMs !== slotStartMs) tally = { slotStartMs, count: 0 };
    const job = { slot: { mode, slotStartMs }, position, search, depth, hints, budgetMs: BUDGETS[kind] * slotMs };
    const { cut, elapsedMs } = await open.run(job, decode => {
      plan?.diagnosis.noteDecode(voteOf(decode, position + (decode.slotStartMs - slotStartMs) * SAMPLES_PER_MS));
      collect(decode);
    });
    sendDecodes();
    if (kind !== 'main' || plan !== planned) return;
    plan?.diagnosis.noteSlotEnd(tally.count);

    // A search is in time if an answer to what it finds can still start punctually.
    const answerMs = slotMs + txStartMs;
    governor.note(depth, elapsedMs / (answerMs - LIVE_SEARCHES[mode].main.toMs));
    const late = cut || now() > slotStartMs + answerMs;
    const depthCut = depth !== wanted;
    report({ type: 'slotEnded', mode, slotStartMs, decodeCount: tally.count, late, depth, depthCut, missingMs });
  }

  /** @param {SlotDecoder} open @param {Sweep} sweep */
  async function runSweep(open, sweep) {
    const planned = plan;
    const found = await open.sweep(sweep, BUDGETS.sweep * MODES[settings.mode].slotMs);
    planned?.diagnosis.noteSweep(
      sweep,
      found.flatMap(heard => voteOf(heard, sweep.position) ?? []),
    );
  }

  /** @param {Promise<void>} search */
  function whileSearching(search) {
    searching = true;
    search.catch(fail).then(() => {
      searching = false;
      sendFindings();
      advance();
    });
  }

  /** @param {SlotDecoder} open */
  function requestRows({ engine }) {
    const head = timeline.head();
    rowPosition = Math.max(rowPosition, head - MAX_OWED_ROWS * ROW_SAMPLES);
    while (rowPosition + ROW_SAMPLES <= head) {
      rowPosition += ROW_SAMPLES;
      const utcMs = timeline.utcOf(rowPosition - ROW_SAMPLES);
      engine
        .measure({ endPosition: rowPosition })
        .then(({ bins, maxHz, ...level }) => {
          report({ type: 'row', bins, minHz: 0, maxHz, utcMs });
          report({ type: 'level', ...level });
          plan?.diagnosis.noteLevel(level);
        })
        .catch(fail);
    }
  }

  function advance() {
    if (!decoder || !plan || closed) return;
    const { schedule, diagnosis } = plan;
    requestRows(decoder);
    schedule.follow();
    const task = searching ? null : schedule.takeTask(stalledMs, partnerDtSec());
    if (task) whileSearching(runTask(decoder, task));
    const sweep = searching ? null : diagnosis.takeSweep(settings.isClockKnown);
    if (sweep) whileSearching(runSweep(decoder, sweep));
    const gap = schedule.takeGap();
    if (gap) report({ type: 'gap', mode: settings.mode, ...gap });
  }

  return {
    /** What is left out stays as it was. @param {Partial<ReceiverSettings>} changes */
    configure(changes) {
      const before = settings;
      settings = { ...before, ...changes };
      if (!plan) return;
      if (settings.clockOffsetMs !== before.clockOffsetMs) {
        timeline.shiftClock(settings.clockOffsetMs - before.clockOffsetMs);
        plan.diagnosis.clockWasSet();
      }
      if (settings.dialHz !== before.dialHz) plan.diagnosis.startOver();
      if (settings.mode !== before.mode) {
        decoder?.cancel();
        unsent = [];
        dtSecByCall.clear();
        plan = planFor(settings.mode, timeline);
      }
      sendFindings();
    },

    /** @param {AudioChunk} chunk */
    pushAudio(chunk) {
      const origin = !closed && isUsable(chunk, now()) ? timeline.place(chunk) : null;
      if (origin === null) return;
      const write = { origin, rateHz: chunk.rateHz, firstSample: chunk.firstSample, samples: chunk.samples };
      if (decoder) decoder.engine.writeAudio(write);
      else if (earlyWrites.push(write) > MAX_EARLY_WRITES) earlyWrites.shift();
      stalledMs = 0;
      plan ??= planFor(settings.mode, timeline);
      advance();
    },

    tick() {
      const nowMs = now();
      stalledMs += Math.min(LONGEST_TICK_MS, Math.max(0, nowMs - lastTickMs));
      lastTickMs = nowMs;
      sendDecodes();
      advance();
    },

    /** No event follows. */
    close() {
      if (!closed) decoder?.engine.close();
      closed = true;
    },
  };
}
