import { CatError } from './rig.js';

/** @import { Rig, StartTimer } from './rig.js' */

/**
 * A command set on its channel. The queue calls one method at a time.
 * @typedef {Omit<Rig, 'close'> & {prepare?: () => Promise<void>}} Driver
 *   `prepare` must succeed once before any other command is sent.
 */

/**
 * @typedef {object} Channel
 * @property {() => void} abandon Fails the exchange in flight, so that the next one can start.
 * @property {boolean} keepsOrder False where a later request could overtake an abandoned one.
 * @property {() => void | Promise<void>} close
 */

/**
 * @typedef {object} Job
 * @property {'key' | 'unkey' | 'other'} kind
 * @property {() => Promise<void>} attempt Resolves the caller's promise on success.
 * @property {(error: unknown) => void} reject
 */

/** @typedef {{job: Job, abandoned: boolean, stopPatience?: () => void}} Turn */

/** How long unkeying waits for the command in flight. A healthy radio answers well within it. */
const UNKEY_PATIENCE_MS = 150;

/**
 * Gives a driver the ordering that `Rig` promises.
 * @param {Driver} driver @param {Channel} channel @param {StartTimer} startTimer
 * @returns {Rig}
 */
export function queueCommands(driver, channel, startTimer) {
  /** @type {Job[]} */
  let waiting = [];
  /** @type {Turn | null} */
  let running = null;
  /** @type {Promise<void> | null} */
  let closing = null;
  let prepared = false;
  let mayBeKeyed = false;

  async function runNext() {
    if (running || waiting.length === 0) return;
    const job = waiting[0];
    /** @type {Turn} */
    const turn = { job, abandoned: false };
    running = turn;
    try {
      if (prepared) {
        waiting.shift();
        await job.attempt();
      } else {
        // The job stays in the queue meanwhile, where unkeying can still overtake or cancel it.
        await driver.prepare?.();
        prepared = true;
      }
    } catch (error) {
      if (!prepared) failWaiting(() => true, error);
      else if (turn.abandoned && job.kind === 'other' && !closing) putAfterUnkeying(job);
      else job.reject(error);
    }
    turn.stopPatience?.();
    running = null;
    runNext();
  }

  /** @param {Job} job */
  function putAfterUnkeying(job) {
    waiting.splice(waiting.filter(other => other.kind === 'unkey').length, 0, job);
  }

  /** @param {(job: Job) => boolean} matches @param {unknown} error */
  function failWaiting(matches, error) {
    for (const job of waiting.filter(matches)) job.reject(error);
    waiting = waiting.filter(job => !matches(job));
  }

  function losePatience() {
    const turn = running;
    if (!turn || !prepared || turn.stopPatience || turn.job.kind === 'unkey') return;
    if (turn.job.kind === 'key' && !channel.keepsOrder) return;
    turn.stopPatience = startTimer(UNKEY_PATIENCE_MS, () => {
      turn.abandoned = true;
      channel.abandon();
    });
  }

  /** @template T @param {() => Promise<T>} command @param {Job['kind']} [kind] @returns {Promise<T>} */
  function enqueue(command, kind = 'other') {
    if (closing) return Promise.reject(new CatError('disconnected'));
    return new Promise((resolve, reject) => {
      const job = { kind, reject, attempt: () => command().then(resolve) };
      if (kind === 'unkey') {
        failWaiting(other => other.kind === 'key', new CatError('cancelled'));
        putAfterUnkeying(job);
        losePatience();
      } else {
        waiting.push(job);
      }
      runNext();
    });
  }

  /** @param {boolean} keyed */
  async function sendPtt(keyed) {
    // A keying that fails may still have reached the radio.
    if (keyed) mayBeKeyed = true;
    await driver.setPtt(keyed);
    mayBeKeyed = keyed;
  }

  /** @param {boolean} keyed */
  const setPtt = keyed => enqueue(() => sendPtt(keyed), keyed ? 'key' : 'unkey');

  async function shutDown() {
    failWaiting(job => job.kind !== 'unkey', new CatError('disconnected'));
    if (mayBeKeyed || waiting.length > 0 || running?.job.kind === 'unkey') await setPtt(false).catch(() => {});
    await channel.close();
  }

  return {
    readDialHz: () => enqueue(driver.readDialHz),
    setDialHz: dialHz => enqueue(() => driver.setDialHz(dialHz)),
    readMode: () => enqueue(driver.readMode),
    setMode: mode => enqueue(() => driver.setMode(mode)),
    readSplit: () => enqueue(driver.readSplit),
    setPtt,
    readPtt: () => enqueue(driver.readPtt),
    readSwr: () => enqueue(driver.readSwr),
    close: () => (closing ??= shutDown()),
  };
}
