import type { ReactElement } from 'react';

import { LogTreatmentButton } from '@/components/treatmentForm/LogTreatmentButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppSelector } from '@/state/hooks';
import { selectAccess } from '@/state/selectors';

interface EmptyPhotosProps {
  /** Whether a visit exists that a new photo could belong to. */
  hasVisit: boolean;
  onAdd(): void;
}

export function EmptyPhotos({ hasVisit, onAdd }: EmptyPhotosProps): ReactElement {
  const canAddPhotos = useAppSelector((state) => selectAccess(state).canAddPhotos);

  if (!canAddPhotos) {
    return (
      <EmptyState
        icon="images-outline"
        title="See your results"
        message="With Premium, keep before and after photos with each visit and compare them. They stay on this phone."
      >
        <Button label="See Premium" onPress={onAdd} />
      </EmptyState>
    );
  }
  if (!hasVisit) {
    return (
      <EmptyState
        icon="images-outline"
        title="Log a visit first"
        message="Each photo belongs to a visit, so you can see how many days have passed."
      >
        <LogTreatmentButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="camera-outline"
      title="No photos yet"
      message="Add a before and an after. The same light and angle make them easiest to compare."
    >
      <Button label="Add photo" icon="add" onPress={onAdd} />
    </EmptyState>
  );
}
