import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, IconButton } from '../components/Button';
import { Screen, Section } from '../components/Screen';
import { Segmented } from '../components/Segmented';
import { useIsLandscape } from '../components/theme';
import { ROUTES } from '../navigation/routes';
import { selectIsSessionOpen } from '../redux/connection/selectors';
import { receivePressed, stopPressed } from '../redux/connection/slice';
import { selectSettings } from '../redux/settings/selectors';
import { settingsChanged } from '../redux/settings/slice';
import { AudioSection } from './setup/AudioSection';
import { LanSection } from './setup/LanSection';
import { LinkSection } from './setup/LinkSection';
import { RelaySection } from './setup/RelaySection';
import { ConnectionBanner } from './shell/ConnectionBanner';

const TYPES = /** @type {const} */ (['lan', 'relay']);

/** @param {import('../navigation/routes').ScreenProps<'Setup'>} props */
export function SetupScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { connectionType } = useSelector(selectSettings);
  const isOpen = useSelector(selectIsSessionOpen);
  const landscape = useIsLandscape();
  const port = useRef(/** @type {import('../components/Field').Draft | null} */ (null));
  const start = () => {
    if (port.current?.finish() === false) return;
    Keyboard.dismiss();
    dispatch(receivePressed());
  };
  const mainAction = isOpen ? (
    <Button label={t('station.stop')} onPress={() => dispatch(stopPressed())} />
  ) : (
    <Button kind="primary" label={t('station.receive')} onPress={start} />
  );
  return (
    <Screen
      form
      title={t('tabs.setup')}
      actions={
        <>
          {landscape && mainAction}
          <IconButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => navigation.navigate(ROUTES.settings)}
          />
        </>
      }
      banner={<ConnectionBanner />}
      footer={!landscape && mainAction}
      secondColumn={
        <>
          <AudioSection />
          <LinkSection />
        </>
      }
    >
      <Section title={t('setup.connection')}>
        <Segmented
          hideLabel
          label={t('setup.connection')}
          hint={isOpen ? t('setup.stopToChange') : undefined}
          disabled={isOpen}
          value={connectionType}
          options={TYPES.map(value => ({ value, label: t(`setup.${value}`) }))}
          onChange={value => dispatch(settingsChanged({ connectionType: value }))}
        />
        {connectionType === 'lan' ? <LanSection portRef={port} /> : <RelaySection />}
      </Section>
    </Screen>
  );
}
