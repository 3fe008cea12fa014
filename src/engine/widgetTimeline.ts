import type { CalendarDate } from '@/types/primitives';
import type { WidgetSnapshotData, WidgetTimelineEntry } from '@/types/widget';

import { addCalendarDays } from './calendarDate';
import { getUniqueValues } from './collections';
import { buildWidgetContent, LOCKED_CONTENT, UNCONFIRMED_CONTENT } from './widgetContent';

// An entry that applies on any date that the device's clock can show.
const EARLIEST_DATE: CalendarDate = '1970-01-02';

/**
 * Everything that a widget shows until the app next runs, in date order. The first
 * `maxDailyEntryCount` days each get an entry with a day count. Later entries show the wear-off
 * date instead, so that one entry per countdown is enough.
 */
export function buildWidgetTimeline(
  snapshot: WidgetSnapshotData,
  maxDailyEntryCount = Infinity,
): WidgetTimelineEntry[] {
  if (snapshot.status === 'locked') return [{ date: EARLIEST_DATE, content: LOCKED_CONTENT }];

  const { writtenOn, upcoming, premiumThrough } = snapshot;
  const countdownDayCount = Math.max(0, ...upcoming.map(({ daysLeft }) => daysLeft + 1));
  const dailyEntryCount = Math.min(countdownDayCount, maxDailyEntryCount);
  const dailyEntries = Array.from({ length: dailyEntryCount }, (_, dayIndex) => {
    const date = addCalendarDays(writtenOn, dayIndex);
    return { date, content: buildWidgetContent(snapshot, date, 'dayCount') };
  });

  const firstLaterDate = addCalendarDays(writtenOn, dailyEntryCount);
  const changeDates = upcoming.map(({ wearOffDate }) => addCalendarDays(wearOffDate, 1));
  const laterEntries = getUniqueValues([firstLaterDate, ...changeDates])
    .filter((date) => date >= firstLaterDate)
    .map((date) => ({ date, content: buildWidgetContent(snapshot, date, 'wearOffDate') }));

  const entries = [...dailyEntries, ...laterEntries];
  if (premiumThrough === null) return entries;
  return [
    ...entries.filter(({ date }) => date <= premiumThrough),
    { date: addCalendarDays(premiumThrough, 1), content: UNCONFIRMED_CONTENT },
  ];
}
