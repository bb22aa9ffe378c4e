import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { RADIUS, SIZE } from '../constants/scales.js';
import { themed, usePalette } from '../hooks/theme.js';
import { AppText } from './AppText.js';
import { Capsule } from './Capsule.js';
import { Tappable } from './Tappable.js';

export function Segmented({ label, options, value, onChange }) {
  const styles = useStyles();
  const palette = usePalette();
  const narrow = useSafeAreaFrame().width < 360;
  const index = options.findIndex((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {index >= 0 && (
        <Capsule
          index={index}
          count={options.length}
          style={[styles.capsule, { backgroundColor: palette[options[index].tone ?? 'accent'] }]}
        />
      )}
      {options.map((option, at) => (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={at === index}
          label={option.label}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <AppText
            variant={narrow ? 'caption' : 'label'}
            tone={at === index ? 'card' : 'soft'}
            centred
            maxFontSizeMultiplier={narrow ? 1.15 : 1.3}
          >
            {option.label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  control: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  capsule: { borderRadius: RADIUS.control - 1 },
  segment: { flex: 1, minHeight: SIZE.target, justifyContent: 'center' },
}));
