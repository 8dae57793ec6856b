import { BAND_NAMES } from 'hamdigi-core/bands/bands.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ConfirmDialog';
import { Select } from '../Select';

const OPTIONS = BAND_NAMES.map(name => ({ value: name, label: name }));

/** Asks for the band of many contacts at once. @param {{count: number, onSave: (band: string) => void, onCancel: () => void}} props */
export function BandDialog({ count, onSave, onCancel }) {
  const { t } = useTranslation();
  const [band, setBand] = useState(/** @type {string | null} */ (null));
  const [saveTried, setSaveTried] = useState(false);
  return (
    <ConfirmDialog
      visible
      title={t('log.bandless.count', { n: count })}
      text={t('log.bandless.hint')}
      confirmLabel={t('common.save')}
      onConfirm={() => (band ? onSave(band) : setSaveTried(true))}
      onCancel={onCancel}
    >
      <Select
        label={t('common.band')}
        hideLabel
        placeholder={t('common.band')}
        error={saveTried && !band && t('log.invalid.band')}
        value={band}
        options={OPTIONS}
        onChange={setBand}
      />
    </ConfirmDialog>
  );
}
