import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { selectCitiesById, selectCity, selectContentOf } from '../store/catalogue.js';
import { deleteEntry, saveEntry } from '../store/journal.js';
import { drop, editRecords, put, selectRecord, selectRecords } from '../store/records.js';
import { failureShown, toastShown } from '../store/session.js';
import { selectToday, selectTripFor } from '../store/trips.js';
import { entrySchema } from '../utils/forms.js';
import { useAction } from './useAction.js';
import { useOpening } from './useOpening.js';
import { useRecordForm } from './useRecordForm.js';
import { useServices } from './useServices.js';

// An entry carries these names, so that it still reads well after its city locks.
export const cityFields = (city) => ({ cityId: city?.id ?? null, cityName: city?.name ?? null });
export const placeFields = (place) => ({ placeId: place?.id ?? null, placeName: place?.name ?? null });

function readOpening(state, newId, { entryId, cityId, placeId }) {
  const stored = selectRecord(state, 'journal', entryId);
  const isUnfinished = (draft) =>
    !selectRecord(state, 'journal', draft.id) && (!placeId || draft.placeId === placeId);
  const draft = entryId
    ? selectRecord(state, 'drafts', entryId)
    : Object.values(selectRecords('drafts')(state)).find(isUnfinished);
  const { updatedAt, ...values } = draft ??
    stored ?? {
      id: newId(),
      text: '',
      date: selectToday(state),
      photoId: null,
      ...cityFields(selectCitiesById(state)[cityId] ?? selectCity(state)),
      ...placeFields(selectContentOf(state, cityId)?.places.find(({ id }) => id === placeId)),
    };
  const home = selectTripFor(state, values.tripId, newId);
  return { ...home, stored, isDraft: Boolean(draft), defaultValues: { ...values, tripId: home.trip.id } };
}

/** Every change is kept as a draft on the device at once, so that nothing is lost if the app is killed. */
export function useEntryForm(params) {
  const dispatch = useDispatch();
  const { photoPicker } = useServices();
  const { defaultValues, ...opening } = useOpening((state, newId) => readOpening(state, newId, params));

  const editor = useRecordForm({
    schema: entrySchema,
    defaultValues,
    isDraft: opening.isDraft,
    async save(values) {
      await dispatch(saveEntry(opening.trip, { createdAt: Date.now(), ...values }));
      if (params.placeId) dispatch(toastShown('Added to your journal.'));
    },
    remove: () => dispatch(deleteEntry(opening.stored)),
  });
  const { subscribe, getValues } = editor.form;
  const keepDraft = () => dispatch(editRecords([put('drafts', getValues())]));
  const dropDraft = () => dispatch(editRecords([drop('drafts', defaultValues.id)]));

  const photo = useAction(async (source) => {
    // Android may end the app while the picker is open.
    if (source !== 'interrupted') await keepDraft();
    let photoId;
    try {
      photoId = await photoPicker[source]();
    } finally {
      editor.change({ photoId: photoId ?? getValues('photoId') });
    }
  });

  const mirror = useEffectEvent(() => {
    const isChanged = Object.entries(getValues()).some(([name, value]) => value !== defaultValues[name]);
    (isChanged || opening.isDraft ? keepDraft() : dropDraft()).catch((error) =>
      dispatch(failureShown(error)),
    );
  });
  useEffect(() => subscribe({ formState: { values: true }, callback: () => mirror() }), [subscribe]);

  const recoverPhoto = useEffectEvent(() => opening.isDraft && photo.run('interrupted'));
  useEffect(() => {
    recoverPhoto();
  }, []);

  return {
    ...opening,
    editor,
    photo,
    discard: () => editor.closeAfter(dropDraft),
    keep: () => editor.closeAfter(keepDraft),
  };
}
