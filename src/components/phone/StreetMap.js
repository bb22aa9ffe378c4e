import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { categoryLook, tint } from '../../constants/palettes.js';
import { usePalette } from '../../hooks/theme.js';
import { M_PER_DEGREE, WALK_RING_M } from '../../utils/geo.js';
import { MapButtons } from '../map/MapButtons.js';

const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

function regionAround(centre, reach) {
  const latitudeDelta = (2 * reach) / M_PER_DEGREE;
  return {
    ...coordinateOf(centre),
    latitudeDelta,
    longitudeDelta: latitudeDelta / Math.cos((centre.lat * Math.PI) / 180),
  };
}

/** Takes the same props as NearbyMap. Pins are the platform's own: custom views clip or vanish on Android. */
export function StreetMap({ places, centre, reach, position, bottomRoom, buttons, onSelect }) {
  const palette = usePalette();
  const map = useRef(null);
  const scheme = palette.isDark ? 'dark' : 'light';
  const hasPosition = Boolean(position);
  const recentre = () => map.current?.animateToRegion(regionAround(centre, reach));

  // Follows the user once, when the first fix arrives, and then leaves the map to their fingers.
  const followFirstFix = useEffectEvent(recentre);
  useEffect(() => {
    if (hasPosition) followFirstFix();
  }, [hasPosition]);

  return (
    <>
      {/* Android reads the colour scheme and pin colours only when the map is made. */}
      <MapView
        key={scheme}
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={regionAround(centre, reach)}
        userInterfaceStyle={scheme}
        mapPadding={{ top: 0, right: 0, left: 0, bottom: bottomRoom }}
        showsUserLocation={hasPosition}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onSelect(undefined)}
      >
        {position && (
          <Circle
            center={coordinateOf(position)}
            radius={WALK_RING_M}
            strokeWidth={2}
            strokeColor={palette.accent}
            fillColor={tint(palette.accent, 0.08)}
          />
        )}
        {places.map((place) => (
          <Marker
            key={place.id}
            coordinate={coordinateOf(place)}
            pinColor={palette[categoryLook(place.categoryId).hue]}
            accessibilityLabel={place.name}
            stopPropagation
            onPress={() => onSelect(place)}
          />
        ))}
      </MapView>
      <MapButtons columns={[buttons, [{ icon: 'crosshairs-gps', label: 'Recentre', onPress: recentre }]]} />
    </>
  );
}
