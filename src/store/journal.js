import { failure } from '../utils/failures.js';
import { sameVisit, selectOwner } from './account.js';
import { drop, editRecords, put, selectRecord, selectRecords } from './records.js';
import { selectCanSync } from './sync.js';
import { dropEntry, saveInTrip } from './trips.js';

const photosShownBy = (state, kinds) =>
  new Set(kinds.flatMap((kind) => Object.values(selectRecords(kind)(state))).map((record) => record.photoId));

// The photo is written with every save, so that an edit that outlives a delete elsewhere keeps it.
export const saveEntry =
  (trip, entry) =>
  async (dispatch, getState, { photoFiles }) => {
    const isCurrent = sameVisit(getState);
    const hasFile = entry.photoId && (await photoFiles.uri(entry.photoId));
    if (!isCurrent()) throw failure('records/closed');
    const { photoId: before, updatedAt } = selectRecord(getState(), 'journal', entry.id) ?? {};
    // In this order, a write cut short leaves no entry without its photo. The photo starts from the
    // entry's stamp, so that it wins wherever the entry does.
    const changes = [
      hasFile && put('photos', { id: entry.photoId, updatedAt }),
      put('journal', { ...entry, tripId: trip.id }),
      before && before !== entry.photoId && drop('photos', before),
    ].filter(Boolean);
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
    const isCurrent = sameVisit(getState);
    const held = await photoFiles.uri(id);
    if (held || !selectCanSync(getState())) return held;
    const data = await cloudFor(uid).fetchPhoto(id);
    if (!data || !isCurrent()) return null;
    await photoFiles.write(id, data);
    return photoFiles.uri(id);
  };

/** A file may be the only copy, so it goes only when nothing stored on this phone mentions it. */
export const removeUnusedPhotoFiles =
  () =>
  async (dispatch, getState, { photoFiles, records }) => {
    const isCurrent = sameVisit(getState);
    function unusedOf(ids) {
      const shown = photosShownBy(getState(), ['journal', 'drafts']);
      return ids.filter((id) => !shown.has(id) && !selectRecord(getState(), 'photos', id));
    }
    const unused = unusedOf(await photoFiles.ids());
    if (!unused.length) return;
    const kept = await records.mentionedElsewhere(selectOwner(getState()), unused);
    if (!isCurrent()) return;
    // One that can't be removed now is found again next time.
    await Promise.allSettled(unusedOf(unused.filter((id) => !kept.includes(id))).map(photoFiles.remove));
  };

/**
 * After a sync, deletes photos whose entry another phone deleted or changed. They take the lowest
 * stamp that will do, so a phone that has saved the photo again since then still wins.
 */
export const dropOrphanPhotos =
  () =>
  async (dispatch, getState, { records }) => {
    const shown = photosShownBy(getState(), ['journal']);
    const tombstones = Object.values(selectRecords('photos')(getState()))
      .filter(({ id }) => !shown.has(id))
      .map(({ id, updatedAt }) => put('photos', { id, deleted: true, updatedAt: updatedAt + 1 }));
    // The user didn't ask for this, and the next sync tries again.
    await records.merge(tombstones).catch(() => {});
  };
