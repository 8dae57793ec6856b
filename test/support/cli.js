import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const BIN = fileURLToPath(new URL('../../bin/hamdigi.js', import.meta.url));

/** Runs a command that ends by itself. */
export const runHamdigi = (args, { input, ...options } = {}) =>
  new Promise(resolve => {
    const done = (error, stdout, stderr) =>
      resolve({ status: error ? (error.code ?? error.signal) : 0, stdout, stderr });
    const { stdin } = execFile(process.execPath, [BIN, ...args], options, done);
    stdin.on('error', () => {}); // A command that fails need not read all of its input.
    stdin.end(input);
  });

export const jsonLines = text =>
  text
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));

export function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'hamdigi-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
