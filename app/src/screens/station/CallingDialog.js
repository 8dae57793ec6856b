import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Field } from '../../components/Field';
import { Labelled } from '../../components/Labelled';
import { Row } from '../../components/Screen';
import { Toggle } from '../../components/Toggle';
import { selectIsReceiving } from '../../redux/connection/selectors';
import { selectIsHound } from '../../redux/contact/selectors';
import { clearOffsetRequested, dxCallEntered, houndSwitched } from '../../redux/contact/slice';
import { selectMode } from '../../redux/modem/selectors';
import { selectSettings } from '../../redux/settings/selectors';
import { settingsChanged } from '../../redux/settings/slice';
import { doubtOfCallsign, parseCallsign } from '../profileRules';

/** The other ways to call: by typing, as a Hound, and on a clear offset. @param {{ onClose: () => void }} props */
export function CallingDialog({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { holdTxOffset, txOffsetHz } = useSelector(selectSettings);
  const isHound = useSelector(selectIsHound);
  const isReceiving = useSelector(selectIsReceiving);
  const hasFoxes = useSelector(selectMode) === 'FT8';
  const [text, setText] = useState('');
  const [isRefused, setIsRefused] = useState(false);
  const doubt = doubtOfCallsign(text);

  function call() {
    const dxCall = parseCallsign(text);
    if (!dxCall) return setIsRefused(true);
    dispatch(dxCallEntered(dxCall));
    onClose();
  }

  return (
    <ConfirmDialog visible title={t('station.calling')} confirmLabel={t('common.done')} onConfirm={onClose}>
      <Labelled
        label={t('station.dxCall')}
        warning={doubt && t(doubt)}
        error={isRefused && t('common.invalidCallsign')}
      >
        <Row>
          <Field
            mono
            hideLabel
            autoCapitalize="characters"
            label={t('station.dxCall')}
            value={text}
            onChangeText={typed => (setText(typed), setIsRefused(false))}
            onSubmitEditing={call}
            returnKeyType="go"
            style={{ flex: 1 }}
          />
          <Button kind="txOutline" label={t('station.call')} onPress={call} />
        </Row>
      </Labelled>
      <Toggle
        label={t('station.hound')}
        hint={t('station.houndHint')}
        value={isHound}
        disabled={!hasFoxes}
        onChange={value => dispatch(houndSwitched(value))}
      />
      <Toggle
        label={t('contact.holdOffset')}
        hint={t('contact.holdOffsetHint')}
        value={holdTxOffset}
        onChange={value => dispatch(settingsChanged({ holdTxOffset: value }))}
      />
      <Labelled hideLabel label={t('station.findClear')} hint={t('station.txOffset', { hz: txOffsetHz })}>
        <Button
          label={t('station.findClear')}
          disabled={!isReceiving}
          onPress={() => dispatch(clearOffsetRequested())}
        />
      </Labelled>
    </ConfirmDialog>
  );
}
