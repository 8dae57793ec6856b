import { MODES } from 'hamdigi-core/modes.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TxBar, TxLine } from '../../components/TxBar';
import { useNow } from '../../components/useNow';
import {
  selectIsListenOnly,
  selectIsNotLive,
  selectIsReceiving,
  selectIsSessionOpen,
} from '../../redux/connection/selectors';
import { selectDue, selectIsArmed, selectNextSlotMs } from '../../redux/contact/selectors';
import { useLive } from '../../redux/live';
import { selectMode } from '../../redux/modem/selectors';
import { selectTransmission } from '../../redux/ptt/selectors';

/** @typedef {import('../../redux/store').RootState} RootState */

/** One component for every state, so that Halt TX is never replaced under a finger. @param {{ isLine?: boolean }} props */
export function TxSection({ isLine }) {
  const { t } = useTranslation();
  const { slotMs, txStartMs } = MODES[useSelector(selectMode)];
  const bar = { now: useLive().utcNow, slotMs };
  const Bar = isLine ? TxLine : TxBar;
  const transmission = useSelector(selectTransmission);
  const isArmed = useSelector(selectIsArmed);
  const nowMs = useNow(bar.now, isArmed ? 1000 : 60_000);
  const nextSlotMs = useSelector((/** @type {RootState} */ state) => (isArmed ? selectNextSlotMs(state, nowMs) : 0));
  const due = useSelector(selectDue);
  const isReceiving = useSelector(selectIsReceiving);
  const isOpen = useSelector(selectIsSessionOpen);
  const isNotLive = useSelector(selectIsNotLive);
  const isListenOnly = useSelector(selectIsListenOnly);

  if (transmission) {
    const { phase, vox } = transmission;
    const detail = transmission.kind === 'digital' ? transmission.text : t(`txBar.${transmission.kind}`);
    const title = t(`txBar.${phase === 'onAir' && vox ? 'unconfirmed' : phase}`);
    return <Bar {...bar} state={phase === 'keying' ? 'armed' : 'onAir'} title={title} detail={detail} />;
  }
  if (isArmed) {
    const seconds = Math.max(0, Math.round((nextSlotMs + txStartMs - nowMs) / 1000));
    return (
      <Bar {...bar} state="armed" title={due ? t('txBar.armedIn', { seconds }) : t('txBar.armed')} detail={due?.text} />
    );
  }
  if (!isReceiving)
    return <Bar {...bar} state="off" title={t(isOpen ? 'connection.status.connecting' : 'txBar.off')} />;
  return (
    <Bar
      {...bar}
      state="receiving"
      title={t(isNotLive ? 'txBar.notLive' : isListenOnly ? 'txBar.listenOnly' : 'txBar.receiving')}
    />
  );
}
