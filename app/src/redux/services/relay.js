import { createGate } from './gate';
import { askForLocalNetwork } from './permissions';
import { ServiceError, toServiceError } from './serviceError';
import { afterTimeout } from './time';
import { HTTP_TIMEOUT_MS } from './types';

const CLOSE_ABNORMAL = 1006;
const REDIRECTED = { status: 307, text: '' };

/** The system gives an address back without its default port. @param {string} url */
const plainUrl = url => url.replace(/^(https:\/\/[^/]*):443\/|^(http:\/\/[^/]*):80\//, '$1$2/');

/** @param {Response} reply @param {string} url */
const wasRedirected = (reply, url) => plainUrl(reply.url) !== plainUrl(url);

/** The built-in `fetch` and `WebSocket` check certificates and host names. @type {import('./types').RelayTransport} */
export const relay = {
  async request({ url, timeoutMs = HTTP_TIMEOUT_MS, ...options }) {
    await askForLocalNetwork();
    const abort = new AbortController();
    const cancel = afterTimeout(timeoutMs, () => abort.abort());
    try {
      const common = /** @type {const} */ ({ credentials: 'omit', signal: abort.signal });
      // React Native's fetch follows every redirect, password and all. So a request without one tries the way first.
      if (options.body && wasRedirected(await fetch(url, { ...common, method: 'HEAD' }), url)) return REDIRECTED;
      const reply = await fetch(url, { ...options, ...common });
      return wasRedirected(reply, url) ? REDIRECTED : { status: reply.status, text: await reply.text() };
    } catch (error) {
      throw abort.signal.aborted ? new ServiceError('timeout') : toServiceError(error);
    } finally {
      cancel();
    }
  },

  openSocket({ url, headers, onOpen, onMessage, onClose }) {
    /** React Native takes headers as a third argument. @type {WebSocket} */
    const socket = Reflect.construct(WebSocket, [url, null, { headers }]);
    const gate = createGate(() => socket.close());
    socket.binaryType = 'arraybuffer';
    // Android ignores a close that comes while it is connecting.
    socket.onopen = () => (gate.isOpen() ? onOpen?.() : socket.close());
    socket.onmessage = ({ data }) => gate.pass(onMessage)(typeof data === 'string' ? data : new Uint8Array(data));
    socket.onclose = ({ code, reason = '' }) =>
      gate.end(onClose)(
        code === CLOSE_ABNORMAL ? { code, reason: '', error: toServiceError(reason) } : { code, reason, error: null },
      );
    return {
      send: data => void (socket.readyState === WebSocket.OPEN && socket.send(/** @type {string} */ (data))),
      close: gate.close,
    };
  },
};
