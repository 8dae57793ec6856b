import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { BandQuestion } from '../../components/rig/BandQuestion';
import { selectIsReceiving } from '../../redux/connection/selectors';
import { selectIsArmed, selectIsHound } from '../../redux/contact/selectors';
import { houndSwitched } from '../../redux/contact/slice';
import { selectIsVoice, selectMode } from '../../redux/modem/selectors';
import { voiceChosen } from '../../redux/modem/slice';
import { selectDialTable, selectNeedsBand } from '../../redux/rig/selectors';
import { dialStated } from '../../redux/rig/slice';
import { useTxNotice } from '../transmit/TxNotices';

/** What stands between a tap and a contact, before the operator has tried: Voice, an unnamed band, or Hound. */
export function ReadinessNotices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isVoice = useSelector(selectIsVoice);
  const isReceiving = useSelector(selectIsReceiving);
  const needsBand = useSelector(selectNeedsBand);
  const table = useSelector(selectDialTable);
  const mode = useSelector(selectMode);
  const isHound = useSelector(selectIsHound);
  const isArmed = useSelector(selectIsArmed);
  const refusal = useTxNotice()?.code;
  if (isVoice)
    return (
      <Banner
        tone={refusal === 'voiceChosen' ? 'warn' : 'info'}
        text={t('voice.isOn')}
        action={{ label: t('voice.digital'), onPress: () => dispatch(voiceChosen(false)) }}
      />
    );
  if (!isReceiving || !needsBand)
    return (
      isHound && !isArmed && <Banner text={t('station.houndIsOn')} onDismiss={() => dispatch(houndSwitched(false))} />
    );
  return (
    <BandQuestion
      entries={table.filter(entry => entry.mode === mode && entry.isMain)}
      isBlocking={refusal === 'noDial'}
      onPick={dialHz => dispatch(dialStated(dialHz))}
    />
  );
}
