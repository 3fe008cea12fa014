import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { buildNotificationRequests, planReminders } from '@/engine/reminders';
import type { NotificationRequest } from '@/types/reminder';

import { appForegrounded, documentCommitted, documentLoaded } from './events';
import { permissionRead, permissionRequested } from './notificationsSlice';
import {
  selectAccess,
  selectIsPremium,
  selectLocale,
  selectSettings,
  selectToday,
  selectZoneStatuses,
} from './selectors';
import { createSerialQueue } from './serialQueue';
import type { AppThunk, RootState, StartListening } from './store';

const isRescheduleEvent = isAnyOf(
  documentLoaded,
  documentCommitted,
  appForegrounded,
  permissionRequested,
);

/** An expired cache is usually a renewal that the store has not confirmed yet. */
function selectIsLapseUnconfirmed(state: RootState): boolean {
  const { cached, isChecking } = state.entitlement;
  return isChecking && cached?.isPremium === true && !selectIsPremium(state);
}

function shouldReschedule(action: UnknownAction, state: RootState, previous: RootState): boolean {
  if (state.load.status !== 'ready') return false;
  return (
    isRescheduleEvent(action) ||
    [selectIsPremium, selectIsLapseUnconfirmed, selectToday].some(
      (select) => select(state) !== select(previous),
    )
  );
}

function listRequests(state: RootState, now: Date, pendingIds: string[]): NotificationRequest[] {
  if (state.notifications.permission !== 'granted') return [];
  const settings = selectSettings(state);
  const buildRequests = (reminderLimit: number | null): NotificationRequest[] =>
    buildNotificationRequests(
      planReminders({ statuses: selectZoneStatuses(state), settings, reminderLimit, now }),
      { showZones: settings.showZonesInReminders, locale: selectLocale(state) },
    );

  const requests = buildRequests(selectAccess(state).reminderLimit);
  if (!selectIsLapseUnconfirmed(state)) return requests;
  const keptIds = new Set([...pendingIds, ...requests.map(({ id }) => id)]);
  return buildRequests(null).filter(({ id }) => keptIds.has(id));
}

function applyReminderPlan(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { notifications, system } }) => {
    dispatch(permissionRead(await notifications.getPermission()));
    const pendingIds = await notifications.listPendingIds();
    const requests = listRequests(getState(), system.getNow(), pendingIds);
    const obsoleteIds = pendingIds.filter((id) => !requests.some((request) => request.id === id));
    await Promise.allSettled(obsoleteIds.map((id) => notifications.cancel(id)));
    // Listed requests are scheduled again, because Android also lists alarms that it has dropped.
    await Promise.allSettled(requests.map((request) => notifications.schedule(request)));
  };
}

export function startReminderListener(startListening: StartListening): void {
  const enqueueReschedule = createSerialQueue();
  startListening({
    predicate: shouldReschedule,
    async effect(_action, { dispatch }) {
      // After a failure the reminders stay visible on Home, and the next foreground retries.
      await enqueueReschedule(() => dispatch(applyReminderPlan())).catch(() => undefined);
    },
  });
}
