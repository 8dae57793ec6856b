import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';
import { makeStyles, MAX_FORM_WIDTH, SPACE, TARGET } from './theme';

/** @typedef {import('react').ReactNode} Node */

/**
 * A title bar over either a scrolling form (`form`) or content that fills the rest, such as a list.
 * Safe areas and the keyboard are the shell's business.
 * @param {{ title: string, onBack?: () => void, actions?: Node, banner?: Node, footer?: Node, form?: boolean, children: Node }} props
 */
export function Screen({ title, onBack, actions, banner, footer, form, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={styles.bar}>
        {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}
        <Text role="heading" variant="title" numberOfLines={1} style={[styles.title, !onBack && styles.indented]}>
          {title}
        </Text>
        {actions}
      </View>
      {banner}
      {form ? <Form>{children}</Form> : children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** @param {{ children: Node }} props */
export function Form({ children }) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      {children}
    </ScrollView>
  );
}

/** A heading over a hairline, and the controls that belong to it. @param {{ title: string, children: Node }} props */
export function Section({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="strong" style={styles.heading}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Controls side by side; give each a `flex`. @param {{ align?: 'flex-start' | 'center' | 'flex-end', children: Node }} props */
export function Row({ align = 'flex-start', children }) {
  return <View style={{ flexDirection: 'row', alignItems: align, gap: SPACE.s }}>{children}</View>;
}

const useStyles = makeStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  bar: {
    minHeight: TARGET + SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  title: { flex: 1 },
  indented: { marginLeft: SPACE.m },
  form: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center', gap: SPACE.xl, padding: SPACE.l },
  footer: { padding: SPACE.s, borderTopWidth: 1, borderTopColor: colors.rule },
  section: { gap: SPACE.m },
  heading: { paddingBottom: SPACE.xs, borderBottomWidth: 1, borderBottomColor: colors.rule },
}));
