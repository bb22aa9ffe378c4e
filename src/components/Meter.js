import { View } from 'react-native';
import { RADIUS } from '../constants/scales.js';
import { themed, usePalette } from '../hooks/theme.js';

/** A bar that repeats a figure shown beside it. `share` runs from 0 to 1. */
export function Meter({ share, tone, thick }) {
  const styles = useStyles();
  const fill = { width: `${Math.min(1, share) * 100}%`, backgroundColor: usePalette()[tone] };
  return (
    <View style={[styles.track, thick && styles.thick]}>
      <View style={[styles.fill, fill]} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: { height: 3, borderRadius: RADIUS.pill, backgroundColor: palette.border },
  thick: { height: 8 },
  fill: { flex: 1, borderRadius: RADIUS.pill },
}));
