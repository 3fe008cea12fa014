import type { Entitlement } from '@/types/entitlement';
import type { CalendarDate } from '@/types/primitives';
import type { ActiveWidgetSnapshot } from '@/types/widget';

import { getPremiumEndTime } from './access';
import { countDaysBetween, toCalendarDate } from './calendarDate';
import { formatZoneList } from './zones';
import type { CountdownGroup } from './zoneStatus';

interface WidgetSnapshotInput {
  upcomingGroups: readonly CountdownGroup[];
  entitlement: Entitlement | null;
  appLockEnabled: boolean;
  today: CalendarDate;
  locale: string;
}

export function buildWidgetSnapshot({
  upcomingGroups,
  entitlement,
  appLockEnabled,
  today,
  locale,
}: WidgetSnapshotInput): ActiveWidgetSnapshot {
  const premiumEndTime = getPremiumEndTime(entitlement);
  return {
    status: 'active',
    writtenOn: today,
    locale,
    premiumThrough: Number.isFinite(premiumEndTime)
      ? toCalendarDate(new Date(premiumEndTime))
      : null,
    upcoming: upcomingGroups.map((group) => ({
      zoneLabel: appLockEnabled ? null : formatZoneList(group.map(({ zoneId }) => zoneId)),
      wearOffDate: group[0].wearOffDate,
      daysLeft: countDaysBetween(today, group[0].wearOffDate),
      durationDays: group[0].durationDays,
    })),
  };
}
