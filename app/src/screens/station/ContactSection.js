import { lookupDxcc } from 'hamdigi-core/dxcc/lookup.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { ContactPanel } from '../../components/contact/ContactPanel';
import { selectIsListenOnly } from '../../redux/connection/selectors';
import { selectIsArmed, selectNextMessage, selectSequencer } from '../../redux/contact/selectors';
import { contactDismissed, enablePressed } from '../../redux/contact/slice';
import { selectSettings } from '../../redux/settings/selectors';

/** The contact in hand, pinned under the decodes. A listener is told why the buttons next to it are off. */
export function ContactSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { attempt } = useSelector(selectSequencer);
  const hasMoreToSend = Boolean(useSelector(selectNextMessage)?.dxCall);
  const isArmed = useSelector(selectIsArmed);
  const { repeats } = useSelector(selectSettings);
  if (useSelector(selectIsListenOnly)) return <Banner text={t('transmit.error.listenOnly')} />;
  if (!attempt) return null;
  const isOver = attempt.state === 'done' || attempt.state === 'abandoned';
  const canResume = !isArmed && hasMoreToSend && attempt.state !== 'done';
  const canDismiss = !isArmed || (isOver && !hasMoreToSend);
  return (
    <ContactPanel
      attempt={attempt}
      repeats={repeats}
      entity={lookupDxcc(attempt.dxCall)?.name ?? null}
      onResume={canResume ? () => dispatch(enablePressed()) : undefined}
      onDismiss={canDismiss ? () => dispatch(contactDismissed()) : undefined}
    />
  );
}
