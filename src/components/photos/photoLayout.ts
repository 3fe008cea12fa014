import type { ViewStyle } from 'react-native';

import { RADII } from '@/constants/layout';

export const PHOTO_ASPECT_RATIO = 4 / 5;

/** The frame of a full-screen image: it takes the height that the rest of the screen leaves. */
export const viewportStyle: ViewStyle = {
  flexGrow: 1,
  minHeight: 220,
  borderRadius: RADII.card,
  overflow: 'hidden',
};
