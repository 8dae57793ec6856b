import { steadyNow } from '../clock.js';

const REOPEN_MS = 1000;

/**
 * Keeps a sound device open, and opens it again after it has failed.
 * @template {{ close(): void }} Stream
 * @param {() => Stream} open @param {(problem: string) => void} onFailure
 */
export function holdDevice(open, onFailure) {
  /** @type {Stream | null} */
  let stream = null;
  let reopenMs = -Infinity;

  function close() {
    stream?.close();
    stream = null;
    reopenMs = Infinity;
  }

  return {
    close,
    isOpen: () => stream !== null,

    /** Does nothing while the device is missing. Whatever `work` throws counts as the device's failure. @param {(stream: Stream) => void} work */
    use(work) {
      if (!stream && steadyNow() < reopenMs) return;
      try {
        work((stream ??= open()));
      } catch (error) {
        close();
        reopenMs = steadyNow() + REOPEN_MS;
        onFailure(/** @type {Error} */ (error).message);
      }
    },
  };
}
