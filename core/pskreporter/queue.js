import { bandOf } from '../bands/bands.js';
import { encodeDatagram } from './ipfix.js';

/**
 * @typedef {import('./ipfix.js').Receiver} Receiver
 * @typedef {import('./ipfix.js').Report} Report
 */

const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;
const MIN_INTERVAL_MS = 5 * MINUTE_MS;
/** Keeps the world's reporters, whose slots all follow UTC, from sending at the same moment. */
const INTERVAL_SPREAD_MS = 30000;
const TEMPLATE_REPEATS = 3;

const STORED_VERSION = 1;

/** Beyond this the oldest reports go. */
export const MAX_QUEUED_REPORTS = 1000;
const MAX_REPORT_AGE_MS = HOUR_MS;

/** The wait before a batch, counted from the one before it or from the start. @param {() => number} random */
export const batchDelayMs = random => MIN_INTERVAL_MS + Math.round(random() * INTERVAL_SPREAD_MS);

/** @param {Receiver} receiver */
const receiverKey = ({ call, grid }) => `${call} ${grid}`;

/** @param {any} entry */
const isEntry = entry =>
  [
    entry?.receiver?.call,
    entry?.receiver?.grid,
    entry?.report?.call,
    entry?.report?.grid ?? '',
    entry?.report?.mode,
  ].every(text => typeof text === 'string' && text.length < 20) &&
  [entry.report.freqHz, entry.report.snrDb, entry.report.timeMs].every(Number.isFinite);

/** Reports are worth little after an hour, so what cannot be read is let go. @param {string} text */
function readStored(text) {
  try {
    const { version, triedMs, waiting } = JSON.parse(text);
    return version === STORED_VERSION ? { triedMs: Number(triedMs) || 0, waiting: waiting.filter(isEntry) } : null;
  } catch {
    return null;
  }
}

/**
 * Holds reports until they have been sent, and applies the service's rules on repeats and templates.
 * @param {{now: () => number, random: () => number, software: string}} options
 */
export function createReportQueue({ now, random, software }) {
  const sessionId = Math.floor(random() * 2 ** 32);
  /** By receiver and call, oldest first. @type {Map<string, {receiver: Receiver, report: Report}>} */
  const queued = new Map();
  /** @type {Map<string, Report>} */
  const lastSent = new Map();
  let sequence = 0;
  let templatesOwed = TEMPLATE_REPEATS;
  let templatesSentMs = -Infinity;
  /** When the last batch was sent, or failed. */
  let triedMs = 0;

  /** Once an hour for a call, or after five minutes if something changed. @param {Report} report @param {Report} [last] */
  function isNews(report, last) {
    if (!last) return true;
    const changed =
      bandOf(report.freqHz) !== bandOf(last.freqHz) ||
      report.mode !== last.mode ||
      (report.grid !== null && report.grid !== last.grid);
    return report.timeMs - last.timeMs >= (changed ? MIN_INTERVAL_MS : HOUR_MS);
  }

  function forgetOld() {
    const nowMs = now();
    queued.forEach(({ report }, key) => nowMs - report.timeMs > MAX_REPORT_AGE_MS && queued.delete(key));
    lastSent.forEach((report, key) => nowMs - report.timeMs > HOUR_MS && lastSent.delete(key));
  }

  /** @param {Receiver} receiver @param {Report} report */
  function add(receiver, report) {
    const key = `${receiverKey(receiver)} ${report.call}`;
    const waiting = queued.get(key);
    if (waiting ? waiting.report.grid || !report.grid : !isNews(report, lastSent.get(key))) return;
    queued.set(key, { receiver, report });
    if (queued.size > MAX_QUEUED_REPORTS) queued.delete(/** @type {string} */ (queued.keys().next().value));
  }

  return {
    add,
    size: () => queued.size,

    /** How long the five-minute rule still forbids a batch. The clock may have been set back since the last. */
    msUntilAllowed: () => Math.max(0, Math.min(MIN_INTERVAL_MS, triedMs + MIN_INTERVAL_MS - now())),

    /** What must outlive the app: the waiting reports, and the time of the last batch. */
    toText: () => JSON.stringify({ version: STORED_VERSION, triedMs, waiting: [...queued.values()] }),

    /** @param {string} text From `toText`. */
    restore(text) {
      const stored = readStored(text);
      if (!stored) return;
      triedMs = stored.triedMs;
      for (const { receiver, report } of stored.waiting) add(receiver, report);
      forgetOld();
    },

    /** The service keeps templates by source address, so a new socket or network is a new start. */
    restart() {
      templatesOwed = TEMPLATE_REPEATS;
    },

    clear: () => queued.clear(),

    /**
     * The datagrams of one batch: all full but the last. A batch speaks for one receiver; any other waits its turn.
     * Reports leave the queue when `confirm` is called, and the batch ends if it is not.
     * @returns {Generator<{bytes: Uint8Array, reportCount: number, confirm: () => void}>}
     */
    *batch() {
      forgetOld();
      const receiver = queued.values().next().value?.receiver;
      if (!receiver) return;
      const entries = [...queued].filter(([, entry]) => receiverKey(entry.receiver) === receiverKey(receiver));
      for (let confirmed = true; confirmed && entries.length > 0;) {
        const nowMs = now();
        triedMs = nowMs;
        // Early enough that the next batch would not come after the hour.
        const withTemplates =
          templatesOwed > 0 || nowMs - templatesSentMs >= HOUR_MS - MIN_INTERVAL_MS - INTERVAL_SPREAD_MS;
        const reports = entries.map(([, entry]) => entry.report);
        const datagram = encodeDatagram({ nowMs, sequence, sessionId, withTemplates, receiver, software, reports });
        confirmed = false;
        const confirm = () => {
          confirmed = true;
          sequence += datagram.reportCount;
          templatesOwed = Math.max(0, templatesOwed - 1);
          if (withTemplates) templatesSentMs = nowMs;
          for (const [key, { report }] of entries.splice(0, datagram.reportCount)) {
            queued.delete(key);
            lastSent.set(key, report);
          }
        };
        yield { ...datagram, confirm };
      }
    },
  };
}
