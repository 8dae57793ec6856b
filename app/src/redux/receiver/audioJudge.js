import { SILENT_RMS } from 'hamdigi-core/receiver/diagnosis.js';

/** A radio mutes its receiver while it transmits, so silence counts only once it outlasts a transmission. */
const SILENT_MS = 14_000;
/** Audio that has been silent from the start is reported sooner. */
const SILENT_AT_START_MS = 2000;
const CLIPPED_MS = 5000;

/**
 * Tells silent and clipped audio from usable audio, and reports each change.
 * @param {(verdict: 'normal' | 'silent' | 'clipped') => void} report
 */
export function createAudioJudge(report) {
  let verdict = 'normal';
  /** @type {number | null} */
  let silentAtMs = null;
  let clippedUntilMs = -Infinity;
  return {
    /** @param {{ rms: number, clipped: boolean }} level @param {number} nowMs */
    hear({ rms, clipped }, nowMs) {
      silentAtMs = rms > SILENT_RMS ? nowMs + SILENT_MS : (silentAtMs ?? nowMs + SILENT_AT_START_MS);
      if (clipped) clippedUntilMs = nowMs + CLIPPED_MS;
      const next = nowMs < clippedUntilMs ? 'clipped' : nowMs >= silentAtMs ? 'silent' : 'normal';
      if (next !== verdict) report(next);
      verdict = next;
    },
    reset() {
      verdict = 'normal';
      silentAtMs = null;
    },
  };
}
