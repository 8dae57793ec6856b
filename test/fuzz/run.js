// Fuzzes every parser in turn: `npm run fuzz -- [--seconds 60] [--seed 1] [TARGET...]`.
import { parseArgs } from 'node:util';
import { fuzzRound, TARGETS } from './fuzz.js';

const SHOWN_BYTES = 300;

const options = { seconds: { type: 'string', default: '60' }, seed: { type: 'string', default: '1' } };
const { values, positionals } = parseArgs({ options, allowPositionals: true });
const names = positionals.length > 0 ? positionals : Object.keys(TARGETS);
if (!names.every(name => name in TARGETS)) throw new Error(`The targets are: ${Object.keys(TARGETS).join(', ')}`);
if (!(values.seconds > 0) || !Number.isInteger(Number(values.seed))) throw new Error('Give numbers');

const table = {};
for (const name of names) {
  const row = (table[name] = { inputs: 0, accepted: 0, findings: 0, 'slowest round, ms': 0 });
  const places = new Set();
  const endMs = performance.now() + (1000 * values.seconds) / names.length;
  for (let seed = Number(values.seed); performance.now() < endMs; seed++) {
    const startMs = performance.now();
    const { inputs, accepted, findings } = await fuzzRound(name, seed);
    row.inputs += inputs;
    row.accepted += accepted;
    row.findings += findings.length;
    row['slowest round, ms'] = Math.max(row['slowest round, ms'], Math.round(performance.now() - startMs));
    for (const { error, input } of findings) {
      const place = error.stack.replace(/\d/g, '').split('\n').slice(0, 2).join();
      if (places.has(place)) continue;
      places.add(place);
      const shown = input && JSON.stringify(Buffer.from(input.subarray(0, SHOWN_BYTES)).toString('latin1'));
      console.log(`${name}, --seed ${seed}: ${shown}\n${error.stack}\n`);
      process.exitCode = 1;
    }
  }
}
console.table(table);
