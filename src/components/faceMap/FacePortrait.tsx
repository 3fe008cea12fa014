import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FACE_HEIGHT, FACE_WIDTH } from '@/data/faceGeometry';

import { FaceDrawing, type FaceDrawingProps } from './FaceDrawing';

/** The whole artwork as a decoration that cannot be tapped. */
export function FacePortrait({
  height,
  ...drawingProps
}: Omit<FaceDrawingProps, 'isThumbnail'> & { height: number }): ReactElement {
  return (
    <View style={{ height, width: (height * FACE_WIDTH) / FACE_HEIGHT }}>
      <FaceDrawing {...drawingProps} />
    </View>
  );
}
