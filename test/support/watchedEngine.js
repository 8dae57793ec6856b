import { setImmediate as nextTurn } from 'node:timers/promises';
import { openEngine } from '../../engine/node/index.js';

/**
 * The real engine, for tests on a fake clock: `settled` waits until no call is open, and decodes have no deadline.
 * `changes` may wrap the engine's methods.
 */
export function watchEngine(changes = () => ({})) {
  const open = new Set();
  const requests = [];
  function watch(result) {
    if (!(result instanceof Promise)) return result;
    const done = () => open.delete(result);
    open.add(result);
    result.then(done, done);
    return result;
  }

  async function openWatched(onEvent) {
    const real = await openEngine(onEvent);
    const untimed = {
      ...real,
      async decode({ budgetMs, ...request }) {
        requests.push({ ...request, budgetMs });
        return { ...(await real.decode(request)), elapsedMs: 0 };
      },
    };
    const methods = Object.entries({ ...untimed, ...changes(untimed) });
    return Object.fromEntries(methods.map(([name, method]) => [name, argument => watch(method(argument))]));
  }

  return {
    requests,
    openEngine: onEvent => watch(openWatched(onEvent)),
    async settled() {
      do {
        await Promise.allSettled(open);
        await nextTurn();
      } while (open.size > 0);
    },
  };
}
