import { MAX_DURATION_DAYS, MIN_DURATION_DAYS } from '@/types/limits';
import type { CalendarDate } from '@/types/primitives';
import type { ZoneId } from '@/types/zone';

import { countDaysBetween } from './calendarDate';
import type { Visit, ZoneRecord } from './visits';
import { getZone } from './zones';
import {
  groupCountdownsForList,
  type Countdown,
  type CountdownGroup,
  type ZoneStatus,
} from './zoneStatus';

/** The zone's records, newest first. */
export function listZoneRecords(visits: readonly Visit[], zoneId: ZoneId): ZoneRecord[] {
  return visits.flatMap((visit) => visit.records.filter((record) => record.zoneId === zoneId));
}

/** The zone's countdown, followed by that of its opposite side if both were treated alike. */
export function listMatchingSides(
  statuses: readonly ZoneStatus[],
  status: ZoneStatus,
): CountdownGroup {
  const group = groupCountdownsForList(statuses).find((sides) => sides.includes(status)) ?? [];
  return [status, ...group.filter((side) => side !== status)];
}

/** The opposite side, and the zones that share a card or a reminder with this one. */
export function listRelatedStatuses(
  statuses: readonly ZoneStatus[],
  status: ZoneStatus,
): ZoneStatus[] {
  const listWearOffDates = ({ wearOffDate, alsoActive }: ZoneStatus): CalendarDate[] => [
    wearOffDate,
    ...alsoActive.map((countdown) => countdown.wearOffDate),
  ];
  const wearOffDates = listWearOffDates(status);
  const { oppositeZoneId } = getZone(status.zoneId);
  return statuses.filter(
    (other) =>
      other !== status &&
      (other.zoneId === oppositeZoneId ||
        listWearOffDates(other).some((date) => wearOffDates.includes(date))),
  );
}

/** How long the result lasted, when that is a valid duration and differs from the current one. */
export function getObservedDurationDays(
  countdown: Countdown,
  endedOn: CalendarDate,
): number | null {
  const elapsedDays = countDaysBetween(countdown.records[0].date, endedOn);
  const isInRange = elapsedDays >= MIN_DURATION_DAYS && elapsedDays <= MAX_DURATION_DAYS;
  return isInRange && elapsedDays !== countdown.durationDays ? elapsedDays : null;
}
