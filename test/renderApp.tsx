import { act, userEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { AppProviders } from '@/AppProviders';

import { createTestServices } from './createTestServices';
import { flushPromises } from './launchStore';

/** Lets pending effects finish, after advancing the fake timers by `elapsedMs`. */
export async function settleApp(elapsedMs = 0) {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    await flushPromises();
  });
}

/** Launches the real routes and store. Pass `services`, or options of `createTestServices`. */
export async function renderApp({ url = '/', services, ...options } = {}) {
  const testServices = services ?? createTestServices(options);
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={testServices}>{children}</AppProviders>,
  });
  await settleApp();
  await settleApp();
  return {
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    services: testServices,
  };
}

/** Closes the app and launches it again on the same storage and files. */
export async function relaunchApp(services, url = '/') {
  screen.unmount();
  return renderApp({ services, url });
}

/** Emits an `AppState` change: 'active', 'inactive' or 'background'. */
export async function changeAppState(status) {
  await act(async () => AppState.emitChange(status));
  await settleApp();
}
