import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { CATEGORIES } from '@/data/categories';
import type { ZoneStatus } from '@/engine/zoneStatus';

import { CountdownRow } from './CountdownRow';
import { WornOffRow } from './WornOffRow';

/** The zone's other categories. One that the user ended stays listed, so that it can be undone. */
export function OtherCountdowns({ status }: { status: ZoneStatus }): ReactNode {
  const countdowns = [...status.alsoActive, ...status.endedEarly];
  if (countdowns.length === 0) return null;
  return (
    <Section title={status.alsoActive.length > 0 ? 'Also active' : 'Also in this zone'}>
      {countdowns.map((countdown) => {
        const { label } = CATEGORIES[countdown.category];
        return (
          <RowGroup key={countdown.category}>
            <CountdownRow title={label} group={[countdown]} />
            <WornOffRow title={`${label} has worn off`} sides={[countdown]} />
          </RowGroup>
        );
      })}
    </Section>
  );
}
