import { useState, type ReactElement } from 'react';

import { FaceViewControl } from '@/components/faceMap/FaceViewControl';
import { ProfileBanner } from '@/components/faceMap/ProfileBanner';
import { EmptyHomeCard } from '@/components/home/EmptyHomeCard';
import { HomeActions } from '@/components/home/HomeActions';
import { HomeHero } from '@/components/home/HomeHero';
import { NextToFadeCard } from '@/components/home/NextToFadeCard';
import { ZoneCountdowns } from '@/components/home/ZoneCountdowns';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SHORT_DISCLAIMER } from '@/constants/disclaimer';
import { useAppSelector } from '@/state/hooks';
import { selectTreatmentCount } from '@/state/selectors';
import type { FaceView } from '@/types/zone';

export default function HomeScreen(): ReactElement {
  const [view, setView] = useState<FaceView>('front');
  const hasTreatments = useAppSelector(selectTreatmentCount) > 0;
  const viewControl = <FaceViewControl isSunken value={view} onChange={setView} />;

  return (
    <Screen isTab hasHero header={<TabHeader title="Evenfall" action={viewControl} />}>
      <HomeHero view={view} />
      <ProfileBanner view={view} />
      {hasTreatments ? (
        <>
          <NextToFadeCard />
          <HomeActions />
          <ZoneCountdowns />
          <Text variant="caption" tone="subtle" align="center">
            {SHORT_DISCLAIMER}
          </Text>
        </>
      ) : (
        <EmptyHomeCard />
      )}
    </Screen>
  );
}
