import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch } from '@/state/hooks';
import { launchApp } from '@/state/launch';
import type { LoadFault } from '@/state/loadSlice';

export function RecoveryScreen({ fault }: { fault: LoadFault }): ReactElement {
  const dispatch = useAppDispatch();
  const isNewer = fault === 'newerSchema';
  return (
    <Screen>
      <EmptyState
        icon={isNewer ? 'arrow-up-circle-outline' : 'shield-outline'}
        title={isNewer ? 'Update the app' : 'Couldn’t open your log'}
        message={
          isNewer
            ? 'Your log was saved by a newer version of Evenfall. Nothing has been changed.'
            : 'Nothing has been changed or deleted.'
        }
      >
        <Button label="Retry" onPress={() => dispatch(launchApp())} />
      </EmptyState>
    </Screen>
  );
}
