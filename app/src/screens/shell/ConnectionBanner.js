import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { useNow } from '../../components/useNow';
import { selectConnectionError, selectNetwork, selectRetryAtMs } from '../../redux/connection/selectors';
import { useLive } from '../../redux/live';

/** @typedef {{ action?: { label: string, onPress: () => void } }} Props */

/** Why the link failed, and when it is tried again. @param {Props} props */
export function ConnectionBanner({ action }) {
  const { t } = useTranslation();
  const error = useSelector(selectConnectionError);
  const retryAtMs = useSelector(selectRetryAtMs);
  const { localIp } = useSelector(selectNetwork);
  if (!error) return null;
  const text = t(`${error.domain}.error.${error.code}`, { ip: localIp ?? '…', ...error.params });
  return retryAtMs ? <Retrying {...{ text, retryAtMs, action }} /> : <Banner tone="bad" text={text} action={action} />;
}

/** @param {Props & { text: string, retryAtMs: number }} props */
function Retrying({ text, retryAtMs, action }) {
  const { t } = useTranslation();
  const seconds = Math.max(1, Math.round((retryAtMs - useNow(useLive().utcNow, 1000)) / 1000));
  return <Banner tone="bad" text={text} detail={t('connection.retryIn', { seconds })} action={action} />;
}
