import type { CalendarDate } from '@/types/primitives';
import type {
  ActiveWidgetSnapshot,
  WidgetContent,
  WidgetCountdown,
  WidgetCountdownContent,
  WidgetMessageContent,
} from '@/types/widget';

import { countDaysBetween, toLocalDate } from './calendarDate';
import { formatCount, formatDate, formatShortDate } from './format';
import { getZoneState } from './zoneStatus';

const MAX_LATER_ROW_COUNT = 2;

export const LOCKED_CONTENT: WidgetMessageContent = {
  kind: 'locked',
  title: 'Premium widget',
  caption: 'Open Evenfall to unlock it',
  summary: 'Unlock in Evenfall',
};

/** The subscription may have renewed since the app last ran, so this does not say that it ended. */
export const UNCONFIRMED_CONTENT: WidgetMessageContent = {
  kind: 'locked',
  title: 'Open Evenfall',
  caption: 'Check Premium to keep counting down',
  summary: 'Open Evenfall to refresh',
};

const NOTHING_UPCOMING_CONTENT: WidgetMessageContent = {
  kind: 'nothingUpcoming',
  title: 'Nothing upcoming',
  caption: 'Log a visit to start a countdown',
  summary: 'Nothing upcoming',
};

/** `dayCount` is correct for one day. `wearOffDate` stays correct until the zone wears off. */
type WidgetPrecision = 'dayCount' | 'wearOffDate';

type Ring = Pick<WidgetCountdownContent, 'figure' | 'unit' | 'remainingRatio' | 'state'>;

function buildDayCountRing(daysLeft: number, durationDays: number): Ring {
  return {
    figure: String(daysLeft),
    unit: daysLeft === 1 ? 'day' : 'days',
    remainingRatio: Math.min(1, daysLeft / durationDays),
    state: getZoneState(durationDays - daysLeft, durationDays),
  };
}

function buildDateRing(wearOffDate: CalendarDate, locale: string): Ring {
  return {
    figure: String(toLocalDate(wearOffDate).getDate()),
    unit: formatDate(wearOffDate, locale, 'monthShort'),
    remainingRatio: 0,
    state: 'fresh',
  };
}

/** What the widget shows on `date`, provided that premium is still active then. */
export function buildWidgetContent(
  { upcoming, writtenOn, locale }: ActiveWidgetSnapshot,
  date: CalendarDate,
  precision: WidgetPrecision,
): WidgetContent {
  const [next, ...later] = upcoming.filter(({ wearOffDate }) => wearOffDate >= date);
  if (!next) return NOTHING_UPCOMING_CONTENT;

  const elapsedDays = countDaysBetween(writtenOn, date);
  const formatWearOffDate = ({ wearOffDate }: WidgetCountdown): string =>
    formatShortDate(wearOffDate, locale, date);
  const formatTimeLeft = (countdown: WidgetCountdown): string =>
    precision === 'dayCount'
      ? formatCount(countdown.daysLeft - elapsedDays, 'day')
      : formatWearOffDate(countdown);

  const isToday = precision === 'dayCount' && next.wearOffDate === date;
  const title = next.zoneLabel ?? 'Your next zone';
  return {
    kind: 'countdown',
    title,
    caption: `Wears off ${isToday ? 'today' : formatWearOffDate(next)}`,
    summary: `${isToday ? 'Today' : formatTimeLeft(next)} · ${title}`,
    ...(precision === 'dayCount'
      ? buildDayCountRing(next.daysLeft - elapsedDays, next.durationDays)
      : buildDateRing(next.wearOffDate, locale)),
    laterRows: later.slice(0, MAX_LATER_ROW_COUNT).map((countdown) => ({
      label: countdown.zoneLabel ?? 'Another zone',
      value: formatTimeLeft(countdown),
    })),
  };
}
