import type { ReactElement } from 'react';

import { useCommit } from '@/components/hooks/useCommit';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { formatCount } from '@/engine/format';
import type { Visit } from '@/engine/visits';
import { useAppSelector } from '@/state/hooks';
import { selectPhotosByVisitId } from '@/state/selectors';
import { deleteVisit } from '@/state/visitThunks';

interface DeleteVisitSheetProps {
  visit: Visit;
  isOpen: boolean;
  onClose(): void;
  onClosed(): void;
}

export function DeleteVisitSheet({ visit, ...sheetProps }: DeleteVisitSheetProps): ReactElement {
  const { commit, isPending, errorMessage } = useCommit();
  const photoCount = useAppSelector((state) => selectPhotosByVisitId(state).get(visit.id)?.length);
  const attachments = [
    photoCount && formatCount(photoCount, 'photo'),
    visit.receiptImageUri && 'the receipt image',
  ]
    .filter(Boolean)
    .join(' and ');
  const attachmentText = attachments && `This also deletes ${attachments}. `;

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title="Delete this visit?"
      message={`${attachmentText}Your countdowns and reminders will update. This can’t be undone.`}
      confirmLabel="Delete"
      isBusy={isPending}
      errorMessage={errorMessage}
      onConfirm={async () => (await commit(deleteVisit(visit.id))) && sheetProps.onClose()}
    />
  );
}
