import { RADIUS, SPACE } from '../constants/scales.js';
import { themed } from '../hooks/theme.js';
import { AppText } from './AppText.js';
import { Stack } from './Layout.js';
import { Tappable } from './Tappable.js';

/** With `onPress` the whole card is one button. `listed` gives it the margins of a row in a list. */
export function Card({ listed, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Tappable : Stack;
  return <Container style={[styles.card, listed && styles.listed, style]} {...props} />;
}

/** An inset cell of a card, holding a label and a figure. Cells in a row are equally wide. */
export function Cell({ style, ...props }) {
  return <Stack gap="xs" style={[useStyles().cell, style]} {...props} />;
}

export const Section = ({ title, children }) => (
  <Stack>
    <AppText variant="section" role="heading" aria-level={2}>
      {title}
    </AppText>
    {children}
  </Stack>
);

const useStyles = themed((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  listed: { gap: 10, padding: SPACE.md, marginHorizontal: SPACE.gutter, marginTop: 10 },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    paddingHorizontal: 10,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
  },
}));
