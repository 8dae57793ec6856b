import { formatMhz } from 'hamdigi-core/bands/frequencyText.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { TopBar } from '../../components/station/TopBar';
import { selectConnectionStatus } from '../../redux/connection/selectors';
import { selectDialHz, selectIsDialStale } from '../../redux/rig/selectors';
import { selectMode } from '../../redux/modem/selectors';
import { modeChosen } from '../../redux/modem/slice';
import { ClockSection } from './ClockSection';

const STATUS_COLORS = /** @type {const} */ ({
  idle: 'muted',
  connecting: 'warn',
  reconnecting: 'warn',
  receiving: 'good',
  demo: 'accent',
  notLive: 'accent',
  error: 'bad',
});

/** @param {{ isRuled: boolean, onDial: () => void, onSettings: () => void }} props */
export function TopSection({ isRuled, onDial, onSettings }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectConnectionStatus);
  const dialHz = useSelector(selectDialHz);
  const dialStale = useSelector(selectIsDialStale);
  const mode = useSelector(selectMode);

  return (
    <TopBar
      isRuled={isRuled}
      clock={<ClockSection />}
      connection={
        dialStale && status === 'receiving'
          ? { label: t('station.catLost'), color: 'warn' }
          : { label: t(`connection.status.${status}`), color: STATUS_COLORS[status] }
      }
      dial={dialHz === null ? '--.---' : formatMhz(dialHz)}
      dialStale={dialStale || dialHz === null}
      mode={mode}
      onMode={value => dispatch(modeChosen(value))}
      onDial={onDial}
      onSettings={onSettings}
    />
  );
}
