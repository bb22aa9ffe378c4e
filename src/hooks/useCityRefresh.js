import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectCityContent } from '../store/catalogue.js';
import { loadCity } from '../store/cityLoading.js';
import { selectCityId } from '../store/preferences.js';
import { toastShown } from '../store/session.js';
import { syncRequested } from '../store/sync.js';

/** What pulling down does on each of a city's tabs. */
export function useCityRefresh() {
  const dispatch = useDispatch();
  const store = useStore();
  const cityId = useSelector(selectCityId);
  return async () => {
    dispatch(syncRequested(0));
    const before = selectCityContent(store.getState());
    await dispatch(loadCity(cityId, { force: true }));
    const failed = selectCityContent(store.getState()) === before;
    dispatch(toastShown(failed ? 'Couldn’t refresh. You’re seeing the copy on this phone.' : 'Up to date.'));
  };
}
