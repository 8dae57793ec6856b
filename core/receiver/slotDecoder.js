import { createDecodeSession } from '../decoding/session.js';
import { MODES } from '../modes.js';
import { SAMPLES_PER_MS } from './engine.js';

/** @import { Decode, Hints, Slot } from '../decoding/session.js' */
/** @import { DecodeResult, Depth, EngineEvent, OpenEngine } from './engine.js' */
/** @import { Search } from './searches.js' */

/** @typedef {{slot: Slot, position: number, search: Search, depth: Depth, hints?: Hints, budgetMs?: number}} Job */
/** @typedef {Awaited<ReturnType<typeof openSlotDecoder>>} SlotDecoder */

/** An engine joined to a decode session: audio in, messages out. @param {OpenEngine} openEngine */
export async function openSlotDecoder(openEngine) {
  const session = createDecodeSession();
  let jobId = 0;
  /** @type {((found: EngineEvent) => void) | null} */
  let onFound = null;
  const engine = await openEngine(found => {
    if (found.jobId === jobId) onFound?.(found);
  });

  return {
    engine,

    /**
     * Run one job at a time: what each finds shapes the priors of the next.
     * @param {Job} job @param {(decode: Decode) => void} onDecode
     * @returns {Promise<DecodeResult>}
     */
    run({ slot, position, search: { fromMs, toMs, reachesBack, ...limits }, depth, hints = {}, budgetMs }, onDecode) {
      onFound = found => {
        // A signal counts to the nearer slot, so that a station with a poor clock keeps its parity.
        const { slotMs } = MODES[slot.mode];
        const backMs = reachesBack && 1000 * found.dtSec < -slotMs / 2 ? slotMs : 0;
        const heardIn = { ...slot, slotStartMs: slot.slotStartMs - backMs };
        const decode = session.accept(heardIn, { ...found, dtSec: found.dtSec + backMs / 1000 });
        if (decode) onDecode(decode);
      };
      return engine.decode({
        jobId: ++jobId,
        mode: slot.mode,
        depth,
        position,
        from: Math.round(fromMs * SAMPLES_PER_MS),
        to: Math.round(toMs * SAMPLES_PER_MS),
        ...limits,
        ...(hints.rxHz != null && { priorityHz: hints.rxHz }),
        ...(budgetMs !== undefined && { budgetMs }),
        priors: session.priorsFor(slot, hints),
      });
    },

    /** Ends the running job and drops whatever it still finds. */
    cancel() {
      onFound = null;
      engine.cancel({ jobId });
    },
  };
}
