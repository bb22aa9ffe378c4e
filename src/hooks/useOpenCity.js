import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { ROUTES } from '../constants/routes.js';
import { cityChosen } from '../store/preferences.js';

/** Makes a city the app's home, with nothing behind it. */
export function useOpenCity() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useCallback(
    (cityId) => {
      dispatch(cityChosen(cityId));
      navigation.reset({ index: 0, routes: [{ name: ROUTES.city }] });
    },
    [dispatch, navigation],
  );
}
