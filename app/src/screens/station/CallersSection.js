import { useDispatch, useSelector } from 'react-redux';
import { WaitingCallers } from '../../components/contact/WaitingCallers';
import { selectIsListenOnly } from '../../redux/connection/selectors';
import { selectIsArmed, selectSequencer, selectWaitingCallers } from '../../redux/contact/selectors';
import { decodeTapped } from '../../redux/contact/slice';
import { selectTransmission } from '../../redux/ptt/selectors';

/** Who else is calling. @param {{ onInspect: (caller: { call: string | null }) => void }} props */
export function CallersSection({ onInspect }) {
  const dispatch = useDispatch();
  const callers = useSelector(selectWaitingCallers);
  const below = [
    useSelector(selectTransmission)?.phase,
    useSelector(selectIsArmed),
    useSelector(selectSequencer).attempt?.dxCall,
  ].join();
  if (useSelector(selectIsListenOnly) || callers.length === 0) return null;
  return (
    <WaitingCallers
      callers={callers}
      below={below}
      onInspect={onInspect}
      onChoose={caller => dispatch(decodeTapped(caller))}
    />
  );
}
