import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FaceLegend } from '@/components/faceMap/FaceLegend';
import { FaceMap } from '@/components/faceMap/FaceMap';
import { FaceViewControl } from '@/components/faceMap/FaceViewControl';
import { Hero } from '@/components/ui/Hero';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { FACE_HEIGHT, FACE_WIDTH } from '@/data/faceGeometry';
import { useAppSelector } from '@/state/hooks';
import { selectZoneStates } from '@/state/selectors';
import type { FaceView } from '@/types/zone';

const MIN_MAP_HEIGHT = 250;
/** The height that the header, the first card, the buttons and the tab bar need. */
const RESERVED_HEIGHT = 450;

interface HomeHeroProps {
  view: FaceView;
  onViewChange(view: FaceView): void;
}

export function HomeHero({ view, onViewChange }: HomeHeroProps): ReactElement {
  const zoneStates = useAppSelector(selectZoneStates);
  const windowSize = useWindowDimensions();
  const mapHeight = Math.max(MIN_MAP_HEIGHT, windowSize.height - RESERVED_HEIGHT);
  const mapWidth = Math.min(
    (mapHeight * FACE_WIDTH) / FACE_HEIGHT,
    windowSize.width - 2 * SPACING.gutter,
  );
  return (
    <Hero isOverlapped>
      <Row wrap justify="space-between" style={styles.header}>
        <Text role="heading" variant="subtitle">
          Evenfall
        </Text>
        <FaceViewControl isSunken isCompact value={view} onChange={onViewChange} />
      </Row>
      <Column gap="sm" style={styles.content}>
        <FaceMap
          hasHalo
          view={view}
          width={mapWidth}
          appearances={zoneStates}
          defaultAppearance="untreated"
          onZonePress={(zoneId) => router.navigate(`/zone/${zoneId}`)}
        />
        {zoneStates.size > 0 && <FaceLegend />}
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 6, columnGap: SPACING.sm },
  content: { paddingBottom: SPACING.md },
});
