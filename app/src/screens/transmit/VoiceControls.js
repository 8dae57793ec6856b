import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { TalkButton } from '../../components/rig/TalkButton';
import { SPACE } from '../../components/theme';
import { selectIsListenOnly } from '../../redux/connection/selectors';
import { selectTransmission } from '../../redux/ptt/selectors';
import { selectVoice } from '../../redux/voice/selectors';
import { microphoneSettingsPressed, talkPressed, talkReleased } from '../../redux/voice/slice';

/** Pinned under the form, where a thumb finds it and no scrolling can take it away. */
export function VoiceControls() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { microphone, canOpenSettings, microphoneFailed } = useSelector(selectVoice);
  const transmission = useSelector(selectTransmission);
  const listenOnly = useSelector(selectIsListenOnly);
  const release = useCallback(() => void dispatch(talkReleased()), [dispatch]);
  const denied = microphone === 'denied';
  return (
    <View style={{ gap: SPACE.s }}>
      {denied && (
        <Banner
          tone="warn"
          text={t(canOpenSettings ? 'voice.denied' : 'voice.deniedInBrowser')}
          action={{
            label: t(canOpenSettings ? 'voice.openSettings' : 'common.retry'),
            onPress: () => dispatch(microphoneSettingsPressed()),
          }}
        />
      )}
      {microphoneFailed && <Banner tone="bad" text={t('voice.failed')} />}
      <TalkButton
        onAir={transmission?.kind === 'voice' && transmission.phase === 'onAir'}
        disabled={denied || listenOnly}
        onHold={() => dispatch(talkPressed())}
        onRelease={release}
      />
    </View>
  );
}
