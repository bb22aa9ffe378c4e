import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/scales.js';

/** `gap` names a step of the space scale. */
export const Stack = ({ gap = 'md', fill, style, ...props }) => (
  <View style={[gaps[gap], fill && styles.fill, style]} {...props} />
);

export const Inline = ({ gap = 'sm', wrap, stretch, style, ...props }) => (
  <Stack
    gap={gap}
    style={[styles.inline, wrap && styles.wrap, stretch && styles.stretch, style]}
    {...props}
  />
);

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  stretch: { alignItems: 'stretch' },
});
