import { formatMhz } from 'hamdigi-core/bands/frequencyText.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { selectTuneHint, selectTuneProblem } from '../../redux/rig/selectors';
import { dialStated, tuneEnded, tuneHinted } from '../../redux/rig/slice';

/** Says where to turn the dial when there is no CAT, or why the radio did not move when there is. */
export function TuneHint() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hint = useSelector(selectTuneHint);
  const problem = useSelector(selectTuneProblem);
  if (problem)
    return (
      <Banner tone="bad" text={t(`rig.error.${problem}`)} onDismiss={() => dispatch(tuneEnded({ problem: null }))} />
    );
  if (!hint) return null;
  return (
    <Banner
      text={t('rig.tuneByHand', { mhz: formatMhz(hint.dialHz), mode: hint.mode })}
      action={{ label: t('common.done'), onPress: () => dispatch(dialStated(hint.dialHz)) }}
      onDismiss={() => dispatch(tuneHinted(null))}
    />
  );
}
