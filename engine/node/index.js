import { createEngine } from '../js/createEngine.js';
import { findAddon } from './cache.js';

/** @import { Channel, OnMessage } from '../js/createEngine.js' */
/** @typedef {{Channel: new (onMessage: OnMessage) => Channel}} Addon */

/** @type {Promise<Addon> | null} */
let loading = null;

/** A worker thread that outlived the process's clean-up would use tables that are gone. @type {Set<Channel>} */
const openChannels = new Set();

async function loadAddon() {
  const module = { exports: {} };
  process.dlopen(module, await findAddon());
  process.on('exit', () => openChannels.forEach(channel => channel.close()));
  return /** @type {Addon} */ (module.exports);
}

/**
 * Compiles the engine first if need be, and rejects with a `UserError` where that cannot be done.
 * An open engine keeps the process alive.
 * @type {import('../../core/receiver/engine.js').OpenEngine}
 */
export async function openEngine(onEvent) {
  loading ??= loadAddon().catch(error => {
    loading = null;
    throw error;
  });
  const addon = await loading;
  return createEngine(onMessage => {
    const channel = new addon.Channel(onMessage);
    openChannels.add(channel);
    return {
      send: (name, fields, bytes) => channel.send(name, fields, bytes),
      close() {
        openChannels.delete(channel);
        channel.close();
      },
    };
  }, onEvent);
}
