import { isSameEntry } from 'hamdigi-core/bands/dialTable.js';
import { formatMhz, isDialInRange } from 'hamdigi-core/bands/frequencyText.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../Button';
import { Labelled } from '../Labelled';
import { Row } from '../Screen';
import { Select } from '../Select';

/** @typedef {import('hamdigi-core/bands/dialTable.js').BandEntry} BandEntry */
/** @typedef {import('hamdigi-core/bands/dialTable.js').UserEntry} UserEntry */

const keyOf = (/** @type {UserEntry} */ { mode, dialHz }) => `${mode} ${dialHz}`;

/**
 * The table of dial frequencies. The button beside it adds where we are now, or removes it if it is the user's own.
 * @param {object} props
 * @param {BandEntry[]} props.table
 * @param {UserEntry | null} props.current
 * @param {boolean} props.disabled
 * @param {(entry: UserEntry) => void} props.onPick
 * @param {(entry: UserEntry) => void} props.onAdd
 * @param {(entry: UserEntry) => void} props.onRemove
 */
export function BandTable({ table, current, disabled, onPick, onAdd, onRemove }) {
  const { t } = useTranslation();
  const label = t('rig.table');
  const options = useMemo(
    () =>
      table.map(entry => ({
        value: keyOf(entry),
        label: [
          entry.band,
          entry.mode,
          formatMhz(entry.dialHz),
          entry.userAdded && '★',
          entry.isDxpedition && 'Fox/Hound',
        ]
          .filter(Boolean)
          .join(' · '),
      })),
    [table],
  );
  const listed = current && table.find(entry => isSameEntry(entry, current));
  function pick(/** @type {string} */ key) {
    const entry = table.find(candidate => keyOf(candidate) === key);
    if (entry) onPick({ mode: entry.mode, dialHz: entry.dialHz });
  }
  return (
    <Labelled label={label}>
      <Row>
        <Select
          label={label}
          hideLabel
          placeholder={t('rig.choose')}
          options={options}
          value={current && keyOf(current)}
          disabled={disabled}
          onChange={pick}
          style={styles.select}
        />
        {listed?.userAdded ? (
          <IconButton icon="trash" label={t('rig.removeEntry')} disabled={disabled} onPress={() => onRemove(listed)} />
        ) : (
          <IconButton
            icon="add"
            label={t('rig.addEntry')}
            disabled={disabled || !current || !!listed || !isDialInRange(current.dialHz)}
            onPress={() => current && onAdd(current)}
          />
        )}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({ select: { flex: 1 } });
