import { KEY_LEAD_MS, KEY_TAIL_MS, LEASE_MS } from '../../core/link/timing.js';
import { decodeChunk } from '../../core/log/chunks.js';
import { MODES } from '../../core/modes.js';
import { RESPAWN_MS } from './troubles.js';

/** The station's tick, and a few tries over a CAT cable that loses commands. */
const UNKEY_MS = 500;
/** A record's times are those of slots, on a clock that may be up to a minute out before it is checked. */
const TIME_TOLERANCE_MS = 120_000;

/** Judges the night by what was on the air and what is in storage, and asks the app nothing. */
export function createAudit(myCall) {
  /** By the other station's call. */
  const exchanges = new Map();
  const faults = [];
  const ptt = { keyings: 0, longestOverrunMs: -Infinity, longestUnaskedMs: 0 };
  const fault = text => faults.push(`${new Date(Date.now()).toISOString()} ${text}`);

  function exchangeWith(call) {
    if (!exchanges.has(call))
      exchanges.set(call, { sentDb: [], rcvdDb: [], isComplete: false, firstMs: Date.now(), lastMs: 0 });
    return exchanges.get(call);
  }

  /** A contact is complete once reports have gone both ways and either side has signed off, whatever the operator has done since. */
  function note(call, reports, { kind, reportDb }, isWhole) {
    const exchange = exchangeWith(call);
    exchange.lastMs = Date.now();
    if (reportDb !== undefined && !exchange[reports].includes(reportDb)) exchange[reports].push(reportDb);
    const hasReports = exchange.sentDb.length > 0 && exchange.rcvdDb.length > 0;
    if (['rrr', 'rr73', '73'].includes(kind) && hasReports && isWhole) exchange.isComplete = true;
  }

  function judgeRecord({ call, rstSent, rstRcvd, endMs }) {
    const { sentDb, rcvdDb, firstMs, lastMs } = exchangeWith(call);
    if (!sentDb.includes(Number(rstSent ?? NaN)) || !rcvdDb.includes(Number(rstRcvd ?? NaN)))
      return `${call} is logged with ${rstSent} and ${rstRcvd}, but [${sentDb}] and [${rcvdDb}] were exchanged`;
    const isTimely = endMs > firstMs - TIME_TOLERANCE_MS && endMs < lastMs + TIME_TOLERANCE_MS;
    return isTimely ? null : `${call} is logged at ${new Date(endMs).toISOString()}`;
  }

  return {
    fault,
    visitorLogged: call => void (exchangeWith(call).isInTheirLog = true),

    decoded({ parts: [part] }) {
      if (part.to === myCall) note(part.from, 'rcvdDb', part, true);
    },

    transmitted({ parts: [part] }, isWhole) {
      if (part.to) note(part.to, 'sentDb', part, isWhole);
    },

    /** `orderedMs` is when the station last had word from the app, and `wantedMs` when the app last meant to send. */
    keyed({ fromMs, toMs, orderedMs, wantedMs, signal }, mode) {
      const overrunMs = toMs - fromMs - (KEY_LEAD_MS + MODES[signal?.mode ?? mode].signalMs + KEY_TAIL_MS);
      const unaskedMs = toMs - Math.min(orderedMs, wantedMs);
      ptt.keyings++;
      ptt.longestOverrunMs = Math.max(ptt.longestOverrunMs, overrunMs);
      ptt.longestUnaskedMs = Math.max(ptt.longestUnaskedMs, unaskedMs);
      if (overrunMs > RESPAWN_MS + UNKEY_MS) fault(`PTT stayed on ${overrunMs} ms longer than a message takes`);
      if (unaskedMs > LEASE_MS + RESPAWN_MS + UNKEY_MS)
        fault(`PTT stayed on ${unaskedMs} ms after the app's last word`);
    },

    /** `stored` maps the keys of the app's storage to their texts. */
    conclude(stored) {
      const records = [...stored]
        .filter(([key]) => key.startsWith('log.'))
        .flatMap(([, text]) => decodeChunk(text).chunk);
      const logged = records.map(({ call }) => call);
      const callsWhere = holds => [...exchanges].filter(([, exchange]) => holds(exchange)).map(([call]) => call);
      const lost = callsWhere(({ isComplete }) => isComplete).filter(call => !logged.includes(call));
      const doubled = logged.filter((call, index) => logged.indexOf(call) !== index);
      const wrong = records.map(judgeRecord).filter(Boolean);
      faults.push(...lost.map(call => `${call} is lost`), ...doubled.map(call => `${call} is doubled`), ...wrong);
      const contacts = {
        logged: logged.length,
        lost: lost.length,
        doubled: doubled.length,
        wrong: wrong.length,
        onlyInTheirLog: callsWhere(({ isInTheirLog }) => isInTheirLog).filter(call => !logged.includes(call)).length,
      };
      return { contacts, ptt, faults };
    },
  };
}
