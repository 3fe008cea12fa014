import type { CalendarDate } from '@/types/primitives';
import type { Photo } from '@/types/records';
import type { ZoneId } from '@/types/zone';

import { countDaysBetween, toCalendarDate, toLocalDate } from './calendarDate';
import { compareStrings, getUniqueValues } from './collections';
import { formatCount, formatDate } from './format';
import type { Visit } from './visits';
import { getZone } from './zones';

export type PhotoKind = Photo['kind'];

export const PHOTO_KIND_LABELS: Record<PhotoKind, string> = { before: 'Before', after: 'After' };

/** A Photo joined with its visit. */
export interface VisitPhoto extends Photo {
  visit: Visit;
}

const NOON_HOUR = 12;

export function getPhotoDate(photo: Photo): CalendarDate {
  return toCalendarDate(new Date(photo.takenAt));
}

/** Local noon, which keeps `date` in every time zone less than 12 hours away. */
export function toNoonTimestamp(date: CalendarDate): string {
  const instant = toLocalDate(date);
  instant.setHours(NOON_HOUR);
  return instant.toISOString();
}

/** For an image without a capture time. A "before" photo cannot be later than its visit. */
export function estimateTakenAt(kind: PhotoKind, visitDate: CalendarDate, now: string): string {
  const isVisitInPast = visitDate < toCalendarDate(new Date(now));
  return kind === 'before' && isVisitInPast ? toNoonTimestamp(visitDate) : now;
}

/** "Treatment day", "14 days after" or "2 days before". */
export function formatPhotoTiming(photo: VisitPhoto): string {
  const dayCount = countDaysBetween(photo.visit.date, getPhotoDate(photo));
  if (dayCount === 0) return 'Treatment day';
  return `${formatCount(Math.abs(dayCount), 'day')} ${dayCount > 0 ? 'after' : 'before'}`;
}

export function formatPhotoZone(zoneId: ZoneId | null): string {
  return zoneId === null ? 'Whole face' : getZone(zoneId).label;
}

function compareWithinVisit(first: Photo, second: Photo): number {
  if (first.kind !== second.kind) return first.kind === 'before' ? -1 : 1;
  return compareStrings(first.takenAt, second.takenAt);
}

/** Keeps the order of `visits`. Within a visit, "before" photos come first, then the oldest. */
export function buildVisitPhotos(
  visits: readonly Visit[],
  photosByVisitId: ReadonlyMap<string, readonly Photo[]>,
): VisitPhoto[] {
  return visits.flatMap((visit) =>
    (photosByVisitId.get(visit.id) ?? [])
      .map((photo) => ({ ...photo, visit }))
      .sort(compareWithinVisit),
  );
}

/** A photo without a zone shows every zone that its visit treated. */
export function listPhotoZoneIds(photo: VisitPhoto): ZoneId[] {
  return photo.zoneId ? [photo.zoneId] : listTreatedZoneIds(photo.visit);
}

export function listTreatedZoneIds(visit: Visit): ZoneId[] {
  return getUniqueValues(visit.records.map((record) => record.zoneId));
}

/** For screen readers: "After photo, Jan 10, 2027, 14 days after, Forehead". */
export function describePhoto(photo: VisitPhoto, locale: string): string {
  return [
    `${PHOTO_KIND_LABELS[photo.kind]} photo`,
    formatDate(getPhotoDate(photo), locale),
    formatPhotoTiming(photo),
    formatPhotoZone(photo.zoneId),
  ].join(', ');
}
