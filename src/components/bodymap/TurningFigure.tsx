import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { MOTION_MS } from '@/theme';
import type { BodyView } from '@/types/figure';

/** Both views stay drawn, so that turning only moves them. */
export function TurningFigure({
  view,
  front,
  back,
}: { view: BodyView } & Record<BodyView, ReactNode>) {
  const target = view === 'front' ? 0 : 1;
  const [turn] = useState(() => new Animated.Value(target));
  const still = useReducedMotion();

  useEffect(() => {
    const motion = Animated.timing(turn, {
      toValue: target,
      duration: still ? 0 : MOTION_MS.turn,
      easing: Easing.inOut(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return () => motion.stop();
  }, [turn, target, still]);

  const face = (angles: string[], opacities: number[]) => [
    styles.face,
    {
      opacity: turn.interpolate({
        inputRange: [0, 0.5, 0.501, 1],
        outputRange: opacities,
      }),
      transform: [
        { perspective: 1200 },
        { rotateY: turn.interpolate({ inputRange: [0, 1], outputRange: angles }) },
      ],
    },
  ];

  return (
    <>
      <Animated.View aria-hidden style={face(['0deg', '180deg'], [1, 1, 0, 0])}>
        {front}
      </Animated.View>
      <Animated.View aria-hidden style={face(['-180deg', '0deg'], [0, 0, 1, 1])}>
        {back}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
