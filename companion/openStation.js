import { randomInt } from 'node:crypto';
import { createStation } from '../core/link/station.js';
import { createBandClock } from '../core/link/station/bandClock.js';
import { steadyNow } from './clock.js';

/** @import { Rig } from '../core/cat/rig.js' */
/** @import { Station } from '../core/link/station.js' */
/** @import { Output } from '../core/link/types.js' */
/** @import { Settings } from './config.js' */

/**
 * @typedef {object} Surroundings
 * @property {Rig | null} rig
 * @property {(text: string) => void} report
 * @property {(part: string, problem: string | null) => void} onStatus
 * @property {(error: Error) => void} onFatal
 */

/** @param {boolean} isReady @returns {Output} */
const mute = isReady => ({ isReady: () => isReady, playTones() {}, playCarrier() {}, playVoice() {}, stop() {} });

/** @param {Station} station @param {{ tick(): void, close?(): void }[]} parts @returns {Station} */
const withParts = (station, parts) => ({
  ...station,
  tick: () => [station, ...parts].forEach(part => part.tick()),
  close: () => [station, ...parts].forEach(part => part.close?.()),
});

/**
 * The station for a live, a replayed or a simulated band. Each kind loads only what it needs, so that a live
 * station runs without the engine and the others without a sound card.
 * @param {Settings} settings @param {Surroundings} surroundings
 * @returns {Promise<Station>}
 */
export async function openStation({ simulate, play, input, output, call, grid }, { rig, report, onStatus, onFatal }) {
  const nonce = randomInt(2 ** 32);

  if (simulate) {
    const { createSimulatedStation } = await import('../core/link/simulatedStation.js');
    const { openEngine } = await import('../engine/node/index.js');
    // On first use this compiles the engine, and the app should not meet a station that has no audio yet.
    (await openEngine(() => {})).close();
    const clocks = { now: Date.now, monotonic: steadyNow };
    return createSimulatedStation({ ...simulate, ...clocks, openEngine, onError: onFatal, rig, call, grid, nonce });
  }

  const common = { now: steadyNow, rig, info: { live: !play, call, grid }, nonce };

  if (play) {
    const { openReplay } = await import('./replay.js');
    const clock = createBandClock({ ownUtc: Date.now, steadyNow });
    const station = createStation({ ...common, output: mute(true), onUtc: clock.follow });
    return withParts(station, [openReplay(play, station.pushAudio, clock)]);
  }

  // Set-up tests the PTT with no sound at all.
  if (!input) return createStation({ ...common, output: mute(false) });

  const { loadSoundDriver, warnOfDefaultOutput } = await import('./sound/devices.js');
  const driver = await loadSoundDriver();
  if (output) warnOfDefaultOutput(driver.list().outputs, output, report);
  const { startCapture } = await import('./sound/capture.js');
  const { createPlayback } = await import('./sound/playback.js');
  const playback = output && createPlayback({ driver, device: output, onStatus: p => onStatus('Sound output', p) });
  const station = createStation({ ...common, output: playback ?? mute(false) });
  const capture = startCapture({
    driver,
    device: input,
    onAudio: station.pushAudio,
    onStatus: problem => onStatus('Sound input', problem),
  });
  return withParts(station, playback ? [capture, playback] : [capture]);
}
