import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../Banner';
import { makeStyles } from '../theme';

/** @param {{fraction: number, onStop: () => void}} props */
export function ImportProgress({ fraction, onStop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(100 * fraction);
  const text = t('log.import.progress', { percent });
  return (
    <View>
      <Banner text={text} action={{ label: t('common.cancel'), onPress: onStop }} />
      <View role="progressbar" aria-label={text} aria-valuenow={percent} style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: { backgroundColor: colors.rule },
  done: { height: 4, backgroundColor: colors.accent },
}));
