import { CATEGORIES } from '@/data/categories';
import { ZONE_AREAS } from '@/data/zoneAreas';
import type { CalendarDate } from '@/types/primitives';
import { PRODUCT_CATEGORIES, type ProductCategory } from '@/types/product';
import type { DurationOverride } from '@/types/records';
import type { ZoneId } from '@/types/zone';

import { addCalendarDays } from './calendarDate';
import { findEndedOn, getLastRecord, type CountdownRecords } from './countdowns';
import { findOverride, getDefaultDurationDays } from './durations';
import { formatZoneList } from './zones';

/** The duration of one category in one zone, or in both sides of a pair. */
export interface DurationEntry {
  id: string;
  label: string;
  zoneIds: ZoneId[];
  category: ProductCategory;
  defaultDays: number;
  overrideDays: number | null;
  isTreated: boolean;
  /** The start of the latest countdown, unless the user has reported its end. */
  countdownStartDate: CalendarDate | null;
  /** The date of that countdown's last touch-up, or else its start. */
  lastRecordDate: CalendarDate | null;
}

/** Every zone and category, in catalogue order. `latestCountdowns` is the most recent first. */
export function listDurationEntries(
  latestCountdowns: readonly CountdownRecords[],
  overrides: readonly DurationOverride[],
): DurationEntry[] {
  return ZONE_AREAS.flatMap((area) => {
    const zoneIds = area.zones.map((zone) => zone.id);
    const [firstZoneId] = zoneIds;
    if (!firstZoneId) return [];
    return PRODUCT_CATEGORIES.map((category) => {
      const { defaultDurationDays } = CATEGORIES[category];
      const records = latestCountdowns.find(
        ([{ zoneId, product }]) => product.category === category && zoneIds.includes(zoneId),
      );
      const override = zoneIds.map((id) => findOverride(overrides, id, category)).find(Boolean);
      return {
        id: `${firstZoneId}-${category}`,
        label: formatZoneList(zoneIds),
        zoneIds,
        category,
        defaultDays: getDefaultDurationDays(firstZoneId, { category, defaultDurationDays }),
        overrideDays: override?.days ?? null,
        isTreated: records !== undefined,
        countdownStartDate: records && findEndedOn(records) === null ? records[0].date : null,
        lastRecordDate: records ? getLastRecord(records).date : null,
      };
    });
  });
}

/** `zoneId` and `category` come from a link and may be invalid. A treated entry is the default. */
export function findDurationEntry(
  entries: readonly DurationEntry[],
  zoneId: string | undefined,
  category: string | undefined,
): DurationEntry | undefined {
  const zoneEntries = entries.filter((entry) => entry.zoneIds.some((id) => id === zoneId));
  return (
    zoneEntries.find((entry) => entry.category === category) ??
    zoneEntries.find((entry) => entry.isTreated) ??
    zoneEntries[0]
  );
}

/** Null without a countdown, or when `days` is so short that a touch-up would restart it. */
export function previewWearOffDate(entry: DurationEntry, days: number): CalendarDate | null {
  if (!entry.countdownStartDate || !entry.lastRecordDate) return null;
  const wearOffDate = addCalendarDays(entry.countdownStartDate, days);
  return wearOffDate > entry.lastRecordDate ? wearOffDate : null;
}
