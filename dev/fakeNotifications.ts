import { setHours } from 'date-fns/setHours';

import { toLocalDate } from '@/engine/calendarDate';
import { compareStrings } from '@/engine/collections';
import type { NotificationPermission, Notifications } from '@/services/notifications';
import type { System } from '@/services/system';
import type { NotificationRequest } from '@/types/reminder';

interface PendingRequest extends NotificationRequest {
  /** An ISO timestamp, fixed in the time zone in which the request was scheduled. */
  fireAt: string;
}

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** Soonest first. */
  pending: PendingRequest[];
  deliveredCount: number;
  /** Taps a notification. Without a subscriber the tap is retained, as on a cold start. */
  tap(zoneId: unknown): void;
}

export function createFakeNotifications(clock: Pick<System, 'getNow'>): FakeNotifications {
  let tapListener: ((zoneId: unknown) => void) | null = null;
  let retainedTap: { zoneId: unknown } | null = null;

  const fake: FakeNotifications = {
    canHibernate: false,
    permission: 'granted',
    pending: [],
    deliveredCount: 0,
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = 'granted';
      return fake.permission;
    },
    listPendingIds: async () => fake.pending.map((request) => request.id),
    async schedule(request) {
      const fireTime = setHours(toLocalDate(request.date), request.hour);
      if (fireTime <= clock.getNow()) {
        fake.deliveredCount += 1;
        return;
      }
      fake.pending = fake.pending
        .filter(({ id }) => id !== request.id)
        .concat({ ...request, fireAt: fireTime.toISOString() })
        .sort((first, second) => compareStrings(first.fireAt, second.fireAt));
    },
    async cancel(id) {
      fake.pending = fake.pending.filter((request) => request.id !== id);
    },
    async dismissDelivered() {
      fake.deliveredCount = 0;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (retainedTap) listener(retainedTap.zoneId);
      retainedTap = null;
      return () => {
        tapListener = null;
      };
    },
    tap(zoneId) {
      if (tapListener) tapListener(zoneId);
      else retainedTap = { zoneId };
    },
  };
  return fake;
}
