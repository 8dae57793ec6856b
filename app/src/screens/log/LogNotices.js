import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { selectLog } from '../../redux/log/selectors';
import { demoSaveAnswered, readFaultDismissed, recoveryDismissed, saveRetried } from '../../redux/log/slice';

/** What the log has to say whichever screen is open: a contact is not safe, or one from the demo awaits an answer. */
export function LogNotices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { writeError, readFault, recoveredCount, unconfirmed } = useSelector(selectLog);
  const [asked] = unconfirmed;
  const answer = (/** @type {boolean} */ save) => dispatch(demoSaveAnswered({ id: asked.id, save }));
  return (
    <>
      {writeError && (
        <Banner
          tone="bad"
          text={t('log.unsaved')}
          detail={t(`log.error.${writeError}`)}
          action={{ label: t('common.retry'), onPress: () => dispatch(saveRetried()) }}
        />
      )}
      {readFault && (
        <Banner tone="warn" text={t(`log.error.${readFault}`)} onDismiss={() => dispatch(readFaultDismissed())} />
      )}
      {recoveredCount > 0 && (
        <Banner
          tone="warn"
          text={t('log.recovered.title', { n: recoveredCount })}
          detail={t('log.recovered.text')}
          onDismiss={() => dispatch(recoveryDismissed())}
        />
      )}
      {asked && (
        <ConfirmDialog
          visible
          title={t('log.demo.title')}
          text={t('log.demo.text', { call: asked.call })}
          confirmLabel={t('log.demo.save')}
          cancelLabel={t('log.discard')}
          onConfirm={() => answer(true)}
          onCancel={() => answer(false)}
        />
      )}
    </>
  );
}
