import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ZONE_STATE_LABELS } from '@/engine/zoneStatus';
import type { TreatedZoneState } from '@/types/zone';

export function StateBadge({ state }: { state: TreatedZoneState }): ReactElement {
  return <Badge label={ZONE_STATE_LABELS[state]} tone={state === 'wornOff' ? 'danger' : state} />;
}
