import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { availableParallelism } from 'node:os';
import { basename, dirname, join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { UserError } from '../../system/userError.js';
import { createProgress } from '../../system/progress.js';
import { compileSettings, findCompiler, link, linkFlags, runCompiler } from './toolchain.js';

/** @import { Compiler } from './toolchain.js' */

const KEEP_MS = 30 * 24 * 3600 * 1000;
const LONGEST_STEP_MS = 120_000;
/** Only names of these shapes are ever deleted, since the user may point the cache at a folder that holds more. */
const BUILD_PRODUCT = /-[0-9a-f]{24}\.(o|node)(\.lock|\.\d+)?$/;

const hashOf = (/** @type {unknown} */ value) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 24);

/** The text of a source and of every header of ours that it includes. @param {string} file @returns {string[]} */
function textsOf(file, seen = new Set()) {
  if (seen.has(file) || !fs.existsSync(file)) return [];
  seen.add(file);
  const text = fs.readFileSync(file, 'utf8');
  const headers = [...text.matchAll(/^#include "(.+)"/gm)].map(([, name]) => resolve(dirname(file), name));
  return [text, ...headers.flatMap(header => textsOf(header, seen))];
}

/** @param {string} lock */
function isAbandoned(lock) {
  try {
    process.kill(Number(fs.readlinkSync(lock)), 0);
    return Date.now() - fs.lstatSync(lock).mtimeMs > LONGEST_STEP_MS;
  } catch {
    return true;
  }
}

/** A symbolic link is made, with its content, in one step. @param {string} lock */
function tryLock(lock) {
  if (isAbandoned(lock)) fs.rmSync(lock, { force: true });
  try {
    fs.symlinkSync(String(process.pid), lock);
    return true;
  } catch (error) {
    // On a file system without links, go ahead unlocked.
    return /** @type {NodeJS.ErrnoException} */ (error).code !== 'EEXIST';
  }
}

/**
 * Makes `target` unless it exists. The lock only saves work: what keeps concurrent builds safe is that a name stands
 * for its content and that a file gets its name when it is complete.
 * @param {string} target @param {(draft: string) => Promise<void>} make
 */
async function makeOnce(target, make) {
  const [lock, draft] = [`${target}.lock`, `${target}.${process.pid}`];
  while (!fs.existsSync(target)) {
    if (!tryLock(lock)) {
      await sleep(100);
      continue;
    }
    try {
      await make(draft);
      fs.renameSync(draft, target);
    } finally {
      for (const file of [lock, draft]) fs.rmSync(file, { force: true });
    }
  }
  fs.utimesSync(target, new Date(), new Date());
}

/** @param {Compiler} compiler @param {string} source @param {string} folder */
function planObject(compiler, source, folder) {
  const { flags, folders, versions } = compileSettings(source, compiler);
  const currentKey = () => hashOf([compiler.identity, flags, versions, textsOf(source)]);
  const key = currentKey();
  const path = join(folder, `${basename(source)}-${key}.o`);
  const make = () =>
    makeOnce(path, async draft => {
      const includes = folders.flatMap(headers => ['-isystem', headers]);
      await runCompiler(compiler, [...flags, ...includes, '-c', source, '-o', draft]);
      if (currentKey() !== key) throw new SourceChanged();
    });
  return { path, make };
}

class SourceChanged extends Error {}

/** @param {Array<() => Promise<void>>} tasks */
async function runInParallel(tasks) {
  const waiting = [...tasks];
  const work = async () => {
    for (let task; (task = waiting.pop());) await task();
  };
  const results = await Promise.allSettled(Array.from({ length: availableParallelism() }, work));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}

/** @param {string} folder */
function prepareFolder(folder) {
  try {
    fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
    fs.accessSync(folder, fs.constants.W_OK);
  } catch {
    throw new UserError(`cannot write the compiled engine to ${folder}: set HAMDIGI_CACHE to a folder of your own`);
  }
  for (const name of fs.readdirSync(folder).filter(entry => BUILD_PRODUCT.test(entry))) {
    const stats = fs.lstatSync(join(folder, name), { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > KEEP_MS) fs.rmSync(join(folder, name), { force: true });
  }
}

/**
 * Compiles what the cache in `folder` lacks, and returns the addon's path.
 * @param {{sources: string[], folder: string, compilers?: string[]}} build `compilers` are tried in place of the usual ones.
 * @returns {Promise<string>}
 */
export async function buildAddon({ sources, folder, compilers }) {
  const compiler = await findCompiler(compilers);
  prepareFolder(folder);
  const objects = sources.map(source => planObject(compiler, source, resolve(folder)));
  const paths = objects.map(object => object.path);
  const addon = resolve(folder, `engine-${hashOf([linkFlags(compiler), paths])}.node`);
  if (fs.existsSync(addon)) return addon;

  const progress = createProgress('Compiling the decoding engine (first use only)');
  let done = 0;
  try {
    progress.show(done, objects.length);
    await runInParallel(objects.map(object => () => object.make().then(() => progress.show(++done, objects.length))));
    await makeOnce(addon, draft => link(compiler, paths, draft));
    return addon;
  } catch (error) {
    if (error instanceof SourceChanged) return await buildAddon({ sources, folder, compilers });
    throw error;
  } finally {
    progress.clear();
  }
}
