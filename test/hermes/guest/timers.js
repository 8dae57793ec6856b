// `node:timers/promises`.
export const setImmediate = value => new Promise(resolve => globalThis.setTimeout(() => resolve(value), 0));
