import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { CitySheet } from '../components/cities/CitySheet.js';
import { DateField } from '../components/forms/DateField.js';
import { FormPage } from '../components/forms/FormPage.js';
import { PickField } from '../components/forms/PickField.js';
import { TextField } from '../components/forms/TextField.js';
import { useOpening } from '../hooks/useOpening.js';
import { useRecordForm } from '../hooks/useRecordForm.js';
import { selectCitiesById } from '../store/catalogue.js';
import { selectWanderer } from '../store/plans.js';
import {
  deleteTrip,
  saveTrip,
  selectEntriesOf,
  selectExpensesOf,
  selectNewTrip,
  selectTripById,
} from '../store/trips.js';
import { isCityLocked } from '../utils/access.js';
import { toggled } from '../utils/collections.js';
import { tripSchema } from '../utils/forms.js';
import { amountText, parseAmount } from '../utils/money.js';
import { plural } from '../utils/text.js';

export function TripScreen({ route }) {
  const dispatch = useDispatch();
  const tripId = route.params?.tripId;
  const trip = useOpening((state, newId) => selectTripById(state, tripId) ?? selectNewTrip(state, newId()));
  const cities = useSelector(selectCitiesById);
  const wanderer = useSelector(selectWanderer);
  const expenses = useSelector((state) => selectExpensesOf(state, trip.id).length);
  const entries = useSelector((state) => selectEntriesOf(state, trip.id).length);
  const editor = useRecordForm({
    schema: tripSchema,
    defaultValues: { ...trip, dailyLimit: trip.dailyLimit ? amountText(trip.dailyLimit, trip.currency) : '' },
    save: (values) =>
      dispatch(
        saveTrip({ ...values, dailyLimit: parseAmount(values.dailyLimit, trip.currency).hundredths ?? null }),
      ),
    remove: () => dispatch(deleteTrip(trip.id)),
  });
  const { control, formState } = editor.form;
  const [cityIds, startDate] = useWatch({ control, name: ['cityIds', 'startDate'] });

  const pickCities = (close) => (
    <CitySheet
      several
      title="Cities"
      cities={cities}
      isLocked={(city) => isCityLocked(city, wanderer)}
      firstIds={trip.cityIds}
      pickedKeys={cityIds}
      action={{ label: 'Done', onPress: close }}
      onPick={(id) => editor.change({ cityIds: toggled(cityIds, id) })}
      onClose={close}
    />
  );

  const deletion = tripId && {
    label: 'Delete trip',
    title: `Delete ${trip.name}?`,
    text: `${plural(expenses, 'expense')} and ${plural(entries, 'journal entry', 'journal entries')} go with it. This can’t be undone.`,
  };

  return (
    <FormPage
      title={tripId ? 'Edit trip' : 'New trip'}
      editor={editor}
      submitLabel="Save trip"
      deletion={deletion}
    >
      <TextField control={control} name="name" label="Name" selectTextOnFocus={!tripId} />
      <PickField
        label="Cities"
        text={cityIds.flatMap((id) => cities[id]?.name ?? []).join(', ')}
        placeholder="None yet"
        picker={pickCities}
        hint="Unlocked cities download now, so they work when you land."
        error={formState.errors.cityIds?.message}
      />
      <DateField control={control} name="startDate" label="Start" />
      <DateField
        control={control}
        name="endDate"
        label="End"
        placeholder="Open-ended"
        suggested={startDate}
      />
      <TextField
        control={control}
        name="dailyLimit"
        label={`Daily limit in ${trip.currency}`}
        hint="Optional. A day turns amber at 80% of it."
        inputMode="decimal"
      />
    </FormPage>
  );
}
