import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/** Asked before a screen is left with text that is not saved. @param {{ visible: boolean, onDiscard: () => void, onStay: () => void }} props */
export function DiscardDialog({ visible, onDiscard, onStay }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      danger
      visible={visible}
      title={t('log.form.discardTitle')}
      confirmLabel={t('log.discard')}
      cancelLabel={t('log.form.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onStay}
    />
  );
}
