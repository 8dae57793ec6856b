import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { runHamdigi, scratchFolder } from '../support/cli.js';

const MESSAGES = [
  'CQ DX K0ZZB EN34',
  'K0ZZB G9ZZA R-09',
  'G9ZZA K0ZZB RR73',
  'G9ZZA/P PA9ZZC JO22',
  'CQ EA8/G9ZZA',
  'TNX BOB 73 GL',
  '123456789ABCDEF012',
];

for (const [mode, flags] of Object.entries({ ft8: ['-8'], ft4: ['-5', '-p', '7.5'] })) {
  test(`WSJT-X decodes the ${mode} files that encode writes, at their offset and DT 0`, async t => {
    const cwd = scratchFolder(t);
    const sent = MESSAGES.map((text, index) => ({
      text,
      offsetHz: 400 + 350 * index,
      file: `000000_000${index}00.wav`,
    }));
    for (const { text, offsetHz, file } of sent) {
      await runHamdigi(['encode', '--mode', mode, '--offset-hz', String(offsetHz), '--out', file, text], { cwd });
    }
    const output = execFileSync('jt9', [...flags, ...sent.map(({ file }) => file)], { cwd, encoding: 'utf8' });
    const slots = output.split('<DecodeFinished>');
    sent.forEach(({ text, offsetHz }, index) => {
      const heard = [...slots[index].matchAll(/^\d{6} +-?\d+ +(\S+) +(\d+) \S +(.{1,37})/gm)];
      const match = heard.find(([, , hz, message]) => message.trim() === text && Math.abs(hz - offsetHz) <= 1);
      assert.ok(match && Math.abs(match[1]) < 0.05, `${text} in:\n${slots[index]}`);
    });
  });
}
