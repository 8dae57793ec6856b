import { formatReport } from 'hamdigi-core/messages/fields.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text, TextScaleLimit } from '../Text';
import { makeStyles, SPACE, TARGET } from '../theme';
import { Touchable } from '../Touchable';

/**
 * The other stations that are calling us. A tap makes one the partner.
 * @template {import('hamdigi-core/sequencer/attempt.js').Heard} Heard
 * @param {{ callers: Heard[], onChoose: (caller: Heard) => void }} props
 */
export function WaitingCallers({ callers, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TextScaleLimit value={1.1}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.row}>
        {callers.map((caller, index) => (
          <Touchable
            key={caller.call}
            role="button"
            aria-label={t('contact.answer', { call: caller.call })}
            onPress={() => onChoose(caller)}
            style={({ pressed }) => [styles.caller, pressed && styles.pressed]}
          >
            <Text variant="caption" color="muted">
              {t('contact.waiting') + (callers.length > 1 ? ` ${index + 1}/${callers.length}` : '')}
            </Text>
            <View style={styles.line}>
              <Text variant="monoBold" color="accent">
                {caller.call}
              </Text>
              <Text variant="figure" color="muted">
                {formatReport(caller.snrDb)}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </TextScaleLimit>
  );
}

const useStyles = makeStyles(colors => ({
  row: { flexGrow: 0, flexShrink: 1 },
  caller: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    backgroundColor: colors.highlight,
    borderLeftWidth: 1,
    borderLeftColor: colors.rule,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  pressed: { backgroundColor: colors.pressed },
}));
