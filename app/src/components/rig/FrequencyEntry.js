import { formatMhz, parseDial } from 'hamdigi-core/bands/frequencyText.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { Field } from '../Field';
import { Labelled } from '../Labelled';
import { Row } from '../Screen';

/** @param {{ exampleHz: number, hint?: string, disabled: boolean, onSet: (dialHz: number) => void }} props */
export function FrequencyEntry({ exampleHz, hint, disabled, onSet }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState({ text: '', error: '' });
  const label = t('rig.frequency');
  function submit() {
    const { dialHz, error } = parseDial(draft.text);
    setDraft(error ? { ...draft, error } : { text: '', error: '' });
    if (dialHz) onSet(dialHz);
  }
  return (
    <Labelled label={label} hint={hint} error={draft.error && t(`rig.error.${draft.error}`)}>
      <Row>
        <Field
          label={label}
          hideLabel
          mono
          placeholder={formatMhz(exampleHz)}
          inputMode="decimal"
          returnKeyType="done"
          editable={!disabled}
          value={draft.text}
          onChangeText={text => setDraft({ text, error: '' })}
          onSubmitEditing={submit}
          style={styles.field}
        />
        <Button label={t('rig.set')} disabled={disabled} onPress={submit} style={styles.set} />
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, set: { alignSelf: 'stretch' } });
