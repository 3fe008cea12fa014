import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ProviderForm } from '@/components/providers/ProviderForm';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useAppSelector } from '@/state/hooks';
import { selectProviders } from '@/state/selectors';

/** Edits the provider `id`, or creates one when the parameter is absent. */
export default function ProviderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const providers = useAppSelector(selectProviders);
  // Read once, so that the form stays on screen while it closes after a deletion.
  const [provider] = useState(() => providers.find((candidate) => candidate.id === id));
  if (id !== undefined && !provider) return <NotFoundScreen />;
  return <ProviderForm provider={provider} />;
}
