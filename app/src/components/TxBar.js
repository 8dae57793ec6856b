import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { SlotProgress } from './SlotProgress';
import { Text } from './Text';
import { BAR_TEXT_SCALE, makeStyles, SPACE, TARGET } from './theme';

/** What fits beside Halt TX on a small phone. Large text must not cut the report off a long message. */
const LINE_CHARACTERS = 25;

/**
 * The transmitter's state and Halt TX, under every screen.
 * @param {{ state: 'off' | 'receiving' | 'armed' | 'onAir', title: string, detail?: string | null, now: () => number, slotMs: number, onHalt: () => void }} props
 */
export function TxBar({ state, title, detail, now, slotMs, onHalt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ink = /** @type {const} */ ({ off: 'muted', receiving: 'accent', armed: 'tx', onAir: 'ground' })[state];
  const hot = state === 'armed' || state === 'onAir';
  return (
    <View style={[styles.bar, hot && styles.armed, state === 'onAir' && styles.onAir]}>
      {state !== 'off' && <SlotProgress now={now} slotMs={slotMs} color={ink} />}
      <View testID="tx-state" style={styles.words}>
        <Text variant="label" color={ink} numberOfLines={detail ? 1 : 2} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {title}
        </Text>
        {!!detail && (
          <Text
            variant="mono"
            color={state === 'onAir' ? 'ground' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={Math.max(1, Math.min(BAR_TEXT_SCALE, LINE_CHARACTERS / detail.length))}
          >
            {detail}
          </Text>
        )}
      </View>
      <Button
        compact
        urgent
        kind={state === 'armed' ? 'tx' : hot ? 'txOutline' : 'plain'}
        label={t('txBar.halt')}
        onPress={onHalt}
        style={styles.halt}
      />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    minHeight: TARGET + SPACE.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingTop: 2,
    paddingLeft: SPACE.m - 2,
    paddingRight: SPACE.s - 2,
    borderWidth: 2,
    borderColor: colors.panel,
    borderTopColor: colors.rule,
    backgroundColor: colors.panel,
  },
  armed: { borderColor: colors.tx, borderTopColor: colors.tx },
  onAir: { backgroundColor: colors.tx },
  words: { flex: 1 },
  halt: { width: 104 },
}));
