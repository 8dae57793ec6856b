import { FlashList } from '@shopify/flash-list';
import { dxccById } from 'hamdigi-core/dxcc/lookup.js';
import moment from 'moment';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListHeading } from '../ListHeading';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { makeStyles, SPACE, TARGET } from '../theme';
import { Touchable } from '../Touchable';

/** @typedef {import('hamdigi-core/log/record.js').QsoRecord} QsoRecord */

/** FlashList lays out every row that it is given, drawn or not. So it gets more of a long log only near its end. */
const FIRST_ROWS = 250;
const GROWTH = 4;

/** @param {QsoRecord} record */
const remarkOf = ({ notes, extra }) => notes || extra?.COMMENT;

export const QsoList = memo(function QsoList(
  /** @type {{records: QsoRecord[], onOpen: (id: string) => void, heading?: string}} */ { records, onOpen, heading },
) {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const data = useMemo(() => records.slice(0, limit), [records, limit]);
  return (
    <FlashList
      data={data}
      onEndReached={() => limit < records.length && setLimit(limit * GROWTH)}
      onEndReachedThreshold={5}
      keyExtractor={record => record.id}
      getItemType={record => (remarkOf(record) ? 'remark' : 'plain')}
      renderItem={({ item }) => <QsoRow record={item} onOpen={onOpen} />}
      ListHeaderComponent={heading ? <ListHeading text={heading} /> : null}
      // A contact that has just been saved must come into view at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
});

const QsoRow = memo(function QsoRow(
  /** @type {{record: QsoRecord, onOpen: (id: string) => void}} */ { record, onOpen },
) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { call, grid, band, mode, submode, rstSent, rstRcvd, dxccId } = record;
  const remark = remarkOf(record);
  return (
    <Touchable
      role="button"
      testID="qso-row"
      onPress={() => onOpen(record.id)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.line}>
        <Text variant="call" numberOfLines={1} style={styles.call}>
          {call}
        </Text>
        {record.demo && <Tag label={t('log.demoTag')} color="warn" />}
        <Text variant="small" color="muted" numberOfLines={1} style={styles.filler}>
          {dxccId ? dxccById(dxccId)?.name : ''}
        </Text>
        <Text variant="mono" numberOfLines={1} style={styles.band}>
          {[band, mode === 'MFSK' && submode ? submode : mode].filter(Boolean).join(' ')}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="figure" color="muted">
          {moment.utc(record.startMs).format('YYYY-MM-DD HH:mm')}
        </Text>
        <Text variant="figure" color="muted" style={styles.grid}>
          {grid?.slice(0, 6)}
        </Text>
        {!!(rstSent || rstRcvd) && (
          <Text
            variant="figure"
            color="muted"
            aria-label={`${t('log.form.rstSent')} ${rstSent ?? '–'}, ${t('log.form.rstRcvd')} ${rstRcvd ?? '–'}`}
          >
            {`${rstSent ?? '–'} / ${rstRcvd ?? '–'}`}
          </Text>
        )}
      </View>
      {!!remark && (
        <Text variant="small" numberOfLines={1}>
          {remark}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = makeStyles(colors => ({
  row: {
    minHeight: TARGET,
    gap: 2,
    paddingHorizontal: SPACE.l,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  pressed: { backgroundColor: colors.pressed },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  call: { flexShrink: 1 },
  filler: { flex: 1 },
  grid: { flexGrow: 1 },
  band: { maxWidth: '45%' },
}));
