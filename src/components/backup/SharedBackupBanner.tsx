import type { ReactNode } from 'react';

import { useCommit } from '@/components/commit/useCommit';
import { Banner } from '@/components/ui/Banner';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/selectors';
import { updateSettings } from '@/state/settingsThunks';

import type { SharedBackup } from './useBackupFlow';

/** Lets a user who cancelled the share sheet revert `lastBackupAt`. */
export function SharedBackupBanner({ createdAt, previousBackupAt }: SharedBackup): ReactNode {
  const { lastBackupAt } = useAppSelector(selectSettings);
  const { commit, errorMessage } = useCommit();
  if (lastBackupAt !== createdAt) return null;
  return (
    <Banner
      tone={errorMessage === null ? 'fresh' : 'danger'}
      icon="checkmark-circle-outline"
      title="Backup made"
      message={errorMessage ?? 'Check that the file arrived where you sent it.'}
      action={{
        label: 'I didn’t save it',
        onPress: () => commit(updateSettings({ lastBackupAt: previousBackupAt })),
      }}
    />
  );
}
