import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { spawnCompanion } from './companion.js';
import { waitFor } from './waitFor.js';

/** An operator at the companion's terminal, who reads each question before answering it. */
export function sitDown(t, args, options) {
  const companion = spawnCompanion(t, ['--cat-port', '0', ...args], { ...options, inTerminal: true });
  let seen = 0;
  async function read(pattern) {
    const find = () => pattern.exec(companion.output().slice(seen));
    const match = await waitFor(find, { timeoutMs: 60_000 }).catch(() =>
      assert.fail(`No ${pattern} in:\n${companion.output()}`),
    );
    seen += match.index + match[0].length;
    return match;
  }
  const answer = (question, text) => read(question).then(() => companion.child.stdin.write(`${text}\r`));
  async function pick(title, label) {
    const [list] = await read(new RegExp(`${title}[^]*?Number[^:]*: `));
    companion.child.stdin.write(`${new RegExp(`(\\d+)  ${label}`).exec(list)[1]}\r`);
  }
  async function pickRadio(maker, model, path) {
    await pick('Who made', maker);
    await pick('Which model', `${maker} ${model}\\s`);
    await pick('On which port', 'Another port');
    await answer(/Port \(such as/, path);
    await answer(/What keys[^]*Number \[1\]: /, '');
  }
  const saved = () => JSON.parse(readFileSync(companion.configFile, 'utf8'));
  return { ...companion, read, answer, pick, pickRadio, saved };
}
