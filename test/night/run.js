// A bad night on a virtual clock: `npm run night -- [--hours 12] [--seed 1] [--trace]`.
// docs/performance.md says what is real in it.
import { parseArgs } from 'node:util';
import { getHeapCodeStatistics } from 'node:v8';
import { playNight } from './night.js';

/** The log, the call tables and the audit's own notes do grow, by about a kilobyte for each contact. */
const MAX_GROWTH_MB_PER_HOUR = 0.25;
const WATCHES_PER_HOUR = 2;

const options = {
  hours: { type: 'string', default: '12' },
  seed: { type: 'string', default: '1' },
  trace: { type: 'boolean' },
};
const { values } = parseArgs({ options });
const [hours, seed] = [Number(values.hours), Number(values.seed)];
if (!Number.isInteger(hours) || hours < 1 || !Number.isInteger(seed)) throw new Error('Give whole numbers');

const memoryMb = [];
function measureMemory({ mode, connectionType }) {
  // The buffers that one collection frees are counted off only at the next.
  globalThis.gc();
  globalThis.gc();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  // The JIT goes on compiling for hours, and a phone has none.
  const code = getHeapCodeStatistics();
  memoryMb.push((heapUsed + arrayBuffers - code.code_and_metadata_size - code.bytecode_and_metadata_size) / 1e6);
  const hour = (memoryMb.length / WATCHES_PER_HOUR).toFixed(1);
  console.log(`${hour.padStart(4)} h  ${mode} ${connectionType.padEnd(5)}  ${memoryMb.at(-1).toFixed(2)} MB`);
}

const { faults, ...figures } = await playNight({
  seed,
  watches: hours * WATCHES_PER_HOUR,
  watchMs: 3_600_000 / WATCHES_PER_HOUR,
  troubleEveryMs: 150_000,
  onWatchEnd: measureMemory,
  trace: text => values.trace && console.log(new Date().toISOString().slice(11, 23), text),
});

// By the third hour every mode and path has run.
const growthMb = memoryMb.at(-1) - (memoryMb[3 * WATCHES_PER_HOUR - 1] ?? Infinity);
if (hours > 3 && growthMb > MAX_GROWTH_MB_PER_HOUR * (hours - 3))
  faults.push(`Memory grew by ${growthMb.toFixed(1)} MB`);
console.log(figures);
console.log(faults.length > 0 ? faults.join('\n') : 'No fault.');
process.exitCode = faults.length > 0 ? 1 : 0;
