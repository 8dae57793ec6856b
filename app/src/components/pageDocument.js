/**
 * What `PageHost` takes, on a phone and in a browser alike.
 * @typedef {{post: (message: unknown) => void}} PageHandle Messages are JSON values. Those before `onReady` are lost, as
 *   are those while a phone has the app off the screen.
 *
 * @typedef {object} PageHostProps
 * @property {string} html An offline page. Its scripts find `host.onMessage(listener)` and `host.post(message)`.
 * @property {string} title For screen readers.
 * @property {(message: never) => void} [onMessage]
 * @property {() => void} [onReady] The time to tell the page all that it must know: after every load, and after messages
 *   were lost off the screen. A phone reloads a page that the system has evicted.
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style]
 * @property {import('react').Ref<PageHandle>} [ref]
 */

const NO_NETWORK =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:; font-src data:";

// Android delivers messages to `document` and the others to `window`; a capturing listener hears both.
const PRELUDE = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<meta http-equiv="Content-Security-Policy" content="${NO_NETWORK}">
<script>
(() => {
  const send = envelope => {
    const text = JSON.stringify(envelope);
    if (window.ReactNativeWebView) ReactNativeWebView.postMessage(text);
    else parent.postMessage(text, '*');
  };
  window.host = {
    post: message => send({ message }),
    onMessage: listener => addEventListener('message', event => {
      if (!event.source || event.source === parent) listener(JSON.parse(event.data));
    }, true),
  };
  addEventListener('load', () => send({ ready: true }));
})();
</script>
`;

/** @param {string} html */
export const toDocument = html => PRELUDE + html;

/** @param {string} text What the page sent. @param {Pick<PageHostProps, 'onMessage' | 'onReady'>} handlers */
export function deliver(text, { onMessage, onReady }) {
  const { ready, message } = JSON.parse(text);
  if (ready) onReady?.();
  else onMessage?.(/** @type {never} */ (message));
}
