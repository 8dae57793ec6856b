import { UserError } from './userError.js';

/** @type {Record<string, string>} */
const REASONS = {
  ENOENT: 'no such file or folder',
  ENOTDIR: 'no such file or folder',
  EISDIR: 'it is a folder',
  EACCES: 'permission denied',
  EROFS: 'the disk is read-only',
  ENOSPC: 'the disk is full',
};

/**
 * Runs `work`, and turns a failure of the file system into one line for the user.
 * @template T @param {string} action Such as "read a.wav". @param {() => T} work
 */
export function withFileErrors(action, work) {
  try {
    return work();
  } catch (error) {
    const { syscall, code = '', message } = /** @type {NodeJS.ErrnoException} */ (error);
    throw syscall ? new UserError(`cannot ${action}: ${REASONS[code] ?? message}`) : error;
  }
}
