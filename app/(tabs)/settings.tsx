import type { ReactElement } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { DataSection } from '@/components/settings/DataSection';
import { PremiumCard } from '@/components/settings/PremiumCard';
import { TrackingSection } from '@/components/settings/TrackingSection';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      <PremiumCard />
      <TrackingSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
