import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../components/Banner';
import { Screen } from '../components/Screen';
import { Segmented } from '../components/Segmented';
import { useIsWide } from '../components/theme';
import { selectIsDemo, selectIsListenOnly } from '../redux/connection/selectors';
import { selectIsVoice } from '../redux/modem/selectors';
import { voiceChosen } from '../redux/modem/slice';
import { selectCatPath } from '../redux/rig/selectors';
import { CatSection } from './transmit/CatSection';
import { DialNotices } from './transmit/DialNotices';
import { FrequencySection } from './transmit/FrequencySection';
import { SequencerSection } from './transmit/SequencerSection';
import { VoiceControls } from './transmit/VoiceControls';

export function TransmitScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const listenOnly = useSelector(selectIsListenOnly);
  const isVoice = useSelector(selectIsVoice);
  const isDemo = useSelector(selectIsDemo);
  const catIsSettled = useSelector(selectCatPath) === 'link' || isDemo;
  // In one column, and with nothing to set up, CAT gives its place to the messages.
  const catIsLast = !useIsWide() && catIsSettled && !isVoice;
  const cat = !listenOnly && <CatSection />;
  return (
    <Screen
      form
      title={t('tabs.transmit')}
      actions={
        <Segmented
          label={t('voice.switch')}
          hideLabel
          options={['digital', 'voice'].map(value => ({ value, label: t(`voice.${value}`) }))}
          value={isVoice ? 'voice' : 'digital'}
          // A listener who was left in voice must still be able to silence it.
          disabled={listenOnly && !isVoice}
          onChange={value => dispatch(voiceChosen(value === 'voice'))}
        />
      }
      banner={listenOnly ? <Banner text={t('rig.listenOnly')} detail={t('rig.listenOnlyDetail')} /> : <DialNotices />}
      footer={isVoice && <VoiceControls />}
      secondColumn={
        !isVoice && (
          <>
            <SequencerSection />
            {catIsLast && cat}
          </>
        )
      }
    >
      <FrequencySection />
      {!catIsLast && cat}
    </Screen>
  );
}
