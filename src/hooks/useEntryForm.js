import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { selectEntryOpening } from '../store/entryOpening.js';
import { deleteEntry, saveEntry } from '../store/journal.js';
import { drop, editRecords, put, selectRecord } from '../store/records.js';
import { failureShown, toastShown } from '../store/session.js';
import { entrySchema } from '../utils/forms.js';
import { useAction } from './useAction.js';
import { useOpening } from './useOpening.js';
import { useRecordForm } from './useRecordForm.js';
import { useServices } from './useServices.js';

/** Every change is kept as a draft on the device at once, so that nothing is lost if the app is killed. */
export function useEntryForm(params) {
  const dispatch = useDispatch();
  const { photoPicker } = useServices();
  const { defaultValues, ...opening } = useOpening((state, newId) =>
    selectEntryOpening(state, newId, params),
  );
  const stored = useSelector((state) => selectRecord(state, 'journal', defaultValues.id));

  const editor = useRecordForm({
    schema: entrySchema,
    defaultValues,
    isDraft: opening.isDraft,
    async save({ basedOn, ...values }) {
      await dispatch(
        saveEntry(
          opening.trips.find(({ id }) => id === values.tripId),
          { createdAt: Date.now(), ...values },
        ),
      );
      if (params.placeId) dispatch(toastShown('Added to your journal.'));
    },
    remove: () => dispatch(deleteEntry(stored ?? defaultValues)),
  });
  const { control, subscribe, getValues } = editor.form;
  const keepDraft = (marks) => dispatch(editRecords([put('drafts', { ...getValues(), ...marks })]));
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

  const basedOn = useWatch({ control, name: 'basedOn' });
  const isOvertaken = stored && stored.updatedAt !== basedOn && !getValues('text').includes(stored.text);

  return {
    ...opening,
    photo,
    editor: { ...editor, busy: editor.busy || photo.busy },
    discard: () => editor.closeAfter(dropDraft),
    keep: () => editor.closeAfter(() => keepDraft({ parked: true })),
    /** Set when another phone has changed the entry's text since this editing began. */
    keepBothTexts:
      isOvertaken &&
      (() => editor.change({ text: `${stored.text}\n\n${getValues('text')}`, basedOn: stored.updatedAt })),
  };
}
