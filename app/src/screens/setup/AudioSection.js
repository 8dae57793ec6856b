import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { LevelMeter } from '../../components/LevelMeter';
import { Section } from '../../components/Screen';
import { selectAudioVerdict, selectIsReceiving } from '../../redux/connection/selectors';
import { useLive } from '../../redux/live';
import { TxGain } from './TxGain';

export function AudioSection() {
  const { t } = useTranslation();
  const { level } = useLive();
  const isReceiving = useSelector(selectIsReceiving);
  const verdict = useSelector(selectAudioVerdict);
  const isFocused = useIsFocused();
  return (
    <Section title={t('setup.audio')}>
      <LevelMeter
        label={t('setup.level')}
        error={verdict !== 'normal' && t(`connection.audio.${verdict}`)}
        subscribe={isReceiving && isFocused ? level.subscribe : null}
      />
      <TxGain />
    </Section>
  );
}
