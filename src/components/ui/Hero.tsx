import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

const CARD_OVERLAP = 28;
const OVERSCROLL_HEIGHT = 600;

interface HeroProps {
  children: ReactNode;
  /** Lets the card that follows overlap the hero's bottom edge. */
  isOverlapped?: boolean;
}

/** The first child of a `Screen` that has `hasHero`. It extends across the gutters. */
export function Hero({ children, isOverlapped = false }: HeroProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.hero, isOverlapped && styles.overlapped]}>
      <View style={styles.overscroll} />
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  hero: {
    marginTop: -SPACING.xs,
    marginHorizontal: -SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    borderBottomLeftRadius: RADII.hero,
    borderBottomRightRadius: RADII.hero,
    backgroundColor: colors.surfaceMuted,
  },
  overlapped: { paddingBottom: CARD_OVERLAP, marginBottom: -CARD_OVERLAP - SPACING.md },
  // Continues the hero's colour when iOS bounces the scroll view.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.surfaceMuted,
  },
}));
