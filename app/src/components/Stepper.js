import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Labelled } from './Labelled';
import { Text } from './Text';
import { SPACE } from './theme';

/** A figure set one step at a time, so that a slip of the thumb cannot send it to the top. @param {import('./Labelled').LabelProps & { value: number, min: number, max: number, unit: string, disabled?: boolean, onChange: (value: number) => void }} props */
export function Stepper({ value, min, max, unit, disabled, onChange, ...labelled }) {
  const { t } = useTranslation();
  const { label } = labelled;
  return (
    <Labelled {...labelled}>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: SPACE.s }}>
        <Button
          label="−"
          aria-label={t('setup.lower', { label })}
          disabled={disabled || value <= min}
          onPress={() => onChange(value - 1)}
          style={{ flex: 1 }}
        />
        <Text variant="readout" style={{ flex: 2, textAlign: 'center' }}>
          {value} {unit}
        </Text>
        <Button
          label="+"
          aria-label={t('setup.raise', { label })}
          disabled={disabled || value >= max}
          onPress={() => onChange(value + 1)}
          style={{ flex: 1 }}
        />
      </View>
    </Labelled>
  );
}
