import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { deliver, toDocument } from './pageDocument';

/**
 * A frame whose colour scheme differs from its page's is painted opaque white.
 * @type {import('react').CSSProperties}
 */
const FRAME = { position: 'absolute', width: '100%', height: '100%', border: 0, colorScheme: 'normal' };

/** @param {import('./pageDocument').PageHostProps} props */
export function PageHost({ html, title, onMessage, onReady, style, ref }) {
  const frame = useRef(/** @type {HTMLIFrameElement | null} */ (null));
  const receive = useEffectEvent((/** @type {MessageEvent} */ event) => {
    if (event.source === frame.current?.contentWindow) deliver(event.data, { onMessage, onReady });
  });
  useLayoutEffect(() => {
    /** @param {MessageEvent} event */
    const listener = event => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);
  useImperativeHandle(
    ref,
    () => ({ post: message => frame.current?.contentWindow?.postMessage(JSON.stringify(message), '*') }),
    [],
  );
  return (
    <View style={[styles.fill, style]}>
      <iframe
        ref={frame}
        title={title}
        srcDoc={toDocument(html)}
        sandbox="allow-scripts"
        allow="autoplay"
        style={FRAME}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
