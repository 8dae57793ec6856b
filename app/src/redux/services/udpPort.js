import { DeviceEventEmitter, NativeModules } from 'react-native';
import { fromBase64, toBase64 } from './bytes';
import { toServiceError } from './serviceError';

let lastId = 0;

/** @param {'bind' | 'send' | 'close'} method @param {...unknown} args @returns {Promise<any>} */
const callNative = (method, ...args) =>
  new Promise((resolve, reject) =>
    NativeModules.UdpSockets[method](...args, (/** @type {unknown} */ error, /** @type {unknown} */ result) =>
      error ? reject(toServiceError(error)) : resolve(result),
    ),
  );

/**
 * One socket of react-native-udp's native half. The library's JavaScript is passed by, because it takes every datagram
 * through the slow `buffer` package.
 * @param {number} port 0 for any.
 * @param {import('./types').UdpOptions['onMessage']} onMessage
 */
export async function bindPort(port, onMessage) {
  const id = ++lastId;
  const subscription = DeviceEventEmitter.addListener(`udp-${id}-data`, from =>
    onMessage(fromBase64(from.data), { host: from.address, port: from.port }),
  );
  function close() {
    subscription.remove();
    return callNative('close', id).catch(() => {});
  }
  NativeModules.UdpSockets.createSocket(id, {});
  try {
    /** iOS tells the port that it chose, and Android repeats the 0. @type {{port: number}} */
    const bound = await callNative('bind', id, port, '0.0.0.0', {});
    return {
      port: bound.port,
      /** @param {Uint8Array} bytes @param {import('./types').Address} to */
      send: (bytes, to) => callNative('send', id, toBase64(bytes), to.port, to.host),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
