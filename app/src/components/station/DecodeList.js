import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { SPACE } from '../theme';
import { TapGuard, useTapGuard } from '../useTapGuard';

/** After a touch the list holds still this long, so that a second tap lands on the row that was aimed at. */
const SETTLE_MS = 700;
const SCROLLED_BACK_PT = 8;
/** More than any screen shows. A list that is scrolled further holds still. */
const WATCHED_ROWS = 40;
const NO_ANCHOR = { disabled: true };
/**
 * For browsers. Rows are recycled, so one that kept the focus after a click would soon stand for another station: Space
 * would call it, and a dialog that closes would scroll the list to it.
 * @type {object}
 */
const CLICKS_TAKE_NO_FOCUS = {
  onMouseDown: (/** @type {{ preventDefault: () => void }} */ event) => event.preventDefault(),
};

/** The rows and the headings above a row give its place. @param {{ key: string, kind: string }[]} rows */
function placesOf(rows) {
  const above = { row: 0, slot: 0 };
  return new Map(
    rows.slice(0, WATCHED_ROWS).map(({ key, kind }) => {
      const place = `${above.row} ${above.slot}`;
      above[kind === 'slot' ? 'slot' : 'row']++;
      return [key, place];
    }),
  );
}

/**
 * Newest at the top. A tap can start a transmission, so new rows wait while the list is touched or scrolled back,
 * and a row that has just moved takes no tap.
 * @template {{ key: string, kind: string }} Row
 * @param {{ rows: Row[], renderRow: (row: Row) => import('react').ReactElement, empty: import('react').ReactElement, newRowsLabel?: string }} props
 */
export function DecodeList({ rows, renderRow, empty, newRowsLabel }) {
  const { t } = useTranslation();
  const list = useRef(/** @type {import('@shopify/flash-list').FlashListRef<Row> | null} */ (null));
  const [touch, setTouch] = useState(/** @type {'down' | 'settling' | null} */ (null));
  const [scrolledBack, setScrolledBack] = useState(false);
  const [shown, setShown] = useState(rows);
  if (shown !== rows && ((!touch && !scrolledBack) || shown.length === 0)) setShown(rows);
  const isSteady = useTapGuard(useMemo(() => placesOf(shown), [shown]));

  useEffect(() => {
    if (touch !== 'settling') return undefined;
    const timer = setTimeout(() => setTouch(null), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  const hold = () => setTouch('down');
  const letGo = () => setTouch(state => state && 'settling');
  const showNewest = () => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setScrolledBack(false);
    setTouch(null);
  };

  if (shown.length === 0) return empty;
  return (
    <View style={styles.box}>
      <View
        style={styles.box}
        onTouchStart={hold}
        onTouchEnd={letGo}
        onTouchCancel={letGo}
        onPointerDown={hold}
        onPointerUp={letGo}
        onPointerLeave={letGo}
        {...CLICKS_TAKE_NO_FOCUS}
      >
        <FlashList
          ref={list}
          data={shown}
          renderItem={({ item }) => (
            <Guarded rowKey={item.key} isSteady={isSteady}>
              {renderRow(item)}
            </Guarded>
          )}
          keyExtractor={row => row.key}
          getItemType={row => row.kind}
          maintainVisibleContentPosition={NO_ANCHOR}
          drawDistance={100}
          onScroll={({ nativeEvent }) => setScrolledBack(nativeEvent.contentOffset.y > SCROLLED_BACK_PT)}
        />
      </View>
      {scrolledBack && shown !== rows && (
        <Button
          kind="primary"
          icon="up"
          label={newRowsLabel ?? t('station.newDecodes')}
          onPress={showNewest}
          style={styles.newest}
        />
      )}
    </View>
  );
}

/** @param {{ rowKey: string, isSteady: ReturnType<typeof useTapGuard>, children: import('react').ReactNode }} props */
function Guarded({ rowKey, isSteady, children }) {
  const mayTap = useCallback((/** @type {number} */ touchMs) => isSteady(rowKey, touchMs), [isSteady, rowKey]);
  return <TapGuard value={mayTap}>{children}</TapGuard>;
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  newest: { position: 'absolute', top: SPACE.s, alignSelf: 'center' },
});
