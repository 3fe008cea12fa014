import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ProviderRow } from '@/components/providers/ProviderRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/state/hooks';
import { selectSortedProviders } from '@/state/settingsSelectors';

export default function ProvidersScreen(): ReactElement {
  const providers = useAppSelector(selectSortedProviders);
  const header = <StackHeader title="Providers" />;
  const addButton = (
    <Button label="Add provider" icon="add" onPress={() => router.navigate('/settings/provider')} />
  );

  if (providers.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="people-outline"
          title="No providers yet"
          message="Add the injectors and clinics you visit, then pick one whenever you log a treatment."
        >
          {addButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={addButton}>
      <RowGroup>
        {providers.map((provider) => (
          <ProviderRow key={provider.id} provider={provider} />
        ))}
      </RowGroup>
    </Screen>
  );
}
