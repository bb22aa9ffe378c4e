import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../components/Button.js';
import { DateField } from '../components/forms/DateField.js';
import { FormPage } from '../components/forms/FormPage.js';
import { Labelled } from '../components/forms/Labelled.js';
import { NewTripNotice } from '../components/forms/NewTripNotice.js';
import { TextField } from '../components/forms/TextField.js';
import { Photo } from '../components/journal/Photo.js';
import { Inline } from '../components/Layout.js';
import { Notice } from '../components/Notice.js';
import { Confirm } from '../components/overlays/Confirm.js';
import { LIMITS } from '../constants/records.js';
import { useEntryForm } from '../hooks/useEntryForm.js';
import { formatCount } from '../utils/text.js';
import { EntryPlaceFields } from './sections/EntryPlaceFields.js';

function EntryText({ control, autoFocus }) {
  const { length } = useWatch({ control, name: 'text' }).trim();
  const count = `${formatCount(length)} of ${formatCount(LIMITS.journalText)} characters.`;
  const hint =
    length > LIMITS.journalText ? `${count} Shorten it to save.` : length > 0.9 * LIMITS.journalText && count;
  return (
    <TextField
      multiline
      control={control}
      name="text"
      label="Entry"
      placeholder="What do you want to remember?"
      autoFocus={autoFocus}
      hint={hint}
    />
  );
}

export function EntryScreen({ route }) {
  const { editor, photo, trip, isNewTrip, stored, isDraft, discard, keep } = useEntryForm(route.params ?? {});
  const { control } = editor.form;
  const photoId = useWatch({ control, name: 'photoId' });
  const [deleting, setDeleting] = useState(false);

  const leaving = editor.guard.asking && (
    <Confirm
      title="Leave this entry?"
      text="It isn’t in your journal yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={discard}
      onCancel={editor.guard.stay}
    >
      <Button label="Keep as a draft" onPress={keep} />
    </Confirm>
  );

  function confirmDelete() {
    setDeleting(false);
    editor.remove();
  }

  return (
    <FormPage
      title={stored ? 'Edit entry' : 'New entry'}
      editor={editor}
      submitLabel="Save entry"
      deleteLabel="Delete entry"
      onDelete={stored && (() => setDeleting(true))}
      leaving={leaving}
    >
      {isDraft && <Notice tone="accent" icon="history" text="Here is the draft that you left." />}
      <EntryText control={control} autoFocus={!stored} />
      <Labelled label="Photo" error={photo.error}>
        {photoId ? (
          <>
            <Photo whole id={photoId} />
            <Button
              kind="quiet"
              icon="close"
              label="Remove photo"
              onPress={() => editor.change({ photoId: null })}
            />
          </>
        ) : (
          <Inline>
            <Button
              fill
              kind="secondary"
              icon="camera-outline"
              label="Camera"
              onPress={() => photo.run('camera')}
            />
            <Button
              fill
              kind="secondary"
              icon="image-outline"
              label="Library"
              busy={photo.busy}
              onPress={() => photo.run('library')}
            />
          </Inline>
        )}
      </Labelled>
      <DateField control={control} name="date" label="Date" />
      <EntryPlaceFields editor={editor} trip={trip} />
      {isNewTrip && <NewTripNotice trip={trip} />}
      {deleting && (
        <Confirm
          title="Delete this entry?"
          text="Its text and photo go for good."
          confirmLabel="Delete entry"
          onConfirm={confirmDelete}
          onCancel={() => setDeleting(false)}
        />
      )}
    </FormPage>
  );
}
