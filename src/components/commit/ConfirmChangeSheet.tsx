import { useState, type ReactElement } from 'react';

import { ConfirmSheet, type Confirmation } from '@/components/ui/ConfirmSheet';
import type { CommitThunk } from '@/state/commit';

import { useCommit } from './useCommit';

interface ConfirmChangeSheetProps extends Confirmation {
  change: CommitThunk;
  /** Called once the sheet has left the screen, after `change` was stored. */
  onCommitted(): void;
  /** Called once the sheet has left the screen, with nothing stored. */
  onCancelled(): void;
}

/** Opens when it is mounted. It must stay mounted until one of its callbacks is called. */
export function ConfirmChangeSheet({
  change,
  onCommitted,
  onCancelled,
  ...confirmation
}: ConfirmChangeSheetProps): ReactElement {
  const { commit, isPending, errorMessage } = useCommit();
  const [status, setStatus] = useState<'confirming' | 'cancelled' | 'committed'>('confirming');

  async function commitConfirmedChange(): Promise<void> {
    if (await commit(change)) setStatus('committed');
  }

  return (
    <ConfirmSheet
      {...confirmation}
      isOpen={status === 'confirming'}
      isBusy={isPending}
      errorMessage={errorMessage}
      onConfirm={commitConfirmedChange}
      onClose={() => status === 'confirming' && setStatus('cancelled')}
      onClosed={status === 'committed' ? onCommitted : onCancelled}
    />
  );
}
