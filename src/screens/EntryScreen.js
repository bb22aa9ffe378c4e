import { useWatch } from 'react-hook-form';
import { Button } from '../components/Button.js';
import { DateField } from '../components/forms/DateField.js';
import { FormPage } from '../components/forms/FormPage.js';
import { Labelled } from '../components/forms/Labelled.js';
import { TextField } from '../components/forms/TextField.js';
import { TripField } from '../components/forms/TripField.js';
import { Photo } from '../components/journal/Photo.js';
import { Inline } from '../components/Layout.js';
import { Notice } from '../components/Notice.js';
import { Confirm } from '../components/overlays/Confirm.js';
import { LIMITS } from '../constants/records.js';
import { useEntryForm } from '../hooks/useEntryForm.js';
import { formatCount } from '../utils/text.js';
import { EntryPlaceFields } from './sections/EntryPlaceFields.js';

const DELETION = {
  label: 'Delete entry',
  title: 'Delete this entry?',
  text: 'Its text and photo go for good.',
};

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
  const { editor, photo, trips, keepBothTexts, isStored, isDraft, discard, keep } = useEntryForm(
    route.params ?? {},
  );
  const { control } = editor.form;
  const [photoId, tripId] = useWatch({ control, name: ['photoId', 'tripId'] });

  const leaving = editor.guard.asking && (
    <Confirm
      title="Leave this entry?"
      text="What you have just written isn’t saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={discard}
      onCancel={editor.guard.stay}
    >
      <Button label="Keep as a draft" onPress={keep} />
    </Confirm>
  );

  return (
    <FormPage
      title={isStored ? 'Edit entry' : 'New entry'}
      editor={editor}
      submitLabel="Save entry"
      deletion={isStored && DELETION}
      leaving={leaving}
    >
      {isDraft && <Notice tone="accent" icon="history" text="Here is the draft that you left." />}
      {keepBothTexts && (
        <Notice
          role="alert"
          tone="warn"
          text="This entry has changed on another phone. Saving replaces that text."
          action={{ label: 'Keep both', onPress: keepBothTexts }}
        />
      )}
      <EntryText control={control} autoFocus={!isStored} />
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
      <EntryPlaceFields editor={editor} trip={trips.find(({ id }) => id === tripId)} />
      <TripField control={control} trips={trips} onPick={(id) => editor.change({ tripId: id })} />
    </FormPage>
  );
}
