import { Text } from './Text';
import { BAR_TEXT_SCALE, makeStyles, SPACE } from './theme';

/** A line that says what the list or the map below it holds. @param {{text: string}} props */
export function ListHeading({ text }) {
  const styles = useStyles();
  return (
    <Text variant="caption" color="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.heading}>
      {text}
    </Text>
  );
}

const useStyles = makeStyles(colors => ({
  heading: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
}));
