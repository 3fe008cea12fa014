import * as v from 'valibot';

import { createImagePath } from '@/engine/document';
import { estimateTakenAt } from '@/engine/photos';
import { photoSchema, type Photo } from '@/types/records';

import { commitChange, type CommitThunk } from './commit';
import { documentActions } from './documentSlice';
import { selectAccess, selectVisit } from './selectors';

interface NewPhoto extends Pick<Photo, 'treatmentId' | 'zoneId' | 'kind'> {
  /** An image in the cache, from `ImagePicker`. */
  uri: string;
  /** The capture time, when the image records one. */
  takenAt?: string;
}

type PhotoChanges = Partial<Pick<Photo, 'zoneId' | 'kind' | 'takenAt'>>;

/** Moves the image at `uri` into the private directory. After a failure the image is deleted. */
export function addPhoto({ uri, takenAt, ...tags }: NewPhoto): CommitThunk {
  return async (dispatch, _getState, { services: { files, system } }) => {
    const result = await dispatch(
      commitChange(async (state) => {
        if (!selectAccess(state).canAddPhotos) return 'premiumRequired';
        const visit = selectVisit(state, tags.treatmentId);
        if (!visit) return 'invalidInput';

        const { now } = state.clock;
        const id = system.createId();
        const photo: Photo = {
          ...tags,
          id,
          takenAt: takenAt ?? estimateTakenAt(tags.kind, visit.date, now),
          fileUri: createImagePath(id),
        };
        // A camera's clock can be ahead of the phone's.
        if (photo.takenAt > now) photo.takenAt = now;
        if (!v.is(photoSchema, photo)) return 'invalidInput';

        await files.moveToPrivate(uri, photo.fileUri);
        return documentActions.photoAdded({ photo, now });
      }),
    );
    // A failed deletion is harmless: the next launch clears the cache.
    if (!result.ok) await Promise.allSettled([files.deleteCacheFile(uri)]);
    return result;
  };
}

export function updatePhoto(photoId: string, changes: PhotoChanges): CommitThunk {
  return commitChange(({ document }) => {
    const photo = { ...document.photos.find(({ id }) => id === photoId), ...changes };
    return v.is(photoSchema, photo) ? documentActions.photoSaved(photo) : 'invalidInput';
  });
}

export function deletePhoto(photoId: string): CommitThunk {
  return commitChange(() => documentActions.photoDeleted(photoId));
}

export function deleteReceiptImage(treatmentId: string): CommitThunk {
  return commitChange(({ document, clock }) => {
    const treatment = document.treatments.find(({ id }) => id === treatmentId);
    if (!treatment) return 'invalidInput';
    return documentActions.visitSaved({
      treatment: { ...treatment, receiptImageUri: null, updatedAt: clock.now },
      zoneTreatments: document.zoneTreatments.filter((row) => row.treatmentId === treatmentId),
      newProviders: [],
      newProducts: [],
    });
  });
}
