import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ContactMap } from '../../components/log/ContactMap';
import { selectStationsHeard } from '../../redux/activity/selectors';
import { selectMyGrid } from '../../redux/operator/selectors';

const NOBODY = { heard: [], partner: null };

/** The log's contacts, with the band as it is now drawn over them. @param {Omit<Parameters<typeof ContactMap>[0], 'band' | 'locator'>} props */
export function MapSection(props) {
  const isFocused = useIsFocused();
  const band = useSelector((/** @type {import('../../redux/store').RootState} */ state) =>
    isFocused ? selectStationsHeard(state) : NOBODY,
  );
  return <ContactMap {...props} band={band} locator={useSelector(selectMyGrid) ?? ''} />;
}
