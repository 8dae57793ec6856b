import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Readout } from '../../components/Readout';
import { Section } from '../../components/Screen';
import { selectConnection } from '../../redux/connection/selectors';

/** Who is at the other end, and how well the link runs. */
export function LinkSection() {
  const { t } = useTranslation();
  const { type, source, holder, stats } = useSelector(selectConnection);
  if (!stats || type === 'demo') return null;
  const { delayMs, lossPercent, bytesIn, bytesOut, junk } = stats;
  const program = source?.kind === 'decolink' ? 'Decolink' : null;
  const station = [program, source?.call, source?.grid, source?.address].filter(Boolean).join(' ');
  return (
    <Section title={t('setup.link')}>
      {!!station && <Readout label={t('tabs.station')} value={station} />}
      {!!holder?.call && <Readout label={t('setup.holder')} value={holder.call} />}
      <Readout label={t('setup.delay')} value={delayMs === null ? '--' : `${Math.round(delayMs)} ms`} />
      <Readout label={t('setup.loss')} value={`${lossPercent.toFixed(1)} %`} />
      <Readout label={t('setup.dataUsed')} value={`${((bytesIn + bytesOut) / 1e6).toFixed(2)} MB`} />
      {junk > 0 && <Readout label={t('setup.junk')} value={String(junk)} />}
    </Section>
  );
}
