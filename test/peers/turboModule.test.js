import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism, homedir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { openEngine } from '../../engine/node/index.js';
import { scratchFolder } from '../support/cli.js';
import { exerciseEngine } from './turboModule/exercise.js';

const HERE = fileURLToPath(new URL('turboModule', import.meta.url));
const APP = fileURLToPath(new URL('../../app', import.meta.url));
const FETCHED = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'hamdigi-jsi-host');

const run = async (command, args, options) =>
  (await promisify(execFile)(command, args, { cwd: APP, ...options })).stdout;

async function buildHost(folder) {
  const codegen = ['--path', '../engine', '--targetPlatform', 'ios', '--source', 'library', '--outputPath', folder];
  await run(process.execPath, ['node_modules/react-native/scripts/generate-codegen-artifacts.js', ...codegen]);
  const folders = {
    REACT_COMMON: join(APP, 'node_modules/react-native/ReactCommon'),
    CODEGEN: join(folder, 'build/generated/ios/ReactCodegen'),
    FETCHED,
  };
  await run('cmake', ['-S', HERE, '-B', folder, ...Object.entries(folders).map(([name, path]) => `-D${name}=${path}`)]);
  await run('cmake', ['--build', folder, '--parallel', String(availableParallelism())]);
  return join(folder, 'host');
}

async function bundleScript(outDir) {
  const { build } = await import(createRequire(join(APP, 'package.json')).resolve('vite'));
  const lib = { entry: join(HERE, 'script.js'), formats: ['iife'], name: 'script', fileName: () => 'script.js' };
  await build({ configFile: false, logLevel: 'error', build: { lib, outDir, emptyOutDir: false, minify: false } });
  return join(outDir, 'script.js');
}

test('autolinking finds the engine as a pure C++ module for Android and as a pod for iOS', async () => {
  const { android, ios } = JSON.parse(await run('npx', ['react-native', 'config'])).dependencies['hamdigi-engine']
    .platforms;
  assert.equal(android.isPureCxxDependency, true);
  assert.ok(existsSync(android.cxxModuleCMakeListsPath));
  assert.ok(existsSync(ios.podspecPath));
});

test('the TurboModule, run in JavaScriptCore, agrees with the Node addon and carries the demo', async t => {
  assert.ok(existsSync(join(FETCHED, 'complete')), 'Run scripts/fetch-jsi-host.sh first.');
  const folder = scratchFolder(t);

  const [host, script] = [await buildHost(folder), await bundleScript(folder)];
  const { error, exercise, demo } = JSON.parse(await run(host, [script], { timeout: 120_000 }));

  assert.equal(error, undefined);
  assert.deepEqual(exercise, await exerciseEngine(openEngine));
  assert.deepEqual(
    exercise.decodes.map(decode => decode.text),
    ['CQ K0ZZB EN34'],
  );
  assert.match(exercise.refusal, /tones do not fit/);
  assert.ok(demo.texts.length >= 10 && demo.rows >= 100, JSON.stringify(demo));
});
