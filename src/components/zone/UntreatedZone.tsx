import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LogPromptCard } from '@/components/home/LogPromptCard';
import { RowGroup } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { getZone } from '@/engine/zones';
import type { ZoneId } from '@/types/zone';

import { ZoneHero } from './ZoneHero';

export function UntreatedZone({ zoneId }: { zoneId: ZoneId }): ReactElement {
  return (
    <Screen hasHero header={<StackHeader title={getZone(zoneId).label} />}>
      <ZoneHero zoneId={zoneId} />
      <LogPromptCard
        zoneId={zoneId}
        title="Untreated"
        message="Log a visit here and its countdown begins."
      />
      <RowGroup>
        <ListRow
          icon="hourglass-outline"
          title="Typical duration"
          onPress={() => router.navigate(`/settings/durations?zone=${zoneId}&category=neurotoxin`)}
        />
      </RowGroup>
    </Screen>
  );
}
