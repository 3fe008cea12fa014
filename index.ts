import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createDeviceBilling } from '@/services/device/billing';
import { createDeviceFileStore } from '@/services/device/fileStore';
import { createDeviceReceiptReader } from '@/services/device/receiptReader';
import { sharedDeviceServices } from '@/services/device/sharedServices';
import { deviceWidgetSnapshot } from '@/services/device/widgetSnapshot';
import type { Services } from '@/services/services';

import { excludeFromBackup } from './modules/backup-exclusion';
import { receiptOcrModule } from './modules/receipt-ocr';
import { storeBillingModule } from './modules/store-billing';

const services: Services = {
  ...sharedDeviceServices,
  billing: createDeviceBilling(storeBillingModule, sharedDeviceServices.system),
  files: createDeviceFileStore(excludeFromBackup),
  receiptReader: createDeviceReceiptReader(receiptOcrModule),
  widgetSnapshot: deviceWidgetSnapshot,
};

registerRootComponent(() => createElement(AppRoot, { services }));
