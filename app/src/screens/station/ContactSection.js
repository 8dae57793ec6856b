import { lookupDxcc } from 'hamdigi-core/dxcc/lookup.js';
import { useDispatch, useSelector } from 'react-redux';
import { ContactPanel } from '../../components/contact/ContactPanel';
import { WaitingCallers } from '../../components/contact/WaitingCallers';
import { selectIsListenOnly } from '../../redux/connection/selectors';
import { selectNextMessage, selectSequencer, selectWaitingCallers } from '../../redux/contact/selectors';
import { contactDismissed } from '../../redux/contact/slice';
import { decodeTapped } from '../../redux/decodes/slice';
import { selectTxEnabled } from '../../redux/transmit/selectors';
import { enablePressed } from '../../redux/transmit/slice';

/** The contact in hand and who else is calling, pinned under the decodes. */
export function ContactSection() {
  const dispatch = useDispatch();
  const { attempt } = useSelector(selectSequencer);
  const callers = useSelector(selectWaitingCallers);
  const hasMoreToSend = Boolean(useSelector(selectNextMessage)?.dxCall);
  const isArmed = useSelector(selectTxEnabled);
  if (useSelector(selectIsListenOnly)) return null;
  const isOver = attempt?.state === 'done' || attempt?.state === 'abandoned';
  const canResume = !isArmed && hasMoreToSend && attempt?.state !== 'done';
  const canDismiss = !isArmed || (isOver && !hasMoreToSend);
  return (
    <>
      {callers.length > 0 && <WaitingCallers callers={callers} onChoose={caller => dispatch(decodeTapped(caller))} />}
      {attempt && (
        <ContactPanel
          attempt={attempt}
          entity={lookupDxcc(attempt.dxCall)?.name ?? null}
          onResume={canResume ? () => dispatch(enablePressed()) : undefined}
          onDismiss={canDismiss ? () => dispatch(contactDismissed()) : undefined}
        />
      )}
    </>
  );
}
