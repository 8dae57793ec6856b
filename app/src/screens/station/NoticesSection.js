import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { selectAudioVerdict, selectConnectionError } from '../../redux/connection/selectors';
import { selectCutDepth, selectEmptyReason } from '../../redux/decodes/selectors';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { DialNotices } from '../transmit/DialNotices';
import { ClockOfferSection } from './ClockOfferSection';
import { ContactNews } from './ContactNews';
import { HolderNotice } from './HolderNotice';
import { ReadinessNotices } from './ReadinessNotices';
import { WhyEmptySection } from './WhyEmptySection';

/** The one thing that most needs the operator's attention; the screen has no room for more. @param {{ onSetup: () => void }} props */
export function NoticesSection({ onSetup }) {
  const { t } = useTranslation();
  const error = useSelector(selectConnectionError);
  const audio = useSelector(selectAudioVerdict);
  const listSaysSilent = useSelector(selectEmptyReason) === 'silent';
  const cutDepth = useSelector(selectCutDepth);
  if (error) return <ConnectionBanner action={{ label: t('tabs.setup'), onPress: onSetup }} />;
  const warning =
    (audio !== 'normal' && !listSaysSilent && t(`connection.audio.${audio}`)) ||
    (cutDepth && t('station.depthCut', { depth: t(`settings.depth.${cutDepth}`) }));
  return (
    <>
      {!!warning && <Banner tone="warn" text={warning} />}
      <ClockOfferSection />
      <WhyEmptySection />
      <HolderNotice />
      <DialNotices />
      <ReadinessNotices />
      <ContactNews />
    </>
  );
}
