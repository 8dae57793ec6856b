import { useDispatch, useSelector } from 'react-redux';
import { WaitingCallers } from '../../components/contact/WaitingCallers';
import { selectIsListenOnly } from '../../redux/connection/selectors';
import { selectWaitingCallers } from '../../redux/contact/selectors';
import { decodeTapped } from '../../redux/contact/slice';

/** Who else is calling. They share the filter's row, and so cost no decodes. */
export function CallersSection() {
  const dispatch = useDispatch();
  const callers = useSelector(selectWaitingCallers);
  if (useSelector(selectIsListenOnly) || callers.length === 0) return null;
  return <WaitingCallers callers={callers} onChoose={caller => dispatch(decodeTapped(caller))} />;
}
