import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Labelled } from '../Labelled';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { makeStyles, SPACE, TARGET } from '../theme';
import { Touchable } from '../Touchable';

/** @typedef {import('hamdigi-core/relay/protocol.js').RelayStation} RelayStation */

const DOT = 20;

/**
 * The stations that an account may use, one of them chosen.
 * @param {{ stations: RelayStation[], chosenId: string | null, disabled: boolean, onChoose: (id: string) => void }} props
 */
export function StationList({ stations, chosenId, disabled, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Labelled label={t('relay.station')}>
      <View role="radiogroup" aria-label={t('relay.station')} style={styles.list}>
        {stations.map(({ id, name, role, owner, online }) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === chosenId}
            disabled={disabled}
            onPress={() => onChoose(id)}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
          >
            <View style={[styles.dot, id === chosenId && styles.chosen]} />
            <View style={styles.words}>
              <Text color={disabled && id !== chosenId ? 'muted' : 'text'}>{name}</Text>
              <Text variant="small" color="muted">
                {t(`relay.role.${owner ? 'owner' : role}`)}
              </Text>
            </View>
            <Tag label={t(online ? 'relay.online' : 'relay.offline')} color={online ? 'good' : 'muted'} />
          </Touchable>
        ))}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(colors => ({
  list: { borderTopWidth: 1, borderTopColor: colors.rule },
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  pressed: { backgroundColor: colors.pressed },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2, borderColor: colors.edge },
  chosen: { borderWidth: 6, borderColor: colors.accent },
  words: { flex: 1 },
}));
