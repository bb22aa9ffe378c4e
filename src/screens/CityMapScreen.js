import { PortalProvider } from '@gorhom/portal';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useDispatch, useSelector } from 'react-redux';
import { Legend } from '../components/map/Legend.js';
import { NearbyMap } from '../components/map/NearbyMap.js';
import { PinCard } from '../components/map/PinCard.js';
import { SPACE } from '../constants/scales.js';
import { themed } from '../hooks/theme.js';
import { useBottomRoom } from '../hooks/useBottomRoom.js';
import { useFocusedSelector } from '../hooks/useFocusedSelector.js';
import { useOpenPlace } from '../hooks/useOpenPlace.js';
import { useServices } from '../hooks/useServices.js';
import { selectCity, selectIndex } from '../store/catalogue.js';
import { positionWanted } from '../store/position.js';
import { selectShortlist, selectViewpoint } from '../store/ranking.js';
import { selectOnline } from '../store/session.js';
import { firstReach } from '../utils/nearby.js';
import { summarisePlace } from '../utils/placeSummary.js';
import { LocationNotice } from './sections/notices.js';
import { NoMatches, PlaceControls } from './sections/PlaceControls.js';

export function CityMapScreen() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const openPlace = useOpenPlace();
  const { aboveTabs } = useBottomRoom();
  const [StreetMap] = useState(useServices().getStreetMap);
  const city = useSelector(selectCity);
  const { categories } = useSelector(selectIndex);
  const rows = useFocusedSelector(selectShortlist);
  const viewpoint = useFocusedSelector(selectViewpoint);
  const [selectedId, setSelectedId] = useState();
  const [wantsStreets, setWantsStreets] = useState(true);
  const [legendOpen, setLegendOpen] = useState(false);

  // This tab is drawn before it is seen. Only a visit may ask for location or fetch map tiles.
  const [visited, setVisited] = useState(false);
  useFocusEffect(useCallback(() => setVisited(true), []));
  const hasStreets = useSelector(selectOnline) && visited && Boolean(StreetMap);
  useEffect(() => {
    if (visited) dispatch(positionWanted({ ask: true }));
  }, [dispatch, visited]);

  const { position } = viewpoint;
  const centre = position ?? city;
  const places = useMemo(() => rows.map(({ place }) => place), [rows]);
  const selected = places.find(({ id }) => id === selectedId);
  const MapView = hasStreets && wantsStreets ? StreetMap : NearbyMap;
  const buttons = [
    { icon: 'format-list-bulleted-type', label: 'Legend', onPress: () => setLegendOpen(true) },
  ];
  if (hasStreets) {
    const other = wantsStreets
      ? { icon: 'radar', label: 'Show the Nearby view' }
      : { icon: 'road-variant', label: 'Show streets' };
    buttons.push({ ...other, onPress: () => setWantsStreets(!wantsStreets) });
  }

  return (
    <GestureHandlerRootView>
      <PortalProvider>
        <PlaceControls />
        <LocationNotice />
        {places.length ? (
          <View style={styles.map}>
            <MapView
              places={places}
              centre={centre}
              reach={firstReach(centre, places, Boolean(position))}
              position={position}
              selectedId={selectedId}
              bottomRoom={aboveTabs}
              buttons={buttons}
              onSelect={(place) => setSelectedId(place?.id)}
            />
            {selected && (
              <PinCard
                place={selected}
                summary={summarisePlace(selected, city.timezone, viewpoint)}
                bottomRoom={aboveTabs}
                onOpen={() => openPlace(selected)}
                onClose={() => setSelectedId()}
              />
            )}
          </View>
        ) : (
          <NoMatches />
        )}
        {legendOpen && <Legend categories={categories} onClose={() => setLegendOpen(false)} />}
      </PortalProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themed((palette) => ({
  map: {
    flex: 1,
    marginTop: SPACE.xs,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
