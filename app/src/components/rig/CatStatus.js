import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Screen';
import { Text } from '../Text';

const LOOKS = /** @type {const} */ ({
  connecting: { icon: 'info', color: 'muted' },
  connected: { icon: 'check', color: 'good' },
  failed: { icon: 'alert', color: 'bad' },
  lost: { icon: 'alert', color: 'bad' },
});

/** @param {{ state: keyof typeof LOOKS, detail: string, onDisconnect?: () => void }} props */
export function CatStatus({ state, detail, onDisconnect }) {
  const { t } = useTranslation();
  const { icon, color } = LOOKS[state];
  return (
    <Row align="center">
      <Icon name={icon} size={18} color={color} />
      <View role="status" style={styles.words}>
        <Text variant="label" color={color}>
          {t(`rig.state.${state}`)}
        </Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
      {onDisconnect && <Button label={t('common.disconnect')} onPress={onDisconnect} />}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
