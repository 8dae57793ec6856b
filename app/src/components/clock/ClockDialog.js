import { formatSigned } from 'hamdigi-core/signedText.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Labelled } from '../Labelled';
import { Text, TextScaleLimit } from '../Text';
import { BAR_TEXT_SCALE, SPACE } from '../theme';
import { formatOffset, UtcTime } from './ClockBadge';

const STEPS_MS = [-1000, -100, 100, 1000];

/**
 * Where the time comes from, and the means to set it by hand.
 * @param {import('./ClockBadge').Clock & { problem: string | null, onStep: (ms: number) => void, onUndo: () => void, onClose: () => void }} props
 */
export function ClockDialog({ now, source, offsetMs, problem, onStep, onUndo, onClose }) {
  const { t } = useTranslation();
  const isServers = source === 'server';
  return (
    <ConfirmDialog visible title={t('clock.title')} confirmLabel={t('common.done')} onConfirm={onClose}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <View style={styles.readings}>
          <UtcTime key={offsetMs} now={now} variant="readout" />
          <Text testID="clock-offset" variant="readout">
            {formatOffset(offsetMs)}
          </Text>
        </View>
      </TextScaleLimit>
      {!isServers && (
        <Labelled label={t('clock.byHand')} hint={t('clock.byHandHint')}>
          <View style={styles.steps}>
            {STEPS_MS.map(ms => (
              <Button
                key={ms}
                compact
                label={formatSigned(ms / 1000, ms % 1000 ? 1 : 0)}
                onPress={() => onStep(ms)}
                style={styles.step}
              />
            ))}
          </View>
        </Labelled>
      )}
      <Text variant="small">
        {[t(`clock.source.${source}`), source !== 'operator' && problem].filter(Boolean).join(' ')}
      </Text>
      {!isServers && <Button label={t('clock.undo')} disabled={source !== 'operator'} onPress={onUndo} />}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.m },
  steps: { flexDirection: 'row', gap: SPACE.s },
  step: { flex: 1 },
});
