import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { listRelatedStatuses } from '@/engine/zoneDetail';
import { getZone } from '@/engine/zones';
import type { ZoneStatus } from '@/engine/zoneStatus';
import { useAppSelector } from '@/state/hooks';
import { selectZoneStatuses } from '@/state/selectors';

import { StateBadge } from './StateBadge';

export function RelatedZones({ status }: { status: ZoneStatus }): ReactNode {
  const relatedStatuses = listRelatedStatuses(useAppSelector(selectZoneStatuses), status);
  if (relatedStatuses.length === 0) return null;
  return (
    <Section title="Related zones">
      <RowGroup>
        {relatedStatuses.map(({ zoneId, state }) => (
          <ListRow
            key={zoneId}
            title={getZone(zoneId).label}
            accessory={<StateBadge state={state} />}
            onPress={() => router.replace(`/zone/${zoneId}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
