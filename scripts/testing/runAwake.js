import { spawn } from 'node:child_process';
import { once } from 'node:events';

const BEAT_MS = 100;
/** Load does not make an idle process this late, and a little more ends a transmission's lease. */
const STANDSTILL_MS = 600;
const MAX_RUNS = 3;

/** @param {string[]} args @param {string} [cwd] */
async function runWatched(args, cwd) {
  let [beatMs, stillMs] = [Date.now(), 0];
  function beat() {
    // Only the wall clock runs through every kind of sleep.
    stillMs = Math.max(stillMs, Date.now() - beatMs - BEAT_MS);
    beatMs = Date.now();
  }
  const beating = setInterval(beat, BEAT_MS);
  const [status] = await once(spawn(process.execPath, args, { cwd, stdio: 'inherit' }), 'exit');
  clearInterval(beating);
  beat();
  return { status, stillMs };
}

/**
 * Runs tests in Node. When a laptop sleeps or a virtual machine is paused, timeouts fire and the app rightly ends TX,
 * so a run that fails across such a standstill is made again. Any other failure is final.
 * @param {string[]} args
 * @param {{ cwd?: string, argsAgain?: () => string[] }} [options] `argsAgain` narrows a new run to what failed.
 * @returns {Promise<number>} The exit status.
 */
export async function runAwake(args, { cwd, argsAgain = () => args } = {}) {
  for (let run = 1; ; run++) {
    const { status, stillMs } = await runWatched(run === 1 ? args : argsAgain(), cwd);
    if (status !== 1 || stillMs < STANDSTILL_MS) return status ?? 1;
    const next = run < MAX_RUNS ? 'What failed runs again.' : 'Giving up.';
    console.log(`\nThis machine stood still for ${(stillMs / 1000).toFixed(1)} s during the tests. ${next}\n`);
    if (run === MAX_RUNS) return status;
  }
}
