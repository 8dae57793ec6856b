import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves with the first truthy result of `check`. The limit only keeps a failing test from hanging. */
export async function waitFor(check, { timeoutMs = 20_000, what = String(check) } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  while (true) {
    const result = await check();
    if (result) return result;
    if (performance.now() > deadlineMs) throw new Error(`Gave up waiting for ${what}`);
    await sleep(20);
  }
}
