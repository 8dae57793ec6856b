// `node:timers/promises`.
import { obstacles } from './unavailable.js';

/** A test that has met an obstacle ends here, before it spends seconds on audio that no engine will hear. */
export const setImmediate = value =>
  new Promise((resolve, reject) => globalThis.setTimeout(() => (obstacles.size > 0 ? reject() : resolve(value)), 0));
