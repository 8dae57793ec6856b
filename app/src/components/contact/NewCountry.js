import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text, TextScaleLimit } from '../Text';
import { BAR_TEXT_SCALE, makeStyles, SPACE } from '../theme';

/** The first contact with a country. @param {{ entity: string, call: string, entityCount: number, onDismiss: () => void }} props */
export function NewCountry({ entity, call, entityCount, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      <View role="status" style={styles.band}>
        <Icon name="cluster" size={32} color="ground" />
        <View style={styles.words}>
          <Text variant="title" color="ground">
            {entity}
          </Text>
          <Text variant="small" color="ground">
            {t('contact.newCountry', { call, n: entityCount })}
          </Text>
        </View>
        <IconButton icon="close" color="ground" label={t('common.dismiss')} onPress={onDismiss} />
      </View>
    </TextScaleLimit>
  );
}

const useStyles = makeStyles(colors => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingLeft: SPACE.m,
    backgroundColor: colors.want,
  },
  words: { flex: 1, paddingVertical: SPACE.s },
}));
