import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
