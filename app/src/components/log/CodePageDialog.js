import { CODE_PAGES, previewOf, usualCodePage } from 'hamdigi-core/adif/codePages.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ConfirmDialog';
import { Select } from '../Select';
import { Text } from '../Text';
import { makeStyles, RADIUS, SPACE } from '../theme';

const OPTIONS = CODE_PAGES.map(({ name, label }) => ({ value: name, label }));

/** @param {{sample: string, onAnswer: (codePage: string | null) => void}} props */
export function CodePageDialog({ sample, onAnswer }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const [codePage, setCodePage] = useState(() => usualCodePage(i18n.language));
  return (
    <ConfirmDialog
      visible
      title={t('log.codePage.title')}
      text={t('log.codePage.text')}
      confirmLabel={t('log.import.action')}
      onConfirm={() => onAnswer(codePage)}
      onCancel={() => onAnswer(null)}
    >
      <Select label={t('log.codePage.label')} hideLabel value={codePage} options={OPTIONS} onChange={setCodePage} />
      <Text testID="code-page-preview" variant="strong" style={styles.preview}>
        {previewOf(sample, codePage).join(' · ')}
      </Text>
    </ConfirmDialog>
  );
}

const useStyles = makeStyles(colors => ({
  preview: { padding: SPACE.m, borderRadius: RADIUS, backgroundColor: colors.highlight },
}));
