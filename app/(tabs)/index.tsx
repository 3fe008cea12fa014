import { memo, useState, type ReactElement } from 'react';

import { ProfileBanner } from '@/components/faceMap/ProfileBanner';
import { HomeActions } from '@/components/home/HomeActions';
import { HomeHero } from '@/components/home/HomeHero';
import { HomeReminders, ReminderNotices } from '@/components/home/HomeReminders';
import { LogPromptCard } from '@/components/home/LogPromptCard';
import { NextToFadeCard } from '@/components/home/NextToFadeCard';
import { ZoneCountdowns } from '@/components/home/ZoneCountdowns';
import { Deferred } from '@/components/ui/Deferred';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SHORT_DISCLAIMER } from '@/constants/disclaimer';
import { useAppSelector } from '@/state/hooks';
import { selectTreatmentCount } from '@/state/selectors';
import type { FaceView } from '@/types/zone';

function HomeScreen(): ReactElement {
  const [view, setView] = useState<FaceView>('front');
  const hasTreatments = useAppSelector(selectTreatmentCount) > 0;

  return (
    <Screen isTab hasHero>
      <HomeHero view={view} onViewChange={setView} />
      <ProfileBanner view={view} />
      {hasTreatments ? (
        <>
          <NextToFadeCard />
          <HomeActions />
          <ReminderNotices />
          <Deferred>
            <ZoneCountdowns />
            <HomeReminders />
            <Text variant="caption" tone="subtle" align="center">
              {SHORT_DISCLAIMER}
            </Text>
          </Deferred>
        </>
      ) : (
        <>
          <LogPromptCard
            title="No treatments yet"
            message="Log a visit and each zone gets its own countdown."
          />
          <ReminderNotices />
        </>
      )}
    </Screen>
  );
}

export default memo(HomeScreen);
