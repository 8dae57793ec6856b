import { NO_BAND } from 'hamdigi-core/log/search.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../Field';
import { Select } from '../Select';
import { SPACE } from '../theme';

/** @typedef {import('hamdigi-core/log/search.js').LogFilter} LogFilter */

/** Upper and lower case together, so that it is the name of no band and of no mode. */
const ALL = 'All';

/** @param {{filter: LogFilter, bands: string[], modes: string[], onChange: (filter: LogFilter) => void}} props */
export function LogFilters({ filter, bands, modes, onChange }) {
  const { t } = useTranslation();

  /** @param {'band' | 'mode'} field @param {string[]} names */
  function choice(field, names) {
    const chosen = filter[field];
    const options = [...new Set(chosen ? [...names, chosen] : names)].map(name => ({
      value: name,
      label: field === 'band' && name === NO_BAND ? t('log.bandless.filter') : name,
    }));
    return (
      <Select
        label={t(`common.${field}`)}
        hideLabel
        placeholder={t(`common.${field}`)}
        value={chosen}
        options={chosen ? [{ value: ALL, label: t('log.all') }, ...options] : options}
        onChange={value => onChange({ ...filter, [field]: value === ALL ? null : value })}
        style={styles.choice}
      />
    );
  }

  return (
    <View style={styles.filters}>
      <Field
        label={t('log.search')}
        hideLabel
        placeholder={t('log.search')}
        value={filter.text}
        onChangeText={text => onChange({ ...filter, text })}
        returnKeyType="search"
        clearButtonMode="while-editing"
        style={styles.search}
      />
      <View style={styles.choices}>
        {choice('band', bands)}
        {choice('mode', modes)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s, padding: SPACE.s },
  search: { flexGrow: 100, flexBasis: 110, minWidth: 0 },
  choices: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s, maxWidth: '100%' },
  choice: { flexGrow: 1, flexShrink: 1, minWidth: 84 },
});
