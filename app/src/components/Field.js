import { useContext, useEffect, useImperativeHandle, useState } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import { Labelled } from './Labelled';
import { TextScaleLimit } from './Text';
import { makeStyles, RADIUS, SPACE, TARGET, TYPE, useTheme } from './theme';

/** @typedef {import('./Labelled').LabelProps & Omit<import('react-native').TextInputProps, 'style'> & { mono?: boolean, dense?: boolean }} FieldProps */

/** @typedef {{ finish: () => boolean }} Draft `finish` saves what was typed, and is false if that was refused. */

/**
 * `onFinish` is called when the operator submits or leaves the field, and may be called again after that.
 * @param {FieldProps & { onFinish?: () => void, ref?: import('react').Ref<import('react').ComponentRef<typeof TextInput>> }} props
 */
export function Field({ label, hideLabel, hint, warning, error, style, mono, dense, onFinish, ...input }) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const textScaleLimit = useContext(TextScaleLimit);
  useEffect(() => {
    // Android's back button closes the keyboard and leaves the focus in the field.
    if (!onFinish || Platform.OS !== 'android') return undefined;
    const listener = Keyboard.addListener('keyboardDidHide', onFinish);
    return () => listener.remove();
  }, [onFinish]);
  return (
    <Labelled {...{ label, hideLabel, hint, warning, error, style }}>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        // Android's full-screen editor would hide Halt TX in landscape.
        disableFullscreenUI
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.edge}
        maxFontSizeMultiplier={textScaleLimit}
        onBlur={onFinish}
        onSubmitEditing={onFinish}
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
 * On a phone a button does not take the focus, so one that needs the value calls `ref.current.finish()` first.
 * @template T
 * @param {Omit<FieldProps, 'value' | 'error'> & { value: T, parse: (text: string) => T | null, invalidText?: string, warnOf?: (text: string) => string | null, onSave: (value: T) => void, ref?: import('react').Ref<Draft> }} props
 */
export function SettingField({ value, parse, invalidText, warnOf, onSave, ref, ...rest }) {
  const [draft, setDraft] = useState(/** @type {{ text: string, refused: boolean } | null} */ (null));
  const finish = () => {
    if (!draft) return true;
    const parsed = draft.text === String(value ?? '') ? value : parse(draft.text);
    setDraft(parsed === null ? { ...draft, refused: true } : null);
    if (parsed !== null && parsed !== value) onSave(parsed);
    return parsed !== null;
  };
  useImperativeHandle(ref, () => ({ finish }));
  return (
    <Field
      value={draft?.text ?? String(value ?? '')}
      warning={warnOf?.(draft?.text ?? String(value ?? ''))}
      error={draft?.refused && invalidText}
      onChangeText={text => setDraft({ text, refused: false })}
      onFinish={finish}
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
