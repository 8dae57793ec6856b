// `node:test`, as far as core/'s tests use it. Each result is printed as a line of JSON.
import { obstacles, unavailable } from './unavailable.js';

const tests = [];
const report = result => globalThis.print(JSON.stringify(result));

export function test(name, ...optionsAndBody) {
  tests.push({ name, body: optionsAndBody.at(-1) });
}
export default test;

async function outcomeOf(body) {
  const endings = [];
  const context = { after: ending => endings.push(ending), diagnostic() {}, mock: unavailable('needs Node’s mocks') };
  let error;
  for (let step = () => body(context); step; step = endings.shift()) {
    try {
      await step();
    } catch (thrown) {
      error ??= `${thrown}\n${thrown?.cause ?? ''}\n${thrown?.stack}`;
    }
  }
  const [obstacle] = obstacles;
  obstacles.clear();
  return obstacle ? { obstacle } : { error };
}

/** @param {() => Promise<unknown>} load Imports one file of tests. */
export async function runTests(load) {
  const loading = await outcomeOf(load);
  if (loading.obstacle || loading.error) report({ name: 'the whole file', ...loading });
  else for (const { name, body } of tests) report({ name, ...(await outcomeOf(body)) });
  report({ finished: true });
}
