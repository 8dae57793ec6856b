import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';

/** A test file that does at its nth run what the nth word of `plan` says, and keeps count in a file beside it. */
const fileFor = plan => `
  const { appendFileSync, readFileSync } = require('node:fs');
  const { setTimeout: sleep } = require('node:timers/promises');
  appendFileSync(__filename + '.runs', 'x');
  const deed = ${JSON.stringify(plan)}[readFileSync(__filename + '.runs').length - 1];
  async function pauseRunner() {
    const pid = Number(readFileSync(__dirname + '/pid'));
    process.kill(pid, 'SIGSTOP');
    await sleep(1000);
    process.kill(pid, 'SIGCONT');
  }
  require('node:test').test('planned', async () => {
    if (deed.includes('pause')) await pauseRunner();
    if (deed.includes('crash')) process.exit(2);
    if (deed.includes('fail')) throw new Error('as planned');
  });`;

async function runPlans(t, ...plans) {
  const folder = await mkdtemp(join(tmpdir(), 'hamdigi-runner-'));
  t.after(() => rm(folder, { recursive: true }));
  const files = plans.map((_, index) => join(folder, `${index}.test.js`));
  await Promise.all(files.map((file, index) => writeFile(file, fileFor(plans[index]))));
  const env = { ...process.env, NODE_TEST_CONTEXT: undefined };
  const runner = spawn(process.execPath, [join(import.meta.dirname, 'run-tests.js'), folder], { env });
  const ending = Promise.all([text(runner.stdout), once(runner, 'exit')]);
  await writeFile(join(folder, 'pid'), String(runner.pid));
  const [output, [status]] = await ending;
  const runs = await Promise.all(files.map(async file => (await readFile(`${file}.runs`)).length));
  return { status, runs, standstills: output.match(/stood still/g)?.length ?? 0 };
}

test('a file that fails or crashes across a standstill runs again, and no other', async t => {
  const result = await runPlans(t, ['pause, fail', 'pass'], ['pass'], ['crash', 'pass']);
  assert.deepEqual(result, { status: 0, runs: [2, 1, 2], standstills: 1 });
});

test('a failure on a machine that kept running is final', async t => {
  assert.deepEqual(await runPlans(t, ['fail', 'pass']), { status: 1, runs: [1], standstills: 0 });
});

test('a run that passes across a standstill stands', async t => {
  assert.deepEqual(await runPlans(t, ['pause']), { status: 0, runs: [1], standstills: 0 });
});

test('the third failure is final, standstill or not', async t => {
  const result = await runPlans(t, [...Array(3).fill('pause, fail'), 'pass']);
  assert.deepEqual(result, { status: 1, runs: [3], standstills: 3 });
});
