import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { selectBandErrorMs } from '../../redux/clock/selectors';
import { bandTimeTaken } from '../../redux/clock/slice';

/** The time from the band, in one tap. Shows nothing unless the stations heard agree that our clock is wrong. */
export function ClockOfferSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const errorMs = useSelector(selectBandErrorMs);
  if (errorMs === null) return null;
  const seconds = (Math.abs(errorMs) / 1000).toFixed(1);
  return (
    <Banner
      tone="warn"
      text={t(errorMs > 0 ? 'clock.offer.fast' : 'clock.offer.slow', { seconds })}
      detail={t('clock.offer.detail')}
      action={{ label: t('clock.offer.take'), onPress: () => dispatch(bandTimeTaken()) }}
    />
  );
}
