import { useDispatch, useSelector } from 'react-redux';
import { WaitingCallers } from '../../components/contact/WaitingCallers';
import { selectIsListenOnly } from '../../redux/connection/selectors';
import { selectWaitingCallers } from '../../redux/contact/selectors';
import { decodeTapped } from '../../redux/contact/slice';

/** Who else is calling. @param {{ onInspect: (caller: { call: string | null }) => void }} props */
export function CallersSection({ onInspect }) {
  const dispatch = useDispatch();
  const callers = useSelector(selectWaitingCallers);
  if (useSelector(selectIsListenOnly) || callers.length === 0) return null;
  return <WaitingCallers callers={callers} onInspect={onInspect} onChoose={caller => dispatch(decodeTapped(caller))} />;
}
