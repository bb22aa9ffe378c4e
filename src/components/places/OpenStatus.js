import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/theme.js';
import { AppText } from '../AppText.js';

const DOT_TONES = { open: 'good', closing: 'amber', closed: 'outline', unknown: 'border' };
const TEXT_TONES = { open: 'soft', closing: 'warn' };

export function OpenStatus({ state, text }) {
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: usePalette()[DOT_TONES[state]] }]} />
      <AppText variant="caption" tone={TEXT_TONES[state] ?? 'muted'} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: 4 },
  text: { flexShrink: 1 },
});
