import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

/** Like `useSelector`, but a screen out of sight catches up only when it comes back. */
export function useFocusedSelector(selector) {
  const store = useStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
