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
    openEngine: onEvent => borrowEngine(bridge, onEvent),
  };
}

/**
 * @param {import('./bridge.web').Bridge} bridge
 * @param {Parameters<Services['openEngine']>[0]} onEvent
 * @returns {ReturnType<Services['openEngine']>}
 */
function borrowEngine(bridge, onEvent) {
  return new Promise((resolve, reject) => {
    /** @type {'open' | 'closed' | 'lost'} */
    let state = 'open';

    /** @param {string} name @param {unknown} request */
    function forward(name, request) {
      const answer = new Promise((done, fail) =>
        engine.call(name, request).then(done, error => {
          // Nobody waits for `writeAudio` and its like, and a lost host is no fault of theirs.
          if (state === 'lost') answer.catch(() => {});
          // As on a phone, a call that outlives its engine never settles.
          if (state !== 'closed') fail(error);
        }),
      );
      return answer;
    }

    function close() {
      state = 'closed';
      engine.close();
    }

    /** @param {string[]} names */
    function onOpen(names) {
      const methods = Object.fromEntries(names.map(name => [name, forward.bind(null, name)]));
      resolve(/** @type {never} */ ({ ...methods, close }));
    }

    /** @param {ServiceError | null} error */
    function onClose(error) {
      state = 'lost';
      reject(error);
    }

    const engine = bridge.open('engine', {}, { onOpen, onEvent, onClose });
  });
}
