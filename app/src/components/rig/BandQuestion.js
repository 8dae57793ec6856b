import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../Button';
import { Text, TextScaleLimit } from '../Text';
import { BAR_TEXT_SCALE, makeStyles, SPACE, useIsShort } from '../theme';

/**
 * Asks which band a radio without CAT is on. `isBlocking` says that a transmission has been refused for want of it.
 * @param {{ entries: import('hamdigi-core/bands/dialTable.js').BandEntry[], isBlocking: boolean, onPick: (dialHz: number) => void }} props
 */
export function BandQuestion({ entries, isBlocking, onPick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShort = useIsShort();
  const buttons = entries.map(({ band, dialHz }) => (
    <Button compact key={dialHz} label={band ?? ''} onPress={() => onPick(dialHz)} style={styles.band} />
  ));
  return (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      <View role="status" style={styles.box}>
        <Text variant={isBlocking ? 'label' : 'small'} color={isBlocking ? 'warn' : 'text'}>
          {t(isBlocking ? 'rig.bandFirst' : 'rig.whichBand')}
        </Text>
        {isShort ? (
          <ScrollView horizontal contentContainerStyle={styles.row}>
            {buttons}
          </ScrollView>
        ) : (
          <View style={[styles.row, styles.wrapped]}>{buttons}</View>
        )}
      </View>
    </TextScaleLimit>
  );
}

const useStyles = makeStyles(colors => ({
  box: { gap: SPACE.xs, padding: SPACE.s, backgroundColor: colors.panel },
  row: { flexDirection: 'row', gap: 2 },
  wrapped: { flexWrap: 'wrap' },
  band: { paddingHorizontal: 2 },
}));
