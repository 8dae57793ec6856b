import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog } from '../ConfirmDialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, RADIUS, SPACE, TARGET } from '../theme';
import { Touchable } from '../Touchable';

/** @typedef {'shown' | 'since' | 'all'} Scope */

/**
 * Asks which contacts to export. The first choice that holds any is made at the start.
 * @param {{choices: {scope: Scope, count: number}[], onExport: (scope: Scope) => void, onCancel: () => void}} props
 */
export function ExportDialog({ choices, onExport, onCancel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosen, setChosen] = useState(() => (choices.find(({ count }) => count > 0) ?? choices[0]).scope);
  return (
    <ConfirmDialog
      visible
      title={t('log.export')}
      confirmLabel={t('log.export')}
      onConfirm={() => onExport(chosen)}
      onCancel={onCancel}
    >
      <View role="radiogroup" aria-label={t('log.export')} style={styles.choices}>
        {choices.map(({ scope, count }) => (
          <Touchable
            key={scope}
            role="radio"
            aria-label={`${t(`log.scope.${scope}`)}: ${count}`}
            aria-checked={scope === chosen}
            disabled={count === 0}
            onPress={() => setChosen(scope)}
            style={({ pressed }) => [styles.choice, scope === chosen && styles.chosen, pressed && styles.pressed]}
          >
            <View style={styles.mark}>{scope === chosen && <Icon name="check" size={18} color="accent" />}</View>
            <Text color={count === 0 ? 'muted' : 'text'} style={styles.name}>
              {t(`log.scope.${scope}`)}
            </Text>
            <Text variant="call" color={count === 0 ? 'muted' : 'text'}>
              {count}
            </Text>
          </Touchable>
        ))}
      </View>
    </ConfirmDialog>
  );
}

const useStyles = makeStyles(colors => ({
  choices: { gap: SPACE.xs },
  choice: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.ground },
  pressed: { backgroundColor: colors.pressed },
  mark: { width: 18 },
  name: { flex: 1 },
}));
