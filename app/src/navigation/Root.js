import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useColorScheme, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TabBar } from '../components/TabBar';
import { ThemeContext, themeFor, useIsLandscape } from '../components/theme';
import { usePageLanguage } from '../components/usePageLanguage';
import { selectSettings, selectSettingsLoaded } from '../redux/settings/selectors';
import { ClusterScreen } from '../screens/ClusterScreen';
import { FirstStartScreen } from '../screens/FirstStartScreen';
import { LogScreen } from '../screens/LogScreen';
import { QsoScreen } from '../screens/QsoScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SetupScreen } from '../screens/SetupScreen';
import { Shell } from '../screens/shell/Shell';
import { StationScreen } from '../screens/StationScreen';
import { TransmitScreen } from '../screens/TransmitScreen';
import { ROUTES } from './routes';

/** @typedef {import('./routes').RouteParams} RouteParams */
/** @typedef {import('../redux/store').RootState} RootState */

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const TABS = /** @type {const} */ ([
  { name: ROUTES.station, key: 'station', screen: StationScreen },
  { name: ROUTES.transmit, key: 'transmit', screen: TransmitScreen },
  { name: ROUTES.log, key: 'log', screen: LogScreen },
  { name: ROUTES.cluster, key: 'cluster', screen: ClusterScreen },
  { name: ROUTES.setup, key: 'setup', screen: SetupScreen },
]);

/** The shell draws the tab bar, outside the navigators, so that it and Halt TX keep their place on every screen. */
const noTabBar = () => null;

/** A browser only covers the other tabs, and its Tab key would still reach them. Phones detach them, and ignore this. */
const UNSEEN = /** @type {import('react-native').ViewStyle} */ ({ visibility: 'hidden' });

/** @param {{ children: import('react').ReactNode }} props */
function TabPage({ children }) {
  return <View style={[{ flex: 1 }, !useIsFocused() && UNSEEN]}>{children}</View>;
}

/** @param {{ children: import('react').ReactNode }} props */
const tabLayout = ({ children }) => <TabPage>{children}</TabPage>;

function Tabs() {
  return (
    <Tab.Navigator tabBar={noTabBar} screenLayout={tabLayout} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} component={/** @type {any} */ (screen)} />
      ))}
    </Tab.Navigator>
  );
}

export function Root() {
  const { t, i18n } = useTranslation();
  usePageLanguage(i18n.language);
  const loaded = useSelector(selectSettingsLoaded);
  const firstStartDone = useSelector((/** @type {RootState} */ state) => selectSettings(state).firstStartDone);
  const themeChoice = useSelector((/** @type {RootState} */ state) => selectSettings(state).theme);
  const theme = themeFor(themeChoice, useColorScheme());
  const navigationTheme = useMemo(() => {
    const base = theme.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: theme.colors.ground, card: theme.colors.ground } };
  }, [theme]);

  /** @type {import('@react-navigation/native').NavigationContainerRefWithCurrent<RouteParams>} */
  const navigation = useNavigationContainerRef();
  const [route, setRoute] = useState(/** @type {string | undefined} */ (ROUTES.station));
  const landscape = useIsLandscape();
  const tab = route === ROUTES.qso ? ROUTES.log : route === ROUTES.tabs ? ROUTES.station : route;
  /** @param {import('./routes').TabName} screen */
  const openTab = screen => {
    // A tab stays mounted, and leaving its field saves what was typed.
    Keyboard.dismiss();
    navigation.navigate(ROUTES.tabs, { screen }, { pop: true });
  };
  const tabBar = (
    <TabBar
      tabs={TABS.map(({ name, key }) => ({ name, icon: key, label: t(`tabs.${key}`) }))}
      current={tab}
      vertical={landscape}
      onPress={openTab}
    />
  );

  return (
    <ThemeContext value={theme}>
      <Shell tabBar={firstStartDone ? tabBar : null} isOnStation={tab === ROUTES.station}>
        {loaded && (
          <NavigationContainer
            ref={navigation}
            theme={navigationTheme}
            documentTitle={{ enabled: false }}
            onStateChange={() => setRoute(navigation.getCurrentRoute()?.name)}
          >
            <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
              {firstStartDone ? (
                <>
                  <Stack.Screen name={ROUTES.tabs} component={Tabs} />
                  <Stack.Screen name={ROUTES.settings} component={/** @type {any} */ (SettingsScreen)} />
                  <Stack.Screen name={ROUTES.qso} component={/** @type {any} */ (QsoScreen)} />
                </>
              ) : (
                <Stack.Screen name={ROUTES.firstStart} component={FirstStartScreen} />
              )}
            </Stack.Navigator>
          </NavigationContainer>
        )}
      </Shell>
    </ThemeContext>
  );
}
