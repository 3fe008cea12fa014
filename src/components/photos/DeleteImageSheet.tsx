import type { ReactElement } from 'react';

import { ConfirmChangeSheet } from '@/components/commit/ConfirmChangeSheet';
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
  return (
    <ConfirmChangeSheet
      isDestructive
      title={`Delete this ${noun}?`}
      message="It will be deleted from Evenfall, and the visit stays. This can’t be undone."
      confirmLabel={`Delete ${noun}`}
      change={deleteImage}
      onCommitted={navigateBack}
      onCancelled={onCancelled}
    />
  );
}
