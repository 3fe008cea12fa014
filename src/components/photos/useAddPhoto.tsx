import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useCommit } from '@/components/commit/useCommit';
import { Banner } from '@/components/ui/Banner';
import { SelectField } from '@/components/ui/SelectField';
import { formatDate } from '@/engine/format';
import { getProviderName, type Visit } from '@/engine/visits';
import { useAppSelector, useAppStore } from '@/state/hooks';
import { addPhoto } from '@/state/photoThunks';
import { selectAccess, selectLocale, selectPhotosByVisitId } from '@/state/selectors';
import type { ZoneId } from '@/types/zone';

import { ImageSourceSheet } from './ImageSourceSheet';
import { PhotoTagFields, type PhotoTags } from './PhotoTagFields';

interface VisitFieldProps {
  visits: readonly Visit[];
  visit: Visit;
  onChange(visit: Visit): void;
}

function VisitField({ visits, visit, onChange }: VisitFieldProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  return (
    <SelectField
      label="Visit"
      options={visits.map((option) => ({
        value: option.id,
        label: `${formatDate(option.date, locale)} · ${getProviderName(option)}`,
      }))}
      value={visit.id}
      onChange={(visitId) => onChange(visits.find(({ id }) => id === visitId) ?? visit)}
    />
  );
}

interface AddPhotoFlow {
  /** Opens the sheet, or the Paywall without premium. */
  startAdding(): void;
  sheet: ReactNode;
  /** Explains a failed save. */
  errorBanner: ReactNode;
}

/** `visits` are those the photo may belong to. The first one and `zoneId` are the defaults. */
export function useAddPhoto(visits: readonly Visit[], zoneId: ZoneId | null): AddPhotoFlow {
  const store = useAppStore();
  const { commit, errorMessage } = useCommit();
  const [isOpen, setIsOpen] = useState(false);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [draft, setDraft] = useState<{ visit: Visit; tags: PhotoTags } | null>(null);

  function resetDraft(visit: Visit): void {
    const photos = selectPhotosByVisitId(store.getState()).get(visit.id) ?? [];
    const hasBeforePhoto = photos.some((photo) => photo.kind === 'before');
    setDraft({ visit, tags: { kind: hasBeforePhoto ? 'after' : 'before', zoneId } });
  }

  function startAdding(): void {
    if (!selectAccess(store.getState()).canAddPhotos) {
      router.navigate('/paywall');
    } else if (visits[0]) {
      resetDraft(visits[0]);
      setIsOpen(true);
    }
  }

  return {
    startAdding,
    errorBanner: isErrorVisible && errorMessage && (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title="Photo not added"
        message={errorMessage}
        action={{ label: 'Dismiss', onPress: () => setIsErrorVisible(false) }}
      />
    ),
    sheet: draft && (
      <ImageSourceSheet
        title="Add a photo"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onPicked={async (uri, takenAt) => {
          const photo = { uri, takenAt, treatmentId: draft.visit.id, ...draft.tags };
          setIsErrorVisible(!(await commit(addPhoto(photo))));
        }}
      >
        {visits.length > 1 && (
          <VisitField visits={visits} visit={draft.visit} onChange={resetDraft} />
        )}
        <PhotoTagFields {...draft} onChange={(tags) => setDraft({ ...draft, tags })} />
      </ImageSourceSheet>
    ),
  };
}
