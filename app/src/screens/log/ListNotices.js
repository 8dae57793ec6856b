import { findRecord } from 'hamdigi-core/log/chunks.js';
import { NO_BAND, NO_FILTER } from 'hamdigi-core/log/search.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { BandDialog } from '../../components/log/BandDialog';
import { selectLog } from '../../redux/log/selectors';
import { bandGiven } from '../../redux/log/slice';

/** @typedef {{found: import('./useSearch').Found, onFilter: (filter: import('hamdigi-core/log/search.js').LogFilter) => void}} Props */

/** The contact that the form has just saved, if the list does not hold it. @param {Props} props */
export function HiddenContactNotice({ found: { records, chunks, filter }, onFilter }) {
  const { t } = useTranslation();
  const savedId = useSelector((/** @type {import('../../redux/store').RootState} */ state) => selectLog(state).savedId);
  const hidden = useMemo(() => {
    const saved = savedId && filter !== NO_FILTER ? findRecord(chunks, savedId)?.record : null;
    return saved && !records.includes(saved) ? saved : null;
  }, [savedId, records, chunks, filter]);
  return (
    hidden && (
      <Banner
        tone="good"
        text={t('log.saved.title', { call: hidden.call })}
        detail={t('log.saved.hidden')}
        action={{ label: t('log.showAll'), onPress: () => onFilter(NO_FILTER) }}
      />
    )
  );
}

/** Leads to the contacts that lack a band, and gives one to all that are shown. @param {Props & {total: number}} props */
export function BandlessNotice({ found: { records, filter }, total, onFilter }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const [dismissed, setDismissed] = useState(false);
  const areShown = filter.band === NO_BAND;
  const count = areShown ? records.length : total;
  if (count === 0 || (!areShown && (dismissed || filter !== NO_FILTER))) return null;

  /** @param {string} band */
  function save(band) {
    setAsking(false);
    dispatch(bandGiven({ ids: records.map(({ id }) => id), band }));
    onFilter({ ...NO_FILTER, band: count < total ? NO_BAND : null });
  }

  const action = areShown
    ? { label: t('log.bandless.set'), onPress: () => setAsking(true) }
    : { label: t('log.bandless.show'), onPress: () => onFilter({ ...NO_FILTER, band: NO_BAND }) };
  return (
    <>
      <Banner
        tone="warn"
        text={t('log.bandless.count', { n: count })}
        action={action}
        onDismiss={areShown ? undefined : () => setDismissed(true)}
      />
      {asking && <BandDialog count={count} onSave={save} onCancel={() => setAsking(false)} />}
    </>
  );
}
