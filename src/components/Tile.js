import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '../constants/palettes.js';
import { RADIUS, SIZE } from '../constants/scales.js';
import { usePalette } from '../hooks/theme.js';
import { Icon } from './Icon.js';

/** An icon on a tint of its hue. */
export const Tile = memo(function Tile({ icon, hue, size = SIZE.target }) {
  const backgroundColor = tint(usePalette()[hue]);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} tone={hue} size={size / 2} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
});
