import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADII } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

import { useFillAnimation } from './useFillAnimation';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  color: string;
  height?: number;
}

/** Decorative: the row that contains the bar states its value as text. */
export function ProgressBar({ ratio, color, height = 4 }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const progress = useFillAnimation(ratio);
  // A transform avoids a layout pass on each frame.
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(progress.get() - 1) * 100}%` }],
  }));
  return (
    <View style={[styles.track, { height }]}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { borderRadius: RADII.pill, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  fill: { flex: 1, borderRadius: RADII.pill },
}));
