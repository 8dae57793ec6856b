import { Encoder } from 'cbor-x/index-no-eval';
import { ServiceError, toServiceError } from './serviceError';

/** @typedef {Awaited<ReturnType<typeof connectBridge>>} Bridge */
/** @typedef {'otherTab' | 'hostGone' | 'folderTaken'} BridgeEnd */

const CLOSE_OTHER_TAB = 4001;
const codec = new Encoder({ useRecords: false, copyBuffers: true });

/**
 * The page's half of the connection to `hamdigi desktop`; desktop/session.js describes the messages.
 * @param {(cause: BridgeEnd) => void} onEnd
 */
export async function connectBridge(onEnd) {
  const socket = new WebSocket(new URL('bridge', location.href).href.replace(/^http/, 'ws'));
  socket.binaryType = 'arraybuffer';
  let lastId = 0;
  /** @type {Map<number, {resolve: (result: never) => void, reject: (error: ServiceError) => void}>} */
  const waiting = new Map();
  /** @type {Map<number, Record<string, Function | undefined>>} */
  const borrowed = new Map();
  const gone = () => new ServiceError('failed', 'hamdigi desktop is not running');

  /** @param {object} message */
  function send(message) {
    if (socket.readyState === WebSocket.OPEN) socket.send(new Uint8Array(codec.encode(message)));
  }

  /** @param {number} target @param {unknown} cause @param {unknown} [detail] */
  function end(target, cause, detail) {
    const handlers = borrowed.get(target);
    borrowed.delete(target);
    handlers?.onClose?.(cause ? toServiceError(cause) : null, detail);
  }

  socket.onmessage = ({ data }) => {
    const { reply, result, error, target, event, args } = codec.decode(new Uint8Array(data));
    if (event === 'onClose') return end(target, args[0], args[1]);
    if (event) return borrowed.get(target)?.[event]?.(...args);
    if (error) waiting.get(reply)?.reject(toServiceError(error));
    else waiting.get(reply)?.resolve(/** @type {never} */ (result));
    waiting.delete(reply);
  };

  await new Promise(resolve => {
    socket.onopen = resolve;
    socket.onclose = ({ code }) => onEnd(code === CLOSE_OTHER_TAB ? 'otherTab' : 'hostGone');
  });
  socket.addEventListener('close', () => {
    for (const target of [...borrowed.keys()]) end(target, gone());
    for (const { reject } of waiting.values()) reject(gone());
    waiting.clear();
  });

  /**
   * @template T
   * @param {number | string} target
   * @param {string} method
   * @param {unknown[]} args
   * @returns {Promise<T>}
   */
  function call(target, method, ...args) {
    return new Promise((resolve, reject) => {
      if (socket.readyState === WebSocket.CLOSED) return reject(gone());
      waiting.set(++lastId, { resolve, reject });
      send({ target, method, args, reply: lastId });
    });
  }

  /** @param {string} kind @param {object} options @param {Record<string, Function | undefined>} handlers */
  function open(kind, options, handlers) {
    const target = ++lastId;
    borrowed.set(target, handlers);
    send({ target, open: kind, options });
    return {
      /** @param {string} method @param {unknown[]} args */
      call: (method, ...args) => call(target, method, ...args),
      /** Calls without waiting for an answer. @param {string} method @param {unknown[]} args */
      tell: (method, ...args) => send({ target, method, args }),
      close: () => void (borrowed.delete(target) && send({ target, close: true })),
    };
  }

  return { call, open };
}
