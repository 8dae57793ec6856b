import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useIsLandscape, useTheme } from './theme';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function useIsKeyboardOpen() {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isOpen;
}

/**
 * Keeps every screen clear of the notch, the home bar and the keyboard. The TX bar rides on top of the keyboard, and
 * the tabs give way to it.
 * @param {{ tabBar: import('react').ReactNode, txBar: import('react').ReactNode, onTouch: () => void, children: import('react').ReactNode }} props
 */
export function Frame({ tabBar, txBar, onTouch, children }) {
  const styles = useStyles();
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  const landscape = useIsLandscape();
  const typing = useIsKeyboardOpen();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: typing ? 0 : insets.bottom,
  };
  const noteTouch = () => {
    onTouch();
    return false;
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <SafeAreaInsetsContext value={NO_INSETS}>
        <View
          style={[styles.fill, landscape && styles.railFirst, padding]}
          onStartShouldSetResponderCapture={noteTouch}
        >
          <View style={styles.fill}>
            <View style={styles.fill}>{children}</View>
            {txBar}
          </View>
          {!typing && tabBar}
        </View>
      </SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.panel },
  fill: { flex: 1 },
  railFirst: { flexDirection: 'row-reverse' },
}));
