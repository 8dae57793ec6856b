import { createGate } from './gate';
import { askForLocalNetwork } from './permissions';
import { ServiceError, toServiceError } from './serviceError';
import { afterTimeout } from './time';
import { HTTP_TIMEOUT_MS } from './types';

const CLOSE_ABNORMAL = 1006;

/** The built-in `fetch` and `WebSocket` check certificates and host names. @type {import('./types').RelayTransport} */
export const relay = {
  async request({ url, timeoutMs = HTTP_TIMEOUT_MS, ...options }) {
    await askForLocalNetwork();
    const abort = new AbortController();
    const cancel = afterTimeout(timeoutMs, () => abort.abort());
    try {
      const reply = await fetch(url, { ...options, credentials: 'omit', signal: abort.signal });
      return { status: reply.status, text: await reply.text() };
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
