import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { usePalette } from '../../hooks/theme.js';
import { AppText } from '../AppText.js';

const RING = { cx: 26, cy: 26, r: 24, fill: 'none', strokeWidth: 3.5 };
const LENGTH = 2 * Math.PI * RING.r;

export const MatchRing = memo(function MatchRing({ match }) {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={`Match ${match} out of 100`} style={styles.ring}>
      <Svg width={52} height={52} style={styles.arc}>
        <Circle {...RING} stroke={palette.border} />
        <Circle
          {...RING}
          stroke={palette.accent}
          strokeLinecap="round"
          strokeDasharray={`${(LENGTH * match) / 100} ${LENGTH}`}
        />
      </Svg>
      <AppText variant="section" tone="accent" allowFontScaling={false} style={styles.figure}>
        {match}
      </AppText>
      <AppText variant="caption" tone="muted" allowFontScaling={false} style={styles.word}>
        match
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  figure: { lineHeight: 18 },
  word: { fontSize: 10, lineHeight: 12 },
});
