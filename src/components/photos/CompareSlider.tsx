import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';
import type { PhotoPair } from '@/engine/photoTimeline';

import { viewportStyle } from './photoLayout';
import { StoredImage } from './StoredImage';

const INITIAL_PERCENT = 50;
const STEP_PERCENT = 10;
const LINE_WIDTH = 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function clampPercent(percent: number): number {
  'worklet';
  return Math.min(100, Math.max(0, percent));
}

/** Shows the left photo up to a draggable divider, and the right photo beyond it. */
export function CompareSlider({ pair: [left, right] }: { pair: PhotoPair }): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  // `percent` updates on each frame of a drag; `committedPercent`, for screen readers, at its end.
  const percent = useSharedValue(INITIAL_PERCENT);
  const [committedPercent, setCommittedPercent] = useState(INITIAL_PERCENT);

  // The clip moves left and its image moves back by as much, which needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${percent.get() - 100}%` }],
  }));
  const clippedImageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 - percent.get()}%` }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${percent.get() - 50}%` }],
  }));

  const dragGesture = Gesture.Pan()
    .withTestId('compareDivider')
    .activeOffsetX([-SPACING.xs, SPACING.xs])
    .onUpdate(({ x }) => percent.set(clampPercent((x / width) * 100)))
    .onEnd(() => scheduleOnRN(setCommittedPercent, Math.round(percent.get())));

  function stepDivider({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT;
    const nextPercent = clampPercent(committedPercent + step);
    percent.set(nextPercent);
    setCommittedPercent(nextPercent);
  }

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        accessible
        // iOS maps only this name, not `role="slider"`, to its adjustable trait.
        accessibilityRole="adjustable"
        aria-label="Divider between the photos"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={committedPercent}
        aria-valuetext={`${committedPercent}% left photo, ${100 - committedPercent}% right photo`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepDivider}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={viewportStyle}
      >
        <StoredImage path={right.fileUri} />
        <Animated.View style={[styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, clippedImageStyle]}>
            <StoredImage path={left.fileUri} />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.line} />
          <View style={styles.handle}>
            <Icon name="chevron-back" size={16} tone="default" />
            <Icon name="chevron-forward" size={16} tone="default" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  divider: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'flex-end' },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    backgroundColor: colors.surface,
  },
  // Low in the frame, where neither it nor the finger hides the face.
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginBottom: SPACING.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 10px ${colors.backdrop}`,
  },
}));
