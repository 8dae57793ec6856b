import assert from 'node:assert/strict';

/** Fails on a number that is not finite, however deep it lies. */
export function assertSound(value, path = 'the result') {
  if (typeof value === 'number') assert.ok(Number.isFinite(value), `${path} is ${value}`);
  else if (ArrayBuffer.isView(value))
    assert.ok(value.every(Number.isFinite), `${path} holds a number that is not finite`);
  else if (typeof value === 'object') for (const key in value) assertSound(value[key], `${path}.${key}`);
}

/** The result, or null if `work` refused its input with the parser's own kind of error. */
export function unlessRefused(ErrorClass, work) {
  try {
    return work();
  } catch (error) {
    if (error instanceof ErrorClass) return null;
    throw error;
  }
}
