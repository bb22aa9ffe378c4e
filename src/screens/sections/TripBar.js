import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Inline } from '../../components/Layout.js';
import { PickSheet } from '../../components/overlays/PickSheet.js';
import { Tappable } from '../../components/Tappable.js';
import { ROUTES } from '../../constants/routes.js';
import { SIZE, SPACE } from '../../constants/scales.js';
import { selectOnline } from '../../store/session.js';
import { selectTrips, tripChosen } from '../../store/trips.js';
import { dotted } from '../../utils/text.js';
import { describeTripDates, tripOption } from '../../utils/trips.js';

/** The trip selector that Budget and Journal share. */
export function TripBar({ trip }) {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const trips = useSelector(selectTrips);
  const online = useSelector(selectOnline);
  const [choosing, setChoosing] = useState(false);

  function startTrip() {
    setChoosing(false);
    navigate(ROUTES.trip);
  }

  return (
    <Inline style={styles.bar}>
      <Tappable
        label={`Trip: ${trip.name}. Change trip`}
        onPress={() => setChoosing(true)}
        style={styles.selector}
      >
        <Inline gap="xxs">
          <AppText variant="title" numberOfLines={1} style={styles.name}>
            {trip.name}
          </AppText>
          <Icon name="chevron-down" tone="accent" />
        </Inline>
        <AppText variant="caption" tone="muted">
          {dotted(describeTripDates(trip), !online && 'Offline')}
        </AppText>
      </Tappable>
      <IconButton
        icon="pencil-outline"
        label="Edit trip"
        onPress={() => navigate(ROUTES.trip, { tripId: trip.id })}
      />
      {choosing && (
        <PickSheet
          title="Your trips"
          options={trips.map(tripOption)}
          pickedKeys={[trip.id]}
          action={{ label: 'New trip', icon: 'plus', onPress: startTrip }}
          onPick={(id) => dispatch(tripChosen(id))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: SPACE.gutter, paddingRight: 6, paddingBottom: SPACE.xs },
  selector: { flex: 1, minHeight: SIZE.target, justifyContent: 'center' },
  name: { flexShrink: 1 },
});
