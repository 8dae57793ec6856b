import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { modeChosen } from '../../redux/modem/slice';
import { selectWhyEmpty } from '../../redux/receiver/selectors';

/** Why three slots in a row gave no decode, with the remedy. Shows nothing otherwise. */
export function WhyEmptySection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const why = useSelector(selectWhyEmpty);
  if (!why) return null;
  const mode = 'heardMode' in why ? why.heardMode : null;
  const isLevel = why.cause === 'silent' || why.cause === 'clipped';
  return (
    <Banner
      tone={why.cause === 'quiet' ? 'info' : 'warn'}
      text={t(isLevel ? `connection.audio.${why.cause}` : `receiver.empty.${why.cause}`, { mode })}
      action={mode ? { label: t('receiver.useMode', { mode }), onPress: () => dispatch(modeChosen(mode)) } : undefined}
    />
  );
}
