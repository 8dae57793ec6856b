import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Dialog from 'react-native-dialog';
import { Button } from './Button';
import { HaltButton } from './HaltButton';
import { Text } from './Text';
import { makeStyles, RADIUS, SPACE } from './theme';

/** Passed on to the modal, though the library's types leave it out. iOS would otherwise turn to portrait. */
const MODAL_PROPS = { supportedOrientations: ['portrait', 'landscape'] };

/**
 * A question with two answers, or a notice with one when `onCancel` is left out.
 * @param {{ visible: boolean, title: string, text?: string, confirmLabel: string, cancelLabel?: string, danger?: boolean, onConfirm: () => void, onCancel?: () => void, children?: import('react').ReactNode }} props
 */
export function ConfirmDialog({
  visible,
  title,
  text,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  if (!visible) return null;
  return (
    <Dialog.Container
      visible
      onRequestClose={onCancel ?? onConfirm}
      {...MODAL_PROPS}
      blurComponentIOS={<View />}
      headerStyle={styles.noHeader}
      contentStyle={{
        ...styles.dialog,
        width: Math.min(400 * Math.max(1, fontScale), width - 2 * SPACE.l),
        maxHeight: height - 3 * SPACE.xl,
      }}
    >
      <ScrollView style={styles.scroll} contentContainerStyle={styles.words} keyboardShouldPersistTaps="handled">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {!!text && <Text>{text}</Text>}
        {children}
      </ScrollView>
      <View style={styles.answers}>
        <HaltButton style={styles.answer} />
        {onCancel && <Button label={cancelLabel ?? t('common.cancel')} onPress={onCancel} style={styles.answer} />}
        <Button kind={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} style={styles.answer} />
      </View>
    </Dialog.Container>
  );
}

const useStyles = makeStyles(colors => ({
  dialog: {
    margin: 0,
    padding: SPACE.l,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
  },
  noHeader: { display: 'none' },
  scroll: { flexGrow: 0 },
  words: { gap: SPACE.s },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s, marginTop: SPACE.l },
  answer: { flexGrow: 1, maxWidth: '100%' },
}));
