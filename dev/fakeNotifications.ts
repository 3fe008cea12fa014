import type { NotificationPermission, Notifications } from '@/services/notifications';
import type { System } from '@/services/system';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  deliveredCount: number;
}

export function createFakeNotifications(_clock: Pick<System, 'getNow'>): FakeNotifications {
  const fake: FakeNotifications = {
    permission: 'granted',
    deliveredCount: 0,
    getPermission: async () => fake.permission,
    requestPermission: async () => fake.permission,
    async dismissDelivered() {
      fake.deliveredCount = 0;
    },
  };
  return fake;
}
