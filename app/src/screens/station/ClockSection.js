import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ClockBadge } from '../../components/clock/ClockBadge';
import { ClockDialog } from '../../components/clock/ClockDialog';
import { selectClockBadge, selectClockProblem } from '../../redux/clock/selectors';
import { clockStepped, correctionUndone } from '../../redux/clock/slice';
import { useLive } from '../../redux/live';

/** The clock badge, 64 pt wide, and the dialog behind it. */
export function ClockSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const clock = { now: useLive().utcNow, ...useSelector(selectClockBadge) };
  const problem = useSelector(selectClockProblem);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ClockBadge {...clock} onPress={() => setOpen(true)} />
      {isOpen && (
        <ClockDialog
          {...clock}
          problem={problem && t(`clock.error.${problem}`)}
          onStep={ms => dispatch(clockStepped(ms))}
          onUndo={() => dispatch(correctionUndone())}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
