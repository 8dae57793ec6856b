import { parsePort } from 'hamdigi-core/address.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SettingField } from '../../components/Field';
import { Labelled } from '../../components/Labelled';
import { FieldRow } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TARGET } from '../../components/theme';
import { selectIsSessionOpen, selectNetwork } from '../../redux/connection/selectors';
import { selectSettings } from '../../redux/settings/selectors';
import { settingsChanged } from '../../redux/settings/slice';

/** @param {{ portRef: import('react').Ref<import('../../components/Field').Draft> }} props */
export function LanSection({ portRef }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { localIp, otherIps = [] } = useSelector(selectNetwork);
  const { lanPort } = useSelector(selectSettings);
  const isOpen = useSelector(selectIsSessionOpen);
  const hintKey = !localIp ? 'setup.noWifi' : otherIps.length > 0 ? 'setup.lanHintSeveral' : 'setup.lanHint';
  return (
    <>
      <FieldRow>
        <Labelled label={t('setup.phoneIp')} style={{ flex: 2 }}>
          <Text selectable variant="readout" maxFontSizeMultiplier={1.1} style={{ paddingVertical: (TARGET - 24) / 2 }}>
            {[localIp ?? '--', ...otherIps].join('\n')}
          </Text>
        </Labelled>
        <SettingField
          ref={portRef}
          mono
          inputMode="numeric"
          editable={!isOpen}
          label={t('common.port')}
          value={lanPort}
          parse={parsePort}
          invalidText={t('common.invalidPort')}
          onSave={value => dispatch(settingsChanged({ lanPort: value }))}
          style={{ flex: 1 }}
        />
      </FieldRow>
      <Text variant="small" color={localIp ? 'muted' : 'warn'}>
        {t(hintKey)}
      </Text>
    </>
  );
}
