import { Children, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from './Button';
import { Text, TextScaleLimit } from './Text';
import {
  BAR_TEXT_SCALE,
  makeStyles,
  MAX_FORM_WIDTH,
  SPACE,
  TARGET,
  useHasLargeText,
  useIsLandscape,
  useIsShort,
  useIsWide,
} from './theme';
import { useIsTyping } from './useIsTyping';

/** @typedef {import('react').ReactNode} Node */

/**
 * A title bar over either a scrolling form (`form`) or content that fills the rest, such as a list.
 * `secondColumn` goes on with the form, beside it where there is room. The keyboard takes the footer's place, and on a
 * phone on its side the title bar's too.
 * @param {{ title: string, onBack?: () => void, actions?: Node, banner?: Node, footer?: Node, form?: boolean, secondColumn?: Node, children: Node }} props
 */
export function Screen({ title, onBack, actions, banner, footer, form, secondColumn, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTyping = useIsTyping();
  const isShort = useIsShort();
  // A form is built in slices after its frame, so that opening it does not hold up the link or a tap on Halt TX.
  const isBuilt = useDeferredValue(true, false);
  return (
    <View style={styles.screen}>
      <View style={[styles.bar, isTyping && isShort && styles.hidden]}>
        <TextScaleLimit value={BAR_TEXT_SCALE}>
          {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}
          <Text role="heading" variant="title" numberOfLines={1} style={[styles.title, !onBack && styles.indented]}>
            {title}
          </Text>
          {actions}
        </TextScaleLimit>
      </View>
      {banner}
      {form ? <Form secondColumn={isBuilt && secondColumn}>{isBuilt && children}</Form> : children}
      {footer && !isTyping && (
        <View style={styles.footer}>
          <View style={styles.centred}>{footer}</View>
        </View>
      )}
    </View>
  );
}

/** The same tree in one column or two, so that turning the phone loses no edit. @param {{ secondColumn?: Node, children: Node }} props */
export function Form({ secondColumn, children }) {
  const styles = useStyles();
  const isBeside = useIsWide() && Boolean(secondColumn);
  const column = [styles.column, isBeside && styles.half];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.centred, styles.form, isBeside && styles.beside]}
    >
      <View style={column}>{children}</View>
      {secondColumn && <View style={column}>{secondColumn}</View>}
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

/** Fields side by side, each with a `flex`, or one under the other when the text is large. @param {Parameters<typeof Row>[0]} props */
export function FieldRow({ align = 'flex-start', children }) {
  const styles = useStyles();
  const landscape = useIsLandscape();
  const isNarrow = useHasLargeText() && !landscape;
  return (
    <View style={[styles.fields, { alignItems: align }, isNarrow && styles.wrapping]}>
      {Children.map(children, (field, index) => (
        <>
          {isNarrow && index > 0 && <View style={styles.lineBreak} />}
          {field}
        </>
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  bar: {
    minHeight: TARGET + SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.s,
    gap: SPACE.xs,
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  hidden: { display: 'none' },
  title: { flex: 1 },
  indented: { marginLeft: SPACE.m },
  centred: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  form: { gap: SPACE.xl, padding: SPACE.l },
  beside: { flexDirection: 'row', maxWidth: 1.5 * MAX_FORM_WIDTH },
  column: { gap: SPACE.xl },
  fields: { flexDirection: 'row', columnGap: SPACE.s },
  wrapping: { flexWrap: 'wrap' },
  lineBreak: { width: '100%', height: SPACE.m },
  half: { flex: 1 },
  footer: { padding: SPACE.s, borderTopWidth: 1, borderTopColor: colors.rule },
  section: { gap: SPACE.m },
  heading: { paddingBottom: SPACE.xs, borderBottomWidth: 1, borderBottomColor: colors.rule },
}));
