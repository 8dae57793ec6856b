import { InvalidArgumentError, Option } from 'commander';
import { parseListeningPort } from '../core/address.js';
import { MAX_OFFSET_HZ, MIN_OFFSET_HZ, MODE_NAMES } from '../core/modes.js';

/** `--mode`, in either case, as a `ModeName`. */
export const modeOption = () =>
  new Option('--mode <mode>', 'ft8, ft4 or ft2').default('FT8', 'ft8').argParser(text => {
    const mode = MODE_NAMES.find(name => name === text.toUpperCase());
    if (!mode) throw new InvalidArgumentError('The modes are ft8, ft4 and ft2.');
    return mode;
  });

/** @param {string} text */
export function parseOffsetHz(text) {
  const offsetHz = Number(text);
  if (offsetHz >= MIN_OFFSET_HZ && offsetHz <= MAX_OFFSET_HZ) return offsetHz;
  throw new InvalidArgumentError(`An audio offset is a number from ${MIN_OFFSET_HZ} to ${MAX_OFFSET_HZ}.`);
}

/** Makes a flag's parser of one that gives null for bad text. @template T @param {(text: string) => T | null} parse @param {string} hint */
export const argument = (parse, hint) => (/** @type {string} */ text) => {
  const value = parse(text);
  if (value === null) throw new InvalidArgumentError(hint);
  return value;
};

export const portArgument = argument(parseListeningPort, 'Give 1 to 65535, or 0 for any free port.');
