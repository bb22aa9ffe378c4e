import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSpring } from '../hooks/motion.js';

/** The highlight that springs between `count` equal segments. It fills its parent, behind them. */
export function Capsule({ index, count, style }) {
  const [width, setWidth] = useState(0);
  const position = useSpring(index);
  const translateX = position.interpolate({ inputRange: [0, count], outputRange: [0, width] });
  const placed = width ? { transform: [{ translateX }] } : { left: `${(100 * index) / count}%` };
  return (
    <View style={styles.track} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Animated.View style={[styles.capsule, { width: `${100 / count}%` }, placed, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  capsule: { height: '100%' },
});
