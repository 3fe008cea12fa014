import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppLockGate } from './components/appLock/AppLockGate';
import { OnboardingGate } from './components/onboarding/OnboardingGate';
import { AppLifecycle } from './components/shell/AppLifecycle';
import { LaunchGate } from './components/shell/LaunchGate';
import { ThemeProvider } from './components/ui/ThemeProvider';
import { useColors } from './constants/theme';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { launchApp } from './state/launch';
import { createAppStore } from './state/store';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

function RootView({ children }: { children: ReactNode }): ReactElement {
  const style = { flex: 1, backgroundColor: useColors().background };
  return <GestureHandlerRootView style={style}>{children}</GestureHandlerRootView>;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    store.dispatch(launchApp());
    services.imagePicker.discardInterruptedPick();
  }, [store, services]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemeProvider>
          <RootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider preload={false}>
                <StatusBar style="auto" />
                <AppLifecycle />
                <LaunchGate>
                  <AppLockGate>
                    <OnboardingGate>{children}</OnboardingGate>
                  </AppLockGate>
                </LaunchGate>
              </KeyboardProvider>
            </SafeAreaProvider>
          </RootView>
        </ThemeProvider>
      </Provider>
    </ServicesContext>
  );
}
