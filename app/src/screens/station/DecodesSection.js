import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { DecodeList } from '../../components/station/DecodeList';
import { DecodeRow, SlotHeading } from '../../components/station/DecodeRow';
import { selectConnection, selectIsListenOnly, selectIsReceiving } from '../../redux/connection/selectors';
import { decodeTapped } from '../../redux/contact/slice';
import { selectEmptyReason, selectFilter, selectListRows } from '../../redux/decodes/selectors';
import { selectNewFlags } from '../../redux/log/selectors';
import { selectMode } from '../../redux/modem/selectors';
import { selectSettings } from '../../redux/settings/selectors';

/** @param {{ onSetup: () => void }} props */
export function DecodesSection({ onSetup }) {
  const dispatch = useDispatch();
  const rows = useSelector(selectListRows);
  const filter = useSelector(selectFilter);
  const newFlagsOf = useSelector(selectNewFlags);
  const mode = useSelector(selectMode);
  const session = useSelector(
    (/** @type {import('../../redux/store').RootState} */ state) => selectConnection(state).type,
  );
  const isReceiving = useSelector(selectIsReceiving);
  const isListenOnly = useSelector(selectIsListenOnly);
  const tap = useCallback(
    (/** @type {import('../../redux/decodes/slice').HeardDecode} */ decode) => dispatch(decodeTapped(decode)),
    [dispatch],
  );

  /** @param {(typeof rows)[number]} row */
  function renderRow(row) {
    if (row.kind === 'slot') {
      const { decodes, ...slot } = row.slot;
      return <SlotHeading {...slot} count={decodes.length} />;
    }
    const { decode, isCq, forMe } = row;
    const { call, dialHz } = decode;
    const flags = call ? newFlagsOf({ call, freqHz: dialHz, mode: decode.mode }) : { newEntity: false, newCall: false };
    const canCall = isReceiving && !isListenOnly && !!call;
    return <DecodeRow {...{ decode, isCq, forMe }} {...flags} onPress={canCall ? tap : undefined} />;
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
  const reason = useSelector(selectEmptyReason);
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
