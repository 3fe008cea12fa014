import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FacePortrait } from '@/components/faceMap/FacePortrait';
import { Hero } from '@/components/ui/Hero';
import { Column, Row } from '@/components/ui/Stacks';
import { SPACING } from '@/constants/layout';
import { getZone } from '@/engine/zones';
import type { ZoneStatus } from '@/engine/zoneStatus';
import type { ZoneId } from '@/types/zone';

import { CountdownRing } from './CountdownRing';
import { StateBadge } from './StateBadge';

const PORTRAIT_HEIGHT = 190;
const UNTREATED_PORTRAIT_HEIGHT = 260;

export function ZoneHero({
  zoneId,
  status,
}: {
  zoneId: ZoneId;
  status?: ZoneStatus;
}): ReactElement {
  return (
    <Hero isOverlapped>
      <Row wrap justify="space-around" style={styles.content}>
        <FacePortrait
          view={getZone(zoneId).view}
          appearances={new Map([[zoneId, status?.state ?? 'selected']])}
          height={status ? PORTRAIT_HEIGHT : UNTREATED_PORTRAIT_HEIGHT}
        />
        {status && (
          <Column gap="md" align="center">
            <CountdownRing isLarge countdown={status} />
            <StateBadge state={status.state} />
          </Column>
        )}
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.sm } });
