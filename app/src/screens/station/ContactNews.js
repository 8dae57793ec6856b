import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { NewCountry } from '../../components/contact/NewCountry';
import { selectContactNews } from '../../redux/contact/selectors';
import { contactAnnounced } from '../../redux/contact/slice';
import { selectLogTotals } from '../../redux/log/selectors';

/** A contact that the panel does not do justice to: a new country, or one that completed behind another. */
export function ContactNews() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const news = useSelector(selectContactNews);
  const entityCount = useSelector((/** @type {import('../../redux/store').RootState} */ state) =>
    news?.newEntity ? selectLogTotals(state).entityCount : 0,
  );
  const dismiss = () => dispatch(contactAnnounced(null));
  if (!news) return null;
  if (!news.newEntity) return <Banner tone="good" text={t('contact.lateLogged', news)} onDismiss={dismiss} />;
  return <NewCountry entity={news.newEntity} call={news.call} entityCount={entityCount} onDismiss={dismiss} />;
}
