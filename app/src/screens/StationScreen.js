import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { FilterTabs } from '../components/station/FilterTabs';
import { Split } from '../components/station/Split';
import { makeStyles, useIsLandscape, useIsShort } from '../components/theme';
import { ROUTES } from '../navigation/routes';
import { selectFilter } from '../redux/decodes/selectors';
import { filterChosen } from '../redux/decodes/slice';
import { selectSettings } from '../redux/settings/selectors';
import { settingsChanged } from '../redux/settings/slice';
import { ActionsSection } from './station/ActionsSection';
import { CallersSection } from './station/CallersSection';
import { ContactSection } from './station/ContactSection';
import { DecodesSection } from './station/DecodesSection';
import { NoticesSection } from './station/NoticesSection';
import { TopSection } from './station/TopSection';
import { WaterfallSection } from './station/WaterfallSection';
import { TxNotices } from './transmit/TxNotices';

/** @param {import('../navigation/routes').ScreenProps<'Station'>} props */
export function StationScreen({ navigation }) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const landscape = useIsLandscape();
  // Given the height, the waterfall spans the width, which is its frequency axis.
  const sideBySide = useIsShort() && landscape;
  const isFocused = useIsFocused();
  const { split } = useSelector(selectSettings);
  const filter = useSelector(selectFilter);
  const openSetup = () => navigation.navigate(ROUTES.setup);
  return (
    <View style={[styles.screen, landscape && styles.row]}>
      <View style={styles.screen}>
        <TopSection
          onDial={() => navigation.navigate(ROUTES.transmit)}
          onSettings={() => navigation.navigate(ROUTES.settings)}
        />
        <Split
          share={split}
          onShare={share => dispatch(settingsChanged({ split: share }))}
          sideBySide={sideBySide}
          first={<WaterfallSection />}
          toolbar={
            <>
              <FilterTabs value={filter} onChange={value => dispatch(filterChosen(value))} />
              <CallersSection />
            </>
          }
          second={<DecodesSection onSetup={openSetup} />}
          foot={
            <>
              {isFocused && <TxNotices isOnStation />}
              <NoticesSection onSetup={openSetup} />
              <ContactSection />
            </>
          }
        />
      </View>
      <ActionsSection vertical={landscape} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  row: { flexDirection: 'row' },
}));
