import { useState, type ReactElement } from 'react';

import { useCommit } from '@/components/commit/useCommit';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldFrame';
import { Sheet } from '@/components/ui/Sheet';
import { formatDate } from '@/engine/format';
import { getPhotoDate, toNoonTimestamp, type VisitPhoto } from '@/engine/photos';
import { useAppSelector } from '@/state/hooks';
import { updatePhoto } from '@/state/photoThunks';
import { selectLocale, selectToday } from '@/state/selectors';
import { MIN_VISIT_DATE } from '@/types/limits';

import { PhotoTagFields } from './PhotoTagFields';

interface EditPhotoSheetProps {
  photo: VisitPhoto;
  onClosed(): void;
}

/** Opens when it is mounted. */
export function EditPhotoSheet({ photo, onClosed }: EditPhotoSheetProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const { commit, isPending, errorMessage } = useCommit();
  const [isOpen, setIsOpen] = useState(true);
  const [draft, setDraft] = useState(photo);
  const date = getPhotoDate(draft);

  async function saveDraft(): Promise<void> {
    const { id, kind, zoneId, takenAt } = draft;
    if (await commit(updatePhoto(id, { kind, zoneId, takenAt }))) setIsOpen(false);
  }

  return (
    <Sheet
      title="Edit photo"
      isOpen={isOpen}
      onClose={() => !isPending && setIsOpen(false)}
      onClosed={onClosed}
      footer={<Button label="Save" isBusy={isPending} onPress={saveDraft} />}
    >
      <PhotoTagFields
        visit={draft.visit}
        tags={draft}
        onChange={(tags) => setDraft({ ...draft, ...tags })}
      />
      <DateField
        label="Date taken"
        value={date}
        valueText={formatDate(date, locale)}
        minDate={MIN_VISIT_DATE}
        maxDate={today}
        onChange={(nextDate) => setDraft({ ...draft, takenAt: toNoonTimestamp(nextDate) })}
      />
      <FieldError message={errorMessage} />
    </Sheet>
  );
}
