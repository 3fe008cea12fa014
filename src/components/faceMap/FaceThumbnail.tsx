import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';
import { chooseView } from '@/engine/faceMap';
import type { FaceView, ZoneId } from '@/types/zone';

import { FaceDrawing } from './FaceDrawing';

const WIDTH = 66;
const HEIGHT = 78;

/** Crops of the artwork, in the thumbnail's aspect ratio, that include every zone of the view. */
const VIEW_BOXES: Record<FaceView, string> = {
  front: '37 52 286 338',
  right: '70 52 286 338',
  left: '4 52 286 338',
};

export function FaceThumbnail({ zoneIds }: { zoneIds: ZoneId[] }): ReactElement {
  const view = chooseView(zoneIds);
  const appearances = new Map(zoneIds.map((zoneId) => [zoneId, 'selected' as const]));
  return (
    <View style={useStyles().thumbnail}>
      <FaceDrawing view={view} appearances={appearances} viewBox={VIEW_BOXES[view]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  thumbnail: {
    width: WIDTH,
    height: HEIGHT,
    borderRadius: RADII.input,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
