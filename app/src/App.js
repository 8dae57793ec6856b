import { useContext, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { OnScreenContext } from './components/onScreen';
import { Root } from './navigation/Root';
import { heldOffScreen } from './redux/heldOffScreen';
import { LiveContext } from './redux/live';
import { createStore } from './redux/store';
import { Recovery } from './screens/shell/Recovery';

/** One store for each set of services: Android keeps it running, and receiving, when it destroys the views. */
const stores = new WeakMap();

/** @param {{ services: import('./redux/services/types').Services }} props */
export default function App({ services }) {
  const onScreen = useContext(OnScreenContext);
  const [app, setApp] = useState(/** @type {ReturnType<typeof createStore> | null} */ (null));
  useEffect(() => {
    if (!stores.has(services)) stores.set(services, heldOffScreen(createStore(services), onScreen));
    setApp(stores.get(services));
  }, [services, onScreen]);
  if (!app) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <Provider store={app.store}>
          <LiveContext value={app.live}>
            <I18nextProvider i18n={app.i18n}>
              <Recovery>
                <Root />
              </Recovery>
            </I18nextProvider>
          </LiveContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
