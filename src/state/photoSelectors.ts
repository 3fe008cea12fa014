import { createSelector } from '@reduxjs/toolkit';

import { groupBy } from '@/engine/collections';
import { buildVisitPhotos, listPhotoZoneIds, type VisitPhoto } from '@/engine/photos';
import { compareZoneIds } from '@/engine/zones';
import type { ZoneId } from '@/types/zone';

import { selectPhotosByVisitId, selectVisits } from './selectors';
import type { RootState } from './store';

/** Every photo, those of the newest visit first. */
export const selectVisitPhotos = createSelector(
  [selectVisits, selectPhotosByVisitId],
  buildVisitPhotos,
);

const selectOccurrencesByZoneId = createSelector([selectVisitPhotos], (photos) =>
  groupBy(photos.flatMap(listPhotoZoneIds), (zoneId) => zoneId),
);

/** Counts the photos tagged with `zoneId`, and the untagged photos of visits that treated it. */
export const selectZonePhotoCount = (state: RootState, zoneId: ZoneId): number =>
  selectOccurrencesByZoneId(state).get(zoneId)?.length ?? 0;

/** The zones that have photos, in catalogue order. */
export const selectPhotoZoneIds = createSelector([selectOccurrencesByZoneId], (occurrences) =>
  [...occurrences.keys()].sort(compareZoneIds),
);

export const selectVisitPhoto = (state: RootState, photoId: string): VisitPhoto | undefined =>
  selectVisitPhotos(state).find(({ id }) => id === photoId);
