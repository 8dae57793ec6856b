import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, RADIUS, SPACE, TARGET, useIsShort } from '../theme';

/** A thumb wanders during a long over, and that must not cut it off. */
const ANY_DISTANCE = 10_000;

/**
 * `onRelease` follows every hold, whether the finger lifts, the system cancels the touch or the button goes away.
 * It must keep its identity between renders.
 * @param {{ onAir: boolean, disabled: boolean, onHold: () => void, onRelease: () => void }} props
 */
export function TalkButton({ onAir, disabled, onHold, onRelease }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [held, setHeld] = useState(false);
  const minHeight = useIsShort() ? TARGET : 2 * TARGET;
  const gesture = useLongPressGesture({
    runOnJS: true,
    enabled: !disabled,
    minDuration: 0,
    maxDistance: ANY_DISTANCE,
    shouldCancelWhenOutside: false,
    onBegin() {
      setHeld(true);
      onHold();
    },
    onFinalize() {
      setHeld(false);
      onRelease();
    },
  });
  useEffect(() => onRelease, [onRelease]);

  const ink = onAir ? 'ground' : disabled ? 'edge' : 'tx';
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={t('voice.hold')}
        aria-disabled={disabled}
        style={[styles.button, { minHeight }, held && styles.held, disabled && styles.disabled, onAir && styles.onAir]}
      >
        <Icon name="microphone" size={26} color={ink} />
        <Text variant="strong" color={ink} selectable={false} style={styles.label}>
          {t(onAir ? 'voice.release' : 'voice.hold')}
        </Text>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: colors.tx,
    backgroundColor: colors.ground,
  },
  label: { flexShrink: 1 },
  held: { backgroundColor: colors.pressed },
  onAir: { backgroundColor: colors.tx },
  disabled: { borderColor: colors.rule, backgroundColor: colors.panel },
}));
