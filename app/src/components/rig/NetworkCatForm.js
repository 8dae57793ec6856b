import { parseHost, parsePort } from 'hamdigi-core/address.js';
import { toAsciiNumber } from 'hamdigi-core/bands/frequencyText.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { Field } from '../Field';
import { FieldRow } from '../Screen';

/** @param {{ host: string, port: number, onConnect: (address: { catHost: string, catPort: number }) => void }} props */
export function NetworkCatForm({ host, port, onConnect }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(/** @type {{ host?: string, port?: string, tried?: boolean }} */ ({}));
  const [hostText, portText] = [draft.host ?? host, draft.port ?? String(port)];
  const [catHost, catPort] = [parseHost(hostText), parsePort(toAsciiNumber(portText))];
  const connect = () => (catHost && catPort ? onConnect({ catHost, catPort }) : setDraft({ ...draft, tried: true }));
  return (
    <>
      <FieldRow>
        <Field
          label={t('common.host')}
          mono
          inputMode="url"
          value={hostText}
          error={draft.tried && !catHost && t('common.invalidHost')}
          onChangeText={text => setDraft({ ...draft, host: text })}
          onSubmitEditing={connect}
          style={styles.host}
        />
        <Field
          label={t('common.port')}
          mono
          inputMode="numeric"
          value={portText}
          error={draft.tried && !catPort && t('common.invalidPort')}
          onChangeText={text => setDraft({ ...draft, port: text })}
          onSubmitEditing={connect}
          style={styles.port}
        />
      </FieldRow>
      <Button kind="primary" label={t('common.connect')} onPress={connect} />
    </>
  );
}

const styles = StyleSheet.create({ host: { flex: 5 }, port: { flex: 2 } });
