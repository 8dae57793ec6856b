import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { makeStyles, SPACE } from '../../components/theme';
import { selectIsListenOnly, selectIsSessionOpen } from '../../redux/connection/selectors';
import { demoPressed, receivePressed, stopPressed } from '../../redux/connection/slice';
import { selectIsArmed } from '../../redux/contact/selectors';
import { cqPressed, enablePressed } from '../../redux/contact/slice';
import { txStopped } from '../../redux/ptt/slice';

/** From Receive to Stop the buttons keep their places, and Demo is not offered. @param {{ vertical: boolean }} props */
export function ActionsSection({ vertical }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const isOpen = useSelector(selectIsSessionOpen);
  const isArmed = useSelector(selectIsArmed);
  const isListenOnly = useSelector(selectIsListenOnly);
  const style = vertical ? styles.stacked : isOpen ? styles.third : styles.button;
  return (
    <View style={[styles.bar, vertical ? styles.column : styles.row]}>
      <Button
        compact
        style={style}
        kind={isOpen ? 'plain' : 'primary'}
        label={t(isOpen ? 'station.stop' : 'station.receive')}
        onPress={() => dispatch(isOpen ? stopPressed() : receivePressed())}
      />
      {!isOpen && <Button compact style={style} label={t('station.demo')} onPress={() => dispatch(demoPressed())} />}
      <Button compact style={style} label="CQ" disabled={isListenOnly} onPress={() => dispatch(cqPressed())} />
      <Button
        compact
        style={style}
        kind={isArmed ? 'txOutline' : 'plain'}
        label={t(isArmed ? 'station.disableTx' : 'station.enableTx')}
        disabled={isListenOnly}
        onPress={() => dispatch(isArmed ? txStopped(null) : enablePressed())}
      />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs + 2,
    backgroundColor: colors.panel,
    borderColor: colors.rule,
  },
  row: { flexDirection: 'row', borderTopWidth: 1 },
  column: { width: 104 + 2 * SPACE.s + 1, justifyContent: 'flex-end', borderLeftWidth: 1 },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 56 },
  third: { flex: 1 },
  stacked: { flex: 1, maxHeight: 96 },
}));
