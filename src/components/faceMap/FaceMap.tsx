import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { FACE_HEIGHT, FACE_WIDTH } from '@/data/faceGeometry';
import { findZoneAt } from '@/engine/faceHitTest';
import type { FaceView, ZoneId } from '@/types/zone';

import { FaceDrawing, type FaceDrawingProps } from './FaceDrawing';

/** In points: half of the minimum touch target. */
const TAP_TOLERANCE = 22;

const VIEW_LABELS: Record<FaceView, string> = {
  front: 'Face map, front view',
  left: 'Face map, left profile',
  right: 'Face map, right profile',
};

interface FaceMapProps extends Omit<FaceDrawingProps, 'isThumbnail'> {
  width: number;
  onZonePress(zoneId: ZoneId): void;
}

/** SVG paths cannot be screen reader controls, so each screen also lists its zones. */
export function FaceMap({ width, onZonePress, ...drawingProps }: FaceMapProps): ReactElement {
  const { view } = drawingProps;
  const scale = width / FACE_WIDTH;
  const tapGesture = Gesture.Tap()
    .withTestId('faceMapTap')
    .runOnJS(true)
    .maxDistance(TAP_TOLERANCE / 2)
    .onEnd(({ x, y }, isRecognized) => {
      const zoneId = findZoneAt(view, [x / scale, y / scale], TAP_TOLERANCE / scale);
      if (isRecognized && zoneId) onZonePress(zoneId);
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={VIEW_LABELS[view]}
        style={[styles.map, { width, height: FACE_HEIGHT * scale }]}
      >
        <FaceDrawing {...drawingProps} />
        {view === 'front' && (
          <View style={styles.sideLabels}>
            <Text variant="smallStrong" tone="subtle">
              L
            </Text>
            <Text variant="smallStrong" tone="subtle">
              R
            </Text>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { alignSelf: 'center' },
  sideLabels: {
    position: 'absolute',
    top: '48%',
    left: '4%',
    right: '4%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
