import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

export function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <RowGroup>
        <ListRow
          icon="card-outline"
          title="Subscription"
          subtitle="Manage or restore purchases"
          onPress={() => router.navigate('/settings/subscription')}
        />
        <ListRow
          icon="information-circle-outline"
          title="Disclaimer"
          onPress={() => router.navigate('/settings/disclaimer')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow
          icon="reader-outline"
          title="Terms"
          onPress={() => router.navigate('/settings/terms')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title="Version"
          value={Constants.expoConfig?.version}
        />
      </RowGroup>
    </Section>
  );
}
