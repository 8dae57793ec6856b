import NetInfo from '@react-native-community/netinfo';
import { createInTurn } from 'hamdigi-core/inTurn.js';
import { NativeModules } from 'react-native';
import { shallowEqual } from 'react-redux';
import { createWatched } from './watched';

/** Neither system tells of a hotspot, nor of Wi-Fi that comes or goes while mobile data carries the traffic. */
const POLL_MS = 2000;

/** What an interface gives itself when nothing else does. It is the last to offer. @param {string} address */
const isSelfAssigned = address => address.startsWith('169.254.');

/**
 * NetInfo knows only the network that leads to the internet, so the addresses come from the app's own native module.
 * @param {import('./types').Watched<boolean>} onScreen
 * @param {import('./types').Time} time
 */
export function watchNetwork(onScreen, time) {
  const state = createWatched(/** @type {import('./types').NetworkState} */ ({ online: true, localIp: null }));
  const inTurn = createInTurn();
  let isConnected = true;
  /** @type {string[]} */
  let addresses = [];

  async function readState() {
    // An interface can vanish while it is being read.
    addresses = await NativeModules.LocalNetwork.addresses().catch(() => addresses);
    const [localIp = null, ...others] = [...addresses].sort((a, b) => +isSelfAssigned(a) - +isSelfAssigned(b));
    const known = state.current().otherIps;
    // A hotspot carries the link on while mobile data comes and goes.
    const online = isConnected || localIp !== null;
    state.set({ online, localIp, otherIps: shallowEqual(known, others) ? known : others });
  }
  const refresh = () => void inTurn(readState);

  // Left to itself the library asks a Google server every minute whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(network => {
    isConnected = network.isConnected !== false;
    refresh();
  });

  let stopPolling = () => {};
  function follow() {
    stopPolling();
    if (!onScreen.current()) return;
    stopPolling = time.every(POLL_MS, refresh);
    refresh();
  }
  onScreen.subscribe(follow);
  follow();
  return state;
}
