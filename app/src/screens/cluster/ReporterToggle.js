import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Toggle } from '../../components/Toggle';
import {
  selectReceiver,
  selectReporter,
  selectReportingOn,
  selectReportObstacle,
} from '../../redux/reporter/selectors';
import { settingsChanged } from '../../redux/settings/slice';

/** The PSK Reporter switch, which also says what is being reported, or why nothing is. */
export function ReporterToggle() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const on = useSelector(selectReportingOn);
  const obstacle = useSelector(selectReportObstacle);
  const receiver = useSelector(selectReceiver, shallowEqual);
  const { waitingCount, sentCount, sendFailed } = useSelector(selectReporter);

  function hint() {
    if (!on) return t('reporter.about');
    if (sendFailed) return t('reporter.error.notSent');
    if (waitingCount > 0 && !receiver) return t('reporter.waiting', { waiting: waitingCount });
    if (obstacle) return t(`reporter.error.${obstacle}`);
    return t('reporter.status', { ...receiver, waiting: waitingCount, sent: sentCount });
  }

  return (
    <Toggle
      label={t('reporter.toggle')}
      hint={hint()}
      value={on}
      onChange={pskReportEnabled => dispatch(settingsChanged({ pskReportEnabled }))}
    />
  );
}
