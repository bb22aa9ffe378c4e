import { selectIsSignedIn, selectOwner } from './account.js';
import { drop, editRecords, put, selectRecord, selectRecords } from './records.js';
import { selectOnline } from './session.js';
import { dropEntry, saveInTrip } from './trips.js';

const photosShownBy = (state, kinds) =>
  new Set(kinds.flatMap((kind) => Object.values(selectRecords(kind)(state))).map((record) => record.photoId));

// The photo is written with every save, so that an edit that outlives a delete elsewhere keeps it.
export const saveEntry =
  (trip, entry) =>
  async (dispatch, getState, { photoFiles }) => {
    const changes = [put('journal', { ...entry, tripId: trip.id })];
    const replaced = selectRecord(getState(), 'journal', entry.id)?.photoId;
    if (replaced && replaced !== entry.photoId) changes.push(drop('photos', replaced));
    if (entry.photoId && (await photoFiles.uri(entry.photoId)))
      changes.push(put('photos', { id: entry.photoId }));
    await dispatch(saveInTrip(trip, changes));
    // Only now: on a full disk one write can fail for the entry and still remove the draft.
    await dispatch(editRecords([drop('drafts', entry.id)]));
  };

export const deleteEntry = (entry) => editRecords(dropEntry(entry));

/** The photo's address on this phone, fetched first if it was added on another. Null if out of reach. */
export const findPhoto =
  (id) =>
  async (dispatch, getState, { photoFiles, cloudFor }) => {
    const uid = selectOwner(getState());
    const held = await photoFiles.uri(id);
    if (held || !selectIsSignedIn(getState()) || !selectOnline(getState())) return held;
    const data = await cloudFor(uid).fetchPhoto(id);
    if (!data || selectOwner(getState()) !== uid) return null;
    await photoFiles.write(id, data);
    return photoFiles.uri(id);
  };

export const removeUnusedPhotoFiles =
  () =>
  async (dispatch, getState, { photoFiles }) => {
    const ids = await photoFiles.ids();
    const shown = photosShownBy(getState(), ['journal', 'drafts']);
    await Promise.all(
      ids.filter((id) => !shown.has(id) && !selectRecord(getState(), 'photos', id)).map(photoFiles.remove),
    );
  };

/**
 * After a sync, deletes photos whose entry another phone deleted or changed. They take the lowest
 * stamp that will do, so a phone that has saved the photo again since then still wins.
 */
export const dropOrphanPhotos =
  () =>
  async (dispatch, getState, { records }) => {
    const shown = photosShownBy(getState(), ['journal']);
    const orphans = Object.keys(selectRecords('photos')(getState())).filter((id) => !shown.has(id));
    await records.edit(
      orphans.map((id) => drop('photos', id)),
      0,
    );
  };
