import { MODES } from 'hamdigi-core/modes.js';
import { useDispatch, useSelector } from 'react-redux';
import { Waterfall } from '../../components/station/Waterfall';
import { useLive } from '../../redux/live';
import { selectMode, selectRxOffsetHz, selectTxOffsetHz } from '../../redux/modem/selectors';
import { offsetsMoved } from '../../redux/modem/slice';
import { selectTransmission } from '../../redux/ptt/selectors';

export function WaterfallSection() {
  const dispatch = useDispatch();
  const { rows } = useLive();
  const { slotMs, widthHz } = MODES[useSelector(selectMode)];
  const rxOffsetHz = useSelector(selectRxOffsetHz);
  const chosenHz = useSelector(selectTxOffsetHz);
  // A tap moves the next transmission, not the one on the air.
  const txOffsetHz = useSelector(selectTransmission)?.offsetHz ?? chosenHz;
  const move = (/** @type {number} */ offsetHz) =>
    dispatch(offsetsMoved({ rxOffsetHz: offsetHz, txOffsetHz: offsetHz }));
  return <Waterfall subscribe={rows.subscribe} {...{ slotMs, widthHz, rxOffsetHz, txOffsetHz }} onTap={move} />;
}
