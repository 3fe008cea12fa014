import { createSelector } from '@reduxjs/toolkit';

import { groupReminders, planReminders } from '@/engine/reminders';
import type { CalendarDate } from '@/types/primitives';
import type { ZoneId } from '@/types/zone';

import { selectAccess, selectSettings, selectZoneStatuses } from './selectors';
import type { RootState } from './store';

export const selectReminders = createSelector(
  [selectZoneStatuses, selectSettings, selectAccess, (state: RootState) => state.clock.now],
  (statuses, settings, { reminderLimit }, now) =>
    planReminders({ statuses, settings, reminderLimit, now: new Date(now) }),
);

export const selectReminderGroups = createSelector([selectReminders], groupReminders);

/** The date of the scheduled reminder of the zone's current countdown, if it has one. */
export function selectZoneReminderDate(state: RootState, zoneId: ZoneId): CalendarDate | null {
  const status = selectZoneStatuses(state).find((candidate) => candidate.zoneId === zoneId);
  const reminder = selectReminders(state).find(
    ({ zoneTreatmentId }) => zoneTreatmentId === status?.records[0].id,
  );
  return reminder?.state === 'scheduled' ? reminder.fireDate : null;
}
