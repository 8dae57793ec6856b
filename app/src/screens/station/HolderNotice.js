import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { selectHolder, selectMayTakeOver } from '../../redux/connection/selectors';
import { takeOverPressed } from '../../redux/connection/slice';

/** Says who else holds the rig. The station's owner can take it from them. */
export function HolderNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const holder = useSelector(selectHolder);
  const mayTakeOver = useSelector(selectMayTakeOver);
  if (!holder || holder.isMe) return null;
  const takeOver = { label: t('relay.takeOver'), onPress: () => dispatch(takeOverPressed()) };
  const text = holder.call ? t('transmit.error.heldBy', { call: holder.call }) : t('relay.heldAtStation');
  return <Banner text={text} action={mayTakeOver ? takeOver : undefined} />;
}
