import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { openEngine } from 'hamdigi-engine';
import { AppState, Linking } from 'react-native';
import Haptics from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import OrientationDirector, { Orientation } from 'react-native-orientation-director';
import { openSettings } from 'react-native-permissions';
import { background } from './background';
import { files } from './files';
import { createMicrophone } from './microphone';
import { relay } from './relay';
import { createSpeaker } from './speaker';
import { createSecrets, createStorage } from './stores';
import { tcp } from './tcp';
import { afterTimeout, createTime } from './time';
import { udp } from './udp';
import { usbSerial } from './usbSerial';
import { createWatched } from './watched';

/** @typedef {import('./types').Services} Services */

/** A phone's services. @returns {Services & {speaker: ReturnType<typeof createSpeaker>}} */
export function createServices() {
  const appState = watchAppState();
  return {
    udp,
    tcp,
    relay,
    storage: createStorage(),
    secrets: createSecrets(),
    openEngine,
    time: createTime(afterTimeout),
    network: watchNetwork(),
    appState,
    microphone: createMicrophone(),
    speaker: createSpeaker(),
    usbSerial,
    files,
    haptics: {
      tick: () => Haptics.trigger('impactLight'),
      alert: () => Haptics.trigger('notificationWarning', { enableVibrateFallback: true }),
    },
    keepAwake: { set: keptForTheWindow(appState, on => (on ? activateKeepAwake() : deactivateKeepAwake())) },
    orientation: { supported: true, lock: keptForTheWindow(appState, lockOrientation) },
    background,
    languages: () => getLocales().map(({ languageTag }) => languageTag),
    links: { openUrl: url => Linking.openURL(url), openSettings: () => openSettings() },
    launch: {},
  };
}

function watchAppState() {
  /** At launch the state can still be unknown. @param {string | null | undefined} state @returns {'active' | 'background'} */
  const simplify = state => (state === 'background' || state === 'inactive' ? 'background' : 'active');
  const state = createWatched(simplify(AppState.currentState));
  AppState.addEventListener('change', next => state.set(simplify(next)));
  return state;
}

function watchNetwork() {
  const state = createWatched(/** @type {import('./types').NetworkState} */ ({ online: true, localIp: null }));
  // Left to itself the library asks a Google server every minute whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, details }) => {
    const address = details && 'ipAddress' in details ? details.ipAddress : null;
    const localIp = typeof address === 'string' && address !== '0.0.0.0' ? address : null;
    state.set({ online: isConnected !== false, localIp });
  });
  return state;
}

/** @param {'auto' | 'portrait' | 'landscape'} to */
function lockOrientation(to) {
  if (to === 'auto') OrientationDirector.unlock();
  else OrientationDirector.lockTo(Orientation[to]);
}

/**
 * Android can replace the activity while the app runs on, and a window's settings go with it.
 * @template T
 * @param {Services['appState']} appState
 * @param {(value: T) => void} apply
 * @returns {(value: T) => void}
 */
function keptForTheWindow(appState, apply) {
  let applyAgain = () => {};
  appState.subscribe(state => state === 'active' && applyAgain());
  return value => {
    applyAgain = () => apply(value);
    applyAgain();
  };
}
