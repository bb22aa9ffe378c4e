import { useEffect, useEffectEvent, useRef, useState } from 'react';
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

function Streets({ scheme, places, centre, reach, position, bottomRoom, buttons, onSelect }) {
  const palette = usePalette();
  const map = useRef(null);
  // Until its map is ready, Android drops camera moves and crashes on a change of padding.
  const [isReady, setIsReady] = useState(false);
  const hasPosition = Boolean(position);
  const recentre = () => map.current?.animateToRegion(regionAround(centre, reach));

  // Follows the user once, when the first fix arrives, and then leaves the map to their fingers.
  const followFirstFix = useEffectEvent(recentre);
  useEffect(() => {
    if (isReady && hasPosition) followFirstFix();
  }, [isReady, hasPosition]);

  return (
    <>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={regionAround(centre, reach)}
        userInterfaceStyle={scheme}
        onMapReady={() => setIsReady(true)}
        mapPadding={isReady ? { top: 0, right: 0, left: 0, bottom: bottomRoom } : undefined}
        showsUserLocation={isReady && hasPosition}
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
            // Screen readers take a pin's name from its title alone.
            title={place.name}
            stopPropagation
            onPress={() => onSelect(place)}
          />
        ))}
      </MapView>
      <MapButtons columns={[buttons, [{ icon: 'crosshairs-gps', label: 'Recentre', onPress: recentre }]]} />
    </>
  );
}

/** Takes the same props as NearbyMap. Pins are the platform's own: custom views clip or vanish on Android. */
export function StreetMap(props) {
  const scheme = usePalette().isDark ? 'dark' : 'light';
  // Android reads the colour scheme only when the map is made.
  return <Streets key={scheme} scheme={scheme} {...props} />;
}
