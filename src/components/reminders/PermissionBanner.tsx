import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { requestNotificationPermission } from '@/state/notificationsSlice';

/** Renders nothing while notifications are allowed. */
export function PermissionBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const permission = useAppSelector((state) => state.notifications.permission);
  if (permission === null || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: 'Open phone settings', onPress: () => system.openSettings() }
      : { label: 'Allow notifications', onPress: () => dispatch(requestNotificationPermission()) };
  return (
    <Banner
      tone="fading"
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Reminders appear only inside the app."
      action={action}
    />
  );
}
