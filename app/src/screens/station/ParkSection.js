import { DAY_MS } from 'hamdigi-core/log/record.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListHeading } from '../../components/ListHeading';
import { useNow } from '../../components/useNow';
import { useLive } from '../../redux/live';
import { selectMyPark, selectParkCount } from '../../redux/log/park';

/** Often enough to catch midnight, also after the clock has been set. */
const MINUTE_MS = 60_000;

/** One line while a park is set: its reference, and the contacts from it in this UTC day. */
export function ParkSection() {
  const park = useSelector(selectMyPark);
  return park ? <ParkLine park={park} /> : null;
}

/** @param {{park: string}} props */
function ParkLine({ park }) {
  const { t } = useTranslation();
  const day = Math.floor(useNow(useLive().utcNow, MINUTE_MS) / DAY_MS);
  const count = useSelector((/** @type {import('../../redux/store').RootState} */ state) =>
    selectParkCount(state, day),
  );
  return <ListHeading text={`${t('log.form.park')} ${park} · ${t('log.park.today', { n: count })}`} />;
}
