import { parseAddress } from 'hamdigi-core/address.js';
import { parseLocator } from 'hamdigi-core/locator.js';
import { parsePark } from 'hamdigi-core/log/park.js';
import { PRODUCT } from 'hamdigi-core/product.js';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { DiscardDialog } from '../components/DiscardDialog';
import { SettingField } from '../components/Field';
import { FieldRow, Screen, Section } from '../components/Screen';
import { Segmented } from '../components/Segmented';
import { Select } from '../components/Select';
import { Text } from '../components/Text';
import { selectClockProblem } from '../redux/clock/selectors';
import { selectHasLoggerFailed } from '../redux/logger/selectors';
import { LANGUAGES } from '../redux/settings/i18n';
import { selectDevice, selectSettings } from '../redux/settings/selectors';
import { clearDataConfirmed, settingsChanged } from '../redux/settings/slice';
import { doubtOfCallsign, parseCallsign } from './profileRules';
import { useDiscardQuestion } from './useDiscardQuestion';

/** @typedef {import('../components/Field').Draft} Draft */

/** @param {string} text */
const parseServer = text => (parseAddress(text, 1) ? text.trim().toLowerCase() : null);

/** For a setting that is off while it is empty. @param {(text: string) => string | null} parse */
const orEmpty = parse => (/** @type {string} */ text) => text.trim() && parse(text);

/** @param {import('../navigation/routes').ScreenProps<'Settings'>} props */
export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const { canLockOrientation } = useSelector(selectDevice);
  const clockProblem = useSelector(selectClockProblem);
  const loggerFailed = useSelector(selectHasLoggerFailed);
  const [askingToClear, setAskingToClear] = useState(false);
  const [askToDiscard, discardQuestion] = useDiscardQuestion();
  const callsign = useRef(/** @type {Draft | null} */ (null));
  const locator = useRef(/** @type {Draft | null} */ (null));
  const park = useRef(/** @type {Draft | null} */ (null));
  const loggerAddress = useRef(/** @type {Draft | null} */ (null));
  const ntpServer = useRef(/** @type {Draft | null} */ (null));

  // Back, on a phone, takes the screen away without a blur.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        const saved = [callsign, locator, park, ntpServer, loggerAddress].map(field => field.current?.finish());
        if (!saved.includes(false)) return;
        event.preventDefault();
        askToDiscard(event.data.action);
      }),
    [navigation, askToDiscard],
  );

  const save = (/** @type {keyof typeof settings} */ key) => (/** @type {string} */ value) =>
    dispatch(settingsChanged({ [key]: value }));
  /** @param {'theme' | 'orientation' | 'depth'} key @param {string[]} values */
  const choice = (key, values) => ({
    label: t(`settings.${key}.label`),
    value: settings[key],
    options: values.map(value => ({ value, label: t(`settings.${key}.${value}`) })),
    onChange: save(key),
  });
  const clear = () => {
    setAskingToClear(false);
    dispatch(clearDataConfirmed());
  };

  return (
    <Screen form title={t('settings.title')} onBack={navigation.goBack}>
      <Section title={t('settings.operator')}>
        <FieldRow>
          <SettingField
            mono
            autoCapitalize="characters"
            label={t('common.callsign')}
            ref={callsign}
            value={settings.callsign}
            parse={parseCallsign}
            warnOf={text => doubtOfCallsign(text) && t(doubtOfCallsign(text) ?? '')}
            invalidText={t('common.invalidCallsign')}
            onSave={save('callsign')}
            style={{ flex: 3 }}
          />
          <SettingField
            mono
            autoCapitalize="characters"
            label={t('common.locator')}
            ref={locator}
            value={settings.locator}
            parse={parseLocator}
            invalidText={t('common.invalidLocator')}
            onSave={save('locator')}
            style={{ flex: 2 }}
          />
        </FieldRow>
        <SettingField
          mono
          autoCapitalize="characters"
          clearButtonMode="always"
          label={t('log.form.park')}
          hint={t('log.park.hint')}
          ref={park}
          value={settings.park}
          parse={orEmpty(parsePark)}
          invalidText={t('log.invalid.park')}
          onSave={save('park')}
        />
      </Section>
      <Section title={t('settings.display')}>
        <Select
          label={t('settings.language')}
          value={settings.language}
          options={LANGUAGES}
          onChange={save('language')}
        />
        <Segmented {...choice('theme', ['system', 'sunlight', 'night'])} />
        {canLockOrientation && <Segmented {...choice('orientation', ['auto', 'portrait', 'landscape'])} />}
      </Section>
      <Section title={t('settings.decoding')}>
        <Segmented {...choice('depth', ['fast', 'normal', 'deep'])} hint={t('settings.depth.hint')} />
        <SettingField
          inputMode="url"
          label={t('settings.ntpServer')}
          hint={t('settings.ntpHint')}
          ref={ntpServer}
          value={settings.ntpServer}
          parse={parseServer}
          invalidText={t('common.invalidHost')}
          onSave={save('ntpServer')}
        />
        {clockProblem && <Banner tone="warn" text={t(`clock.error.${clockProblem}`)} />}
      </Section>
      <Section title={t('logger.title')}>
        <SettingField
          inputMode="url"
          label={t('logger.address')}
          hint={t('logger.hint')}
          ref={loggerAddress}
          value={settings.loggerAddress}
          parse={orEmpty(parseServer)}
          invalidText={t('common.invalidHost')}
          onSave={save('loggerAddress')}
        />
        {loggerFailed && <Banner tone="warn" text={t('logger.error.notSent')} />}
      </Section>
      <Section title={t('settings.data')}>
        <Text variant="small" color="muted">
          {t('settings.dataHint')}
        </Text>
        <Button kind="danger" icon="trash" label={t('settings.clear')} onPress={() => setAskingToClear(true)} />
      </Section>
      <Text variant="caption" color="muted">
        {t('settings.about', { version: PRODUCT.version })}
      </Text>
      <ConfirmDialog
        danger
        visible={askingToClear}
        title={t('settings.clearTitle')}
        text={t('settings.clearText')}
        confirmLabel={t('settings.clearConfirm')}
        onConfirm={clear}
        onCancel={() => setAskingToClear(false)}
      />
      <DiscardDialog {...discardQuestion} />
    </Screen>
  );
}
