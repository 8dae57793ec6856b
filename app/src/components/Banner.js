import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Text, TextScaleLimit } from './Text';
import { BAR_TEXT_SCALE, makeStyles, SPACE } from './theme';

const TONES = /** @type {const} */ ({
  info: { color: 'accent', icon: 'info' },
  good: { color: 'good', icon: 'check' },
  warn: { color: 'warn', icon: 'alert' },
  bad: { color: 'bad', icon: 'alert' },
});

/**
 * A state or an error, in place, with its cause and at most one action.
 * @param {{ text: string, detail?: string, tone?: keyof typeof TONES, action?: { label: string, onPress: () => void }, onDismiss?: () => void }} props
 */
export function Banner({ text, detail, tone = 'info', action, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color, icon } = TONES[tone];
  return (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      <View role={tone === 'bad' ? 'alert' : 'status'} style={styles.banner}>
        <Icon name={icon} size={18} color={color} />
        <View style={styles.words}>
          <Text variant={detail ? 'label' : 'small'} color={tone === 'info' ? 'text' : color}>
            {text}
          </Text>
          {!!detail && (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {action && <Button {...action} style={styles.action} />}
        {onDismiss && <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />}
      </View>
    </TextScaleLimit>
  );
}

const useStyles = makeStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.s,
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  words: { flex: 1, paddingVertical: SPACE.s },
  action: { maxWidth: '45%', marginVertical: SPACE.xs, paddingHorizontal: SPACE.s },
}));
