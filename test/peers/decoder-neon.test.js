import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import test from 'node:test';
import { runNativeTests } from '../../engine/test/nativeTests.js';

const COMPILER = 'aarch64-linux-gnu-g++';
const EMULATOR = ['qemu-aarch64', '-L', '/usr/aarch64-linux-gnu'];

test.before(() => {
  for (const program of [COMPILER, EMULATOR[0]]) {
    assert.ok(
      !spawnSync(program, ['--version']).error,
      `${program} is missing: apt install g++-aarch64-linux-gnu qemu-user`,
    );
  }
});

test("the tracker's vectors compile to four-lane NEON", () => {
  const source = fileURLToPath(new URL('../../engine/src/decoder/tracker.cpp', import.meta.url));
  const args = ['-std=c++17', '-O2', '-fno-tree-vectorize', '-S', '-o', '-', source];
  assert.match(execFileSync(COMPILER, args, { encoding: 'utf8' }), /fmla\s+v\d+\.4s/);
});

test("the decoder's C++ tests on aarch64, under qemu", t => {
  process.env.CXX = COMPILER;
  return runNativeTests(t, EMULATOR);
});
