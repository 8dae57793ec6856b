import { formatReport } from 'hamdigi-core/messages/fields.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, TextScaleLimit } from '../Text';
import { makeStyles, SPACE, TARGET } from '../theme';
import { Touchable } from '../Touchable';
import { TapGuard, useTapGuard } from '../useTapGuard';

/** By a caller's priority: in the log, not in it, a new country. */
const INKS = /** @type {const} */ (['dim', 'accent', 'want']);
const NOTES = ['station.worked', 'contact.waiting', 'station.want.dxcc'];

/**
 * All the other stations that are calling us. A tap makes one the partner.
 * `below` changes whenever what lies under them may have changed its height.
 * @template {import('hamdigi-core/sequencer/exchange.js').Heard} Heard
 * @param {{ callers: Heard[], below: string, onChoose: (caller: Heard) => void, onInspect: (caller: Heard) => void }} props
 */
export function WaitingCallers({ callers, below, onChoose, onInspect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The rows wrap and grow upwards, so one caller more or less can move them all.
  const calls = [below, ...callers.map(({ call }) => call)].join();
  const isSteady = useTapGuard(useMemo(() => new Map([['all', calls]]), [calls]));
  return (
    <TextScaleLimit value={1.1}>
      <TapGuard value={touchMs => isSteady('all', touchMs)}>
        <View style={styles.box}>
          {callers.map(caller => (
            <Touchable
              key={caller.call}
              role="button"
              aria-label={t('contact.answer', { call: caller.call })}
              onPress={() => onChoose(caller)}
              onLongPress={() => onInspect(caller)}
              style={({ pressed }) => [styles.caller, pressed && styles.pressed]}
            >
              <Text variant="monoBold" color={INKS[caller.priority ?? 1]}>
                {caller.call}
              </Text>
              <Text variant="caption" color="muted">
                {formatReport(caller.snrDb)} · {t(NOTES[caller.priority ?? 1])}
              </Text>
            </Touchable>
          ))}
        </View>
      </TapGuard>
    </TextScaleLimit>
  );
}

const useStyles = makeStyles(colors => ({
  box: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.panel },
  caller: {
    flexGrow: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.s - 2,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  pressed: { backgroundColor: colors.pressed },
}));
