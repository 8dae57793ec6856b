import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../Text';
import { makeStyles, SPACE, TARGET } from '../theme';
import { Touchable } from '../Touchable';

const FILTERS = /** @type {const} */ (['all', 'cq', 'wanted', 'me']);

/** @param {{ value: (typeof FILTERS)[number], onChange: (value: (typeof FILTERS)[number]) => void }} props */
export function FilterTabs({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('station.filter.label')} style={styles.row}>
      {FILTERS.map(filter => (
        <Touchable
          key={filter}
          role="radio"
          aria-label={t(`station.filter.${filter}`)}
          aria-checked={filter === value}
          onPress={() => onChange(filter)}
          style={({ pressed }) => [styles.tab, filter === value && styles.chosen, pressed && styles.pressed]}
        >
          <Text
            variant="label"
            color={filter === value ? 'accent' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {t(`station.filter.${filter}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: { flex: 1, maxWidth: 6 * TARGET, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs / 2,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: colors.accent },
  pressed: { backgroundColor: colors.pressed },
}));
