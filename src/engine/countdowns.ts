import type { CalendarDate } from '@/types/primitives';
import type { DurationOverride } from '@/types/records';

import { addCalendarDays } from './calendarDate';
import { getDurationDays } from './durations';
import type { Visit, ZoneRecord } from './visits';

/** The record that started a countdown, followed by its touch-ups, oldest first. */
export type CountdownRecords = [ZoneRecord, ...ZoneRecord[]];

export interface Timeline {
  /** The latest countdown of each zone and category, the most recently treated first. */
  latestCountdowns: CountdownRecords[];
  /** Records that continued a running countdown. */
  touchUpRecordIds: ReadonlySet<string>;
  /** Visits in which every record continued a running countdown. */
  touchUpVisitIds: ReadonlySet<string>;
}

export function findEndedOn(records: CountdownRecords): CalendarDate | null {
  return records.find((record) => record.endedOn !== null)?.endedOn ?? null;
}

export function getLastRecord(records: CountdownRecords): ZoneRecord {
  return records[records.length - 1] ?? records[0];
}

/** The date that the user reported, or else the treatment date plus the duration. */
export function getWearOffDate(
  records: CountdownRecords,
  overrides: readonly DurationOverride[],
): CalendarDate {
  const [{ date, zoneId, product }] = records;
  return findEndedOn(records) ?? addCalendarDays(date, getDurationDays(zoneId, product, overrides));
}

/** `visits` must be ordered newest first. */
export function buildTimeline(
  visits: readonly Visit[],
  overrides: readonly DurationOverride[],
): Timeline {
  const countdowns = new Map<string, CountdownRecords>();
  const touchUpRecordIds = new Set<string>();
  const touchUpVisitIds = new Set<string>();

  for (const visit of [...visits].reverse()) {
    for (const record of visit.records) {
      const key = `${record.zoneId} ${record.product.category}`;
      const previous = countdowns.get(key);
      const isContinued =
        visit.isTouchUp && previous && visit.date < getWearOffDate(previous, overrides);
      // Deleting first moves the key to the end of the map's insertion order.
      countdowns.delete(key);
      countdowns.set(key, isContinued ? [...previous, record] : [record]);
      if (isContinued) touchUpRecordIds.add(record.id);
    }
    if (visit.records.every(({ id }) => touchUpRecordIds.has(id))) touchUpVisitIds.add(visit.id);
  }
  return {
    latestCountdowns: [...countdowns.values()].reverse(),
    touchUpRecordIds,
    touchUpVisitIds,
  };
}
