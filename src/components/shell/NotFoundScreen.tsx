import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="compass-outline"
        title="Nothing here"
        message="This link doesn’t match anything in your log. It may have been deleted."
      >
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
