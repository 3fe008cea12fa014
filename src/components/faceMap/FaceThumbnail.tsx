import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Deferred } from '@/components/ui/Deferred';
import { RADII } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';
import { chooseView } from '@/engine/faceDrawings';
import type { ZoneId } from '@/types/zone';

import { FaceDrawing } from './FaceDrawing';

const WIDTH = 66;
const HEIGHT = 78;

export function FaceThumbnail({ zoneIds }: { zoneIds: ZoneId[] }): ReactElement {
  const view = chooseView(zoneIds);
  const appearances = new Map(zoneIds.map((zoneId) => [zoneId, 'selected' as const]));
  return (
    <View style={useStyles().thumbnail}>
      <Deferred>
        <FaceDrawing view={view} appearances={appearances} isThumbnail />
      </Deferred>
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
