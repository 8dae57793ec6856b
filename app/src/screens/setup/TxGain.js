import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Stepper } from '../../components/Stepper';
import { selectIsListenOnly } from '../../redux/connection/selectors';
import { selectSettings } from '../../redux/settings/selectors';
import { settingsChanged } from '../../redux/settings/slice';

const MIN_GAIN_DB = -45;

export function TxGain() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isListenOnly = useSelector(selectIsListenOnly);
  const { txGain } = useSelector(selectSettings);
  return (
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
  );
}
