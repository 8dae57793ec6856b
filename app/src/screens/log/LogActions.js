import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ImportProgress } from '../../components/log/ImportProgress';
import { ImportResultDialog } from '../../components/log/ImportResultDialog';
import { Text } from '../../components/Text';
import { BAR_TEXT_SCALE, SPACE } from '../../components/theme';
import { selectLog, selectLogTotals } from '../../redux/log/selectors';
import {
  exportFailureDismissed,
  exportPressed,
  importPressed,
  importResultDismissed,
  importStopped,
} from '../../redux/log/slice';

/** @param {{onAdd: () => void}} props */
export function LogActions({ onAdd }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { loaded, importProgress, exporting } = useSelector(selectLog);
  const { count, demoCount } = useSelector(selectLogTotals);
  const busy = !loaded || importProgress !== null || exporting === 'busy';
  return (
    <View style={styles.row}>
      {count > 0 && count === demoCount && (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.reason}>
          {t('log.demo.notExported')}
        </Text>
      )}
      <Button
        compact
        label={t('log.import.action')}
        disabled={busy}
        onPress={() => dispatch(importPressed())}
        style={styles.action}
      />
      <Button
        compact
        label={t('log.export')}
        disabled={busy || count === demoCount}
        onPress={() => dispatch(exportPressed())}
        style={styles.action}
      />
      <Button compact kind="primary" label={t('log.add')} onPress={onAdd} style={styles.action} />
    </View>
  );
}

/** How an import or export is going, and how it ended. */
export function TransferState() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { importProgress, importResult, exporting } = useSelector(selectLog);
  return (
    <>
      {importProgress !== null && <ImportProgress fraction={importProgress} onStop={() => dispatch(importStopped())} />}
      {importResult && <ImportResultDialog result={importResult} onClose={() => dispatch(importResultDismissed())} />}
      {exporting === 'busy' && <Banner text={t('log.exporting')} />}
      {exporting === 'failed' && (
        <Banner tone="bad" text={t('log.error.notExported')} onDismiss={() => dispatch(exportFailureDismissed())} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  reason: { width: '100%', textAlign: 'center' },
  action: { flexGrow: 1, minWidth: 64 },
});
