import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { listMatchingSides } from '@/engine/zoneDetail';
import type { ZoneStatus } from '@/engine/zoneStatus';
import { useAppSelector } from '@/state/hooks';
import { selectZonePhotoCount } from '@/state/photoSelectors';
import { selectZoneStatuses } from '@/state/selectors';

import { WornOffRow } from './WornOffRow';

export function ZoneActions({ status }: { status: ZoneStatus }): ReactElement {
  const { zoneId, category, durationDays } = status;
  const sides = listMatchingSides(useAppSelector(selectZoneStatuses), status);
  const photoCount = useAppSelector((state) => selectZonePhotoCount(state, zoneId));
  return (
    <RowGroup>
      <ListRow
        icon="hourglass-outline"
        title="Typical duration"
        value={`${durationDays} days`}
        onPress={() => router.navigate(`/settings/durations?zone=${zoneId}&category=${category}`)}
      />
      <WornOffRow title="It has worn off" sides={sides} />
      <ListRow
        icon="images-outline"
        title="Photos"
        value={photoCount > 0 ? String(photoCount) : undefined}
        onPress={() => router.navigate(`/photos?zone=${zoneId}`)}
      />
    </RowGroup>
  );
}
