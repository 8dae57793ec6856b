import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, SPACE, TARGET } from './theme';
import { Touchable } from './Touchable';

/**
 * @template {string} Name
 * @param {{ tabs: { name: Name, label: string, icon: import('./Icon').IconName }[], current: string | undefined, vertical: boolean, onPress: (name: Name) => void }} props
 */
export function TabBar({ tabs, current, vertical, onPress }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, vertical ? styles.rail : styles.row]}>
      {tabs.map(({ name, label, icon }) => {
        const chosen = name === current;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={chosen}
            onPress={() => onPress(name)}
            style={({ pressed }) => [styles.tab, chosen && styles.chosen, pressed && styles.pressed]}
          >
            <Icon name={icon} color={chosen ? 'accent' : 'muted'} />
            <Text
              variant="caption"
              color={chosen ? 'accent' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={chosen && styles.bold}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: { backgroundColor: colors.panel, borderColor: colors.rule },
  row: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { width: 76, borderRightWidth: 1 },
  tab: { flex: 1, minHeight: TARGET + SPACE.xs, maxHeight: 2 * TARGET, alignItems: 'center', justifyContent: 'center' },
  chosen: { backgroundColor: colors.highlight },
  pressed: { backgroundColor: colors.pressed },
  bold: { fontWeight: '700' },
}));
