import { formatMhz } from 'hamdigi-core/bands/frequencyText.js';
import { formatSigned } from 'hamdigi-core/signedText.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { TopBar } from '../../components/station/TopBar';
import { selectClockBadge } from '../../redux/clock/selectors';
import { selectConnectionStatus } from '../../redux/connection/selectors';
import { useLive } from '../../redux/live';
import { selectDialHz, selectIsDialStale } from '../../redux/rig/selectors';
import { selectMode } from '../../redux/modem/selectors';
import { modeChosen } from '../../redux/modem/slice';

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
  const { utcNow } = useLive();
  const { grade, offsetMs, stale } = useSelector(selectClockBadge);
  const status = useSelector(selectConnectionStatus);
  const dialHz = useSelector(selectDialHz);
  const dialStale = useSelector(selectIsDialStale);
  const mode = useSelector(selectMode);

  const offset = offsetMs === null ? t('station.noSync') : `${formatSigned(offsetMs / 1000, 1)} s`;
  return (
    <TopBar
      isRuled={isRuled}
      now={utcNow}
      clock={{ label: stale ? t('station.stale', { offset }) : offset, color: grade === 'unknown' ? 'muted' : grade }}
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
