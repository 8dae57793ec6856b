import { createDecodeSession } from '../decoding/session.js';
import { createCallTable, unpackMessage } from '../messages/index.js';
import { MODES } from '../modes.js';
import { SAMPLES_PER_MS } from './engine.js';

/** @import { Decode, Hints, Slot } from '../decoding/session.js' */
/** @import { ModeName } from '../modes.js' */
/** @import { DecodeRequest, DecodeResult, Depth, EngineEvent, OpenEngine } from './engine.js' */
/** @import { Search } from './searches.js' */

/** @typedef {{slot: Slot, position: number, search: Search, depth: Depth, hints?: Hints, budgetMs?: number}} Job */
/** @typedef {Awaited<ReturnType<typeof openSlotDecoder>>} SlotDecoder */

const NO_PRIORS = new Uint8Array(0);

/** An engine joined to a decode session: audio in, messages out. @param {OpenEngine} openEngine */
export async function openSlotDecoder(openEngine) {
  const session = createDecodeSession();
  let jobId = 0;
  /** @type {((found: EngineEvent) => void) | null} */
  let onFound = null;
  const engine = await openEngine(found => {
    if (found.jobId === jobId) onFound?.(found);
  });

  /**
   * @param {Omit<DecodeRequest, 'jobId' | 'from' | 'to'>} request @param {Search} search
   * @param {(found: EngineEvent) => void} listener
   */
  function startJob(request, { fromMs, toMs, reachesBack: _, ...limits }, listener) {
    onFound = listener;
    const [from, to] = [Math.round(fromMs * SAMPLES_PER_MS), Math.round(toMs * SAMPLES_PER_MS)];
    return engine.decode({ jobId: ++jobId, ...request, from, to, ...limits });
  }

  return {
    engine,

    /**
     * Run one job at a time: what each finds shapes the priors of the next.
     * @param {Job} job @param {(decode: Decode) => void} onDecode
     * @returns {Promise<DecodeResult>}
     */
    run({ slot, position, search, depth, hints = {}, budgetMs }, onDecode) {
      const request = {
        mode: slot.mode,
        depth,
        position,
        ...(hints.rxHz != null && { priorityHz: hints.rxHz }),
        ...(budgetMs !== undefined && { budgetMs }),
        priors: session.priorsFor(slot, hints),
      };
      return startJob(request, search, found => {
        // A signal counts to the nearer slot, so that a station with a poor clock keeps its parity.
        const { slotMs } = MODES[slot.mode];
        const backMs = search.reachesBack && 1000 * found.dtSec < -slotMs / 2 ? slotMs : 0;
        const heardIn = { ...slot, slotStartMs: slot.slotStartMs - backMs };
        const decode = session.accept(heardIn, { ...found, dtSec: found.dtSec + backMs / 1000 });
        if (decode) onDecode(decode);
      });
    },

    /**
     * A quick job that takes nothing from the session and leaves nothing in it, for audio that may be in no slot of ours.
     * @param {{mode: ModeName, position: number, search: Search}} sweep @param {number} budgetMs
     * @returns {Promise<Array<{call: string | null, offsetHz: number, dtSec: number}>>}
     */
    async sweep({ mode, position, search }, budgetMs) {
      /** @type {EngineEvent[]} */
      const all = [];
      await startJob({ mode, position, budgetMs, depth: 'fast', priors: NO_PRIORS }, search, found => all.push(found));
      const callTable = createCallTable();
      return all.map(({ payload, offsetHz, dtSec }) => ({
        call: unpackMessage(payload, callTable)?.call ?? null,
        offsetHz,
        dtSec,
      }));
    },

    /** Ends the running job and drops whatever it still finds. */
    cancel() {
      onFound = null;
      engine.cancel({ jobId });
    },
  };
}
