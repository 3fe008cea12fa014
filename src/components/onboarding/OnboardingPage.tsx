import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FacePortrait } from '@/components/faceMap/FacePortrait';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import type { ZoneAppearance } from '@/constants/faceMapStyles';
import { SPACING } from '@/constants/layout';
import type { FaceView, ZoneId } from '@/types/zone';

const MIN_PORTRAIT_HEIGHT = 104;
const MAX_PORTRAIT_HEIGHT = 400;
/** The height that the text, buttons and safe areas need at the default text size. */
const RESERVED_HEIGHT = 510;

interface OnboardingPageProps {
  view: FaceView;
  appearances?: ReadonlyMap<ZoneId, ZoneAppearance>;
  overline: string;
  title: string;
  message: string;
  children?: ReactNode;
  actions: ReactNode;
}

export function OnboardingPage({
  view,
  appearances = new Map(),
  overline,
  title,
  message,
  children,
  actions,
}: OnboardingPageProps): ReactElement {
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = Math.min(MAX_PORTRAIT_HEIGHT, Math.max(MIN_PORTRAIT_HEIGHT, availableHeight));
  return (
    <Screen hasHero>
      <Hero>
        <Column align="center" style={styles.portrait}>
          <FacePortrait hasHalo view={view} appearances={appearances} height={height} />
        </Column>
      </Hero>
      <Column gap="sm" style={styles.text}>
        <Text variant="overline" tone="accent">
          {overline}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="subtle">{message}</Text>
      </Column>
      {children}
      <Column gap="xs" justify="flex-end" style={styles.actions}>
        {actions}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  portrait: { paddingVertical: SPACING.sm },
  text: { paddingTop: SPACING.md },
  actions: { flexGrow: 1, marginBottom: -SPACING.md },
});
