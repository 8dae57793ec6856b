import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Frame } from '../../components/Frame';
import { HaltContext } from '../../components/HaltButton';
import { useLeaveWarning } from '../../components/useLeaveWarning';
import { selectMayTakeOver } from '../../redux/connection/selectors';
import { selectHasUnsaved } from '../../redux/data/selectors';
import { selectIsArmed } from '../../redux/contact/selectors';
import { operatorTouched } from '../../redux/contact/slice';
import { selectIsKeyed } from '../../redux/ptt/selectors';
import { haltPressed } from '../../redux/ptt/slice';
import { selectSettingsProblem } from '../../redux/settings/selectors';
import { settingsProblemDismissed } from '../../redux/settings/slice';
import { LogNotices } from '../log/LogNotices';
import { TimeoutTimerDialog, TxNotices } from '../transmit/TxNotices';
import { TxSection } from './TxSection';

/**
 * What surrounds every screen. With no `tabBar`, as on the first start, there is no TX bar either. Station places the
 * TX state, its notices and Halt TX itself, where they move no row and no button.
 * @param {{ tabBar: import('react').ReactNode, isOnStation: boolean, children: import('react').ReactNode }} props
 */
export function Shell({ tabBar, isOnStation, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const problem = useSelector(selectSettingsProblem);
  const canHalt = useSelector(
    (/** @type {import('../../redux/store').RootState} */ state) =>
      selectIsArmed(state) || selectIsKeyed(state) || selectMayTakeOver(state),
  );
  useLeaveWarning(useSelector(selectHasUnsaved));
  const halt = useCallback(() => void dispatch(haltPressed()), [dispatch]);
  return (
    <HaltContext value={canHalt ? halt : null}>
      <Frame
        tabBar={tabBar}
        txBar={tabBar && !isOnStation && <TxSection />}
        canHalt={canHalt}
        onTouch={() => dispatch(operatorTouched())}
      >
        {problem && (
          <Banner
            tone="bad"
            text={t(`settings.error.${problem}`)}
            onDismiss={() => dispatch(settingsProblemDismissed())}
          />
        )}
        <LogNotices />
        {children}
        {!isOnStation && <TxNotices />}
        <TimeoutTimerDialog />
      </Frame>
    </HaltContext>
  );
}
