import { View } from 'react-native';
import { Labelled } from './Labelled';
import { Text } from './Text';
import { makeStyles, RADIUS, SPACE, TARGET } from './theme';
import { Touchable } from './Touchable';

/**
 * One choice out of two to four, all in view.
 * @template {string} T
 * @param {import('./Labelled').LabelProps & { value: T, options: { value: T, label: string }[], onChange: (value: T) => void, disabled?: boolean }} props
 */
export function Segmented({ value, options, onChange, disabled, ...labelled }) {
  const styles = useStyles();
  return (
    <Labelled {...labelled}>
      <View role="radiogroup" aria-label={labelled.label} style={[styles.group, disabled && styles.groupDisabled]}>
        {options.map((option, index) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => chosen || onChange(option.value)}
              style={({ pressed }) => [
                styles.segment,
                index > 0 && styles.divided,
                pressed && styles.pressed,
                chosen && (disabled ? styles.chosenDisabled : styles.chosen),
              ]}
            >
              <Text variant="label" color={chosen ? 'ground' : disabled ? 'muted' : 'text'} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(colors => ({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.ground,
    overflow: 'hidden',
  },
  groupDisabled: { borderColor: colors.rule, backgroundColor: colors.panel },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.s + 2,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.rule },
  pressed: { backgroundColor: colors.pressed },
  chosen: { backgroundColor: colors.accent },
  chosenDisabled: { backgroundColor: colors.muted },
  label: { textAlign: 'center' },
}));
