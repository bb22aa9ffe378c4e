import { useWindowDimensions } from 'react-native';
import { tint } from '../constants/palettes.js';
import { RADIUS, SIZE, SPACE } from '../constants/scales.js';
import { themed } from '../hooks/theme.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Inline, Stack } from './Layout.js';
import { Tappable } from './Tappable.js';
import { Tile } from './Tile.js';

/** An answer as a chip. A `locked` one still takes a tap, so that it can say what unlocks it. */
export function Choice({ label, icon, hue, on, locked, role = 'checkbox', onPress }) {
  const styles = useStyles();
  const [mark, tone] = locked ? ['lock', 'paid'] : on ? ['check', 'accent'] : [icon, hue];
  return (
    <Tappable
      role={role}
      aria-checked={on}
      label={locked ? `${label}, locked, needs Insider` : label}
      onPress={onPress}
      style={[styles.choice, on && styles.on]}
    >
      {mark && <Icon name={mark} size={16} tone={tone} />}
      <AppText variant="label" tone={locked ? 'muted' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** One of a few answers, with a line of explanation. */
export function ChoiceCard({ label, detail, lead, on, onPress }) {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={on}
      label={`${label}. ${detail}`}
      onPress={onPress}
      style={on && styles.on}
    >
      <Inline gap="md">
        {lead}
        <Stack gap="xxs" fill>
          <AppText variant="title">{label}</AppText>
          <AppText variant="meta" tone="soft">
            {detail}
          </AppText>
        </Stack>
        <Icon name={on ? 'check-circle' : 'circle-outline'} size={22} tone={on ? 'accent' : 'outline'} />
      </Inline>
    </Card>
  );
}

/** An answer as half a row of a grid, or a whole one when text is large. */
export function ChoiceTile({ label, icon, hue, on, onPress }) {
  const styles = useStyles();
  return (
    <Card
      role="checkbox"
      aria-checked={on}
      label={label}
      onPress={onPress}
      style={[
        styles.tile,
        { minWidth: Math.min(280, 136 * useWindowDimensions().fontScale) },
        on && styles.on,
      ]}
    >
      <Tile icon={on ? 'check' : icon} hue={on ? 'accent' : hue} size={40} />
      <AppText variant="label" fill>
        {label}
      </AppText>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',

    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: 10,
    paddingRight: SPACE.xs,
  },

  choice: {
    minHeight: SIZE.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md - 1,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  label: { flexShrink: 1 },
  on: { borderColor: palette.accent, backgroundColor: tint(palette.accent, 0.12) },
}));
