import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { FilterTabs } from '../../components/station/FilterTabs';
import { selectFilter } from '../../redux/activity/selectors';
import { filterChosen } from '../../redux/activity/slice';
import { selectIsListenOnly } from '../../redux/connection/selectors';
import { CallingDialog } from './CallingDialog';

export function ToolbarSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const filter = useSelector(selectFilter);
  const isListenOnly = useSelector(selectIsListenOnly);
  const [isCalling, setIsCalling] = useState(false);
  return (
    <View style={{ flex: 1, flexDirection: 'row', justifyContent: 'space-between' }}>
      <FilterTabs value={filter} onChange={value => dispatch(filterChosen(value))} />
      <IconButton icon="aim" label={t('station.calling')} disabled={isListenOnly} onPress={() => setIsCalling(true)} />
      {isCalling && <CallingDialog onClose={() => setIsCalling(false)} />}
    </View>
  );
}
