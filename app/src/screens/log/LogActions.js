import { NO_FILTER } from 'hamdigi-core/log/search.js';
import { countSavedSince } from 'hamdigi-core/log/summary.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CodePageDialog } from '../../components/log/CodePageDialog';
import { ExportDialog } from '../../components/log/ExportDialog';
import { ImportProgress } from '../../components/log/ImportProgress';
import { ImportResultDialog } from '../../components/log/ImportResultDialog';
import { Text } from '../../components/Text';
import { BAR_TEXT_SCALE, SPACE } from '../../components/theme';
import { selectLog, selectLogTotals } from '../../redux/log/selectors';
import {
  codePageAnswered,
  exportDismissed,
  exportPressed,
  importPressed,
  importResultDismissed,
  importStopped,
} from '../../redux/log/slice';

/** @typedef {import('../../redux/log/slice').ExportScope} ExportScope */

/** @param {{found: import('./useSearch').Found | null, onAdd: () => void}} props */
export function LogActions({ found, onAdd }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { loaded, chunks, importProgress, exporting, exportedMs } = useSelector(selectLog);
  const { count, demoCount } = useSelector(selectLogTotals);
  const busy = !loaded || importProgress !== null || exporting === 'busy';
  const [choices, setChoices] = useState(/** @type {{scope: ExportScope, count: number}[] | null} */ (null));

  /** @param {ExportScope} scope */
  function startExport(scope) {
    setChoices(null);
    dispatch(exportPressed({ scope, filter: found?.filter }));
  }

  /** With no search and no earlier export there is nothing to ask. */
  function askForScope() {
    /** @type {NonNullable<typeof choices>} */
    const offered = [{ scope: 'all', count: count - demoCount }];
    if (exportedMs > 0) offered.push({ scope: 'since', count: countSavedSince(chunks, exportedMs) });
    if (found && found.filter !== NO_FILTER)
      offered.unshift({ scope: 'shown', count: found.records.filter(({ demo }) => !demo).length });
    if (offered.length > 1) setChoices(offered);
    else startExport('all');
  }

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
        onPress={askForScope}
        style={styles.action}
      />
      <Button compact kind="primary" label={t('log.add')} onPress={onAdd} style={styles.action} />
      {choices && <ExportDialog choices={choices} onExport={startExport} onCancel={() => setChoices(null)} />}
    </View>
  );
}

/** How an import or export is going, and how it ended. */
export function TransferState() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { importProgress, importSample, importResult, exporting, exportResult } = useSelector(selectLog);
  return (
    <>
      {importProgress !== null && <ImportProgress fraction={importProgress} onStop={() => dispatch(importStopped())} />}
      {importSample !== null && (
        <CodePageDialog sample={importSample} onAnswer={name => dispatch(codePageAnswered(name))} />
      )}
      {importResult && <ImportResultDialog result={importResult} onClose={() => dispatch(importResultDismissed())} />}
      {exporting === 'busy' && <Banner text={t('log.exporting')} />}
      {exportResult && (
        <Banner
          tone="good"
          text={t('log.exported', { n: exportResult.count })}
          detail={
            exportResult.name +
            (exportResult.respeltCount > 0 ? `\n${t('log.respelt', { n: exportResult.respeltCount })}` : '')
          }
          onDismiss={() => dispatch(exportDismissed())}
        />
      )}
      {exporting === 'failed' && (
        <Banner tone="bad" text={t('log.error.notExported')} onDismiss={() => dispatch(exportDismissed())} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  reason: { width: '100%', textAlign: 'center' },
  action: { flexGrow: 1, minWidth: 64 },
});
