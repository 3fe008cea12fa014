import { deviceKeyValueStorage } from '@/services/device/keyValueStorage';
import type { System } from '@/services/system';

import { createFakeServices } from '../createFakeServices';
import type { DevServices } from '../devServices';
import { createSampleReceiptReader } from '../sampleReceiptReader';
import { browserDatePicker } from './browserDatePicker';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserImagePicker } from './browserImagePicker';
import { createBrowserSharing } from './browserSharing';

export function createBrowserServices(system: System, isPersistent: boolean): DevServices {
  const files = createBrowserFileStore({ isPersistent });
  const fakes = createFakeServices(system, files);
  return {
    ...fakes,
    datePicker: browserDatePicker,
    imagePicker: createBrowserImagePicker(files),
    receiptReader: createSampleReceiptReader(system),
    sharing: createBrowserSharing(files),
    storage: isPersistent ? deviceKeyValueStorage : fakes.storage,
  };
}
