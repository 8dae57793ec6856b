import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { selectTxNotice } from '../../redux/contact/notice';
import { selectIsStuck } from '../../redux/ptt/selectors';
import { unkeyConfirmed } from '../../redux/ptt/slice';
import { dialRequested } from '../../redux/rig/slice';
import { settingsChanged } from '../../redux/settings/slice';
import { selectLockoutSwr } from '../../redux/transmit/selectors';
import { swrAcknowledged, txNoticeCleared } from '../../redux/transmit/slice';

/** @typedef {ReturnType<typeof selectTxNotice>} Notice */

/** These have a banner or a dialog of their own. */
const SHOWN_APART = ['swr', 'timeoutTimer'];
/** And these a standing one on Station. */
const SHOWN_ON_STATION = ['heldBy', 'rigHeld', 'noDial', 'listenOnly', 'voiceChosen'];

const isSameNotice = (/** @type {Notice} */ a, /** @type {Notice} */ b) => JSON.stringify(a) === JSON.stringify(b);

export const useTxNotice = () => useSelector(selectTxNotice, isSameNotice);

/** The app goes on trying to unkey until the radio confirms it, or the operator has seen to it. */
export function StuckNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (!useSelector(selectIsStuck)) return null;
  const action = { label: t('transmit.isOff'), onPress: () => dispatch(unkeyConfirmed()) };
  return <Banner tone="bad" text={t('transmit.error.unkeyFailed')} action={action} />;
}

/**
 * Why TX was refused or has stopped. The SWR lock is no dialog, so that the operator can listen on without lifting it.
 * @param {{ isOnStation?: boolean }} props
 */
export function TxNotices({ isOnStation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notice = useTxNotice();
  const isStuck = useSelector(selectIsStuck);
  const lockoutSwr = useSelector(selectLockoutSwr);
  const isShown =
    notice && !isStuck && ![...SHOWN_APART, ...(isOnStation ? SHOWN_ON_STATION : [])].includes(notice.code);
  const goBack = () => dispatch(dialRequested(/** @type {Parameters<typeof dialRequested>[0]} */ (notice?.params)));
  return (
    <>
      <StuckNotice />
      {isShown && (
        <Banner
          tone={notice.code === 'unkeyFailed' ? 'bad' : 'warn'}
          text={t(`transmit.error.${notice.code}`, notice.params ?? {})}
          action={notice.code === 'heardOn' ? { label: t('transmit.goBack'), onPress: goBack } : undefined}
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
  const dismiss = () => dispatch(txNoticeCleared());
  return (
    <ConfirmDialog
      visible={useTxNotice()?.code === 'timeoutTimer'}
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
