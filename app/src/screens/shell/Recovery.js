import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { ThemeContext, themeFor } from '../../components/theme';
import { txStopped } from '../../redux/ptt/slice';
import { selectSettings } from '../../redux/settings/selectors';
import { StuckNotice } from '../transmit/TxNotices';

/** A screen that fails to draw takes Halt TX with it, so the failure stops TX. The store runs on. @param {{ children: import('react').ReactNode }} props */
export function Recovery({ children }) {
  const dispatch = useDispatch();
  return (
    <ErrorBoundary
      onError={() => dispatch(txStopped(null))}
      fallback={(cause, restart) => <Failure cause={cause} onRestart={restart} />}
    >
      {children}
    </ErrorBoundary>
  );
}

/** @param {{ cause: string, onRestart: () => void }} props */
function Failure({ cause, onRestart }) {
  const { t } = useTranslation();
  const theme = themeFor(useSelector(selectSettings).theme, useColorScheme());
  return (
    <ThemeContext value={theme}>
      <View style={{ flex: 1, backgroundColor: theme.colors.ground }}>
        <SafeAreaView style={{ flex: 1 }}>
          <StuckNotice />
          <EmptyState
            icon="alert"
            title={t('recovery.title')}
            text={t('recovery.text', { cause })}
            action={{ label: t('recovery.restart'), onPress: onRestart }}
          />
        </SafeAreaView>
      </View>
    </ThemeContext>
  );
}
