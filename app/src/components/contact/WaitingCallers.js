import { formatReport } from 'hamdigi-core/messages/fields.js';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from '../Text';
import { BAR_TEXT_SCALE, makeStyles, SPACE, TARGET } from '../theme';

/**
 * The other stations that are calling us. A tap makes one the partner.
 * @template {import('hamdigi-core/sequencer/attempt.js').Heard} Heard
 * @param {{ callers: Heard[], onChoose: (caller: Heard) => void }} props
 */
export function WaitingCallers({ callers, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.heading}>
        {t('contact.waiting')}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {callers.map(caller => (
          <Pressable
            key={caller.call}
            role="button"
            aria-label={t('contact.answer', { call: caller.call })}
            onPress={() => onChoose(caller)}
            style={({ pressed }) => [styles.caller, pressed && styles.pressed]}
          >
            <Text variant="monoBold" color="accent" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {caller.call}
            </Text>
            <Text variant="figure" color="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {formatReport(caller.snrDb)}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  heading: { paddingHorizontal: SPACE.m },
  caller: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderLeftWidth: 1,
    borderLeftColor: colors.rule,
  },
  pressed: { backgroundColor: colors.pressed },
}));
