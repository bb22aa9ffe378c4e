import { useDispatch, useSelector } from 'react-redux';
import { loadCity } from '../store/cityLoading.js';
import { selectCityId } from '../store/preferences.js';
import { toastShown } from '../store/session.js';
import { syncRequested } from '../store/sync.js';

/** What pulling down does on each of a city's tabs. */
export function useCityRefresh() {
  const dispatch = useDispatch();
  const cityId = useSelector(selectCityId);
  return async () => {
    dispatch(syncRequested(0));
    const error = await dispatch(loadCity(cityId, { force: true }));
    dispatch(toastShown(error ? 'Couldn’t refresh. You’re seeing the copy on this phone.' : 'Up to date.'));
  };
}
