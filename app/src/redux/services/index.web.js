import { connectBridge } from './bridge.web';
import { files } from './files.web';
import { createUnthrottledTimers } from './hiddenTimers.web';
import { borrowServices } from './lent.web';
import { createMicrophone } from './microphone.web';
import { createSpeaker } from './speaker';
import { createTime } from './time';
import { usbSerial } from './usbSerial';
import { createWatched } from './watched';

/** @typedef {import('./types').Services} Services */

/**
 * The desktop version's services. Fails if the host turns this tab away.
 * @param {(cause: import('./bridge.web').BridgeEnd) => void} onEnd
 * @returns {Promise<Services & {speaker: ReturnType<typeof createSpeaker>}>}
 */
export async function createServices(onEnd) {
  const bridge = await connectBridge(onEnd);
  /** @type {{launch: Services['launch'], localIp: string | null}} */
  const { launch, localIp } = await bridge.call('host', 'describe');
  bridge.open('folderLoss', {}, { onAlarm: () => onEnd('folderTaken') });
  const appState = watchVisibility();
  return {
    ...borrowServices(bridge),
    time: createTime(createUnthrottledTimers(bridge, appState)),
    network: watchNetwork(bridge, localIp),
    appState,
    microphone: createMicrophone(),
    speaker: createSpeaker(),
    usbSerial,
    files,
    haptics: { tick() {}, alert() {} },
    keepAwake: createKeepAwake(appState),
    orientation: { supported: false, lock() {} },
    background: { keepsRunning: true, open: () => ({ update() {}, close() {} }) },
    languages: () => [...navigator.languages],
    links: { openUrl: async url => void window.open(url, '_blank', 'noopener'), openSettings: null },
    launch,
  };
}

function watchVisibility() {
  /** @returns {'active' | 'background'} */
  const read = () => (document.visibilityState === 'visible' ? 'active' : 'background');
  const state = createWatched(read());
  document.addEventListener('visibilitychange', () => state.set(read()));
  return state;
}

/** @param {import('./bridge.web').Bridge} bridge @param {string | null} firstIp */
function watchNetwork(bridge, firstIp) {
  const state = createWatched({ online: navigator.onLine, localIp: firstIp });
  const update = (localIp = state.current().localIp) => state.set({ online: navigator.onLine, localIp });
  for (const event of ['online', 'offline']) window.addEventListener(event, () => update());
  bridge.open('localIp', {}, { onAddress: update });
  return state;
}

/** @param {Services['appState']} appState @returns {Services['keepAwake']} */
function createKeepAwake(appState) {
  let isWanted = false;
  /** @type {Promise<WakeLockSentinel | null> | undefined} */
  let lock;
  function apply() {
    void lock?.then(held => held?.release());
    // The browser takes the lock from a hidden tab, and may refuse it on a low battery.
    lock = isWanted && appState.current() === 'active' ? navigator.wakeLock?.request().catch(() => null) : undefined;
  }
  appState.subscribe(apply);
  return {
    set(on) {
      isWanted = on;
      apply();
    },
  };
}
