import { parseLocator } from 'hamdigi-core/locator.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Field } from '../components/Field';
import { Mark } from '../components/Mark';
import { Form, Row } from '../components/Screen';
import { Select } from '../components/Select';
import { Text } from '../components/Text';
import { BAR_TEXT_SCALE, SPACE } from '../components/theme';
import { demoPressed } from '../redux/connection/slice';
import { LANGUAGES } from '../redux/settings/i18n';
import { selectSettings } from '../redux/settings/selectors';
import { settingsChanged } from '../redux/settings/slice';
import { doubtOfCallsign, parseCallsign } from './profileRules';

export function FirstStartScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { language } = useSelector(selectSettings);
  const [callText, setCallText] = useState('');
  const [locatorText, setLocatorText] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const locatorField = useRef(
    /** @type {import('react').ComponentRef<typeof import('react-native').TextInput> | null} */ (null),
  );
  const callsign = parseCallsign(callText);
  const locator = parseLocator(locatorText);
  const doubt = doubtOfCallsign(callText);

  const finish = () =>
    dispatch(settingsChanged({ callsign: callsign ?? '', locator: locator ?? '', firstStartDone: true }));
  const start = () => {
    if (!callsign || !locator) setSubmitted(true);
    else if (doubt === 'common.callIsLocator') setIsAsking(true);
    else finish();
  };
  const skip = () => {
    finish();
    dispatch(demoPressed());
  };

  return (
    <Form>
      <View style={{ gap: SPACE.m, paddingTop: SPACE.l }}>
        <Row align="center">
          <Mark size={44} />
          <Text role="heading" variant="brand" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={{ marginLeft: SPACE.xs }}>
            Hamdigi
          </Text>
        </Row>
        <Text color="muted">{t('firstStart.intro')}</Text>
      </View>
      <View style={{ gap: SPACE.m }}>
        <Select
          label={t('settings.language')}
          value={language}
          options={LANGUAGES}
          onChange={value => dispatch(settingsChanged({ language: value }))}
        />
        <Field
          mono
          autoCapitalize="characters"
          label={t('common.callsign')}
          value={callText}
          onChangeText={setCallText}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => locatorField.current?.focus()}
          warning={doubt && t(doubt)}
          error={submitted && !callsign && t('common.invalidCallsign')}
        />
        <Field
          mono
          autoCapitalize="characters"
          label={t('common.locator')}
          ref={locatorField}
          value={locatorText}
          returnKeyType="go"
          onChangeText={setLocatorText}
          onSubmitEditing={start}
          hint={t('firstStart.locatorHint')}
          error={submitted && !locator && t('common.invalidLocator')}
        />
      </View>
      <View style={{ gap: SPACE.s }}>
        <Button kind="primary" label={t('firstStart.start')} onPress={start} />
        <Button label={t('firstStart.skip')} onPress={skip} />
      </View>
      <ConfirmDialog
        visible={isAsking}
        title={t('firstStart.isYourCall', { call: callsign })}
        text={t('common.callIsLocator')}
        confirmLabel={t('firstStart.start')}
        onConfirm={finish}
        onCancel={() => setIsAsking(false)}
      />
    </Form>
  );
}
