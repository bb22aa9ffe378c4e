import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { accountSlice } from './account.js';
import { catalogueSlice } from './catalogue.js';
import { positionSlice } from './position.js';
import { preferencesSlice } from './preferences.js';
import { addReactions } from './reactions.js';
import { recordsSlice } from './records.js';
import { sessionSlice } from './session.js';
import { syncSlice } from './sync.js';
import { tonightSlice } from './tonight.js';
import { tripsSlice } from './trips.js';

/** Thunks and reactions reach the outside only through `services`. */
export function createStore(services) {
  const reactions = createListenerMiddleware({ extra: services });
  addReactions(reactions.startListening);
  return configureStore({
    reducer: combineSlices(
      accountSlice,
      catalogueSlice,
      positionSlice,
      preferencesSlice,
      recordsSlice,
      sessionSlice,
      syncSlice,
      tonightSlice,
      tripsSlice,
    ),
    // The two checks walk every record on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(reactions.middleware),
  });
}
