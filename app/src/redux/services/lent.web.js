import { toServiceError } from './serviceError';
import { HTTP_TIMEOUT_MS } from './types';

/** @typedef {import('./types').Services} Services */
/** @typedef {import('./types').ServiceError} ServiceError */

const ABNORMAL_END = { code: 1006, reason: '' };

/**
 * The services that a page cannot have by itself, and borrows from `hamdigi desktop`.
 * @param {import('./bridge.web').Bridge} bridge
 * @returns {Pick<Services, 'udp' | 'tcp' | 'relay' | 'storage' | 'secrets' | 'openEngine'>}
 */
export function borrowServices(bridge) {
  /** @param {string} name @returns {Services['storage']} */
  const store = name => ({
    get: key => bridge.call(name, 'get', key),
    set: (key, value) => bridge.call(name, 'set', key, value),
    remove: key => bridge.call(name, 'remove', key),
    keys: () => bridge.call(name, 'keys'),
    clear: () => bridge.call(name, 'clear'),
  });

  return {
    storage: store('storage'),
    secrets: store('secrets'),
    udp: {
      open({ port, ...handlers }) {
        const { call, close } = bridge.open('udp', { port }, handlers);
        return { send: (bytes, to) => call('send', bytes, to).then(() => null, toServiceError), close };
      },
    },
    tcp: {
      open({ host, port, lastWords, ...handlers }) {
        const { tell, close } = bridge.open('tcp', { host, port, lastWords }, handlers);
        return { write: bytes => tell('write', bytes), close };
      },
    },
    relay: {
      request: ({ timeoutMs = HTTP_TIMEOUT_MS, ...rest }) => bridge.call('host', 'requestHttp', { ...rest, timeoutMs }),
      openSocket({ url, headers, onOpen, onMessage, onClose }) {
        /** @param {ServiceError | null} error */
        const ended = (error, end = ABNORMAL_END) => onClose({ ...end, error });
        const { tell, close } = bridge.open('webSocket', { url, headers }, { onOpen, onMessage, onClose: ended });
        return { send: data => tell('send', data), close };
      },
    },
    openEngine: onEvent =>
      new Promise((resolve, reject) => {
        /** @param {string[]} names */
        function onOpen(names) {
          /** @param {string} name */
          const forward = name => (/** @type {unknown} */ request) =>
            new Promise((done, fail) => call(name, request).then(done, error => isClosed || fail(error)));
          const methods = Object.fromEntries(names.map(name => [name, forward(name)]));
          methods.close = /** @type {never} */ (() => ((isClosed = true), close()));
          resolve(/** @type {never} */ (methods));
        }
        // As on a phone, a call that outlives its engine never settles.
        let isClosed = false;
        const { call, close } = bridge.open('engine', {}, { onOpen, onEvent, onClose: reject });
      }),
  };
}
