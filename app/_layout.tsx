import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useNotificationTaps } from '@/components/reminders/useNotificationTaps';
import { useColors } from '@/constants/theme';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

/** A deep link opens its screen on top of the tabs, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

// These stay cards: iOS draws a native modal above the root view, where the app lock cannot cover it.
const SLIDE_UP_ROUTES = ['log', 'paywall'];

export default function RootLayout(): ReactElement {
  const { background } = useColors();
  useNotificationTaps();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: background },
        animation: SLIDE_UP_ROUTES.includes(route.name) ? 'slide_from_bottom' : 'default',
      })}
    />
  );
}
