import type { System } from '@/services/system';

import { createFakeAuthenticator, type FakeAuthenticator } from './fakeAuthenticator';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeImagePicker, type FakeImagePicker } from './fakeImagePicker';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePrinter } from './fakePrinter';
import { createFakeSharing, type FakeSharing } from './fakeSharing';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeWidgetSnapshot, type FakeWidgetSnapshot } from './fakeWidgetSnapshot';

export interface FakeServices {
  authenticator: FakeAuthenticator;
  billing: FakeBilling;
  files: FakeFileStore;
  imagePicker: FakeImagePicker;
  notifications: FakeNotifications;
  printer: ReturnType<typeof createFakePrinter>;
  sharing: FakeSharing;
  storage: FakeStorage;
  system: System;
  widgetSnapshot: FakeWidgetSnapshot;
}

/** The in-memory stand-ins that tests and the browser preview share. */
export function createFakeServices(system: System, files = createFakeFileStore()): FakeServices {
  return {
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(system),
    files,
    imagePicker: createFakeImagePicker(files),
    notifications: createFakeNotifications(system),
    printer: createFakePrinter(files),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    system,
    widgetSnapshot: createFakeWidgetSnapshot(),
  };
}
