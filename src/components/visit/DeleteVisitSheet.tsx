import type { ReactElement } from 'react';

import { ConfirmChangeSheet } from '@/components/commit/ConfirmChangeSheet';
import { navigateBack } from '@/components/ui/navigation';
import { formatCount } from '@/engine/format';
import type { Visit } from '@/engine/visits';
import { useAppSelector } from '@/state/hooks';
import { selectPhotosByVisitId } from '@/state/selectors';
import { deleteVisit } from '@/state/visitThunks';

interface DeleteVisitSheetProps {
  visit: Visit;
  /** Called once the sheet has closed without a deletion. */
  onCancelled(): void;
}

/** Opens when it is mounted. It must outlive the visit, because it navigates back once closed. */
export function DeleteVisitSheet({ visit, onCancelled }: DeleteVisitSheetProps): ReactElement {
  const photoCount = useAppSelector((state) => selectPhotosByVisitId(state).get(visit.id)?.length);
  const attachments = [
    photoCount && formatCount(photoCount, 'photo'),
    visit.receiptImageUri && 'the receipt image',
  ]
    .filter(Boolean)
    .join(' and ');
  const attachmentText = attachments && `This also deletes ${attachments}. `;

  return (
    <ConfirmChangeSheet
      isDestructive
      title="Delete this visit?"
      message={`${attachmentText}Your countdowns and reminders will update. This can’t be undone.`}
      confirmLabel="Delete"
      change={deleteVisit(visit.id)}
      onCommitted={navigateBack}
      onCancelled={onCancelled}
    />
  );
}
