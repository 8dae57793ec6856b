import { useState } from 'react';
import { TextInput } from 'react-native';
import { Labelled } from './Labelled';
import { makeStyles, RADIUS, SPACE, TARGET, TYPE, useTheme } from './theme';

/** @typedef {import('./Labelled').LabelProps & Omit<import('react-native').TextInputProps, 'style'> & { mono?: boolean, dense?: boolean }} FieldProps */

/** @param {FieldProps} props */
export function Field({ label, hideLabel, hint, error, style, mono, dense, ...input }) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  return (
    <Labelled {...{ label, hideLabel, hint, error, style }}>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        // Android's full-screen editor would hide Halt TX in landscape.
        disableFullscreenUI
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.edge}
        style={[
          styles.input,
          mono && styles.mono,
          dense && styles.dense,
          input.multiline && styles.multiline,
          input.editable === false && styles.readOnly,
          !!error && styles.invalid,
        ]}
        {...input}
      />
    </Labelled>
  );
}

/**
 * A field for a stored value. What is typed stays a draft until the field is left, and is saved only if it parses.
 * @template T
 * @param {Omit<FieldProps, 'value' | 'error'> & { value: T, parse: (text: string) => T | null, invalidText?: string, onSave: (value: T) => void }} props
 */
export function SettingField({ value, parse, invalidText, onSave, ...rest }) {
  const [draft, setDraft] = useState(/** @type {{ text: string, refused: boolean } | null} */ (null));
  const save = () => {
    if (!draft) return;
    const parsed = parse(draft.text);
    if (parsed === null) return setDraft({ ...draft, refused: true });
    if (parsed !== value) onSave(parsed);
    setDraft(null);
  };
  return (
    <Field
      value={draft?.text ?? String(value ?? '')}
      error={draft?.refused && invalidText}
      onChangeText={text => setDraft({ text, refused: false })}
      onBlur={save}
      onSubmitEditing={save}
      returnKeyType="done"
      {...rest}
    />
  );
}

const useStyles = makeStyles(colors => ({
  input: {
    minHeight: TARGET,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.ground,
    color: colors.text,
    fontSize: TYPE.body.fontSize,
  },
  mono: { fontFamily: TYPE.mono.fontFamily },
  dense: { fontSize: TYPE.mono.fontSize, paddingHorizontal: SPACE.s },
  multiline: { minHeight: 2 * TARGET, textAlignVertical: 'top' },
  readOnly: { backgroundColor: colors.panel, borderColor: colors.rule, color: colors.muted },
  invalid: { borderColor: colors.bad, borderWidth: 2 },
}));
