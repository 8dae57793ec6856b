// The working process. The supervisor starts it, sends its settings, and starts it again if it dies.
import { UserError } from '../system/userError.js';
import { startCompanion } from './companion.js';
import { STOP_SIGNALS } from './signals.js';

/** @import { FromWorker, ToWorker } from './supervisor.js' */

const HEARTBEAT_MS = 100;
/** An orphan has nobody to kill it if closing hangs. */
const LONGEST_CLOSE_MS = 10_000;

/** @type {ReturnType<typeof startCompanion> | null} */
let starting = null;
let isStopping = false;

/** @param {FromWorker} message @returns {Promise<unknown>} Resolves also when the supervisor has gone. */
const tell = message => new Promise(resolve => process.send?.(message, resolve));

/** @param {FromWorker} [lastWords] */
async function stop(lastWords = { type: 'closed' }) {
  if (isStopping) return;
  isStopping = true;
  setTimeout(() => process.exit(1), LONGEST_CLOSE_MS);
  await (await starting?.catch(() => null))?.close();
  await tell(lastWords);
  process.exit();
}

/** @param {Error} error */
const giveUp = error => stop({ type: 'failed', text: error.message });

/** @param {import('./config.js').Settings} settings */
async function run(settings) {
  starting = startCompanion(settings, {
    report: text => tell({ type: 'report', text }),
    onStranger: host => tell({ type: 'stranger', host }),
    onFatal: giveUp,
  });
  // The supervisor may have gone before we could hear of it.
  if (!process.connected) stop();
  try {
    const { catPort, state } = await starting;
    tell({ type: 'ready', catPort });
    setInterval(() => tell({ type: 'state', state: state() }), HEARTBEAT_MS);
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    giveUp(error);
  }
}

process.on('message', async (/** @type {ToWorker} */ message) => {
  if (message.type === 'start') run(message.settings);
  else if (message.type === 'switchPhone') (await starting)?.switchPhone(message.phone);
  else if (message.type === 'stop') stop();
  else if (starting) tell({ type: 'pttTested', outcome: await (await starting).testPtt() });
});
// Nobody may be left to read it.
process.stderr.on('error', () => {});
for (const event of [...STOP_SIGNALS, 'disconnect']) process.on(event, () => stop());
