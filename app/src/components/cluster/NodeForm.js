import { parseAddress, parsePort } from 'hamdigi-core/address.js';
import { normalizeCallsign } from 'hamdigi-core/callsign.js';
import { isClusterLogin } from 'hamdigi-core/cluster/session.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { Field } from '../Field';
import { FieldRow } from '../Screen';

/** @typedef {{host: string, port: number, login: string}} Node */

/** @param {{node: Node, onConnect: (node: Node) => void}} props */
export function NodeForm({ node, onConnect }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(/** @type {Partial<Record<keyof Node, string>>} */ ({}));
  const [tried, setTried] = useState(false);
  const texts = { ...node, port: String(node.port), ...typed };
  const port = parsePort(texts.port);
  // Lists of nodes give host:port, and people paste it whole.
  const address = parseAddress(texts.host, port ?? node.port);
  const login = normalizeCallsign(texts.login);

  function connect() {
    setTried(true);
    if (address && port && isClusterLogin(login)) onConnect({ ...address, login });
  }

  /** @param {keyof Node} name */
  const bound = name => ({
    value: texts[name],
    onChangeText: (/** @type {string} */ text) => setTyped(before => ({ ...before, [name]: text })),
    onSubmitEditing: connect,
  });

  return (
    <>
      <FieldRow>
        <Field
          {...bound('host')}
          label={t('common.host')}
          inputMode="url"
          placeholder="dxc.example.org"
          error={tried && !address && t('common.invalidHost')}
          style={styles.host}
        />
        <Field
          {...bound('port')}
          label={t('common.port')}
          inputMode="numeric"
          mono
          error={tried && !port && t('common.invalidPort')}
          style={styles.port}
        />
      </FieldRow>
      <Field
        {...bound('login')}
        label={t('cluster.login')}
        autoCapitalize="characters"
        mono
        hint={t('cluster.loginHint')}
        error={tried && !isClusterLogin(login) && t('cluster.invalidLogin')}
      />
      <Button kind="primary" label={t('common.connect')} onPress={connect} />
    </>
  );
}

const styles = StyleSheet.create({ host: { flex: 5, minWidth: 0 }, port: { flex: 2, minWidth: 0 } });
