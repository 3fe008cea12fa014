import { launchApp } from '@/state/launch';
import { createAppStore } from '@/state/store';

import { createTestServices } from './createTestServices';

/** Lets queued promise callbacks, such as listener effects, run to completion. */
export function flushPromises() {
  return new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve));
}

/** Launches the store without screens. Pass `services`, or options of `createTestServices`. */
export async function launchStore({ services, ...options } = {}) {
  const testServices = services ?? createTestServices(options);
  const store = createAppStore(testServices);
  await store.dispatch(launchApp());
  await flushPromises();
  return { store, services: testServices };
}
