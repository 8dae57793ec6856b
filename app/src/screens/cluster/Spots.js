import { isDialInRange } from 'hamdigi-core/bands/frequencyText.js';
import { MAX_OFFSET_HZ } from 'hamdigi-core/modes.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { SpotRow } from '../../components/cluster/SpotRow';
import { EmptyState } from '../../components/EmptyState';
import { ListHeading } from '../../components/ListHeading';
import { DecodeList } from '../../components/station/DecodeList';
import { selectCluster, selectNetworkPause, selectSpotRows, selectSpotRefusal } from '../../redux/cluster/selectors';
import { clusterResumed, spotTapped } from '../../redux/cluster/slice';
import { selectNewFlags } from '../../redux/log/selectors';
import { selectDialHz, selectMoveProblem } from '../../redux/rig/selectors';

/** @typedef {import('hamdigi-core/cluster/spot.js').Spot} Spot */

export function Spots() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { node, status } = useSelector(selectCluster);
  const paused = useSelector(selectNetworkPause);
  const rows = useSelector(selectSpotRows);
  const newFlagsOf = useSelector(selectNewFlags);
  const refusal = useSelector(selectSpotRefusal);
  const dialHz = useSelector(selectDialHz);
  const moveProblem = useSelector(selectMoveProblem);
  const [tapped, setTapped] = useState(/** @type {Spot | null} */ (null));
  const goTo = useCallback(
    (/** @type {Spot} */ spot) => {
      setTapped(spot);
      dispatch(spotTapped(spot));
    },
    [dispatch],
  );
  const state = t(`cluster.status.${paused ? 'paused' : status}`, { host: node?.host });

  return (
    <>
      {status === 'stopped' && !paused ? (
        <Banner
          text={state}
          detail={t('cluster.resumes')}
          action={{ label: t('common.connect'), onPress: () => dispatch(clusterResumed()) }}
        />
      ) : (
        <ListHeading text={rows.length > 0 ? `${state}\n${t(`cluster.tap.${refusal ?? 'hint'}`)}` : state} />
      )}
      {tapped && moveProblem && (
        <Banner tone="bad" text={t(`rig.error.${moveProblem}`)} onDismiss={() => setTapped(null)} />
      )}
      <DecodeList
        rows={rows}
        newRowsLabel={t('cluster.newSpots')}
        empty={<EmptyState icon="cluster" text={t('cluster.empty')} />}
        renderRow={({ spot, place }) => (
          <SpotRow
            spot={spot}
            {...newFlagsOf({ call: spot.dxCall, freqHz: spot.freqHz, mode: place.mode })}
            isHere={spot.dxCall === tapped?.dxCall && Math.abs(spot.freqHz - Number(dialHz)) <= MAX_OFFSET_HZ}
            onPress={!refusal && isDialInRange(place.dialHz) ? goTo : undefined}
          />
        )}
      />
    </>
  );
}
