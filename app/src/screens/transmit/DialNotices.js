import { formatMhz } from 'hamdigi-core/bands/frequencyText.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { selectIsListenOnly, selectIsRigHeld } from '../../redux/connection/selectors';
import { selectMode } from '../../redux/modem/selectors';
import { selectBetterDialHz, selectDialHint, selectMoveProblem } from '../../redux/rig/selectors';
import { dialRequested, dialStated, moveFailed, wishDropped } from '../../redux/rig/slice';

/** Says where to turn the dial when there is no CAT, why the radio did not move, or that it is on another mode's dial. */
export function DialNotices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hintHz = useSelector(selectDialHint);
  const betterHz = useSelector(selectBetterDialHz);
  const problem = useSelector(selectMoveProblem);
  const mode = useSelector(selectMode);
  const isOurs = ![useSelector(selectIsListenOnly), useSelector(selectIsRigHeld)].includes(true);
  // Whoever holds the rig has a notice already.
  if (problem && problem !== 'held')
    return <Banner tone="bad" text={t(`rig.error.${problem}`)} onDismiss={() => dispatch(moveFailed(null))} />;
  if (hintHz)
    return (
      <Banner
        text={t('rig.setByHand', { mhz: formatMhz(hintHz), mode })}
        action={{ label: t('common.done'), onPress: () => dispatch(dialStated(hintHz)) }}
        onDismiss={() => dispatch(wishDropped())}
      />
    );
  if (!betterHz) return null;
  const go = { label: t('rig.goThere'), onPress: () => dispatch(dialRequested({ dialHz: betterHz, mode })) };
  return (
    <Banner
      tone="warn"
      text={t('rig.usualDial', { mhz: formatMhz(betterHz), mode })}
      action={isOurs ? go : undefined}
    />
  );
}
