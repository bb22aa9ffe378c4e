import { useWatch } from 'react-hook-form';
import { coversDate, describeTripDates, tripOption } from '../../utils/trips.js';
import { PickSheet } from '../overlays/PickSheet.js';
import { PickField } from './PickField.js';

/** Which trip a record goes in. The last of `trips` is ready-made, and exists only once something is saved in it. */
export function TripField({ control, trips, onPick }) {
  const [tripId, date] = useWatch({ control, name: ['tripId', 'date'] });
  const trip = trips.find(({ id }) => id === tripId);
  const readyMade = trips.at(-1);
  const options = trips.map((one) => ({
    ...tripOption(one),
    ...(one === readyMade && { detail: 'A new trip' }),
  }));
  const hint =
    trip === readyMade
      ? 'Saving starts this trip. You can change its name and dates afterwards.'
      : !coversDate(trip, date) && `The date is outside this trip (${describeTripDates(trip)}).`;
  return (
    <PickField
      label="Trip"
      text={trip.name}
      hint={hint}
      picker={(close) => (
        <PickSheet title="Trip" options={options} pickedKeys={[tripId]} onPick={onPick} onClose={close} />
      )}
    />
  );
}
