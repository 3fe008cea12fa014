import { useState, type ReactElement } from 'react';

import { useCommit } from '@/components/commit/useCommit';
import { FieldError } from '@/components/ui/FieldFrame';
import { ListRow } from '@/components/ui/ListRow';
import type { CountdownGroup } from '@/engine/zoneStatus';
import { resumeCountdowns } from '@/state/visitThunks';

import { WornOffSheet } from './WornOffSheet';

/** Reports that a countdown has ended, or undoes that report. */
export function WornOffRow({
  title,
  sides,
}: {
  title: string;
  sides: CountdownGroup;
}): ReactElement {
  const { commit, errorMessage } = useCommit();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {sides[0].endedOn ? (
        <ListRow
          icon="arrow-undo-outline"
          title={`Undo “${title}”`}
          onPress={() => commit(resumeCountdowns(sides))}
        />
      ) : (
        <ListRow icon="checkmark-done-outline" title={title} onPress={() => setIsSheetOpen(true)} />
      )}
      <FieldError message={errorMessage} />
      {isSheetOpen && <WornOffSheet sides={sides} onClosed={() => setIsSheetOpen(false)} />}
    </>
  );
}
