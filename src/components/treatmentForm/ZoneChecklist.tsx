import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ListRow';
import { getZone, isProfileZone } from '@/engine/zones';
import { useAppSelector } from '@/state/hooks';
import { selectAccess } from '@/state/selectors';
import { ZONE_IDS, type ZoneId } from '@/types/zone';

interface ZoneChecklistProps {
  selectedZoneIds: readonly ZoneId[];
  onToggle(zoneId: ZoneId): void;
}

/** The face map's equivalent for screen readers and small screens. */
export function ZoneChecklist({ selectedZoneIds, onToggle }: ZoneChecklistProps): ReactElement {
  const canSelectProfile = useAppSelector((state) => selectAccess(state).canSelectProfileZones);
  return (
    <RowGroup>
      {ZONE_IDS.map(getZone).map(({ id, label, area }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          title={label}
          subtitle={area.hint ?? undefined}
          isChecked={selectedZoneIds.includes(id)}
          accessory={!canSelectProfile && isProfileZone(id) && <Badge label="Premium" />}
          onPress={() => onToggle(id)}
        />
      ))}
    </RowGroup>
  );
}
