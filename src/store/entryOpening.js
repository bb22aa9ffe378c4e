// What the entry editor opens with: a draft, a stored entry or a blank one.
import { selectCitiesById, selectCity, selectPlace } from './catalogue.js';
import { selectRecord, selectRecords } from './records.js';
import { selectToday } from './session.js';
import { selectChosenTripId, selectTripChoices } from './trips.js';

// An entry carries these names, so that it still reads well after its city locks.
export const cityFields = (city) => ({ cityId: city?.id ?? null, cityName: city?.name ?? null });
export const placeFields = (place) => ({ placeId: place?.id ?? null, placeName: place?.name ?? null });

/** A new entry that the app's end cut short today. One that the user `parked` waits in the Journal instead. */
const selectInterrupted = (state, placeId) =>
  Object.values(selectRecords('drafts')(state)).find(
    (draft) =>
      !draft.parked &&
      !draft.basedOn &&
      draft.date === selectToday(state) &&
      (!placeId || draft.placeId === placeId),
  );

/** `basedOn` is the stamp of the stored entry that the editing started from. */
export function selectEntryOpening(state, newId, { entryId, cityId, placeId }) {
  const stored = selectRecord(state, 'journal', entryId);
  const draft = entryId ? selectRecord(state, 'drafts', entryId) : selectInterrupted(state, placeId);
  const blank = {
    id: newId(),
    tripId: placeId ? null : selectChosenTripId(state),
    text: '',
    date: selectToday(state),
    photoId: null,
    ...cityFields(selectCitiesById(state)[cityId] ?? selectCity(state)),
    ...placeFields(selectPlace(state, cityId, placeId)),
  };
  const { updatedAt, parked, ...values } = draft ?? {
    ...(stored ?? blank),
    basedOn: stored?.updatedAt ?? null,
  };
  const { trips, trip } = selectTripChoices(state, values.tripId, newId());
  return {
    trips,
    isStored: Boolean(stored),
    isDraft: Boolean(draft),
    defaultValues: { ...values, tripId: trip.id },
  };
}
