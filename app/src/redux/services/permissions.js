import { createInTurn } from 'hamdigi-core/inTurn.js';
import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_17 = 37;

/** Android answers a request with a refusal if another prompt is still showing, so every prompt waits its turn. */
export const promptInTurn = createInTurn();

/** @type {Promise<unknown> | undefined} */
let localNetworkPrompt;

/**
 * Android 17 drops an app's LAN traffic until the user allows it. The first socket of a launch asks. iOS asks by itself.
 * @returns {Promise<boolean>} Whether the LAN is open to us. Hosts on the internet can be reached either way.
 */
export async function askForLocalNetwork() {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_17) return true;
  const permission = PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK;
  if (await PermissionsAndroid.check(permission)) return true;
  // The request fails while no activity is showing; a later socket then asks again.
  localNetworkPrompt ??= promptInTurn(() => PermissionsAndroid.request(permission)).catch(
    () => (localNetworkPrompt = undefined),
  );
  await localNetworkPrompt;
  return PermissionsAndroid.check(permission);
}
