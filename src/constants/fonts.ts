import { FONT_FAMILIES } from './typography';

/** `npm run fonts` writes these subsets. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.serif]: require('../../assets/fonts/CormorantGaramond_600SemiBold.ttf'),
  [FONT_FAMILIES.regular]: require('../../assets/fonts/Inter_400Regular.ttf'),
  [FONT_FAMILIES.semibold]: require('../../assets/fonts/Inter_600SemiBold.ttf'),
  [FONT_FAMILIES.icons]: require('../../assets/fonts/Ionicons.ttf'),
};
