import type { ZoneId } from '@/types/zone';

import { compareStrings, groupBy } from './collections';
import { listPhotoZoneIds, listTreatedZoneIds, type VisitPhoto } from './photos';
import type { Visit } from './visits';

/** A null criterion matches every photo. */
export interface PhotoFilter {
  visitId: string | null;
  zoneId: ZoneId | null;
}

export interface PhotoGridRow {
  first: VisitPhoto;
  second?: VisitPhoto;
}

export interface PhotoGroup {
  visit: Visit;
  photos: VisitPhoto[];
}

export type PhotoPair = [left: VisitPhoto, right: VisitPhoto];

export type PairSide = 'left' | 'right';

export function filterPhotos(
  photos: readonly VisitPhoto[],
  { visitId, zoneId }: PhotoFilter,
): VisitPhoto[] {
  return photos.filter(
    (photo) =>
      (visitId === null || photo.treatmentId === visitId) &&
      (zoneId === null || listPhotoZoneIds(photo).includes(zoneId)),
  );
}

export function buildPhotoRows(photos: readonly VisitPhoto[]): PhotoGridRow[] {
  return photos.flatMap((first, index) =>
    index % 2 === 0 ? [{ first, second: photos[index + 1] }] : [],
  );
}

/** The items of the timeline: each visit's group, followed by its rows. */
export function buildTimelineItems(photos: readonly VisitPhoto[]): (PhotoGroup | PhotoGridRow)[] {
  return [...groupBy(photos, (photo) => photo.visit)].flatMap(([visit, visitPhotos]) => [
    { visit, photos: visitPhotos },
    ...buildPhotoRows(visitPhotos),
  ]);
}

function rankCounterpart(photo: VisitPhoto, candidate: VisitPhoto): number {
  // Each criterion outweighs all those after it.
  return (
    (candidate.treatmentId === photo.treatmentId ? 4 : 0) +
    (candidate.kind !== photo.kind ? 2 : 0) +
    (candidate.zoneId === photo.zoneId ? 1 : 0)
  );
}

function isEarlier(first: VisitPhoto, second: VisitPhoto): boolean {
  if (first.treatmentId === second.treatmentId && first.kind !== second.kind) {
    return first.kind === 'before';
  }
  return first.takenAt <= second.takenAt;
}

/**
 * Pairs `photo` with the best other one of `photos`: the same visit, then the other kind, then the
 * same zone, then the latest. The earlier photo is on the left. Null when there is no other photo.
 */
export function choosePair(photos: readonly VisitPhoto[], photo = photos[0]): PhotoPair | null {
  if (!photo) return null;
  const [counterpart] = photos
    .filter(({ id }) => id !== photo.id)
    .sort(
      (first, second) =>
        rankCounterpart(photo, second) - rankCounterpart(photo, first) ||
        compareStrings(second.takenAt, first.takenAt),
    );
  if (!counterpart) return null;
  return isEarlier(photo, counterpart) ? [photo, counterpart] : [counterpart, photo];
}

/** The first photo of the oldest visit and the last of the newest; null for a single visit. */
export function chooseLongestPair(photos: readonly VisitPhoto[]): PhotoPair | null {
  const groups = [...groupBy(photos, (photo) => photo.treatmentId).values()];
  const oldest = groups.at(-1)?.[0];
  const newest = groups[0]?.at(-1);
  return groups.length > 1 && oldest && newest ? [oldest, newest] : null;
}

/** Choosing the photo that is on the other side swaps the two. */
export function replacePairSide(
  [left, right]: PhotoPair,
  side: PairSide,
  photo: VisitPhoto,
): PhotoPair {
  if (side === 'left') return [photo, photo.id === right.id ? left : right];
  return [photo.id === left.id ? right : left, photo];
}

/** The visits that a photo added under `filter` can belong to. */
export function filterPhotoVisits(
  visits: readonly Visit[],
  { visitId, zoneId }: PhotoFilter,
): Visit[] {
  return visits.filter(
    (visit) =>
      (visitId === null || visit.id === visitId) &&
      (zoneId === null || listTreatedZoneIds(visit).includes(zoneId)),
  );
}
