import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Svg } from 'react-native-svg';
import { SPACE } from '../../constants/scales.js';
import { themed } from '../../hooks/theme.js';
import {
  boxAround,
  cameraAround,
  cameraFor,
  layOutPlaces,
  panned,
  placeAt,
  project,
  zoomed,
} from '../../utils/nearby.js';
import { Chip } from '../Chip.js';
import { MapButtons, mapButtonsBox } from './MapButtons.js';
import { Bearings, NearbyBackdrop, NORTH_BOX, ringLabelBox, scaleBox } from './NearbyBackdrop.js';
import { PinButtons, PinShapes } from './NearbyPins.js';

function Chart({ places, centre, reach, position, selectedId, buttons, onSelect, size }) {
  const styles = useStyles();
  const [moved, setMoved] = useState(null);
  // A drag that starts on a pin ends on it too, which must not count as a press.
  const [dragged, setDragged] = useState(false);
  const home = cameraFor(reach, size);
  const camera = moved ?? home;
  const move = (change) => setMoved((current) => change(current ?? home));
  const zoom = (factor) => move((current) => zoomed(current, factor));

  const columns = [
    buttons,
    [
      { icon: 'crosshairs-gps', label: 'Recentre', onPress: () => setMoved(null) },
      { icon: 'plus', label: 'Zoom in', onPress: () => zoom(1.8) },
      { icon: 'minus', label: 'Zoom out', onPress: () => zoom(1 / 1.8) },
    ],
  ];
  const origin = project({ east: 0, north: 0 }, camera, size);
  const reserved = [
    NORTH_BOX,
    scaleBox(size),
    { ...scaleBox(size), left: size.width - 150, right: size.width },
    ...mapButtonsBox(columns, size),
  ];
  if (position) reserved.push(boxAround(origin, 7), ringLabelBox(origin, camera));
  const selectedFirst = [...places].sort((a, b) => (b.id === selectedId) - (a.id === selectedId));
  const { pins, dots } = layOutPlaces(selectedFirst, { centre, camera, size, reserved });
  const beyond = places.length - pins.length - dots.length;

  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .onBegin(() => setDragged(false))
        .onStart(() => setDragged(true))
        .onChange(({ changeX, changeY }) => move((current) => panned(current, changeX, changeY))),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => zoom(scaleChange)),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .onStart((tap) => onSelect(placeAt([...pins, ...dots], tap))),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Svg aria-hidden width="100%" height="100%">
            <NearbyBackdrop origin={origin} camera={camera} size={size} hasPosition={Boolean(position)} />
            <PinShapes pins={pins} dots={dots} selectedId={selectedId} />
            <Bearings camera={camera} size={size} />
          </Svg>
          <PinButtons pins={pins} onPress={(place) => (dragged ? setDragged(false) : onSelect(place))} />
        </View>
      </GestureDetector>
      <MapButtons columns={columns} />
      {beyond > 0 && (
        <View style={[styles.beyond, { top: size.height - 42 }]}>
          <Chip
            label={`${beyond} further out`}
            icon="arrow-expand"
            onPress={() => setMoved(cameraAround(centre, places, size))}
          />
        </View>
      )}
    </>
  );
}

/**
 * A map to true scale that needs no tiles. It takes the street map's props: `places` best first, the
 * `centre` and `reach` to open on, the user's `position` or null, and `bottomRoom` under the tab bar.
 */
export function NearbyMap({ bottomRoom, ...props }) {
  const styles = useStyles();
  const [frame, setFrame] = useState(null);
  return (
    <View
      testID="nearby-map"
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setFrame(layout)}
    >
      {frame && <Chart {...props} size={{ width: frame.width, height: frame.height - bottomRoom }} />}
    </View>
  );
}

const useStyles = themed(() => ({
  fill: { flex: 1 },
  beyond: { position: 'absolute', right: SPACE.md },
}));
