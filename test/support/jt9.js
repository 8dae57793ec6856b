import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { writeWav } from '../../core/wav/write.js';

const FLAGS = { FT8: ['-8'], FT4: ['-5', '-p', '7.5'] };

/** The messages that WSJT-X's decoder finds in one slot of 12 kHz audio. */
export async function decodeWithJt9(mode, samples) {
  const cwd = await mkdtemp(join(tmpdir(), 'hamdigi-jt9-'));
  try {
    const file = '000000_000000.wav';
    await writeFile(join(cwd, file), writeWav({ samples, rateHz: 12000 }));
    const { stdout } = await promisify(execFile)('jt9', [...FLAGS[mode], file], { cwd });
    return [...new Set([...stdout.matchAll(/^\d{6} +-?\d+ +\S+ +\d+ \S +(.{1,37})/gm)].map(match => match[1].trim()))];
  } finally {
    await rm(cwd, { recursive: true, force: true });
  }
}
