import type { Services } from '../services';
import { deviceAuthenticator } from './authenticator';
import { deviceDatePicker } from './datePicker';
import { deviceImagePicker } from './imagePicker';
import { deviceKeyValueStorage } from './keyValueStorage';
import { deviceNotifications } from './notifications';
import { devicePrinter } from './printer';
import { deviceSharing } from './sharing';
import { deviceSystem } from './system';

/** The adapters that need no local module, so that the dev entry can use them in Expo Go too. */
export const sharedDeviceServices = {
  authenticator: deviceAuthenticator,
  datePicker: deviceDatePicker,
  imagePicker: deviceImagePicker,
  notifications: deviceNotifications,
  printer: devicePrinter,
  sharing: deviceSharing,
  storage: deviceKeyValueStorage,
  system: deviceSystem,
} satisfies Partial<Services>;
