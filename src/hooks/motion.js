import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

export const NATIVE_DRIVER = Platform.OS !== 'web';

export function useReducedMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((enabled) => enabled && setReduced(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

/** An animated value that springs after `target`. */
export function useSpring(target) {
  const [value] = useState(() => new Animated.Value(target));
  const reduced = useReducedMotion();
  useEffect(() => {
    if (reduced) value.setValue(target);
    else
      Animated.spring(value, {
        toValue: target,
        speed: 18,
        bounciness: 4,
        useNativeDriver: NATIVE_DRIVER,
      }).start();
  }, [reduced, target, value]);
  return value;
}
