import { createContext, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Picker from 'react-native-picker-select';
import { Button } from './Button';
import { HaltButton } from './HaltButton';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { Text } from './Text';
import { makeStyles, RADIUS, SPACE, TARGET, useTheme } from './theme';

const FILL = /** @type {const} */ ({ position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' });
const OVER_BORDER = /** @type {const} */ ({ position: 'absolute', top: -1, right: -1, bottom: -1, left: -1 });
const styleOfPicker = StyleSheet.create({ overBorder: OVER_BORDER, fill: FILL, unseen: { ...FILL, opacity: 0 } });

const DoneContext = createContext(() => {});

/** The bar over iOS's wheel, which covers the TX bar. */
function WheelBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.wheelBar}>
      <Button kind="primary" label={t('common.done')} onPress={useContext(DoneContext)} />
      <HaltButton />
    </View>
  );
}

/**
 * Our face with the platform's own picker lying unseen on top of it.
 * @template {string | number} T
 * @param {import('./Labelled').LabelProps & { value: T | null, options: { value: T, label: string }[], onChange: (value: T) => void, placeholder?: string, disabled?: boolean, mono?: boolean }} props
 */
export function Select({ value, options, onChange, placeholder = '', disabled, mono, ...labelled }) {
  const picker = useRef(/** @type {any} */ (null));
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const chosen = options.find(option => option.value === value);
  const current = chosen ? chosen.value : '';
  // iOS's wheel reports each row that it rests on. Only Done chooses, or the radio would follow it across the bands.
  const [wheel, setWheel] = useState(/** @type {T | '' | null} */ (null));
  // The web picker answers with strings whatever it was given.
  const choose = (/** @type {unknown} */ picked) => {
    const option = options.find(candidate => String(candidate.value) === String(picked));
    if (option && option !== chosen) onChange(option.value);
  };
  return (
    <Labelled {...labelled}>
      <View style={[styles.face, disabled && styles.disabled, !!labelled.error && styles.invalid]}>
        <Text
          aria-hidden
          variant={mono ? 'call' : 'body'}
          color={chosen && !disabled ? 'text' : 'muted'}
          numberOfLines={1}
          style={styles.value}
        >
          {chosen?.label ?? placeholder}
        </Text>
        <Icon name="down" size={16} color="muted" />
        <DoneContext value={() => picker.current.togglePicker(true, undefined, true)}>
          <Picker
            ref={picker}
            value={wheel ?? current}
            items={options}
            placeholder={chosen ? {} : { label: placeholder, value: '' }}
            onValueChange={wheel === null ? choose : setWheel}
            onOpen={Platform.OS === 'ios' ? () => setWheel(current) : undefined}
            onClose={isDone => {
              setWheel(null);
              if (isDone) choose(wheel);
            }}
            disabled={disabled}
            darkTheme={dark}
            // The library renders a component here, though its types ask for an element.
            InputAccessoryView={/** @type {never} */ (WheelBar)}
            pickerProps={{ accessibilityLabel: labelled.label }}
            touchableWrapperProps={{
              style: Platform.OS === 'android' ? styleOfPicker.overBorder : styleOfPicker.fill,
              accessibilityRole: 'button',
              accessibilityLabel: `${labelled.label}: ${chosen?.label ?? placeholder}`,
            }}
            style={{
              viewContainer: styleOfPicker.overBorder,
              headlessAndroidContainer: styleOfPicker.fill,
              inputWeb: { ...styleOfPicker.unseen, color: colors.text, backgroundColor: colors.ground },
            }}
          >
            <View />
          </Picker>
        </DoneContext>
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(colors => ({
  face: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.s,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.ground,
  },
  disabled: { backgroundColor: colors.panel, borderColor: colors.rule },
  invalid: { borderColor: colors.bad },
  wheelBar: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACE.s, backgroundColor: colors.panel },
  value: { flexGrow: 1, flexShrink: 1 },
}));
