import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { MOTION_MS } from '@/theme';

/** A style that rises into place when `open` comes true. */
export function useEntrance(open: boolean) {
  const [risen] = useState(() => new Animated.Value(0));
  const [style] = useState(() => ({
    opacity: risen.interpolate({ inputRange: [0, 1], outputRange: [0.4, 1] }),
    transform: [
      { translateY: risen.interpolate({ inputRange: [0, 1], outputRange: [64, 0] }) },
    ],
  }));
  const still = useReducedMotion();
  useEffect(() => {
    if (open) {
      const motion = Animated.timing(risen, {
        toValue: 1,
        duration: still ? 0 : MOTION_MS.quick,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      });
      motion.start();
      return () => motion.stop();
    }
  }, [risen, open, still]);
  return style;
}
