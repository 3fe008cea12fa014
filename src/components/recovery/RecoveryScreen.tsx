import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/state/hooks';
import { launchApp } from '@/state/launch';
import type { LoadFault } from '@/state/loadSlice';

import { RecoveryOptions } from './RecoveryOptions';

const DAMAGED_MESSAGE = 'The saved log on this phone is damaged.';

const FAULT_MESSAGES: Record<LoadFault, string> = {
  unreadable: 'This phone’s storage didn’t respond.',
  missing: 'The saved log is missing from this phone’s storage.',
  invalid: DAMAGED_MESSAGE,
  brokenReferences: DAMAGED_MESSAGE,
  newerSchema: 'Your log was saved by a newer version of Evenfall.',
};

export function RecoveryScreen({ fault }: { fault: LoadFault }): ReactElement {
  const dispatch = useAppDispatch();
  const [retryState, setRetryState] = useState<'idle' | 'running' | 'failed'>('idle');
  const isNewerSchema = fault === 'newerSchema';

  async function retryLaunch(): Promise<void> {
    setRetryState('running');
    await dispatch(launchApp());
    // A successful launch has unmounted this screen by now.
    setRetryState('failed');
  }

  return (
    <Screen>
      <EmptyState
        icon={isNewerSchema ? 'arrow-up-circle-outline' : 'shield-outline'}
        title={isNewerSchema ? 'Update the app' : 'Couldn’t open your log'}
        message={`${FAULT_MESSAGES[fault]} Nothing has been changed or deleted.`}
      >
        <Button label="Retry" isBusy={retryState === 'running'} onPress={retryLaunch} />
        {retryState === 'failed' && (
          <Text role="alert" variant="caption" tone="danger" align="center">
            {isNewerSchema
              ? 'This version still can’t open it.'
              : 'It still won’t open. Try an option below.'}
          </Text>
        )}
      </EmptyState>
      {!isNewerSchema && <RecoveryOptions />}
    </Screen>
  );
}
