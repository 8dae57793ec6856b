import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, RADIUS, SPACE, TARGET } from './theme';
import { Touchable } from './Touchable';

/** A switch whose whole row is the target. @param {{ label: string, hint?: string, value: boolean, onChange: (value: boolean) => void, disabled?: boolean }} props */
export function Toggle({ label, hint, value, onChange, disabled }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.faded]}
    >
      <View style={styles.words}>
        <Text color={disabled ? 'muted' : 'text'}>{label}</Text>
        {!!hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn, disabled && styles.faded]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
  faded: { opacity: 0.5 },
  track: { width: 48, padding: 3, borderWidth: 1, borderColor: colors.edge, borderRadius: RADIUS },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: RADIUS / 2, backgroundColor: colors.edge },
  thumbOn: { backgroundColor: colors.ground },
}));
