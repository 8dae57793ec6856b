import { createEngine } from '../js/createEngine.js';

/**
 * @param {import('./NativeHamdigiEngine').Spec} turboModule
 * @param {(event: import('../../core/receiver/engine.js').EngineEvent) => void} onEvent
 */
export const openOverTurboModule = (turboModule, onEvent) =>
  createEngine(onMessage => {
    const handle = turboModule.open(/** @type {Parameters<typeof turboModule.open>[0]} */ (onMessage));
    return {
      // A view in place of its ArrayBuffer would abort the process.
      send: (name, fields, { buffer, byteOffset, byteLength }) =>
        turboModule.send(handle, name, fields, /** @type {ArrayBuffer} */ (buffer), byteOffset, byteLength),
      close: () => turboModule.close(handle),
    };
  }, onEvent);
