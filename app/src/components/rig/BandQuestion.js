import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, IconButton } from '../Button';
import { Text, TextScaleLimit } from '../Text';
import { BAR_TEXT_SCALE, makeStyles, SPACE, TARGET, useIsShort } from '../theme';

/**
 * Asks which band a radio without CAT is on. `isBlocking` says that a transmission has been refused for want of it.
 * Someone who only listens can put the question off until then.
 * @param {{ entries: import('hamdigi-core/bands/dialTable.js').BandEntry[], isBlocking: boolean, onPick: (dialHz: number) => void }} props
 */
export function BandQuestion({ entries, isBlocking, onPick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShort = useIsShort();
  const [isPutOff, setIsPutOff] = useState(false);
  if (isPutOff && !isBlocking) return null;
  const buttons = entries.map(({ band, dialHz }) => (
    <Button compact key={dialHz} label={band ?? ''} onPress={() => onPick(dialHz)} style={!isShort && styles.band} />
  ));
  return (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      <View role="status" style={styles.box}>
        <View style={styles.heading}>
          <Text variant="label" color={isBlocking ? 'warn' : 'text'} style={styles.question}>
            {t(isBlocking ? 'rig.bandFirst' : 'rig.whichBand')}
          </Text>
          {!isBlocking && <IconButton icon="close" label={t('common.dismiss')} onPress={() => setIsPutOff(true)} />}
        </View>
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
  box: { paddingLeft: SPACE.s, paddingBottom: SPACE.s, backgroundColor: colors.panel },
  heading: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center' },
  question: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACE.xs, paddingRight: SPACE.s },
  wrapped: { flexWrap: 'wrap' },
  band: { flexGrow: 1, flexBasis: '17%' },
}));
