import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { DecodeList } from '../../components/station/DecodeList';
import { DecodeRow, SentRow, SlotHeading, VacantRow } from '../../components/station/DecodeRow';
import { selectFilter, selectListRows } from '../../redux/activity/selectors';
import { selectConnection, selectIsListenOnly, selectSessionType } from '../../redux/connection/selectors';
import { decodeTapped } from '../../redux/contact/slice';
import { selectEmptyReason } from '../../redux/decodes/selectors';
import { selectStandingOf } from '../../redux/log/selectors';
import { selectMode } from '../../redux/modem/selectors';
import { selectMyGrid } from '../../redux/operator/selectors';
import { selectSettings } from '../../redux/settings/selectors';

/** @typedef {import('../../redux/decodes/slice').HeardDecode} HeardDecode */

/** @param {{ isNarrow: boolean, onInspect: (decode: HeardDecode) => void, onSetup: () => void }} props */
export function DecodesSection({ isNarrow, onInspect, onSetup }) {
  const dispatch = useDispatch();
  const rows = useSelector(selectListRows);
  const filter = useSelector(selectFilter);
  const standingOf = useSelector(selectStandingOf);
  const myGrid = useSelector(selectMyGrid);
  const mode = useSelector(selectMode);
  const session = useSelector(selectSessionType);
  const isListenOnly = useSelector(selectIsListenOnly);
  const tap = useCallback((/** @type {HeardDecode} */ decode) => dispatch(decodeTapped(decode)), [dispatch]);

  /** @param {(typeof rows)[number]} row */
  function renderRow(row) {
    if (row.kind === 'vacant') return <VacantRow />;
    if (row.kind === 'sent') return <SentRow {...row.sent} />;
    if (row.kind === 'slot') {
      const { decodes, ...slot } = row.slot;
      return <SlotHeading {...slot} count={decodes.length} isNarrow={isNarrow} />;
    }
    const { kind, decode } = row;
    const standing = standingOf({
      call: decode.call,
      grid: decode.knownGrid,
      freqHz: decode.dialHz,
      mode: decode.mode,
    });
    return (
      <DecodeRow
        {...{ kind, decode, standing, myGrid, isNarrow }}
        onPress={isListenOnly ? undefined : tap}
        onLongPress={onInspect}
      />
    );
  }

  // A new filter, mode or session is the operator's own doing, so it starts a new list rather than waiting behind a held one.
  return (
    <DecodeList
      key={`${filter} ${mode} ${session}`}
      rows={rows}
      renderRow={renderRow}
      empty={<NoDecodes onSetup={onSetup} />}
    />
  );
}

/** @param {{ onSetup: () => void }} props */
function NoDecodes({ onSetup }) {
  const { t } = useTranslation();
  const filter = useSelector(selectFilter);
  const why = useSelector(selectEmptyReason);
  const reason = why === 'filtered' && (filter === 'wanted' || filter === 'me') ? filter : why;
  const { localIp } = useSelector(selectConnection).network;
  const { lanPort } = useSelector(selectSettings);
  return (
    <EmptyState
      title={t(`station.empty.${reason}.title`)}
      text={t(`station.empty.${reason}.text`, { address: `${localIp ?? '…'}:${lanPort}` })}
      action={reason === 'idle' || reason === 'noAudio' ? { label: t('tabs.setup'), onPress: onSetup } : undefined}
    />
  );
}
