import { entryForSpot, isSameEntry } from 'hamdigi-core/bands/dialTable.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { BandTable } from '../../components/rig/BandTable';
import { DialDisplay, nameOfRigMode } from '../../components/rig/DialDisplay';
import { FrequencyEntry } from '../../components/rig/FrequencyEntry';
import { SPACE } from '../../components/theme';
import { selectHolder } from '../../redux/connection/selectors';
import { selectIsVoice, selectMode } from '../../redux/modem/selectors';
import { selectIsKeyed } from '../../redux/ptt/selectors';
import {
  selectCanMoveDial,
  selectDialHz,
  selectDialTable,
  selectIsDialManual,
  selectIsDialStale,
  selectRightRigMode,
  selectRigMode,
  selectRigObstacle,
  selectSwr,
  USUAL_DIAL_HZ,
} from '../../redux/rig/selectors';
import { dialRequested, rigModeRequested } from '../../redux/rig/slice';
import { selectSettings } from '../../redux/settings/selectors';
import { settingsChanged } from '../../redux/settings/slice';

/** The dial, what is amiss with the radio, and the two ways to move it. */
export function FrequencySection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const dialHz = useSelector(selectDialHz);
  const stale = useSelector(selectIsDialStale);
  const byHand = useSelector(selectIsDialManual);
  const canMoveDial = useSelector(selectCanMoveDial);
  const isKeyed = useSelector(selectIsKeyed);
  const isVoice = useSelector(selectIsVoice);
  const isHeld = useSelector(selectHolder)?.isMe === false;
  const obstacle = useSelector(selectRigObstacle);
  const rigMode = useSelector(selectRigMode);
  const rightMode = nameOfRigMode(useSelector(selectRightRigMode));
  const swr = useSelector(selectSwr);
  const mode = useSelector(selectMode);
  const table = useSelector(selectDialTable);
  const { userBands } = useSelector(selectSettings);

  const disabled = !canMoveDial && !byHand;
  const note = (stale && t('rig.lastKnown')) || (byHand && dialHz !== null ? t('rig.stated') : null);
  const hint = (isHeld && t('rig.error.held')) || (byHand ? t('rig.stateDial') : undefined);
  return (
    <View style={{ gap: SPACE.m }}>
      <DialDisplay {...{ dialHz, stale, note, rigMode, swr }} />
      {canMoveDial && obstacle === 'wrongMode' && (
        <Banner
          tone="warn"
          text={t('rig.wrongMode', { mode: nameOfRigMode(rigMode ?? '') })}
          action={
            isKeyed
              ? undefined
              : { label: t('rig.setMode', { mode: rightMode }), onPress: () => dispatch(rigModeRequested()) }
          }
        />
      )}
      {canMoveDial && obstacle === 'split' && <Banner tone="warn" text={t('rig.split')} />}
      {isVoice && dialHz !== null && entryForSpot(table, dialHz) && (
        <Banner tone="warn" text={t('voice.digitalFrequency')} />
      )}
      {!isVoice && (
        <BandTable
          table={table}
          current={dialHz === null ? null : { mode, dialHz }}
          disabled={disabled}
          onPick={entry => dispatch(dialRequested(entry))}
          onAdd={entry => dispatch(settingsChanged({ userBands: [...userBands, entry] }))}
          onRemove={entry =>
            dispatch(settingsChanged({ userBands: userBands.filter(own => !isSameEntry(own, entry)) }))
          }
        />
      )}
      <FrequencyEntry
        exampleHz={dialHz ?? USUAL_DIAL_HZ}
        hint={hint}
        disabled={disabled}
        onSet={hz => dispatch(dialRequested({ dialHz: hz }))}
      />
    </View>
  );
}
