/**
 * Keeps the promise that every `open` in types.js makes: nothing is reported after `close()`, and the end only once.
 * @param {() => void} release Frees the thing. Runs once, however it ends.
 */
export function createGate(release) {
  let isOpen = true;
  const close = () => {
    if (!isOpen) return;
    isOpen = false;
    release();
  };
  /**
   * @template {unknown[]} A
   * @param {((...args: A) => void) | undefined} callback
   * @returns {(...args: A) => void} Runs `callback` for as long as the gate is open.
   */
  const pass =
    callback =>
    (...args) => {
      if (isOpen) callback?.(...args);
    };
  /**
   * @template T
   * @param {((outcome: T) => void) | undefined} onClose
   * @returns {(outcome: T) => void} Closes the gate and tells `onClose`, unless it was closed already.
   */
  const end = onClose =>
    pass(outcome => {
      close();
      onClose?.(outcome);
    });
  return { isOpen: () => isOpen, close, pass, end };
}
