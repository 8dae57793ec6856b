import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Split } from '../components/station/Split';
import { makeStyles, useIsLandscape, useIsShort } from '../components/theme';
import { ROUTES } from '../navigation/routes';
import { selectSettings } from '../redux/settings/selectors';
import { settingsChanged } from '../redux/settings/slice';
import { TxSection } from './shell/TxSection';
import { ActionsSection } from './station/ActionsSection';
import { CallersSection } from './station/CallersSection';
import { ContactSection } from './station/ContactSection';
import { DecodesSection } from './station/DecodesSection';
import { NoticesSection } from './station/NoticesSection';
import { ParkSection } from './station/ParkSection';
import { StationDialog } from './station/StationDialog';
import { ToolbarSection } from './station/ToolbarSection';
import { TopSection } from './station/TopSection';
import { WaterfallSection } from './station/WaterfallSection';
import { TxNotices } from './transmit/TxNotices';

/** From here on the status and the buttons fit one bar, beside the tabs. */
const ONE_BAR_WIDTH = 720;
/** Below this a row of the list leaves out its lesser figures. */
const NARROW_LIST_WIDTH = 310;

/** @param {import('../navigation/routes').ScreenProps<'Station'>} props */
export function StationScreen({ navigation }) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const landscape = useIsLandscape();
  // Given the height, the waterfall spans the width, which is its frequency axis.
  const sideBySide = useIsShort() && landscape;
  const { width, fontScale } = useWindowDimensions();
  const hasOneBar = sideBySide && width >= ONE_BAR_WIDTH;
  const isFocused = useIsFocused();
  const shareKey = sideBySide ? 'splitBeside' : 'split';
  const share = useSelector(
    (/** @type {import('../redux/store').RootState} */ state) => selectSettings(state)[shareKey],
  );
  const [inspected, setInspected] = useState(/** @type {string | null} */ (null));
  const inspect = useCallback((/** @type {{ call: string | null }} */ { call }) => setInspected(call), []);
  const openSetup = () => navigation.navigate(ROUTES.setup);
  const status = (
    <TopSection
      isRuled={!hasOneBar}
      onDial={() => navigation.navigate(ROUTES.transmit)}
      onSettings={() => navigation.navigate(ROUTES.settings)}
    />
  );
  return (
    <View style={styles.screen}>
      {!hasOneBar && status}
      <ParkSection />
      <Split
        share={share}
        onShare={next => dispatch(settingsChanged({ [shareKey]: next }))}
        sideBySide={sideBySide}
        first={<WaterfallSection />}
        toolbar={<ToolbarSection />}
        second={listWidth => (
          <DecodesSection
            isNarrow={listWidth / fontScale < NARROW_LIST_WIDTH}
            onInspect={inspect}
            onSetup={openSetup}
          />
        )}
        foot={
          <>
            {isFocused && <TxNotices isOnStation />}
            <NoticesSection onSetup={openSetup} />
            <CallersSection onInspect={inspect} />
            <ContactSection />
          </>
        }
        pinned={isFocused && <TxSection isLine />}
      />
      <ActionsSection status={hasOneBar && status} />
      {inspected && <StationDialog call={inspected} onClose={() => setInspected(null)} />}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.ground },
}));
