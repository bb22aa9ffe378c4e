import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/scales.js';
import { themed } from '../../hooks/theme.js';
import { AppText } from '../AppText.js';
import { Inline } from '../Layout.js';

export function QuizProgress({ index, count }) {
  const styles = useStyles();
  return (
    <Inline
      gap="xs"
      accessible
      role="progressbar"
      aria-label={`Question ${index + 1} of ${count}`}
      style={styles.progress}
    >
      {Array.from({ length: count }, (_, at) => (
        <View key={at} style={[styles.segment, at <= index && styles.reached]} />
      ))}
      <AppText variant="label" tone="muted" style={styles.count}>{`${index + 1}/${count}`}</AppText>
    </Inline>
  );
}

const useStyles = themed((palette) => ({
  progress: { paddingLeft: SPACE.xs, paddingRight: 10 },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: palette.border },
  reached: { backgroundColor: palette.accent },
  count: { marginLeft: SPACE.sm },
}));
