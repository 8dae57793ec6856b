import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useIsLandscape, useTheme } from './theme';
import { useIsTyping } from './useIsTyping';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * Keeps every screen clear of the notch, the home bar and the keyboard. The tabs give way to the keyboard. So does the
 * TX bar, unless there is something to halt.
 * @param {{ tabBar: import('react').ReactNode, txBar: import('react').ReactNode, canHalt: boolean, onTouch: () => void, children: import('react').ReactNode }} props
 */
export function Frame({ tabBar, txBar, canHalt, onTouch, children }) {
  const styles = useStyles();
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  const landscape = useIsLandscape();
  const typing = useIsTyping();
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
            {(canHalt || !typing) && txBar}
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
