import { setHours } from 'date-fns/setHours';

import type { CalendarDate } from '@/types/primitives';
import type { NotificationRequest, Reminder } from '@/types/reminder';
import type { Settings } from '@/types/settings';

import { addCalendarDays, toCalendarDate, toLocalDate } from './calendarDate';
import { groupBy } from './collections';
import { formatCount, formatShortDate } from './format';
import { formatZoneList } from './zones';
import { groupUpcomingCountdowns, type ZoneStatus } from './zoneStatus';

const REMINDER_HOUR = 10;

/** Android hibernates an app after about three months without use. */
const HIBERNATION_DAYS = 90;

/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_COUNT = 60;

const NEUTRAL_TEXT = {
  title: 'A gentle reminder',
  body: 'A date in your log is coming up. Tap to take a look.',
};

interface ReminderInput {
  statuses: readonly ZoneStatus[];
  settings: Pick<Settings, 'remindersEnabled' | 'reminderLeadDays'>;
  /** The number of future fire times allowed; null means unlimited. */
  reminderLimit: number | null;
  now: Date;
}

/** The reminders of one fire date. Never empty, and in catalogue order. */
export type ReminderGroup = [Reminder, ...Reminder[]];

type ReminderSubject = Pick<Reminder, 'zoneId' | 'wearOffDate' | 'fireDate'>;

/** One reminder for each countdown that ends today or later, soonest first. */
export function planReminders(input: ReminderInput): Reminder[] {
  const { statuses, settings, reminderLimit, now } = input;
  if (!settings.remindersEnabled) return [];
  const countdowns = statuses.flatMap((status) =>
    reminderLimit === null ? [status, ...status.alsoActive] : [status],
  );
  const currentRecordIds = new Set(statuses.map((status) => status.records[0].id));

  let futureCount = 0;
  return groupUpcomingCountdowns(countdowns, toCalendarDate(now)).flatMap((group) => {
    const [{ wearOffDate }] = group;
    const fireDate = addCalendarDays(wearOffDate, -settings.reminderLeadDays);
    const fireTime = setHours(toLocalDate(fireDate), REMINDER_HOUR);
    let state: Reminder['state'] = 'delivered';
    if (fireTime > now) {
      futureCount += 1;
      state = futureCount > (reminderLimit ?? Infinity) ? 'cancelled' : 'scheduled';
    }
    return group.map(({ zoneId, category, records: [record] }) => ({
      id: `reminder-${record.id}`,
      zoneTreatmentId: record.id,
      zoneId,
      alsoActiveCategory: currentRecordIds.has(record.id) ? null : category,
      wearOffDate,
      fireDate,
      fireAt: fireTime.toISOString(),
      notificationId: state === 'scheduled' ? getNotificationId(fireDate) : null,
      state,
    }));
  });
}

function getNotificationId(fireDate: CalendarDate): string {
  return `wear-off-${fireDate}`;
}

export function groupReminders(reminders: readonly Reminder[]): ReminderGroup[] {
  return [...groupBy(reminders, (reminder) => reminder.fireDate).values()];
}

function formatReminderZones(reminders: readonly ReminderSubject[]): string {
  return formatZoneList(reminders.map((reminder) => reminder.zoneId));
}

/** Tells two reminders of one zone apart: "Forehead, Chin (filler)". */
export function formatReminderTitle(group: ReminderGroup): string {
  return [...groupBy(group, (reminder) => reminder.alsoActiveCategory)]
    .map(([category, reminders]) =>
      category ? `${formatReminderZones(reminders)} (${category})` : formatReminderZones(reminders),
    )
    .join(', ');
}

export function formatLeadDays(leadDays: number): string {
  return leadDays === 0 ? 'On the day' : `${formatCount(leadDays, 'day')} before`;
}

/** True when the app could be hibernated before a scheduled reminder fires. */
export function hasDistantReminder(reminders: readonly Reminder[], today: CalendarDate): boolean {
  const hibernationDate = addCalendarDays(today, HIBERNATION_DAYS);
  return reminders.some(
    ({ state, fireDate }) => state === 'scheduled' && fireDate >= hibernationDate,
  );
}

interface TextOptions {
  showZones: boolean;
  locale: string;
}

export function getNotificationText(
  reminders: readonly [ReminderSubject, ...ReminderSubject[]],
  { showZones, locale }: TextOptions,
): Pick<NotificationRequest, 'title' | 'body'> {
  if (!showZones) return NEUTRAL_TEXT;
  const [{ wearOffDate, fireDate }] = reminders;
  return {
    title: formatReminderZones(reminders),
    body: `Estimated to wear off on ${formatShortDate(wearOffDate, locale, fireDate)}.`,
  };
}

/** One request for each fire date that has a scheduled reminder, soonest first. */
export function buildNotificationRequests(
  reminders: readonly Reminder[],
  textOptions: TextOptions,
): NotificationRequest[] {
  return groupReminders(reminders.filter((reminder) => reminder.state === 'scheduled'))
    .slice(0, MAX_PENDING_COUNT)
    .map((group) => ({
      id: getNotificationId(group[0].fireDate),
      date: group[0].fireDate,
      hour: REMINDER_HOUR,
      zoneId: group[0].zoneId,
      ...getNotificationText(group, textOptions),
    }));
}
