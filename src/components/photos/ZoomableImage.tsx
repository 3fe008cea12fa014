import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADII, SPACING } from '@/constants/layout';

import { PHOTO_ASPECT_RATIO, viewportStyle } from './photoLayout';
import { StoredImage } from './StoredImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Keeps the edges of a zoomed image from moving inside the frame. */
function clampOffset(offset: number, imageLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, imageLength - frameLength) / 2;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

interface ZoomableImageProps {
  path: string;
  label: string;
  /** Called for a horizontal swipe at normal size: 1 for the next image, -1 for the previous. */
  onSwipe?(step: number): void;
}

/** Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({ path, label, onSwipe }: ZoomableImageProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(PHOTO_ASPECT_RATIO);
  const imageWidth = Math.min(width, height * aspectRatio);
  const imageHeight = imageWidth / aspectRatio;
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), imageWidth * scale.get(), width) },
      { translateY: clampOffset(offsetY.get(), imageHeight * scale.get(), height) },
      { scale: scale.get() },
    ],
  }));

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      scale.set(Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange)));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SPACING.xl)
    .onStart(({ x, y }) => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(isZoomed ? 0 : (width / 2 - x) * (DOUBLE_TAP_SCALE - 1)));
      offsetY.set(withTiming(isZoomed ? 0 : (height / 2 - y) * (DOUBLE_TAP_SCALE - 1)));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  const dragGesture = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, imageWidth * scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + changeY, imageHeight * scale.get(), height));
    });

  const swipeGesture = Gesture.Pan()
    .withTestId('imageSwipe')
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-SPACING.md, SPACING.md])
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe?.(-Math.sign(translationX));
      }
    });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinchGesture, doubleTapGesture, dragGesture, swipeGesture)}
    >
      <View
        collapsable={false}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={viewportStyle}
      >
        <Animated.View style={[styles.canvas, imageStyle]}>
          <StoredImage
            path={path}
            label={label}
            isZoomable
            onLoad={setAspectRatio}
            style={[styles.image, { width: imageWidth, height: imageHeight }]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  image: { borderRadius: RADII.card },
});
