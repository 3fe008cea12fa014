import { router } from 'expo-router';
import { useEffect } from 'react';

import { isZoneId } from '@/engine/zones';
import { useServices } from '@/services/ServicesContext';

/** Opens the zone of a tapped notification. The calling component must render the navigator. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.subscribeToTaps((zoneId) => {
        if (isZoneId(zoneId)) router.navigate(`/zone/${zoneId}`);
      }),
    [notifications],
  );
}
