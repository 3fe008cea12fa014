import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useFillAnimation } from './useFillAnimation';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 4;

interface ProgressRingProps {
  /** From 0 to 1. */
  ratio: number;
  /** The diameter at the default text size. The ring grows with the text. */
  size: number;
  color: string;
  trackColor: string;
  children: ReactNode;
}

export function ProgressRing({
  ratio,
  size,
  color,
  trackColor,
  children,
}: ProgressRingProps): ReactElement {
  const [contentDiagonal, setContentDiagonal] = useState(0);
  const diameter = Math.max(size, contentDiagonal + STROKE_WIDTH);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const progress = useFillAnimation(ratio);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View style={[styles.ring, { minWidth: diameter, minHeight: diameter }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
          <Circle {...circle} stroke={trackColor} />
          {ratio > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setContentDiagonal(Math.hypot(layout.width, layout.height))
        }
        style={styles.content}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  content: { alignItems: 'center' },
});
