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
import { watchNetwork } from './network';
import { relay } from './relay';
import { createSpeaker } from './speaker';
import { createSecrets, createStorage } from './stores';
import { tcp } from './tcp';
import { afterTimeout, createTime } from './time';
import { createUdp } from './udp';
import { usbSerial } from './usbSerial';
import { createWatched } from './watched';

/** @typedef {import('./types').Services} Services */

/**
 * A phone's services. `onScreen` is for the views: unlike `appState`, it stays true under iOS's prompts and panels.
 * @returns {Services & {speaker: ReturnType<typeof createSpeaker>, onScreen: import('./types').Watched<boolean>}}
 */
export function createServices() {
  const appState = watchAppState(state => (state === 'background' || state === 'inactive' ? 'background' : 'active'));
  const onScreen = watchAppState(state => state !== 'background');
  const time = createTime(afterTimeout);
  return {
    udp: createUdp(onScreen),
    tcp,
    relay,
    storage: createStorage(),
    secrets: createSecrets(),
    openEngine,
    time,
    network: watchNetwork(onScreen, time),
    appState,
    onScreen,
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

/**
 * @template T
 * @param {(state: string | null | undefined) => T} read At launch the state can still be unknown.
 */
function watchAppState(read) {
  const watched = createWatched(read(AppState.currentState));
  AppState.addEventListener('change', state => watched.set(read(state)));
  return watched;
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
