import { formatMhz } from 'hamdigi-core/bands/frequencyText.js';
import { lookupDxcc } from 'hamdigi-core/dxcc/lookup.js';
import moment from 'moment';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { makeStyles, SPACE, TARGET } from '../theme';
import { Touchable } from '../Touchable';

/** @typedef {import('hamdigi-core/cluster/spot.js').Spot} Spot */

/** @param {{spot: Spot, newEntity: boolean, newCall: boolean, isHere: boolean, onPress?: (spot: Spot) => void}} props */
function Row({ spot, newEntity, newCall, isHere, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const news = (newEntity && t('station.want.dxcc')) || (newCall && t('station.newCall'));
  return (
    <Touchable
      testID="spot"
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={() => onPress?.(spot)}
      style={({ pressed }) => [styles.row, isHere && styles.isHere, pressed && styles.pressed]}
    >
      <View style={styles.line}>
        <Text variant="call" numberOfLines={1} style={styles.shrinking}>
          {spot.dxCall}
        </Text>
        <Text variant="small" color={newEntity ? 'accent' : 'muted'} numberOfLines={1} style={styles.filler}>
          {lookupDxcc(spot.dxCall)?.name}
        </Text>
        <Text variant={isHere ? 'monoBold' : 'mono'}>{formatMhz(spot.freqHz)}</Text>
      </View>
      <View style={styles.line}>
        {news && <Tag label={news} color={newEntity ? 'accent' : 'muted'} />}
        <Text
          variant="caption"
          color="muted"
          numberOfLines={2}
          style={[styles.filler, !!spot.comment && styles.comment]}
        >
          {spot.comment}
        </Text>
        <Text
          variant="figure"
          color="muted"
          numberOfLines={1}
          style={styles.shrinking}
        >{`${spot.spotter} ${moment.utc(spot.timeMs).format('HH:mm')}`}</Text>
      </View>
    </Touchable>
  );
}

export const SpotRow = memo(Row);

const useStyles = makeStyles(colors => ({
  row: {
    minHeight: TARGET,
    gap: 2,
    paddingHorizontal: SPACE.l,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  isHere: { backgroundColor: colors.highlight },
  pressed: { backgroundColor: colors.pressed },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  shrinking: { flexShrink: 1 },
  filler: { flex: 1 },
  comment: { minWidth: '30%' },
}));
