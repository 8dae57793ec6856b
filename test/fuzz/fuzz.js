import { createRandom } from '../../core/simulation/random.js';
import { FILE_TARGETS } from './fileTargets.js';
import { LINE_TARGETS } from './lineTargets.js';
import { LINK_TARGETS } from './linkTargets.js';
import { createMutator } from './mutate.js';

/**
 * Each parser's own tests say what it must return. These targets go on, and hand whatever it accepts to the code that
 * uses it. A target takes a random generator and gives `{samples, check, close}`: valid inputs, a function that throws
 * on a fault and says whether the input was accepted, and optionally a last check.
 */
export const TARGETS = { ...LINK_TARGETS, ...LINE_TARGETS, ...FILE_TARGETS };

const INPUTS_PER_ROUND = 200;

/** One round starts afresh, and its seed repeats it. */
export async function fuzzRound(name, seed) {
  const random = createRandom(seed);
  const target = await TARGETS[name](random);
  const nextInput = createMutator(random, target.samples);
  const round = { inputs: INPUTS_PER_ROUND, accepted: 0, findings: [] };
  const note = input => error => void round.findings.push({ error, input });
  for (let count = 0; count < INPUTS_PER_ROUND; count++) {
    const input = nextInput();
    if (await (async () => target.check(input))().catch(note(input))) round.accepted++;
  }
  await target.close?.().catch(note(null));
  return round;
}
