import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../constants/scales.js';

/** Distances from the bottom edge: clear of the system's bar, and clear of the floating tab bar too. */
export function useBottomRoom() {
  const aboveSystem = Math.max(useSafeAreaInsets().bottom + SPACE.xs, SPACE.md);
  return { aboveSystem, aboveTabs: aboveSystem + SIZE.tabBar + SPACE.md };
}
