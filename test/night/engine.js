import { MODES } from '../../core/modes.js';
import { SAMPLES_PER_MS } from '../../core/receiver/engine.js';

const HELD_SAMPLES = 45_000 * SAMPLES_PER_MS;
const USUAL_DT_SEC = { FT8: [-2, 2.5], FT4: [-1, 1], FT2: [-1, 1] };
/** A signal is found if this share of it lies in the searched audio, in one piece to within `TEAR_MS`. */
const NEEDED_SHARE = 0.75;
const TEAR_MS = 20;
const SEARCH_MS = { priority: 10, whole: 200 };
const ROW = { bins: new Uint8Array(512), maxHz: 3200, rms: 0.01, peak: 0.04, clipped: false };

/**
 * Stands in for the C++ engine, which would need hours for a night. It looks at no sample, but knows when each was
 * captured, and so finds a signal only if link, timeline and schedule have put its audio where the search looks.
 */
export const engineOpener =
  ({ band, soundCard, after, onFound }) =>
  async onEvent => {
    /** By position. `zeroMs` is the true time that position 0 would have had. */
    const pieces = new Map();
    let isClosed = false;

    /** Where most of the signal says that it began, or null. */
    function positionOf({ mode, startMs }, from, to) {
      const { signalMs } = MODES[mode];
      const heard = [];
      for (const [position, { count, zeroMs }] of pieces) {
        const begins = (startMs - zeroMs) * SAMPLES_PER_MS;
        const last = Math.min(position + count, to, begins + signalMs * SAMPLES_PER_MS);
        const length = last - Math.max(position, from, begins);
        if (length > 0) heard.push({ begins, length });
      }
      const median = heard.sort((a, b) => a.begins - b.begins)[heard.length >> 1]?.begins;
      const whole = heard.filter(({ begins }) => Math.abs(begins - median) < TEAR_MS * SAMPLES_PER_MS);
      return whole.reduce((sum, { length }) => sum + length, 0) >= NEEDED_SHARE * signalMs * SAMPLES_PER_MS
        ? median
        : null;
    }

    function search({ jobId, mode, position, from, to, priorityHz, priorityOnly, ...request }) {
      const { minDtSec = USUAL_DT_SEC[mode][0], maxDtSec = USUAL_DT_SEC[mode][1] } = request;
      return band.signals().flatMap(signal => {
        if (signal.mode !== mode || (priorityOnly && Math.abs(signal.offsetHz - priorityHz) > 10)) return [];
        const begins = positionOf(signal, position + from, position + to);
        const dtSec = ((begins - position) / SAMPLES_PER_MS - MODES[mode].nominalStartMs) / 1000;
        if (begins === null || dtSec < minDtSec || dtSec > maxDtSec) return [];
        const { message, snrDb, offsetHz } = signal;
        return [{ signal, event: { jobId, payload: message.payload, snrDb, offsetHz, dtSec } }];
      });
    }

    return {
      writeAudio({ origin, rateHz, firstSample, samples }) {
        const scale = (1000 * SAMPLES_PER_MS) / rateHz;
        const position = origin + Math.round(firstSample * scale);
        const zeroMs = soundCard.trueMsOf(firstSample / rateHz) - position / SAMPLES_PER_MS;
        pieces.set(position, { count: samples.length * scale, zeroMs });
        for (const old of pieces.keys()) {
          if (old > position - HELD_SAMPLES) break;
          pieces.delete(old);
        }
      },
      measure: async () => ROW,
      decode(request) {
        const found = search(request);
        const elapsedMs = request.priorityOnly ? SEARCH_MS.priority : SEARCH_MS.whole;
        return new Promise(resolve =>
          after(elapsedMs, () => {
            if (isClosed) return;
            for (const { signal, event } of found) {
              onFound(signal);
              onEvent(event);
            }
            resolve({ cut: false, elapsedMs });
          }),
        );
      },
      cancel() {},
      close: () => void (isClosed = true),
    };
  };
