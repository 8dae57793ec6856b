import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE } from './theme';

/** Fills the place of a list that has nothing to show, and says what to do next. @param {{ icon?: import('./Icon').IconName, title?: string, text: string, action?: { label: string, onPress: () => void } }} props */
export function EmptyState({ icon, title, text, action }) {
  return (
    <ScrollView contentContainerStyle={styles.box}>
      {icon && <Icon name={icon} size={36} color="edge" />}
      {!!title && (
        <Text variant="strong" style={styles.words}>
          {title}
        </Text>
      )}
      <Text variant="small" color="muted" style={styles.words}>
        {text}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.s, padding: SPACE.l },
  words: { textAlign: 'center', maxWidth: 320 },
  action: { marginTop: SPACE.xs },
});
