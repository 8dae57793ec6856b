import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../Button';
import { Field } from '../Field';
import { Text, TextScaleLimit } from '../Text';
import { BAR_TEXT_SCALE, makeStyles, RADIUS, SPACE, TARGET } from '../theme';
import { Touchable } from '../Touchable';

/**
 * @typedef {object} MessageRowProps
 * @property {number} number 1 to 6.
 * @property {string} text
 * @property {boolean} isNext
 * @property {boolean} isEdited
 * @property {boolean} disabled
 * @property {(text: string) => string | null} explain Why a text cannot be sent.
 * @property {() => void} onPick
 * @property {(text: string | null) => void} onEdit Null brings the standard message back.
 */

/** One of the six messages. What is typed replaces it only once it is finished and can be sent. @param {MessageRowProps} props */
export function MessageRow({ number, text, isNext, isEdited, disabled, explain, onPick, onEdit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [draft, setDraft] = useState(/** @type {{ text: string, error: string | null } | null} */ (null));
  const name = `Tx${number}`;

  function finish() {
    if (!draft) return true;
    const typed = draft.text.trim();
    const error = typed ? explain(typed) : null;
    setDraft(error ? { ...draft, error } : null);
    if (!error && typed !== text) onEdit(typed || null);
    return !error;
  }
  function restore() {
    setDraft(null);
    onEdit(null);
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-label={t('contact.sendNext', { name })}
        aria-checked={isNext}
        disabled={disabled}
        // On a phone the field keeps the focus, and the old text must not go out while the new one shows.
        onPress={() => finish() && onPick()}
        style={({ pressed }) => [
          styles.pick,
          disabled && styles.disabled,
          pressed && styles.pressed,
          isNext && styles.next,
        ]}
      >
        <TextScaleLimit value={BAR_TEXT_SCALE}>
          <Text variant="monoBold" color={isNext ? 'ground' : disabled ? 'muted' : 'text'}>
            {name}
          </Text>
          {isNext && (
            <Text variant="caption" color="ground" numberOfLines={1}>
              {t('contact.next')}
            </Text>
          )}
        </TextScaleLimit>
      </Touchable>
      <Field
        mono
        dense
        // The whole message must be in view.
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        hideLabel
        label={name}
        value={draft?.text ?? text}
        error={draft?.error}
        editable={!disabled}
        autoCapitalize="characters"
        returnKeyType="done"
        onChangeText={typed => setDraft({ text: typed, error: null })}
        onFinish={finish}
        style={styles.field}
      />
      {(isEdited || !!draft?.error) && (
        <IconButton icon="undo" label={t('contact.restore', { name })} onPress={restore} />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xs },
  pick: {
    width: 60,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS,
  },
  disabled: { borderColor: colors.rule, backgroundColor: colors.panel },
  pressed: { backgroundColor: colors.pressed },
  next: { borderColor: colors.accent, backgroundColor: colors.accent },
  field: { flex: 1 },
}));
