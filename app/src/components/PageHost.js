import { useContext, useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { OnScreenContext } from './onScreen';
import { deliver, toDocument } from './pageDocument';

/** Anything narrower makes the library open other addresses in the browser instead of asking `isOwnPage`. */
const ANY_ORIGIN = ['*'];
/** @param {{url: string}} request */
const isOwnPage = ({ url }) => url === 'about:blank';

/** Shows an offline page, and carries messages to and from it. @param {import('./pageDocument').PageHostProps} props */
export function PageHost({ html, title, onMessage, onReady, style, ref }) {
  const view = useRef(/** @type {{postMessage: (text: string) => void} | null} */ (null));
  const source = useMemo(() => ({ html: toDocument(html) }), [html]);
  const [generation, setGeneration] = useState(0);
  const restart = () => setGeneration(count => count + 1);

  const onScreen = useContext(OnScreenContext);
  const hasMissed = useRef(false);
  useImperativeHandle(
    ref,
    () => ({
      post(message) {
        if (onScreen.current()) view.current?.postMessage(JSON.stringify(message));
        else hasMissed.current = true;
      },
    }),
    [onScreen],
  );
  const catchUp = useEffectEvent(() => {
    if (!hasMissed.current) return;
    hasMissed.current = false;
    onReady?.();
  });
  useEffect(() => onScreen.subscribe(isBack => isBack && catchUp()), [onScreen]);

  return (
    <View style={[styles.fill, style]}>
      <WebView
        key={generation}
        ref={/** @type {never} */ (view)}
        accessibilityLabel={title}
        source={source}
        style={styles.page}
        originWhitelist={ANY_ORIGIN}
        onShouldStartLoadWithRequest={isOwnPage}
        onMessage={event => deliver(event.nativeEvent.data, { onMessage, onReady })}
        onRenderProcessGone={restart}
        onContentProcessDidTerminate={restart}
        mediaPlaybackRequiresUserAction={false}
        allowsInlineMediaPlayback
        setBuiltInZoomControls={false}
        automaticallyAdjustContentInsets={false}
        scrollEnabled={false}
        bounces={false}
        overScrollMode="never"
        textZoom={100}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The default is white, which would flash in the night theme.
  page: { backgroundColor: 'transparent' },
});
