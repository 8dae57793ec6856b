import { MODES } from 'hamdigi-core/modes.js';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { HaltButton, HaltContext } from '../../components/HaltButton';
import { SlotProgress } from '../../components/SlotProgress';
import { ActionBar, HoldSwitch } from '../../components/station/ActionBar';
import { HALT_WIDTH } from '../../components/theme';
import { selectIsListenOnly, selectIsReceiving, selectIsSessionOpen } from '../../redux/connection/selectors';
import { demoPressed, receivePressed, stopPressed } from '../../redux/connection/slice';
import { selectIsArmed } from '../../redux/contact/selectors';
import { cqPressed, enablePressed } from '../../redux/contact/slice';
import { useLive } from '../../redux/live';
import { txStopped } from '../../redux/ptt/slice';
import { selectSettings } from '../../redux/settings/selectors';
import { settingsChanged } from '../../redux/settings/slice';

/** From Receive to Stop the buttons keep their places, and Demo is not offered. @param {{ status?: import('react').ReactNode }} props */
export function ActionsSection({ status }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { utcNow } = useLive();
  const isOpen = useSelector(selectIsSessionOpen);
  const isReceiving = useSelector(selectIsReceiving);
  const isArmed = useSelector(selectIsArmed);
  const isListenOnly = useSelector(selectIsListenOnly);
  const { holdTxOffset, mode } = useSelector(selectSettings);
  const canHalt = useContext(HaltContext) !== null;
  const place = (/** @type {number} */ flex) => (isOpen ? { flex } : styles.free);
  return (
    <ActionBar
      status={status}
      progress={
        isReceiving && <SlotProgress now={utcNow} slotMs={MODES[mode].slotMs} color={canHalt ? 'tx' : 'accent'} />
      }
    >
      <Button
        compact
        style={place(1)}
        kind={isOpen ? 'plain' : 'primary'}
        label={t(isOpen ? 'station.stop' : 'station.receive')}
        onPress={() => dispatch(isOpen ? stopPressed() : receivePressed())}
      />
      {!isOpen && (
        <Button compact style={styles.free} label={t('station.demo')} onPress={() => dispatch(demoPressed())} />
      )}
      <Button compact style={place(0.7)} label="CQ" disabled={isListenOnly} onPress={() => dispatch(cqPressed())} />
      <Button
        compact
        style={place(1.3)}
        kind={isArmed ? 'txOutline' : 'plain'}
        label={t(isArmed ? 'station.disableTx' : 'station.enableTx')}
        disabled={isListenOnly}
        onPress={() => dispatch(isArmed ? txStopped(null) : enablePressed())}
      />
      <HaltButton compact style={styles.halt} />
      {isOpen && !canHalt && (
        <HoldSwitch
          value={holdTxOffset}
          disabled={isListenOnly}
          onChange={value => dispatch(settingsChanged({ holdTxOffset: value }))}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  free: { flexGrow: 1, flexShrink: 1, minWidth: 56 },
  halt: { width: HALT_WIDTH },
});
