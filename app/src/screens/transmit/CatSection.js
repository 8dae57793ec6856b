import { radioById } from 'hamdigi-core/cat/radios.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { CatStatus } from '../../components/rig/CatStatus';
import { NetworkCatForm } from '../../components/rig/NetworkCatForm';
import { UsbCatForm } from '../../components/rig/UsbCatForm';
import { Section } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { selectIsDemo, selectIsRelay, selectSource } from '../../redux/connection/selectors';
import { selectIsOwnCat, selectRig } from '../../redux/rig/selectors';
import { catConnectPressed, usbListRequested } from '../../redux/rig/slice';
import { selectSettings } from '../../redux/settings/selectors';
import { settingsChanged } from '../../redux/settings/slice';

/** The phone's own ways to the radio. USB is offered where the device has it. */
function CatForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const source = useSelector(selectSource);
  const { usb } = useSelector(selectRig);
  const [kind, setKind] = useState(/** @type {'network' | 'usb'} */ (settings.catKind === 'usb' ? 'usb' : 'network'));
  useEffect(() => void dispatch(usbListRequested()), [dispatch, kind]);

  /** @param {Partial<typeof settings>} choice */
  function connect(choice) {
    dispatch(settingsChanged(choice));
    dispatch(catConnectPressed());
  }
  const kinds = /** @type {const} */ (['network', 'usb']).map(value => ({ value, label: t(`rig.kind.${value}`) }));
  return (
    <>
      {usb.supported && <Segmented label={t('rig.cat')} hideLabel options={kinds} value={kind} onChange={setKind} />}
      {usb.supported && kind === 'usb' ? (
        <UsbCatForm
          saved={settings}
          devices={usb.devices}
          onRefresh={() => dispatch(usbListRequested())}
          onConnect={choice => connect({ catKind: 'usb', ...choice })}
        />
      ) : (
        <NetworkCatForm
          host={settings.catHost || (source?.address ?? '')}
          port={settings.catPort}
          onConnect={address => connect({ catKind: 'network', ...address })}
        />
      )}
    </>
  );
}

export function CatSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { path, cat, problem, reading } = useSelector(selectRig);
  const isOwn = useSelector(selectIsOwnCat);
  const isRelay = useSelector(selectIsRelay);
  const isDemo = useSelector(selectIsDemo);
  const { catHost, catPort, usbRadioId } = useSelector(selectSettings);

  const ownWay = path === 'usb' ? `${radioById(usbRadioId)?.name ?? ''} (USB)` : `${catHost}:${catPort}`;
  const way = isOwn ? ownWay : t('rig.viaCompanion');
  return (
    <Section title={t('rig.cat')}>
      {cat === 'off' ? (
        <Text variant="small" color="muted">
          {t(isDemo ? 'rig.offInDemo' : 'rig.about')}
        </Text>
      ) : (
        <CatStatus
          state={cat === 'lost' && reading.dialHz === null ? 'failed' : cat}
          detail={problem ? t(`rig.error.${problem}`) : way}
          onDisconnect={isOwn ? () => dispatch(settingsChanged({ catKind: 'none' })) : undefined}
        />
      )}
      {!isDemo && !isRelay && (cat === 'off' || (isOwn && cat === 'lost')) && <CatForm />}
    </Section>
  );
}
