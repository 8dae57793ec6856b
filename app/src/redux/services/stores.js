import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createInTurn } from 'hamdigi-core/inTurn.js';
import * as Keychain from 'react-native-keychain';
import { ServiceError, throwServiceError } from './serviceError';

/** Both libraries run calls side by side, so an older write could land on top of a newer one. */
function createOrdered() {
  const inTurn = createInTurn();
  /** @template T @param {() => Promise<T>} job */
  return job => inTurn(job).catch(throwServiceError);
}

/** @returns {import('./types').Storage} */
export function createStorage() {
  const database = createAsyncStorage('hamdigi');
  const ordered = createOrdered();
  return {
    get: key => ordered(() => database.getItem(key)),
    set: (key, value) => ordered(() => database.setItem(key, value)),
    remove: key => ordered(() => database.removeItem(key)),
    keys: () => ordered(() => database.getAllKeys()),
    clear: () => ordered(() => database.clear()),
  };
}

/** Readable with the screen locked, for signing in again, but never copied to a backup or another phone. */
const ACCESSIBLE = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

/** @returns {import('./types').Secrets} */
export function createSecrets() {
  const ordered = createOrdered();
  /** @param {string} service */
  const remove = async service => void (await Keychain.resetGenericPassword({ service }));
  return {
    get: service =>
      ordered(() => Keychain.getGenericPassword({ service })).then(found => (found ? found.password : null)),
    set: (service, value) =>
      ordered(async () => {
        // Android refuses an empty password.
        if (value === '') return remove(service);
        const saved = await Keychain.setGenericPassword(service, value, { service, accessible: ACCESSIBLE });
        if (!saved) throw new ServiceError('failed', 'The keychain refused the entry');
      }),
    remove: service => ordered(() => remove(service)),
    clear: () =>
      ordered(async () => {
        for (const service of await Keychain.getAllGenericPasswordServices()) await remove(service);
      }),
  };
}
