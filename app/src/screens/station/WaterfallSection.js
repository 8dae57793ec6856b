import { MODES } from 'hamdigi-core/modes.js';
import { useDispatch, useSelector } from 'react-redux';
import { Waterfall } from '../../components/station/Waterfall';
import { selectDue } from '../../redux/contact/selectors';
import { useLive } from '../../redux/live';
import { selectMode, selectRxOffsetHz, selectTxOffsetHz } from '../../redux/modem/selectors';
import { rxOffsetMoved, txOffsetSet } from '../../redux/modem/slice';
import { selectTransmission } from '../../redux/ptt/selectors';

export function WaterfallSection() {
  const dispatch = useDispatch();
  const { rows } = useLive();
  const { slotMs, widthHz } = MODES[useSelector(selectMode)];
  const rxOffsetHz = useSelector(selectRxOffsetHz);
  const chosenHz = useSelector(selectTxOffsetHz);
  const dueHz = useSelector(selectDue)?.offsetHz;
  // A tap moves the next transmission, not the one on the air.
  const txOffsetHz = useSelector(selectTransmission)?.offsetHz ?? dueHz ?? chosenHz;
  const move = (/** @type {number} */ offsetHz) =>
    [rxOffsetMoved(offsetHz), txOffsetSet(offsetHz)].forEach(action => dispatch(action));
  return <Waterfall subscribe={rows.subscribe} {...{ slotMs, widthHz, rxOffsetHz, txOffsetHz }} onTap={move} />;
}
