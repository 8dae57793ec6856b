import { View } from 'react-native';
import { HaltButton } from './HaltButton';
import { SlotProgress } from './SlotProgress';
import { Text } from './Text';
import { BAR_TEXT_SCALE, HALT_WIDTH, makeStyles, SPACE, TARGET } from './theme';

/** @typedef {{ state: 'off' | 'receiving' | 'armed' | 'onAir', title: string, detail?: string | null }} TxState */

/** What fits beside Halt TX on a small phone. Large text must not cut the report off a long message. */
const LINE_CHARACTERS = 25;
const INKS = /** @type {const} */ ({ off: 'muted', receiving: 'accent', armed: 'tx', onAir: 'ground' });

/** @param {TxState & { isRow?: boolean }} props */
function Words({ state, title, detail, isRow }) {
  const styles = useStyles();
  return (
    <View testID="tx-state" style={[styles.words, isRow && styles.row]}>
      <Text variant="label" color={INKS[state]} numberOfLines={detail ? 1 : 2} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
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
  );
}

/**
 * The transmitter's state and Halt TX, under every screen but Station. Its height never changes, so that keying moves
 * nothing under a finger.
 * @param {TxState & { now: () => number, slotMs: number }} props
 */
export function TxBar({ now, slotMs, ...words }) {
  const styles = useStyles();
  const { state } = words;
  return (
    <View style={[styles.frame, styles.bar, state === 'armed' && styles.armed, state === 'onAir' && styles.onAir]}>
      {state !== 'off' && <SlotProgress now={now} slotMs={slotMs} color={INKS[state]} />}
      <Words {...words} />
      <HaltButton compact kind={state === 'onAir' ? 'txOutline' : 'tx'} style={styles.halt} />
    </View>
  );
}

/** The same in one line, for Station, whose own bar has Halt TX. It takes no room while TX is off. @param {TxState} props */
export function TxLine(props) {
  const styles = useStyles();
  if (props.state !== 'armed' && props.state !== 'onAir') return null;
  return (
    <View style={[styles.frame, props.state === 'armed' ? styles.armed : styles.onAir]}>
      <Words isRow {...props} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: 2,
    paddingLeft: SPACE.m - 2,
    paddingRight: SPACE.s - 2,
    borderWidth: 2,
    borderColor: colors.panel,
    borderTopColor: colors.rule,
    backgroundColor: colors.panel,
  },
  bar: { minHeight: TARGET + SPACE.s + 1 },
  armed: { borderColor: colors.tx, borderTopColor: colors.tx },
  onAir: { borderColor: colors.tx, borderTopColor: colors.tx, backgroundColor: colors.tx },
  words: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
  halt: { width: HALT_WIDTH },
}));
