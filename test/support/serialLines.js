import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from './cli.js';

/** A pseudo-terminal has no RTS or DTR. A program that is given `env` finds some, and `history()` shows their changes. */
export function watchSerialLines(t) {
  const folder = scratchFolder(t);
  const env = { LD_PRELOAD: join(folder, 'shim.so'), LINES_LOG: join(folder, 'log') };
  execFileSync('cc', ['-shared', '-fPIC', join(import.meta.dirname, 'serialLines.c'), '-o', env.LD_PRELOAD]);
  writeFileSync(env.LINES_LOG, '');
  const history = () =>
    readFileSync(env.LINES_LOG, 'utf8')
      .split('\n')
      .filter((line, index, lines) => line && (line.startsWith('open') || line !== lines[index - 1]));
  return { env, history };
}
