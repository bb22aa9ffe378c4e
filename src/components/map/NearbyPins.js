import { StyleSheet } from 'react-native';
import { Circle, G, Path, Text } from 'react-native-svg';
import { categoryLook, tint } from '../../constants/palettes.js';
import { FONTS } from '../../constants/scales.js';
import { usePalette } from '../../hooks/theme.js';
import { groupBy } from '../../utils/collections.js';
import { NAME_SIZE, PIN_RADIUS } from '../../utils/nearby.js';
import { Icon } from '../Icon.js';
import { Tappable } from '../Tappable.js';

const dotPath = ({ x, y }, r) =>
  `M${Math.round(x) - r} ${Math.round(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0-${2 * r} 0`;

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
        <Circle cx={x} cy={y} r={PIN_RADIUS} fill={colourOf(pin)} stroke={palette.page} strokeWidth={2} />
        {name && (
          <Text {...text} stroke={palette.page} strokeWidth={3} strokeLinejoin="round">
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
        <Path key={colour} d={group.map((dot) => dotPath(dot, 4)).join('')} fill={colour} />
      ))}
      {pins
        .filter(({ x, y, spot }) => x !== spot.x || y !== spot.y)
        .map(({ x, y, spot }) => (
          <Path
            key={spot.place.id}
            d={`M${x} ${y}L${spot.x} ${spot.y}${dotPath(spot, 2)}`}
            stroke={colourOf(spot)}
            strokeWidth={1.5}
            fill={colourOf(spot)}
          />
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
