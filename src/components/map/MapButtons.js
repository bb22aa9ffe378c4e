import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/scales.js';
import { IconButton } from '../Button.js';

const PITCH = SIZE.target + SPACE.xs;

/** The room that each column takes, which names and pins keep clear of. */
export const mapButtonsBox = (columns, size) =>
  columns.map((buttons, at) => {
    const right = size.width - SPACE.sm - PITCH * (columns.length - 1 - at);
    return { left: right - PITCH, right, top: 0, bottom: SPACE.sm + PITCH * buttons.length };
  });

/** Columns of round buttons in the map's top right corner. */
export const MapButtons = ({ columns }) => (
  <View style={styles.corner}>
    {columns.map((buttons) => (
      <View key={buttons[0].label} style={styles.column}>
        {buttons.map((button) => (
          <IconButton key={button.label} floating {...button} />
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
  column: { gap: SPACE.xs },
});
