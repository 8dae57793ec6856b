import { openOverTurboModule } from './channel.js';
import turboModule from './NativeHamdigiEngine';

/** @type {import('../../core/receiver/engine.js').OpenEngine} */
export async function openEngine(onEvent) {
  if (!turboModule) throw new Error('This build of the app lacks the native module HamdigiEngine');
  return openOverTurboModule(turboModule, onEvent);
}
