import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { settingsChanged } from '../../redux/settings/slice';
import { selectLockoutSwr, selectTxNotice } from '../../redux/transmit/selectors';
import { swrAcknowledged, txNoticeCleared } from '../../redux/transmit/slice';

/** @typedef {ReturnType<typeof selectTxNotice>} Notice */

const isSameNotice = (/** @type {Notice} */ a, /** @type {Notice} */ b) => JSON.stringify(a) === JSON.stringify(b);

/** Why TX was refused or has stopped, and the two questions that stand in its way. */
export function TxNotices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notice = useSelector(selectTxNotice, isSameNotice);
  const lockoutSwr = useSelector(selectLockoutSwr);
  const dismiss = () => dispatch(txNoticeCleared());

  if (lockoutSwr !== null) {
    return (
      <ConfirmDialog
        visible
        title={t('transmit.swr.title', { swr: lockoutSwr.toFixed(1) })}
        text={t('transmit.swr.text')}
        confirmLabel={t('transmit.swr.confirm')}
        onConfirm={() => dispatch(swrAcknowledged())}
      />
    );
  }
  if (notice?.code === 'timeoutTimer') {
    return (
      <ConfirmDialog
        visible
        title={t('transmit.timeoutTimer.title')}
        text={t('transmit.timeoutTimer.text')}
        confirmLabel={t('transmit.timeoutTimer.confirm')}
        onConfirm={() => {
          dismiss();
          dispatch(settingsChanged({ timeoutTimerConfirmed: true }));
        }}
        onCancel={dismiss}
      />
    );
  }
  if (!notice) return null;
  const text = t(`transmit.error.${notice.code}`, notice.params ?? {});
  return <Banner tone={notice.code === 'unkeyFailed' ? 'bad' : 'warn'} text={text} onDismiss={dismiss} />;
}
