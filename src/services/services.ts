import type { Authenticator } from './authenticator';
import type { Billing } from './billing';
import type { DatePicker } from './datePicker';
import type { FileStore } from './fileStore';
import type { ImagePicker } from './imagePicker';
import type { KeyValueStorage } from './keyValueStorage';
import type { Notifications } from './notifications';
import type { Printer } from './printer';
import type { ReceiptReader } from './receiptReader';
import type { Sharing } from './sharing';
import type { System } from './system';
import type { WidgetSnapshot } from './widgetSnapshot';

/** Every device feature that the app uses. An entry point supplies the implementations. */
export interface Services {
  authenticator: Authenticator;
  billing: Billing;
  datePicker: DatePicker;
  files: FileStore;
  imagePicker: ImagePicker;
  notifications: Notifications;
  printer: Printer;
  receiptReader: ReceiptReader;
  sharing: Sharing;
  storage: KeyValueStorage;
  system: System;
  widgetSnapshot: WidgetSnapshot;
}
