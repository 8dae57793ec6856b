import { formatReport } from 'hamdigi-core/messages/fields.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../Button';
import { Text } from '../Text';
import { BAR_TEXT_SCALE, makeStyles, SPACE, TARGET } from '../theme';

/** @param {number | null} reportDb */
const reportOrDash = reportDb => (reportDb === null ? '–' : formatReport(reportDb));

/**
 * The contact in hand: who, how far it has come, and the reports so far.
 * @param {{ attempt: import('hamdigi-core/sequencer/attempt.js').Attempt, repeats: number, entity: string | null, onResume?: () => void, onDismiss?: () => void }} props
 */
export function ContactPanel({ attempt, repeats, entity, onResume, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dxCall, dxGrid, state, step, sentStep, sends, sentDb, rcvdDb } = attempt;
  const isOver = state === 'done' || state === 'abandoned';
  const isPaused = !isOver && Boolean(onResume);
  const isLive = !isOver && !isPaused;
  const color = isLive ? 'accent' : state === 'done' ? 'good' : 'muted';
  const count = isLive && step === sentStep && sends > 1 ? ` ${sends}/${repeats + 1}` : '';
  const line = { numberOfLines: 1, maxFontSizeMultiplier: BAR_TEXT_SCALE };
  return (
    <View testID="contact-panel" role="status" style={[styles.panel, isLive && styles.live]}>
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="call" style={styles.kept} {...line}>
            {dxCall}
          </Text>
          <Text variant="caption" color="muted" style={styles.shrinks} {...line}>
            {state === 'abandoned' && attempt.rival
              ? t('contact.rival', { call: attempt.rival })
              : [dxGrid, entity].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={styles.line}>
          <Text testID="contact-state" variant="label" color={color} style={styles.shrinks} {...line}>
            {t(`contact.state.${isPaused ? 'paused' : state}`) + count}
          </Text>
          {!onResume && (
            <Text variant="figure" style={styles.reports} {...line}>
              {t('contact.reports', { sent: reportOrDash(sentDb), received: reportOrDash(rcvdDb) })}
            </Text>
          )}
        </View>
      </View>
      {onResume && (
        <Button compact kind="txOutline" label={t('contact.resume')} onPress={onResume} style={styles.resume} />
      )}
      {onDismiss && <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  panel: {
    minHeight: TARGET + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  live: { backgroundColor: colors.highlight },
  words: { flex: 1, paddingHorizontal: SPACE.m, paddingTop: SPACE.xs, paddingBottom: SPACE.xs + 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  kept: { flexShrink: 0 },
  shrinks: { flexShrink: 1 },
  reports: { flexShrink: 0, marginLeft: 'auto' },
  resume: { maxWidth: '40%', paddingHorizontal: SPACE.m },
}));
