import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { CountdownRow } from '@/components/zone/CountdownRow';
import { formatZoneList } from '@/engine/zones';
import { groupCountdownsForList } from '@/engine/zoneStatus';
import { useAppSelector } from '@/state/hooks';
import { selectZoneStatuses } from '@/state/selectors';

export function ZoneCountdowns(): ReactElement {
  const groups = groupCountdownsForList(useAppSelector(selectZoneStatuses));
  return (
    <Section title="Your zones">
      <RowGroup>
        {groups.map((group) => (
          <CountdownRow
            key={group[0].zoneId}
            title={formatZoneList(group.map(({ zoneId }) => zoneId))}
            group={group}
            onPress={() => router.navigate(`/zone/${group[0].zoneId}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
