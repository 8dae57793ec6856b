import { setTimeout as sleep } from 'node:timers/promises';
import { UserError } from '../system/userError.js';
import { DEFAULT_CAT_PORT } from '../core/cat/rig.js';
import { createSimulatedRig } from '../core/link/simulatedRig.js';
import { serveLan } from './lan.js';
import { testPtt } from './pttTest.js';
import { createStallWatch } from './stallWatch.js';

/** @import { Address } from '../core/address.js' */
/** @import { Settings } from './config.js' */

const TICK_MS = 10;
/** Enough for a radio that is there to confirm the unkey. One that is not cannot be helped by waiting. */
const UNKEY_WAIT_MS = 1500;

/** @param {Settings} settings @param {(part: string, problem: string | null) => void} onStatus */
async function openRig({ radio, simulate }, onStatus) {
  if (radio === undefined) return simulate ? createSimulatedRig() : null;
  if (radio === null) return null;
  const { openRadio } = await import('./radio/index.js');
  const rig = openRadio(radio, { onStatus: ({ problem }) => onStatus('Radio', problem) });
  // The radio is unkeyed as it connects. After a crash that must come before anything slow, loading the rest included.
  await rig.ready;
  return rig;
}

/**
 * Runs a station in this process.
 * @param {Settings} settings
 * @param {object} [listeners]
 * @param {(text: string) => void} [listeners.report] A line for the operator.
 * @param {(host: string) => void} [listeners.onStranger] Another address has asked for the radio.
 * @param {(error: Error) => void} [listeners.onFatal]
 */
export async function startCompanion(settings, listeners = {}) {
  const { report = () => {}, onStranger = () => {}, onFatal = error => report(error.message) } = listeners;
  /** @type {Map<string, string | null>} */
  const problems = new Map();
  /** @param {string} part @param {string | null} problem */
  function onStatus(part, problem) {
    if (problem === (problems.get(part) ?? null)) return;
    problems.set(part, problem);
    report(problem ? `${part}: ${problem.replace(/\.$/, '')}. Still trying.` : `${part}: working again.`);
  }

  /** @type {(() => unknown)[]} Run last to first. */
  const closers = [];
  async function close() {
    for (const closer of closers.splice(0).reverse()) await closer();
  }

  try {
    const rig = await openRig(settings, onStatus);
    closers.push(() => rig?.close());
    const { openStation } = await import('./openStation.js');
    const station = await openStation(settings, { rig, report, onStatus, onFatal });
    const stalls = createStallWatch(report);
    const ticker = setInterval(() => [station, stalls].forEach(part => part.tick()), TICK_MS);
    closers.push(() => clearInterval(ticker));

    const { phone, call = '' } = settings;
    const lan = phone && (await serveLan({ station, phone, call, onStranger }));
    closers.push(() => lan?.close());
    if (settings.relay) {
      const { connectRelay } = await import('./relay/index.js');
      closers.push(
        connectRelay({ station, config: settings.relay, report: ({ text }) => report(`Relay: ${text}`) }).close,
      );
    }
    // Before the transports close, so that the operator is told.
    closers.push(async () => {
      station.close();
      for (let waitedMs = 0; station.state().mayBeKeyed && waitedMs < UNKEY_WAIT_MS; waitedMs += TICK_MS) {
        await sleep(TICK_MS);
      }
      if (station.state().mayBeKeyed) report('The radio has not confirmed that it is unkeyed. Check it.');
    });

    let catPort = null;
    if (lan && rig && settings.catPort !== undefined) {
      catPort = await lan.listenForCat(settings.catPort).catch(error => {
        // A simulated radio is no reason to refuse to run beside a real rigctld, or beside another simulation.
        if (!(error instanceof UserError) || settings.radio || settings.catPort !== DEFAULT_CAT_PORT) throw error;
        report(error.message);
        return null;
      });
    }

    return {
      catPort,
      close,
      state: station.state,
      testPtt: () => testPtt(station),
      switchPhone: (/** @type {Address} */ next) => lan?.switchTo(next),
    };
  } catch (error) {
    await close();
    throw error;
  }
}
