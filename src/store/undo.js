import { createAction } from '@reduxjs/toolkit';
import { drop, editRecords, put, selectRecord } from './records.js';
import { selectToast, toastShown } from './session.js';

/** Its payload is the changes that put things back. */
export const undoRequested = createAction('records/undoRequested');

export const selectOffersUndo = (state) => undoRequested.match(selectToast(state)?.button?.action);

export const deleteWithUndo = (kind, id, message) => async (dispatch, getState) => {
  const record = selectRecord(getState(), kind, id);
  if (!record) return;
  await dispatch(editRecords([drop(kind, id)]));
  dispatch(toastShown(message, { label: 'Undo', action: undoRequested([put(kind, record)]) }));
};
