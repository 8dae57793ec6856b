import { View } from 'react-native';
import { Text } from './Text';
import { SPACE } from './theme';

/** A name on the left and its measured value on the right. @param {{ label: string, value: string }} props */
export function Readout({ label, value }) {
  return (
    <View
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: SPACE.m,
      }}
    >
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="mono">{value}</Text>
    </View>
  );
}
