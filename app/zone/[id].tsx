import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Deferred } from '@/components/ui/Deferred';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { OtherCountdowns } from '@/components/zone/OtherCountdowns';
import { RelatedZones } from '@/components/zone/RelatedZones';
import { UntreatedZone } from '@/components/zone/UntreatedZone';
import { ZoneActions } from '@/components/zone/ZoneActions';
import { ZoneHero } from '@/components/zone/ZoneHero';
import { ZoneHistory } from '@/components/zone/ZoneHistory';
import { ZoneSummary } from '@/components/zone/ZoneSummary';
import { SHORT_DISCLAIMER } from '@/constants/disclaimer';
import { getZone, isZoneId } from '@/engine/zones';
import { useAppSelector } from '@/state/hooks';
import { selectZoneStatuses } from '@/state/selectors';

export default function ZoneScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const status = useAppSelector(selectZoneStatuses).find(({ zoneId }) => zoneId === id);
  if (!isZoneId(id)) return <NotFoundScreen />;
  if (!status) return <UntreatedZone zoneId={id} />;

  return (
    <Screen hasHero header={<StackHeader title={getZone(id).label} />}>
      <ZoneHero zoneId={id} status={status} />
      <ZoneSummary status={status} />
      <ZoneActions status={status} />
      <OtherCountdowns status={status} />
      <RelatedZones status={status} />
      <Deferred>
        <ZoneHistory zoneId={id} />
        <Text variant="caption" tone="subtle" align="center">
          {SHORT_DISCLAIMER}
        </Text>
      </Deferred>
    </Screen>
  );
}
