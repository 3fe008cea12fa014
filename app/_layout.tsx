import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { useNotificationTaps } from '@/components/reminders/useNotificationTaps';
import { useColors, useScheme } from '@/constants/theme';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

/** A deep link opens its screen on top of the tabs, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

// These stay cards: iOS draws a native modal above the root view and so above the app lock.
const SLIDE_UP_ROUTES = ['log', 'paywall'];

export default function RootLayout(): ReactElement {
  const { background } = useColors();
  // The navigators paint the theme's background behind their screens during transitions.
  const theme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  useNotificationTaps();
  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background } }}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: SLIDE_UP_ROUTES.includes(route.name) ? 'slide_from_bottom' : 'default',
        })}
      />
    </ThemeProvider>
  );
}
