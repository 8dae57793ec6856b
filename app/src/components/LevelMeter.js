import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Labelled } from './Labelled';
import { Text } from './Text';
import { makeStyles, SPACE } from './theme';

const FLOOR_DB = -80;
const SEGMENTS = 32;
/** Above this, strong signals leave little room before clipping. */
const HIGH_DB = -12;
const SEGMENT_DBS = Array.from({ length: SEGMENTS }, (_, index) => FLOOR_DB * (1 - index / SEGMENTS));

/**
 * The received audio's level in dB below full scale.
 * @param {{ label: string, hint?: string, error?: string | false, subscribe: ((listener: (level: { rms: number }) => void) => () => void) | null }} props
 */
export function LevelMeter({ subscribe, ...labelled }) {
  const styles = useStyles();
  const [levelDb, setLevelDb] = useState(FLOOR_DB);
  useEffect(() => {
    setLevelDb(FLOOR_DB);
    return subscribe?.(({ rms }) => setLevelDb(Math.max(FLOOR_DB, Math.round(20 * Math.log10(rms)))));
  }, [subscribe]);
  return (
    <Labelled {...labelled}>
      <View
        accessible
        role="meter"
        aria-label={labelled.label}
        aria-valuemin={FLOOR_DB}
        aria-valuemax={0}
        aria-valuenow={levelDb}
        style={styles.meter}
      >
        {SEGMENT_DBS.map(db => (
          <View key={db} style={[styles.segment, levelDb > db && (db >= HIGH_DB ? styles.high : styles.lit)]} />
        ))}
        <Text variant="mono" style={styles.figure}>
          {levelDb > FLOOR_DB ? levelDb : '--'} dB
        </Text>
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(colors => ({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  segment: { flex: 1, height: 18, backgroundColor: colors.rule },
  lit: { backgroundColor: colors.good },
  high: { backgroundColor: colors.warn },
  figure: { minWidth: 56, marginLeft: SPACE.xs, textAlign: 'right' },
}));
