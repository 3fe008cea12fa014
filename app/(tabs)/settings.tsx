import { memo, type ReactElement } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { DataSection } from '@/components/settings/DataSection';
import { PremiumCard } from '@/components/settings/PremiumCard';
import { TrackingSection } from '@/components/settings/TrackingSection';
import { Deferred } from '@/components/ui/Deferred';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

function SettingsScreen(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      <PremiumCard />
      <TrackingSection />
      <DataSection />
      <Deferred>
        <AboutSection />
      </Deferred>
    </Screen>
  );
}

export default memo(SettingsScreen);
