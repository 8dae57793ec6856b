import { describePath } from 'hamdigi-core/activity/whereabouts.js';
import { contactsWith } from 'hamdigi-core/log/standings.js';
import { formatSigned } from 'hamdigi-core/signedText.js';
import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { clockTime } from '../../components/station/DecodeRow';
import { Text } from '../../components/Text';
import { selectMessagesFrom } from '../../redux/activity/selectors';
import { selectChunks } from '../../redux/log/selectors';
import { selectMyGrid } from '../../redux/operator/selectors';

const MAX_LINES = 8;

/** What is known of one station. Nothing here transmits. @param {{ call: string, onClose: () => void }} props */
export function StationDialog({ call, onClose }) {
  const { t } = useTranslation();
  const messages = useSelector((/** @type {import('../../redux/store').RootState} */ state) =>
    selectMessagesFrom(state, call),
  );
  const chunks = useSelector(selectChunks);
  const contacts = useMemo(() => contactsWith(chunks, call), [chunks, call]);
  const grid = messages.find(({ knownGrid }) => knownGrid)?.knownGrid ?? contacts.find(one => one.grid)?.grid ?? null;
  const whereabouts = [messages[0]?.entity, grid, describePath(useSelector(selectMyGrid), { call, grid })];
  return (
    <ConfirmDialog
      visible
      title={call}
      text={whereabouts.filter(Boolean).join(' · ')}
      confirmLabel={t('common.done')}
      onConfirm={onClose}
    >
      <Text variant="label" color="muted">
        {t('contact.messages')}
      </Text>
      {messages.slice(0, MAX_LINES).map(({ id, text, slotStartMs, snrDb, dtSec, offsetHz }) => (
        <View key={id}>
          <Text variant="mono">{text}</Text>
          <Text variant="figure" color="muted">
            {clockTime(slotStartMs)} · {formatSigned(snrDb)} dB · DT {formatSigned(dtSec, 1)} · {offsetHz} Hz
          </Text>
        </View>
      ))}
      <Text variant="label" color="muted">
        {contacts.length > 0 ? t('log.contacts', { count: contacts.length }) : t('station.neverWorked')}
      </Text>
      {contacts.slice(0, MAX_LINES).map(({ id, startMs, band, mode }) => (
        <Text key={id} variant="mono">
          {[moment.utc(startMs).format('YYYY-MM-DD'), band, mode].filter(Boolean).join(' · ')}
        </Text>
      ))}
    </ConfirmDialog>
  );
}
