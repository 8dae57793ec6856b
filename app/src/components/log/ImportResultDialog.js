import { MAX_IMPORT_BYTES } from 'hamdigi-core/adif/importer.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '../ConfirmDialog';
import { Text } from '../Text';
import { SPACE } from '../theme';

/** @typedef {import('hamdigi-core/adif/importer.js').ImportTally & {addedCount: number, error: string | null, stopped: boolean}} Result */

/** @param {{result: Result, onClose: () => void}} props */
export function ImportResultDialog({ result, onClose }) {
  const { t } = useTranslation();
  const { addedCount, duplicateCount, recordCount, skipped, flawed, error, stopped } = result;
  const counts = {
    added: addedCount,
    duplicates: duplicateCount,
    skipped: skipped.reduce((sum, { count }) => sum + count, 0),
  };

  /** @param {import('hamdigi-core/adif/importer.js').Remark} remark @param {string} text @param {object} [style] */
  const line = ({ reason, count, first }, text, style) => (
    <View key={reason} style={[styles.line, style]}>
      <Text variant="small" color="muted" style={styles.name}>
        {`${text} (#${first.join(', #')}${count > first.length ? ' …' : ''})`}
      </Text>
      <Text variant="mono" color="muted">
        {count}
      </Text>
    </View>
  );

  return (
    <ConfirmDialog
      visible
      title={t(`log.import.${error ? 'failed' : stopped ? 'stopped' : 'done'}`)}
      text={error ? t(`log.error.${error}`, { mb: MAX_IMPORT_BYTES / 1e6 }) : undefined}
      confirmLabel={t('common.done')}
      onConfirm={onClose}
    >
      {recordCount > 0 &&
        Object.entries(counts).map(([name, count]) => (
          <View key={name} testID={`import-${name}`} style={styles.line}>
            <Text style={styles.name}>{t(`log.import.${name}`)}</Text>
            <Text variant="call">{count}</Text>
          </View>
        ))}
      {skipped.map(remark => line(remark, t(`log.skip.${remark.reason}`), styles.reason))}
      {flawed && line(flawed, t('log.import.flawed'))}
      {(stopped || !!error) && recordCount > 0 && (
        <Text variant="small" color="muted">
          {t('log.import.resume')}
        </Text>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.m },
  reason: { paddingLeft: SPACE.m },
  name: { flex: 1 },
});
