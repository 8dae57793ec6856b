import { afterTimeout } from './time';

/** Well inside the 200 ms at which the PTT lease is renewed and the 50 ms at which slots are checked. */
const TICK_MS = 20;

/**
 * A hidden tab's timers slow to one a second, but its WebSocket messages do not. So while the tab is hidden the host
 * sends ticks, and a timer fires on the first tick or timeout at which it is due.
 * @param {import('./bridge.web').Bridge} bridge
 * @param {import('./types').Services['appState']} appState
 * @returns {import('./types').Time['after']}
 */
export function createUnthrottledTimers(bridge, appState) {
  /** @type {Set<{dueMs: number, fire: () => void}>} */
  const pending = new Set();
  /** @type {import('./types').Closable | null} */
  let ticks = null;

  function onTick() {
    const nowMs = performance.now();
    const due = [...pending].filter(({ dueMs }) => dueMs <= nowMs).sort((a, b) => a.dueMs - b.dueMs);
    for (const timer of due) if (pending.has(timer)) timer.fire();
  }

  function follow() {
    ticks?.close();
    ticks = appState.current() === 'active' ? null : bridge.open('ticks', { ms: TICK_MS }, { onTick });
  }
  appState.subscribe(follow);
  follow();

  return (ms, callback) => {
    const timer = {
      dueMs: performance.now() + ms,
      fire() {
        cancel();
        callback();
      },
    };
    const cancelTimeout = afterTimeout(ms, timer.fire);
    function cancel() {
      pending.delete(timer);
      cancelTimeout();
    }
    pending.add(timer);
    return cancel;
  };
}
