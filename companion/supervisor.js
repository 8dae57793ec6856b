import { fork } from 'node:child_process';
import { UserError } from '../system/userError.js';
import { backoffMs } from '../core/link/backoff.js';
import { STOP_SIGNALS } from './signals.js';

/** @import { Address } from '../core/address.js' */
/** @import { Settings } from './config.js' */
/** @typedef {ReturnType<import('../core/link/station.js').Station['state']>} StationState */
/**
 * @typedef {{ type: 'start', settings: Settings } | { type: 'switchPhone', phone: Address } | { type: 'testPtt' }
 *   | { type: 'stop' }} ToWorker
 * @typedef {{ type: 'ready', catPort: number | null } | { type: 'state', state: StationState }
 *   | { type: 'report', text: string } | { type: 'stranger', host: string } | { type: 'failed', text: string }
 *   | { type: 'closed' } | { type: 'pttTested', outcome: import('./pttTest.js').PttOutcome }} FromWorker
 */

const WATCH_MS = 100;
/** A worker that hangs cannot honour the lease, so it gets little patience while the radio may be keyed. */
const HUNG_KEYED_MS = 1500;
const HUNG_MS = 15_000;
const STOP_MS = 6000;

const watchSession = process.platform === 'win32' ? (await import('./windowsSession.js')).watchWindowsSession : null;

/**
 * Keeps a working process running. A new one unkeys the radio before anything else, so a crash cannot leave it keyed.
 * @param {Settings} firstSettings
 * @param {(message: Exclude<FromWorker, { type: 'failed' | 'closed' }>) => void} onMessage
 * @returns {{ finished: Promise<void>, stop(): void, switchPhone(phone: Address): void, testPtt(): void }} `finished`
 *   resolves after `stop` or a signal, once the radio is unkeyed, and rejects when the companion cannot run.
 */
export function supervise(firstSettings, onMessage) {
  let settings = firstSettings;
  /** @type {import('node:child_process').ChildProcess | null} */
  let worker = null;
  let hasRun = false;
  let isReady = false;
  let isStopping = false;
  let isSleeping = false;
  /** The worker's own word, since a process that is killed on Windows can have any exit code, 0 included. */
  let hasClosed = false;
  let mayBeKeyed = false;
  let failedStarts = 0;
  /** Counted in our own ticks, so that a PC that slept or stalled as a whole condemns nobody. */
  let quietMs = 0;
  let stoppingMs = 0;
  /** @type {string | null} */
  let failure = null;
  /** @type {NodeJS.Timeout | undefined} */
  let restart;
  /** @type {(error?: Error) => void} */
  let finish = () => {};

  const tell = (/** @type {ToWorker} */ message) => worker?.send(message, () => {});

  function start() {
    isReady = isSleeping = hasClosed = false;
    failure = null;
    stoppingMs = quietMs = 0;
    // Detached, it outlives us long enough to unkey. Otherwise Windows would kill it with us, and Ctrl+Z would freeze it.
    worker = fork(new URL('./worker.js', import.meta.url), {
      detached: true,
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    worker.stderr?.on('data', text => process.stderr.write(text));
    worker.on('message', (/** @type {FromWorker} */ message) => {
      quietMs = 0;
      if (message.type === 'failed') return void (failure = message.text);
      if (message.type === 'closed') return void (hasClosed = true);
      if (message.type === 'ready') hasRun = isReady = true;
      if (message.type === 'state') mayBeKeyed = message.state.mayBeKeyed;
      onMessage(message);
    });
    worker.on('error', error => finish(error));
    worker.on('close', onExit);
    tell({ type: 'start', settings });
    if (isStopping) tell({ type: 'stop' });
  }

  /** @param {number | null} code @param {string | null} signal */
  function onExit(code, signal) {
    worker = null;
    if (hasClosed) return isSleeping && !isStopping ? start() : finish();
    const cause = signal ?? `exit code ${code}`;
    if (failure) return finish(new UserError(failure));
    if (!hasRun || (isStopping && !isReady)) {
      return finish(isStopping ? undefined : new UserError(`The companion could not start (${cause}).`));
    }
    onMessage({ type: 'report', text: `The working process ended (${cause}). Starting it again, to unkey the radio.` });
    failedStarts = isReady ? 0 : failedStarts + 1;
    if (failedStarts > 1) restart = setTimeout(start, backoffMs(failedStarts - 2));
    else start();
  }

  function stop() {
    isStopping = true;
    if (worker) return void tell({ type: 'stop' });
    clearTimeout(restart);
    start();
  }

  const stopWatchingSession = watchSession?.({
    workerPid: () => worker?.pid,
    onEnd: stop,
    onSleep() {
      isSleeping = true;
      tell({ type: 'stop' });
    },
  });

  const watch = setInterval(() => {
    quietMs += WATCH_MS;
    if (isStopping) stoppingMs += WATCH_MS;
    const isHung = isReady && quietMs >= (mayBeKeyed ? HUNG_KEYED_MS : HUNG_MS);
    if (isHung || stoppingMs >= STOP_MS) worker?.kill('SIGKILL');
  }, WATCH_MS);

  /** @type {Promise<void>} */
  const finished = new Promise((resolve, reject) => {
    finish = error => {
      clearInterval(watch);
      stopWatchingSession?.();
      for (const signal of STOP_SIGNALS) process.off(signal, stop);
      if (error) reject(error);
      else resolve();
    };
  });
  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  start();

  return {
    finished,
    stop,
    testPtt: () => tell({ type: 'testPtt' }),
    switchPhone(phone) {
      settings = { ...settings, phone };
      tell({ type: 'switchPhone', phone });
    },
  };
}
