import { BAND_NAMES } from 'hamdigi-core/bands/bands.js';
import { lookupDxcc } from 'hamdigi-core/dxcc/lookup.js';
import { MAX_NOTES_LENGTH } from 'hamdigi-core/log/draft.js';
import { FORM_MODES } from 'hamdigi-core/log/modeNames.js';
import { canHavePark } from 'hamdigi-core/log/park.js';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Field } from '../Field';
import { FieldRow, Section } from '../Screen';
import { Select } from '../Select';
import { Text } from '../Text';
import { SPACE } from '../theme';

/** @typedef {import('hamdigi-core/log/draft.js').DraftField} DraftField */
/** @typedef {Partial<import('../Field').FieldProps>} InputProps */

/** @type {Partial<Record<DraftField, string>>} */
const COMMON_LABELS = { call: 'common.callsign', grid: 'common.locator', band: 'common.band', mode: 'common.mode' };
/** @type {Partial<Record<import('hamdigi-core/log/draft.js').DraftError, string>>} */
const COMMON_ERRORS = { call: 'common.invalidCallsign', locator: 'common.invalidLocator' };

/** @type {InputProps} */
const CAPITALS = { autoCapitalize: 'characters' };
/** Digits with a minus and a separator. @type {InputProps} */
const FIGURES = { keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' }) };

/** @type {InputProps} */
const PROSE = { mono: false, multiline: true, autoCapitalize: 'sentences', style: undefined };

/**
 * @param {object} props
 * @param {import('hamdigi-core/log/draft.js').Draft} props.draft
 * @param {import('hamdigi-core/log/draft.js').DraftErrors} props.errors
 * @param {import('hamdigi-core/log/record.js').Qso} props.before
 * @param {(field: DraftField, text: string) => void} props.onEdit
 */
export function QsoForm({ draft, errors, before, onEdit }) {
  const { t } = useTranslation();
  const hasPark = canHavePark(before.extra);
  const others = Object.entries(before.extra ?? {}).filter(
    ([name]) => name !== 'COMMENT' && !(hasPark && ['MY_SIG', 'MY_SIG_INFO'].includes(name)),
  );

  /** @param {DraftField} field */
  function labelled(field) {
    const error = errors[field];
    return {
      label: t(COMMON_LABELS[field] ?? `log.form.${field}`),
      error: error && t(COMMON_ERRORS[error] ?? `log.invalid.${error}`, { max: MAX_NOTES_LENGTH }),
      value: draft[field],
      style: styles.cell,
    };
  }

  /** @param {DraftField} field @param {InputProps} props */
  const input = (field, props) => (
    <Field mono {...labelled(field)} onChangeText={text => onEdit(field, text)} {...props} />
  );

  /** An imported contact may have a band or mode that we do not list. @param {'band' | 'mode'} field @param {string[]} names */
  const choice = (field, names) => (
    <Select
      {...labelled(field)}
      options={[...new Set([...names, before[field] ?? names[0]])].map(name => ({ value: name, label: name }))}
      onChange={name => onEdit(field, name)}
    />
  );

  return (
    <>
      <View style={styles.group}>
        <FieldRow>
          {input('call', { ...CAPITALS, autoFocus: before.call === '', hint: lookupDxcc(draft.call)?.name })}
          {input('grid', CAPITALS)}
        </FieldRow>
        <FieldRow>
          {input('rstSent', FIGURES)}
          {input('rstRcvd', FIGURES)}
        </FieldRow>
        <FieldRow>
          {choice('band', BAND_NAMES)}
          {choice('mode', FORM_MODES)}
        </FieldRow>
        <FieldRow>
          {input('freq', { inputMode: 'decimal' })}
          {input('date', { ...FIGURES, placeholder: '2024-06-10' })}
        </FieldRow>
        <FieldRow>
          {input('start', FIGURES)}
          {input('end', FIGURES)}
        </FieldRow>
        {input('notes', PROSE)}
        {!!before.extra?.COMMENT && input('comment', PROSE)}
      </View>
      <Section title={t('log.form.station')}>
        <FieldRow>
          {input('stationCall', CAPITALS)}
          {input('myGrid', CAPITALS)}
        </FieldRow>
        <FieldRow>
          {input('operator', CAPITALS)}
          {hasPark && input('park', CAPITALS)}
        </FieldRow>
      </Section>
      {others.length > 0 && (
        <Section title={t('log.form.extra')}>
          {others.map(([name, value]) => (
            <FieldRow key={name}>
              <Text variant="mono" color="muted" style={styles.cell}>
                {name}
              </Text>
              <Text variant="small" selectable style={styles.cell}>
                {value}
              </Text>
            </FieldRow>
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.m }, cell: { flex: 1, minWidth: 0 } });
