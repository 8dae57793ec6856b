import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { StationList } from '../../components/relay/StationList';
import { FieldRow, Row } from '../../components/Screen';
import { selectIsSessionOpen } from '../../redux/connection/selectors';
import { selectGrant, selectLacksStation, selectRelay } from '../../redux/relay/selectors';
import { passwordTyped, relayPagePressed, signInPressed, signOutPressed } from '../../redux/relay/slice';
import { selectSettings } from '../../redux/settings/selectors';
import { settingsChanged } from '../../redux/settings/slice';

const ADDRESS_ERRORS = ['badAddress', 'insecureAddress'];
const WAITS = ['pending', 'busy'];

/** The relay's address, the account and the station. They are fixed from Receive until Stop. */
export function RelaySection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { relayUrl, relayUser, stationId } = useSelector(selectSettings);
  const { typedPassword, stations, isSigningIn, isSignOutUnconfirmed, error } = useSelector(selectRelay);
  const isSignedIn = useSelector(selectGrant) !== null;
  const lacksStation = useSelector(selectLacksStation);
  const locked = useSelector(selectIsSessionOpen);
  const isAddressError = error !== null && ADDRESS_ERRORS.includes(error);
  const signIn = () => dispatch(signInPressed());
  /** @param {{ relayUrl: string } | { relayUser: string }} change */
  const changeAccount = change => dispatch(settingsChanged({ ...change, stationId: null }));

  return (
    <>
      <Field
        label={t('relay.address')}
        value={relayUrl}
        onChangeText={text => changeAccount({ relayUrl: text })}
        error={isAddressError && t(`relay.error.${error}`)}
        placeholder="relay.example.org"
        inputMode="url"
        editable={!locked}
      />
      <FieldRow align="flex-end">
        <Field
          mono
          label={t('relay.user')}
          value={relayUser}
          onChangeText={text => changeAccount({ relayUser: text })}
          autoCapitalize="characters"
          placeholder={t('common.callsign')}
          autoComplete="username"
          editable={!locked}
          style={styles.half}
        />
        <Field
          secureTextEntry
          label={t('relay.password')}
          value={typedPassword}
          onChangeText={text => dispatch(passwordTyped(text))}
          onSubmitEditing={locked ? undefined : signIn}
          placeholder={isSignedIn ? '••••••••' : undefined}
          autoComplete="current-password"
          returnKeyType="go"
          editable={!locked}
          style={styles.half}
        />
      </FieldRow>
      {error && !isAddressError && (
        <Banner tone={WAITS.includes(error) ? 'warn' : 'bad'} text={t(`relay.error.${error}`)} />
      )}
      {isSignOutUnconfirmed && !isSignedIn && <Banner tone="warn" text={t('relay.signOutUnconfirmed')} />}
      {!locked && (
        <Row>
          <Button
            label={t(
              isSigningIn ? 'relay.signingIn' : isSignedIn && !typedPassword ? 'common.refresh' : 'relay.signIn',
            )}
            disabled={isSigningIn}
            onPress={signIn}
            style={styles.half}
          />
          <Button
            label={t(isSignedIn ? 'relay.signOut' : 'relay.register')}
            onPress={() => dispatch(isSignedIn ? signOutPressed() : relayPagePressed())}
            style={styles.half}
          />
        </Row>
      )}
      {lacksStation && <Button label={t('relay.openPage')} onPress={() => dispatch(relayPagePressed())} />}
      {!!stations?.length && (
        <StationList
          stations={stations}
          chosenId={stationId}
          disabled={locked}
          onChoose={id => dispatch(settingsChanged({ stationId: id }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
