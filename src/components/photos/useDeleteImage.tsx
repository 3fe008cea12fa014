import { useState, type ReactElement } from 'react';

import { useCommit } from '@/components/hooks/useCommit';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { navigateBack } from '@/components/ui/navigation';
import type { CommitThunk } from '@/state/commit';

interface DeleteImageFlow {
  startDeleting(): void;
  /** True from the confirmation until the screen is left, while the image may be absent. */
  isDeleting: boolean;
  /** Must stay mounted after the image is deleted: it leaves the screen once it has closed. */
  sheet: ReactElement;
}

export function useDeleteImage(noun: 'photo' | 'receipt', deletion: CommitThunk): DeleteImageFlow {
  const { commit, isPending, errorMessage } = useCommit();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'deleted'>('idle');

  async function confirmDeletion(): Promise<void> {
    if (await commit(deletion)) setStatus('deleted');
  }

  function cancelDeletion(): void {
    if (!isPending && status === 'confirming') setStatus('idle');
  }

  return {
    startDeleting: () => setStatus('confirming'),
    isDeleting: status !== 'idle',
    sheet: (
      <ConfirmSheet
        isOpen={status === 'confirming'}
        title={`Delete this ${noun}?`}
        message="It will be deleted from Evenfall, and the visit stays. This can’t be undone."
        confirmLabel={`Delete ${noun}`}
        isDestructive
        isBusy={isPending}
        errorMessage={errorMessage}
        onConfirm={confirmDeletion}
        onClose={cancelDeletion}
        onClosed={() => status === 'deleted' && navigateBack()}
      />
    ),
  };
}
