import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { FILL_DURATION_MS } from '@/constants/motion';

/** Animates from 0 to `ratio`. Reanimated skips the animation under reduced motion. */
export function useFillAnimation(ratio: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(ratio, { duration: FILL_DURATION_MS })),
    [progress, ratio],
  );
  return progress;
}
