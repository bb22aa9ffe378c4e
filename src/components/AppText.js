import { Text } from 'react-native';
import { TYPE } from '../constants/scales.js';
import { themed } from '../hooks/theme.js';

// Type that is large already grows less with the system's text size.
const LARGEST_SCALE = { display: 1.1, question: 1.2, figure: 1.3 };

/** `variant` names a step of the type scale and `tone` a colour of the palette. */
export function AppText({ variant = 'body', tone = 'text', centred, fill, style, ...props }) {
  const type = useType();
  const tones = useTones();
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_SCALE[variant] ?? 2}
      style={[type[variant], tones[tone], centred && type.centred, fill && type.fill, style]}
      {...props}
    />
  );
}

const useType = themed(() => ({ ...TYPE, centred: { textAlign: 'center' }, fill: { flex: 1 } }));

const useTones = themed(({ isDark, ...colours }) =>
  Object.fromEntries(Object.entries(colours).map(([tone, color]) => [tone, { color }])),
);
