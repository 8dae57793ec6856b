import { createEmitter } from 'hamdigi-core/emitter.js';

/** @typedef {ReturnType<typeof import('./store').createStore>} App */
/** @typedef {import('./services/types').Watched<boolean>} OnScreen */

/** @param {App['store']} store @param {OnScreen} onScreen @returns {App['store']} */
function holdStore(store, onScreen) {
  let shown = store.getState();
  /** @type {import('hamdigi-core/emitter.js').Emitter<void>} */
  const changes = createEmitter();
  function catchUp() {
    if (!onScreen.current()) return;
    shown = store.getState();
    changes.emit();
  }
  store.subscribe(catchUp);
  onScreen.subscribe(catchUp);
  return { ...store, getState: () => shown, subscribe: changes.subscribe };
}

/** @param {App['live']} live @param {OnScreen} onScreen @returns {App['live']} */
function holdStreams(live, onScreen) {
  // The handles in `live` come and go, so they are read through and not copied.
  const held = Object.create(live);
  for (const [name, stream] of Object.entries(live)) {
    if (!stream || !('subscribe' in stream)) continue;
    /** @param {(value: unknown) => void} listener */
    const subscribe = listener => stream.subscribe(value => onScreen.current() && listener(value));
    held[name] = { ...stream, subscribe };
  }
  return held;
}

/**
 * The app as its views get it. Off the screen their state stands still and their streams are silent, while the sagas go
 * on with the real ones. On the return they learn of all that has changed at once.
 * @param {App} app @param {OnScreen} onScreen @returns {App}
 */
export const heldOffScreen = (app, onScreen) => ({
  ...app,
  store: holdStore(app.store, onScreen),
  live: holdStreams(app.live, onScreen),
});
