// A mirror of the open ledger, without its deleted records.
import { createSlice, freeze, original } from '@reduxjs/toolkit';
import { PROFILE_ID, RECORD_KINDS } from '../constants/records.js';
import { groupBy } from '../utils/collections.js';
import { describeFailure } from '../utils/failures.js';
import { plural } from '../utils/text.js';
import { sameVisit, selectOwner, signedOut } from './account.js';
import { toastShown } from './session.js';

const initialState = {
  status: 'loading',
  error: null,
  unsynced: 0,
  byKind: Object.fromEntries(Object.keys(RECORD_KINDS).map((kind) => [kind, {}])),
};

// Plain copies, frozen here: Immer would otherwise visit every record of a kind on each edit.
function applied(byKind, changes) {
  const next = { ...byKind };
  for (const [kind, group] of groupBy(changes, (change) => change.kind)) {
    const byId = { ...byKind[kind] };
    for (const { record } of group) {
      if (record.deleted) delete byId[record.id];
      else byId[record.id] = record;
    }
    next[kind] = freeze(byId);
  }
  return next;
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsOpened: (_, { payload: { changes, unsynced } }) => ({
      status: 'ready',
      error: null,
      unsynced,
      byKind: applied(initialState.byKind, changes),
    }),
    recordsChanged(state, { payload: { changes, unsynced = 0 } }) {
      state.byKind = applied(original(state).byKind, changes);
      state.unsynced = unsynced;
    },
    recordsFailed(state, { payload }) {
      state.status = 'failed';
      state.error = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

const { recordsFailed } = recordsSlice.actions;
export const { recordsOpened, recordsChanged } = recordsSlice.actions;

export const selectRecords = (kind) => (state) => state.records.byKind[kind];
export const selectRecord = (state, kind, id) => state.records.byKind[kind][id];
export const selectProfile = (state) => selectRecord(state, 'profile', PROFILE_ID);
export const selectHomeCurrency = (state) => selectProfile(state)?.homeCurrency;
export const selectRecordsStatus = (state) => state.records.status;
export const selectRecordsError = (state) => state.records.error;
export const selectUnsynced = (state) => state.records.unsynced;

export const put = (kind, record) => ({ kind, record });
export const drop = (kind, id) => put(kind, { id, deleted: true });

/** Resolves once the changes are on the device, and rejects if they couldn't be stored. */
export const editRecords =
  (changes) =>
  (dispatch, getState, { records }) =>
    records.edit(changes);

export const saveProfile = (fields) => (dispatch, getState) =>
  dispatch(editRecords([put('profile', { ...selectProfile(getState()), ...fields, id: PROFILE_ID })]));

export const openRecords =
  () =>
  async (dispatch, getState, { records }) => {
    const owner = selectOwner(getState());
    const isCurrent = sameVisit(getState);
    const tell = (action) => isCurrent() && dispatch(action);
    try {
      const { damaged, ...snapshot } = await records.open(owner, (change) => tell(recordsChanged(change)));
      tell(recordsOpened(snapshot));
      if (damaged)
        tell(
          toastShown(
            `${plural(damaged, 'record')} on this phone couldn’t be read. Everything else is intact.`,
          ),
        );
    } catch (error) {
      tell(recordsFailed(describeFailure(error)));
    }
  };
