import { locatorToLatLon } from 'hamdigi-core/locator.js';
import { groupBySquare, recordsInSquares } from 'hamdigi-core/log/search.js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PAGE } from '../../../assets/map/page.generated';
import { IconButton } from '../Button';
import { PageHost } from '../PageHost';
import { Text } from '../Text';
import { makeStyles, SPACE, useTheme } from '../theme';
import { ListHeading } from '../ListHeading';
import { QsoList } from './QsoList';

/** @typedef {import('hamdigi-core/log/record.js').QsoRecord} QsoRecord */

const NAMED_SQUARES = 3;

/**
 * The contacts by locator, with a list of those under the marker that was tapped.
 * @param {{records: QsoRecord[], locator: string, band: import('../../../assets/map/band').Band, heading: string, onOpen: (id: string) => void}} props
 */
export function ContactMap({ records, locator, band, heading, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const page = useRef(/** @type {import('../pageDocument').PageHandle | null} */ (null));
  const [loads, setLoads] = useState(0);
  const [selection, setSelection] = useState(/** @type {string[]} */ ([]));
  const { squares, unplacedCount } = useMemo(() => groupBySquare(records), [records]);
  const selected = useMemo(
    () => (selection.length > 0 ? recordsInSquares(records, selection) : []),
    [records, selection],
  );
  const isListing = selected.length > 0;

  useEffect(() => {
    /** @type {import('../../../assets/map/main').MapState} */
    const state = {
      colors: { ...colors, sea: dark ? colors.ground : colors.highlight, land: dark ? colors.pressed : colors.ground },
      labels: { zoomIn: t('log.map.zoomIn'), zoomOut: t('log.map.zoomOut'), home: t('log.map.home') },
      home: locatorToLatLon(locator),
      squares,
      selection: isListing ? selection : [],
    };
    page.current?.post(state);
  }, [loads, colors, dark, t, locator, squares, selection, isListing]);

  useEffect(() => page.current?.post({ band }), [loads, band]);

  const notes = [
    unplacedCount > 0 && t('log.map.unplaced', { n: unplacedCount }),
    band.heard.length > 0 && `● ${t('log.map.heard')}`,
  ];
  return (
    <View style={styles.fill}>
      <ListHeading text={[heading, ...notes].filter(Boolean).join(' · ')} />
      <View style={styles.fill}>
        <PageHost
          ref={page}
          html={PAGE}
          title={t('log.map.title')}
          onReady={() => setLoads(count => count + 1)}
          onMessage={(/** @type {{squares: string[]}} */ tap) => setSelection(tap.squares)}
        />
        {isListing && (
          <View style={[styles.sheet, selected.length > 1 && styles.tall]}>
            <View style={styles.sheetBar}>
              <Text variant="monoBold" numberOfLines={1} style={styles.squares}>
                {selection.slice(0, NAMED_SQUARES).join(' ') + (selection.length > NAMED_SQUARES ? ' …' : '')}
              </Text>
              <Text variant="small" color="muted">
                {t('log.contacts', { count: selected.length })}
              </Text>
              <IconButton icon="close" label={t('common.dismiss')} onPress={() => setSelection([])} />
            </View>
            <QsoList key={selection[0]} records={selected} onOpen={onOpen} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  fill: { flex: 1 },
  sheet: {
    height: 124,
    maxHeight: '70%',
    backgroundColor: colors.ground,
    borderTopWidth: 1,
    borderTopColor: colors.edge,
  },
  tall: { height: '55%', minHeight: 140 },
  sheetBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.l,
    backgroundColor: colors.panel,
  },
  squares: { flex: 1 },
}));
