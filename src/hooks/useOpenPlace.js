import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../constants/routes.js';

export function useOpenPlace() {
  const navigation = useNavigation();
  return useCallback(
    ({ id, cityId }) => navigation.navigate(ROUTES.place, { cityId, placeId: id }),
    [navigation],
  );
}
