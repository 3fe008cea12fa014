import { useState, type ReactElement } from 'react';

import { useCommit } from '@/components/hooks/useCommit';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { navigateBack } from '@/components/ui/navigation';
import type { CommitThunk } from '@/state/commit';

interface DeleteImageSheetProps {
  noun: 'photo' | 'receipt';
  deleteImage: CommitThunk;
  /** Called once the sheet has closed without a deletion. */
  onCancelled(): void;
}

/** Opens when it is mounted. It must outlive the image, because it navigates back once closed. */
export function DeleteImageSheet({
  noun,
  deleteImage,
  onCancelled,
}: DeleteImageSheetProps): ReactElement {
  const { commit, isPending, errorMessage } = useCommit();
  const [status, setStatus] = useState<'confirming' | 'cancelled' | 'deleted'>('confirming');

  async function confirmDeletion(): Promise<void> {
    if (await commit(deleteImage)) setStatus('deleted');
  }

  function cancelDeletion(): void {
    if (!isPending && status === 'confirming') setStatus('cancelled');
  }

  return (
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
      onClosed={status === 'deleted' ? navigateBack : onCancelled}
    />
  );
}
