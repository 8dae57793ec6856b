import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** @param {string} base @param {string} path With forward slashes. @returns {[string, Buffer][]} Names in the zip, and contents. */
export function filesUnder(base, path) {
  const file = join(base, path);
  if (statSync(file).isDirectory()) return readdirSync(file).flatMap(name => filesUnder(base, `${path}/${name}`));
  return [[path, readFileSync(file)]];
}

export const BINARY = /\.(node|dll|exe)$/i;

const X64 = 0x8664;

/** @param {Buffer} bytes */
export const isWindowsX64 = bytes =>
  bytes.toString('latin1', 0, 2) === 'MZ' && bytes.readUInt16LE(bytes.readUInt32LE(0x3c) + 4) === X64;
