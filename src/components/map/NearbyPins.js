import { StyleSheet } from 'react-native';
import { Circle, G, Path, Text } from 'react-native-svg';
import { categoryLook, tint } from '../../constants/palettes.js';
import { FONTS } from '../../constants/scales.js';
import { usePalette } from '../../hooks/theme.js';
import { groupBy } from '../../utils/collections.js';
import { NAME_SIZE, PIN_RADIUS } from '../../utils/nearby.js';
import { Icon } from '../Icon.js';
import { Tappable } from '../Tappable.js';

const dotPath = ({ x, y }) => `M${Math.round(x) - 4} ${Math.round(y)}a4 4 0 1 0 8 0a4 4 0 1 0-8 0`;

export function PinShapes({ pins, dots, selectedId }) {
  const palette = usePalette();
  const colourOf = ({ place }) => palette[categoryLook(place.categoryId).hue];

  function renderPin(pin) {
    const { place, x, y, name } = pin;
    const text = name && {
      x: name.x,
      y: name.top + NAME_SIZE + 1,
      textAnchor: name.anchor,
      fontSize: NAME_SIZE,
      fontFamily: FONTS.medium,
    };
    return (
      <G key={place.id}>
        {place.id === selectedId && (
          <Circle cx={x} cy={y} r={PIN_RADIUS + 8} fill={tint(colourOf(pin), 0.35)} />
        )}
        <Circle cx={x} cy={y} r={PIN_RADIUS} fill={colourOf(pin)} stroke={palette.card} strokeWidth={2} />
        {name && (
          <Text {...text} stroke={palette.card} strokeWidth={3} strokeLinejoin="round">
            {name.text}
          </Text>
        )}
        {name && (
          <Text {...text} testID="pin-name" fill={palette.soft}>
            {name.text}
          </Text>
        )}
      </G>
    );
  }

  return (
    <>
      {[...groupBy(dots, colourOf)].map(([colour, group]) => (
        <Path key={colour} d={group.map(dotPath).join('')} fill={colour} />
      ))}
      {pins.map(renderPin)}
    </>
  );
}

/** Each pin's icon, as a button that a screen reader can reach. The map itself takes taps that only come near. */
export const PinButtons = ({ pins, onPress }) =>
  pins.map(({ place, x, y }) => (
    <Tappable
      key={place.id}
      testID="map-pin"
      label={place.name}
      onPress={() => onPress(place)}
      style={[styles.pin, { left: x - PIN_RADIUS, top: y - PIN_RADIUS }]}
    >
      <Icon name={categoryLook(place.categoryId).icon} size={15} tone="card" />
    </Tappable>
  ));

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: 2 * PIN_RADIUS,
    height: 2 * PIN_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
