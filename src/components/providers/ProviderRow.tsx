import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/engine/format';
import { useAppSelector } from '@/state/hooks';
import { selectProviderVisitCount } from '@/state/settingsSelectors';
import type { Provider } from '@/types/records';

export function ProviderRow({ provider }: { provider: Provider }): ReactElement {
  const { id, name, clinic } = provider;
  const visitCount = useAppSelector((state) => selectProviderVisitCount(state, id));
  const visitsText = visitCount === 0 ? 'No visits yet' : formatCount(visitCount, 'visit');
  return (
    <ListRow
      icon="person-outline"
      title={name}
      subtitle={clinic ? `${clinic} · ${visitsText}` : visitsText}
      onPress={() => router.navigate({ pathname: '/settings/provider', params: { id } })}
    />
  );
}
