import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/scales.js';
import { themed } from '../hooks/theme.js';
import { plural } from '../utils/text.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';

/** A filter, filled solid when on. Without a `value` it is a plain button. `onPress` gets its `value`. */
export const Chip = memo(function Chip({ value, label, count, icon, hue, on, onPress }) {
  const styles = useStyles();
  const spoken = count === undefined ? label : `${label}, ${plural(count, 'place')}`;
  return (
    <Tappable
      {...(value && { role: 'checkbox', 'aria-checked': on })}
      label={spoken}
      onPress={() => onPress(value)}
      style={styles.target}
    >
      <View style={[styles.chip, on && styles.on]}>
        <Icon name={icon} size={15} tone={on ? 'onAccent' : hue} />
        <AppText variant="label" tone={on ? 'onAccent' : 'soft'}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="meta" tone={on ? 'onAccent' : 'muted'}>
            {count}
          </AppText>
        )}
      </View>
    </Tappable>
  );
});

const useStyles = themed((palette) => ({
  target: { minHeight: SIZE.target, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACE.md - 1,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  on: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
