import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { settingsChanged } from '../../redux/settings/slice';
import { selectLockoutSwr, selectTxNotice } from '../../redux/transmit/selectors';
import { swrAcknowledged, txNoticeCleared } from '../../redux/transmit/slice';

/** @typedef {ReturnType<typeof selectTxNotice>} Notice */

const isSameNotice = (/** @type {Notice} */ a, /** @type {Notice} */ b) => JSON.stringify(a) === JSON.stringify(b);

/** Why TX was refused or has stopped. The SWR lock is no dialog, so that the operator can listen on without lifting it. */
export function TxNotices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notice = useSelector(selectTxNotice, isSameNotice);
  const lockoutSwr = useSelector(selectLockoutSwr);
  return (
    <>
      {notice && notice.code !== 'swr' && notice.code !== 'timeoutTimer' && (
        <Banner
          tone={notice.code === 'unkeyFailed' ? 'bad' : 'warn'}
          text={t(`transmit.error.${notice.code}`, notice.params ?? {})}
          onDismiss={() => dispatch(txNoticeCleared())}
        />
      )}
      {lockoutSwr !== null && (
        <Banner
          tone="bad"
          text={t('transmit.swr.title', { swr: lockoutSwr.toFixed(1) })}
          detail={t('transmit.swr.text')}
          action={{ label: t('transmit.swr.confirm'), onPress: () => dispatch(swrAcknowledged()) }}
        />
      )}
    </>
  );
}

/** Asked before the first transmission on a path that has no lease. */
export function TimeoutTimerDialog() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notice = useSelector(selectTxNotice, isSameNotice);
  const dismiss = () => dispatch(txNoticeCleared());
  return (
    <ConfirmDialog
      visible={notice?.code === 'timeoutTimer'}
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
