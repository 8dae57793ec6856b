import { BAUD_RATES, formatCivAddress, parseCivAddress, radioById, RADIOS } from 'hamdigi-core/cat/radios.js';
import { nameOfUsbDevice } from 'hamdigi-core/cat/usbDevices.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { Field } from '../Field';
import { Row } from '../Screen';
import { Select } from '../Select';

/** @typedef {{ usbDeviceId: string | null, usbRadioId: string | null, usbBaud: number | null, usbCivAddress: number | null }} UsbChoice */
/** @typedef {{ id: string, vendorId: number, productId: number, portIndex: number, portCount: number }} UsbPort */

const OTHER = 'other';
const BAUD_OPTIONS = BAUD_RATES.map(baud => ({ value: baud, label: String(baud) }));
const RADIO_OPTIONS = RADIOS.map(({ id, name }) => ({ value: id, label: name })).sort((a, b) =>
  a.label < b.label ? -1 : 1,
);

/**
 * The operator names the radio. It is never guessed, since one make's query can key another.
 * @param {object} props
 * @param {UsbChoice} props.saved
 * @param {UsbPort[]} props.devices
 * @param {() => void} props.onRefresh
 * @param {(choice: UsbChoice) => void} props.onConnect
 */
export function UsbCatForm({ saved, devices, onRefresh, onConnect }) {
  const { t } = useTranslation();
  const [deviceId, setDeviceId] = useState(saved.usbDeviceId);
  const [draft, setDraft] = useState({
    radioId: saved.usbRadioId,
    baud: saved.usbBaud,
    address: saved.usbCivAddress === null ? null : formatCivAddress(saved.usbCivAddress),
  });
  const radio = radioById(draft.radioId);
  const device =
    devices.find(({ id }) => id === deviceId) ??
    devices.find(({ portIndex }) => portIndex === radio?.catPortIndex) ??
    devices[0];
  /** @param {UsbPort} port */
  const labelOf = port =>
    port.portCount > 1 ? `${t('common.port')} ${port.portIndex + 1} · ${nameOfUsbDevice(port)}` : nameOfUsbDevice(port);
  const unsupported = draft.radioId === OTHER || radio?.needsPttLine;
  const addressText = radio?.family === 'civ' ? (draft.address ?? formatCivAddress(radio.civAddress)) : null;
  const usbCivAddress = addressText === null ? null : parseCivAddress(addressText);
  const badAddress = addressText !== null && usbCivAddress === null;

  return (
    <>
      <Select
        label={t('rig.usb.device')}
        placeholder={t('rig.usb.noDevice')}
        hint={device ? undefined : t('rig.usb.plugIn')}
        options={devices.map(found => ({ value: found.id, label: labelOf(found) }))}
        value={device?.id ?? null}
        disabled={!device}
        onChange={setDeviceId}
      />
      <Select
        label={t('rig.usb.radio')}
        placeholder={t('rig.choose')}
        error={unsupported && t('rig.error.usbUnsupported')}
        options={[...RADIO_OPTIONS, { value: OTHER, label: t('rig.usb.otherRadio') }]}
        value={draft.radioId}
        onChange={radioId => setDraft({ radioId, baud: null, address: null })}
      />
      {radio && !unsupported && (
        <Row>
          <Select
            label={t('rig.usb.baud')}
            options={BAUD_OPTIONS}
            value={draft.baud ?? radio.baud}
            onChange={baud => setDraft({ ...draft, baud })}
            style={styles.half}
          />
          {addressText !== null && (
            <Field
              label={t('rig.usb.civAddress')}
              mono
              autoCapitalize="characters"
              value={addressText}
              error={badAddress && t('rig.error.civAddress')}
              onChangeText={address => setDraft({ ...draft, address })}
              style={styles.half}
            />
          )}
        </Row>
      )}
      <Row>
        <Button label={t('common.refresh')} onPress={onRefresh} style={styles.half} />
        <Button
          kind="primary"
          label={t('common.connect')}
          disabled={!device || !radio || unsupported || badAddress}
          onPress={() =>
            onConnect({ usbDeviceId: device.id, usbRadioId: draft.radioId, usbBaud: draft.baud, usbCivAddress })
          }
          style={styles.half}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
