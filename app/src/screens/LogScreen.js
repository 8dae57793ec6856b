import { useIsFocused } from '@react-navigation/native';
import { NO_BAND, NO_FILTER } from 'hamdigi-core/log/search.js';
import { countBandless } from 'hamdigi-core/log/summary.js';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../components/EmptyState';
import { LogFilters } from '../components/log/LogFilters';
import { QsoList } from '../components/log/QsoList';
import { Screen } from '../components/Screen';
import { Segmented } from '../components/Segmented';
import { TextScaleLimit } from '../components/Text';
import { BAR_TEXT_SCALE, makeStyles, SPACE, useIsLandscape } from '../components/theme';
import { ROUTES } from '../navigation/routes';
import { selectChunks, selectLogLoaded, selectLogTotals } from '../redux/log/selectors';
import { savedDismissed } from '../redux/log/slice';
import { BandlessNotice, HiddenContactNotice } from './log/ListNotices';
import { LogActions, TransferState } from './log/LogActions';
import { MapSection } from './log/MapSection';
import { useSearch } from './log/useSearch';

/** The tab stays mounted, and must not sort a long log behind the Station screen while a contact is being made. */
function useChunksWhileFocused() {
  const latest = useSelector(selectChunks);
  const [shown, setShown] = useState(latest);
  if (useIsFocused() && shown !== latest) setShown(latest);
  return shown;
}

/** @param {import('../navigation/routes').ScreenProps<'Log'>} props */
export function LogScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const landscape = useIsLandscape();
  const loaded = useSelector(selectLogLoaded);
  const chunks = useChunksWhileFocused();
  const { count, entityCount, bands, modes } = useSelector(selectLogTotals);
  const [view, setView] = useState(/** @type {'list' | 'map'} */ ('list'));
  const [typed, setTyped] = useState(NO_FILTER);
  // The whole log takes the longest to sort, so it is kept for when the search is cleared.
  const all = useSearch(chunks, loaded ? NO_FILTER : null);
  const narrowed = useSearch(chunks, typed === NO_FILTER ? null : typed);
  // The field follows each key at once, and the list when there is time.
  const found = useDeferredValue(typed === NO_FILTER ? all : (narrowed ?? all));
  const bandlessCount = useMemo(() => countBandless(chunks), [chunks]);
  const open = useCallback((/** @type {string} */ id) => navigation.navigate(ROUTES.qso, { id }), [navigation]);

  /** @param {import('hamdigi-core/log/search.js').LogFilter} filter */
  function setFilter(filter) {
    dispatch(savedDismissed());
    setTyped(shallowEqual(filter, NO_FILTER) ? NO_FILTER : filter);
  }

  function content() {
    if (!loaded || !found) return <EmptyState text={t('log.loading')} />;
    const { records, filter } = found;
    const heading =
      records.length < count && filter !== NO_FILTER
        ? t('log.matches', { n: records.length, total: count })
        : `${t('log.contacts', { count })} · ${t('log.entities', { count: entityCount })}`;
    if (view === 'map') return <MapSection records={records} heading={heading} onOpen={open} />;
    if (count === 0) return <EmptyState icon="log" text={t('log.empty')} />;
    if (records.length === 0 && filter === NO_FILTER) return <EmptyState text={t('log.loading')} />;
    if (records.length === 0) {
      return (
        <EmptyState
          icon="search"
          title={t('log.noMatch')}
          text={t('log.searchHint')}
          action={{ label: t('log.showAll'), onPress: () => setFilter(NO_FILTER) }}
        />
      );
    }
    return <QsoList key={JSON.stringify(filter)} records={records} onOpen={open} heading={heading} />;
  }

  const filters = count > 0 && (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      <LogFilters
        filter={typed}
        bands={bandlessCount > 0 ? [...bands, NO_BAND] : bands}
        modes={modes}
        onChange={setFilter}
      />
    </TextScaleLimit>
  );
  const actions = <LogActions found={found} onAdd={() => navigation.navigate(ROUTES.qso)} />;
  const views = [
    { value: /** @type {const} */ ('list'), label: t('log.list') },
    { value: /** @type {const} */ ('map'), label: t('log.map.title') },
  ];
  return (
    <Screen
      title={t('log.title')}
      actions={
        <Segmented
          label={t('log.title')}
          hideLabel
          value={view}
          options={views}
          onChange={setView}
          style={styles.views}
        />
      }
      banner={<TransferState />}
      footer={!landscape && view === 'list' && actions}
    >
      <View style={[styles.fill, landscape && styles.beside]}>
        {!landscape && filters}
        <View style={[styles.fill, !landscape && count > 0 && styles.ruled]}>
          {found && <HiddenContactNotice found={found} onFilter={setFilter} />}
          {found && view === 'list' && <BandlessNotice found={found} total={bandlessCount} onFilter={setFilter} />}
          {content()}
        </View>
        {landscape && (
          <ScrollView
            style={styles.side}
            contentContainerStyle={styles.sideContent}
            keyboardShouldPersistTaps="handled"
          >
            {filters}
            <View style={styles.sideActions}>{actions}</View>
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(colors => ({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderTopColor: colors.rule },
  views: { minWidth: 144 },
  side: { flexGrow: 0, flexShrink: 0, width: 240, borderLeftWidth: 1, borderLeftColor: colors.rule },
  sideContent: { flexGrow: 1 },
  sideActions: { marginTop: 'auto', padding: SPACE.s },
}));
