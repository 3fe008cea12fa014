import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import type { Services } from './services/services';

const routes = require.context('../app');

// `LaunchGate` hides the splash screen.
SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
