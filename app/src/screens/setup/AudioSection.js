import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { LevelMeter } from '../../components/LevelMeter';
import { Section } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { selectAudioVerdict, selectIsListenOnly, selectIsReceiving } from '../../redux/connection/selectors';
import { useLive } from '../../redux/live';
import { selectSettings } from '../../redux/settings/selectors';
import { settingsChanged } from '../../redux/settings/slice';

const MIN_GAIN_DB = -45;

export function AudioSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { level } = useLive();
  const isReceiving = useSelector(selectIsReceiving);
  const isListenOnly = useSelector(selectIsListenOnly);
  const verdict = useSelector(selectAudioVerdict);
  const { txGain } = useSelector(selectSettings);
  const isFocused = useIsFocused();
  return (
    <Section title={t('setup.audio')}>
      <LevelMeter
        label={t('setup.level')}
        error={verdict !== 'normal' && t(`connection.audio.${verdict}`)}
        subscribe={isReceiving && isFocused ? level.subscribe : null}
      />
      <Stepper
        label={t('setup.txGain')}
        hint={t('setup.txGainHint')}
        unit="dB"
        min={MIN_GAIN_DB}
        max={0}
        disabled={isListenOnly}
        value={Math.round(20 * Math.log10(txGain))}
        onChange={db => dispatch(settingsChanged({ txGain: 10 ** (db / 20) }))}
      />
    </Section>
  );
}
