import { basename, join } from 'node:path';
import { guest } from './bundle.js';
import { compile, runInHermes } from './vm.js';

/**
 * Runs one file of `node:test` tests in the Hermes VM.
 * @returns {Promise<{name: string, error?: string, obstacle?: string}[]>} `obstacle` says why a test cannot run there.
 */
export async function runTestsInHermes(file, folder) {
  const source = `
    import ${JSON.stringify(guest('globals.js'))};
    import { runTests } from ${JSON.stringify(guest('test.js'))};
    runTests(() => import(${JSON.stringify(file)}));`;
  let bytecode;
  try {
    bytecode = await compile(source, join(folder, basename(file, '.js')));
  } catch (error) {
    if (!/top-level await/i.test(error.message)) throw error;
    return [{ name: 'the whole file', obstacle: 'awaits outside a function' }];
  }
  const { printed: results } = await runInHermes(bytecode);
  if (!results.pop()?.finished) throw new Error(`A test of ${file} never settled`);
  return results;
}
