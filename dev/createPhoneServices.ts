import { createDeviceFileStore } from '@/services/device/fileStore';
import { sharedDeviceServices } from '@/services/device/sharedServices';
import type { System } from '@/services/system';

import type { DevServices } from './devServices';
import { createFakeBilling } from './fakeBilling';
import { createFakeWidgetSnapshot } from './fakeWidgetSnapshot';
import { createSampleReceiptReader } from './sampleReceiptReader';

/** Expo Go has no local modules, so the dev entry cannot set the iOS backup exclusion flag. */
function skipBackupExclusion(): void {}

export function createPhoneServices(system: System): DevServices {
  return {
    ...sharedDeviceServices,
    system,
    billing: createFakeBilling(system),
    files: createDeviceFileStore(skipBackupExclusion),
    receiptReader: createSampleReceiptReader(system),
    widgetSnapshot: createFakeWidgetSnapshot(),
  };
}
