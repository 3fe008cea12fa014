import { createSelector } from '@reduxjs/toolkit';

import { groupReminders, planReminders } from '@/engine/reminders';
import type { Reminder } from '@/types/reminder';
import type { ZoneId } from '@/types/zone';

import { selectAccess, selectSettings, selectZoneStatuses } from './selectors';
import type { RootState } from './store';

export const selectReminders = createSelector(
  [selectZoneStatuses, selectSettings, selectAccess, (state: RootState) => state.clock.now],
  (statuses, settings, { reminderLimit }, now) =>
    planReminders({ statuses, settings, reminderLimit, now: new Date(now) }),
);

export const selectReminderGroups = createSelector([selectReminders], groupReminders);

/** The reminder of the zone's current countdown, if it has one. */
export function selectZoneReminder(state: RootState, zoneId: ZoneId): Reminder | undefined {
  const status = selectZoneStatuses(state).find((candidate) => candidate.zoneId === zoneId);
  return selectReminders(state).find(
    ({ zoneTreatmentId }) => zoneTreatmentId === status?.records[0].id,
  );
}
